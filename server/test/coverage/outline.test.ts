import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { computeDistanceM, getCellCenter } from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { createDiscArea } from '../../src/coverage/grid';
import { serializeOutline } from '../../src/coverage/serialize-areas';
import { isInPolygon } from '../support/polygons';
import { assertWithin } from '../support/terrain';

const CENTER = { lat: 45, lon: 10 };
const RANGE_M = 10_000;

/** Traces the cells in range whose `getRxDbm(distanceM, cellIndex)` is at least 0. */
function traceOutline(size, getRxDbm) {
  const area = createDiscArea(CENTER, RANGE_M, size);
  const { grid } = area;
  const rxDbmByCell = Float64Array.from({ length: size * size }, (_, index) => {
    const distanceM = computeDistanceM(CENTER, getCellCenter(grid, index));
    return distanceM > RANGE_M ? NaN : getRxDbm(distanceM, index);
  });
  const { coordinates } = JSON.parse(
    serializeOutline({ area, rxDbmByCell, sensitivityDbm: 0 })
  );
  return { grid, rxDbmByCell, polygons: coordinates };
}

/** Positive for a counterclockwise ring. */
function computeSignedArea(ring) {
  return ring
    .slice(1)
    .reduce(
      (sum, [x, y], index) => sum + ring[index][0] * y - x * ring[index][1],
      0
    );
}

function assertCircle(ring, radiusM, toleranceM) {
  for (const [lon, lat] of ring)
    assertWithin(computeDistanceM(CENTER, { lat, lon }), radiusM, toleranceM);
}

describe('the outline', () => {
  it('holds each covered cell centre in exactly one polygon, and no other centre', () => {
    const size = 14;
    const values = fc.array(
      fc.constantFrom(-40, -3, -0.01, 0, 0.01, 3, 40, NaN),
      {
        minLength: size * size,
        maxLength: size * size,
      }
    );
    fc.assert(
      fc.property(values, (rxDbms) => {
        const { grid, rxDbmByCell, polygons } = traceOutline(
          size,
          (_, index) => rxDbms[index]
        );
        rxDbmByCell.forEach((rxDbm, index) => {
          const containing = polygons.filter((polygon) =>
            isInPolygon(getCellCenter(grid, index), polygon)
          );
          assert.equal(containing.length, rxDbm >= 0 ? 1 : 0);
        });
      }),
      { seed: 1 }
    );
  });

  it('follows a smooth threshold within a sixth of a cell', () => {
    const { polygons } = traceOutline(
      100,
      (distanceM) => (6000 - distanceM) / 1000
    );
    assertCircle(polygons[0][0], 6000, 200 / 6);
  });

  it('follows the range circle within a sixth of a cell when everything is covered', () => {
    assertCircle(traceOutline(100, () => 50).polygons[0][0], RANGE_M, 200 / 6);
  });

  it('needs fewer vertices than a circle crosses cells', () => {
    assert.ok(traceOutline(100, () => 50).polygons[0][0].length < 200);
  });

  it('winds exterior rings counterclockwise and holes clockwise', () => {
    const [rings] = traceOutline(40, (distanceM) => distanceM - 5000).polygons;
    assert.deepEqual(
      rings.map((ring) => Math.sign(computeSignedArea(ring))),
      [1, -1]
    );
  });

  it('keeps an island inside a hole as a polygon with its own hole', () => {
    const { polygons } = traceOutline(60, (distanceM) =>
      Math.floor(distanceM / 2600) % 2 ? 5 : -5
    );
    assert.deepEqual(
      polygons.map((rings) => rings.length),
      [2, 2]
    );
  });
});
