import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { FloatingPanel } from '@/core/components/floating-panel';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { useIsServerAvailable } from '@/features/connection/presentation/connection-store';
import { useCoverageScene } from '@/features/coverage/presentation/coverage-scene';
import {
  useCoverage,
  useIsComputing,
} from '@/features/coverage/presentation/coverage-store';

import { ToolbarButton } from './_toolbar-button';
import { useClearMap } from './_use-clear-map';

export function Toolbar({
  onOpenParameters,
}: {
  readonly onOpenParameters: () => void;
}) {
  const clearMap = useClearMap();
  return (
    <FloatingPanel radius="toolbar" role="toolbar" style={styles.toolbar}>
      <ToolbarButton
        icon="sliders"
        label={t('toolbarParameters')}
        onPress={onOpenParameters}
      />
      <HeatModeButton />
      <ComputeButton />
      <ToolbarButton
        icon="eraser"
        label={t('toolbarClear')}
        onPress={clearMap}
      />
      <ToolbarButton
        icon="settings"
        label={t('settingsTitle')}
        onPress={() => router.navigate('/settings')}
      />
    </FloatingPanel>
  );
}

function HeatModeButton() {
  const isMargin = useSettings((state) => state.settings.heatMode === 'margin');
  const updateSettings = useSettings((state) => state.updateSettings);
  const { view, sweeps } = useCoverageScene();
  const hasLevels = sweeps.length > 0 && (view === 'site' || view === 'best');
  const mode = t(isMargin ? 'toolbarMargin' : 'toolbarAbsolute');
  const toggleMode = () =>
    updateSettings({ heatMode: isMargin ? 'absolute' : 'margin' });
  return (
    <ToolbarButton
      icon="layers"
      label={mode}
      accessibilityLabel={t('toolbarHeatMode', { mode })}
      onPress={hasLevels ? toggleMode : null}
    />
  );
}

function ComputeButton() {
  const { sites, staleCount } = useCoverageScene();
  const isAvailable = useIsServerAvailable();
  const isComputing = useIsComputing();
  const computeCoverage = useCoverage((state) => state.computeCoverage);
  const cancelCoverage = useCoverage((state) => state.cancelCoverage);

  if (isComputing) {
    return (
      <ToolbarButton
        isPrimary
        isBusy
        icon="radar"
        label={t('cancel')}
        accessibilityLabel={t('toolbarCancelLabel')}
        onPress={cancelCoverage}
      />
    );
  }
  return (
    <ToolbarButton
      isPrimary
      icon="radar"
      label={t(staleCount > 0 ? 'toolbarRecompute' : 'toolbarCompute')}
      accessibilityLabel={t('toolbarComputeLabel')}
      onPress={sites.length > 0 && isAvailable ? computeCoverage : null}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', padding: spacing.xs + spacing.xxs },
});
