import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { computeDestination } from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { planTile } from '../../src/terrain/catalog/tile-plan';
import {
  formatTileName,
  getTileId,
  listTilesInDisc,
  parseTileName,
} from '../../src/terrain/tile';
import { getTileSurface } from '../../src/terrain/world/sea-mask';

describe('tiles', () => {
  it('parses every name that it formats', () => {
    fc.assert(
      fc.property(
        fc.nat(180 * 360 - 1),
        (id) => parseTileName(formatTileName(id)) === id
      ),
      { seed: 1 }
    );
  });

  it('names the tile south-west of the origin S01W001', () => {
    assert.equal(formatTileName(getTileId(-0.5, -0.5)), 'S01W001');
  });

  it('lists the tile of every point in a disc, at no more than its distance', () => {
    fc.assert(
      fc.property(
        fc.record({
          lat: fc.double({ min: -86, max: 86, noNaN: true }),
          lon: fc.double({ min: -180, max: 180, noNaN: true }),
        }),
        fc.integer({ min: 0, max: 359 }),
        fc.integer({ min: 1, max: 321_000 }),
        (center, bearingDeg, distanceM) => {
          const { lat, lon } = computeDestination(
            center,
            bearingDeg,
            distanceM
          );
          const tile = listTilesInDisc(center, distanceM + 1).find(
            ({ id }) => id === getTileId(lat, lon)
          );
          return tile.distanceM <= distanceM + 0.001;
        }
      ),
      { seed: 1, numRuns: 300 }
    );
  });

  it('decimates a 1/3 arc-second tile to 1 arc-second', () => {
    const stepDeg = 1 / 10_800;
    const geometry = {
      columnCount: 10_812,
      rowCount: 10_812,
      originX: -106 - 5.5 * stepDeg,
      originY: 38 + 5.5 * stepDeg,
      stepX: stepDeg,
      stepY: -stepDeg,
    };
    const plan = planTile(parseTileName('N37W106'), [
      { path: 'a.tif', format: 'geotiff', geometry, cellHeightM: 10.29 },
    ]);
    assert.equal(plan.layers[0].window.stride, 3);
  });
});

describe('the sea mask', () => {
  const landPoints = {
    Colorado: [37.5, -105.5],
    Siberia: [62, 100],
    'Lake Superior': [47.5, -87.5],
    'Taveuni, east of 180°': [-16.85, -179.95],
    'Tristan da Cunha': [-37.11, -12.28],
    Pitcairn: [-25.07, -130.1],
    Clipperton: [10.3, -109.22],
    Ponza: [40.9, 12.96],
    Bouvet: [-54.42, 3.35],
    'Lord Howe Island': [-31.55, 159.08],
    'the South Pole': [-89.9, 0],
  };
  for (const [name, [lat, lon]] of Object.entries(landPoints)) {
    it(`has land at ${name}`, () =>
      assert.notEqual(getTileSurface(getTileId(lat, lon)), 'sea'));
  }

  const seaPoints = {
    'the North Atlantic': [30.5, -40.5],
    'the Ligurian Sea': [42.5, 7.5],
    'the Pacific at 180°': [40.5, 179.5],
    'the North Pole': [89.9, 0],
  };
  for (const [name, [lat, lon]] of Object.entries(seaPoints)) {
    it(`has no land in ${name}`, () =>
      assert.equal(getTileSurface(getTileId(lat, lon)), 'sea'));
  }
});
