import { clampToRange } from '@ridgelink/protocol';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '@/core/theme/tokens';

import type { ChartFrame } from '../../domain/chart-geometry';
import {
  type ChartWindow,
  getDistanceInWindowM,
  placeWindow,
} from '../../domain/chart-window';
import { useLink } from '../link-store';
import type { CursorStore } from './_cursor-store';
import type { ChartZoom } from './_use-chart-zoom';

interface Options {
  readonly distanceM: number;
  readonly frame: ChartFrame;
  readonly zoom: ChartZoom;
  readonly cursor: CursorStore;
  /** `toleranceM` is the distance that half a fingertip covers. */
  readonly onLongPress: (distanceM: number, toleranceM: number) => void;
}

function getFraction({ left, width }: ChartFrame, x: number): number {
  'worklet';
  return (x - left) / width;
}

/**
 * A tap places the cursor and a pinch zooms. A drag moves the cursor over the whole path, and once
 * zoomed in, moves the path under the cursor. The pinch and the drag run on the UI thread.
 */
export function useChartGesture({
  distanceM,
  frame,
  zoom: { window, liveWindow, drawWindow },
  cursor,
  onLongPress,
}: Options) {
  const setCursorDistanceM = useLink((state) => state.setCursorDistanceM);
  const lastFocalX = useSharedValue(0);

  const findDistanceM = (x: number) =>
    getDistanceInWindowM(
      window,
      clampToRange(getFraction(frame, x), { min: 0, max: 1 })
    );
  const placeCursor = (x: number) =>
    cursor.setState({ distanceM: findDistanceM(x) });
  const releaseCursor = () => setCursorDistanceM(cursor.getState().distanceM);

  /** At an end of the path the window stops, and the cursor goes on to its edge. */
  function drawPan(newWindow: ChartWindow, shiftM: number) {
    drawWindow(newWindow);
    cursor.setState((state) => ({
      distanceM: clampToRange(state.distanceM + shiftM, {
        min: newWindow.startM,
        max: newWindow.startM + newWindow.spanM,
      }),
    }));
  }

  // A vertical drag fails the pan, so that the page still scrolls.
  const drag = Gesture.Pan()
    .withTestId('profile-drag')
    .maxPointers(1)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .failOffsetY([-spacing.md, spacing.md])
    .onChange(({ x, changeX }) => {
      const { startM, spanM } = liveWindow.get();
      if (spanM === distanceM) return scheduleOnRN(placeCursor, x);

      const shiftM = (-changeX / frame.width) * spanM;
      const newWindow = placeWindow(distanceM, spanM, startM + shiftM, 0);
      liveWindow.set(newWindow);
      scheduleOnRN(drawPan, newWindow, shiftM);
    })
    .onEnd(() => scheduleOnRN(releaseCursor));

  const pinch = Gesture.Pinch()
    .withTestId('profile-pinch')
    .onStart(({ focalX }) => lastFocalX.set(focalX))
    .onChange(({ focalX, scaleChange, numberOfPointers }) => {
      // As one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return;
      const lastWindow = liveWindow.get();
      const newWindow = placeWindow(
        distanceM,
        lastWindow.spanM / scaleChange,
        getDistanceInWindowM(lastWindow, getFraction(frame, lastFocalX.get())),
        getFraction(frame, focalX)
      );
      lastFocalX.set(focalX);
      liveWindow.set(newWindow);
      scheduleOnRN(drawWindow, newWindow);
    });

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.md)
    .onStart(({ x }) => {
      placeCursor(x);
      releaseCursor();
    });

  const longPress = Gesture.LongPress()
    .withTestId('profile-long-press')
    .runOnJS(true)
    .onStart(({ x }) =>
      onLongPress(findDistanceM(x), (window.spanM * spacing.sm) / frame.width)
    );

  return Gesture.Race(pinch, drag, longPress, tap);
}
