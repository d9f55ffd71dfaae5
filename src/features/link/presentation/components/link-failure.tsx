import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { InlineMessage } from '@/core/components/inline-message';
import { isRetryable } from '@/core/errors/failure';
import { t, translateMessage } from '@/core/i18n/translate';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

import { useLink } from '../link-store';

/** Why the last link request failed, if it did. */
export function LinkFailure() {
  const styles = useStyles();
  const request = useLink((state) => state.request);
  const retryLink = useLink((state) => state.retryLink);
  if (request.status !== 'failed') return null;

  return (
    <View style={styles.card} testID="link-failure">
      <InlineMessage
        tone="error"
        text={translateMessage(request.failure.message)}
        style={styles.message}
      />
      {isRetryable(request.failure) && (
        <Button appearance="filled" label={t('retry')} onPress={retryLink} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.failsTint,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
