import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertClose } from '../propagation/assertions';
import { computeTestBudget, findRowDb } from './budgets';

const SECTOR = {
  kind: 'sector',
  horizontalBeamwidthDeg: 60,
  verticalBeamwidthDeg: 10,
  frontToBackDb: 25,
};

function computePatternDb(overrides) {
  return findRowDb(computeTestBudget(overrides), 'Antenna pattern');
}

describe('the Antenna pattern row', () => {
  it('is absent without an antenna', () => {
    assert.equal(computePatternDb({}), undefined);
  });

  it('sums both ends', () => {
    const patternDb = computePatternDb({
      distanceM: 1000,
      bearingDeg: 0,
      transmitter: { heightM: 10, antenna: { ...SECTOR, azimuthDeg: 30 } },
      receiver: { altitudeM: 10, antenna: { ...SECTOR, azimuthDeg: 0 } },
    });
    assertClose(patternDb, 3 + 25, 0.01);
  });

  it('is 0 for a directional antenna without an azimuth, even on a steep path', () => {
    const transmitter = { heightM: 3000, antenna: SECTOR };
    assert.equal(computePatternDb({ transmitter }), 0);
  });

  it('follows the ray down from a summit', () => {
    // atan(87.5 / 1000) = 5°, which is half the beamwidth.
    const patternDb = computePatternDb({
      distanceM: 1000,
      transmitter: {
        heightM: 97.5,
        antenna: { kind: 'omni', verticalBeamwidthDeg: 10 },
      },
      receiver: { altitudeM: 10 },
    });
    assertClose(patternDb, 3, 0.01);
  });

  it('follows the ray up to a ridge that blocks the path', () => {
    // The crest is 87.5 m above the antenna, 1 km away.
    const patternDb = computePatternDb({
      getElevationM: (fraction) => (fraction === 0.1 ? 597.5 : 500),
      transmitter: { heightM: 10, antenna: { ...SECTOR, azimuthDeg: 90 } },
    });
    assertClose(patternDb, 3, 0.01);
  });

  it("uses the receiver's own north", () => {
    // 100 km due east from 60° N, the meridians converge by 0.9° · tan(60°) = 1.557°.
    const patternDb = computePatternDb({
      distanceM: 100_000,
      transmitter: { lat: 60, heightM: 1000 },
      receiver: {
        altitudeM: 1000,
        antenna: {
          kind: 'dish',
          azimuthDeg: 271.557,
          downtiltDeg: 0.337,
          beamwidthDeg: 1,
        },
      },
    });
    assert.equal(patternDb, 0);
  });
});
