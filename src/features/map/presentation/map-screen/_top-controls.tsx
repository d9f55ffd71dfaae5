import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { ConnectionBanner } from '@/features/connection/presentation/connection-banner';
import { useLink } from '@/features/link/presentation/link-store';
import {
  type CameraSubject,
  usePanels,
} from '@/features/panels/presentation/panel-store';
import { SummaryChip } from '@/features/parameters/presentation/summary-chip';
import { SearchField } from '@/features/places/presentation/search-field';
import { useSearch } from '@/features/places/presentation/search-store';
import { useHasTransmitter } from '@/features/project/presentation/project-store';

import { FloatingButton } from './_floating-button';
import { overlayStyles } from './_overlay-styles';
import { SearchResults } from './_search-results';

interface TopControlsProps {
  readonly isSearchOpen: boolean;
  readonly onOpenSearch: () => void;
  readonly onCloseSearch: () => void;
  readonly onShowSubject: (subject: CameraSubject) => void;
  readonly onOpenProject: () => void;
  readonly onOpenParameters: () => void;
  /** Reports the controls' layout while search is closed. */
  readonly onLayout: ViewProps['onLayout'];
}

export function TopControls({
  isSearchOpen,
  onOpenSearch,
  onCloseSearch,
  onShowSubject,
  onOpenProject,
  onOpenParameters,
  onLayout,
}: TopControlsProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const setQuery = useSearch((state) => state.setQuery);
  const hasTransmitter = useHasTransmitter();
  const isLinkOpen = useLink((state) => state.selection !== null);
  const isShortWindow = useWindowDimensions().height < sizes.shortWindowHeight;
  // On a short window, the link needs the chip's part of the map.
  const isChipShown = hasTransmitter && !(isLinkOpen && isShortWindow);

  function closeSearch(subject?: CameraSubject) {
    Keyboard.dismiss();
    void setQuery('');
    onCloseSearch();
    if (subject) onShowSubject(subject);
  }

  return (
    <View
      style={[
        styles.overlay,
        isSearchOpen && {
          backgroundColor: palette.page,
          pointerEvents: 'auto',
        },
      ]}
    >
      <View
        onLayout={isSearchOpen ? undefined : onLayout}
        style={[
          overlayStyles.column,
          styles.controls,
          { paddingTop: insets.top + spacing.sm },
        ]}
      >
        <View style={overlayStyles.row}>
          <SearchField onFocus={onOpenSearch} />
          {!isSearchOpen && (
            <FloatingButton
              icon="project"
              label={t('projectButton')}
              onPress={onOpenProject}
            />
          )}
          {isSearchOpen ? (
            <FloatingButton
              icon="close"
              label={t('searchClose')}
              onPress={() => closeSearch()}
            />
          ) : (
            <MapOptionsButton />
          )}
        </View>
        {!isSearchOpen && <ConnectionBanner />}
        {!isSearchOpen && isChipShown && (
          <SummaryChip onPress={onOpenParameters} />
        )}
      </View>
      {isSearchOpen && <SearchResults onClose={closeSearch} />}
    </View>
  );
}

function MapOptionsButton() {
  const openPanel = usePanels((state) => state.openPanel);
  return (
    <FloatingButton
      icon="flatMap"
      label={t('mapSheetButton')}
      onPress={() => openPanel({ type: 'mapOptions' })}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  controls: { gap: spacing.sm },
});
