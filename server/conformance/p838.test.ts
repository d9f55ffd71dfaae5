import { describe, it } from 'node:test';

import { RADIANS_PER_DEGREE } from '@ridgelink/protocol';

import { createRainCoefficients } from '../src/propagation/p530/rain-coefficients';
import { assertClose } from '../test/propagation/assertions';
import { readVectors } from './reference-data';

const vectors = readVectors('p838');

for (const group of ['officialCases', 'generatedCases']) {
  describe(`P.838 ${group}`, () => {
    for (const [index, { inputs, expected }] of vectors[group].entries()) {
      it(`case ${index} at ${inputs.freqGHz} GHz`, () => {
        const { k, alpha } = createRainCoefficients(
          inputs.freqGHz,
          inputs.polarizationTiltDeg
        )(inputs.elevationDeg * RADIANS_PER_DEGREE);
        const specificAttenuationDbPerKm = k * inputs.rainRateMmPerH ** alpha;
        for (const [key, value] of Object.entries({
          k,
          alpha,
          specificAttenuationDbPerKm,
        })) {
          assertClose(value, expected[key], 1e-6 * expected[key], key);
        }
      });
    }
  });
}

describe('P.838 table 5', () => {
  for (const row of vectors.publishedTable) {
    it(`${row.freqGHz} GHz`, () => {
      const horizontal = createRainCoefficients(row.freqGHz, 0)(0);
      const vertical = createRainCoefficients(row.freqGHz, 90)(0);
      assertClose(horizontal.k, row.kH, 0.002 * row.kH, 'kH');
      assertClose(vertical.k, row.kV, 0.002 * row.kV, 'kV');
      assertClose(horizontal.alpha, row.alphaH, 0.0001, 'alphaH');
      assertClose(vertical.alpha, row.alphaV, 0.0001, 'alphaV');
    });
  }
});
