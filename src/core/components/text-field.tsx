import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type Ref, use, useEffect, useImperativeHandle, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { durationsMs, maxFontScale, sizes, typography } from '../theme/tokens';
import { usePalette } from '../theme/use-theme';
import { FieldContainerContext } from './field-container';

interface TextFieldProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  ref,
  style,
  autoFocus,
  ...inputProps
}: TextFieldProps) {
  const container = use(FieldContainerContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  // Android opens no keyboard for a field that is focused before its dialog's window is.
  useEffect(() => {
    if (!autoFocus || container !== 'dialog') return;
    const timeout = setTimeout(
      () => inputRef.current?.focus(),
      durationsMs.fade
    );
    return () => clearTimeout(timeout);
  }, [autoFocus, container]);

  // A sheet avoids the keyboard only for its own input component.
  const Input = container === 'sheet' ? BottomSheetTextInput : TextInput;
  const palette = usePalette();
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography.body;
  return (
    <Input
      ref={(input: TextInput | null | undefined) => {
        inputRef.current = input ?? null;
      }}
      autoFocus={autoFocus && container !== 'openingDialog'}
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
