import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { sizes } from '../theme/tokens';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Touchable } from './touchable';

interface IconButtonProps {
  readonly icon: IconName;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  /** Draws a disc behind the icon. */
  readonly background?: ColorName;
  /** Acts on every tap, however quick. */
  readonly isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background,
  isRepeatable,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isRepeatable={isRepeatable}
      style={styles.target}
    >
      {background ? (
        <IconBadge
          icon={icon}
          color={color}
          background={background}
          size="medium"
        />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
