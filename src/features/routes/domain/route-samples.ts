import { computeDistanceM, type GeoPoint } from '@ridgelink/protocol';

import { normalizePosition } from '@/features/project/domain/normalize-position';

import { locateOnSegment, type PathRange, type RoutePath } from './route-path';

/** One cell of 1-arc-second terrain. */
const MIN_SPACING_M = 30;
/** A route of 500 mi then has a sample about every 200 m. */
const MAX_SAMPLE_COUNT = 4000;
const MIN_SAMPLE_COUNT = 20;
/** The links of all sites together: through `/links`, and through one `/link` request each. */
const MAX_BATCHED_LINK_COUNT = 30_000;
const MAX_SINGLE_LINK_COUNT = 240;

/** A range of the route, which is budgeted at its middle. */
export interface RouteSample extends PathRange {
  readonly position: GeoPoint;
}

/** The finest spacing within the limits. Null when that would leave too few samples to describe the route. */
export function selectSpacingM(
  path: RoutePath,
  siteCount: number,
  isBatched: boolean
): number | null {
  const maxLinkCount = isBatched
    ? MAX_BATCHED_LINK_COUNT
    : MAX_SINGLE_LINK_COUNT;
  // Each segment rounds its own count up.
  const sampleCount =
    Math.min(MAX_SAMPLE_COUNT, Math.floor(maxLinkCount / siteCount)) -
    path.segments.length;
  if (sampleCount < MIN_SAMPLE_COUNT) return null;
  return Math.max(MIN_SPACING_M, path.lengthM / sampleCount);
}

/** Divides each segment into equal ranges of at most `spacingM`. */
export function sampleRoute(path: RoutePath, spacingM: number): RouteSample[] {
  return path.segments.flatMap((segment) => {
    const lengthM = segment.endM - segment.startM;
    const count = Math.ceil(lengthM / spacingM);
    const getDistanceM = (index: number) =>
      segment.startM + (lengthM * index) / count;
    return Array.from({ length: count }, (_, index) => ({
      segmentIndex: segment.segmentIndex,
      startM: getDistanceM(index),
      endM: getDistanceM(index + 1),
      position: normalizePosition(
        locateOnSegment(segment, getDistanceM(index + 0.5))
      ),
    }));
  });
}

export function getMiddleM({ startM, endM }: PathRange): number {
  return (startM + endM) / 2;
}

/** The index of the sample that contains `distanceM`, or of the nearer end. */
export function findSampleIndex(
  samples: readonly RouteSample[],
  distanceM: number
): number {
  const index = samples.findIndex(({ endM }) => endM >= distanceM);
  return index < 0 ? samples.length - 1 : index;
}

export function findNearestSampleIndex(
  samples: readonly RouteSample[],
  position: GeoPoint
): number {
  const distancesM = samples.map((sample) =>
    computeDistanceM(sample.position, position)
  );
  return distancesM.indexOf(Math.min(...distancesM));
}
