import { View } from 'react-native';

import { chart, radii, spacing, strokes } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

import type { ChartFrame, ChartGeometry } from '../../domain/chart-geometry';
import type { PathAnalysis } from '../../domain/path-analysis';
import { type CursorStore, useCursorPoint } from './_cursor-store';

interface ChartCursorProps {
  readonly analysis: PathAnalysis;
  readonly geometry: ChartGeometry;
  readonly frame: ChartFrame;
  readonly cursor: CursorStore;
}

/** Plain views over the chart, because a change inside an `Svg` repaints all of it. */
export function ChartCursor({
  analysis,
  geometry,
  frame,
  cursor,
}: ChartCursorProps) {
  const styles = useStyles();
  const point = useCursorPoint(cursor, analysis);
  return (
    <View
      style={[
        styles.cursor,
        { transform: [{ translateX: geometry.getX(point.distanceM) }] },
      ]}
    >
      <View
        style={[
          styles.line,
          { top: frame.top - spacing.sm, height: frame.height + spacing.sm },
        ]}
      />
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
