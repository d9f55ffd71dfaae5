import { View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { radii, sizes } from '../theme/tokens';
import { usePalette } from '../theme/use-theme';
import { Icon, type IconName } from './icon';

const BADGE_SIZES = {
  medium: sizes.control,
  large: sizes.badge,
  hero: sizes.heroBadge,
};

interface IconBadgeProps {
  readonly icon: IconName;
  readonly color?: ColorName;
  readonly background?: ColorName;
  readonly size?: keyof typeof BADGE_SIZES;
}

/** An icon on a tinted disc. */
export function IconBadge({
  icon,
  color = 'accent',
  background = 'accentTint',
  size = 'large',
}: IconBadgeProps) {
  const palette = usePalette();
  return (
    <View
      style={{
        width: BADGE_SIZES[size],
        height: BADGE_SIZES[size],
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
        backgroundColor: palette[background],
      }}
    >
      <Icon name={icon} color={color} size={size} />
    </View>
  );
}
