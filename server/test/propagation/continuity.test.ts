import { describe, it } from 'node:test';

import { MODEL_IDS } from '@ridgelink/protocol';
import * as fc from 'fast-check';

import {
  computeElevationM,
  generateLogUniform,
  generateParameters,
  generateTerrain,
  SEA,
} from './arbitraries';
import { assertAtMost } from './assertions';
import { buildSampledPath, collectLoss, createModel } from './paths';

const STEP_COUNT = 24;
const BISECTION_COUNT = 24;

/** The published fits of J(ν), F(X) and G(Y) meet within this at their breakpoints. */
const MAX_JUMP_DB = 0.2;

const caseArbitrary = fc.record({
  intervalCount: fc.integer({ min: 16, max: 200 }),
  txHeightM: generateLogUniform({ min: 1, max: 100 }),
  rxHeightM: generateLogUniform({ min: 1, max: 100 }),
  freqMHz: generateLogUniform({ min: 30, max: 6000 }),
  terrain: fc.oneof(
    fc.constant(SEA),
    generateTerrain(0.05),
    generateTerrain(0.5)
  ),
});

/** Each moves one thing by `fraction` of a range in which edges trade roles. */
const VARIATIONS = {
  'the transmitter rises': (fraction, { txHeightM }) => ({
    txHeightM: txHeightM + 100 * fraction,
  }),
  'the receiver rises': (fraction, { rxHeightM }) => ({
    rxHeightM: rxHeightM + 100 * fraction,
  }),
  'the receiver moves away': (fraction) => ({ spacingM: 85 + 5 * fraction }),
  'both ends move along the path': (fraction) => ({ offsetM: 300 * fraction }),
};

function buildCasePath({
  intervalCount,
  terrain,
  spacingM = 90,
  offsetM = 0,
  txHeightM,
  rxHeightM,
}) {
  const elevationsM = Float64Array.from(
    { length: intervalCount + 1 },
    (_, index) => computeElevationM(terrain, offsetM + index * spacingM)
  );
  return buildSampledPath({ elevationsM, spacingM, txHeightM, rxHeightM });
}

/** Follows the largest step of `computeDb` over 0..1 into ever smaller intervals. Only a jump survives that. */
function measureJumpDb(computeDb) {
  const evaluatePoint = (fraction) => ({ fraction, db: computeDb(fraction) });
  const measureStepDb = ([start, end]) => Math.abs(end.db - start.db);
  const selectLargerStep = (first, second) =>
    measureStepDb(second) > measureStepDb(first) ? second : first;

  const points = Array.from({ length: STEP_COUNT + 1 }, (_, index) =>
    evaluatePoint(index / STEP_COUNT)
  );
  let step = points
    .slice(1)
    .map((end, index) => [points[index], end])
    .reduce(selectLargerStep);
  for (let count = 0; count < BISECTION_COUNT; count++) {
    const [start, end] = step;
    const middle = evaluatePoint((start.fraction + end.fraction) / 2);
    step = selectLargerStep([start, middle], [middle, end]);
  }
  return measureStepDb(step);
}

// ITM is left out: as published, it switches formulas where a path becomes obstructed.
for (const model of MODEL_IDS.filter((id) => id !== 'itm')) {
  describe(`the loss of ${model} does not jump`, () => {
    for (const [name, applyVariation] of Object.entries(VARIATIONS)) {
      it(`as ${name}`, () => {
        fc.assert(
          fc.property(
            caseArbitrary,
            generateParameters(model),
            (testCase, options) => {
              const recordLoss = createModel(model, {
                ...options,
                freqMHz: testCase.freqMHz,
              });
              const jumpDb = measureJumpDb((fraction) => {
                const path = buildCasePath({
                  ...testCase,
                  ...applyVariation(fraction, testCase),
                });
                return collectLoss(recordLoss, path).totalDb;
              });
              assertAtMost(jumpDb, MAX_JUMP_DB, 'jumpDb');
            }
          ),
          { seed: 1, numRuns: 60, endOnFailure: true }
        );
      });
    }
  });
}
