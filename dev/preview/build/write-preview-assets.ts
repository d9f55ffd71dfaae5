import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { GAZETTEER_PATH, TERRAIN_DIRECTORY } from '../../project-paths';
import { ASSET_PATHS, type PreviewSettings } from '../asset-paths';
import { SAMPLE_TERRAIN } from '../sample-terrain';
import { buildNaturalEarth } from './natural-earth';

/** Writes the files that the preview fetches at run time into its web root. */
export function writePreviewAssets(
  outputDirectory: string,
  settings: PreviewSettings
): void {
  const resolveOutput = (name: string) => path.join(outputDirectory, name);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(resolveOutput(ASSET_PATHS.settings), JSON.stringify(settings));
  copyFileSync(
    require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    resolveOutput(ASSET_PATHS.mapWorker)
  );
  writeFileSync(
    resolveOutput(ASSET_PATHS.naturalEarth),
    JSON.stringify(buildNaturalEarth())
  );
  copyFileSync(GAZETTEER_PATH, resolveOutput(ASSET_PATHS.gazetteer));
  writeFileSync(resolveOutput(ASSET_PATHS.elevations), joinTerrainTiles());
}

/** Joins the big-endian `.hgt` tiles from west to east. Neighbours share one column. */
function joinTerrainTiles(): Int16Array {
  const { tileNames, intervalsPerDegree, columnCount, rowCount } =
    SAMPLE_TERRAIN;
  const tileSize = intervalsPerDegree + 1;
  const elevationsM = new Int16Array(columnCount * rowCount);
  tileNames.forEach((tileName, tileIndex) => {
    const tile = gunzipSync(
      readFileSync(path.join(TERRAIN_DIRECTORY, `${tileName}.hgt.gz`))
    );
    for (let row = 0; row < tileSize; row++) {
      const rowStart = row * columnCount + tileIndex * intervalsPerDegree;
      for (let column = 0; column < tileSize; column++) {
        elevationsM[rowStart + column] = tile.readInt16BE(
          2 * (row * tileSize + column)
        );
      }
    }
  });
  return elevationsM;
}
