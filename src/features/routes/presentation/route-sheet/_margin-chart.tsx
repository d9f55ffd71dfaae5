import { clampToRange } from '@ridgelink/protocol';
import { useMemo } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/core/components/use-layout-size';
import { t } from '@/core/i18n/translate';
import {
  chart,
  opacities,
  radii,
  routeChart,
  spacing,
  strokes,
} from '@/core/theme/tokens';
import { createThemedStyles, usePalette } from '@/core/theme/use-theme';

import { createMarginScale, type MarginScale } from '../../domain/margin-chart';
import { getMiddleM } from '../../domain/route-samples';
import type { RouteView } from '../../domain/route-view';
import { useRouteApi, useRoutes } from '../route-store';
import { ROUTE_VERDICT_STYLES } from '../route-verdict-style';
import { useCursorReading } from '../use-cursor-reading';
import { useCursorTexts } from './_cursor-readout';
import { MarginPlot } from './_margin-plot';

const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface MarginChartProps {
  readonly view: RouteView;
  readonly onMoveCursor: (distanceM: number) => void;
}

export function MarginChart({ view, onMoveCursor }: MarginChartProps) {
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize();
  const { analysis, path } = view;
  const scale = useMemo(() => {
    const { top, right, bottom, left } = routeChart.insets;
    return createMarginScale(analysis?.marginsDb ?? [], path.lengthM, {
      left,
      top,
      width: width - left - right,
      height: routeChart.height - top - bottom,
    });
  }, [analysis, path, width]);

  function moveCursorTo(distanceM: number) {
    onMoveCursor(clampToRange(distanceM, { min: 0, max: path.lengthM }));
  }

  function handleTouch({ x }: { readonly x: number }) {
    moveCursorTo(((x - scale.frame.left) / scale.frame.width) * path.lengthM);
  }

  // A vertical drag fails the pan, so that the sheet still moves.
  const drag = Gesture.Pan()
    .withTestId('route-drag')
    .enabled(analysis !== null)
    .runOnJS(true)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(handleTouch);
  const tap = Gesture.Tap()
    .enabled(analysis !== null)
    .runOnJS(true)
    .maxDistance(spacing.md)
    .onStart(handleTouch);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        testID="route-chart"
        collapsable={false}
        onLayout={handleLayout}
        style={styles.chart}
      >
        {width > 0 && (
          <>
            <MarginPlot view={view} scale={scale} width={width} />
            <SelectedGap scale={scale} />
            <Cursor scale={scale} />
          </>
        )}
        {analysis && <CursorSlider view={view} onMoveCursor={moveCursorTo} />}
      </View>
    </GestureDetector>
  );
}

/** The chart as screen readers operate it. */
function CursorSlider({ view, onMoveCursor }: MarginChartProps) {
  const styles = useStyles();
  const routes = useRouteApi();
  const texts = useCursorTexts(view.result);

  function stepCursor({ nativeEvent }: AccessibilityActionEvent) {
    const { cursorM } = routes.getState();
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepM = (sign * view.path.lengthM) / ACCESSIBILITY_STEP_COUNT;
    onMoveCursor(cursorM === null ? 0 : cursorM + stepM);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('routeChartLabel')}
      aria-valuetext={
        texts
          ? [texts.position, texts.margin, texts.source]
              .filter(Boolean)
              .join(', ')
          : undefined
      }
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepCursor}
      style={styles.slider}
    />
  );
}

/** Fades the plot on both sides of the selected gap. */
function SelectedGap({ scale }: { readonly scale: MarginScale }) {
  const styles = useStyles();
  const gap = useRoutes((state) => state.selectedGap);
  if (!gap) return null;

  const { getX, lengthM } = scale;
  return [
    { left: getX(0), width: getX(gap.startM) - getX(0) },
    { left: getX(gap.endM), width: getX(lengthM) - getX(gap.endM) },
  ].map((bounds, index) => (
    <View key={index} style={[styles.plotColumn, styles.fade, bounds]} />
  ));
}

/** Plain views over the plot, because a change inside an `Svg` repaints all of it. */
function Cursor({ scale }: { readonly scale: MarginScale }) {
  const styles = useStyles();
  const palette = usePalette();
  const reading = useCursorReading();
  if (!reading) return null;

  const backgroundColor = palette[ROUTE_VERDICT_STYLES[reading.verdict].fill];
  const translateX = scale.getX(getMiddleM(reading.sample));
  return (
    <>
      <View
        style={[
          styles.plotColumn,
          styles.cursorLine,
          { backgroundColor, transform: [{ translateX }] },
        ]}
      />
      {reading.verdict !== 'unknown' && (
        <View
          style={[
            styles.cursorDot,
            {
              backgroundColor,
              transform: [
                { translateX },
                { translateY: scale.getY(reading.marginDb) },
              ],
            },
          ]}
        />
      )}
    </>
  );
}

const DOT_RADIUS = chart.dotRadius + strokes.regular;

const useStyles = createThemedStyles((palette) => ({
  chart: { height: routeChart.height },
  slider: { position: 'absolute', inset: 0 },
  plotColumn: {
    position: 'absolute',
    top: routeChart.insets.top,
    bottom: routeChart.insets.bottom,
  },
  fade: { backgroundColor: palette.card, opacity: 1 - opacities.stale },
  cursorLine: { left: -strokes.regular / 2, width: strokes.regular },
  cursorDot: {
    position: 'absolute',
    top: -DOT_RADIUS,
    left: -DOT_RADIUS,
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderRadius: radii.full,
    borderWidth: strokes.regular,
    borderColor: palette.card,
  },
}));
