import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

/** A control wraps below texts that would be narrower than this. */
const MIN_TEXT_WIDTH = 3 * sizes.touchTarget;

export interface DetailRowProps {
  readonly label: string;
  readonly detail: string;
  readonly icon?: IconName;
  readonly iconColor?: ColorName;
  /** A control at the trailing edge. */
  readonly children?: ReactNode;
  readonly onPress?: () => void;
  /** Dims the row, whose `detail` then says why. */
  readonly isDisabled?: boolean;
}

/** A row of a card, with a second line under its label. */
export function DetailRow({
  label,
  detail,
  icon,
  iconColor = 'accent',
  children,
  onPress,
  isDisabled = false,
}: DetailRowProps) {
  const { fontScale } = useWindowDimensions();
  // Only a control may wrap, never the texts below their icon.
  const flexBasis = MIN_TEXT_WIDTH * (icon ? 1 : fontScale);
  const content = (
    <>
      {icon && <Icon name={icon} color={isDisabled ? 'handle' : iconColor} />}
      <View accessible={!onPress} style={[styles.texts, { flexBasis }]}>
        <AppText
          variant="bodyMedium"
          color={isDisabled ? 'textSecondary' : 'text'}
          numberOfLines={2}
        >
          {label}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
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
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: spacing.xs + spacing.xxs,
  },
});
