import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { t } from '@/core/i18n/translate';
import {
  chart,
  compactFontScale,
  iconSizes,
  spacing,
  strokes,
} from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';

import type { LinkResult } from '../../domain/link-result';
import { VERDICT_STYLES } from '../verdict-style';

const SAMPLE_SIZE = iconSizes.small;

export function ChartKey({ result }: { readonly result: LinkResult }) {
  const {
    verdict,
    analysis: { profile },
  } = result;
  const palette = usePalette();
  const entries = [
    { label: t('terrain'), stroke: palette.terrain, strokeWidth: spacing.sm },
    {
      label: t('lineOfSight'),
      stroke: palette[VERDICT_STYLES[verdict].fill],
      strokeWidth: strokes.thick,
    },
    {
      label: t('fresnelZone'),
      stroke: palette.accent,
      strokeWidth: spacing.sm,
      strokeOpacity: chart.fresnelStrokeOpacity,
    },
    {
      label: t('fresnelLimit'),
      stroke: palette.accent,
      strokeWidth: strokes.thin,
      strokeDasharray: chart.dashPattern,
    },
    profile.some(({ clutterM }) => clutterM) && {
      label: t('field.clutter'),
      stroke: palette.clutter,
      strokeWidth: spacing.sm,
    },
    profile.some(({ obstacleM }) => obstacleM) && {
      label: t('profileObstacle'),
      stroke: palette.textSecondary,
      strokeWidth: spacing.sm,
    },
  ].filter((entry) => entry !== false);
  return (
    <View style={styles.key}>
      {entries.map(({ label, ...lineProps }) => (
        <View key={label} style={styles.entry}>
          <Svg width={SAMPLE_SIZE} height={SAMPLE_SIZE}>
            <Line x1={0} x2={SAMPLE_SIZE} y1="50%" y2="50%" {...lineProps} />
          </Svg>
          <AppText
            maxFontSizeMultiplier={compactFontScale}
            variant="caption"
            color="textSecondary"
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
