import { computeDistanceM } from '@ridgelink/protocol';

import { buildCircle, computeCircleBounds } from '@/core/map/circle';

import { computeSignedArea } from '../coverage/sweep-fixtures';

const RADIUS_M = 321_869;

describe.each([
  ['at 60° N', { lat: 60, lon: 10 }],
  ['south and east of zero', { lat: -33.9, lon: 151.2 }],
  ['across 180°', { lat: -17, lon: 179.9 }],
])('a 200 mi circle %s', (_, center) => {
  const [ring] = buildCircle(center, RADIUS_M).coordinates;
  const lons = ring.map(([lon]) => lon);
  const lats = ring.map(([, lat]) => lat);

  test('has every vertex at the radius', () => {
    for (const [lon, lat] of ring) {
      expect(computeDistanceM(center, { lat, lon })).toBeCloseTo(RADIUS_M, 2);
    }
  });

  test('is closed', () => {
    expect(ring.at(-1)).toEqual(ring[0]);
  });

  test('is counterclockwise', () => {
    expect(computeSignedArea(ring)).toBeGreaterThan(0);
  });

  test('has continuous longitudes', () => {
    expect(Math.max(...lons) - Math.min(...lons)).toBeLessThan(12);
  });

  test('touches its bounds on all four sides', () => {
    const createCloseMatcher = (value) => expect.closeTo(value, 2);
    expect(computeCircleBounds(center, RADIUS_M)).toEqual({
      southWest: {
        lat: createCloseMatcher(Math.min(...lats)),
        lon: createCloseMatcher(Math.min(...lons)),
      },
      northEast: {
        lat: createCloseMatcher(Math.max(...lats)),
        lon: createCloseMatcher(Math.max(...lons)),
      },
    });
  });
});

test('the bounds of a ring around a pole span every longitude', () => {
  const bounds = computeCircleBounds({ lat: 89, lon: 0 }, RADIUS_M);
  expect([bounds.southWest.lon, bounds.northEast]).toEqual([
    -180,
    { lat: 90, lon: 180 },
  ]);
});
