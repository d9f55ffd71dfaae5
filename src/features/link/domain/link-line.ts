import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  type GeoPoint,
} from '@ridgelink/protocol';
import type { LineString } from 'geojson';

const SEGMENT_COUNT = 32;

/** The great circle from `start` to `end`, with longitudes that stay continuous across 180°. */
export function buildLinkLine(start: GeoPoint, end: GeoPoint): LineString {
  const bearingDeg = computeBearingDeg(start, end);
  const segmentM = computeDistanceM(start, end) / SEGMENT_COUNT;
  return {
    type: 'LineString',
    coordinates: Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
      const { lat, lon } = computeDestination(
        start,
        bearingDeg,
        index * segmentM
      );
      return [lon, lat];
    }),
  };
}
