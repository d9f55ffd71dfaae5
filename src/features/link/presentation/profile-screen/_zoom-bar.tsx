import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon, type IconName } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import {
  compactFontScale,
  opacities,
  sizes,
  spacing,
} from '@/core/theme/tokens';

import { getMinSpanM, placeWindow } from '../../domain/chart-window';
import type { CursorStore } from './_cursor-store';
import type { ChartZoom } from './_use-chart-zoom';

const ZOOM_STEP = 3;

interface ZoomBarProps {
  readonly distanceM: number;
  readonly zoom: ChartZoom;
  readonly cursor: CursorStore;
}

/** Zooms about the cursor with one finger, and says what the chart responds to. */
export function ZoomBar({
  distanceM,
  zoom: { window, liveWindow, drawWindow },
  cursor,
}: ZoomBarProps) {
  const isZoomed = window.spanM < distanceM;

  function zoomTo(spanM: number) {
    const cursorM = cursor.getState().distanceM;
    const newWindow = placeWindow(distanceM, spanM, cursorM, 0.5);
    liveWindow.set(newWindow);
    drawWindow(newWindow);
  }

  return (
    <View style={styles.bar}>
      <AppText
        maxFontSizeMultiplier={compactFontScale}
        variant="caption"
        color="textSecondary"
        style={styles.hint}
      >
        {t(isZoomed ? 'profileHintZoomed' : 'profileHint')}
      </AppText>
      <ZoomButton
        icon="zoomOut"
        isEnabled={isZoomed}
        onPress={() => zoomTo(window.spanM * ZOOM_STEP)}
      />
      <ZoomButton
        icon="zoomIn"
        isEnabled={window.spanM > getMinSpanM(distanceM)}
        onPress={() => zoomTo(window.spanM / ZOOM_STEP)}
      />
    </View>
  );
}

interface ZoomButtonProps {
  readonly icon: Extract<IconName, 'zoomIn' | 'zoomOut'>;
  readonly isEnabled: boolean;
  readonly onPress: () => void;
}

function ZoomButton({ icon, isEnabled, onPress }: ZoomButtonProps) {
  return (
    <Touchable
      isRepeatable
      aria-label={t(icon)}
      disabled={!isEnabled}
      onPress={onPress}
      style={[styles.button, !isEnabled && styles.disabled]}
    >
      <Icon name={icon} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  hint: { flex: 1, paddingVertical: spacing.xs },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
