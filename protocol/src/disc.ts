import { EARTH_RADIUS_M, type GeoPoint } from './geodesy';
import type { GridBounds } from './raster';
import { RADIANS_PER_DEGREE } from './units';

/** The box around a disc. Its longitudes may pass ±180, and span 360° if the disc contains a pole. */
export function computeDiscBounds(
  center: GeoPoint,
  radiusM: number
): GridBounds {
  const arcRad = radiusM / EARTH_RADIUS_M;
  const halfHeightDeg = arcRad / RADIANS_PER_DEGREE;
  const halfWidthSine =
    Math.sin(arcRad) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const halfWidthDeg =
    Math.abs(center.lat) + halfHeightDeg < 90
      ? Math.asin(halfWidthSine) / RADIANS_PER_DEGREE
      : 180;
  return {
    south: Math.max(center.lat - halfHeightDeg, -90),
    north: Math.min(center.lat + halfHeightDeg, 90),
    west: center.lon - halfWidthDeg,
    east: center.lon + halfWidthDeg,
  };
}
