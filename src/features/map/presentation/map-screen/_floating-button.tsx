import { StyleSheet } from 'react-native';

import { FloatingPanel } from '@/core/components/floating-panel';
import { Icon, type IconName } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { sizes } from '@/core/theme/tokens';

interface FloatingButtonProps {
  readonly icon: IconName;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  return (
    <FloatingPanel>
      <Touchable aria-label={label} onPress={onPress} style={styles.target}>
        <Icon name={icon} />
      </Touchable>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.searchBar,
    height: sizes.searchBar,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
