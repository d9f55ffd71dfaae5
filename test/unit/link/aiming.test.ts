import { computeAiming } from '@/features/link/domain/aiming';

import { createLink, createProfile } from '../../support/link-fixtures';

describe('computeAiming', () => {
  const uphillLink = createLink({
    profile: createProfile({
      elevationsM: [1000, 900, 1520],
      txHeightM: 30,
      rxHeightM: 10,
    }),
  });

  it.each([
    ['transmitter', 0],
    ['receiver', 180],
  ])('points the %s at %d° on a path due north', (end, bearingDeg) => {
    expect(computeAiming(uphillLink, end).bearingDeg).toBeCloseTo(
      bearingDeg,
      6
    );
  });

  // A rise of 500 m over 10 km is 2.862°, and the earth curves away by 0.034°.
  it.each([
    ['transmitter', 2.829],
    ['receiver', -2.896],
  ])('tilts the %s by %d°', (end, tiltDeg) => {
    expect(computeAiming(uphillLink, end).tiltDeg).toBeCloseTo(tiltDeg, 2);
  });

  it.each([
    ['transmitter', 1000, 30],
    ['receiver', 1520, 10],
  ])(
    'gives the ground and antenna of the %s',
    (end, groundElevationM, antennaHeightM) => {
      expect(computeAiming(uphillLink, end)).toMatchObject({
        groundElevationM,
        antennaHeightM,
      });
    }
  );
});
