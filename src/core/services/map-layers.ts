/** The value of a feature's property. */
type FeatureProperty = readonly ['get', string];

/** A colour, a feature's colour property, or a colour picked by a feature's integer or string property. */
export type MapColor =
  | string
  | FeatureProperty
  | readonly ['match', FeatureProperty, ...(number | string)[]];

export type MapNumber = number | FeatureProperty;

/** The white glyphs of an icon layer. `npm run generate:icons` draws them. */
export type MapIconName = 'tower' | 'flag' | 'building' | 'tree';

interface MapLayerBase {
  readonly id: string;
  readonly sourceId: string;
  readonly opacity: MapNumber;
  /** A tap reports this layer's feature as a hit. Each feature then needs a string property `id`. */
  readonly isTappable?: boolean;
}

export interface MapFillLayer extends MapLayerBase {
  readonly type: 'fill';
  readonly color: MapColor;
}

/** Diagonal grey lines inside polygons. */
export interface MapHatchLayer extends MapLayerBase {
  readonly type: 'hatch';
}

export interface MapLineLayer extends MapLayerBase {
  readonly type: 'line';
  readonly color: MapColor;
  readonly width: MapNumber;
  /** Dash and gap lengths, in line widths. It is either always present or always absent for a layer id. */
  readonly dashPattern?: readonly number[];
}

export interface MapCircleLayer extends MapLayerBase {
  readonly type: 'circle';
  readonly color: MapColor;
  readonly radius: MapNumber;
  readonly strokeColor: MapColor;
  readonly strokeWidth: number;
}

export interface MapIconLayer extends MapLayerBase {
  readonly type: 'icon';
  readonly icon: MapIconName | FeatureProperty;
  /** A multiple of the glyph's own size. The default is 1. */
  readonly scale?: MapNumber;
  /** When false, an icon that would overlap another is hidden. */
  readonly canOverlap: boolean;
}

/**
 * The `name` property of each point, on the first free side of it, or hidden when no side is free.
 * Earlier features have priority. Give it a source of its own: Mapbox draws no layer of a source
 * until that source's glyphs have downloaded.
 */
export interface MapLabelLayer extends MapLayerBase {
  readonly type: 'label';
  readonly color: MapColor;
  readonly haloColor: string;
  readonly fontSize: number;
  /** The distance from the point to the text, in multiples of `fontSize`. */
  readonly offsetEm: MapNumber;
}

/** Fills, hatches and lines draw under the base map's labels, and the other types above them. */
export type MapLayer =
  | MapFillLayer
  | MapHatchLayer
  | MapLineLayer
  | MapCircleLayer
  | MapIconLayer
  | MapLabelLayer;
