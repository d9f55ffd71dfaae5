import * as fc from 'fast-check';

import { findLossCause } from '@/features/link/domain/loss-cause';
import {
  analyzePath,
  isFresnelZoneBlocked,
} from '@/features/link/domain/path-analysis';

import { createLink, createProfile } from '../../support/link-fixtures';

const SEED = { seed: 450 };

it('counts a ridge at any distance from either antenna', () => {
  const paths = fc.record({
    ridgeIndex: fc.integer({ min: 1, max: 10 }),
    isNearReceiver: fc.boolean(),
    heightM: fc.integer({ min: 2, max: 30 }),
    freqMHz: fc.integer({ min: 400, max: 6000 }),
    ratio: fc.double({ min: 0.01, max: 0.5, noNaN: true }),
  });
  fc.assert(
    fc.property(
      paths,
      ({ ridgeIndex, isNearReceiver, heightM, freqMHz, ratio }) => {
        // A level ray over a deep valley, with samples 30 m apart.
        const index = isNearReceiver ? 200 - ridgeIndex : ridgeIndex;
        const profile = Array.from({ length: 201 }, (_, sampleIndex) => ({
          dM: sampleIndex * 30,
          losM: 0,
          terrainM: sampleIndex % 200 === 0 ? -heightM : -500,
        }));
        const radiusM = Math.sqrt(
          ((299.792458 / freqMHz) * index * 30 * (200 - index)) / 200
        );
        const clearanceM = Math.min(ratio * radiusM, 0.7 * heightM);
        profile[index].terrainM = -clearanceM;

        expect(
          analyzePath(profile, freqMHz).leastFresnelClearance.ratio
        ).toBeCloseTo(clearanceM / radiusM, 6);
      }
    ),
    SEED
  );
});

it('leaves out flat ground beside a low antenna', () => {
  const elevationsM = Array.from({ length: 201 }, (_, index) =>
    index <= 4 || index >= 196 ? 500 : 0
  );
  const profile = createProfile({ elevationsM, txHeightM: 2, rxHeightM: 2 });

  expect(isFresnelZoneBlocked(analyzePath(profile, 146))).toBe(false);
});

it('counts an obstacle as an obstruction', () => {
  const profile = createProfile({ elevationsM: [0, 0, 0] });
  profile[1].obstacleM = 30;

  // The ray is at 10 m less a bulge of 1.47 m.
  expect(analyzePath(profile, 450).worstObstruction.clearanceM).toBeCloseTo(
    -21.47,
    2
  );
});

it('names a cause for every link that does not close', () => {
  const row = fc.record({
    name: fc.constantFrom('Clutter', 'Rain', 'Surroundings'),
    db: fc.integer({ min: -5, max: 40 }),
  });
  fc.assert(
    fc.property(
      fc.array(row),
      fc.integer({ min: -150, max: -101 }),
      (rows, rxDbm) => {
        const losses = [{ name: 'Free-space loss', db: 120 }, ...rows];

        expect(findLossCause(createLink({ losses, rxDbm }))).not.toBeNull();
      }
    ),
    SEED
  );
});
