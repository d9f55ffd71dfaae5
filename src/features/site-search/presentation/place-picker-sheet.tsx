import type { GeoPoint } from '@ridgelink/protocol';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Icon } from '@/core/components/icon';
import { Section } from '@/core/components/section';
import { SheetScrollView } from '@/core/components/sheet-scroll-view';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { PanelSheet } from '@/features/panels/presentation/panel-sheet';
import { PlaceResults } from '@/features/places/presentation/place-results';
import { SearchField } from '@/features/places/presentation/search-field';
import { useSearch } from '@/features/places/presentation/search-store';
import type { Site } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';
import { searchSites } from '@/features/sites/domain/search-sites';

import { useSiteSearch } from './site-search-store';
import { useTargetCommands } from './use-target-commands';

/** Adds places to reach from the search results and the project's sites. */
export function PlacePickerSheet({
  onClose,
}: {
  readonly onClose: () => void;
}) {
  const { query, setQuery, outcome } = useSearch((state) => state);
  const allSites = useProject((state) => state.project.sites);
  const { addPointTarget } = useTargetCommands();
  const sites = query.trim() ? searchSites(allSites, query.trim()) : allSites;

  useEffect(() => () => void setQuery(''), [setQuery]);

  function choosePlace(position: GeoPoint, name?: string) {
    Keyboard.dismiss();
    // The result for typed coordinates is named after them, which is too long for a pin.
    addPointTarget(position, outcome.status === 'places' ? name : undefined);
    onClose();
  }

  return (
    <PanelSheet
      title={t('findPickerTitle')}
      headerActions={<Button label={t('addSitesDone')} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.field}>
        <SearchField />
      </View>
      <SheetScrollView>
        {sites.length > 0 && (
          <Section title={t('projectTab.sites')}>
            {sites.map((site) => (
              <SiteCheckbox key={site.id} site={site} />
            ))}
          </Section>
        )}
        <PlaceResults
          hasOtherResults={sites.length > 0}
          onShow={choosePlace}
          renderActions={(position, name) => (
            <Button
              icon="add"
              label={t('findReachPlace')}
              onPress={() => choosePlace(position, name)}
            />
          )}
        />
      </SheetScrollView>
    </PanelSheet>
  );
}

function SiteCheckbox({ site }: { readonly site: Site }) {
  const { addSiteTarget, removeTargets } = useTargetCommands();
  const isChecked = useSiteSearch(({ query }) =>
    query.targets.some(({ id }) => id === site.id)
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() =>
        isChecked ? removeTargets([site.id]) : addSiteTarget(site.id)
      }
      style={styles.site}
    >
      <AppText style={styles.name}>{getSiteLabel(site)}</AppText>
      <Icon
        name={isChecked ? 'checkCircle' : 'add'}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  site: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
