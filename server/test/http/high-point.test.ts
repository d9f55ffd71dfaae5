import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { computeDistanceM, highPointResponseSchema } from '@ridgelink/protocol';

import { listTerrainSamples } from '../../fixtures/exhaustive-search';
import { encodeGeoTiff } from '../../fixtures/geotiff';
import { encodeHgt } from '../../fixtures/hgt';
import { SAMPLE_TERRAIN_DIRECTORY } from '../../fixtures/requests';
import { scatterPoints } from '../../fixtures/scattered-points';
import { assertError, postJson, startTestServer } from '../support/server';
import { assertWithin, writeTerrainDirectory } from '../support/terrain';

const SAMPLE_TILE = gunzipSync(
  readFileSync(join(SAMPLE_TERRAIN_DIRECTORY, 'N37W106.hgt.gz'))
);

/** One cell of a 3 m file, off every arc-second, is 50 m above the rest. */
const PINNACLE = { lat: 44.5 - 70 * 0.000_027, lon: -100.5 + 30 * 0.000_027 };

const server = await startTestServer({
  TERRAIN_DIRECTORY: writeTerrainDirectory({
    'N37W106.hgt': SAMPLE_TILE,
    'N40W101.hgt': encodeHgt('N40W101', ({ lat }) =>
      Math.min(12_000 * (lat - 40), 6000)
    ),
    'pinnacle.tif': encodeGeoTiff({
      columnCount: 200,
      rowCount: 200,
      originX: -100.5,
      originY: 44.5,
      cellWidth: 0.000_027,
      cellHeight: 0.000_027,
      rasterType: 'point',
      getValue: (column, row) => (column === 30 && row === 70 ? 850 : 800),
    }),
  }),
});
after(server.close);

const postHighPoint = (body) => postJson(`${server.url}/high-point`, body);

async function getHighPoint(start, radiusM) {
  const { status, body } = await postHighPoint({ ...start, radiusM });
  assert.equal(status, 200, body.message);
  return highPointResponseSchema.parse(body);
}

function readSampleM({ lat, lon }) {
  const index =
    Math.round((38 - lat) * 1200) * 1201 + Math.round((lon + 106) * 1200);
  return SAMPLE_TILE.readInt16BE(2 * index);
}

describe('a high point', () => {
  it('is within its radius, and at least as high as every sample of the file there', async () => {
    const starts = scatterPoints({ lat: 37.5, lon: -105.5 }, 30_000, 12, 1);
    for (const [index, start] of starts.entries()) {
      const radiusM = 100 * 1.5 ** index;
      const highPoint = await getHighPoint(start, radiusM);
      const highestM = listTerrainSamples(start, radiusM)
        .map(readSampleM)
        .reduce((a, b) => Math.max(a, b));
      assert.ok(highPoint.groundElevationM >= highestM - 0.01, `${radiusM} m`);
      assert.ok(computeDistanceM(start, highPoint) <= radiusM + 0.02);
    }
  });

  it('is on the rim of a slope', async () => {
    // The slope rises 12,000 m in a degree of 111,195 m.
    const { groundElevationM, startElevationM } = await getHighPoint(
      { lat: 40.25, lon: -100.5 },
      500
    );
    assert.equal(startElevationM, 3000);
    assertWithin(groundElevationM, 3053.96, 0.05);
  });

  it('is the nearest point of a plateau', async () => {
    const highPoint = await getHighPoint({ lat: 40.495, lon: -100.5 }, 3000);
    assertWithin(computeDistanceM(highPoint, { lat: 40.5, lon: -100.5 }), 0, 1);
  });

  it('is the start itself on level ground', async () => {
    const start = { lat: 40.712_345_678, lon: -100.5 };
    assert.deepEqual(await getHighPoint(start, 1000), {
      ...start,
      groundElevationM: 6000,
      startElevationM: 6000,
    });
  });

  it('is found between arc-seconds in a fine file, whose edge is within the radius', async () => {
    const highPoint = await getHighPoint({ lat: 44.499, lon: -100.499 }, 300);
    assertWithin(computeDistanceM(highPoint, PINNACLE), 0, 0.1);
  });

  for (const start of [
    { lat: 90, lon: 0 },
    { lat: 40, lon: 180 },
  ]) {
    it(`is at sea level around ${start.lat}, ${start.lon}`, async () => {
      assert.equal((await getHighPoint(start, 20_000)).groundElevationM, 0);
    });
  }

  it('is refused where the start has no terrain', async () => {
    assertError(
      await postHighPoint({ lat: 46.5, lon: 8.5, radiusM: 100 }),
      422,
      /N46E008/
    );
  });

  it('is refused beyond 20 km', async () => {
    assertError(
      await postHighPoint({ lat: 37.5, lon: -105.5, radiusM: 20_001 }),
      400,
      /radiusM must be at most 20,000/
    );
  });
});
