import { View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { radii, sizes, strokes } from '../theme/tokens';
import { usePalette } from '../theme/use-theme';

interface MapDotProps {
  readonly color: ColorName;
  /** Read by screen readers. */
  readonly label?: string;
}

export function MapDot({ color, label }: MapDotProps) {
  const palette = usePalette();
  return (
    <View
      accessible={label !== undefined}
      aria-label={label}
      style={{
        width: sizes.dot,
        height: sizes.dot,
        borderRadius: radii.full,
        borderWidth: strokes.thick,
        borderColor: palette.pinBorder,
        backgroundColor: palette[color],
      }}
    />
  );
}
