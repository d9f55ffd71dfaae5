import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FloatingPanel } from '@/core/components/floating-panel';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';

import type { HeatKey } from '../../domain/heat-key';
import { useCoverageScene } from '../coverage-scene';
import {
  describeScene,
  listEdgeLabels,
  listOverlapLabels,
} from './_legend-texts';
import { SceneRamp } from './_scene-ramp';
import { useDirection } from './_use-direction';

/** One line in place of the legend, for when a sheet needs its space. The scene has at least one sweep. */
export function SlimLegend() {
  const scene = useCoverageScene();
  const title = describeScene(scene, useDirection());
  const labels = listBandLabels(scene.heatKey);
  return (
    <FloatingPanel
      accessible
      testID="slim-legend"
      aria-label={t('legendSlimLabel', { title })}
      style={styles.panel}
    >
      <EndLabel text={labels[0]} />
      <SceneRamp style={styles.ramp} />
      {labels.length > 1 && <EndLabel text={labels.at(-1)} />}
    </FloatingPanel>
  );
}

function listBandLabels(key: HeatKey): string[] {
  switch (key.type) {
    case 'margin':
    case 'absolute':
      return listEdgeLabels(key.type, key.scale);
    case 'verdict':
      return [t('legendMarginal'), t('legendCloses')];
    case 'overlap':
      return listOverlapLabels();
    case 'strongest':
      return [t('legendView.strongest')];
  }
}

function EndLabel({ text }: { readonly text: string | undefined }) {
  return (
    <AppText variant="tab" color="textSecondary" maxFontSizeMultiplier={1}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs + spacing.xxs,
    pointerEvents: 'none',
  },
  ramp: { width: sizes.slimRampWidth },
});
