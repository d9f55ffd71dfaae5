import {
  computeDestination,
  computeDistanceM,
  unwrapLongitude,
} from '@ridgelink/protocol';

import {
  computeCoveredAreaM2,
  createCoverageGrid,
} from '@/features/coverage/domain/coverage-grid';

import {
  buildMarginShapes,
  createPolarSweep,
  createRegularSweep,
  createResponse,
  findBandsAt,
  listPolygons,
  SENSITIVITY_DBM,
  shuffleItems,
} from './sweep-fixtures';

const COLORADO = { lat: 37.5842, lon: -105.2217 };
const RANGE_M = 24_140;

/** A power in the middle of a band that differs from those of the neighbouring cells. */
const computePatternDbm = (_, row, column) =>
  -107.5 + 5 * ((row + 2 * column + 90) % 9);

/** The cells whose position is not drawn in exactly their own band. */
function findMisdrawnCells(shapes, cells, center) {
  return cells.filter(({ lat, lon, rxDbm }) => {
    const bands = findBandsAt(shapes, {
      lat,
      lon: unwrapLongitude(lon, center.lon),
    });
    return bands.length !== 1 || bands[0] !== Math.floor((rxDbm + 110) / 5);
  });
}

function computeFarthestVertexM(shapes, center) {
  const distancesM = listPolygons(shapes)
    .flat(2)
    .map(([lon, lat]) => computeDistanceM(center, { lat, lon }));
  return Math.max(...distancesM);
}

describe.each([
  ['in Colorado', COLORADO, RANGE_M],
  ['of 200 mi at 60° N', { lat: 60, lon: 10 }, 321_869],
  ['south and east of zero', { lat: -33.9, lon: 151.2 }, RANGE_M],
  ['across 180° from the west', { lat: -17, lon: 179.95 }, RANGE_M],
  ['across 180° from the east', { lat: 52, lon: -179.95 }, RANGE_M],
  ['of 0.1 mi', COLORADO, 161],
])('a sweep %s', (_, center, rangeM) => {
  const regularSweep = createRegularSweep(center, rangeM, computePatternDbm);
  const testedCells = regularSweep.gridCells.filter(
    (_, index) => index % 7 === 0
  );
  const polarSweep = createPolarSweep(center, rangeM, 36, () => -100);

  test('draws each cell of a regular grid in its band', () => {
    const shapes = buildMarginShapes(regularSweep, center);
    expect(findMisdrawnCells(shapes, testedCells, center)).toEqual([]);
  });

  test('draws each cell of a shuffled regular grid without cellSizeDeg in its band', () => {
    const gridCells = shuffleItems(regularSweep.gridCells);
    const shapes = buildMarginShapes(
      createResponse({ rangeRingM: rangeM, gridCells }),
      center
    );
    expect(findMisdrawnCells(shapes, testedCells, center)).toEqual([]);
  });

  test('draws shuffled polar cells without gaps', () => {
    const shapes = buildMarginShapes(polarSweep, center);
    const gaps = Array.from({ length: 2000 }, (_, index) =>
      computeDestination(
        center,
        index * 137.5,
        0.98 * rangeM * Math.sqrt(index / 2000)
      )
    ).filter((point) => findBandsAt(shapes, point).length !== 1);
    expect(gaps).toEqual([]);
  });

  test('ends polar cells at the range ring', () => {
    const shapes = buildMarginShapes(polarSweep, center);
    expect(computeFarthestVertexM(shapes, center) / rangeM).toBeLessThan(1.015);
  });

  test('has the area of the disc when every cell is covered', () => {
    const grid = createCoverageGrid(regularSweep, center);
    const areaM2 = computeCoveredAreaM2(grid, SENSITIVITY_DBM);
    expect(areaM2 / (Math.PI * rangeM ** 2)).toBeCloseTo(1, 1);
  });
});

