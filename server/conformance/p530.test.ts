import { describe, it } from 'node:test';

import { RADIANS_PER_DEGREE } from '@ridgelink/protocol';

import { computeAverageTerrainLossDb } from '../src/propagation/p530/diffraction';
import { computeRainLossDb } from '../src/propagation/p530/rain';
import { createRainCoefficients } from '../src/propagation/p530/rain-coefficients';
import { assertClose } from '../test/propagation/assertions';
import { readVectors } from './reference-data';

const vectors = readVectors('p530');

const TOLERANCE_DB = 0.001;

function computeCaseRainDb(inputs) {
  const { freqGHz, distanceKm, rainRate001MmPerH } = inputs;
  const coefficients = createRainCoefficients(
    freqGHz,
    inputs.polarizationTiltDeg
  )(inputs.elevationDeg * RADIANS_PER_DEGREE);
  return computeRainLossDb(
    { freqGHz, distanceKm, rainRateMmH: rainRate001MmPerH },
    coefficients
  );
}

describe('P.530 officialRainCases at 0.01 % of the year', () => {
  const cases = vectors.officialRainCases.filter(
    ({ inputs }) => inputs.timePercent === 0.01
  );
  for (const { inputs, expected } of cases) {
    it(`${inputs.distanceKm} km at ${inputs.freqGHz} GHz`, () => {
      assertClose(
        computeCaseRainDb(inputs),
        expected.rainAttenuationDb,
        TOLERANCE_DB
      );
    });
  }
});

describe('P.530 generatedRainCases at 0.01 % of the year', () => {
  for (const [
    index,
    { inputs, expected },
  ] of vectors.generatedRainCases.entries()) {
    it(`case ${index}: ${inputs.distanceKm} km at ${inputs.freqGHz} GHz`, () => {
      assertClose(
        computeCaseRainDb(inputs),
        expected.rainAttenuation001Db,
        TOLERANCE_DB
      );
    });
  }
});

describe('P.530 generatedDiffractionCases', () => {
  for (const { inputs, expected } of vectors.generatedDiffractionCases) {
    it(`clearance ${inputs.clearanceM} m at ${inputs.freqGHz} GHz`, () => {
      const nu = (-Math.SQRT2 * inputs.clearanceM) / expected.fresnelRadiusM;
      assertClose(
        computeAverageTerrainLossDb(nu),
        expected.diffractionLossDb,
        TOLERANCE_DB
      );
    });
  }
});
