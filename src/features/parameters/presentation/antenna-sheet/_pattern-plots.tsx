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
  PLOT_RANGE_DB,
  type PlotPoint,
  traceHorizontalPlane,
  traceVerticalPlane,
} from '../../domain/pattern-plot';

/** In the units of the view box, whose half-width leaves room for the stroke. */
const PLOT_RADIUS = 60;
const VIEW_BOX = '-62 -62 124 124';
const RING_FRACTIONS = [0.25, 0.5, 0.75, 1];
const COMPACT_HEIGHT = 80;

interface PatternPlotsProps {
  readonly antenna: StationAntenna | null;
  readonly gainDbi: number;
  readonly freqMHz: number;
  /** Small and without captions, to fit above the keyboard. */
  readonly isCompact: boolean;
}

export function PatternPlots({
  antenna,
  gainDbi,
  freqMHz,
  isCompact,
}: PatternPlotsProps) {
  const isAimedAtOtherEnd =
    antenna !== null && antenna.kind !== 'omni' && antenna.azimuthDeg === null;
  const [horizontal, vertical] = useMemo(() => {
    // An antenna that points at the other end ignores its downtilt.
    const downtiltDeg = isAimedAtOtherEnd ? 0 : (antenna?.downtiltDeg ?? 0);
    const request =
      antenna && buildAntennaRequest({ ...antenna, downtiltDeg }, gainDbi);
    const pattern = request
      ? createAntennaPattern(request, { gainDbi, freqMHz })
      : () => 0;
    const beam = {
      azimuthDeg: getFixedAzimuthDeg(antenna) ?? 0,
      elevationDeg: -downtiltDeg,
    };
    return [
      traceHorizontalPlane(pattern, beam),
      traceVerticalPlane(pattern, beam),
    ] as const;
  }, [antenna, isAimedAtOtherEnd, gainDbi, freqMHz]);

  const planes = [
    {
      points: horizontal,
      topLabel: t(isAimedAtOtherEnd ? 'plotOtherEnd' : 'plotNorth'),
      caption: t('plotFromAbove'),
    },
    { points: vertical, topLabel: t('plotUp'), caption: t('plotFromSide') },
  ];
  if (isCompact)
    return (
      <View style={[styles.plots, styles.compactPlots]}>
        {planes.map(({ points, caption }) => (
          <View key={caption} style={styles.plot}>
            <PolarPlot points={points} height={COMPACT_HEIGHT} />
          </View>
        ))}
      </View>
    );
  return (
    <View style={styles.card}>
      <View style={styles.plots}>
        {planes.map(({ points, topLabel, caption }) => (
          <View key={caption} style={styles.plot}>
            <AppText variant="caption" color="textSecondary">
              {topLabel}
            </AppText>
            <PolarPlot points={points} height={sizes.patternPlotHeight} />
            <AppText variant="captionStrong">{caption}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.scale}>
        {t('plotScale', { step: PLOT_RANGE_DB / RING_FRACTIONS.length })}
      </AppText>
    </View>
  );
}

interface PolarPlotProps {
  readonly points: readonly PlotPoint[];
  readonly height: number;
}

function PolarPlot({ points, height }: PolarPlotProps) {
  const palette = usePalette();
  return (
    <Svg width="100%" height={height} viewBox={VIEW_BOX}>
      {RING_FRACTIONS.map((fraction) => (
        <Circle
          key={fraction}
          r={fraction * PLOT_RADIUS}
          fill="none"
          stroke={palette.handle}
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
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  plots: { flexDirection: 'row', gap: spacing.md },
  compactPlots: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  plot: { flex: 1, alignItems: 'center', gap: spacing.xs },
  scale: { textAlign: 'center' },
});
