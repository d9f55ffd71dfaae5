import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { sizes, spacing, type TextVariant } from '../theme/tokens';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface RowProps {
  readonly label: string;
  /** Read by screen readers in place of the content of a row with `onPress`. */
  readonly accessibilityLabel?: string;
  readonly labelVariant?: TextVariant;
  readonly labelColor?: ColorName;
  /** Controls or values at the trailing edge. They wrap below the label when the row is too narrow. */
  readonly children?: ReactNode;
  readonly onPress?: () => void;
  /** For a row that shows and hides further rows. */
  readonly isExpanded?: boolean;
}

export function Row({
  label,
  accessibilityLabel,
  labelVariant,
  labelColor,
  children,
  onPress,
  isExpanded,
}: RowProps) {
  const content = (
    <>
      <AppText variant={labelVariant} color={labelColor} style={styles.label}>
        {label}
      </AppText>
      {children && <View style={styles.trailing}>{children}</View>}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      aria-expanded={isExpanded}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
  },
  label: { paddingVertical: spacing.sm },
  trailing: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
