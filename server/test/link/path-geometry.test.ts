import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import {
  classifyPath,
  createProfileSamples,
} from '../../src/link/path-geometry';

function createSamples(
  elevationsM,
  distanceM,
  txHeightM,
  rxHeightM = txHeightM
) {
  const ground = elevationsM.map((terrainM, index) => ({
    dM: (distanceM * index) / (elevationsM.length - 1),
    terrainM,
  }));
  return createProfileSamples(ground, { txHeightM, rxHeightM }, 450);
}

function classifyTerrain(elevationsM, distanceM, heightM) {
  return classifyPath(createSamples(elevationsM, distanceM, heightM));
}

// The earth's bulge at mid-path is 1.5 m over 10 km and 147 m over 100 km.
describe('classifyPath', () => {
  const distancesM = fc.integer({ min: 1000, max: 300_000 });

  it('is los across a valley, even with both antennas on the ground', () => {
    assert.equal(
      classifyTerrain([500.123, 300, 0, 300, 400.456], 100_000, 0),
      'los'
    );
  });

  it('is terrain behind a hill', () => {
    assert.equal(classifyTerrain([0, 0, 50, 0, 0], 10_000, 10), 'terrain');
  });

  it('is horizon behind a hill if the bulge alone would block the ray', () => {
    assert.equal(classifyTerrain([0, 0, 50, 0, 0], 100_000, 10), 'horizon');
  });

  it('is terrain behind a ridge that stands over twice the bulge above the ray', () => {
    assert.equal(classifyTerrain([0, 0, 160, 0, 0], 100_000, 10), 'terrain');
  });

  it('is terrain behind an obstacle on clear ground', () => {
    const samples = createSamples([0, 0, 0], 10_000, 10);
    samples[1] = { ...samples[1], obstacleM: 20 };
    assert.equal(classifyPath(samples), 'terrain');
  });

  it('is never terrain over an even plain, of any height and slope', () => {
    fc.assert(
      fc.property(
        fc.nat(3000),
        fc.integer({ min: -5, max: 5 }),
        distancesM,
        fc.integer({ min: 1, max: 100 }),
        (startM, stepM, distanceM, heightM) => {
          const elevationsM = Array.from(
            { length: 101 },
            (_, index) => startM + stepM * index
          );
          assert.notEqual(
            classifyTerrain(elevationsM, distanceM, heightM),
            'terrain'
          );
        }
      ),
      { seed: 4 }
    );
  });

  it('is terrain for any ridge that stands over twice the largest bulge above the ray', () => {
    fc.assert(
      fc.property(
        distancesM,
        fc.integer({ min: 1, max: 99 }),
        fc.integer({ min: 1, max: 1000 }),
        (distanceM, ridgeIndex, extraM) => {
          // d² / (8 · k · R)
          const maxBulgeM = distanceM ** 2 / 67_957_333;
          const elevationsM = Array(101).fill(0);
          elevationsM[ridgeIndex] = 2 + 2 * maxBulgeM + extraM;
          assert.equal(classifyTerrain(elevationsM, distanceM, 2), 'terrain');
        }
      ),
      { seed: 4 }
    );
  });

  it('is horizon on a high plateau', () => {
    assert.equal(
      classifyTerrain([3000, 3000, 3000, 3000, 3000], 100_000, 10),
      'horizon'
    );
  });

  it('is terrain behind a hill that rises from a valley deeper than the bulge', () => {
    assert.equal(
      classifyTerrain([500.1, 0, 600, 0, 500.7], 100_000, 0),
      'terrain'
    );
  });
});

describe('createProfileSamples', () => {
  it('resolves a 0.1 m rise of one antenna in the sample beside the other', () => {
    const [lowM, highM] = [10, 10.1].map(
      (txHeightM) =>
        createSamples(Array(401).fill(0), 36_000, txHeightM, 2)[399].losM
    );
    assert.ok(highM > lowM);
  });
});
