import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MODEL_IDS, SURROUNDINGS } from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { FIELD_COEFFICIENTS } from '../../src/propagation/field/coefficients';
import { assertClose } from '../propagation/assertions';
import { computeTestBudget, findRowDb } from './budgets';

const { mixedDbPerDecade, denseDb, scatterDb } = FIELD_COEFFICIENTS.p1812;

/** Each end is `[surroundings, heightM]`. */
function computeSurroundingsDb(txEnd, rxEnd, overrides = {}) {
  const budget = computeTestBudget({
    transmitter: { surroundings: txEnd[0], heightM: txEnd[1] },
    receiver: { surroundings: rxEnd[0], altitudeM: rxEnd[1] },
    model: { model: 'p1812' },
    ...overrides,
  });
  return findRowDb(budget, 'Surroundings');
}

describe('the Surroundings row', () => {
  const heightsM = fc.nat(400).map((decimeters) => decimeters / 10);
  const coveredEnds = fc.tuple(fc.constantFrom('mixed', 'dense'), heightsM);
  const ends = fc.tuple(fc.constantFrom(...SURROUNDINGS), heightsM);

  it('is the Mixed coefficient for an antenna at a tenth of 25 m', () => {
    assert.equal(
      computeSurroundingsDb(['mixed', 10], ['mixed', 2.5]),
      mixedDbPerDecade
    );
  });

  it('adds half the Dense coefficient for each antenna at 25 m in dense cover', () => {
    assertClose(
      computeSurroundingsDb(['dense', 25], ['dense', 25]),
      denseDb,
      0.005
    );
  });

  it('ignores the height of an open end', () => {
    assert.equal(computeSurroundingsDb(['open', 1], ['dense', 50]), 0);
  });

  it('is a tenth as large over 100 m', () => {
    assertClose(
      computeSurroundingsDb(['open', 10], ['mixed', 2.5], { distanceM: 100 }),
      mixedDbPerDecade / 10,
      0.005
    );
  });

  it('is the same in both directions', () => {
    fc.assert(
      fc.property(ends, ends, (first, second) => {
        assert.equal(
          computeSurroundingsDb(first, second),
          computeSurroundingsDb(second, first)
        );
      }),
      { seed: 10 }
    );
  });

  it('never grows as an antenna rises', () => {
    fc.assert(
      fc.property(ends, coveredEnds, heightsM, (txEnd, rxEnd, riseM) => {
        const raisedEnd = [rxEnd[0], rxEnd[1] + riseM];
        assert.ok(
          computeSurroundingsDb(txEnd, raisedEnd) <=
            computeSurroundingsDb(txEnd, rxEnd)
        );
      }),
      { seed: 10 }
    );
  });

  for (const model of [
    { model: 'hata' },
    { model: 'cost231' },
    { model: 'p1812', clutter: 'forest' },
  ]) {
    it(`is absent where ${model.model} counts the ground cover itself`, () => {
      assert.equal(
        computeSurroundingsDb(['dense', 2], ['dense', 2], { model }),
        undefined
      );
    });
  }

  for (const model of MODEL_IDS) {
    it(`leaves ${model} as published with Open ends at 50 %`, () => {
      assert.deepEqual(
        computeTestBudget({
          model: { model },
          transmitter: { surroundings: 'open' },
          receiver: { surroundings: 'open' },
          reliabilityPercent: 50,
        }),
        computeTestBudget({ model: { model } })
      );
    });
  }
});

describe('the reliability allowance', () => {
  for (const [reliabilityPercent, deviate] of [
    [90, 1.2816],
    [95, 1.6449],
    [99, 2.3263],
  ]) {
    it(`is ${deviate} standard deviations at ${reliabilityPercent} %`, () => {
      const budget = computeTestBudget({
        model: { model: 'p1812' },
        reliabilityPercent,
      });
      assertClose(
        findRowDb(budget, 'Reliability allowance'),
        deviate * scatterDb,
        0.02
      );
    });
  }

  it('has no warning for a measured model', () => {
    const { warnings } = computeTestBudget({ reliabilityPercent: 90 });
    assert.deepEqual(warnings, []);
  });

  it('warns for a model that was not measured', () => {
    const { warnings } = computeTestBudget({
      model: { model: 'basic' },
      reliabilityPercent: 90,
    });
    assert.match(warnings.join(), /reliability allowance .* rough/);
  });
});
