import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { sizes, spacing } from '@/core/theme/tokens';

import type { LabelledValue } from '../link-texts';

/** Holds the longest word of a label at the default text size. */
const MIN_LABEL_WIDTH = 88;

interface ValueRowProps extends LabelledValue {
  readonly isTotal?: boolean;
  /** Shown after the value. */
  readonly icon?: ReactNode;
}

/** A long label wraps beside its value. The value moves below it only when no word would fit there. */
export function ValueRow({ label, value, isTotal, icon }: ValueRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}
      >
        {label}
      </AppText>
      <AppText selectable variant={isTotal ? 'bodyStrong' : 'value'}>
        {value}
      </AppText>
      {icon}
    </View>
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
    paddingVertical: spacing.sm,
  },
});
