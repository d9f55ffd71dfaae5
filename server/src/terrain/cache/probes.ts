import { computeDestination, type GeoPoint } from '@ridgelink/protocol';

import type { Bounds } from '../bounds';
import { type CoastZones, INLAND } from './coast-zones';
import { type FileLayer, getNearestElevationM } from './file-layer';

const PROBES_PER_SIDE = 24;

/** Fewer probes than this decide nothing. */
export const MIN_PROBE_COUNT = 12;

/** Slopes, aspects, shades and classes stay below this. */
export const MAX_DERIVED_VALUE = 360;

const MAX_CLASS_COUNT = 20;

/** The value of a file at one point. */
export interface Probe {
  readonly point: GeoPoint;
  readonly elevationM: number;
  /** The rise to the next cell to the north-east, or 0 if that is a void. */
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
    computeDestination(point, 45, diagonalM)
  );
  return {
    point,
    elevationM,
    stepM: nextElevationM - elevationM || 0,
  };
}

export function mayHoldClasses(probes: readonly Probe[]): boolean {
  const valueCount = new Set(probes.map(({ elevationM }) => elevationM)).size;
  return valueCount > 1 && valueCount <= MAX_CLASS_COUNT;
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The share of `probes`, from 0 to 1, for which `predicate` holds. */
export function computeShare(
  probes: readonly Probe[],
  predicate: (probe: Probe) => boolean
): number {
  return probes.filter(predicate).length / probes.length;
}
