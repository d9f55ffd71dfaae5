import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';

interface SheetHeaderProps {
  readonly canApply: boolean;
  readonly onCancel: () => void;
  readonly onApply: () => void;
}

export function SheetHeader({ canApply, onCancel, onApply }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      <Touchable onPress={onCancel} style={styles.cancel}>
        <AppText color="accent" maxFontSizeMultiplier={compactFontScale}>
          {t('cancel')}
        </AppText>
      </Touchable>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={compactFontScale}
        style={styles.title}
      >
        {t('parametersTitle')}
      </AppText>
      <Button
        appearance="filled"
        label={t('apply')}
        isDisabled={!canApply}
        onPress={onApply}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  cancel: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.lg,
  },
  title: { flex: 1, textAlign: 'center' },
});
