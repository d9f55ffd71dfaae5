import { G, Line, Text } from 'react-native-svg';

import { chart, spacing, strokes, typography } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { formatTrimmed } from '@/core/units/format-number';
import { LENGTH_UNITS, selectDistanceUnit } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import { listAxisTicks } from '../../domain/axis-ticks';
import type { ChartGeometry } from '../../domain/chart-geometry';

interface ChartAxesProps {
  readonly geometry: ChartGeometry;
  readonly distanceM: number;
}

export function ChartAxes({ geometry, distanceM }: ChartAxesProps) {
  const { frame, window } = geometry;
  const palette = usePalette();
  const system = useLengthSystem();
  const altitudeUnit = LENGTH_UNITS[system].short;
  const distanceUnit = selectDistanceUnit(distanceM, system);
  const altitudeTicks = listAxisTicks(
    geometry.minAltitudeM / altitudeUnit.meters,
    geometry.maxAltitudeM / altitudeUnit.meters,
    chart.altitudeIntervalCount
  );
  const distanceTicks = listAxisTicks(
    window.startM / distanceUnit.meters,
    (window.startM + window.spanM) / distanceUnit.meters,
    // Labels have more digits once zoomed in.
    frame.width /
      (window.spanM < distanceM ? chart.zoomedTickSpacing : chart.tickSpacing)
  );
  const labelProps = {
    fill: palette.textSecondary,
    fontFamily: typography.tab.fontFamily,
    fontSize: typography.tab.fontSize,
  };
  const altitudeLabelX = frame.left - spacing.md;

  return (
    <G>
      <Text
        x={altitudeLabelX}
        y={frame.top - spacing.md}
        textAnchor="end"
        {...labelProps}
      >
        {altitudeUnit.symbol}
      </Text>
      {altitudeTicks.map((tick) => {
        const y = geometry.getY(tick * altitudeUnit.meters);
        return (
          <G key={tick}>
            <Line
              x1={frame.left}
              x2={frame.left + frame.width}
              y1={y}
              y2={y}
              stroke={palette.separator}
              strokeWidth={strokes.thin}
            />
            <Text
              x={altitudeLabelX}
              y={y + spacing.xs}
              textAnchor="end"
              {...labelProps}
            >
              {formatTrimmed(tick, 1)}
            </Text>
          </G>
        );
      })}
      {distanceTicks.map((tick, index) => (
        <Text
          key={tick}
          x={geometry.getX(tick * distanceUnit.meters)}
          y={frame.top + frame.height + spacing.lg + spacing.xxs}
          textAnchor="middle"
          {...labelProps}
        >
          {formatTrimmed(tick, 3) +
            (index === 0 ? ` ${distanceUnit.symbol}` : '')}
        </Text>
      ))}
    </G>
  );
}
