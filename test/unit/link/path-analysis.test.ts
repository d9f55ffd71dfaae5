import * as fc from 'fast-check';

import { suggestAntennaHeight } from '@/features/link/domain/antenna-heights';
import {
  analyzePath,
  findNearestIndex,
  getPathPoint,
  isFresnelZoneBlocked,
} from '@/features/link/domain/path-analysis';

import {
  createLink,
  createProfile,
  EFFECTIVE_RADIUS_M,
} from '../../support/link-fixtures';

/** Its wavelength is 1 m. */
const FREQ_MHZ = 299.792458;

/** Samples 1 km apart under a level ray at 100 m. */
function analyzeTerrain(elevationsM) {
  return analyzePath(
    elevationsM.map((terrainM, index) => ({
      dM: index * 1000,
      terrainM,
      losM: 100,
    })),
    FREQ_MHZ
  );
}

describe('analyzePath', () => {
  it('distinguishes the first obstruction from the worst', () => {
    expect(analyzeTerrain([90, 105, 50, 140, 90])).toMatchObject({
      firstObstruction: { distanceM: 1000, clearanceM: -5 },
      worstObstruction: { distanceM: 3000, clearanceM: -40 },
    });
  });

  it('takes ground that only touches the ray as no obstruction', () => {
    expect(analyzeTerrain([90, 100, 90]).firstObstruction).toBeNull();
  });

  it('computes the Fresnel radius when the server omits it', () => {
    const { fresnelRadiusM } = getPathPoint(analyzeTerrain([0, 0, 0, 0, 0]), 1);

    expect(fresnelRadiusM).toBeCloseTo(Math.sqrt((1000 * 3000) / 4000), 9);
  });

  it('uses the Fresnel radius that the server sends', () => {
    const profile = createProfile({ elevationsM: [0, 0, 0] }).map((sample) => ({
      ...sample,
      fresnelM: 7,
    }));

    expect(getPathPoint(analyzePath(profile, FREQ_MHZ), 1).fresnelRadiusM).toBe(
      7
    );
  });

  it.each([
    [0.59, true],
    [0.61, false],
  ])(
    'with %d of the Fresnel radius clear, blocked is %s',
    (ratio, expected) => {
      const analysis = analyzeTerrain([0, 100 - ratio * Math.sqrt(500), 0]);

      expect(analysis.leastFresnelClearance.ratio).toBeCloseTo(ratio, 9);
      expect(isFresnelZoneBlocked(analysis)).toBe(expected);
    }
  );

  it('leaves the ground beside an antenna out of the Fresnel figures', () => {
    const elevationsM = Array.from({ length: 101 }, (_, index) =>
      index <= 1 || index >= 99 ? 500 : 0
    );
    const profile = createProfile({ elevationsM, txHeightM: 2, rxHeightM: 2 });

    expect(isFresnelZoneBlocked(analyzePath(profile, FREQ_MHZ))).toBe(false);
  });

  it('has no Fresnel figure for a profile of only its ends', () => {
    expect(analyzeTerrain([0, 0]).leastFresnelClearance).toBeNull();
  });
});

describe('findNearestIndex', () => {
  it.each([
    [-500, 0],
    [1499, 1],
    [1501, 2],
    [9000, 3],
  ])('maps %d m to index %d', (distanceM, index) => {
    expect(findNearestIndex(analyzeTerrain([0, 0, 0, 0]), distanceM)).toBe(
      index
    );
  });
});

