import { View } from 'react-native';

import { chart, radii, strokes } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

import type { ChartGeometry } from '../../domain/chart-geometry';
import { isInWindow } from '../../domain/chart-window';
import { getPathPoint, type PathAnalysis } from '../../domain/path-analysis';
import { type CursorStore, useCursorIndex } from './_cursor-store';

interface ChartCursorProps {
  readonly analysis: PathAnalysis;
  readonly geometry: ChartGeometry;
  readonly cursor: CursorStore;
}

/** Plain views over the chart, because a change inside an `Svg` repaints all of it. */
export function ChartCursor({ analysis, geometry, cursor }: ChartCursorProps) {
  const styles = useStyles();
  const { frame, window } = geometry;
  const point = getPathPoint(analysis, useCursorIndex(cursor, analysis));
  if (!isInWindow(window, point.distanceM)) return null;
  return (
    <View
      style={[
        styles.cursor,
        { transform: [{ translateX: geometry.getX(point.distanceM) }] },
      ]}
    >
      <View style={[styles.line, { top: frame.top, height: frame.height }]} />
      <View
        style={[
          styles.dot,
          { transform: [{ translateY: geometry.getRayY(point.distanceM) }] },
        ]}
      />
      <View
        style={[
          styles.dot,
          { transform: [{ translateY: geometry.getTerrainY(point) }] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cursor: { position: 'absolute', pointerEvents: 'none' },
  line: {
    position: 'absolute',
    left: -strokes.thin / 2,
    width: strokes.thin,
    backgroundColor: palette.text,
  },
  dot: {
    position: 'absolute',
    top: -chart.dotRadius,
    left: -chart.dotRadius,
    width: 2 * chart.dotRadius,
    height: 2 * chart.dotRadius,
    borderRadius: radii.full,
    borderWidth: strokes.regular,
    borderColor: palette.text,
    backgroundColor: palette.card,
  },
}));
