import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FloatingPanel } from '@/core/components/floating-panel';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';
import { usePreferences } from '@/features/preferences/presentation/preferences-store';

import { summarizeRadio } from './radio-summary';

export function SummaryChip({ onPress }: { readonly onPress: () => void }) {
  const radio = usePreferences((state) => state.radio);
  const settings = usePreferences((state) => state.settings);
  const parts = summarizeRadio(radio, settings);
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
