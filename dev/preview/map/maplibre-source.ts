import type { GeoJSONSource, MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';

import type { MapSource } from '@/core/services/map-view';

interface MapLibreSourceProps extends MapSource {
  readonly map: MapLibreMap;
}

/** Sends `shape` to the style's source `id` whenever it is a new object. */
export function MapLibreSource({ map, id, shape }: MapLibreSourceProps) {
  useEffect(() => {
    map.getSource<GeoJSONSource>(id)?.setData(shape);
  }, [map, id, shape]);
  return null;
}
