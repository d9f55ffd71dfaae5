import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import { selectOrderStatistic } from '../../src/propagation/itm/order-statistic';
import { assertAtLeast, assertClose } from './assertions';
import { buildPath, computeLoss, createRidges } from './paths';

describe('ITM with an airborne receiver', () => {
  function computeAirborneLoss(rxHeightM) {
    return computeLoss('itm', buildPath({ distanceM: 322_000, rxHeightM }));
  }

  it('gives free-space loss at 322 km and 10,668 m, which is within the horizon', () => {
    assertClose(computeAirborneLoss(10_668).excessDb, 0, 1);
  });

  it('does not clamp to 3,000 m, which would be at least 43 dB wrong there', () => {
    assertAtLeast(
      computeAirborneLoss(3000).totalDb - computeAirborneLoss(10_668).totalDb,
      43
    );
  });
});

describe('ITM where its rounded-earth term is undefined', () => {
  const parameters = {
    freqMHz: 20,
    polarization: 'V',
    groundType: 'sea-water',
  };
  const path = buildPath({
    distanceM: 9000,
    getElevationM: createRidges(
      { atM: 900, heightM: 300 },
      { atM: 8100, heightM: 300 }
    ),
  });

  it('gives the losses of Deygout', () => {
    assert.deepEqual(
      computeLoss('itm', path, parameters).losses,
      computeLoss('deygout', path, parameters).losses
    );
  });

  it('warns that Deygout was used', () => {
    assert.match(
      computeLoss('itm', path, parameters).warnings.join(),
      /Deygout was used/
    );
  });
});

describe('selectOrderStatistic', () => {
  it('agrees with sorting, also with repeated values', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -20, max: 20 }), {
          minLength: 1,
          maxLength: 250,
          size: 'max',
        }),
        fc.nat(),
        (values, choice) => {
          const rank = choice % values.length;
          assert.equal(
            selectOrderStatistic(
              Float64Array.from(values),
              values.length,
              rank
            ),
            Float64Array.from(values).sort()[rank]
          );
        }
      ),
      { seed: 1 }
    );
  });
});
