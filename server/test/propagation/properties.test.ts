import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  AREA_TYPES,
  clampToRange,
  CLUTTER_TYPES,
  GROUND_TYPES,
  LIMITS,
  MODEL_BANDS_MHZ,
  MODEL_IDS,
  POLARIZATIONS,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { assertAtLeast, assertClose } from './assertions';
import { buildPath, computeLoss, reversePath } from './paths';

const RUN = { seed: 1, numRuns: 500 };
const BAND_LIMITED_MODELS = ['itm', 'p1812'];

/** Uniform in the logarithm, and often at either limit. */
function generateLogUniform({ min, max }) {
  return fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom(min, max) },
    {
      weight: 6,
      arbitrary: fc
        .noBias(fc.integer({ min: 0, max: 1e6 }))
        .map((step) =>
          clampToRange(min * (max / min) ** (step / 1e6), { min, max })
        ),
    }
  );
}

/** A sum of sinusoids whose amplitudes are up to `maxSlope` times their wavelengths over 2π. */
function generateTerrain(maxSlope) {
  const wave = fc.record({
    scaleM: generateLogUniform({ min: 30, max: 3000 }),
    slope: generateLogUniform({ min: maxSlope / 10, max: maxSlope }),
    phaseRad: fc.integer({ min: 0, max: 628 }).map((step) => step / 100),
  });
  return fc.record({
    baseM: fc.integer({ min: -400, max: 7000 }),
    waves: fc.array(wave, { minLength: 1, maxLength: 5 }),
    floorM: fc.constantFrom(-430, 0),
  });
}

const SEA = { baseM: 0, waves: [], floorM: 0 };

const heightArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constant(0) },
  {
    weight: 8,
    arbitrary: generateLogUniform({ min: 0.01, max: LIMITS.heightM.max }),
  }
);

const geometryArbitrary = fc.record({
  distanceM: generateLogUniform({ min: 1, max: 1_000_000 }),
  txHeightM: heightArbitrary,
  rxHeightM: heightArbitrary,
  centerLatDeg: fc.integer(LIMITS.lat),
  terrain: fc.oneof(
    fc.constant(SEA),
    generateTerrain(0.005),
    generateTerrain(0.7)
  ),
});

function generateParameters(model) {
  return fc.record({
    freqMHz: generateLogUniform(
      BAND_LIMITED_MODELS.includes(model)
        ? MODEL_BANDS_MHZ[model]
        : LIMITS.freqMHz
    ),
    polarization: fc.constantFrom(...POLARIZATIONS),
    groundType: fc.constantFrom(...GROUND_TYPES),
    clutter: fc.constantFrom(...CLUTTER_TYPES),
    areaType: fc.constantFrom(...AREA_TYPES),
    rainRateMmH: fc.integer(LIMITS.rainRateMmH),
  });
}

function buildTerrainPath({ terrain, ...geometry }) {
  const getElevationM = (distanceM) => {
    const elevationM = terrain.waves.reduce(
      (sumM, { scaleM, slope, phaseRad }) =>
        sumM + slope * scaleM * Math.sin(distanceM / scaleM + phaseRad),
      terrain.baseM
    );
    return clampToRange(elevationM, { min: terrain.floorM, max: 8850 });
  };
  return buildPath({ ...geometry, getElevationM });
}

function assertForAllPaths(model, assertProperty) {
  fc.assert(
    fc.property(
      geometryArbitrary,
      generateParameters(model),
      (geometry, parameters) => {
        assertProperty(buildTerrainPath(geometry), parameters);
      }
    ),
    RUN
  );
}

for (const model of MODEL_IDS) {
  describe(`${model} over the whole input range`, () => {
    it('gives finite rows', () => {
      assertForAllPaths(model, (path, parameters) => {
        for (const { name, db } of computeLoss(model, path, parameters)
          .losses) {
          assert.ok(Number.isFinite(db), `${name} is ${db}`);
        }
      });
    });

    it('gains at most the 6 dB of a perfect reflection over free space', () => {
      assertForAllPaths(model, (path, parameters) => {
        assertAtLeast(computeLoss(model, path, parameters).excessDb, -6.03);
      });
    });

    it('leaves the profile unchanged', () => {
      assertForAllPaths(model, (path, parameters) => {
        const expectedM = path.profile.elevationsM.slice();
        computeLoss(model, path, parameters);
        assert.deepEqual(path.profile.elevationsM, expectedM);
      });
    });

    it('gives the same rows after another path has used its buffers', () => {
      const otherPath = buildPath({
        distanceM: 50_000,
        getElevationM: (distanceM) => 500 * Math.sin(distanceM / 700),
      });
      assertForAllPaths(model, (path, parameters) => {
        const { losses } = computeLoss(model, path, parameters);
        computeLoss(model, otherPath, parameters);
        assert.deepEqual(computeLoss(model, path, parameters).losses, losses);
      });
    });
  });
}

describe('with the ends swapped', () => {
  for (const model of ['basic', 'deygout', 'hata', 'p1812', 'p530']) {
    it(`${model} gives the same loss within 0.5 dB`, () => {
      assertForAllPaths(model, (path, parameters) => {
        assertClose(
          computeLoss(model, reversePath(path), parameters).totalDb,
          computeLoss(model, path, parameters).totalDb,
          0.5
        );
      });
    });
  }
});
