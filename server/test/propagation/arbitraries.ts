import {
  AREA_TYPES,
  clampToRange,
  CLUTTER_TYPES,
  GROUND_TYPES,
  LIMITS,
  MODEL_BANDS_MHZ,
  POLARIZATIONS,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { buildPath } from './paths';

const BAND_LIMITED_MODELS = ['itm', 'p1812'];

/** Uniform in the logarithm, and often at either limit. */
export function generateLogUniform({ min, max }) {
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
export function generateTerrain(maxSlope) {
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

export const SEA = { baseM: 0, waves: [], floorM: 0 };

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

export function generateParameters(model) {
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

export function computeElevationM({ waves, baseM, floorM }, distanceM) {
  const elevationM = waves.reduce(
    (sumM, { scaleM, slope, phaseRad }) =>
      sumM + slope * scaleM * Math.sin(distanceM / scaleM + phaseRad),
    baseM
  );
  return clampToRange(elevationM, { min: floorM, max: 8850 });
}

export function buildTerrainPath({ terrain, ...geometry }) {
  return buildPath({
    ...geometry,
    getElevationM: (distanceM) => computeElevationM(terrain, distanceM),
  });
}

export function assertForAllPaths(model, assertProperty, runCount = 500) {
  fc.assert(
    fc.property(
      geometryArbitrary,
      generateParameters(model),
      (geometry, parameters) => {
        assertProperty(buildTerrainPath(geometry), parameters);
      }
    ),
    { seed: 1, numRuns: runCount }
  );
}
