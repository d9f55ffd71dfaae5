import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { ChartFrame } from '../../domain/chart-geometry';
import {
  type ChartWindow,
  getDistanceInWindowM,
} from '../../domain/chart-window';
import type { ChartZoom } from './_use-chart-zoom';

interface ZoomLayerProps {
  readonly frame: ChartFrame;
  readonly distanceM: number;
  readonly zoom: ChartZoom;
  /** SVG elements in the chart's coordinates, drawn for `zoom.window`. */
  readonly children: ReactNode;
}

/** The size and the offset of `window` on a chart of the whole path that is `width` points wide. */
function locateWindow(window: ChartWindow, distanceM: number, width: number) {
  'worklet';
  return {
    scale: window.spanM / distanceM,
    offsetX: (getDistanceInWindowM(window, 0.5) / distanceM - 0.5) * width,
  };
}

/**
 * Keeps the drawing under the fingers until React has drawn the new window. The inner view shrinks
 * the drawing to its position on the whole path, and the outer one enlarges the live window on the UI
 * thread. The two transforms cancel once the windows are equal.
 */
export function ZoomLayer({
  frame,
  distanceM,
  zoom: { window, liveWindow },
  children,
}: ZoomLayerProps) {
  const { left, width } = frame;
  const height = frame.top + frame.height;
  const drawn = locateWindow(window, distanceM, width);
  const liveStyle = useAnimatedStyle(() => {
    const { scale, offsetX } = locateWindow(liveWindow.get(), distanceM, width);
    return { transform: [{ scaleX: 1 / scale }, { translateX: -offsetX }] };
  });

  return (
    <View style={[styles.clip, { left, width, height }]}>
      <Animated.View testID="live-window" style={liveStyle}>
        <View
          testID="drawn-window"
          style={{
            transform: [{ translateX: drawn.offsetX }, { scaleX: drawn.scale }],
          }}
        >
          <Svg
            width={width}
            height={height}
            viewBox={`${left} 0 ${width} ${height}`}
          >
            {children}
          </Svg>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
