import { clampToRange } from '@ridgelink/protocol';
import { useMemo } from 'react';
import {
  type AccessibilityActionEvent,
  AccessibilityInfo,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '@/core/components/use-layout-size';
import { t } from '@/core/i18n/translate';
import { chart, sizes, spacing, strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { formatDistance, formatHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import { buildChartGeometry } from '../../domain/chart-geometry';
import type { LinkResult } from '../../domain/link-result';
import { findNearestIndex, getPathPoint } from '../../domain/path-analysis';
import { PathDrawing } from '../components/path-drawing';
import { useLink } from '../link-store';
import { ChartAxes } from './_chart-axes';
import { ChartCursor } from './_chart-cursor';
import type { CursorStore } from './_cursor-store';
import { ObstructionFlag } from './_obstruction-flag';

const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ProfileChartProps {
  readonly result: LinkResult;
  readonly cursor: CursorStore;
}

export function ProfileChart({
  result: { analysis, verdict },
  cursor,
}: ProfileChartProps) {
  const palette = usePalette();
  const system = useLengthSystem();
  const setCursorIndex = useLink((state) => state.setCursorIndex);
  const [{ width }, handleLayout] = useLayoutSize();
  const frame = useMemo(() => {
    const { top, right, bottom, left } = chart.insets;
    return {
      left,
      top,
      width: width - left - right,
      height: sizes.profileChartHeight - top - bottom,
    };
  }, [width]);
  const geometry = useMemo(
    () => buildChartGeometry(analysis, frame),
    [analysis, frame]
  );

  function moveCursor({ x }: { readonly x: number }) {
    cursor.setState({
      index: findNearestIndex(
        analysis,
        ((x - frame.left) / frame.width) * analysis.distanceM
      ),
    });
  }

  function releaseCursor(event: { readonly x: number }) {
    moveCursor(event);
    setCursorIndex(cursor.getState().index);
  }

  function stepCursor({ nativeEvent }: AccessibilityActionEvent) {
    const lastIndex = analysis.profile.length - 1;
    const step =
      Math.ceil(lastIndex / ACCESSIBILITY_STEP_COUNT) *
      (nativeEvent.actionName === 'increment' ? 1 : -1);
    const index = clampToRange(cursor.getState().index + step, {
      min: 0,
      max: lastIndex,
    });
    cursor.setState({ index });
    setCursorIndex(index);
    const { distanceM, clearanceM } = getPathPoint(analysis, index);
    AccessibilityInfo.announceForAccessibility(
      t('cursorAnnouncement', {
        distance: formatDistance(distanceM, system),
        clearance: formatHeight(clearanceM, system),
      })
    );
  }

  // A vertical drag fails the pan, so that the page still scrolls.
  const drag = Gesture.Pan()
    .withTestId('profile-drag')
    .runOnJS(true)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(moveCursor)
    .onEnd(releaseCursor);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.md)
    .onStart(releaseCursor);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('profileChart')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepCursor}
        onLayout={handleLayout}
        style={styles.chart}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={sizes.profileChartHeight}>
              <ChartAxes
                geometry={geometry}
                frame={frame}
                distanceM={analysis.distanceM}
              />
              <PathDrawing
                geometry={geometry}
                distanceM={analysis.distanceM}
                verdict={verdict}
              />
              <Path
                testID="fresnel-limit"
                d={geometry.fresnelLimitLine}
                fill="none"
                stroke={palette.accent}
                strokeWidth={strokes.thin}
                strokeDasharray={chart.dashPattern}
              />
            </Svg>
            <ChartCursor
              analysis={analysis}
              geometry={geometry}
              frame={frame}
              cursor={cursor}
            />
            {analysis.firstObstruction && (
              <ObstructionFlag
                point={analysis.firstObstruction}
                geometry={geometry}
                frame={frame}
              />
            )}
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: sizes.profileChartHeight },
});
