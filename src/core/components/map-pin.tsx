import { View } from 'react-native';

import { type ColorName, shadows } from '../theme/palettes';
import { radii, sizes, strokes } from '../theme/tokens';
import { usePalette } from '../theme/use-theme';
import { Icon, type IconName } from './icon';

const PIN_SIZES = { small: sizes.receiverPin, medium: sizes.transmitterPin };

interface MapPinProps {
  readonly icon: IconName;
  readonly size: keyof typeof PIN_SIZES;
  readonly fill: ColorName;
  readonly onFill: ColorName;
}

export function MapPin({ icon, size, fill, onFill }: MapPinProps) {
  const palette = usePalette();
  return (
    <View
      style={{
        width: PIN_SIZES[size],
        height: PIN_SIZES[size],
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
        borderWidth: strokes.heavy,
        borderColor: palette.pinBorder,
        backgroundColor: palette[fill],
        boxShadow: shadows.pin,
      }}
    >
      <Icon name={icon} color={onFill} size={size} />
    </View>
  );
}
