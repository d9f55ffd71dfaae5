import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { after, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { encodeHgt } from '../../fixtures/hgt';
import {
  createCoverageRequest,
  createLinkRequest,
} from '../../fixtures/requests';
import { TileDownloader } from '../../src/terrain/catalog/tile-downloader';
import { parseTileName } from '../../src/terrain/tile';
import { assertError, startTestServer } from '../support/server';
import { writeTerrainDirectory } from '../support/terrain';

const TILE = gzipSync(encodeHgt('N40W101', () => 800));

/** By tile name. Any other tile is served whole. */
const FAULTS = {
  N41W101: (response) => response.writeHead(404).end(),
  N30W041: (response) => response.writeHead(404).end(),
  N42W101: (response) => response.writeHead(500).end(),
  N43W101: (response) => {
    response.writeHead(200, { 'content-length': TILE.length });
    response.write(TILE.subarray(0, 100), () => response.destroy());
  },
  N44W101: (response) => response.end('<html>Sign in</html>'),
  N45W101: (response) => response.write(TILE.subarray(0, 100)),
};

const requestedPaths = [];
const source = createServer(({ url }, response) => {
  requestedPaths.push(url);
  const sendFault = FAULTS[url.slice(5, 12)];
  if (sendFault) sendFault(response);
  else response.end(TILE);
}).listen(0, '127.0.0.1');
await once(source, 'listening');

const urlTemplate = `http://127.0.0.1:${source.address().port}/{lat}/{tile}.hgt.gz`;
const directory = writeTerrainDirectory({ 'N49W101.hgt.gz': TILE });
const server = await startTestServer({
  TERRAIN_DIRECTORY: directory,
  TERRAIN_URL_TEMPLATE: urlTemplate,
});
after(async () => {
  await server.close();
  source.close();
  source.closeAllConnections();
});

function postLinkInTile(south, west = -101) {
  const transmitter = { lat: south + 0.5, lon: west + 0.5 };
  return server.postLink(
    createLinkRequest({ ...transmitter, lat: south + 0.6 }, { transmitter })
  );
}

const countRequests = (name) =>
  requestedPaths.filter((path) => path.includes(name)).length;
const listFiles = (pattern) =>
  readdirSync(directory, { recursive: true }).filter((path) =>
    pattern.test(path)
  );

describe('a tile from TERRAIN_URL_TEMPLATE', () => {
  it('serves the link that asked for it', async () => {
    assert.equal((await postLinkInTile(40)).body.profile[0].terrainM, 800);
    assert.ok(requestedPaths.includes('/N40/N40W101.hgt.gz'));
  });

  it('serves the sweep that asked for it', async () => {
    const request = createCoverageRequest({
      transmitter: { lat: 35, lon: -100 },
    });
    assert.equal((await server.postCoverage(request)).status, 200);
  });

  it('is saved in TERRAIN_DIRECTORY', async () => {
    await postLinkInTile(39);
    assert.equal(listFiles(/N39W101\.hgt\.gz$/).length, 1);
  });

  it('is downloaded once for concurrent and later requests', async () => {
    await Promise.all([postLinkInTile(38), postLinkInTile(38)]);
    await postLinkInTile(38);
    assert.equal(countRequests('N38W101'), 1);
  });

  it('is not downloaded if a file covers it', async () => {
    await postLinkInTile(49);
    assert.equal(countRequests('N49W101'), 0);
  });

  it('is used where the land mask has only sea', async () => {
    assert.equal((await postLinkInTile(31, -41)).body.profile[0].terrainM, 800);
  });
});

describe('a failed download', () => {
  const cases = {
    'a 404': 41,
    'a 500': 42,
    'a cut-off body': 43,
    'an HTML page': 44,
  };
  for (const [name, south] of Object.entries(cases)) {
    it(`leaves the tile missing and no file after ${name}`, async () => {
      assertError(
        await postLinkInTile(south),
        422,
        new RegExp(`tile N${south}W101`)
      );
      assert.deepEqual(listFiles(new RegExp(`N${south}W101|\\.part`)), []);
    });
  }

  it('leaves a sea tile at sea level after a 404', async () => {
    assert.equal((await postLinkInTile(30, -41)).body.profile[0].terrainM, 0);
  });

  it('is not repeated after a 404', async () => {
    await postLinkInTile(41);
    await postLinkInTile(41);
    assert.equal(countRequests('N41W101'), 1);
  });

  it('is repeated after a 500', async () => {
    await postLinkInTile(42);
    const requestCount = countRequests('N42W101');
    await postLinkInTile(42);
    assert.equal(countRequests('N42W101'), requestCount + 1);
  });

  it("is logged without the tile's name", async () => {
    await postLinkInTile(42);
    assert.match(server.logLines.join(''), /download failed: .*HTTP 500/);
    assert.doesNotMatch(server.logLines.join(''), /N4\dW101/);
  });

  it('times out when the body stalls', async () => {
    const causes = [];
    const downloader = new TileDownloader({
      urlTemplate,
      terrainDirectory: directory,
      timeoutMs: 100,
      onSource: () => assert.fail('an incomplete tile was accepted'),
      onFailure: (cause) => causes.push(cause),
    });
    await downloader.ensureTile(parseTileName('N45W101'));
    assert.match(causes.join(), /timeout/i);
  });
});
