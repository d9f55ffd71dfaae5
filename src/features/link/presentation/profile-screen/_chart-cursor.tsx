import { View } from 'react-native';

import { chart, radii, strokes } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

import type { ChartGeometry } from '../../domain/chart-geometry';
import { isInWindow } from '../../domain/chart-window';
import { getPathPoint, type PathAnalysis } from '../../domain/path-analysis';
import { type CursorStore, useCursorIndex } from './_cursor-store';

/** The obstruction's dot shows inside a ring at the same position. */
const RING_RADIUS = chart.dotRadius + strokes.regular;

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
          styles.ring,
          { transform: [{ translateY: geometry.getRayY(point.distanceM) }] },
        ]}
      />
      <View
        style={[
          styles.ring,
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
  ring: {
    position: 'absolute',
    top: -RING_RADIUS,
    left: -RING_RADIUS,
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    borderRadius: radii.full,
    borderWidth: strokes.regular,
    borderColor: palette.text,
  },
}));
