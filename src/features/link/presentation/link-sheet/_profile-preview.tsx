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

export function ProfilePreview({ result }: { readonly result: LinkResult }) {
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize();
  const { analysis, verdict } = result;
  const geometry = useMemo(
    () =>
      buildChartGeometry(analysis, {
        left: spacing.lg,
        top: spacing.md,
        width: width - 2 * spacing.lg,
        height: sizes.profilePreviewHeight - spacing.md,
      }),
    [analysis, width]
  );

  return (
    <Touchable
      aria-label={t('profile')}
      onPress={() => router.navigate('/profile')}
      onLayout={handleLayout}
      style={styles.card}
    >
      {width > 0 && (
        <Svg width={width} height={sizes.profilePreviewHeight}>
          <PathDrawing
            geometry={geometry}
            distanceM={analysis.distanceM}
            verdict={verdict}
          />
        </Svg>
      )}
      {/* The label is above the lower end of the ray, where it overlaps no path. */}
      <View
        style={[
          styles.label,
          geometry.getRayY(0) <= geometry.getRayY(analysis.distanceM)
            ? styles.atEnd
            : styles.atStart,
        ]}
      >
        <AppText
          variant="detailStrong"
          color="accent"
          maxFontSizeMultiplier={compactFontScale}
        >
          {t('profile')}
        </AppText>
        <Icon name="chevronRight" color="accent" size="small" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    height: sizes.profilePreviewHeight,
    borderRadius: radii.card,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  label: {
    position: 'absolute',
    top: spacing.xs + spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: palette.panel,
  },
  atStart: { left: spacing.sm },
  atEnd: { right: spacing.sm },
}));
