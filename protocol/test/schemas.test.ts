import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  coverageResponseSchema,
  linkResponseSchema,
  selectSupportedOptions,
} from '../src';

const cell = { lat: 1, lon: 2, rxDbm: -80 };
const coverage = {
  id: 'a',
  rangeRingM: 1000,
  gridCells: [cell],
  outline: { type: 'MultiPolygon', coordinates: [] },
};
const sample = { dM: 0, terrainM: 5, losM: 10 };
const link = {
  rxDbm: -80,
  losses: [],
  pathClass: 'los',
  profile: [sample, { ...sample, dM: 100 }],
};

test('a coverage response needs no optional field', () => {
  assert.ok(coverageResponseSchema.safeParse(coverage).success);
});

test('a link response needs no optional field', () => {
  assert.ok(linkResponseSchema.safeParse(link).success);
});

test('250,001 cells fail as too_big', () => {
  const gridCells = Array(250_001).fill(cell);
  const { error } = coverageResponseSchema.safeParse({
    ...coverage,
    gridCells,
  });
  assert.equal(error.issues[0].code, 'too_big');
});

test('a null cell is rejected', () => {
  assert.ok(
    !coverageResponseSchema.safeParse({ ...coverage, gridCells: [null] })
      .success
  );
});

test('a profile of zero length is rejected', () => {
  assert.ok(
    !linkResponseSchema.safeParse({ ...link, profile: [sample, sample] })
      .success
  );
});

test('an unsupported option is omitted', () => {
  assert.deepEqual(
    selectSupportedOptions({
      model: 'hata',
      areaType: 'open',
      rainRateMmH: 42,
    }),
    { areaType: 'open' }
  );
});

test('a null option takes its default', () => {
  assert.deepEqual(selectSupportedOptions({ model: 'hata', areaType: null }), {
    areaType: 'suburban',
  });
});
