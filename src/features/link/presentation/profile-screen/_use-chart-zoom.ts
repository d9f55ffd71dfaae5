import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { type ChartWindow, createFullWindow } from '../../domain/chart-window';

export interface ChartZoom {
  /** The window that React draws. It trails `liveWindow` while the JS thread is busy. */
  readonly window: ChartWindow;
  /** The window that gestures change on the UI thread. */
  readonly liveWindow: SharedValue<ChartWindow>;
  readonly drawWindow: (window: ChartWindow) => void;
}

export function useChartZoom(distanceM: number): ChartZoom {
  const [window, drawWindow] = useState(() => createFullWindow(distanceM));
  const liveWindow = useSharedValue(window);
  return { window, liveWindow, drawWindow };
}
