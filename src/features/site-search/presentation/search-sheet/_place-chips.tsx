import { useRef } from 'react';
import { View } from 'react-native';
// React Native's own ScrollView loses its gesture to the sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { compactFontScale, radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { usePanels } from '@/features/panels/presentation/panel-store';

import type { SearchPlan } from '../../domain/search-plan';
import { groupTargets } from '../../domain/search-query';
import { getShortPlaceLabel } from '../search-texts';
import { useTargetCommands } from '../use-target-commands';

/** One chip for each place or group of sites, and the button that adds more. */
export function PlaceChips({
  searchPlan,
}: {
  readonly searchPlan: SearchPlan;
}) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const openPanel = usePanels((state) => state.openPanel);
  const { removeTargets } = useTargetCommands();
  const places = [...searchPlan.places, ...searchPlan.otherFrequencyPlaces];
  const groups = groupTargets(places);
  const shownCountRef = useRef(groups.length);
  const openPicker = () => openPanel({ type: 'siteSearchPlaces' });

  function revealAddedChip() {
    if (groups.length > shownCountRef.current)
      scrollViewRef.current?.scrollToEnd();
    shownCountRef.current = groups.length;
  }

  if (groups.length === 0)
    return (
      <View style={[styles.row, styles.chips]}>
        <Touchable onPress={openPicker} style={styles.target}>
          <View style={styles.chip}>
            <Icon name="add" color="accent" size="small" />
            <AppText
              variant="detailStrong"
              color="accent"
              maxFontSizeMultiplier={compactFontScale}
            >
              {t('findAddPlace')}
            </AppText>
          </View>
        </Touchable>
      </View>
    );

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealAddedChip}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {groups.map((members) => {
          const name = getShortPlaceLabel(members[0]!, places);
          const count = members.length - 1;
          const label = count > 0 ? t('findGroupChip', { name, count }) : name;
          return (
            <Touchable
              key={members[0]!.id}
              aria-label={t('findRemovePlace', { name: label })}
              onPress={() => removeTargets(members.map(({ id }) => id))}
              style={styles.target}
            >
              <View style={styles.chip}>
                <AppText
                  variant="detail"
                  maxFontSizeMultiplier={compactFontScale}
                >
                  {label}
                </AppText>
                <Icon name="close" color="textSecondary" size="small" />
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
      <IconButton
        icon="add"
        color="accent"
        background="card"
        label={t('findAddPlace')}
        onPress={openPicker}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', paddingRight: spacing.md },
  // The rounded edge ends a chip that does not fit as a chip ends.
  scrollView: {
    flexGrow: 0,
    flexShrink: 1,
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  chips: {
    gap: spacing.xs + spacing.xxs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
  },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm + spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: palette.card,
  },
}));
