import type { FeatureCollection, Geometry } from 'geojson';

/** A collection of the one geometry, or an empty collection. */
export function createFeatureCollection(
  geometry: Geometry | null | undefined
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: geometry ? [{ type: 'Feature', properties: {}, geometry }] : [],
  };
}
