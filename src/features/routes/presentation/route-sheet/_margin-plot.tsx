import { CLOSING_MARGIN_DB } from '@ridgelink/protocol';
import { useMemo } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { routeChart, spacing, strokes, typography } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { formatSigned, formatTrimmed } from '@/core/units/format-number';
import { LENGTH_UNITS } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { listAxisTicks } from '@/features/link/domain/axis-ticks';

import {
  buildMarginLine,
  buildRangeBands,
  type MarginScale,
} from '../../domain/margin-chart';
import type { RouteView } from '../../domain/route-view';

/** A line that changes verdict this often would hide the bands at the regular width. */
const DENSE_RUN_COUNT = 50;

interface MarginPlotProps {
  readonly view: RouteView;
  readonly scale: MarginScale;
  readonly width: number;
}

/** The margin by distance, over a band for each verdict. Unknown ranges are grey. */
export function MarginPlot({
  view: { analysis, path },
  scale,
  width,
}: MarginPlotProps) {
  const palette = usePalette();
  const { frame, minDb, maxDb, getY } = scale;
  const paths = useMemo(
    () =>
      analysis && {
        margin: buildMarginLine(analysis, scale),
        unknown: buildRangeBands(
          analysis.runs.filter(({ verdict }) => verdict === 'unknown'),
          scale
        ),
        segmentStarts: buildRangeBands(
          path.segments
            .slice(1)
            .map(({ startM }) => ({ startM, endM: startM })),
          scale
        ),
      },
    [analysis, path, scale]
  );
  const isDense = (analysis?.runs.length ?? 0) > DENSE_RUN_COUNT;
  const bands = [
    { fill: palette.closesTint, topDb: maxDb, bottomDb: CLOSING_MARGIN_DB },
    { fill: palette.marginalTint, topDb: CLOSING_MARGIN_DB, bottomDb: 0 },
    { fill: palette.failsTint, topDb: 0, bottomDb: minDb },
  ];

  return (
    <Svg width={width} height={routeChart.height}>
      {bands.map(({ fill, topDb, bottomDb }) => (
        <Rect
          key={topDb}
          x={frame.left}
          y={getY(topDb)}
          width={frame.width}
          height={getY(bottomDb) - getY(topDb)}
          fill={fill}
        />
      ))}
      {paths && (
        <>
          <Path d={paths.unknown} fill={palette.control} />
          <Path
            d={paths.segmentStarts}
            stroke={palette.card}
            strokeWidth={strokes.thick}
          />
          <Path
            d={paths.margin}
            fill="none"
            stroke={palette.text}
            strokeWidth={isDense ? strokes.thin : strokes.regular}
            strokeLinejoin="round"
          />
        </>
      )}
      <Axes scale={scale} />
    </Svg>
  );
}

function Axes({ scale }: { readonly scale: MarginScale }) {
  const palette = usePalette();
  const unit = LENGTH_UNITS[useLengthSystem()].long;
  const { frame, lengthM, minDb, maxDb, getX, getY } = scale;
  const marginTicks = listAxisTicks(
    minDb,
    maxDb,
    frame.height / routeChart.marginTickSpacing
  );
  const distanceTicks = listAxisTicks(
    0,
    lengthM / unit.meters,
    frame.width / routeChart.distanceTickSpacing
  );
  const { fontFamily, fontSize } = typography.tab;
  const label = { fill: palette.textSecondary, fontFamily, fontSize };

  return (
    <G>
      {marginTicks.map((tick) => (
        <Text
          key={tick}
          {...label}
          x={frame.left - spacing.xs - spacing.xxs}
          y={getY(tick) + spacing.xs}
          textAnchor="end"
        >
          {formatSigned(tick, 0)}
        </Text>
      ))}
      {distanceTicks.map((tick) => (
        <Text
          key={tick}
          {...label}
          x={getX(tick * unit.meters)}
          y={frame.top + frame.height + spacing.lg}
          textAnchor="middle"
        >
          {tick === 0 ? `0 ${unit.symbol}` : formatTrimmed(tick, 3)}
        </Text>
      ))}
    </G>
  );
}
