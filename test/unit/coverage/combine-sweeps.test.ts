import * as fc from 'fast-check';

import {
  combineOverview,
  combineSweeps,
} from '@/features/coverage/domain/combine-sweeps';
import { measureAreas } from '@/features/coverage/domain/coverage-areas';
import { createLayout, readCellDbm } from '@/features/coverage/domain/raster';

import { createBounds, createSweep } from './raster-fixtures';

/** A square of 0.1° at the equator. */
const SQUARE_M2 = 11_119.5 ** 2;

const measureSweeps = (sweeps) =>
  measureAreas(combineOverview(sweeps), sweeps.length);
const toSquares = (areaM2) => Number((areaM2 / SQUARE_M2).toFixed(2));

describe('two sweeps that overlap by half', () => {
  const areas = measureSweeps([
    createSweep({}, () => 5),
    createSweep({ lon: 0.05 }, () => 20),
  ]);

  test('count the shared ground once', () => {
    expect(toSquares(areas.coveredM2)).toBe(1.5);
  });

  test('give the shared ground to the stronger', () => {
    expect(areas.bySweepM2.map(toSquares)).toEqual([0.5, 1]);
  });

  test('overlap on the shared ground', () => {
    expect(areas.byOverlapM2.map(toSquares)).toEqual([1, 0.5, 0]);
  });

  test('close only where the margin is 10 dB or more', () => {
    expect(toSquares(areas.closingM2)).toBe(1);
  });
});

test('the strongest sweep is the one with the best margin, not the most power', () => {
  const sweeps = [
    createSweep({}, () => 20),
    createSweep({ sensitivityDbm: -140 }, () => 5),
  ];

  expect(measureSweeps(sweeps).bySweepM2.map(toSquares)).toEqual([0, 1]);
});

test('a sweep below its sensitivity adds no overlap', () => {
  const sweeps = [createSweep({}, () => 20), createSweep({}, () => -0.1)];

  expect(measureSweeps(sweeps).byOverlapM2.map(toSquares)).toEqual([1, 0, 0]);
});

test('sweeps on different continents keep their resolution', () => {
  const computeMarginDb = (row, column) => ((row + column) % 2 ? 5 : NaN);
  const sweeps = [0, 100].map((lon) => createSweep({ lon }, computeMarginDb));

  expect(measureSweeps(sweeps).bySweepM2.map(toSquares)).toEqual([0.5, 0.5]);
});

test('sweeps overlap across the antimeridian', () => {
  const sweeps = [179.95, -180].map((lon) => createSweep({ lon }, () => 5));

  expect(measureSweeps(sweeps).byOverlapM2.map(toSquares)).toEqual([1, 0.5, 0]);
});

test('200 sweeps share fewer than 100,000 cells', () => {
  const sweeps = Array.from({ length: 200 }, (_, index) =>
    createSweep(
      { lat: (index % 14) * 0.3, lon: index * 0.02, size: 50 },
      () => 5
    )
  );

  const cellCounts = combineOverview(sweeps).map(
    ({ marginDb }) => marginDb.length
  );

  expect(cellCounts.reduce((sum, count) => sum + count)).toBeLessThan(100_000);
});

test('each cell holds the best margin that any sweep has at its centre', () => {
  // These offsets keep every centre off the edges of the sweeps' cells.
  const offsetDeg = fc
    .integer({ min: -120, max: 120 })
    .map((step) => step / 1000 + 0.00013);
  const sweep = fc
    .record({
      lat: offsetDeg,
      lon: offsetDeg,
      cellDeg: fc.constantFrom(0.003, 0.01, 0.04),
    })
    .map((options) =>
      createSweep(options, (row, column) => row * 10 + column - 30)
    );
  const layout = createLayout(createBounds(0, 0, 0.12, 0.12), 12, 12);

  fc.assert(
    fc.property(fc.array(sweep, { minLength: 1, maxLength: 4 }), (sweeps) => {
      const expected = Array.from({ length: 144 }, (_, index) => {
        const center = {
          lat: (Math.floor(index / 12) + 0.5) / 100,
          lon: ((index % 12) + 0.5) / 100,
        };
        return Math.max(
          ...sweeps.map(
            ({ grid }) => (readCellDbm(grid, center) ?? -Infinity) + 110
          )
        );
      });
      expect([...combineSweeps(sweeps, layout).marginDb]).toEqual(expected);
    }),
    { seed: 1, numRuns: 50 }
  );
});
