import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FloatingPanel } from '@/core/components/floating-panel';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import {
  getActiveSetup,
  getPropagation,
} from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

import { summarizeRadio } from './radio-summary';

export function SummaryChip({ onPress }: { readonly onPress: () => void }) {
  const project = useProject((state) => state.project);
  const setup = getActiveSetup(project);
  const settings = useSettings((state) => state.settings);
  const parts = summarizeRadio(
    setup.station,
    getPropagation(project, setup),
    settings
  );
  const [frequency, ...otherParts] = parts;

  return (
    <Touchable
      aria-label={t('summaryLabel', { summary: parts.join(', ') })}
      onPress={onPress}
      style={styles.target}
    >
      <FloatingPanel style={styles.chip}>
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={compactFontScale}
        >
          <AppText
            variant="labelStrong"
            maxFontSizeMultiplier={compactFontScale}
          >
            {frequency}
          </AppText>
          {` · ${otherParts.join(' · ')}`}
        </AppText>
      </FloatingPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  chip: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
