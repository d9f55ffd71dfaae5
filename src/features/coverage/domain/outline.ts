import type { MultiPolygon, Polygon, Position } from 'geojson';

import type { GeoBounds } from '@/core/services/map-view';

import { UNBOUNDED } from './bounds';
import type { CoverageResult } from './coverage-result';
import { classifyLevels } from './heat-scale';
import { cutBlocks, type LabelRaster } from './label-raster';
import { type PolygonRings, traceRegions } from './region-tracing';

/** The area with `rxDbm ≥ thresholdDbm`: the server's outline if it is the one for that power. */
export function findOutline(
  { outline, grid, plan }: CoverageResult,
  thresholdDbm = plan.receiver.sensitivityDbm
): Polygon | MultiPolygon {
  if (outline && thresholdDbm === plan.receiver.sensitivityDbm) return outline;
  const scale = { floorLevel: thresholdDbm, bandWidthDb: 1, bandCount: 1 };
  const covered = { ...grid, labels: classifyLevels(grid.rxDbm, scale) };
  return {
    type: 'MultiPolygon',
    coordinates: tracePolygons(covered, UNBOUNDED),
  };
}

/** The border of the cells with label 1 inside `clip`, without the parts that run along `clip` itself. */
export function traceBorderLines(
  covered: LabelRaster,
  clip: GeoBounds
): Position[][] {
  return tracePolygons(covered, clip)
    .flat()
    .flatMap((ring) => splitRingAtClip(ring, clip));
}

/** Every label of `covered` is 0 or 1. */
function tracePolygons(covered: LabelRaster, clip: GeoBounds): PolygonRings[] {
  const polygons: PolygonRings[] = [];
  const blockSize = Math.max(covered.rowCount, covered.columnCount);
  for (const block of cutBlocks(covered, clip, blockSize))
    traceRegions(block, [[], polygons]);
  return polygons;
}

function splitRingAtClip(
  ring: readonly Position[],
  { southWest, northEast }: GeoBounds
): Position[][] {
  const lines = [[ring[0]!]];
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1]!;
    const end = ring[index]!;
    const isOnClip =
      start[0] === end[0]
        ? end[0] === southWest.lon || end[0] === northEast.lon
        : end[1] === southWest.lat || end[1] === northEast.lat;
    if (isOnClip) lines.push([end]);
    else lines[lines.length - 1]!.push(end);
  }
  return lines.filter((line) => line.length > 1);
}
