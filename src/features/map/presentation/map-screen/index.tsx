import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '@/core/components/use-layout-size';
import { spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { hideRequestFailureToast, useToastTop } from '@/core/toasts/toast-host';
import { useCoverage } from '@/features/coverage/presentation/coverage-store';
import { LinkSheet } from '@/features/link/presentation/link-sheet';
import { useLinkSheetHeight } from '@/features/link/presentation/link-sheet/use-link-sheet-height';
import { useLink } from '@/features/link/presentation/link-store';
import { ParametersSheet } from '@/features/parameters/presentation/parameters-sheet';
import {
  ShareKmlButton,
  ShareReportButton,
} from '@/features/sharing/presentation/share-buttons';

import { BottomControls } from './_bottom-controls';
import { PlanMap } from './_plan-map';
import { TopControls } from './_top-controls';
import { useMapCamera } from './_use-map-camera';

/** The home screen: the map, with its floating controls and its two sheets. */
export function MapScreen() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isLinkOpen = useLink((state) => state.receiverPosition !== null);
  const [panel, setPanel] = useState<'search' | 'parameters' | null>(null);
  const { collapsedHeight, handleSummaryLayout } = useLinkSheetHeight();
  const [topSize, handleTopLayout] = useLayoutSize();
  const [toolbarSize, handleToolbarLayout] = useLayoutSize();
  const [legendSize, handleLegendLayout] = useLayoutSize();
  const bottomOffset = isLinkOpen ? collapsedHeight : insets.bottom;
  // The legend is hidden while the link sheet is open.
  const bottomHeight =
    bottomOffset + toolbarSize.height + (isLinkOpen ? 0 : legendSize.height);
  const camera = useMapCamera({ top: topSize.height, bottom: bottomHeight });

  useToastTop(
    panel === null && topSize.height > 0 ? topSize.height + spacing.xs : null
  );

  const linkResult = useLink((state) => state.result);
  const coverageResult = useCoverage((state) => state.result);
  useEffect(hideRequestFailureToast, [linkResult, coverageResult]);

  const openParameters = () => setPanel('parameters');
  const closePanel = () => setPanel(null);

  return (
    <View style={styles.screen}>
      {/* Screen readers skip what a panel covers. */}
      <View aria-hidden={panel === 'parameters'} style={styles.screen}>
        <View
          // Otherwise a change of aria-hidden ends view flattening, which remounts the native map.
          collapsable={false}
          aria-hidden={panel === 'search'}
          style={StyleSheet.absoluteFill}
        >
          <PlanMap camera={camera} ornamentBottom={bottomHeight} />
          <LinearGradient
            colors={[palette.statusBarScrim, palette.statusBarScrimEnd]}
            style={[styles.statusBarScrim, { height: insets.top }]}
          />
          <BottomControls
            bottomOffset={bottomOffset}
            viewportStore={camera.viewportStore}
            isLegendShown={!isLinkOpen}
            onLegendLayout={handleLegendLayout}
            onToolbarLayout={handleToolbarLayout}
            onOpenParameters={openParameters}
          />
        </View>
        <TopControls
          onShowSubject={camera.showSubject}
          isSearchOpen={panel === 'search'}
          onOpenSearch={() => setPanel('search')}
          onCloseSearch={closePanel}
          onOpenParameters={openParameters}
          onLayout={handleTopLayout}
        />
        {isLinkOpen && panel !== 'search' && (
          <LinkSheet
            collapsedHeight={collapsedHeight}
            onSummaryLayout={handleSummaryLayout}
            actions={
              <>
                <ShareReportButton />
                <ShareKmlButton />
              </>
            }
          />
        )}
      </View>
      {panel === 'parameters' && (
        <ParametersSheet
          onTransmitterMove={() => camera.showSubject({ type: 'range' })}
          onClose={closePanel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
