import { CLOSING_MARGIN_DB } from '@ridgelink/protocol';

import type { RouteAnalysis } from './route-analysis';
import { getMiddleM } from './route-samples';

/** The axis always shows this much of the outer verdicts' bands. */
const MIN_BAND_DB = 10;
const HEADROOM_DB = 3;

interface PlotFrame {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export interface MarginScale {
  readonly frame: PlotFrame;
  readonly lengthM: number;
  readonly minDb: number;
  readonly maxDb: number;
  readonly getX: (distanceM: number) => number;
  readonly getY: (marginDb: number) => number;
}

export function createMarginScale(
  marginsDb: ArrayLike<number>,
  lengthM: number,
  frame: PlotFrame
): MarginScale {
  let minDb = -MIN_BAND_DB;
  let maxDb = CLOSING_MARGIN_DB + MIN_BAND_DB;
  for (let index = 0; index < marginsDb.length; index++) {
    const marginDb = marginsDb[index]!;
    if (marginDb < minDb) minDb = marginDb;
    if (marginDb > maxDb) maxDb = marginDb;
  }
  minDb -= HEADROOM_DB;
  maxDb += HEADROOM_DB;
  return {
    frame,
    lengthM,
    minDb,
    maxDb,
    getX: (distanceM) => frame.left + (frame.width * distanceM) / lengthM,
    getY: (marginDb) =>
      frame.top + (frame.height * (maxDb - marginDb)) / (maxDb - minDb),
  };
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(10 * x) / 10} ${Math.round(10 * y) / 10}`;
}

/**
 * The SVG path of the margin, which breaks at unknown samples and between segments. Of the samples
 * in one column of the screen it keeps the lowest and the highest, so that no gap disappears.
 */
export function buildMarginLine(
  { samples, marginsDb }: RouteAnalysis,
  { getX, getY }: MarginScale
): string {
  const formatSample = (index: number, distanceM: number) =>
    formatPoint(getX(distanceM), getY(marginsDb[index]!));
  const areJoined = (index: number, nextIndex: number) =>
    samples[index]?.segmentIndex === samples[nextIndex]?.segmentIndex &&
    !Number.isNaN(marginsDb[index]! + marginsDb[nextIndex]!);

  const commands: string[] = [];
  for (let index = 0; index < samples.length; index++) {
    if (Number.isNaN(marginsDb[index])) continue;
    const { startM } = samples[index]!;
    if (!areJoined(index - 1, index))
      commands.push(`M${formatSample(index, startM)}`);

    const columnEndX = Math.floor(getX(startM)) + 1;
    let lowIndex = index;
    let highIndex = index;
    while (
      areJoined(index, index + 1) &&
      getX(samples[index]!.endM) < columnEndX
    ) {
      index++;
      if (marginsDb[index]! < marginsDb[lowIndex]!) lowIndex = index;
      if (marginsDb[index]! > marginsDb[highIndex]!) highIndex = index;
    }
    for (const extremeIndex of new Set([
      Math.min(lowIndex, highIndex),
      Math.max(lowIndex, highIndex),
    ]))
      commands.push(
        `L${formatSample(extremeIndex, getMiddleM(samples[extremeIndex]!))}`
      );

    if (!areJoined(index, index + 1))
      commands.push(`L${formatSample(index, samples[index]!.endM)}`);
  }
  return commands.join('');
}

/** The SVG path of a rectangle over the plot's height for each range. */
export function buildRangeBands(
  ranges: readonly { readonly startM: number; readonly endM: number }[],
  { frame, getX }: MarginScale
): string {
  return ranges
    .map(({ startM, endM }) => {
      const width = getX(endM) - getX(startM);
      return `M${formatPoint(getX(startM), frame.top)}h${width}v${frame.height}h${-width}Z`;
    })
    .join('');
}
