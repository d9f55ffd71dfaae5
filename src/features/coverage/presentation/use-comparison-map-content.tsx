import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { MapDot } from '@/core/components/map-dot';
import { createFeatureCollection } from '@/core/helpers/geojson';
import type { MapContent } from '@/core/services/map-content';
import type { MapLayer } from '@/core/services/map-view';
import { shadows } from '@/core/theme/palettes';
import {
  compactFontScale,
  mapOverlays,
  radii,
  sizes,
  spacing,
} from '@/core/theme/tokens';
import { createThemedStyles, usePalette } from '@/core/theme/use-theme';
import { isSamePosition } from '@/features/preferences/domain/plan';

import { type Comparison, COMPARISON_SLOTS } from '../domain/coverage-result';
import { useCoverage } from './coverage-store';

/** Prevents the label from overlapping a transmitter pin at the same position. */
const LABEL_GAP = spacing.lg;
const LABEL_HEIGHT = spacing.xl;

/** One outline and one label for each kept coverage. */
export function useComparisonMapContent(): MapContent {
  const palette = usePalette();
  const comparisons = useCoverage((state) => state.comparisons);
  const sources = useMemo(
    () =>
      COMPARISON_SLOTS.map((slot) => ({
        id: `comparison-${slot}`,
        shape: createFeatureCollection(
          comparisons.find((comparison) => comparison.slot === slot)?.outline
        ),
      })),
    [comparisons]
  );

  return {
    sources,
    layers: COMPARISON_SLOTS.flatMap((slot): MapLayer[] => {
      const paint = {
        sourceId: `comparison-${slot}`,
        color: palette[`comparison${slot}`],
      };
      return [
        {
          ...paint,
          id: `comparison-fill-${slot}`,
          type: 'fill',
          opacity: mapOverlays.comparisonFillOpacity,
        },
        {
          ...paint,
          id: `comparison-line-${slot}`,
          type: 'line',
          opacity: 1,
          width: mapOverlays.comparisonWidth,
        },
      ];
    }),
    markers: comparisons.map((comparison, index) => {
      const position = comparison.plan.transmitterPosition;
      // The labels of one site stack below each other.
      const stackIndex = comparisons
        .slice(0, index)
        .filter(({ plan }) =>
          isSamePosition(plan.transmitterPosition, position)
        ).length;
      const gap = LABEL_GAP + stackIndex * (LABEL_HEIGHT + spacing.xxs);
      return {
        id: `comparison-${comparison.slot}`,
        position,
        anchorY: sizes.dot / 2 / (sizes.dot + gap + LABEL_HEIGHT),
        element: <ComparisonLabel comparison={comparison} gap={gap} />,
      };
    }),
  };
}

function ComparisonLabel({
  comparison: { name, slot },
  gap,
}: {
  readonly comparison: Comparison;
  readonly gap: number;
}) {
  const styles = useStyles();
  const color = `comparison${slot}` as const;
  return (
    <View style={[styles.marker, { gap }]}>
      <MapDot color={color} />
      <View style={styles.label}>
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={compactFontScale}
        >
          {name}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  marker: { alignItems: 'center' },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: sizes.pinLabelMaxWidth,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: palette.card,
    boxShadow: shadows.control,
  },
}));
