import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { Section } from './section';

interface StatusRowProps {
  readonly children: ReactNode;
  /** Shown at the trailing edge. */
  readonly button?: ReactNode;
}

/** A card with the state of a request, and the button that changes it. */
export function StatusRow({ children, button }: StatusRowProps) {
  return (
    <Section>
      <View testID="status-row" style={styles.row}>
        <View style={styles.content}>{children}</View>
        {button}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
