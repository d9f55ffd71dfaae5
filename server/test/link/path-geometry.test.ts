import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  classifyPath,
  createProfileSamples,
} from '../../src/link/path-geometry';

function classifyTerrain(elevationsM, distanceM, heightM) {
  const profile = { elevationsM: Float64Array.from(elevationsM), distanceM };
  return classifyPath(
    createProfileSamples(
      { profile, txHeightM: heightM, rxHeightM: heightM },
      450
    )
  );
}

// The earth's bulge at mid-path is 1.5 m over 10 km and 147 m over 100 km.
describe('classifyPath', () => {
  it('is los across a valley, even with both antennas on the ground', () => {
    assert.equal(
      classifyTerrain([500.123, 300, 0, 300, 400.456], 100_000, 0),
      'los'
    );
  });

  it('is terrain behind a hill', () => {
    assert.equal(classifyTerrain([0, 0, 50, 0, 0], 10_000, 10), 'terrain');
  });

  it('is horizon behind a hill if the bulge alone would block the ray', () => {
    assert.equal(classifyTerrain([0, 0, 50, 0, 0], 100_000, 10), 'horizon');
  });

  it('is horizon on a high plateau', () => {
    assert.equal(
      classifyTerrain([3000, 3000, 3000, 3000, 3000], 100_000, 10),
      'horizon'
    );
  });

  it('is terrain behind a hill that rises from a valley deeper than the bulge', () => {
    assert.equal(
      classifyTerrain([500.1, 0, 600, 0, 500.7], 100_000, 0),
      'terrain'
    );
  });
});

describe('createProfileSamples', () => {
  it('resolves a 0.1 m rise of one antenna in the sample beside the other', () => {
    const profile = { elevationsM: new Float64Array(401), distanceM: 36_000 };
    const [lowM, highM] = [10, 10.1].map(
      (txHeightM) =>
        createProfileSamples({ profile, txHeightM, rxHeightM: 2 }, 450)[399]
          .losM
    );
    assert.ok(highM > lowM);
  });
});
