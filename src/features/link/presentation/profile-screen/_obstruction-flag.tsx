import { clampToRange } from '@ridgelink/protocol';
import { Circle, G, Line, Rect, Text } from 'react-native-svg';

import { t } from '@/core/i18n/translate';
import {
  chart,
  fonts,
  spacing,
  strokes,
  typography,
} from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';

import type { ChartGeometry } from '../../domain/chart-geometry';
import type { PathPoint } from '../../domain/path-analysis';

interface ObstructionFlagProps {
  readonly point: PathPoint;
  readonly geometry: ChartGeometry;
}

/** Marks where the ray first meets the ground. The label stays above the plot, so it hides no terrain. */
export function ObstructionFlag({ point, geometry }: ObstructionFlagProps) {
  const { frame } = geometry;
  const palette = usePalette();
  const { width, height } = chart.flag;
  const x = geometry.getX(point.distanceM);
  const y = geometry.getRayY(point.distanceM);
  const labelTop = frame.top - height;
  const labelLeft = clampToRange(x - width / 2, {
    min: frame.left,
    max: frame.left + frame.width - width,
  });

  return (
    <G testID="obstruction-flag">
      <Line
        x1={x}
        x2={x}
        y1={labelTop + height / 2}
        y2={y}
        stroke={palette.fails}
        strokeWidth={strokes.thin}
      />
      <Circle
        cx={x}
        cy={y}
        r={chart.dotRadius}
        fill={palette.fails}
        stroke={palette.card}
        strokeWidth={strokes.regular}
      />
      <Rect
        x={labelLeft}
        y={labelTop}
        width={width}
        height={height}
        rx={height / 2}
        fill={palette.fails}
      />
      <Text
        x={labelLeft + width / 2}
        y={labelTop + height / 2 + spacing.xs}
        textAnchor="middle"
        fill={palette.onFails}
        fontFamily={fonts.semibold}
        fontSize={typography.tab.fontSize}
      >
        {t('firstObstruction')}
      </Text>
    </G>
  );
}
