import { describe, it } from 'node:test';

import { computeGasAttenuation } from '../src/propagation/physics/gas';
import { assertClose } from '../test/propagation/assertions';
import { readVectors } from './reference-data';

const vectors = readVectors('p676');

function assertRelativelyClose(actual, expected) {
  assertClose(actual, expected, 1e-6 * expected);
}

for (const group of ['officialCases', 'generatedCases']) {
  describe(`P.676 ${group}`, () => {
    for (const [index, { inputs, expected }] of vectors[group].entries()) {
      it(`case ${index} at ${inputs.freqGHz} GHz`, () => {
        const attenuation = computeGasAttenuation(inputs.freqGHz, {
          ...inputs,
          waterVaporDensityGPerM3: inputs.waterVapourDensityGPerM3,
        });
        assertRelativelyClose(
          attenuation.dryAirDbPerKm,
          expected.dryAirDbPerKm
        );
        assertRelativelyClose(
          attenuation.waterVaporDbPerKm,
          expected.waterVapourDbPerKm
        );
      });
    }
  });
}
