import type { MapLayer, MapMarker, MapSource } from './map-view';

/** What one feature draws on the map. */
export interface MapContent {
  readonly sources: readonly MapSource[];
  readonly layers: readonly MapLayer[];
  readonly markers: readonly MapMarker[];
}
