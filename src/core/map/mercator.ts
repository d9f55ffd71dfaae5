import { type GeoPoint, RADIANS_PER_DEGREE } from '@ridgelink/protocol';

import type { ScreenPoint } from '../services/map-view';

export const TILE_SIZE = 512;
/** Web Mercator ends at this latitude. */
export const MAX_MERCATOR_LAT = 85.05;

/** The Web Mercator position in screen points at `zoom`, east and south of 0° N, 0° E. */
export function projectToWorld(
  { lat, lon }: GeoPoint,
  zoom: number
): ScreenPoint {
  const pointsPerRadian = computePointsPerRadian(zoom);
  const clampedLat = Math.max(
    -MAX_MERCATOR_LAT,
    Math.min(MAX_MERCATOR_LAT, lat)
  );
  return {
    x: lon * RADIANS_PER_DEGREE * pointsPerRadian,
    y: -Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) * pointsPerRadian,
  };
}

export function unprojectFromWorld(
  { x, y }: ScreenPoint,
  zoom: number
): GeoPoint {
  const pointsPerRadian = computePointsPerRadian(zoom);
  return {
    lat: Math.atan(Math.sinh(-y / pointsPerRadian)) / RADIANS_PER_DEGREE,
    lon: x / pointsPerRadian / RADIANS_PER_DEGREE,
  };
}

function computePointsPerRadian(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);
}