describe('suggestAntennaHeight', () => {
  const HEIGHT_KEYS = { transmitter: 'txHeightM', receiver: 'rxHeightM' };
  /** Covers the difference between a circular earth and the protocol's parabolic bulge. */
  const TOLERANCE_M = 0.05;

  function createPathLink(path) {
    return createLink({
      profile: createProfile(path),
      parameters: {
        transmitter: { heightM: path.txHeightM },
        propagation: { freqMHz: FREQ_MHZ },
        receiver: { heightM: path.rxHeightM },
      },
    });
  }

  /** The least height of a straight ray above the ground and `zoneRatio` of the Fresnel radius, over a circular earth. */
  function computeLeastClearanceM(
    { elevationsM, distanceM, txHeightM, rxHeightM },
    zoneRatio
  ) {
    const pathAngleRad = distanceM / EFFECTIVE_RADIUS_M;
    const txRadiusM = EFFECTIVE_RADIUS_M + elevationsM[0] + txHeightM;
    const rxRadiusM = EFFECTIVE_RADIUS_M + elevationsM.at(-1) + rxHeightM;
    const clearancesM = elevationsM.slice(1, -1).map((elevationM, index) => {
      const fraction = (index + 1) / (elevationsM.length - 1);
      // The polar equation of the line through both antennas.
      const rayRadiusM =
        (txRadiusM * rxRadiusM * Math.sin(pathAngleRad)) /
        (txRadiusM * Math.sin(fraction * pathAngleRad) +
          rxRadiusM * Math.sin((1 - fraction) * pathAngleRad));
      const fresnelRadiusM = Math.sqrt(distanceM * fraction * (1 - fraction));
      return (
        rayRadiusM -
        EFFECTIVE_RADIUS_M -
        elevationM -
        zoneRatio * fresnelRadiusM
      );
    });
    return Math.min(...clearancesM);
  }

  // The samples lie over 250 m apart, so none is beside an antenna.
  const paths = fc.record({
    elevationsM: fc.array(fc.integer({ min: 0, max: 120 }), {
      minLength: 3,
      maxLength: 10,
    }),
    distanceM: fc.integer({ min: 3000, max: 60_000 }),
    txHeightM: fc.integer({ min: 0, max: 40 }),
    rxHeightM: fc.integer({ min: 0, max: 40 }),
  });

  it.each([
    ['transmitter', 'ray', 0],
    ['receiver', 'ray', 0],
    ['transmitter', 'fresnel', 0.6],
    ['receiver', 'fresnel', 0.6],
  ])(
    'gives the %s a height that clears the %s, where 3 ft less does not',
    (end, goal, zoneRatio) => {
      fc.assert(
        fc.property(paths, (path) => {
          fc.pre(computeLeastClearanceM(path, zoneRatio) < -1);
          const { heightM } = suggestAntennaHeight(
            createPathLink(path),
            end,
            goal,
            'imperial'
          );
          const computeClearanceAt = (feet) =>
            computeLeastClearanceM(
              { ...path, [HEIGHT_KEYS[end]]: feet * 0.3048 },
              zoneRatio
            );

          expect(computeClearanceAt(heightM / 0.3048)).toBeGreaterThan(
            -TOLERANCE_M
          );
          expect(computeClearanceAt(heightM / 0.3048 - 3)).toBeLessThan(0);
        }),
        { seed: 450 }
      );
    }
  );

  it('clears a ridge that the rounding of the profile has lowered by a millimetre', () => {
    // Raising the transmitter lifts the ray by a hundredth as much at the ridge.
    const profile = [
      { dM: 0, terrainM: 0, losM: 10 },
      { dM: 9900, terrainM: 11 - 0.001, losM: 10 },
      { dM: 10_000, terrainM: 0, losM: 10 },
    ];

    const { requiredRiseM } = analyzePath(profile, FREQ_MHZ);

    expect(requiredRiseM.ray.transmitter).toBeGreaterThan(100);
  });

  it('suggests whole metres in metric units', () => {
    // The ridge and its 1.47 m bulge stand 21.47 m above the ray's middle.
    const link = createPathLink({
      elevationsM: [0, 30, 0],
      txHeightM: 10,
      rxHeightM: 10,
    });

    const { heightM } = suggestAntennaHeight(
      link,
      'transmitter',
      'ray',
      'metric'
    );

    expect(heightM).toBeCloseTo(53, 9);
  });

  it('keeps a height above sea level in that reference', () => {
    const link = createLink({
      profile: createProfile({ elevationsM: [294.8, 324.8, 294.8] }),
      parameters: { transmitter: { heightM: 304.8, heightRef: 'AMSL' } },
    });

    expect(
      suggestAntennaHeight(link, 'transmitter', 'ray', 'imperial')
    ).toEqual({
      heightM: 1141 * 0.3048,
      heightRef: 'AMSL',
    });
  });

  it('suggests nothing above the height limit', () => {
    const elevationsM = [...Array(99).fill(0), 1000, 0];
    const link = createPathLink({ elevationsM, txHeightM: 10, rxHeightM: 10 });

    expect(
      suggestAntennaHeight(link, 'transmitter', 'ray', 'imperial')
    ).toBeNull();
  });
});
