import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import type { GeoPoint } from '@ridgelink/protocol';

/**
 * NOAA's ETOPO5, written by `scripts/generate-relief.ts`: one byte for every 5 arc-minutes, in rows from
 * 90° N and columns from 0° E. It is far too coarse to be terrain, and serves only to check the
 * values in an operator's files.
 */
export const RELIEF_URL = new URL('relief.bin.br', import.meta.url);

const CELLS_PER_DEGREE = 12;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const LAST_ROW = 180 * CELLS_PER_DEGREE;

/** Ground this far outside the range of the nearest cells is still plausible: cells average out peaks and valleys. */
const MARGIN_RATIO = 1.3;
const MARGIN_M = 30;

let levels: Uint8Array | undefined;

/** A square-root scale, which keeps the lowlands precise. Sea and depressions are 0. */
export function encodeReliefLevel(elevationM: number): number {
  return Math.round(Math.sqrt(Math.max(elevationM, 0)));
}

/** Whether the ground around `point` can be at `elevationM`. */
export function isElevationPlausible(
  point: GeoPoint,
  elevationM: number
): boolean {
  const { min, max } = getReliefRangeM(point, 1);
  const landElevationM = Math.max(elevationM, 0);
  return (
    landElevationM >= min / MARGIN_RATIO - MARGIN_M &&
    landElevationM <= max * MARGIN_RATIO + MARGIN_M
  );
}

/** The lowest and the highest cell within `radiusCells` of the one nearest to `point`. */
export function getReliefRangeM({ lat, lon }: GeoPoint, radiusCells: number) {
  levels ??= brotliDecompressSync(readFileSync(RELIEF_URL));
  const nearestRow = Math.round((90 - lat) * CELLS_PER_DEGREE);
  const nearestColumn = Math.round((lon + 720) * CELLS_PER_DEGREE);
  const lastRow = Math.min(nearestRow + radiusCells, LAST_ROW);
  let [min, max] = [Infinity, -Infinity];
  for (let row = Math.max(nearestRow - radiusCells, 0); row <= lastRow; row++) {
    for (let step = -radiusCells; step <= radiusCells; step++) {
      const column = (nearestColumn + step) % COLUMN_COUNT;
      const elevationM = levels[row * COLUMN_COUNT + column]! ** 2;
      min = Math.min(min, elevationM);
      max = Math.max(max, elevationM);
    }
  }
  return { min, max };
}
