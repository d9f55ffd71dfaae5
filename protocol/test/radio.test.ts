import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  classifyMargin,
  computeEarthBulgeM,
  computeFresnelRadiusM,
  computeMarginDb,
  computeWavelengthM,
} from '../src';

for (const [marginDb, expected] of [
  [10, 'closes'],
  [9.99, 'marginal'],
  [0, 'marginal'],
  [-0.01, 'fails'],
]) {
  test(`a margin of ${marginDb} dB has the verdict ${expected}`, () => {
    assert.equal(classifyMargin(marginDb), expected);
  });
}

test('the margin of −60.1 dBm over −70.1 dBm is exactly 10 dB', () => {
  assert.equal(computeMarginDb(-60.1, -70.1), 10);
});

test('the mid-path Fresnel radius of 10 km at 2.4 GHz is 17.67 m', () => {
  const radiusM = computeFresnelRadiusM(computeWavelengthM(2400), 5000, 5000);
  assert.ok(Math.abs(radiusM - 17.67) < 0.01);
});

test('the mid-path bulge of 50 km at k = 4/3 is 36.79 m', () => {
  assert.ok(Math.abs(computeEarthBulgeM(25_000, 25_000) - 36.79) < 0.01);
});
