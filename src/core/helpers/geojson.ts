import type { Feature, FeatureCollection, Geometry } from 'geojson';

export function createFeature(geometry: Geometry, properties = {}): Feature {
  return { type: 'Feature', properties, geometry };
}

export function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** A collection of the one geometry, or an empty collection. */
export function createFeatureCollection(
  geometry: Geometry | null | undefined
): FeatureCollection {
  return collectFeatures(geometry ? [createFeature(geometry)] : []);
}
