import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import { type GeoPoint, unwrapLongitude } from '@ridgelink/protocol';

import type { Bounds } from '../bounds';
import { getReliefRangeM } from './relief';

/**
 * SRTM's elevation at GeoNames' towns, written by `scripts/generate-towns.ts`: int32 values of all
 * latitudes, then all longitudes, then all elevations. They serve only to check an operator's files.
 */
export const TOWNS_URL = new URL('towns.bin.br', import.meta.url);
export const TOWN_STEPS_PER_DEGREE = 1000;

/** Covers roofs and trees, and the slope across the rounding of a town's position. */
const TOLERANCE_M = 20;
const TOLERANCE_RATIO = 0.15;

/** SRTM measured the towers of a city centre: it has 57 m for Lower Manhattan, and 41 m for Tampa. */
const MAX_SKYLINE_HEIGHT_M = 60;

export interface Town extends GeoPoint {
  readonly elevationM: number;
}

let values: Int32Array | undefined;

/** Longitudes are unwrapped to those of `bounds`. */
export function listTowns({ south, north, west, east }: Bounds): Town[] {
  values ??= new Int32Array(
    new Uint8Array(brotliDecompressSync(readFileSync(TOWNS_URL))).buffer
  );
  const townCount = values.length / 3;
  const towns: Town[] = [];
  for (let index = 0; index < townCount; index++) {
    const lat = values[index]! / TOWN_STEPS_PER_DEGREE;
    if (lat < south || lat > north) continue;
    const lon = unwrapLongitude(
      values[townCount + index]! / TOWN_STEPS_PER_DEGREE,
      (west + east) / 2
    );
    if (lon < west || lon > east) continue;
    towns.push({ lat, lon, elevationM: values[2 * townCount + index]! });
  }
  return towns;
}

/** Whether the ground at `town` can be at `elevationM`. */
export function matchesTown(town: Town, elevationM: number): boolean {
  const depthM = town.elevationM - elevationM;
  const toleranceM = TOLERANCE_M + TOLERANCE_RATIO * Math.abs(town.elevationM);
  if (depthM <= toleranceM) return depthM >= -toleranceM;
  // The streets beneath a skyline are no lower than the relief around them.
  return (
    depthM <= MAX_SKYLINE_HEIGHT_M &&
    Math.max(elevationM, 0) >= getReliefRangeM(town, 1).min
  );
}
