import { router } from 'expo-router';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { t } from '@/core/i18n/translate';
import { slideEasing } from '@/core/theme/easing';
import { durationsMs, spacing } from '@/core/theme/tokens';
import { useCoverageScene } from '@/features/coverage/presentation/coverage-scene';
import { Legend } from '@/features/coverage/presentation/legend';
import { SlimLegend } from '@/features/coverage/presentation/legend/slim-legend';
import { useHasTransmitter } from '@/features/project/presentation/project-store';
import { ShareKmlButton } from '@/features/sharing/presentation/share-buttons';
import { NameSiteButton } from '@/features/sites/presentation/name-site-button';

import { FloatingButton } from './_floating-button';
import { Hint } from './_hint';
import { overlayStyles } from './_overlay-styles';
import { ScaleBar } from './_scale-bar';
import { Toolbar } from './_toolbar';
import type { ViewportStore } from './_use-map-camera';

interface BottomControlsProps {
  /** The height of what lies under the toolbar: the safe-area inset or the link sheet. */
  readonly bottomOffset: number;
  readonly isLegendShown: boolean;
  readonly viewportStore: ViewportStore;
  readonly onLegendLayout: ViewProps['onLayout'];
  readonly onToolbarLayout: ViewProps['onLayout'];
  readonly onOpenParameters: () => void;
}

export function BottomControls({
  bottomOffset,
  isLegendShown,
  viewportStore,
  onLegendLayout,
  onToolbarLayout,
  onOpenParameters,
}: BottomControlsProps) {
  const hasTransmitter = useHasTransmitter();
  const { sweeps, canCombine } = useCoverageScene();
  const hasHeatMap = sweeps.length > 0;
  const offsetStyle = useAnimatedStyle(() => ({
    bottom: withTiming(bottomOffset, {
      duration: durationsMs.slide,
      easing: slideEasing,
    }),
  }));

  return (
    <Animated.View style={[overlayStyles.column, styles.controls, offsetStyle]}>
      {hasHeatMap && !isLegendShown ? (
        <SlimLegend />
      ) : (
        <ScaleBar viewportStore={viewportStore} />
      )}
      {isLegendShown && (
        <View
          onLayout={onLegendLayout}
          style={[overlayStyles.row, styles.spaced]}
        >
          {hasHeatMap || canCombine ? (
            <Legend
              actions={
                <>
                  <NameSiteButton />
                  <ShareKmlButton />
                </>
              }
            />
          ) : (
            <Hint />
          )}
          {hasTransmitter && !canCombine && (
            <FloatingButton
              icon="info"
              label={t('infoTitle')}
              onPress={() => router.navigate('/info')}
            />
          )}
        </View>
      )}
      <View onLayout={onToolbarLayout} style={styles.spaced}>
        <Toolbar onOpenParameters={onOpenParameters} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute' },
  spaced: { paddingBottom: spacing.sm },
});