describe('polar cells', () => {
  const sweep = createPolarSweep(COLORADO, RANGE_M, 72, (bearingDeg) =>
    bearingDeg < 90 ? -100 : -120
  );

  test('keep their direction', () => {
    const shapes = buildMarginShapes(sweep, COLORADO);
    const bands = [45, 135, 225, 315].map((bearingDeg) =>
      findBandsAt(shapes, computeDestination(COLORADO, bearingDeg, RANGE_M / 2))
    );
    expect(bands).toEqual([[2], [], [], []]);
  });

  test('that cover one quadrant have a quarter of the area', () => {
    const grid = createCoverageGrid(sweep, COLORADO);
    const areaM2 = computeCoveredAreaM2(grid, SENSITIVITY_DBM);
    expect(areaM2 / (Math.PI * RANGE_M ** 2)).toBeCloseTo(0.25, 2);
  });

  test('do not spread across a half that has none', () => {
    const gridCells = sweep.gridCells.filter(({ lat }) => lat > COLORADO.lat);
    const shapes = buildMarginShapes({ ...sweep, gridCells }, COLORADO);
    const south = computeDestination(COLORADO, 160, 0.6 * RANGE_M);
    expect(findBandsAt(shapes, south)).toEqual([]);
  });
});

describe('irregular responses', () => {
  const sweep = createRegularSweep(COLORADO, RANGE_M, computePatternDbm);
  const testedCells = sweep.gridCells.filter((_, index) => index % 7 === 0);

  test('no cells draw nothing', () => {
    const shapes = buildMarginShapes({ ...sweep, gridCells: [] }, COLORADO);
    expect(shapes.features).toEqual([]);
  });

  test.each([
    ['with', sweep.cellSizeDeg],
    ['without', undefined],
  ])('a single cell %s cellSizeDeg is drawn', (_, cellSizeDeg) => {
    const gridCells = [{ ...COLORADO, rxDbm: -100 }];
    const shapes = buildMarginShapes(
      { ...sweep, gridCells, cellSizeDeg },
      COLORADO
    );
    expect(findBandsAt(shapes, COLORADO)).toEqual([2]);
  });

  test.each([1e-12, 0.0071, 0.05, 1e6])(
    'a wrong cellSizeDeg of %d is ignored',
    (sizeDeg) => {
      const cellSizeDeg = { lat: sizeDeg, lon: sizeDeg };
      const shapes = buildMarginShapes({ ...sweep, cellSizeDeg }, COLORADO);
      expect(findMisdrawnCells(shapes, testedCells, COLORADO)).toEqual([]);
    }
  );

  test.each([
    ['with', sweep.cellSizeDeg],
    ['without', undefined],
  ])('far-away cells %s cellSizeDeg are dropped', (_, cellSizeDeg) => {
    const gridCells = [
      { lat: -80.123, lon: 170.456, rxDbm: -60 },
      ...sweep.gridCells,
      { lat: COLORADO.lat, lon: 0, rxDbm: -60 },
    ];
    const shapes = buildMarginShapes(
      { ...sweep, gridCells, cellSizeDeg },
      COLORADO
    );
    expect(computeFarthestVertexM(shapes, COLORADO)).toBeLessThan(
      1.05 * RANGE_M
    );
  });

  test('a cell omitted from a regular grid without cellSizeDeg stays empty', () => {
    const gridCells = sweep.gridCells.filter(
      (cell) => computeDistanceM(cell, COLORADO) > 1
    );
    const shapes = buildMarginShapes(
      createResponse({ rangeRingM: RANGE_M, gridCells }),
      COLORADO
    );
    expect(findBandsAt(shapes, COLORADO)).toEqual([]);
  });

  test.each([1e-300, 1e300])(
    'a rangeRingM of %d gives a bounded raster',
    (rangeRingM) => {
      const grid = createCoverageGrid({ ...sweep, rangeRingM }, COLORADO);
      expect(grid.rxDbm.length).toBeLessThanOrEqual(1_000_000);
    }
  );
});

test('a cell exactly at the sensitivity counts as covered', () => {
  const grid = createCoverageGrid(
    createRegularSweep(COLORADO, RANGE_M, () => -110.1),
    COLORADO
  );
  expect(computeCoveredAreaM2(grid, -110.1)).toBeGreaterThan(0);
});
