import { computeDestination, type GeoPoint } from '@ridgelink/protocol';

import type { Bounds } from '../bounds';
import { computeMean, computeMedian } from '../statistics';
import { type CoastZones, INLAND } from './coast-zones';
import { type FileLayer, getNearestElevationM } from './file-layer';

const PROBES_PER_SIDE = 24;

/** Fewer probes than this decide nothing. */
export const MIN_PROBE_COUNT = 12;

/** Slopes, aspects, shades and most class codes stay below this. */
export const MAX_DERIVED_VALUE = 360;

const MAX_CLASS_COUNT = 20;

/** Keeps a raster that was resampled to finer cells from passing as smooth. */
const MIN_STEP_LENGTH_M = 100;

/** The value of a file at one point. */
export interface Probe {
  readonly point: GeoPoint;
  readonly elevationM: number;
  /** The rise over one cell or `MIN_STEP_LENGTH_M` to the north-east, or 0 if that ends in a void. */
  readonly stepM: number;
}

/** A sparse grid over `bounds`. Sea is left out, since a file may hold its floor or its surface. */
export function listProbePoints(
  { south, north, west, east }: Bounds,
  coast: CoastZones
): GeoPoint[] {
  if (south >= north || west >= east) return [];
  return Array.from({ length: PROBES_PER_SIDE ** 2 }, (_, index) => ({
    lat:
      south +
      ((north - south) * (Math.floor(index / PROBES_PER_SIDE) + 0.5)) /
        PROBES_PER_SIDE,
    lon:
      west +
      ((east - west) * ((index % PROBES_PER_SIDE) + 0.5)) / PROBES_PER_SIDE,
  })).filter((point) => coast.getZoneAt(point) === INLAND);
}

/** In a smaller file, several probes read one cell, or one cell of the data that it was resampled from. */
export function areProbesIndependent({ plan }: FileLayer): boolean {
  const { source, window } = plan;
  const cellCount = Math.min(window.columnCount, window.rowCount);
  const sideM = cellCount * window.stride * source.cellHeightM;
  return (
    cellCount >= PROBES_PER_SIDE && sideM >= PROBES_PER_SIDE * MIN_STEP_LENGTH_M
  );
}

export function hasElevationAt(file: FileLayer, point: GeoPoint): boolean {
  return !Number.isNaN(getNearestElevationM(file, point));
}

export function readProbe(file: FileLayer, point: GeoPoint): Probe {
  const { source, window } = file.plan;
  const elevationM = getNearestElevationM(file, point);
  const diagonalM =
    window.stride * Math.hypot(source.cellWidthM, source.cellHeightM);
  const nextElevationM = getNearestElevationM(
    file,
    computeDestination(point, 45, Math.max(diagonalM, MIN_STEP_LENGTH_M))
  );
  return {
    point,
    elevationM,
    stepM: nextElevationM - elevationM || 0,
  };
}

/** False for a level surface or a plane, which is no survey of anything, and is taken as it is. */
export function risesAndFalls(probes: readonly Probe[]): boolean {
  return (
    probes.some(({ stepM }) => stepM > 0) &&
    probes.some(({ stepM }) => stepM < 0)
  );
}

export function countDistinctValues(probes: readonly Probe[]): number {
  return new Set(probes.map(({ elevationM }) => elevationM)).size;
}

export function mayHoldClasses(probes: readonly Probe[]): boolean {
  const valueCount = countDistinctValues(probes);
  return valueCount > 1 && valueCount <= MAX_CLASS_COUNT;
}

/** The mean step, over the mean deviation from the median. */
export function computeRoughness(probes: readonly Probe[]): number {
  const medianM = computeMedian(probes.map(({ elevationM }) => elevationM));
  return (
    computeMean(probes.map(({ stepM }) => Math.abs(stepM))) /
    computeMean(probes.map(({ elevationM }) => Math.abs(elevationM - medianM)))
  );
}
