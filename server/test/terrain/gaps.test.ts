import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { encodeHgt } from '../../fixtures/hgt';
import {
  assertLevel,
  assertMissing,
  EAST_POINT,
  encodeCrop,
  PLATEAU_TILE,
  VOID,
  WEST_POINT,
} from '../support/profiles';
import { assertWithin, openTerrain } from '../support/terrain';

describe('overlapping files', () => {
  it('take the finest data, whatever the order of their names', async () => {
    const terrain = await openTerrain({
      'N37W106.hgt': PLATEAU_TILE,
      'z.tif': encodeCrop(() => 2010),
    });
    const { elevationsM } = await terrain.sampleProfile(WEST_POINT, EAST_POINT);
    assert.deepEqual(
      [
        elevationsM[0],
        elevationsM[elevationsM.length >> 1],
        elevationsM.at(-1),
      ],
      [2000, 2010, 2000]
    );
  });

  it('fill a void of the finer file from the coarser one', async () => {
    const terrain = await openTerrain({
      'N37W106.hgt': PLATEAU_TILE,
      'crop.tif': encodeCrop((column) =>
        Math.abs(column - 50) < 5 ? NaN : 2010
      ),
    });
    assert.equal(await terrain.getElevationM({ lat: 37.5, lon: -105.5 }), 2000);
  });

  it('interpolate a small void of the finer file over a large void of the coarser one', async () => {
    const terrain = await openTerrain({
      'N37W106.hgt': encodeHgt('N37W106', ({ lat }) =>
        lat > 37.4 ? VOID : 2000
      ),
      'crop.tif': encodeCrop((column) =>
        Math.abs(column - 50) < 5 ? NaN : 2010
      ),
    });
    assert.equal(await terrain.getElevationM({ lat: 37.5, lon: -105.5 }), 2010);
  });

  it('leave no gap between adjacent files', async () => {
    const terrain = await openTerrain({
      'west.tif': encodeCrop(() => 2010),
      'east.tif': encodeCrop(() => 2010, { originX: -105.5 + 51 / 3600 }),
    });
    assertLevel(
      await terrain.sampleProfile(
        { lat: 37.5, lon: -105.487 },
        { lat: 37.5, lon: -105.485 }
      ),
      2010
    );
  });
});

describe('voids, sea and missing land', () => {
  const createVoidTile = (halfWidthDeg) =>
    encodeHgt('N37W106', ({ lon }) =>
      Math.abs(lon + 105.5) < halfWidthDeg ? VOID : 1200 * (lon + 106)
    );

  it('interpolates a small void', async () => {
    const terrain = await openTerrain({ 'N37W106.hgt': createVoidTile(0.005) });
    assertWithin(
      await terrain.getElevationM({ lat: 37.5, lon: -105.5 }),
      600,
      0.01
    );
  });

  it('reports a large void as missing', async () => {
    const terrain = await openTerrain({ 'N37W106.hgt': createVoidTile(0.1) });
    assertMissing(await terrain.sampleProfile(WEST_POINT, EAST_POINT), [
      'N37W106',
    ]);
  });

  it('reports an absent land tile as missing', async () => {
    const terrain = await openTerrain({ 'N37W106.hgt': PLATEAU_TILE });
    assertMissing(
      await terrain.sampleProfile(WEST_POINT, { lat: 37.5, lon: -104.5 }),
      ['N37W105']
    );
  });

  it('takes an absent tile without land as sea', async () => {
    const terrain = await openTerrain({});
    assertLevel(
      await terrain.sampleProfile(
        { lat: 30.5, lon: -40.5 },
        { lat: 32, lon: -42 }
      ),
      0
    );
  });

  it('does not take a damaged file in a sea tile as sea', async () => {
    const terrain = await openTerrain({
      'N30W041.hgt.gz': gzipSync(PLATEAU_TILE).fill(0xff, 100, 1000),
    });
    assert.equal(await terrain.getElevationM({ lat: 30.5, lon: -40.5 }), NaN);
  });

  it('keeps the sign of land below sea level', async () => {
    const terrain = await openTerrain({
      'N31E035.hgt': encodeHgt('N31E035', () => -415),
    });
    assert.equal(await terrain.getElevationM({ lat: 31.5, lon: 35.5 }), -415);
  });
});
