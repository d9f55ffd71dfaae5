import { addProtocol, type RasterSourceSpecification } from 'maplibre-gl';

import { BASE_MAP_PALETTES } from '@/device/map/base-map-palette';

import { ASSET_PATHS } from '../asset-paths';
import { SAMPLE_TERRAIN } from '../sample-terrain';
import { renderReliefTile } from './relief-tile';

const PROTOCOL = 'relief';

/** Serves `relief://<colorScheme>/<zoom>/<x>/<y>` from the sample terrain, in the browser. */
export function registerReliefProtocol(): void {
  const elevationsPromise = fetch(`/${ASSET_PATHS.elevations}`)
    .then((response) => response.arrayBuffer())
    .then((buffer) => new Int16Array(buffer));

  addProtocol(PROTOCOL, async ({ url }) => {
    const [colorScheme, zoom, x, y] = url.split('/').slice(2);
    const image = renderReliefTile(
      await elevationsPromise,
      { zoom: Number(zoom), x: Number(x), y: Number(y) },
      BASE_MAP_PALETTES[colorScheme === 'dark' ? 'dark' : 'light']
    );
    return { data: await createImageBitmap(image) };
  });
}

export function createReliefSource(
  colorScheme: 'light' | 'dark'
): RasterSourceSpecification {
  const { west, south, east, north } = SAMPLE_TERRAIN;
  return {
    type: 'raster',
    tiles: [`${PROTOCOL}://${colorScheme}/{z}/{x}/{y}`],
    bounds: [west, south, east, north],
    // Half the rendered size, for high-density screens.
    tileSize: 256,
    // At zoom 10 a pixel is 60 m, already finer than the data.
    maxzoom: 10,
  };
}
