import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { InlineMessage } from '@/core/components/inline-message';
import { isRetryable } from '@/core/errors/failure';
import { t, translateMessage } from '@/core/i18n/translate';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { useProject } from '@/features/project/presentation/project-store';

import { isReportedByToast, useLink } from '../link-store';
import { HEIGHT_CHANGED_KEY } from '../use-set-antenna-height';

/** Why the last link request failed, if it did. */
export function LinkFailure() {
  const styles = useStyles();
  const request = useLink((state) => state.request);
  const retryLink = useLink((state) => state.retryLink);
  const lastEdit = useProject((state) => state.lastEdit);
  if (request.status !== 'failed') return null;

  const { failure } = request;
  return (
    <View style={styles.card} testID="link-failure">
      <InlineMessage
        tone="error"
        text={
          isReportedByToast(failure)
            ? t('linkUnanswered')
            : translateMessage(failure.message)
        }
        style={styles.message}
      />
      {/* The failure's toast may have replaced the edit's. */}
      {lastEdit?.message.key === HEIGHT_CHANGED_KEY && (
        <Button
          label={t('undo')}
          accessibilityLabel={t('undoHeight')}
          onPress={lastEdit.undo}
        />
      )}
      {isRetryable(failure) && (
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
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.failsTint,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
