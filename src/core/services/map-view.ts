import type { GeoPoint } from '@ridgelink/protocol';
import type { FeatureCollection } from 'geojson';
import type { ReactElement, Ref } from 'react';

/** GeoJSON for layers to draw. It is serialised only when `shape` is a new object. */
export interface MapSource {
  readonly id: string;
  readonly shape: FeatureCollection;
}

/** A colour, or a style expression that picks one by a feature's integer property. */
export type MapColor =
  string | readonly ['match', readonly ['get', string], ...(number | string)[]];

interface MapLayerBase {
  readonly id: string;
  readonly sourceId: string;
  readonly color: MapColor;
  readonly opacity: number;
}

interface MapFillLayer extends MapLayerBase {
  readonly type: 'fill';
}

interface MapLineLayer extends MapLayerBase {
  readonly type: 'line';
  readonly width: number;
  /** Dash and gap lengths, in line widths. It is either always present or always absent for a layer id. */
  readonly dashPattern?: readonly number[];
}

export type MapLayer = MapFillLayer | MapLineLayer;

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

export interface MapHandle {
  /** Animates the camera, unless the system's Reduce Motion setting is on. */
  readonly showViewport: (viewport: MapViewport, padding: EdgeInsets) => void;
  /** Animates the camera, unless the system's Reduce Motion setting is on. */
  readonly fitBounds: (bounds: GeoBounds, padding: EdgeInsets) => void;
  /** The position under a point of the map view. Its longitude may pass ±180. */
  readonly getPositionAt: (point: ScreenPoint) => Promise<GeoPoint>;
}

/** The contract of the map component, which fills its parent. */
export interface MapViewProps {
  readonly ref?: Ref<MapHandle>;
  /** The set and order of ids never change; an empty collection clears a source. */
  readonly sources: readonly MapSource[];
  /** Bottom to top, under the base map's labels. The set and order of ids never change. */
  readonly layers: readonly MapLayer[];
  readonly markers: readonly MapMarker[];
  readonly projection: 'flat' | 'globe';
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
  readonly onPress: (position: GeoPoint) => void;
  /** Called with the first viewport and as the camera moves. */
  readonly onViewportChange: (viewport: MapViewport) => void;
}
