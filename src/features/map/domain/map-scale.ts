import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  EARTH_RADIUS_M,
  type GeoPoint,
  RADIANS_PER_DEGREE,
} from '@ridgelink/protocol';

import type { MapViewport } from '@/core/services/map-view';
import { formatTrimmed } from '@/core/units/format-number';
import { type LengthSystem, selectDistanceUnit } from '@/core/units/length';
import type { Quantity } from '@/core/units/quantity';
import { floorToRoundStep } from '@/core/units/round-step';

const TILE_SIZE = 512;
/** Web Mercator ends at this latitude. */
const MAX_MERCATOR_LAT = 85.05;

export function computeMetersPerPoint({ center, zoom }: MapViewport): number {
  const latRad =
    Math.min(Math.abs(center.lat), MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return (
    (2 * Math.PI * EARTH_RADIUS_M * Math.cos(latRad)) / (TILE_SIZE * 2 ** zoom)
  );
}

/** The view of `center` in which `spanM` is `spanPoints` long. */
export function createViewport(
  center: GeoPoint,
  spanM: number,
  spanPoints: number
): MapViewport {
  return {
    center,
    zoom: Math.log2(
      (computeMetersPerPoint({ center, zoom: 0 }) * spanPoints) / spanM
    ),
  };
}

/** The longest round distance that fits in `maxWidth` points, and its width. */
export function computeScaleBar(
  viewport: MapViewport,
  maxWidth: number,
  system: LengthSystem
): Quantity & { readonly width: number } {
  const metersPerPoint = computeMetersPerPoint(viewport);
  const maxLengthM = maxWidth * metersPerPoint;
  const unit = selectDistanceUnit(maxLengthM, system);
  const length = floorToRoundStep(maxLengthM / unit.meters);
  return {
    figure: formatTrimmed(length, 1),
    unit: unit.symbol,
    width: Math.round((length * unit.meters) / metersPerPoint),
  };
}

/** The position at `fraction` of the way from `start` to `end`. */
export function interpolatePosition(
  start: GeoPoint,
  end: GeoPoint,
  fraction: number
): GeoPoint {
  return computeDestination(
    start,
    computeBearingDeg(start, end),
    computeDistanceM(start, end) * fraction
  );
}
