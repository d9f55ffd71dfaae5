import { TextInput, type TextInputProps } from 'react-native';

import { maxFontScale, sizes, typography } from '../theme/tokens';
import { usePalette } from '../theme/use-theme';

interface TextFieldProps extends TextInputProps {
  readonly ref?: React.Ref<TextInput>;
}

export function TextField({ style, ...inputProps }: TextFieldProps) {
  const palette = usePalette();
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography.body;
  return (
    <TextInput
      autoCorrect={false}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={palette.textSecondary}
      style={[
        {
          minHeight: sizes.touchTarget,
          paddingVertical: 0,
          color: palette.text,
          fontFamily,
          fontSize,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
