import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { radii, sizes, spacing } from '../theme/tokens';
import { usePalette } from '../theme/use-theme';
import { AppText } from './app-text';
import { IsInButtonGroupContext } from './button-group';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const APPEARANCES = {
  filled: { foreground: 'onAccent', background: 'accent' },
  tinted: { foreground: 'onAccentContainer', background: 'accentContainer' },
  neutral: { foreground: 'text', background: 'control' },
  destructive: { foreground: 'onFailsContainer', background: 'failsContainer' },
  disabled: { foreground: 'textSecondary', background: 'control' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly appearance?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  /** Read by screen readers in place of `label`. */
  readonly accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  appearance = 'tinted',
  icon,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const palette = usePalette();
  const isInGroup = use(IsInButtonGroupContext);
  const { foreground, background } =
    APPEARANCES[isDisabled ? 'disabled' : appearance];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isInGroup && styles.stretched]}
    >
      <View style={[styles.pill, { backgroundColor: palette[background] }]}>
        {icon && <Icon name={icon} color={foreground} size="small" />}
        <AppText variant="detailStrong" color={foreground}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  stretched: { flexGrow: 1 },
  pill: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
