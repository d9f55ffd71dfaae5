import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapViewProps } from '@/core/services/map-view';
import { fonts } from '@/core/theme/tokens';
import { BASE_MAP_PALETTES } from '@/device/map/base-map-palette';

import { ASSET_PATHS } from '../asset-paths';
import { createOverlayLayer } from './overlay-layer';
import { createReliefSource } from './relief-source';

/** MapLibre would embolden a family whose name contains "bold" a second time. */
const LABEL_FONT = fonts.medium;
/** The preview has no imagery. A plain dark ground stands in for it. */
const IMAGERY_PLACEHOLDER_COLOR = '#39452F';

type StyleProps = Pick<
  MapViewProps,
  'sources' | 'layers' | 'projection' | 'baseMap' | 'colorScheme'
>;

/** The base map and the app's overlays. */
export function createPreviewStyle({
  sources,
  layers,
  projection,
  baseMap,
  colorScheme,
}: StyleProps): StyleSpecification {
  const palette = BASE_MAP_PALETTES[colorScheme];
  const reliefId = `base-relief-${colorScheme}`;
  const overlays = layers.map(createOverlayLayer).map(applyPageFont);
  const isAboveLabels = ({ type }: LayerSpecification) =>
    type === 'circle' || type === 'symbol';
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
      {
        id: 'base-imagery',
        type: 'background',
        paint: {
          'background-color': IMAGERY_PLACEHOLDER_COLOR,
          'background-opacity': baseMap === 'satellite' ? 0.8 : 0,
        },
      },
      ...overlays.filter((layer) => !isAboveLabels(layer)),
      ...overlays.filter(isAboveLabels),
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

/** Without a `glyphs` address, MapLibre draws text with the page's fonts. */
function applyPageFont(layer: LayerSpecification): LayerSpecification {
  return layer.type === 'symbol'
    ? { ...layer, layout: { ...layer.layout, 'text-font': [LABEL_FONT] } }
    : layer;
}
