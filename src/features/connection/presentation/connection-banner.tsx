import { router } from 'expo-router';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { shadows } from '@/core/theme/palettes';
import { compactFontScale, radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles, usePalette } from '@/core/theme/use-theme';

import { useConnection } from './connection-store';

export const UNAVAILABLE_TEXT_KEYS = {
  offline: 'bannerOffline',
  unreachable: 'bannerUnreachable',
  unconfigured: 'bannerUnconfigured',
} as const;

export function ConnectionBanner() {
  const styles = useStyles();
  const palette = usePalette();
  const { availability, isProbing, probeServer, reportUnavailable } =
    useConnection((state) => state);
  if (availability === 'available') return null;

  const isUnconfigured = availability === 'unconfigured';

  async function retryConnection() {
    const result = await probeServer();
    if (result.isErr() && result.error.code === 'unreachable')
      reportUnavailable(() => {});
  }

  return (
    <View aria-live="polite" style={styles.banner} testID="connection-banner">
      <Icon
        name={availability === 'offline' ? 'offline' : 'serverOff'}
        color="onInverse"
      />
      <AppText
        variant="detail"
        color="onInverse"
        maxFontSizeMultiplier={compactFontScale}
        style={styles.text}
      >
        {t(UNAVAILABLE_TEXT_KEYS[availability])}
      </AppText>
      <Touchable
        aria-label={t(isUnconfigured ? 'settingsTitle' : 'retry')}
        aria-busy={isProbing}
        onPress={
          isUnconfigured ? () => router.navigate('/settings') : retryConnection
        }
        style={styles.action}
      >
        {isProbing ? (
          <ActivityIndicator color={palette.inverseAccent} />
        ) : (
          <AppText
            variant="detailStrong"
            color="inverseAccent"
            maxFontSizeMultiplier={compactFontScale}
          >
            {t(isUnconfigured ? 'settingsTitle' : 'retry')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: palette.inverse,
    boxShadow: shadows.panel,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
}));
