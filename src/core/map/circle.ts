import {
  clampToRange,
  computeDestination,
  computeDiscBounds,
  EARTH_RADIUS_M,
  type GeoPoint,
  RADIANS_PER_DEGREE,
} from '@ridgelink/protocol';
import type { Polygon } from 'geojson';

import type { GeoBounds } from '@/core/services/map-view';

/** Keeps each chord within 0.06 % of the radius from the circle. */
const SEGMENT_COUNT = 96;

/** A counterclockwise circle on the sphere. Its longitudes are continuous with `center.lon`. */
export function buildCircle(center: GeoPoint, radiusM: number): Polygon {
  const ring = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const bearingDeg = (-360 * (index % SEGMENT_COUNT)) / SEGMENT_COUNT;
    const { lat, lon } = computeDestination(center, bearingDeg, radiusM);
    return [lon, lat];
  });
  return { type: 'Polygon', coordinates: [ring] };
}

/** The bounds of the circle. They span every longitude when the circle contains a pole. */
export function computeCircleBounds(
  center: GeoPoint,
  radiusM: number
): GeoBounds {
  const { south, north, west, east } = computeDiscBounds(center, radiusM);
  return {
    southWest: { lat: south, lon: west },
    northEast: { lat: north, lon: east },
  };
}

/**
 * Half the longitude span of the circle's interior along the parallel `lat`, by the spherical law of
 * cosines. It is 0 where the parallel misses the circle.
 */
export function computeCircleHalfWidthDeg(
  center: GeoPoint,
  radiusM: number,
  lat: number
): number {
  const arcRad = Math.min(radiusM / EARTH_RADIUS_M, Math.PI);
  const centerLatRad = center.lat * RADIANS_PER_DEGREE;
  const latRad = lat * RADIANS_PER_DEGREE;
  const cosine =
    (Math.cos(arcRad) - Math.sin(centerLatRad) * Math.sin(latRad)) /
    (Math.cos(centerLatRad) * Math.cos(latRad));
  return (
    Math.acos(clampToRange(cosine, { min: -1, max: 1 })) / RADIANS_PER_DEGREE
  );
}
