import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { useLayoutSize } from '@/core/components/use-layout-size';
import { t } from '@/core/i18n/translate';
import { compactFontScale, radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

import { buildChartGeometry } from '../../domain/chart-geometry';
import type { LinkResult } from '../../domain/link-result';
import { PathDrawing } from '../components/path-drawing';

const openProfile = () => router.navigate('/profile');

export function ProfilePreview({ result }: { readonly result: LinkResult }) {
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize();
  const { analysis, verdict } = result;
  const geometry = useMemo(
    () =>
      buildChartGeometry(analysis, {
        left: spacing.lg,
        top: spacing.md,
        width: width - spacing.lg - spacing.sm,
        height: sizes.profilePreviewHeight - spacing.md,
      }),
    [analysis, width]
  );

  return (
    <Touchable
      aria-label={t('profile')}
      onPress={openProfile}
      style={styles.card}
    >
      <View onLayout={handleLayout} style={styles.drawing}>
        {width > 0 && (
          <Svg width={width} height={sizes.profilePreviewHeight}>
            <PathDrawing
              geometry={geometry}
              distanceM={analysis.distanceM}
              verdict={verdict}
            />
          </Svg>
        )}
      </View>
      <ProfileLabel />
    </Touchable>
  );
}

export function ProfileButton() {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('openProfile')}
      onPress={openProfile}
      style={styles.button}
    >
      <ProfileLabel />
    </Touchable>
  );
}

function ProfileLabel() {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <AppText
        variant="detailStrong"
        color="accent"
        maxFontSizeMultiplier={compactFontScale}
      >
        {t('profile')}
      </AppText>
      <Icon name="chevronRight" color="accent" size="small" />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    height: sizes.profilePreviewHeight,
    flexDirection: 'row',
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.xxs,
  },
  drawing: { flex: 1 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
}));
