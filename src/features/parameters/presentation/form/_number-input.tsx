import { type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { TextField } from '@/core/components/text-field';
import {
  radii,
  sizes,
  spacing,
  strokes,
  typography,
} from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

/** The iOS number pads have no minus key. */
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The box is drawn smaller than its touch targets. */
const BOX_INSET = (sizes.touchTarget - sizes.control) / 2;

interface NumberInputProps {
  readonly ref: Ref<TextInput>;
  readonly label: string;
  readonly unitSymbol: string;
  readonly text: string;
  readonly placeholder: string;
  readonly isSigned: boolean;
  readonly isInvalid: boolean;
  readonly onChangeText: (text: string) => void;
  readonly onBlur: () => void;
  /** Shown inside the box, after the number. */
  readonly children: ReactNode;
}

export function NumberInput({
  ref,
  label,
  unitSymbol,
  text,
  placeholder,
  isSigned,
  isInvalid,
  onChangeText,
  onBlur,
  children,
}: NumberInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          isInvalid && styles.invalidBox,
        ]}
      />
      <View style={styles.inputFrame}>
        {/* An invisible copy gives the input the width of its text, at any font scale. */}
        <AppText
          aria-hidden
          variant="value"
          numberOfLines={1}
          style={[styles.sizer, !children && styles.lastItem]}
        >
          {text || placeholder || '0'}
        </AppText>
        <TextField
          ref={ref}
          aria-label={label}
          accessibilityHint={unitSymbol}
          value={text}
          placeholder={placeholder}
          keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={(newText) => onChangeText(newText)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[styles.input, !children && styles.lastItem]}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  box: {
    ...StyleSheet.absoluteFill,
    top: BOX_INSET,
    bottom: BOX_INSET,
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
    minWidth: sizes.touchTarget,
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  sizer: { opacity: 0, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    paddingLeft: 0,
    paddingRight: 0,
    textAlign: 'right',
    fontFamily: typography.value.fontFamily,
    fontSize: typography.value.fontSize,
    fontVariant: typography.value.fontVariant,
  },
  lastItem: { paddingRight: spacing.md },
}));
