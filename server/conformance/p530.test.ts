import { describe, it } from 'node:test';

import { RADIANS_PER_DEGREE } from '@ridgelink/protocol';

import { computeAverageTerrainLossDb } from '../src/propagation/p530/diffraction';
import {
  computeDeepFadePercent,
  computeOccurrencePercent,
  computeWorstMonthPercent,
} from '../src/propagation/p530/multipath';
import { computeRainLossDb } from '../src/propagation/p530/rain';
import { createRainCoefficients } from '../src/propagation/p530/rain-coefficients';
import {
  computeRainPercent,
  scaleRainLossDb,
} from '../src/propagation/p530/rain-distribution';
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

function createCaseRain(inputs) {
  return {
    freqGHz: inputs.freqGHz,
    referenceLossDb: computeCaseRainDb(inputs),
  };
}

for (const group of ['officialRainCases', 'generatedRainCases']) {
  describe(`P.530 ${group}`, () => {
    for (const [index, { inputs, expected }] of vectors[group].entries()) {
      it(`case ${index}: ${inputs.distanceKm} km at ${inputs.freqGHz} GHz, ${inputs.timePercent} %`, () => {
        assertClose(
          scaleRainLossDb(createCaseRain(inputs), inputs.timePercent),
          expected.rainAttenuationDb,
          TOLERANCE_DB
        );
      });
    }
  });
}

// At 0.01 %, equation 34 differs from the official value by 0.2 %, which is 0.6 % of the time.
describe('P.530 officialRainCases, solved for the time', () => {
  for (const { inputs, expected } of vectors.officialRainCases) {
    it(`${expected.rainAttenuationDb} dB at ${inputs.freqGHz} GHz`, () => {
      assertClose(
        computeRainPercent(createCaseRain(inputs), expected.rainAttenuationDb),
        inputs.timePercent,
        inputs.timePercent * 0.006
      );
    });
  }
});

for (const [group, computePercent] of [
  ['officialDeepFadeCases', computeDeepFadePercent],
  ['officialAllFadeDepthCases', computeWorstMonthPercent],
]) {
  describe(`P.530 ${group}`, () => {
    for (const { inputs, expected } of vectors[group]) {
      it(`${inputs.fadeDepthDb} dB over ${inputs.distanceKm} km at ${inputs.freqGHz} GHz`, () => {
        const occurrencePercent = computeOccurrencePercent(
          {
            freqGHz: inputs.freqGHz,
            distanceKm: inputs.distanceKm,
            txAltitudeM: inputs.txAltitudeAmslM,
            rxAltitudeM: inputs.rxAltitudeAmslM,
            meanTerrainM: inputs.meanTerrainAmslM,
          },
          {
            geoclimaticFactor: inputs.geoclimaticFactorK,
            refractivityIncreaseN: inputs.refractivityIncrease75mN,
          }
        );
        assertClose(
          computePercent(occurrencePercent, inputs.fadeDepthDb),
          expected.worstMonthExceedancePercent,
          expected.worstMonthExceedancePercent * 1e-5
        );
      });
    }
  });
}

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
