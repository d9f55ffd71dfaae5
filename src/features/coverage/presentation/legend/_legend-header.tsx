import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { StaleTag } from '@/core/components/stale-tag';
import { t } from '@/core/i18n/translate';
import { iconSizes, spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { formatArea } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import { useCoverageScene } from '../coverage-scene';
import { describeScene } from './_legend-texts';
import { useDirection } from './_use-direction';

export function LegendHeader({ isExpanded }: { readonly isExpanded: boolean }) {
  const palette = usePalette();
  const system = useLengthSystem();
  const scene = useCoverageScene();
  const direction = useDirection();
  const { coveredM2 } = scene.areas;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="captionStrong">
          {describeScene(scene, direction)}
        </AppText>
        {scene.staleCount > 0 ? (
          <StaleTag />
        ) : (
          <AppText
            variant="caption"
            color={coveredM2 > 0 ? 'textSecondary' : 'failsText'}
          >
            {coveredM2 > 0
              ? t('legendCovered', { area: formatArea(coveredM2, system) })
              : t('legendNothingCovered')}
          </AppText>
        )}
      </View>
      {scene.detailState.isLoading ? (
        <ActivityIndicator
          aria-label={t('legendDetailLoading')}
          color={palette.textSecondary}
          style={styles.spinner}
        />
      ) : (
        <Icon
          name={isExpanded ? 'chevronDown' : 'chevronUp'}
          color="textSecondary"
          size="small"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // Takes the chevron's space, so that the legend keeps its layout.
  spinner: {
    width: iconSizes.small,
    height: iconSizes.small,
    transform: [{ scale: iconSizes.small / iconSizes.medium }],
  },
});
