import type { GeoPoint } from '@ridgelink/protocol';

/** Mapbox orders a coordinate `[longitude, latitude]`. */
export function convertToCoordinate({ lat, lon }: GeoPoint): [number, number] {
  return [lon, lat];
}

export function convertToGeoPoint([
  lon = 0,
  lat = 0,
]: readonly number[]): GeoPoint {
  return { lat, lon };
}
