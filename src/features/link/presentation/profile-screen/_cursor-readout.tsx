import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Stat } from '@/core/components/stat';
import { t } from '@/core/i18n/translate';
import type { ColorName } from '@/core/theme/palettes';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';
import { formatSigned } from '@/core/units/format-number';
import { describeDistance, describeHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import {
  FRESNEL_CLEARANCE_RATIO,
  type PathAnalysis,
  type PathPoint,
} from '../../domain/path-analysis';
import { type CursorStore, useCursorPoint } from './_cursor-store';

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
  // The column count depends only on the window, so that it holds during a drag.
  const cell =
    fontScale > compactFontScale || width < sizes.narrowWindowWidth
      ? styles.wideCell
      : styles.cell;
  return (
    <View style={styles.frame}>
      <View style={styles.grid}>
        <Stat
          style={cell}
          label={t('distance')}
          quantity={describeDistance(point.distanceM, system)}
        />
        <Stat
          style={cell}
          label={t('terrain')}
          quantity={describeHeight(point.terrainM, system)}
        />
        <Stat
          style={cell}
          label={t('lineOfSight')}
          quantity={describeHeight(point.losM, system)}
        />
        <Stat
          style={cell}
          label={t('clearance')}
          quantity={describeHeight(point.clearanceM, system, formatSigned)}
          color={selectClearanceColor(point)}
        />
        <Stat
          style={cell}
          label={t('fresnelRadius')}
          quantity={describeHeight(point.fresnelRadiusM, system)}
        />
        <Stat
          style={cell}
          label={t('earthBulge')}
          quantity={describeHeight(curvatureLiftM, system)}
          color="textSecondary"
        />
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
