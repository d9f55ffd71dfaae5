import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentRef, useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import {
  maxFontScale,
  radii,
  sizes,
  spacing,
  strokes,
  typography,
} from '@/core/theme/tokens';
import { createThemedStyles, usePalette } from '@/core/theme/use-theme';

/** The iOS number pads have no minus key. */
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberInputProps {
  readonly label: string;
  readonly text: string;
  readonly placeholder: string;
  readonly unit: string | null;
  readonly isSigned: boolean;
  readonly isInvalid: boolean;
  readonly onChangeText: (text: string) => void;
  readonly onFocus: () => void;
  readonly onBlur: () => void;
}

export function NumberInput({
  label,
  text,
  placeholder,
  unit,
  isSigned,
  isInvalid,
  onChangeText,
  onFocus,
  onBlur,
}: NumberInputProps) {
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.target}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          isInvalid && styles.invalidBox,
        ]}
      >
        <View style={styles.inputFrame}>
          {/* An invisible copy gives the input the width of its text, at any font scale. */}
          <AppText
            aria-hidden
            variant="value"
            numberOfLines={1}
            style={styles.sizer}
          >
            {text || placeholder || '0'}
          </AppText>
          <BottomSheetTextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={unit ?? undefined}
            value={text}
            placeholder={placeholder}
            placeholderTextColor={palette.textSecondary}
            keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
            returnKeyType="done"
            autoCorrect={false}
            selectTextOnFocus
            maxFontSizeMultiplier={maxFontScale}
            onChangeText={onChangeText}
            onFocus={() => {
              setIsFocused(true);
              onFocus();
            }}
            onBlur={() => {
              setIsFocused(false);
              onBlur();
            }}
            style={styles.input}
          />
        </View>
        {unit && (
          <AppText variant="label" color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.field,
    borderWidth: strokes.regular,
    borderColor: palette.field,
    backgroundColor: palette.field,
  },
  focusedBox: { borderColor: palette.accent },
  invalidBox: {
    borderColor: palette.fails,
    backgroundColor: palette.failsTint,
  },
  inputFrame: {
    flexShrink: 1,
    minWidth: sizes.numberFieldMinWidth,
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  sizer: { opacity: 0, paddingLeft: spacing.sm },
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    padding: 0,
    textAlign: 'right',
    color: palette.text,
    fontFamily: typography.value.fontFamily,
    fontSize: typography.value.fontSize,
    fontVariant: typography.value.fontVariant,
  },
  unit: { flexShrink: 0 },
}));
