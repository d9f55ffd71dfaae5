import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  createRasterGrid,
  getCellCenter,
  linksRequestSchema,
  linksResponseSchema,
  listLinkPairs,
  rasterSchema,
  sweepRequestSchema,
} from '../src';

const transmitter = {
  lat: 37.5,
  lon: -105,
  heightM: 15,
  heightRef: 'AGL',
  freqMHz: 450,
  powerDbm: 37,
  txGainDbi: 3,
  rangeM: 10_000,
};
const receiver = {
  altitudeM: 2,
  altitudeRef: 'AGL',
  rxGainDbi: 0,
  sensitivityDbm: -110,
};
const model = { model: 'itm' };

function listIssuePaths(schema, value) {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.map(({ path }) => path.join('.'));
}

describe('raster', () => {
  const raster = {
    south: 37,
    west: -105,
    cellSizeDeg: { lat: 0.1, lon: 0.1 },
    rowCount: 1,
    columnCount: 2,
  };

  it('accepts numbers and nulls', () => {
    const value = { ...raster, rxDbm: [-90.1, null] };
    assert.deepEqual(listIssuePaths(rasterSchema, value), []);
  });

  for (const rxDbm of [[-90], [-90, '-91'], undefined]) {
    it(`rejects the values ${JSON.stringify(rxDbm)}`, () => {
      const paths = listIssuePaths(rasterSchema, { ...raster, rxDbm });
      assert.deepEqual([...new Set(paths)], ['rxDbm']);
    });
  }

  it('continues a grid across the antimeridian', () => {
    const bounds = { south: 0, north: 8, west: 176, east: -176 };
    const grid = createRasterGrid(bounds, 8);
    assert.deepEqual(getCellCenter(grid, 15), { lat: 1.5, lon: -176.5 });
  });

  it('rejects bounds without an area', () => {
    const bounds = { south: 38, north: 37, west: -105, east: -105 };
    const request = { transmitter, receiver, model, bounds };
    assert.deepEqual(listIssuePaths(sweepRequestSchema, request), [
      'bounds.north',
      'bounds.east',
    ]);
  });
});

describe('links', () => {
  function createRequest(transmitterCount, receiverCount) {
    return {
      transmitters: Array(transmitterCount).fill({ transmitter, model }),
      receivers: Array(receiverCount).fill({ lat: 37, lon: -105 }),
      receiver,
    };
  }

  it('pairs each transmitter with each receiver by default', () => {
    assert.equal(
      listLinkPairs(createRequest(2, 2)).join(' '),
      '0,0 0,1 1,0 1,1'
    );
  });

  it('rejects more than 10,000 implied pairs', () => {
    const paths = listIssuePaths(linksRequestSchema, createRequest(101, 100));
    assert.deepEqual(paths, ['receivers']);
  });

  it('rejects a pair that names no receiver', () => {
    const request = { ...createRequest(2, 1), pairs: [[0, 1]] };
    assert.deepEqual(listIssuePaths(linksRequestSchema, request), ['pairs.0']);
  });

  it('requires a receiver for each point', () => {
    const request = { ...createRequest(1, 1), receiver: undefined };
    assert.deepEqual(listIssuePaths(linksRequestSchema, request), ['receiver']);
  });

  it('accepts budgets and causes together', () => {
    const results = [
      { rxDbm: -90, losses: [{ name: 'Free-space loss', db: 130 }] },
      { cause: 'too-close', message: 'Move it.' },
    ];
    assert.deepEqual(listIssuePaths(linksResponseSchema, { results }), []);
  });

  for (const result of [null, {}, { rxDbm: -90 }, { rxDbm: null }]) {
    it(`rejects the result ${JSON.stringify(result)}`, () => {
      const paths = listIssuePaths(linksResponseSchema, { results: [result] });
      assert.deepEqual(paths, ['results']);
    });
  }
});
