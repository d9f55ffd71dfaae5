import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { IconBadge } from '@/core/components/icon-badge';
import { navigateBack } from '@/core/components/page';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';

export function EmptyProfile() {
  return (
    <View style={styles.container}>
      <IconBadge icon="mountain" size="hero" background="card" />
      <AppText variant="heading">{t('profileEmptyTitle')}</AppText>
      <AppText color="textSecondary" style={styles.text}>
        {t('profileEmptyText')}
      </AppText>
      <Button
        appearance="filled"
        label={t('profileEmptyAction')}
        onPress={navigateBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  text: { textAlign: 'center' },
});
