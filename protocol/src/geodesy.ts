import { RADIANS_PER_DEGREE } from './units';

export const EARTH_RADIUS_M = 6_371_000;

/** The length of one degree of a great circle. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** A position on the sphere of radius {@link EARTH_RADIUS_M}, in degrees. */
export interface GeoPoint {
  readonly lat: number;
  readonly lon: number;
}

/** Maps any longitude into −180..180. A value already in that range is returned unchanged. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : unwrapLongitude(lon, 0);
}

/** Returns the equivalent of `lon` within 180° of `referenceLon`. The result may pass ±180. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(start: GeoPoint, end: GeoPoint): number {
  const latDeltaRad = (end.lat - start.lat) * RADIANS_PER_DEGREE;
  const lonDeltaRad = (end.lon - start.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latDeltaRad / 2) ** 2 +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      Math.sin(lonDeltaRad / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial great-circle bearing from `start` to `end`, 0..360 clockwise from true north. */
export function computeBearingDeg(start: GeoPoint, end: GeoPoint): number {
  const startLatRad = start.lat * RADIANS_PER_DEGREE;
  const endLatRad = end.lat * RADIANS_PER_DEGREE;
  const lonDeltaRad = (end.lon - start.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDeltaRad) * Math.cos(endLatRad);
  const north =
    Math.cos(startLatRad) * Math.sin(endLatRad) -
    Math.sin(startLatRad) * Math.cos(endLatRad) * Math.cos(lonDeltaRad);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/**
 * The point `distanceM` from `start` along the great circle with initial bearing `bearingDeg`.
 * Its longitude is continuous with `start.lon`, so it may pass ±180.
 */
export function computeDestination(
  start: GeoPoint,
  bearingDeg: number,
  distanceM: number
): GeoPoint {
  const startLatRad = start.lat * RADIANS_PER_DEGREE;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const arcRad = distanceM / EARTH_RADIUS_M;
  const northward = Math.sin(arcRad) * Math.cos(bearingRad);
  // Unit vector of the destination, with x in the meridian plane of `start`.
  const x =
    Math.cos(startLatRad) * Math.cos(arcRad) -
    Math.sin(startLatRad) * northward;
  const y = Math.sin(arcRad) * Math.sin(bearingRad);
  const z =
    Math.sin(startLatRad) * Math.cos(arcRad) +
    Math.cos(startLatRad) * northward;
  return {
    lat: Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS_PER_DEGREE,
    lon: start.lon + Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}
