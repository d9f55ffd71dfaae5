import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';

interface UnitLabelProps {
  readonly symbol: string;
  readonly fieldLabel: string;
  readonly isExpanded: boolean;
  /** Null for a field with only one unit. */
  readonly onPress: (() => void) | null;
}

/** The unit inside a number field. The number pad has no letters, so a tap on it offers the others. */
export function UnitLabel({
  symbol,
  fieldLabel,
  isExpanded,
  onPress,
}: UnitLabelProps) {
  if (!onPress)
    return (
      <AppText variant="label" color="textSecondary" style={styles.fixed}>
        {symbol}
      </AppText>
    );
  return (
    <Touchable
      aria-label={t('changeUnit', { field: fieldLabel, unit: symbol })}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.target}
    >
      <AppText variant="label" color="onAccentContainer">
        {symbol}
      </AppText>
      <Icon
        name={isExpanded ? 'chevronUp' : 'chevronDown'}
        color="onAccentContainer"
        size="small"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fixed: { flexShrink: 0, paddingLeft: spacing.xxs, paddingRight: spacing.sm },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
