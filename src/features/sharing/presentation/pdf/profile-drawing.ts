import { x } from 'xastscript';

import { lightPalette } from '@/core/theme/palettes';
import { print, printTypography } from '@/core/theme/print';
import { chart } from '@/core/theme/tokens';
import { formatTrimmed } from '@/core/units/format-number';
import {
  LENGTH_UNITS,
  type LengthSystem,
  selectDistanceUnit,
} from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import { listAxisTicks } from '@/features/link/domain/axis-ticks';
import {
  buildChartGeometry,
  type ChartGeometry,
} from '@/features/link/domain/chart-geometry';
import type { LinkResult } from '@/features/link/domain/link-result';

import { type Block, CAPTION, drawDot, drawRule, drawText } from './blocks';

const CLIP_ID = 'above-ray';

/** The path profile, drawn as on the screen. */
export function createProfileDrawing(
  { analysis, verdict }: LinkResult,
  system: LengthSystem,
  width: number
): Block {
  const { height, insets } = print.profile;
  const geometry = buildChartGeometry(analysis, {
    left: insets.left,
    top: insets.top,
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  });
  const [startX, endX] = [geometry.getX(0), geometry.getX(analysis.distanceM)];
  const startY = geometry.getRayY(0);
  const endY = geometry.getRayY(analysis.distanceM);
  const rayLine = `M${startX} ${startY}L${endX} ${endY}`;
  const fillArea = (d: string, fill: string, opacity: number) =>
    x('path', { d, fill, 'fill-opacity': opacity });

  const element = x('g', [
    ...drawAxes(geometry, analysis.distanceM, system),
    fillArea(
      geometry.fresnelArea,
      lightPalette.accent,
      chart.fresnelFillOpacity
    ),
    fillArea(
      geometry.terrainArea,
      lightPalette.terrain,
      print.profile.terrainOpacity
    ),
    fillArea(
      geometry.clutterArea,
      lightPalette.clutter,
      chart.terrainTopOpacity
    ),
    x('path', {
      d: geometry.obstacleArea,
      fill: lightPalette.textSecondary,
      stroke: lightPalette.textSecondary,
    }),
    x('clipPath', { id: CLIP_ID }, [
      x('path', { d: `${rayLine}V0H${startX}Z` }),
    ]),
    x('g', { 'clip-path': `url(#${CLIP_ID})` }, [
      fillArea(
        geometry.terrainArea,
        lightPalette.fails,
        chart.obstructionOpacity
      ),
    ]),
    x('path', {
      d: geometry.terrainLine,
      fill: 'none',
      stroke: lightPalette.terrain,
      'stroke-linejoin': 'round',
    }),
    x('path', {
      d: rayLine,
      stroke: lightPalette[verdict],
      'stroke-width': print.lineWidth,
    }),
    drawDot(startX, startY, 'accent'),
    drawDot(endX, endY, verdict),
  ]);
  return { height, element };
}

function drawAxes(
  { frame, minAltitudeM, maxAltitudeM, getX, getY }: ChartGeometry,
  distanceM: number,
  system: LengthSystem
) {
  const altitudeUnit = LENGTH_UNITS[system].short;
  const distanceUnit = selectDistanceUnit(distanceM, system);
  const { size } = printTypography.caption;
  const formatTick = (tick: number, unit: string) =>
    formatQuantity({ figure: formatTrimmed(tick, 3), unit });

  const altitudeMarks = listAxisTicks(
    minAltitudeM / altitudeUnit.meters,
    maxAltitudeM / altitudeUnit.meters,
    print.profile.altitudeIntervalCount
  ).flatMap((tick) => {
    const top = getY(tick * altitudeUnit.meters);
    return [
      drawRule(frame.left, top, frame.width),
      drawText(
        formatTick(tick, altitudeUnit.symbol),
        frame.left - print.cellGap,
        top + size / 3,
        { ...CAPTION, anchor: 'end' }
      ),
    ];
  });
  const distanceMarks = listAxisTicks(
    0,
    distanceM / distanceUnit.meters,
    print.profile.distanceIntervalCount
  ).map((tick) =>
    drawText(
      formatTick(tick, distanceUnit.symbol),
      getX(tick * distanceUnit.meters),
      frame.top + frame.height + size * print.lineHeight,
      { ...CAPTION, anchor: 'middle' }
    )
  );
  return [...altitudeMarks, ...distanceMarks];
}
