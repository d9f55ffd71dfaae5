import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import type { GeoPoint } from '@ridgelink/protocol';

/**
 * NOAA's ETOPO5, written by `scripts/generate-relief.ts`: one byte for every 5 arc-minutes, in rows from
 * 90° N and columns from 0° E. It is far too coarse to be terrain, and serves only to choose between two
 * readings of an operator's files.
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
  { lat, lon }: GeoPoint,
  elevationM: number
): boolean {
  levels ??= brotliDecompressSync(readFileSync(RELIEF_URL));
  const nearestRow = Math.round((90 - lat) * CELLS_PER_DEGREE);
  const nearestColumn = Math.round((lon + 720) * CELLS_PER_DEGREE);
  const elevationsM: number[] = [];
  for (const row of [nearestRow - 1, nearestRow, nearestRow + 1]) {
    if (row < 0 || row > LAST_ROW) continue;
    for (const column of [-1, 0, 1].map((step) => nearestColumn + step)) {
      elevationsM.push(
        levels[row * COLUMN_COUNT + (column % COLUMN_COUNT)]! ** 2
      );
    }
  }
  const landElevationM = Math.max(elevationM, 0);
  return (
    landElevationM >= Math.min(...elevationsM) / MARGIN_RATIO - MARGIN_M &&
    landElevationM <= Math.max(...elevationsM) * MARGIN_RATIO + MARGIN_M
  );
}
