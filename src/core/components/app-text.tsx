import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { maxFontScale, type TextVariant, typography } from '../theme/tokens';
import { usePalette } from '../theme/use-theme';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: palette[color], flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
