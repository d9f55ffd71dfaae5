import type { BaseMap } from '@/core/services/map-view';

import { BASE_MAP_PALETTES, type BaseMapPalette } from './base-map-palette';

/**
 * An invisible layer of every style. Fills and lines are inserted below it, which puts them under the
 * labels. A `slot` cannot do that: @rnmapbox/maps 10.3.5 drops the prop on iOS.
 */
export const OVERLAY_ANCHOR_LAYER_ID = 'base-overlay-anchor';

export const STREETS_TILESET_ID = 'mapbox.mapbox-streets-v8';

const OVERLAY_ANCHOR_LAYER = {
  id: OVERLAY_ANCHOR_LAYER_ID,
  type: 'background',
  layout: { visibility: 'none' },
};

const MAJOR_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];
const MINOR_ROAD_CLASSES = ['tertiary', 'street', 'street_limited', 'track'];
/** A disputed feature is present once for each worldview, so a style must choose one. */
const WORLDVIEW_FILTER = createFilter('worldview', ['all', 'US']);
const NAME_EXPRESSION = ['coalesce', ['get', 'name_en'], ['get', 'name']];

const TERRAIN_EXAGGERATION = 1.3;

const ELEVATION_SOURCE = {
  type: 'raster-dem',
  url: 'mapbox://mapbox.mapbox-terrain-dem-v1',
  tileSize: 512,
};

/** Shaded relief or satellite imagery, under the names of places and summits. */
export function createStyleJson(
  palette: BaseMapPalette,
  baseMap: BaseMap,
  isTilted: boolean
): string {
  const { sources, layers } =
    baseMap === 'satellite'
      ? createSatelliteContent()
      : createReliefContent(palette);
  return serializeStyle({
    fog: {
      color: palette.water,
      'high-color': palette.water,
      'space-color': palette.space,
      'horizon-blend': 0.02,
      'star-intensity': 0,
    },
    sources: {
      streets: { type: 'vector', url: `mapbox://${STREETS_TILESET_ID}` },
      ...sources,
      // Hillshading gets tiles of a lower resolution from a source that the terrain also uses.
      ...(isTilted && { 'terrain-mesh': ELEVATION_SOURCE }),
    },
    ...(isTilted && {
      terrain: { source: 'terrain-mesh', exaggeration: TERRAIN_EXAGGERATION },
    }),
    layers: [createBackgroundLayer(palette.land), ...layers],
  });
}

function createReliefContent(palette: BaseMapPalette) {
  return {
    sources: {
      terrain: { type: 'vector', url: 'mapbox://mapbox.mapbox-terrain-v2' },
      elevation: ELEVATION_SOURCE,
    },
    layers: [
      ...createGroundLayers(palette),
      ...createRoadAndBoundaryLayers(palette),
      OVERLAY_ANCHOR_LAYER,
      ...createLabelLayers(palette),
    ],
  };
}

function createSatelliteContent() {
  return {
    sources: {
      imagery: {
        type: 'raster',
        url: 'mapbox://mapbox.satellite',
        tileSize: 256,
      },
    },
    layers: [
      { id: 'base-imagery', type: 'raster', source: 'imagery' },
      OVERLAY_ANCHOR_LAYER,
      // Imagery is dark in both colour schemes.
      ...createLabelLayers({ ...BASE_MAP_PALETTES.dark, label: '#FFFFFF' }),
    ],
  };
}

/** A style that loads without a network or a token, so that overlays and markers still draw. */
export function createBlankStyleJson(backgroundColor: string): string {
  return serializeStyle({
    sources: {},
    layers: [createBackgroundLayer(backgroundColor), OVERLAY_ANCHOR_LAYER],
  });
}

function serializeStyle(style: object): string {
  // A style that loads as a globe can leave the map blank on iOS.
  return JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    projection: { name: 'mercator' },
    ...style,
  });
}

function createFilter(property: string, values: readonly (string | number)[]) {
  return ['match', ['get', property], values, true, false];
}

function createBackgroundLayer(color: string) {
  return {
    id: 'base-background',
    type: 'background',
    paint: { 'background-color': color },
  };
}

