import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import type { MapLayer, MapViewProps } from '@/core/services/map-view';
import { BASE_MAP_PALETTES } from '@/device/map/base-map-palette';

import { ASSET_PATHS } from '../asset-paths';
import { createReliefSource } from './relief-source';

type StyleProps = Pick<
  MapViewProps,
  'sources' | 'layers' | 'projection' | 'colorScheme'
>;

/** The base map and the app's overlays. */
export function createPreviewStyle({
  sources,
  layers,
  projection,
  colorScheme,
}: StyleProps): StyleSpecification {
  const palette = BASE_MAP_PALETTES[colorScheme];
  const reliefId = `base-relief-${colorScheme}`;
  return {
    version: 8,
    projection: { type: projection === 'globe' ? 'globe' : 'mercator' },
    sources: {
      'base-earth': { type: 'geojson', data: `/${ASSET_PATHS.naturalEarth}` },
      [reliefId]: createReliefSource(colorScheme),
      ...Object.fromEntries(
        sources.map(({ id, shape }) => [
          id,
          { type: 'geojson', data: shape, tolerance: 0 },
        ])
      ),
    },
    layers: [
      {
        id: 'base-ocean',
        type: 'background',
        paint: { 'background-color': palette.water },
      },
      createEarthFillLayer('land', palette.land),
      createEarthFillLayer('lake', palette.water),
      {
        id: reliefId,
        type: 'raster',
        source: reliefId,
        paint: { 'raster-fade-duration': 0 },
      },
      {
        id: 'base-boundary',
        type: 'line',
        source: 'base-earth',
        filter: ['==', ['get', 'kind'], 'boundary'],
        paint: { 'line-color': palette.boundary, 'line-width': 0.75 },
      },
      ...layers.map(createOverlayLayer),
    ],
  };
}

function createEarthFillLayer(kind: string, color: string): LayerSpecification {
  return {
    id: `base-${kind}`,
    type: 'fill',
    source: 'base-earth',
    filter: ['==', ['get', 'kind'], kind],
    paint: { 'fill-color': color },
  };
}

export function createOverlayLayer(layer: MapLayer): LayerSpecification {
  const { id, sourceId: source, opacity } = layer;
  const color = layer.color as string | ExpressionSpecification;
  if (layer.type === 'fill') {
    return {
      id,
      source,
      type: 'fill',
      paint: {
        'fill-color': color,
        'fill-opacity': opacity,
        // Antialiasing draws a seam between adjacent polygons.
        'fill-antialias': false,
      },
    };
  }
  return {
    id,
    source,
    type: 'line',
    layout: {
      'line-join': 'round',
      'line-cap': layer.dashPattern ? 'butt' : 'round',
    },
    paint: {
      'line-color': color,
      'line-opacity': opacity,
      'line-width': layer.width,
      ...(layer.dashPattern && { 'line-dasharray': [...layer.dashPattern] }),
    },
  };
}
