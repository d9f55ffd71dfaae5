import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { spacing } from '../theme/tokens';
import { formatQuantity, type Quantity } from '../units/quantity';
import { AppText } from './app-text';

interface StatProps {
  readonly label: string;
  readonly quantity: Quantity;
  readonly color?: ColorName;
  /** A smaller figure, so that three fit across a narrow window. */
  readonly isCompact?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A large figure under its label. */
export function Stat({ label, quantity, color, isCompact, style }: StatProps) {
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
        <AppText variant={isCompact ? 'compactFigure' : 'figure'} color={color}>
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
