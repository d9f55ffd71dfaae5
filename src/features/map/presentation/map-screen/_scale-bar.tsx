import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/core/components/app-text';
import { t } from '@/core/i18n/translate';
import {
  compactFontScale,
  radii,
  sizes,
  spacing,
  strokes,
} from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import { computeScaleBar } from '../../domain/map-scale';
import type { ViewportStore } from './_use-map-camera';

export function ScaleBar({
  viewportStore,
}: {
  readonly viewportStore: ViewportStore;
}) {
  const styles = useStyles();
  const system = useLengthSystem();
  const scale = useStore(
    viewportStore,
    useShallow(
      (viewport) =>
        viewport && computeScaleBar(viewport, sizes.scaleBarMaxWidth, system)
    )
  );
  if (!scale) return null;

  const length = formatQuantity(scale);
  return (
    <View
      accessible
      aria-label={t('scaleBar', { length })}
      style={styles.container}
    >
      <AppText variant="tab" maxFontSizeMultiplier={compactFontScale}>
        {length}
      </AppText>
      <View style={[styles.bar, { width: scale.width }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    margin: spacing.xs,
    padding: spacing.xs,
    // Keeps the bar legible over imagery and heat maps.
    borderRadius: radii.segment,
    backgroundColor: palette.panel,
    pointerEvents: 'none',
  },
  bar: {
    height: spacing.xs + strokes.thin,
    borderWidth: strokes.regular,
    borderTopWidth: 0,
    borderColor: palette.text,
  },
}));
