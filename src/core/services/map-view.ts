import type { GeoPoint } from '@ridgelink/protocol';
import type { FeatureCollection } from 'geojson';
import type { ReactElement, Ref } from 'react';

import type { MapLayer } from './map-layers';

export type { MapColor, MapLayer } from './map-layers';

/** GeoJSON for layers to draw. It is serialised only when `shape` is a new object. */
export interface MapSource {
  readonly id: string;
  readonly shape: FeatureCollection;
}

/** A view at a position. It consumes taps inside its bounds. Later markers draw above earlier ones. */
export interface MapMarker {
  readonly id: string;
  readonly position: GeoPoint;
  readonly element: ReactElement;
  /** The fraction of the view's height, from its top, that lies on `position`. The default is 0.5. */
  readonly anchorY?: number;
}

export interface EdgeInsets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

/** `northEast.lon` exceeds `southWest.lon`; either may pass ±180. */
export interface GeoBounds {
  readonly southWest: GeoPoint;
  readonly northEast: GeoPoint;
}

/** `zoom` is on the 512-point tile scale. */
export interface MapViewport {
  readonly center: GeoPoint;
  readonly zoom: number;
}

export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

/** The feature of a tappable layer under a press. */
export interface MapHit {
  readonly layerId: string;
  /** The feature's `id` property. */
  readonly featureId: string;
}

export type BaseMap = 'relief' | 'satellite';

/** Each move centres its subject inside `padding`, and is animated unless Reduce Motion is on. */
export interface MapHandle {
  readonly showViewport: (viewport: MapViewport, padding: EdgeInsets) => void;
  readonly fitBounds: (bounds: GeoBounds, padding: EdgeInsets) => void;
  /** The position under a point of the map view. Its longitude may pass ±180. */
  readonly getPositionAt: (point: ScreenPoint) => Promise<GeoPoint>;
}

/** The contract of the map component, which fills the window. */
export interface MapViewProps {
  readonly ref?: Ref<MapHandle>;
  /** The set and order of ids never change; an empty collection clears a source. */
  readonly sources: readonly MapSource[];
  /** Bottom to top. The set and order of ids never change. */
  readonly layers: readonly MapLayer[];
  readonly markers: readonly MapMarker[];
  readonly projection: 'flat' | 'globe';
  /** The default is `relief`. */
  readonly baseMap?: BaseMap;
  /** Shows the terrain in 3-D, from a tilted camera. */
  readonly isTilted?: boolean;
  readonly colorScheme: 'light' | 'dark';
  /** Shown where there are no tiles. */
  readonly backgroundColor: string;
  /** Read once. With null, the component chooses the first view. */
  readonly initialViewport: MapViewport | null;
  /** False while a pin is dragged, so that the drag does not pan the map. */
  readonly isPanEnabled: boolean;
  /** Distance from the view's bottom edge to the bottom of the provider's logo and attribution. */
  readonly ornamentBottom: number;
  /** A tap on the map. The longitude may pass ±180. */
  readonly onPress: (position: GeoPoint, hit: MapHit | null) => void;
  /** Not called while `isPanEnabled` is false, because a pin's drag starts with a long press too. */
  readonly onLongPress?: (position: GeoPoint, hit: MapHit | null) => void;
  /** Called with the first viewport and as the camera moves. */
  readonly onViewportChange: (viewport: MapViewport) => void;
  /** The camera has come to rest on a new viewport. `bounds` covers the whole window. */
  readonly onIdle?: (bounds: GeoBounds, viewport: MapViewport) => void;
}
