import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Stat } from '@/core/components/stat';
import { t } from '@/core/i18n/translate';
import type { ColorName } from '@/core/theme/palettes';
import { sizes, spacing } from '@/core/theme/tokens';
import { formatSigned } from '@/core/units/format-number';
import { describeDistance, describeHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import {
  FRESNEL_CLEARANCE_RATIO,
  type PathAnalysis,
  type PathPoint,
} from '../../domain/path-analysis';
import { type CursorStore, useCursorPoint } from './_cursor-store';

/** At the default text size. */
const MIN_THREE_COLUMN_WIDTH = 320;

interface CursorReadoutProps {
  readonly analysis: PathAnalysis;
  readonly cursor: CursorStore;
}

function selectClearanceColor({
  clearanceM,
  fresnelRadiusM,
}: PathPoint): ColorName {
  if (clearanceM < 0) return 'failsText';
  return clearanceM < FRESNEL_CLEARANCE_RATIO * fresnelRadiusM
    ? 'marginalText'
    : 'closesText';
}

export function CursorReadout({ analysis, cursor }: CursorReadoutProps) {
  const system = useLengthSystem();
  const { point, curvatureLiftM } = useCursorPoint(cursor, analysis);
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width / fontScale;
  // The column count depends only on the window, so that it holds during a drag.
  const cell =
    textWidth < MIN_THREE_COLUMN_WIDTH ? styles.wideCell : styles.cell;
  const stats: ComponentProps<typeof Stat>[] = [
    {
      label: t('distance'),
      quantity: describeDistance(point.distanceM, system),
    },
    {
      label: t(point.obstacleM > 0 ? 'obstacleTop' : 'terrain'),
      quantity: describeHeight(point.terrainM + point.obstacleM, system),
    },
    {
      label: t('lineOfSight'),
      quantity: describeHeight(point.losM, system),
    },
    {
      label: t('clearance'),
      quantity: describeHeight(point.clearanceM, system, formatSigned),
      color: selectClearanceColor(point),
    },
    {
      label: t('fresnelRadius'),
      quantity: describeHeight(point.fresnelRadiusM, system),
    },
    {
      label: t('earthBulge'),
      quantity: describeHeight(curvatureLiftM, system),
      color: 'textSecondary',
    },
  ];
  return (
    <View style={styles.frame}>
      <View style={styles.grid}>
        {stats.map((stat, index) => (
          <Stat
            key={index}
            {...stat}
            isCompact={textWidth < sizes.narrowWindowWidth}
            style={cell}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
  },
  // Yoga resolves a percentage against the grid's parent, so the grid itself has no padding.
  frame: { paddingVertical: spacing.md + spacing.xxs, paddingLeft: spacing.lg },
  cell: { width: '33%' },
  wideCell: { width: '50%' },
});
