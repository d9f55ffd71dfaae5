import { clampToRange } from '@ridgelink/protocol';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import { spacing } from '@/core/theme/tokens';

import type { ChartGeometry } from '../../domain/chart-geometry';
import { type ChartWindow, placeWindow } from '../../domain/chart-window';
import {
  findNearestIndex,
  type PathAnalysis,
} from '../../domain/path-analysis';
import { useLink } from '../link-store';
import type { CursorStore } from './_cursor-store';

interface Options {
  readonly analysis: PathAnalysis;
  readonly geometry: ChartGeometry;
  readonly cursor: CursorStore;
  readonly onWindowChange: (window: ChartWindow) => void;
  /** `toleranceM` is the distance that half a fingertip covers. */
  readonly onLongPress: (distanceM: number, toleranceM: number) => void;
}

/**
 * A tap places the cursor and a pinch zooms. A drag moves the cursor over the whole path, and once
 * zoomed in, moves the path under the cursor.
 */
export function useChartGesture({
  analysis,
  geometry,
  cursor,
  onWindowChange,
  onLongPress,
}: Options) {
  const setCursorIndex = useLink((state) => state.setCursorIndex);
  const { frame, window } = geometry;
  const [start] = useState(() =>
    createStore(() => ({ window, anchorM: 0, cursorFraction: 0 }))
  );
  const isZoomed = window.spanM < analysis.distanceM;

  const getFraction = (x: number) => (x - frame.left) / frame.width;
  const getDistanceM = ({ startM, spanM }: ChartWindow, fraction: number) =>
    startM + fraction * spanM;
  const placeCursor = (distanceM: number) =>
    cursor.setState({ index: findNearestIndex(analysis, distanceM) });
  const releaseCursor = () => setCursorIndex(cursor.getState().index);

  function grabPath(x: number) {
    const cursorM = analysis.profile[cursor.getState().index]!.dM;
    start.setState({
      window,
      anchorM: getDistanceM(window, getFraction(x)),
      cursorFraction: clampToRange((cursorM - window.startM) / window.spanM, {
        min: 0,
        max: 1,
      }),
    });
  }

  function movePath(x: number, scale: number): ChartWindow {
    const { window: startWindow, anchorM } = start.getState();
    const newWindow = placeWindow(
      analysis.distanceM,
      startWindow.spanM / scale,
      anchorM,
      getFraction(x)
    );
    onWindowChange(newWindow);
    return newWindow;
  }

  function followDrag({ x }: { readonly x: number }) {
    placeCursor(
      isZoomed
        ? getDistanceM(movePath(x, 1), start.getState().cursorFraction)
        : getDistanceM(window, getFraction(x))
    );
  }

  // A vertical drag fails the pan, so that the page still scrolls.
  const drag = Gesture.Pan()
    .withTestId('profile-drag')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .failOffsetY([-spacing.md, spacing.md])
    .onStart(({ x }) => grabPath(x))
    .onUpdate(followDrag)
    .onEnd((event) => {
      followDrag(event);
      releaseCursor();
    });
  const pinch = Gesture.Pinch()
    .withTestId('profile-pinch')
    .runOnJS(true)
    .onStart(({ focalX }) => grabPath(focalX))
    .onUpdate(({ focalX, scale, numberOfPointers }) => {
      // As one finger lifts, the focus jumps to the other.
      if (numberOfPointers > 1) movePath(focalX, scale);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.md)
    .onStart(({ x }) => {
      placeCursor(getDistanceM(window, getFraction(x)));
      releaseCursor();
    });

  const longPress = Gesture.LongPress()
    .withTestId('profile-long-press')
    .runOnJS(true)
    .onStart(({ x }) =>
      onLongPress(
        clampToRange(getDistanceM(window, getFraction(x)), {
          min: 0,
          max: analysis.distanceM,
        }),
        (window.spanM * spacing.sm) / frame.width
      )
    );

  return Gesture.Race(pinch, drag, longPress, tap);
}
