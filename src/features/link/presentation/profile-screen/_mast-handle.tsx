import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/core/components/icon';
import { shadows } from '@/core/theme/palettes';
import { chart, radii, sizes, spacing, strokes } from '@/core/theme/tokens';
import { createThemedStyles, usePalette } from '@/core/theme/use-theme';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import {
  getRiseRangeM,
  roundRaisedHeightM,
} from '../../domain/antenna-heights';
import type { ChartGeometry } from '../../domain/chart-geometry';
import type { LinkResult } from '../../domain/link-result';
import type { LinkEnd } from '../../domain/path-analysis';
import { useOpenLink } from '../use-open-link';
import { useSetAntennaHeight } from '../use-set-antenna-height';
import type { CursorStore } from './_cursor-store';

const AnimatedLine = Animated.createAnimatedComponent(Line);

interface MastHandleProps {
  readonly result: LinkResult;
  readonly end: LinkEnd;
  readonly geometry: ChartGeometry;
  readonly cursor: CursorStore;
}

/** Drags one antenna up or down. The handle, its mast and the new ray follow on the UI thread; the release budgets the link. */
export function MastHandle({ result, end, geometry, cursor }: MastHandleProps) {
  const styles = useStyles();
  const palette = usePalette();
  const system = useLengthSystem();
  const setAntennaHeight = useSetAntennaHeight();
  const budgetedHeightM = result.plan[end].heightM;
  const storedHeightM = useOpenLink()?.[end].station.heightM ?? budgetedHeightM;

  // The handle stays at the stored height while that is being budgeted.
  const storedRiseM = storedHeightM - budgetedHeightM;
  const riseM = useSharedValue(storedRiseM);
  useEffect(() => riseM.set(storedRiseM), [riseM, storedRiseM]);

  const { distanceM } = result.analysis;
  const [nearM, farM] = end === 'transmitter' ? [0, distanceM] : [distanceM, 0];
  const near = { x: geometry.getX(nearM), y: geometry.getRayY(nearM) };
  const far = { x: geometry.getX(farM), y: geometry.getRayY(farM) };
  const { pointsPerAltitudeM } = geometry;
  const { min, max } = getRiseRangeM(result, end);
  const footY = near.y - min * pointsPerAltitudeM;

  function showDrag(newRiseM: number) {
    cursor.setState({ mastDrag: { end, riseM: newRiseM } });
  }

  function finishDrag(newRiseM: number, isReleased: boolean) {
    const heightM = isReleased
      ? roundRaisedHeightM(result, end, newRiseM, system)
      : storedHeightM;
    cursor.setState({ mastDrag: null });
    riseM.set(heightM - budgetedHeightM);
    if (heightM !== storedHeightM) setAntennaHeight(end, heightM);
  }

  const drag = Gesture.Pan()
    .withTestId(`${end}-mast-drag`)
    .activeOffsetY([-spacing.xxs, spacing.xxs])
    .onUpdate(({ translationY }) => {
      riseM.set(
        Math.min(
          Math.max(storedRiseM - translationY / pointsPerAltitudeM, min),
          max
        )
      );
      scheduleOnRN(showDrag, riseM.get());
    })
    .onEnd((_event, isReleased) =>
      scheduleOnRN(finishDrag, riseM.get(), isReleased)
    );

  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -riseM.get() * pointsPerAltitudeM }],
  }));
  const mastProps = useAnimatedProps(() => ({
    y1: near.y - riseM.get() * pointsPerAltitudeM,
  }));
  const rayProps = useAnimatedProps(() => ({
    y1: near.y - riseM.get() * pointsPerAltitudeM,
    opacity: riseM.get() === 0 ? 0 : 1,
  }));

  return (
    <>
      <View style={styles.overlay}>
        <Svg width="100%" height="100%">
          <AnimatedLine
            x1={near.x}
            x2={near.x}
            y2={footY}
            stroke={palette.textSecondary}
            strokeWidth={strokes.thick}
            animatedProps={mastProps}
          />
          <AnimatedLine
            x1={near.x}
            x2={far.x}
            y2={far.y}
            stroke={palette.accent}
            strokeWidth={strokes.thick}
            strokeDasharray={chart.dashPattern}
            animatedProps={rayProps}
          />
        </Svg>
      </View>
      <GestureDetector gesture={drag}>
        <Animated.View
          testID={`${end}-mast`}
          style={[
            styles.target,
            {
              left: near.x - sizes.touchTarget / 2,
              top: near.y - sizes.touchTarget / 2,
            },
            handleStyle,
          ]}
        >
          <View style={styles.handle}>
            <Icon name="dragVertical" color="accent" size="small" />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  target: {
    position: 'absolute',
    // Above the other mast's ray.
    zIndex: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    padding: spacing.xxs / 2,
    borderRadius: radii.full,
    borderWidth: strokes.regular,
    borderColor: palette.accent,
    backgroundColor: palette.card,
    boxShadow: shadows.control,
  },
}));
