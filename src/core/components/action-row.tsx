import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ActionRowProps {
  readonly icon: IconName;
  readonly label: string;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

/** One command of a menu, as a row of a `Section`. */
export function ActionRow({
  icon,
  label,
  isDestructive = false,
  onPress,
}: ActionRowProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Icon name={icon} color={isDestructive ? 'failsText' : 'accent'} />
      <AppText color={isDestructive ? 'failsText' : 'text'}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
