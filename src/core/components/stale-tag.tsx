import { View } from 'react-native';

import { t } from '../i18n/translate';
import { radii, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import { AppText } from './app-text';

export function StaleTag() {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <AppText variant="captionStrong" color="marginalText">
        {t('stale')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: palette.marginalTint,
  },
}));
