// The functions marked 'worklet' also run on the UI thread, where they can call only other worklets.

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
  'worklet';
  return Math.min(distanceM, Math.max(MIN_SPAN_M, distanceM / MAX_ZOOM));
}

/** The distance at `fraction` of the window's width. */
export function getDistanceInWindowM(
  { startM, spanM }: ChartWindow,
  fraction: number
): number {
  'worklet';
  return startM + fraction * spanM;
}

/** The window of about `spanM` that shows `anchorM` at `anchorFraction` of its width, kept within the path. */
export function placeWindow(
  distanceM: number,
  spanM: number,
  anchorM: number,
  anchorFraction: number
): ChartWindow {
  'worklet';
  const clampedSpanM = Math.min(
    Math.max(spanM, getMinSpanM(distanceM)),
    distanceM
  );
  return {
    startM: Math.min(
      Math.max(anchorM - anchorFraction * clampedSpanM, 0),
      distanceM - clampedSpanM
    ),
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
