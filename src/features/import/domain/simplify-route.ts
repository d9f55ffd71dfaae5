import {
  type GeoPoint,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
} from '@ridgelink/protocol';
import simplify from 'simplify-js';

import type { TimeSlicer } from '@/core/helpers/time-slicer';

const MAX_ROUTE_POINT_COUNT = 1000;
/** About the error of a GPS fix. */
const INITIAL_TOLERANCE_M = 5;
/** Douglas–Peucker takes quadratic time at worst, so it runs on windows of this many points. */
const WINDOW_POINT_COUNT = 250;

type Segment = readonly GeoPoint[];

export function countPoints(segments: readonly Segment[]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

/** Doubles the tolerance until the route is within the limit. The ends of every segment stay, and a short route is unchanged. */
export async function simplifyRoute(
  sourceSegments: readonly Segment[],
  slicer: TimeSlicer
): Promise<readonly Segment[]> {
  const maxPointCount = Math.max(
    MAX_ROUTE_POINT_COUNT,
    4 * sourceSegments.length
  );
  let segments = sourceSegments;
  let toleranceM = INITIAL_TOLERANCE_M;
  while (countPoints(segments) > maxPointCount) {
    const simplified: Segment[] = [];
    for (const segment of segments) {
      simplified.push(await simplifySegment(segment, toleranceM, slicer));
    }
    segments = simplified;
    toleranceM *= 2;
  }
  return segments;
}

async function simplifySegment(
  segment: Segment,
  toleranceM: number,
  slicer: TimeSlicer
): Promise<Segment> {
  const points = segment.slice(0, 1);
  for (let start = 0; start < segment.length - 1; start += WINDOW_POINT_COUNT) {
    const window = segment.slice(start, start + WINDOW_POINT_COUNT + 1);
    points.push(...simplifyWindow(window, toleranceM).slice(1));
    await slicer.yieldIfDue();
  }
  return points;
}

/** Measures in metres, on a plane that touches the earth at the first point. */
function simplifyWindow(window: Segment, toleranceM: number): Segment {
  const origin = window[0]!;
  const metersPerLonDegree =
    METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const projected = window.map((point) => ({
    x: unwrapLongitude(point.lon, origin.lon) * metersPerLonDegree,
    y: point.lat * METERS_PER_DEGREE,
  }));
  const kept = new Set(simplify(projected, toleranceM));
  return window.filter((_, index) => kept.has(projected[index]!));
}