function createGroundLayers(palette: BaseMapPalette) {
  return [
    {
      id: 'base-woodland',
      type: 'fill',
      source: 'terrain',
      'source-layer': 'landcover',
      filter: createFilter('class', ['wood']),
      paint: { 'fill-color': palette.woodland, 'fill-antialias': false },
    },
    {
      id: 'base-hillshade',
      type: 'hillshade',
      source: 'elevation',
      paint: {
        'hillshade-exaggeration': 0.35,
        'hillshade-shadow-color': palette.shadow,
        'hillshade-accent-color': palette.contour,
        'hillshade-highlight-color': palette.highlight,
      },
    },
    {
      id: 'base-contour',
      type: 'line',
      source: 'terrain',
      'source-layer': 'contour',
      minzoom: 11,
      filter: createFilter('index', [5, 10]),
      paint: { 'line-color': palette.contour, 'line-width': 0.5 },
    },
    {
      id: 'base-waterway',
      type: 'line',
      source: 'streets',
      'source-layer': 'waterway',
      paint: { 'line-color': palette.water, 'line-width': 1 },
    },
    {
      id: 'base-water',
      type: 'fill',
      source: 'streets',
      'source-layer': 'water',
      paint: { 'fill-color': palette.water },
    },
  ];
}

function createRoadAndBoundaryLayers(palette: BaseMapPalette) {
  const roadLayer = { type: 'line', source: 'streets', 'source-layer': 'road' };
  return [
    {
      ...roadLayer,
      id: 'base-minor-road',
      minzoom: 11,
      filter: createFilter('class', MINOR_ROAD_CLASSES),
      paint: {
        'line-color': palette.road,
        'line-width': ['interpolate', ['linear'], ['zoom'], 11, 0.5, 17, 4],
      },
    },
    {
      ...roadLayer,
      id: 'base-major-road',
      minzoom: 6,
      filter: createFilter('class', MAJOR_ROAD_CLASSES),
      paint: {
        'line-color': palette.road,
        'line-width': ['interpolate', ['linear'], ['zoom'], 6, 0.5, 17, 5],
      },
    },
    {
      id: 'base-boundary',
      type: 'line',
      source: 'streets',
      'source-layer': 'admin',
      filter: [
        'all',
        WORLDVIEW_FILTER,
        createFilter('admin_level', [0, 1]),
        createFilter('maritime', ['false']),
      ],
      paint: {
        'line-color': palette.boundary,
        'line-width': ['match', ['get', 'admin_level'], 0, 1, 0.5],
      },
    },
  ];
}

function createLabelLayers(palette: BaseMapPalette) {
  const labelLayer = {
    type: 'symbol',
    source: 'streets',
    paint: {
      'text-color': palette.label,
      'text-halo-color': palette.land,
      'text-halo-width': 1.25,
    },
  };
  const layout = {
    'text-field': NAME_EXPRESSION,
    'text-font': ['DIN Pro Medium', 'Arial Unicode MS Regular'],
    'text-max-width': 8,
    'text-padding': 8,
  };
  return [
    {
      ...labelLayer,
      id: 'base-summit-label',
      'source-layer': 'natural_label',
      minzoom: 9,
      filter: createFilter('maki', ['mountain', 'volcano']),
      layout: {
        ...layout,
        'text-font': ['DIN Pro Italic', 'Arial Unicode MS Regular'],
        'text-size': 11,
      },
    },
    {
      ...labelLayer,
      id: 'base-settlement-label',
      'source-layer': 'place_label',
      minzoom: 3,
      filter: [
        'all',
        WORLDVIEW_FILTER,
        createFilter('class', ['settlement']),
        ['<=', ['get', 'filterrank'], 3],
      ],
      layout: {
        ...layout,
        'symbol-sort-key': ['get', 'symbolrank'],
        'text-size': ['step', ['get', 'symbolrank'], 15, 9, 13, 13, 12],
      },
    },
    {
      ...labelLayer,
      id: 'base-country-label',
      'source-layer': 'place_label',
      maxzoom: 6,
      filter: ['all', WORLDVIEW_FILTER, createFilter('class', ['country'])],
      layout: { ...layout, 'text-size': 12, 'text-transform': 'uppercase' },
    },
  ];
}
