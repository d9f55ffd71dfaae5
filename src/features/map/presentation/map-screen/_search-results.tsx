import type { GeoPoint } from '@ridgelink/protocol';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { KeyboardScrollView } from '@/core/components/keyboard-scroll-view';
import { useBackButton } from '@/core/components/use-back-button';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { useLink } from '@/features/link/presentation/link-store';
import type { CameraSubject } from '@/features/panels/presentation/panel-store';
import { PlaceResults } from '@/features/places/presentation/place-results';
import { useSearch } from '@/features/places/presentation/search-store';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import { placeTransmitter } from '@/features/project/domain/project-actions';
import {
  useHasTransmitter,
  useProject,
} from '@/features/project/presentation/project-store';
import { searchSites } from '@/features/sites/domain/search-sites';
import { SiteSearchResults } from '@/features/sites/presentation/site-search-results';
import { useAddSite } from '@/features/sites/presentation/use-add-site';

import { overlayStyles } from './_overlay-styles';

export function SearchResults({
  onClose,
}: {
  readonly onClose: (subject?: CameraSubject) => void;
}) {
  const insets = useSafeAreaInsets();
  const query = useSearch((state) => state.query.trim());
  const sites = searchSites(
    useProject((state) => state.project.sites),
    query
  );
  const addSite = useAddSite();
  const hasTransmitter = useHasTransmitter();
  const editProject = useProject((state) => state.editProject);
  const placeReceiver = useLink((state) => state.placeReceiver);
  useBackButton(onClose);

  function renderPinButtons(position: GeoPoint, placeName?: string) {
    return (
      <>
        <Button
          label={t('placeTransmitter')}
          icon="tower"
          onPress={() => {
            editProject(placeTransmitter(normalizePosition(position)));
            onClose({ type: 'range' });
          }}
        />
        <Button
          label={t('placeReceiver')}
          icon="antenna"
          isDisabled={!hasTransmitter}
          onPress={() => {
            placeReceiver(normalizePosition(position));
            onClose({ type: 'link' });
          }}
        />
        <Button
          label={t('addSite')}
          icon="add"
          onPress={() => {
            if (addSite(position, { placeName })) onClose({ type: 'project' });
          }}
        />
        {!hasTransmitter && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('placeReceiverBlocked')}
          </AppText>
        )}
      </>
    );
  }

  return (
    <KeyboardScrollView keyboardDismissMode="on-drag">
      <View
        style={[
          overlayStyles.column,
          styles.content,
          { paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        {sites.length > 0 && (
          <SiteSearchResults sites={sites} onChoose={() => onClose()} />
        )}
        <PlaceResults
          hasOtherResults={sites.length > 0}
          renderActions={renderPinButtons}
          onShow={(position, name) =>
            onClose({ type: 'place', position, name })
          }
        />
      </View>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md },

  note: { width: '100%', padding: spacing.xs },
});
