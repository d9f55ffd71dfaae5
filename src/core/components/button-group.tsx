import { createContext, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme/tokens';

/** True inside a {@link ButtonGroup}, whose buttons grow to fill each line. */
export const IsInButtonGroupContext = createContext(false);

interface ButtonGroupProps {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

export function ButtonGroup({ children, style }: ButtonGroupProps) {
  return (
    <View style={[styles.group, style]}>
      <IsInButtonGroupContext value>{children}</IsInButtonGroupContext>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
