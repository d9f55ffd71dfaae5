import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addObstaclesToProfile,
  computeDestination,
  computeEarthBulgeM,
  createCrossingFinder,
} from '../src';

const ORIGIN = { lat: 0, lon: 179.99 };

/** Over sea, with both antennas at 30 m and a wavelength of 1 m. */
function createProfile(...obstacles) {
  const samples = [0, 5000, 10_000].map((dM) => ({
    dM,
    terrainM: 0,
    losM: 30 - computeEarthBulgeM(dM, 10_000 - dM),
  }));
  const rxPoint = computeDestination(ORIGIN, 90, 10_000);
  return addObstaclesToProfile(samples, {
    transmitter: { ...ORIGIN, freqMHz: 299.792458 },
    rxLat: rxPoint.lat,
    rxLon: rxPoint.lon,
    obstacles: obstacles.map(({ alongM, ...size }) => ({
      ...computeDestination(ORIGIN, 90, alongM),
      ...size,
    })),
  });
}

test('a crossing is the chord of the footprint, also across the antimeridian', () => {
  const center = computeDestination({ lat: 0, lon: -179.99 }, 0, 30);
  const findCrossings = createCrossingFinder(ORIGIN, [
    { ...center, radiusM: 50, heightM: 10 },
  ]);
  const [{ startM, endM }] = findCrossings(90, 10_000);
  // 0.02° of the equator is 2,223.9 m, and the half chord is 40 m.
  assert.deepEqual([startM.toFixed(1), endM.toFixed(1)], ['2183.9', '2263.9']);
});

test('an obstacle without height is not crossed', () => {
  const findCrossings = createCrossingFinder(ORIGIN, [
    { ...ORIGIN, radiusM: 50, heightM: 0 },
  ]);
  assert.deepEqual(findCrossings(90, 10_000), []);
});

test('an added sample lies on the curved ray, with its own Fresnel radius', () => {
  const { losM, fresnelM } = createProfile({
    alongM: 2010,
    radiusM: 10,
    heightM: 5,
  }).find(({ obstacleM }) => obstacleM);
  // At 2 km of 10 km the bulge is 0.942 m, and the radius is √(2,000 · 8,000 / 10,000) m.
  assert.deepEqual([losM.toFixed(2), fresnelM.toFixed(2)], ['29.06', '40.00']);
});

test('overlapping obstacles give a sample the height of the taller', () => {
  const profile = createProfile(
    { alongM: 5000, radiusM: 100, heightM: 5 },
    { alongM: 5000, radiusM: 10, heightM: 20 }
  );
  assert.deepEqual(
    profile.map(({ obstacleM = 0 }) => obstacleM),
    [0, 0, 5, 5, 20, 20, 20, 5, 5, 0, 0]
  );
});

test('a footprint around an antenna adds no sample beyond the path', () => {
  const profile = createProfile({ alongM: 0, radiusM: 10, heightM: 5 });
  assert.deepEqual([profile[0].dM, profile[0].obstacleM], [0, 5]);
});
