import { createAntennaPattern } from '@ridgelink/protocol';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { t } from '@/core/i18n/translate';
import { chart, sizes, spacing, strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import {
  buildAntennaRequest,
  getFixedAzimuthDeg,
  type StationAntenna,
} from '@/features/project/domain/antenna';

import {
  type PlotPoint,
  traceHorizontalPlane,
  traceVerticalPlane,
} from '../../domain/pattern-plot';

/** In the units of the view box, whose half-width leaves room for the stroke. */
const PLOT_RADIUS = 60;
const VIEW_BOX = '-62 -62 124 124';
const RING_FRACTIONS = [0.25, 0.5, 0.75, 1];

interface PatternPlotsProps {
  readonly antenna: StationAntenna | null;
  readonly gainDbi: number;
  readonly freqMHz: number;
}

export function PatternPlots({ antenna, gainDbi, freqMHz }: PatternPlotsProps) {
  const [horizontal, vertical] = useMemo(() => {
    const request = antenna && buildAntennaRequest(antenna, gainDbi);
    const pattern = request
      ? createAntennaPattern(request, { gainDbi, freqMHz })
      : () => 0;
    const beam = {
      azimuthDeg: getFixedAzimuthDeg(antenna) ?? 0,
      elevationDeg: -(antenna?.downtiltDeg ?? 0),
    };
    return [
      traceHorizontalPlane(pattern, beam),
      traceVerticalPlane(pattern, beam),
    ] as const;
  }, [antenna, gainDbi, freqMHz]);
  const isAimedAtOtherEnd =
    antenna !== null && antenna.kind !== 'omni' && antenna.azimuthDeg === null;

  return (
    <View style={styles.plots}>
      <PolarPlot
        points={horizontal}
        topLabel={t(isAimedAtOtherEnd ? 'plotOtherEnd' : 'plotNorth')}
        caption={t('plotFromAbove')}
      />
      <PolarPlot
        points={vertical}
        topLabel={t('plotUp')}
        caption={t('plotFromSide')}
      />
    </View>
  );
}

interface PolarPlotProps {
  readonly points: readonly PlotPoint[];
  readonly topLabel: string;
  readonly caption: string;
}

function PolarPlot({ points, topLabel, caption }: PolarPlotProps) {
  const palette = usePalette();
  return (
    <View style={styles.plot}>
      <AppText variant="caption" color="textSecondary">
        {topLabel}
      </AppText>
      <Svg width="100%" height={sizes.patternPlotHeight} viewBox={VIEW_BOX}>
        {RING_FRACTIONS.map((fraction) => (
          <Circle
            key={fraction}
            r={fraction * PLOT_RADIUS}
            fill="none"
            stroke={palette.separator}
            strokeWidth={strokes.thin}
          />
        ))}
        <Polygon
          testID="pattern-plot"
          points={points.flatMap(({ x, y }) => [
            x * PLOT_RADIUS,
            y * PLOT_RADIUS,
          ])}
          fill={palette.accent}
          fillOpacity={chart.fresnelFillOpacity}
          stroke={palette.accent}
          strokeWidth={strokes.regular}
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plots: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  plot: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
