import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { StaleTag } from '@/core/components/stale-tag';
import { t } from '@/core/i18n/translate';
import {
  compactFontScale,
  iconSizes,
  sizes,
  spacing,
} from '@/core/theme/tokens';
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
  // The area alone fits beside the title, which leaves one more line to the map.
  const isNarrow = useWindowDimensions().width < sizes.narrowWindowWidth;
  const area = formatArea(coveredM2, system);
  const areaText = isNarrow ? area : t('legendCovered', { area });

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          maxFontSizeMultiplier={compactFontScale}
          variant="captionStrong"
        >
          {describeScene(scene, direction)}
        </AppText>
        {scene.staleCount > 0 ? (
          <StaleTag />
        ) : (
          <AppText
            maxFontSizeMultiplier={compactFontScale}
            variant="caption"
            color={coveredM2 > 0 ? 'textSecondary' : 'failsText'}
          >
            {coveredM2 > 0 ? areaText : t('legendNothingCovered')}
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
    columnGap: spacing.xs,
  },
  // Takes the chevron's space, so that the legend keeps its layout.
  spinner: {
    width: iconSizes.small,
    height: iconSizes.small,
    transform: [{ scale: iconSizes.small / iconSizes.medium }],
  },
});
