import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { SAMPLE_TERRAIN_DIRECTORY } from '../../fixtures/requests';
import { TerrainCatalog } from '../../src/terrain/catalog/catalog';
import { TileDownloader } from '../../src/terrain/catalog/tile-downloader';
import { parseTileName } from '../../src/terrain/tile';
import { writeTerrainDirectory } from '../support/terrain';

const TILE = readFileSync(join(SAMPLE_TERRAIN_DIRECTORY, 'N37W106.hgt.gz'));
const DAMAGED_TILE = Buffer.from(TILE).fill(7, 400_000, 400_100);

/** Returns the outcome of one download of `body`, and the files that it leaves. */
async function downloadTile(context, body, timeoutMs, files = {}) {
  const source = createServer((_request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(body)
  ).listen(0, '127.0.0.1');
  context.after(() => source.close().closeAllConnections());
  await once(source, 'listening');
  const terrainDirectory = writeTerrainDirectory(files);
  const outcome = await new TileDownloader({
    urlTemplate: `http://127.0.0.1:${source.address().port}/{tile}.hgt.gz`,
    terrainDirectory,
    timeoutMs,
    catalog: new TerrainCatalog(),
    onFailure: () => {},
  }).ensureTile(parseTileName('N37W106'));
  const fileNames = readdirSync(terrainDirectory, { recursive: true }).filter(
    (path) => path !== 'fetched'
  );
  return { outcome, fileNames };
}

describe('a tile whose compression is labelled as Content-Encoding', () => {
  it('fails and leaves no file if it is damaged', async (context) => {
    assert.deepEqual(await downloadTile(context, DAMAGED_TILE, 500), {
      outcome: 'failed',
      fileNames: [],
    });
  });

  it('replaces a damaged download of the same tile', async (context) => {
    const files = { 'fetched/N37W106.hgt.gz': DAMAGED_TILE };
    assert.deepEqual(await downloadTile(context, TILE, 60_000, files), {
      outcome: 'saved',
      fileNames: [join('fetched', 'N37W106.hgt')],
    });
  });
});
