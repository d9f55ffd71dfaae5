import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  type GeoPoint,
  unwrapLongitude,
} from '@ridgelink/protocol';

import type { Route } from '@/features/project/domain/project';

/** Over this length, a straight line in latitude and longitude stays within metres of the great circle. */
const MAX_LEG_LENGTH_M = 5000;

/** A part of one segment, by distance from the route's start. */
export interface PathRange {
  readonly segmentIndex: number;
  readonly startM: number;
  readonly endM: number;
}

interface PathSegment extends PathRange {
  /** Their longitudes are continuous, so they may pass ±180. */
  readonly points: readonly GeoPoint[];
  /** Of each point, from the route's start. */
  readonly distancesM: readonly number[];
}

/** A route as a function of distance. The distance does not advance between segments. */
export interface RoutePath {
  readonly segments: readonly PathSegment[];
  readonly lengthM: number;
}

/** Follows the great circle between points, and omits a segment without length. */
export function buildRoutePath(sourceSegments: Route['segments']): RoutePath {
  const segments: PathSegment[] = [];
  let lengthM = 0;
  for (const sourcePoints of sourceSegments) {
    const segment = buildSegment(sourcePoints, segments.length, lengthM);
    if (segment.endM > lengthM) segments.push(segment);
    lengthM = segment.endM;
  }
  return { segments, lengthM };
}

function buildSegment(
  sourcePoints: readonly GeoPoint[],
  segmentIndex: number,
  startM: number
): PathSegment {
  const points = sourcePoints.slice(0, 1);
  const distancesM = [startM];
  let endM = startM;
  for (const { lat, lon } of sourcePoints) {
    const start = points[points.length - 1]!;
    const end = { lat, lon: unwrapLongitude(lon, start.lon) };
    const legM = computeDistanceM(start, end);
    if (legM === 0) continue;
    for (let atM = MAX_LEG_LENGTH_M; atM < legM; atM += MAX_LEG_LENGTH_M) {
      points.push(
        computeDestination(start, computeBearingDeg(start, end), atM)
      );
      distancesM.push(endM + atM);
    }
    endM += legM;
    points.push(end);
    distancesM.push(endM);
  }
  return { segmentIndex, startM, endM, points, distancesM };
}

/** The index of the point at which the leg that contains `distanceM` starts. */
function findLegIndex({ distancesM }: PathSegment, distanceM: number): number {
  let low = 0;
  let high = distancesM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (distancesM[middle]! <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function locateOnSegment(
  segment: PathSegment,
  distanceM: number
): GeoPoint {
  const index = findLegIndex(segment, distanceM);
  const start = segment.points[index]!;
  const end = segment.points[index + 1]!;
  const startM = segment.distancesM[index]!;
  const legM = segment.distancesM[index + 1]! - startM;
  const fraction = legM > 0 ? (distanceM - startM) / legM : 0;
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lon: start.lon + fraction * (end.lon - start.lon),
  };
}

/** The line of `range`, with every bend in it. */
export function slicePath(
  path: RoutePath,
  { segmentIndex, startM, endM }: PathRange
): GeoPoint[] {
  const segment = path.segments[segmentIndex]!;
  return [
    locateOnSegment(segment, startM),
    ...segment.points.slice(
      findLegIndex(segment, startM) + 1,
      findLegIndex(segment, endM) + 1
    ),
    locateOnSegment(segment, endM),
  ];
}
