import type { GeoPoint } from '@ridgelink/protocol';
import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';

import type { ScreenPoint } from '@/core/services/map-view';
import { useServices } from '@/core/services/services-context';
import { durationsMs, sizes } from '@/core/theme/tokens';

/** In points. A shorter drag does not move the site. */
const MIN_DRAG_DISTANCE = 4;

export interface PinDrag {
  readonly gesture: PanGesture;
  readonly isDragging: boolean;
  /** The dragged pin's centre. The map fills the window, so window and map coordinates are equal. */
  readonly center: SharedValue<ScreenPoint>;
}

export function usePinDrag(
  testId: string,
  getPositionAt: (point: ScreenPoint) => Promise<GeoPoint> | undefined,
  onDrop: (position: GeoPoint) => void
): PinDrag {
  const { haptics } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  // Not a shared value, whose `get` returns the old value until the UI thread has run its `set`.
  const [startCenter] = useState(() =>
    createStore<ScreenPoint>(() => ({ x: 0, y: 0 }))
  );
  const center = useSharedValue<ScreenPoint>({ x: 0, y: 0 });

  function getDraggedCenter(
    translationX: number,
    translationY: number
  ): ScreenPoint {
    const { x, y } = startCenter.getState();
    return { x: x + translationX, y: y + translationY };
  }

  /** The drag, and with it the flat projection, lasts until the position is known. */
  async function dropPin(point: ScreenPoint) {
    const position = await getPositionAt(point)?.catch(() => undefined);
    if (position) onDrop(position);
    setIsDragging(false);
  }

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .activateAfterLongPress(durationsMs.longPress)
    .onStart(({ absoluteX, absoluteY, x, y }) => {
      const pinCenter = {
        x: absoluteX - x + sizes.touchTarget / 2,
        y: absoluteY - y + sizes.touchTarget / 2,
      };
      startCenter.setState(pinCenter);
      center.set(pinCenter);
      setIsDragging(true);
      haptics.playImpact();
    })
    .onUpdate(({ translationX, translationY }) =>
      center.set(getDraggedCenter(translationX, translationY))
    )
    .onEnd(({ translationX, translationY }, isReleased) => {
      const isMoved =
        isReleased &&
        Math.hypot(translationX, translationY) >= MIN_DRAG_DISTANCE;
      if (isMoved) void dropPin(getDraggedCenter(translationX, translationY));
      else setIsDragging(false);
    });

  return { gesture, isDragging, center };
}
