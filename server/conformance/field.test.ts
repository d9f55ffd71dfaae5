import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { fitCoefficients } from '../calibration/fit';
import { readMeasurements } from '../calibration/measurements';
import { leaveEachDataSetOut, validateModel } from '../calibration/validate';
import {
  CALIBRATED_MODELS,
  FIELD_COEFFICIENTS,
} from '../src/propagation/field/coefficients';
import { assertClose } from '../test/propagation/assertions';
import { resolveReferencePath } from './reference-data';

const MAX_RMS_ERRORS_DB = { p1812: 13, itm: 14.5 };

function assertBelow(actual, limit) {
  assert.ok(actual < limit, `expected less than ${limit}, got ${actual}`);
}

for (const model of CALIBRATED_MODELS) {
  const measurements = readMeasurements(
    resolveReferencePath('measurements'),
    model
  );

  it(`${model} has the coefficients that the measurements give`, () => {
    for (const [name, value] of Object.entries(fitCoefficients(measurements))) {
      assertClose(FIELD_COEFFICIENTS[model][name], value, 0.06);
    }
  });

  describe(`${model} on data sets that its fit left out`, () => {
    const { mixed, openSiteRmsDb, concealedSiteRmsDb } = validateModel(
      leaveEachDataSetOut(measurements)
    );

    it('has a mean error within 3 dB', () => {
      assertClose(mixed.meanErrorDb, 0, 3);
    });

    it(`has an RMS error under ${MAX_RMS_ERRORS_DB[model]} dB`, () => {
      assertBelow(mixed.rmsErrorDb, MAX_RMS_ERRORS_DB[model]);
    });

    it('fails under 20 % of the links that close by 10 to 15 dB', () => {
      assertBelow(mixed.failureShare, 0.2);
    });

    it('has 85 to 95 % of measurements within the 90 % allowance', () => {
      assertClose(mixed.shareWithin90, 0.9, 0.05);
    });

    it('predicts the share of working links within 0.12', () => {
      assertBelow(mixed.maxProbabilityGap, 0.12);
    });

    it('is better with Open than with Mixed at open sites', () => {
      assertBelow(openSiteRmsDb.open, openSiteRmsDb.mixed);
    });

    it('is better with Dense than with Mixed at concealed sites', () => {
      assertBelow(concealedSiteRmsDb.dense, concealedSiteRmsDb.mixed);
    });
  });
}
