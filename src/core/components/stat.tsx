import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { spacing } from '../theme/tokens';
import { formatQuantity, type Quantity } from '../units/quantity';
import { AppText } from './app-text';

interface StatProps {
  readonly label: string;
  readonly quantity: Quantity;
  readonly color?: ColorName;
  readonly style?: StyleProp<ViewStyle>;
}

/** A large figure under its label. */
export function Stat({ label, quantity, color, style }: StatProps) {
  return (
    <View
      accessible
      aria-label={`${label}: ${formatQuantity(quantity)}`}
      style={style}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.quantity}>
        <AppText variant="figure" color={color}>
          {quantity.figure}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {quantity.unit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
