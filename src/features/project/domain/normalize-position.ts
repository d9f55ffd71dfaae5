import {
  clampToRange,
  type GeoPoint,
  LIMITS,
  roundToDecimals,
  wrapLongitude,
} from '@ridgelink/protocol';

/** About 0.1 m, and the precision of the coordinate fields. */
const COORDINATE_DECIMAL_COUNT = 6;

/** A position from the map, whose world repeats past ±180°, as one that can be stored and sent. */
export function normalizePosition({ lat, lon }: GeoPoint): GeoPoint {
  return {
    lat: roundToDecimals(
      clampToRange(lat, LIMITS.lat),
      COORDINATE_DECIMAL_COUNT
    ),
    lon: roundToDecimals(wrapLongitude(lon), COORDINATE_DECIMAL_COUNT),
  };
}
