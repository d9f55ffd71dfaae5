import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { after, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { encodeGeoTiff } from '../../fixtures/geotiff';
import { encodeHgt } from '../../fixtures/hgt';
import {
  createCoverageRequest,
  createLinkRequest,
} from '../../fixtures/requests';
import { TerrainCatalog } from '../../src/terrain/catalog/catalog';
import { TileDownloader } from '../../src/terrain/catalog/tile-downloader';
import { TerrainStore } from '../../src/terrain/terrain-store';
import { parseTileName } from '../../src/terrain/tile';
import { assertError, startTestServer, waitUntil } from '../support/server';
import { writeTerrainDirectory } from '../support/terrain';

const TILE = gzipSync(encodeHgt('N40W101', () => 800));
const DAMAGED_TILE = Buffer.from(TILE).fill(0xff, 100, 1000);

const sendEncoded = (response, body) =>
  response.writeHead(200, { 'content-encoding': 'gzip' }).end(body);
const sendRedirect = (response, location) =>
  response.writeHead(302, { location }).end();

const otherHostPaths = [];
const otherHost = createServer(({ url }, response) => {
  otherHostPaths.push(url);
  response.end(TILE);
}).listen(0, '127.0.0.1');
await once(otherHost, 'listening');

/** The responses that the source has not answered yet. */
const heldResponses = [];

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
  N46W101: (response) => response.end(DAMAGED_TILE),
  N47W101: (response) => response.writeHead(403).end(),
  N48W101: (response) =>
    sendRedirect(
      response,
      `http://127.0.0.1:${otherHost.address().port}/tile.hgt.gz`
    ),
  N40W111: (response) => sendRedirect(response, '/moved.hgt.gz'),
  N41W111: (response) => sendEncoded(response, TILE),
  N42W111: (response) => sendEncoded(response, gzipSync(TILE)),
  N43W111: (response) => heldResponses.push(response),
  N44W111: (response) => response.writeHead(500).end(),
  N32W041: (response) => response.writeHead(500).end(),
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
const directory = writeTerrainDirectory({
  'N49W101.hgt.gz': TILE,
  // Its east edge lies six cells inside N44W111.
  'neighbor.tif': encodeGeoTiff({
    columnCount: 107,
    rowCount: 100,
    originX: -111.1,
    originY: 44.6,
    cellWidth: 0.001,
    cellHeight: 0.001,
    rasterType: 'point',
    getValue: () => 800,
  }),
  'fetched/N50W101.hgt.gz': DAMAGED_TILE,
});
const server = await startTestServer({
  TERRAIN_DIRECTORY: directory,
  TERRAIN_URL_TEMPLATE: urlTemplate,
});
after(async () => {
  await server.close();
  otherHost.close();
  source.close();
  source.closeAllConnections();
});

function postLinkInTile(south, west = -101, target = server) {
  const transmitter = { lat: south + 0.5, lon: west + 0.5 };
  return target.postLink(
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

  const deliveryCases = {
    'after a redirect within the host': 40,
    'if its own compression is labelled as Content-Encoding': 41,
    'if it is compressed again as Content-Encoding': 42,
  };
  for (const [name, south] of Object.entries(deliveryCases)) {
    it(`is accepted ${name}`, async () => {
      assert.equal(
        (await postLinkInTile(south, -111)).body.profile[0].terrainM,
        800
      );
    });
  }

  it('is downloaded again if the saved file is damaged', async () => {
    assert.equal((await postLinkInTile(50)).body.profile[0].terrainM, 800);
  });

  it('is used where the sea mask has only sea', async () => {
    assert.equal((await postLinkInTile(31, -41)).body.profile[0].terrainM, 800);
  });
});

describe('a failed download', () => {
  const cases = {
    'a 500': 42,
    'a cut-off body': 43,
    'an HTML page': 44,
    'a gzip that is damaged in the middle': 46,
    'a redirect to another host': 48,
  };
  for (const [name, south] of Object.entries(cases)) {
    it(`answers 503 and leaves no file after ${name}`, async () => {
      assertError(await postLinkInTile(south), 503, /Try again/);
      assert.deepEqual(listFiles(new RegExp(`N${south}W101|\\.part`)), []);
    });
  }

  it("answers 503 for a tile that only a neighbor's margin overlaps", async () => {
    assertError(await postLinkInTile(44, -111), 503, /Try again/);
  });

  it('does not contact the host of a redirect', async () => {
    await postLinkInTile(48);
    assert.deepEqual(otherHostPaths, []);
  });

  it('leaves a sea tile at sea level after a 500', async () => {
    assert.equal((await postLinkInTile(32, -41)).body.profile[0].terrainM, 0);
  });

  it('leaves a sea tile at sea level after a 404', async () => {
    assert.equal((await postLinkInTile(30, -41)).body.profile[0].terrainM, 0);
  });

  for (const [status, south] of [
    [404, 41],
    [403, 47],
  ]) {
    it(`leaves the tile missing after a ${status}`, async () => {
      assertError(
        await postLinkInTile(south),
        422,
        new RegExp(`tile N${south}W101`)
      );
    });

    it(`is not repeated after a ${status}`, async () => {
      await postLinkInTile(south);
      await postLinkInTile(south);
      assert.equal(countRequests(`N${south}W101`), 1);
    });
  }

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

  it('answers 503 when the body stalls', async (context) => {
    const shortTimeoutServer = await startTestServer({
      TERRAIN_DIRECTORY: writeTerrainDirectory(),
      TERRAIN_URL_TEMPLATE: urlTemplate,
      TERRAIN_DOWNLOAD_TIMEOUT_MS: '100',
    });
    context.after(shortTimeoutServer.close);
    assertError(
      await postLinkInTile(45, -101, shortTimeoutServer),
      503,
      /Try again/
    );
    await waitUntil(() => /timeout/.test(shortTimeoutServer.logLines.join('')));
  });
});

describe('a slow download', () => {
  it('finishes after its request has been told to try again', async () => {
    const catalog = new TerrainCatalog();
    const downloader = new TileDownloader({
      urlTemplate,
      terrainDirectory: writeTerrainDirectory(),
      timeoutMs: 60_000,
      catalog,
      onFailure: assert.fail,
    });
    const store = new TerrainStore({ catalog, downloader, downloadWaitMs: 1 });
    const id = parseTileName('N43W111');

    await assert.rejects(
      store.downloadTiles([id], new AbortController().signal),
      /still downloading/
    );
    await waitUntil(() => heldResponses.length > 0);
    heldResponses[0].end(TILE);
    await waitUntil(() => catalog.getPlan(id).layers.length === 1);
  });
});
