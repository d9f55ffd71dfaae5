import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { encodeGeoTiff } from '../../fixtures/geotiff';
import { encodeHgt } from '../../fixtures/hgt';
import {
  createCoverageRequest,
  createLinkRequest,
} from '../../fixtures/requests';
import { assertError, startTestServer } from '../support/server';
import { writeTerrainDirectory } from '../support/terrain';

const VOID = -32768;
const PLATEAU_TILE = encodeHgt('N40W101', () => 800);

const encodeLevelCrop = (elevationM) =>
  encodeGeoTiff({
    columnCount: 31,
    rowCount: 31,
    originX: -100.6,
    originY: 38.7,
    cellWidth: 0.001,
    cellHeight: 0.001,
    rasterType: 'point',
    getValue: () => elevationM,
  });

// The cache holds two tiles of 2.9 MB.
const server = await startTestServer({
  TERRAIN_CACHE_MB: '6',
  COVERAGE_GRID_SIZE: '32',
  TERRAIN_DIRECTORY: writeTerrainDirectory({
    'N40W103.hgt': PLATEAU_TILE,
    'N40W102.hgt': PLATEAU_TILE,
    'N40W101.hgt': PLATEAU_TILE,
    'N42W101.hgt': encodeHgt('N42W101', ({ lat }) =>
      Math.abs(lat - 42.55) < 0.003 ? VOID : 800
    ),
    'N44W101.hgt': encodeHgt('N44W101', ({ lat }) =>
      lat > 44.6001 ? VOID : 800
    ),
    'N46W101.hgt.gz': gzipSync(PLATEAU_TILE).fill(0xff, 100, 1000),
    'N48W101.hgt': PLATEAU_TILE.subarray(0, 100),
    'a.tif': encodeLevelCrop(800),
    'b.tif': encodeLevelCrop(900),
    'N31E035.hgt': encodeHgt('N31E035', () => -415),
  }),
});
after(server.close);

/** A link 0.15° northward. */
function postLinkFrom(lat, lon, transmitter = {}) {
  return server.postLink(
    createLinkRequest(
      { lat: lat + 0.15, lon },
      { transmitter: { lat, lon, ...transmitter } }
    )
  );
}

const postCoverage = (transmitter) =>
  server.postCoverage(createCoverageRequest({ transmitter }));

describe('voids', () => {
  it('do not move the loss if they are small', async () => {
    const overVoid = await postLinkFrom(42.5, -100.5);
    const overPlateau = await postLinkFrom(40.5, -100.5);
    assert.deepEqual(overVoid.body.losses, overPlateau.body.losses);
  });

  it('refuse a link if they are large, and say where', async () => {
    assertError(
      await postLinkFrom(44.5, -100.5),
      422,
      /void.* at 44\.600, -100\.500 in tile N44W101/
    );
  });

  it('end the radials of a sweep if they are large', async () => {
    // The void begins 0.1° to the north.
    const { body } = await postCoverage({
      lat: 44.5,
      lon: -100.5,
      rangeM: 25_000,
    });
    const northLat = Math.max(...body.gridCells.map(({ lat }) => lat));
    assert.ok(Math.abs(northLat - 44.6) < body.cellSizeDeg.lat, `${northLat}`);
    assert.match(body.warnings.at(-1), /tile N44W101/);
  });
});

describe('land below sea level', () => {
  it('puts an antenna at sea level above the ground', async () => {
    const { body } = await postLinkFrom(31.5, 35.5, {
      heightM: 0,
      heightRef: 'AMSL',
    });
    assert.deepEqual(
      [body.profile[0].terrainM, body.profile[0].losM],
      [-415, 0]
    );
  });
});

describe('an unreadable file', () => {
  it('is logged at start-up if its header is bad', () => {
    assert.match(
      server.logLines.join(''),
      /N48W101\.hgt: 100 bytes is not the size/
    );
  });

  it('is logged and counts as missing if its samples are bad', async () => {
    assertError(
      await postLinkFrom(46.5, -100.5),
      422,
      /cannot read .*N46W101\.hgt\.gz/
    );
    assert.match(
      server.logLines.join(''),
      /Skipped terrain file .*N46W101\.hgt\.gz: \w/
    );
  });
});

describe('files that disagree', () => {
  it('are named when they leave a transmitter without terrain', async () => {
    assertError(
      await postCoverage({ lat: 38.69, lon: -100.59, rangeM: 1000 }),
      422,
      /a\.tif and b\.tif disagree/
    );
  });
});

describe('a small cache', () => {
  it('serves concurrent links over more tiles than it holds', async () => {
    const lons = [-102.5, -101.5, -100.5, -102.5, -101.5, -100.5];
    const responses = await Promise.all(
      lons.map((lon) => postLinkFrom(40.5, lon))
    );
    assert.deepEqual(
      new Set(responses.map(({ body }) => body.profile[9].terrainM)),
      new Set([800])
    );
  });

  it('refuses a sweep that does not fit, and names the largest range', async () => {
    // Both neighbouring tiles begin 0.5°, or 42.28 km, from the transmitter.
    const response = await postCoverage({
      lat: 40.5,
      lon: -101.5,
      rangeM: 50_000,
    });
    assertError(response, 422, /memory.*26\.2 mi \(42\.2 km\)/);
  });

  it('refuses a link that does not fit', async () => {
    const request = createLinkRequest(
      { lat: 40.5, lon: -100.5 },
      { transmitter: { lat: 40.5, lon: -102.5 } }
    );
    assertError(await server.postLink(request), 422, /memory/);
  });
});
