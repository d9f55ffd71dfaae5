import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import {
  antennaSchema,
  computeDishBeamwidthDeg,
  computeOmniBeamwidthDeg,
  createAntennaPattern,
  LIMITS,
} from '../src';

const UHF_FEED = { gainDbi: 10, freqMHz: 900 };

function assertClose(actual, expected, tolerance = 0.01) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `expected ${expected} ± ${tolerance}, got ${actual}`
  );
}

/** Each case is `[description, bearingDeg, elevationDeg, expectedDb]`. */
function checkCases(antenna, feed, cases) {
  const pattern = createAntennaPattern(antenna, feed);
  for (const [description, bearingDeg, elevationDeg, expectedDb] of cases) {
    it(`is ${expectedDb} dB down ${description}`, () => {
      assertClose(pattern(bearingDeg, elevationDeg), expectedDb);
    });
  }
}

describe('omni, ITU-R F.1336', () => {
  it('has a beamwidth of 10.76° at 10 dBi', () => {
    assertClose(computeOmniBeamwidthDeg(10), 10.76);
  });

  checkCases({ kind: 'omni' }, UHF_FEED, [
    ['at the horizon', 123, 0, 0],
    ['at half the derived beamwidth', 0, -5.38, 3],
    // 12 − 10·log10(1.7)
    ['on the first side lobe', 0, 10, 9.7],
    // 12 − 10·log10(4^−1.5 + 0.7)
    ['at four beamwidths', 0, -43.04, 12.84],
  ]);
  checkCases({ kind: 'omni' }, { gainDbi: 10, freqMHz: 5800 }, [
    // 12 − 10·log10(4^−1.5)
    ['at four beamwidths above 3 GHz', 0, -43.04, 21.03],
  ]);
  checkCases(
    { kind: 'omni', verticalBeamwidthDeg: 20, downtiltDeg: 10 },
    UHF_FEED,
    [
      ['along the tilt', 200, -10, 0],
      // 12 · (90 · 10 / 100 / 20)²
      ['at the horizon when tilted', 0, 0, 2.43],
      // 12 · (90 · 10 / 80 / 20)²
      ['below the tilt', 0, -20, 3.8],
    ]
  );
});

describe('sector, 3GPP TR 38.901', () => {
  const sector = {
    kind: 'sector',
    azimuthDeg: 350,
    downtiltDeg: 4,
    horizontalBeamwidthDeg: 65,
    verticalBeamwidthDeg: 10,
    frontToBackDb: 35,
  };
  checkCases(sector, UHF_FEED, [
    ['on the boresight', 350, -4, 0],
    ['at half the beamwidth, across north', 22.5, -4, 3],
    ['at half of both beamwidths', 317.5, 1, 6],
    // 12 · (90 / 65)²
    ['at a right angle', 80, -4, 23.01],
    ['at the vertical side-lobe limit', 350, -60, 30],
    ['behind', 170, -4, 35],
  ]);
});

describe('dish, ITU-R F.1245', () => {
  const feed = { gainDbi: 30, freqMHz: 11_000 };

  it('has a beamwidth of 3.46° at 33.72 dBi, where D/λ is 20', () => {
    assertClose(computeDishBeamwidthDeg(33.72), 3.464);
  });

  // D/λ = 20, peak 33.72 dBi
  const dish = { kind: 'dish', azimuthDeg: 90, beamwidthDeg: 3.4641 };
  checkCases(dish, feed, [
    // 0.0025 · (20 · 2)²
    ['2° to the side', 92, 0, 4],
    ['2° above', 90, 2, 4],
    // 33.72 − (39 − 5·log10(20) − 25)
    ['10° off', 100, 0, 26.23],
    // 33.72 − (−3 − 5·log10(20))
    ['behind', 270, 0, 43.23],
  ]);
  checkCases({ ...dish, downtiltDeg: 3 }, feed, [
    ['along the tilt', 90, -3, 0],
  ]);
  // D/λ = 200, peak 53.72 dBi, first side lobe 36.52 dBi from 0.415° to 0.500°
  checkCases({ ...dish, beamwidthDeg: 0.34641 }, feed, [
    ['on the first side lobe of a large dish', 90.45, 0, 17.21],
    ['10° off a large dish', 100, 0, 49.72],
    ['behind a large dish', 270, 0, 66.72],
  ]);
});

describe('table', () => {
  const createTable = (attenuationsDb) =>
    Object.assign(Array(360).fill(0), attenuationsDb);
  const table = {
    kind: 'table',
    azimuthDeg: 100,
    horizontalDb: createTable({ 30: 6, 31: 8, 180: 20, 359: 2 }),
    verticalDb: createTable({ 10: 5, 350: 9, 170: 27, 180: 20 }),
  };
  checkCases(table, UHF_FEED, [
    ['30° clockwise', 130, 0, 6],
    ['30° counterclockwise', 70, 0, 0],
    ['between two entries', 130.5, 0, 7],
    ['between the last entry and the first', 99.5, 0, 1],
    ['10° below', 100, -10, 5],
    ['10° above', 100, 10, 9],
    ['off both planes', 130, -10, 11],
    ['behind, without counting both planes', 280, 0, 20],
    ['behind and 10° below', 280, -10, 27],
  ]);
  checkCases({ ...table, downtiltDeg: 10 }, UHF_FEED, [
    ['at the horizon when tilted', 100, 0, 9],
  ]);

  it('is rejected without 360 entries', () => {
    const { success } = antennaSchema.safeParse({ ...table, verticalDb: [0] });
    assert.equal(success, false);
  });
});

it('never adds gain, for any antenna and direction', () => {
  const inRange = (range) => fc.double({ ...range, noNaN: true });
  const table = fc.array(inRange(LIMITS.attenuationDb), {
    minLength: 360,
    maxLength: 360,
  });
  const antennas = fc.record({
    kind: fc.constantFrom('omni', 'sector', 'dish', 'table'),
    azimuthDeg: inRange(LIMITS.azimuthDeg),
    downtiltDeg: inRange(LIMITS.downtiltDeg),
    horizontalBeamwidthDeg: inRange(LIMITS.horizontalBeamwidthDeg),
    verticalBeamwidthDeg: inRange(LIMITS.verticalBeamwidthDeg),
    beamwidthDeg: inRange(LIMITS.dishBeamwidthDeg),
    frontToBackDb: inRange(LIMITS.frontToBackDb),
    horizontalDb: table,
    verticalDb: table,
  });
  const feeds = fc.record({
    gainDbi: inRange(LIMITS.gainDbi),
    freqMHz: inRange(LIMITS.freqMHz),
  });

  fc.assert(
    fc.property(antennas, feeds, (antenna, feed) => {
      const pattern = createAntennaPattern(antenna, feed);
      for (let bearingDeg = 0; bearingDeg <= 360; bearingDeg += 22.5) {
        for (let elevationDeg = -90; elevationDeg <= 90; elevationDeg += 7.5) {
          const attenuationDb = pattern(bearingDeg, elevationDeg);
          assert.ok(attenuationDb >= 0 && attenuationDb < Infinity);
        }
      }
    }),
    { seed: 1336, numRuns: 300 }
  );
});
