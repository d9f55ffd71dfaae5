import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '@/core/components/use-layout-size';
import { sizes, spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { hideRequestFailureToast, useToastTop } from '@/core/toasts/toast-host';
import { useActiveCoverage } from '@/features/coverage/presentation/coverage-store';
import { useOpenedFiles } from '@/features/import/presentation/use-opened-files';
import { LinkSheet } from '@/features/link/presentation/link-sheet';
import { useLinkSheetHeight } from '@/features/link/presentation/link-sheet/use-link-sheet-height';
import { useLink } from '@/features/link/presentation/link-store';
import {
  usePanels,
  useVisiblePanel,
} from '@/features/panels/presentation/panel-store';
import { StorageProblemDialog } from '@/features/project/presentation/storage-problem-dialog';
import { ShareReportButton } from '@/features/sharing/presentation/share-buttons';
import { FindRelayButton } from '@/features/site-search/presentation/find-relay';
import { ReceiverHighPointButton } from '@/features/site-search/presentation/high-point/receiver-high-point-button';

import { BottomControls } from './_bottom-controls';
import { PlanMap } from './_plan-map';
import { TopControls } from './_top-controls';
import { useMapCamera } from './_use-map-camera';
import { VisiblePanel } from './_visible-panel';

/** The home screen: the map, with its floating controls and its two sheets. */
export function MapScreen() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isLinkOpen = useLink((state) => state.selection !== null);
  const panelType = useVisiblePanel()?.type;
  const isFormOpen = panelType === 'parameters' || panelType === 'obstacleForm';
  const { openPanel, closePanel, showSubject, sheetHeight } = usePanels(
    (state) => state
  );
  // A panel's sheet takes the place of the controls and the link sheet.
  const areControlsShown = sheetHeight === null;
  const { collapsedHeight, handleSummaryLayout } = useLinkSheetHeight();
  const [topSize, handleTopLayout] = useLayoutSize();
  const [toolbarSize, handleToolbarLayout] = useLayoutSize();
  const [legendSize, handleLegendLayout] = useLayoutSize();
  const bottomOffset = isLinkOpen ? collapsedHeight : insets.bottom;
  // The legend is hidden while the link sheet is open.
  const bottomHeight =
    sheetHeight ??
    bottomOffset + toolbarSize.height + (isLinkOpen ? 0 : legendSize.height);
  const topHeight = areControlsShown ? topSize.height : insets.top;
  const scaleHeight = areControlsShown ? sizes.mapScaleRow : 0;
  const camera = useMapCamera({
    top: topHeight,
    bottom: bottomHeight + scaleHeight,
  });

  useToastTop(
    panelType !== 'search' && !isFormOpen && topSize.height > 0
      ? topHeight + spacing.xs
      : null
  );

  const linkResult = useLink((state) => state.result);
  const coverageResult = useActiveCoverage();
  useEffect(hideRequestFailureToast, [linkResult, coverageResult]);

  useOpenedFiles();

  const openParameters = () => openPanel({ type: 'parameters' });

  return (
    <View style={styles.screen}>
      {/* Screen readers skip what a panel covers. */}
      <View aria-hidden={isFormOpen} style={styles.screen}>
        <View
          // Otherwise a change of aria-hidden ends view flattening, which remounts the native map.
          collapsable={false}
          aria-hidden={panelType === 'search'}
          style={StyleSheet.absoluteFill}
        >
          <PlanMap camera={camera} ornamentBottom={bottomHeight} />
          <LinearGradient
            colors={[palette.statusBarScrim, palette.statusBarScrimEnd]}
            style={[styles.statusBarScrim, { height: insets.top }]}
          />
          {areControlsShown && (
            <BottomControls
              bottomOffset={bottomOffset}
              viewportStore={camera.viewportStore}
              isLegendShown={!isLinkOpen}
              onLegendLayout={handleLegendLayout}
              onToolbarLayout={handleToolbarLayout}
              onOpenParameters={openParameters}
            />
          )}
        </View>
        {areControlsShown && (
          <TopControls
            onShowSubject={showSubject}
            isSearchOpen={panelType === 'search'}
            onOpenSearch={() => openPanel({ type: 'search' })}
            onOpenProject={() => openPanel({ type: 'project' })}
            onCloseSearch={() => closePanel('search')}
            onOpenParameters={openParameters}
            onLayout={handleTopLayout}
          />
        )}
        {isLinkOpen && areControlsShown && panelType !== 'search' && (
          <LinkSheet
            collapsedHeight={collapsedHeight}
            onSummaryLayout={handleSummaryLayout}
            actions={
              <>
                <FindRelayButton />
                <ShareReportButton />
                <ReceiverHighPointButton />
              </>
            }
          />
        )}
      </View>
      <VisiblePanel />
      <StorageProblemDialog />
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
