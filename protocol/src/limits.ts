import * as z from 'zod';

import { METERS_PER_MILE } from './units';

/** A closed interval. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

/** The accepted range of each request field, in wire units. */
export const LIMITS = {
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
  heightM: { min: 0, max: 30_480 },
  freqMHz: { min: 1, max: 100_000 },
  powerDbm: { min: -Infinity, max: 100 },
  gainDbi: { min: -20, max: 60 },
  rangeM: { min: 0.1 * METERS_PER_MILE, max: 200 * METERS_PER_MILE },
  sensitivityDbm: { min: -160, max: 0 },
  reliabilityPercent: { min: 50, max: 99 },
  rainRateMmH: { min: 0, max: 250 },
  geoclimaticFactor: { min: 1e-8, max: 0.01 },
  refractivityIncreaseN: { min: 0, max: 100 },
  azimuthDeg: { min: 0, max: 360 },
  downtiltDeg: { min: -90, max: 90 },
  horizontalBeamwidthDeg: { min: 1, max: 360 },
  verticalBeamwidthDeg: { min: 0.1, max: 180 },
  dishBeamwidthDeg: { min: 0.1, max: 90 },
  frontToBackDb: { min: 0, max: 80 },
  attenuationDb: { min: 0, max: 200 },
} as const satisfies Record<string, NumberRange>;

/** The largest `gridCells` array that the app accepts. */
export const MAX_GRID_CELL_COUNT = 250_000;

export function createRangeSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(Math.max(value, range.min), range.max);
}
