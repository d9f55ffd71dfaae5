import * as fc from 'fast-check';

import { createHeatScale } from '@/features/coverage/domain/heat-scale';
import { buildHeatShapes } from '@/features/coverage/domain/heat-shapes';

import {
  computeSignedArea,
  findBandsAt,
  listPolygons,
  MARGIN_SCALE,
} from './sweep-fixtures';

/** A grid of 1° cells from 0° N 0° E. */
function createGrid(rowCount, columnCount, computeRxDbm) {
  return {
    southWest: { lat: 0, lon: 0 },
    cellSizeDeg: { lat: 1, lon: 1 },
    rowCount,
    columnCount,
    rxDbm: Float64Array.from({ length: rowCount * columnCount }, (_, index) =>
      computeRxDbm(Math.floor(index / columnCount), index % columnCount)
    ),
  };
}

function classifyPower(rxDbm, scale) {
  const { features } = buildHeatShapes(
    createGrid(1, 1, () => rxDbm),
    scale
  );
  return features[0]?.properties.band ?? 'transparent';
}

describe('bands', () => {
  test.each([
    [-110.01, 'transparent'],
    [-110, 0],
    [-105.01, 0],
    [-105, 1],
    [-70.01, 7],
    [-70, 8],
    [30, 8],
    [NaN, 'transparent'],
  ])('margin mode at −110 dBm gives %d dBm the band %s', (rxDbm, expected) => {
    expect(classifyPower(rxDbm, MARGIN_SCALE)).toBe(expected);
  });

  test('a margin of exactly 10 dB is in the third band despite floating-point error', () => {
    expect(classifyPower(-118.2, createHeatScale('margin', -128.2))).toBe(2);
  });

  test.each([
    [-130.01, -110, 'transparent'],
    [-130, -110, 0],
    [-120, -110, 1],
    [-120, -60, 1],
    [-50.01, -110, 7],
    [-50, -110, 8],
    [-148, -148, 0],
    [-139, -148, 1],
    [-150.01, -148, 'transparent'],
  ])(
    'absolute mode gives %d dBm at a sensitivity of %d dBm the band %s',
    (rxDbm, sensitivityDbm, expected) => {
      const scale = createHeatScale('absolute', sensitivityDbm);
      expect(classifyPower(rxDbm, scale)).toBe(expected);
    }
  );

  test('each band is one feature', () => {
    const grid = createGrid(
      60,
      60,
      (row, column) => -110 + ((row + column) % 50)
    );
    const { features } = buildHeatShapes(grid, MARGIN_SCALE);
    expect(features.map(({ properties }) => properties.band)).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7, 8,
    ]);
  });
});

describe('polygons', () => {
  test('a rectangle of cells has four corners', () => {
    const shapes = buildHeatShapes(
      createGrid(2, 3, () => -100),
      MARGIN_SCALE
    );
    const [[exterior]] = listPolygons(shapes);
    expect(exterior.slice(1).map(String).sort()).toEqual([
      '0,0',
      '0,2',
      '3,0',
      '3,2',
    ]);
  });

  test('every ring is closed', () => {
    const grid = createGrid(9, 9, (row, column) =>
      (row * column) % 4 === 1 ? -80 : -100
    );
    const rings = listPolygons(buildHeatShapes(grid, MARGIN_SCALE)).flat();
    expect(rings.map((ring) => ring.at(-1))).toEqual(
      rings.map(([start]) => start)
    );
  });

  test('a single cell is counterclockwise', () => {
    const shapes = buildHeatShapes(
      createGrid(1, 1, () => -100),
      MARGIN_SCALE
    );
    expect(listPolygons(shapes)[0].map(computeSignedArea)).toEqual([1]);
  });

  test('exteriors are counterclockwise and holes clockwise', () => {
    const grid = createGrid(3, 3, (row, column) =>
      row === 1 && column === 1 ? NaN : -100
    );
    const [rings] = listPolygons(buildHeatShapes(grid, MARGIN_SCALE));
    expect(rings.map(computeSignedArea)).toEqual([9, -1]);
  });

  test('no polygon exceeds the 500 rings that Mapbox keeps', () => {
    const grid = createGrid(89, 120, (row, column) =>
      row % 2 && column % 2 ? NaN : -100
    );
    const ringCounts = listPolygons(buildHeatShapes(grid, MARGIN_SCALE)).map(
      (rings) => rings.length
    );
    expect(Math.max(...ringCounts)).toBeLessThanOrEqual(500);
  });

  test('every cell lies in exactly one polygon, of its own band', () => {
    // 50 columns span two tracing blocks. Band 0 is frequent enough to enclose holes; −1 is uncovered.
    const band = fc.constantFrom(0, 0, 0, 0, 1, -1);
    const row = fc.array(band, { minLength: 50, maxLength: 50 });
    fc.assert(
      fc.property(fc.array(row, { minLength: 1, maxLength: 12 }), (rows) => {
        const grid = createGrid(
          rows.length,
          50,
          (y, x) => -108 + 5 * rows[y][x]
        );
        const shapes = buildHeatShapes(grid, MARGIN_SCALE);
        const actual = rows.map((bands, y) =>
          bands.map((_, x) =>
            findBandsAt(shapes, { lat: y + 0.5, lon: x + 0.5 })
          )
        );
        expect(actual).toEqual(
          rows.map((bands) => bands.map((value) => (value < 0 ? [] : [value])))
        );
      }),
      { seed: 1, numRuns: 40 }
    );
  });
});
