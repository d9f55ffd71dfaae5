import type { Verdict } from '@ridgelink/protocol';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { t } from '@/core/i18n/translate';
import {
  compactFontScale,
  opacities,
  radii,
  spacing,
} from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';

import { VERDICT_STYLES } from '../verdict-style';

interface VerdictBadgeProps {
  readonly verdict: Verdict;
  readonly isStale: boolean;
}

export function VerdictBadge({ verdict, isStale }: VerdictBadgeProps) {
  const palette = usePalette();
  const { icon, fill, onFill } = VERDICT_STYLES[verdict];
  return (
    <View
      testID="verdict-badge"
      style={[
        styles.badge,
        {
          backgroundColor: palette[fill],
          opacity: isStale ? opacities.stale : 1,
        },
      ]}
    >
      {/* On a narrow window, the Stale tag needs the icon's space. */}
      {!isStale && <Icon name={icon} color={onFill} size="small" />}
      <AppText
        variant="verdict"
        maxFontSizeMultiplier={compactFontScale}
        color={onFill}
      >
        {t(`verdict.${verdict}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.card,
  },
});
