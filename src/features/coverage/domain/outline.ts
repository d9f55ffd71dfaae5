import type { MultiPolygon, Polygon, Position } from 'geojson';

import type { GeoBounds } from '@/core/services/map-view';

import { UNBOUNDED } from './bounds';
import type { CoverageResult } from './coverage-result';
import { cutBlocks } from './label-raster';
import type { Raster } from './raster';
import { type PolygonRings, traceRegions } from './region-tracing';

/** The area with `rxDbm ≥ thresholdDbm`: the server's outline if it is the one for that power. */
export function findOutline(
  { outline, grid, plan }: CoverageResult,
  thresholdDbm = plan.receiver.sensitivityDbm
): Polygon | MultiPolygon {
  return outline && thresholdDbm === plan.receiver.sensitivityDbm
    ? outline
    : {
        type: 'MultiPolygon',
        coordinates: tracePolygons(grid, thresholdDbm, UNBOUNDED),
      };
}

/** The border of the cells with `rxDbm ≥ thresholdDbm` inside `clip`, without the parts that run along `clip` itself. */
export function traceBorderLines(
  grid: Raster,
  thresholdDbm: number,
  clip: GeoBounds
): Position[][] {
  return tracePolygons(grid, thresholdDbm, clip)
    .flat()
    .flatMap((ring) => splitRingAtClip(ring, clip));
}

function tracePolygons(
  grid: Raster,
  thresholdDbm: number,
  clip: GeoBounds
): PolygonRings[] {
  const { rxDbm } = grid;
  const labels = new Uint8Array(rxDbm.length);
  for (let index = 0, count = labels.length; index < count; index++) {
    if (rxDbm[index]! >= thresholdDbm) labels[index] = 1;
  }
  const polygons: PolygonRings[] = [];
  const blockSize = Math.max(grid.rowCount, grid.columnCount);
  for (const block of cutBlocks({ ...grid, labels }, clip, blockSize))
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
