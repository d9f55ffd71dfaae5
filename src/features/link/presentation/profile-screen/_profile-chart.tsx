import { clampToRange } from '@ridgelink/protocol';
import { useMemo } from 'react';
import {
  type AccessibilityActionEvent,
  AccessibilityInfo,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '@/core/components/use-layout-size';
import { t } from '@/core/i18n/translate';
import { chart, strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { formatDistance, formatHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import { buildChartGeometry } from '../../domain/chart-geometry';
import { isInWindow } from '../../domain/chart-window';
import type { LinkResult } from '../../domain/link-result';
import {
  findNearestIndex,
  getPathPoint,
  LINK_ENDS,
} from '../../domain/path-analysis';
import { PathDrawing } from '../components/path-drawing';
import { useLink } from '../link-store';
import { ChartAxes } from './_chart-axes';
import { ChartCursor } from './_chart-cursor';
import type { CursorStore } from './_cursor-store';
import { MastHandle } from './_mast-handle';
import { MastReadout } from './_mast-readout';
import { ObstructionFlag } from './_obstruction-flag';
import { useChartGesture } from './_use-chart-gesture';
import type { ChartZoom } from './_use-chart-zoom';
import { ZoomLayer } from './_zoom-layer';

const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ProfileChartProps {
  readonly result: LinkResult;
  readonly height: number;
  readonly zoom: ChartZoom;
  readonly cursor: CursorStore;
  readonly onLongPress: (distanceM: number, toleranceM: number) => void;
}

export function ProfileChart({
  result,
  height,
  zoom,
  cursor,
  onLongPress,
}: ProfileChartProps) {
  const { analysis, verdict } = result;
  const { distanceM, firstObstruction } = analysis;
  const { window } = zoom;
  const palette = usePalette();
  const system = useLengthSystem();
  const setCursorDistanceM = useLink((state) => state.setCursorDistanceM);
  const [{ width }, handleLayout] = useLayoutSize();
  const frame = useMemo(() => {
    const { top, right, bottom, left } = chart.insets;
    return {
      left,
      top,
      width: width - left - right,
      height: height - top - bottom,
    };
  }, [width, height]);
  const geometry = useMemo(
    () => buildChartGeometry(analysis, frame, window),
    [analysis, frame, window]
  );
  const gesture = useChartGesture({
    distanceM,
    frame,
    zoom,
    cursor,
    onLongPress,
  });

  function stepCursor({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const index = findNearestIndex(analysis, cursor.getState().distanceM);
    const lastIndex = analysis.profile.length - 1;
    const point = getPathPoint(
      analysis,
      clampToRange(
        index + direction * Math.ceil(lastIndex / ACCESSIBILITY_STEP_COUNT),
        { min: 0, max: lastIndex }
      )
    );
    cursor.setState({ distanceM: point.distanceM });
    setCursorDistanceM(point.distanceM);
    AccessibilityInfo.announceForAccessibility(
      t('cursorAnnouncement', {
        distance: formatDistance(point.distanceM, system),
        clearance: formatHeight(point.clearanceM, system),
      })
    );
  }

  const visibleEnds = LINK_ENDS.filter((end) =>
    isInWindow(window, end === 'transmitter' ? 0 : distanceM)
  );
  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('profileChart')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepCursor}
          onLayout={handleLayout}
          style={{ height }}
        >
          {width > 0 && (
            <>
              <Svg width={width} height={height}>
                <ChartAxes geometry={geometry} distanceM={distanceM} />
              </Svg>
              <ZoomLayer frame={frame} distanceM={distanceM} zoom={zoom}>
                <PathDrawing
                  geometry={geometry}
                  distanceM={distanceM}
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
              </ZoomLayer>
              <ChartCursor
                analysis={analysis}
                geometry={geometry}
                cursor={cursor}
              />
              {firstObstruction &&
                isInWindow(window, firstObstruction.distanceM) && (
                  <ZoomLayer frame={frame} distanceM={distanceM} zoom={zoom}>
                    <ObstructionFlag
                      point={firstObstruction}
                      geometry={geometry}
                    />
                  </ZoomLayer>
                )}
            </>
          )}
        </View>
      </GestureDetector>
      <MastReadout result={result} cursor={cursor} />
      {width > 0 &&
        visibleEnds.map((end) => (
          <MastHandle
            key={end}
            result={result}
            end={end}
            geometry={geometry}
            cursor={cursor}
          />
        ))}
    </View>
  );
}
