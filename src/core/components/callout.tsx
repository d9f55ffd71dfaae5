import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { IconBadge } from './icon-badge';

interface CalloutProps extends Omit<ComponentProps<typeof IconBadge>, 'size'> {
  readonly title: string;
  readonly text: string;
}

/** An icon beside a title and an explanation. */
export function Callout({ title, text, ...badgeProps }: CalloutProps) {
  return (
    <View style={styles.callout}>
      <IconBadge {...badgeProps} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
  },
  texts: { flex: 1, justifyContent: 'center' },
});
