import { computeDistanceM } from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { buildRoutePath, slicePath } from '@/features/routes/domain/route-path';
import {
  sampleRoute,
  selectSpacingM,
} from '@/features/routes/domain/route-samples';

/** One degree of a great circle on a sphere of radius 6,371 km. */
const DEGREE_M = 111_194.93;

const createLine = (...points) => points.map(([lat, lon]) => ({ lat, lon }));
const createMeridianPath = (lengthM) =>
  buildRoutePath([createLine([0, 0], [lengthM / DEGREE_M, 0])]);

describe('a route’s path', () => {
  it('follows the great circle of a long leg', () => {
    const path = buildRoutePath([createLine([60, -5], [60, 5])]);

    const [{ position }] = sampleRoute(path, path.lengthM);

    // The vertex of the great circle: tan(lat) = tan(60°) / cos(5°).
    expect(position.lat).toBeCloseTo(60.0945, 3);
  });

  it('crosses 180° by the short way', () => {
    const path = buildRoutePath([createLine([0, 179.9], [0, -179.9])]);

    const samples = sampleRoute(path, 0.11 * DEGREE_M);

    expect(samples.map(({ position }) => position.lon)).toEqual([
      179.95, -179.95,
    ]);
  });

  it('keeps the bends inside a slice', () => {
    const path = buildRoutePath([createLine([0, 0], [0.01, 0], [0.01, 0.01])]);

    const points = slicePath(path, {
      segmentIndex: 0,
      startM: 500,
      endM: 1500,
    });

    expect(points).toHaveLength(3);
    expect(points[1]).toEqual({ lat: 0.01, lon: 0 });
  });
});

describe('sampling a route', () => {
  it('puts no sample between two segments', () => {
    const path = buildRoutePath([
      createLine([0, 0], [0.01, 0]),
      createLine([1, 0], [1.01, 0]),
    ]);

    const lats = sampleRoute(path, 300).map(({ position }) => position.lat);

    expect(lats.filter((lat) => lat > 0.01 && lat < 1)).toEqual([]);
  });

  it('covers any route without overlap, at no more than the spacing', () => {
    const coordinate = fc.integer({ min: 0, max: 20 }).map((n) => n / 1000);
    const segment = fc.array(fc.record({ lat: coordinate, lon: coordinate }), {
      minLength: 2,
      maxLength: 5,
    });
    const property = fc.property(
      fc.array(segment, { minLength: 1, maxLength: 4 }),
      (segments) => {
        const path = buildRoutePath(segments);
        let previous = { segmentIndex: -1, endM: 0 };
        for (const sample of sampleRoute(path, 400)) {
          expect(sample.startM).toBeCloseTo(previous.endM, 6);
          if (sample.segmentIndex === previous.segmentIndex)
            expect(
              computeDistanceM(previous.position, sample.position)
            ).toBeLessThan(400.2);
          previous = sample;
        }
        expect(previous.endM).toBeCloseTo(path.lengthM, 6);
      }
    );
    fc.assert(property, { seed: 15, numRuns: 50 });
  });

  it('samples a short route at the terrain’s 30 m', () => {
    expect(selectSpacingM(createMeridianPath(30_000), 1, true)).toBe(30);
  });

  it.each([
    [1, true, 4000],
    [200, true, 30_000],
    [1, false, 240],
    [6, false, 240],
  ])(
    'keeps 500 mi with %i sites (batched: %s) within %i links',
    (siteCount, isBatched, maxLinkCount) => {
      const path = createMeridianPath(804_000);

      const spacingM = selectSpacingM(path, siteCount, isBatched);

      expect(
        sampleRoute(path, spacingM).length * siteCount
      ).toBeLessThanOrEqual(maxLinkCount);
    }
  );

  it('has no spacing for too many sites without /links', () => {
    expect(selectSpacingM(createMeridianPath(30_000), 20, false)).toBeNull();
  });
});
