import type { GeoPoint } from '@ridgelink/protocol';
import type { MultiLineString } from 'geojson';

import type { RouteAnalysis, RouteVerdict } from './route-analysis';
import { type PathRange, type RoutePath, slicePath } from './route-path';

function buildLines(lines: readonly (readonly GeoPoint[])[]): MultiLineString {
  return {
    type: 'MultiLineString',
    coordinates: lines.map((line) => line.map(({ lat, lon }) => [lon, lat])),
  };
}

export function buildPathLines(path: RoutePath): MultiLineString {
  return buildLines(path.segments.map(({ points }) => points));
}

export function buildRangeLines(
  path: RoutePath,
  ranges: readonly PathRange[]
): MultiLineString {
  return buildLines(ranges.map((range) => slicePath(path, range)));
}

/** Null when no part of the route has `verdict`. */
export function buildVerdictLines(
  path: RoutePath,
  { runs }: RouteAnalysis,
  verdict: RouteVerdict
): MultiLineString | null {
  const ranges = runs.filter((run) => run.verdict === verdict);
  return ranges.length > 0 ? buildRangeLines(path, ranges) : null;
}
