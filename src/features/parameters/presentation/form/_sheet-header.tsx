import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';

interface SheetHeaderProps {
  readonly title: string;
  /** Apply then goes to the invalid field. */
  readonly hasInvalidInput: boolean;
  readonly onCancel: () => void;
  readonly onApply: () => void;
}

export function SheetHeader({
  title,
  hasInvalidInput,
  onCancel,
  onApply,
}: SheetHeaderProps) {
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
        ellipsizeMode="middle"
        maxFontSizeMultiplier={compactFontScale}
        style={styles.title}
      >
        {title}
      </AppText>
      <Button
        appearance={hasInvalidInput ? 'destructive' : 'filled'}
        icon={hasInvalidInput ? 'alert' : undefined}
        label={t('apply')}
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
  title: { flex: 1, textAlign: 'center', paddingRight: spacing.sm },
});
