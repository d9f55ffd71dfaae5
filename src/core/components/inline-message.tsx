import { useEffect } from 'react';
import {
  AccessibilityInfo,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';

const TONES = {
  error: { icon: 'alert', color: 'failsText' },
  warning: { icon: 'warning', color: 'marginalText' },
  success: { icon: 'checkCircle', color: 'closesText' },
} as const;

interface InlineMessageProps {
  readonly tone: keyof typeof TONES;
  readonly text: string;
  readonly maxLineCount?: number;
  readonly style?: StyleProp<ViewStyle>;
}

export function InlineMessage({
  tone,
  text,
  maxLineCount,
  style,
}: InlineMessageProps) {
  const { icon, color } = TONES[tone];

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
  }, [text]);

  return (
    <View aria-live="polite" style={[styles.message, style]}>
      <View style={styles.icon}>
        <Icon name={icon} color={color} size="small" />
      </View>
      <AppText variant="label" color={color} numberOfLines={maxLineCount}>
        {text}
      </AppText>
    </View>
  );
}

/** An {@link InlineMessage} under a row of a section. */
export function RowMessage(props: Pick<InlineMessageProps, 'tone' | 'text'>) {
  return <InlineMessage {...props} style={styles.underRow} />;
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  underRow: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm + spacing.xxs,
  },
  icon: { paddingTop: spacing.xxs / 2 },
});
