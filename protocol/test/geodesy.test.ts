import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  wrapLongitude,
} from '../src';

test('one degree of the equator is 111,194.93 m', () => {
  const distanceM = computeDistanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 1 });
  assert.ok(Math.abs(distanceM - 111_194.93) < 0.01);
});

test('the bearing across 180° toward the east is 90°', () => {
  assert.equal(
    computeBearingDeg({ lat: 0, lon: 179 }, { lat: 0, lon: -179 }),
    90
  );
});

test('longitude −246 wraps to 114', () => {
  assert.equal(wrapLongitude(-246), 114);
});

test('a destination lies at the given distance from the start', () => {
  const createDouble = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      createDouble(-90, 90),
      createDouble(-180, 180),
      createDouble(0, 360),
      createDouble(1, 1e6),
      (lat, lon, bearingDeg, distanceM) => {
        const end = computeDestination({ lat, lon }, bearingDeg, distanceM);
        return Math.abs(computeDistanceM({ lat, lon }, end) - distanceM) < 1e-3;
      }
    ),
    { seed: 1 }
  );
});
