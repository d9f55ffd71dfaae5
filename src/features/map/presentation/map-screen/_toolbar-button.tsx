import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon, type IconName } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import {
  compactFontScale,
  iconSizes,
  opacities,
  radii,
  sizes,
  spacing,
} from '@/core/theme/tokens';
import { createThemedStyles, usePalette } from '@/core/theme/use-theme';

interface ToolbarButtonProps {
  readonly icon: IconName;
  readonly label: string;
  /** Read by screen readers in place of `label`. */
  readonly accessibilityLabel?: string;
  /** Null disables the button. */
  readonly onPress: (() => void) | null;
  readonly isPrimary?: boolean;
  readonly isBusy?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
  isPrimary = false,
  isBusy = false,
}: ToolbarButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const isDisabled = onPress === null;
  const isFilled = isPrimary && !isDisabled;
  const color = isFilled ? 'onAccent' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isPrimary && styles.primary,
        isFilled && styles.filled,
      ]}
    >
      <View style={[styles.content, isDisabled && styles.disabled]}>
        <View style={styles.iconFrame}>
          {isBusy ? (
            <ActivityIndicator color={palette[color]} />
          ) : (
            <Icon name={icon} color={color} size="large" />
          )}
        </View>
        <AppText
          variant="tab"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={compactFontScale}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // Each button starts at its label's width, so that all five labels fit at 320 pt.
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.toolbarButton,
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  primary: {
    flexBasis: sizes.primaryButtonWidth,
    flexShrink: 0,
    backgroundColor: palette.control,
  },
  filled: { backgroundColor: palette.accent },
  content: { alignItems: 'center', gap: spacing.xxs },
  disabled: { opacity: opacities.disabled },
  iconFrame: { height: iconSizes.large, justifyContent: 'center' },
}));
