import { clampToRange } from '@ridgelink/protocol';

const MIN_SPAN_M = 50;
const MAX_ZOOM = 200;

/** The part of a path that the chart shows, as distances from the transmitter. */
export interface ChartWindow {
  readonly startM: number;
  readonly spanM: number;
}

export function createFullWindow(distanceM: number): ChartWindow {
  return { startM: 0, spanM: distanceM };
}

export function getMinSpanM(distanceM: number): number {
  return Math.min(distanceM, Math.max(MIN_SPAN_M, distanceM / MAX_ZOOM));
}

/** The window of about `spanM` that shows `anchorM` at `anchorFraction` of its width, kept within the path. */
export function placeWindow(
  distanceM: number,
  spanM: number,
  anchorM: number,
  anchorFraction: number
): ChartWindow {
  const clampedSpanM = clampToRange(spanM, {
    min: getMinSpanM(distanceM),
    max: distanceM,
  });
  return {
    startM: clampToRange(anchorM - anchorFraction * clampedSpanM, {
      min: 0,
      max: distanceM - clampedSpanM,
    }),
    spanM: clampedSpanM,
  };
}

export function isInWindow(
  { startM, spanM }: ChartWindow,
  distanceM: number
): boolean {
  // The tolerance covers the floating-point error of `startM + spanM` at the path's end.
  return distanceM >= startM && distanceM <= startM + spanM + 1e-6;
}
