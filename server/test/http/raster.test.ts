import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import {
  computeDistanceM,
  getCellCenter,
  MODEL_IDS,
  rasterResponseSchema,
} from '@ridgelink/protocol';

import {
  createCoverageRequest,
  createLinkRequest,
  DEMONSTRATION_SITE,
} from '../../fixtures/requests';
import { assertError, startTestServer } from '../support/server';
import { assertWithin } from '../support/terrain';

/** About 900 m square, 18 km from the site. */
const WINDOW = { south: 37.47, north: 37.478, west: -105.37, east: -105.36 };

const server = await startTestServer();
after(server.close);

function postSweep(fields, overrides) {
  return server.postCoverage({
    ...createCoverageRequest(overrides),
    ...fields,
  });
}

async function getRaster(fields, overrides) {
  const { status, body } = await postSweep(
    { format: 'raster', ...fields },
    overrides
  );
  assert.equal(status, 200, body.message);
  return rasterResponseSchema.parse(body).raster;
}

describe('a raster', () => {
  it('replaces gridCells', async () => {
    assert.equal(
      (await postSweep({ format: 'raster' })).body.gridCells,
      undefined
    );
  });

  it('holds the values of gridCells in their cells, rounded down to 0.1 dB', async () => {
    const { gridCells } = (await postSweep({})).body;
    const raster = await getRaster({});
    const rasterCells = raster.rxDbm
      .map((rxDbm, index) => ({ ...getCellCenter(raster, index), rxDbm }))
      .filter(({ rxDbm }) => rxDbm !== null);
    assert.equal(rasterCells.length, gridCells.length);
    rasterCells.forEach((cell, index) => {
      assertWithin(computeDistanceM(cell, gridCells[index]), 0, 0.001);
      const hundredths = Math.round(gridCells[index].rxDbm * 100);
      assert.equal(cell.rxDbm, Math.floor(hundredths / 10) / 10);
    });
  });

  it('has gridSize rows and columns', async () => {
    const { rowCount, columnCount } = await getRaster({ gridSize: 9 });
    assert.deepEqual([rowCount, columnCount], [9, 9]);
  });

  it('fills its bounds, wherever the transmitter is', async () => {
    for (const transmitter of [
      DEMONSTRATION_SITE,
      { lat: 37.4, lon: -105.3 },
    ]) {
      const { south, west, cellSizeDeg } = await getRaster(
        { bounds: WINDOW, gridSize: 10 },
        { transmitter }
      );
      assert.deepEqual([south, west], [WINDOW.south, WINDOW.west]);
      assertWithin(cellSizeDeg.lat, 0.0008, 1e-12);
      assertWithin(cellSizeDeg.lon, 0.001, 1e-12);
    }
  });

  it('is null exactly beyond the range', async () => {
    const bounds = { south: 37.2, north: 37.7, west: -105.6, east: -105.1 };
    const raster = await getRaster({ bounds });
    raster.rxDbm.forEach((rxDbm, index) => {
      const center = getCellCenter(raster, index);
      const distanceM = computeDistanceM(DEMONSTRATION_SITE, center);
      assert.equal(rxDbm === null, distanceM > 24_140);
    });
  });

  it('is all null in a window beyond the range', async () => {
    const bounds = { south: 45, north: 46, west: 8, east: 9 };
    assert.deepEqual(
      new Set((await getRaster({ bounds })).rxDbm),
      new Set([null])
    );
  });

  it('continues across the 180° meridian', async () => {
    const { rxDbm } = await getRaster(
      { bounds: { south: 40.45, north: 40.55, west: 179.9, east: -179.9 } },
      { transmitter: { lat: 40.5, lon: -179.99 } }
    );
    assert.ok(!rxDbm.includes(null));
  });
});

describe('the cells of a small window', () => {
  for (const model of MODEL_IDS) {
    it(`are within 0.5 dB of the ${model} links to their centres, 9 times in 10`, async () => {
      const overrides = { model: { model } };
      const raster = await getRaster(
        { bounds: WINDOW, gridSize: 100 },
        overrides
      );
      const errorsDb = [];
      for (let index = 0; index < raster.rxDbm.length; index += 251) {
        const center = getCellCenter(raster, index);
        const link = await server.postLink(
          createLinkRequest(center, overrides)
        );
        errorsDb.push(Math.abs(link.body.rxDbm - raster.rxDbm[index]));
      }
      const closeCount = errorsDb.filter((errorDb) => errorDb <= 0.5).length;
      assert.ok(closeCount >= 0.9 * errorsDb.length, errorsDb.join());
    });
  }
});

describe('a malformed raster request answers 400', () => {
  const cases = [
    [{ gridSize: 501 }, /^gridSize must be at most 500/],
    [{ gridSize: 8.5 }, /^gridSize must be a whole number/],
    [{ format: 'png' }, /^format must be one of/],
    [
      { bounds: { ...WINDOW, north: 37 } },
      /^bounds\.north must be .* north of south/,
    ],
    [
      { bounds: { ...WINDOW, east: WINDOW.west } },
      /^bounds\.east must be .* east of west/,
    ],
  ];
  for (const [fields, messagePattern] of cases) {
    it(JSON.stringify(fields), async () =>
      assertError(await postSweep(fields), 400, messagePattern)
    );
  }
});
