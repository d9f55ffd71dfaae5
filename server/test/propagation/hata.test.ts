import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import { generateLogUniform, generateParameters } from './arbitraries';
import { assertAtLeast, assertClose } from './assertions';
import { buildPath, computeLoss, createRidges, reversePath } from './paths';

const TEXTBOOK = { distanceM: 2000, txHeightM: 30, rxHeightM: 1 };

function computeAreaDb(model, freqMHz, areaType) {
  return computeLoss(model, buildPath(TEXTBOOK), { freqMHz, areaType }).totalDb;
}

describe('Hata at 2 km, 30 m and 1 m over flat ground', () => {
  // At 869 MHz the suburban correction is 9.85 dB and the open-area correction 28.36 dB.
  const expectedDb = {
    urban: 137.88,
    suburban: 128.03,
    rural: 114.52,
    open: 109.52,
  };
  for (const [areaType, lossDb] of Object.entries(expectedDb)) {
    it(`is ${lossDb} dB in ${areaType} areas at 869 MHz`, () => {
      assertClose(computeAreaDb('hata', 869, areaType), lossDb, 0.01);
    });
  }
});

describe('COST-231 at 2 km, 30 m and 1 m over flat ground', () => {
  // At 2,114 MHz the open-area correction is 32.84 dB.
  const expectedDb = {
    urban: 153.64,
    suburban: 150.64,
    rural: 122.8,
    open: 117.8,
  };
  for (const [areaType, lossDb] of Object.entries(expectedDb)) {
    it(`is ${lossDb} dB in ${areaType} areas at 2,114 MHz`, () => {
      assertClose(computeAreaDb('cost231', 2114, areaType), lossDb, 0.01);
    });
  }
});

for (const model of ['hata', 'cost231']) {
  describe(model, () => {
    it('is never below free space', () => {
      const path = buildPath({
        distanceM: 1000,
        txHeightM: 200,
        rxHeightM: 10,
      });
      assert.equal(
        computeLoss(model, path, { freqMHz: 1500, areaType: 'open' }).excessDb,
        0
      );
    });

    it('costs 20·log10(30/h) more for a base station at h below 30 m, as Report ITU-R SM.2028 does', () => {
      const lowPath = buildPath({ ...TEXTBOOK, txHeightM: 3 });
      assertClose(
        computeLoss(model, lowPath).totalDb -
          computeLoss(model, buildPath(TEXTBOOK)).totalDb,
        20,
        1e-9
      );
    });

    it('costs 20·log10(h/10) less for a mobile at h above 10 m, as Report ITU-R SM.2028 does', () => {
      const [limitDb, highDb] = [10, 20].map(
        (rxHeightM) =>
          computeLoss(model, buildPath({ distanceM: 20_000, rxHeightM }), {
            areaType: 'urban',
          }).totalDb
      );
      assertClose(limitDb - highDb, 6.02, 0.01);
    });

    it('costs more from a lower mast, wherever the loss exceeds free space', () => {
      const heightArbitrary = generateLogUniform({ min: 0.1, max: 1000 });
      fc.assert(
        fc.property(
          generateLogUniform({ min: 100, max: 100_000 }),
          heightArbitrary,
          heightArbitrary,
          generateParameters(model),
          generateLogUniform({ min: 30, max: 6000 }),
          (distanceM, txHeightM, rxHeightM, options, freqMHz) => {
            const [lower, taller] = [txHeightM, 1.2 * txHeightM].map(
              (heightM) =>
                computeLoss(
                  model,
                  buildPath({ distanceM, txHeightM: heightM, rxHeightM }),
                  { ...options, freqMHz }
                )
            );
            fc.pre(taller.rowsDb['Excess over free space'] > 0);
            assertAtLeast(lower.totalDb - taller.totalDb, 0.001);
          }
        ),
        { seed: 1, numRuns: 500 }
      );
    });

    it('takes the higher antenna as the base station', () => {
      const path = buildPath(TEXTBOOK);
      assertClose(
        computeLoss(model, reversePath(path)).totalDb,
        computeLoss(model, path).totalDb,
        1e-9
      );
    });

    it('adds the loss of a ridge', () => {
      const path = buildPath({
        distanceM: 9000,
        getElevationM: createRidges({ atM: 4500, heightM: 200 }),
      });
      assertAtLeast(computeLoss(model, path).rowsDb['Terrain diffraction'], 25);
    });

    it('adds no terrain loss on a flat plateau beyond the horizon', () => {
      const path = buildPath({ distanceM: 60_000, getElevationM: () => 1500 });
      assertClose(
        computeLoss(model, path).rowsDb['Terrain diffraction'],
        0,
        1e-9
      );
    });

    it('gives no terrain gain across a valley', () => {
      const path = buildPath({
        distanceM: 9000,
        rxHeightM: 1,
        getElevationM: (distanceM) => Math.abs(distanceM - 4500) / 10,
      });
      assert.equal(computeLoss(model, path).rowsDb['Terrain diffraction'], 0);
    });
  });
}
