import * as fc from 'fast-check';

import {
  combineOverview,
  combineSweeps,
} from '@/features/coverage/domain/combine-sweeps';
import { measureAreas } from '@/features/coverage/domain/coverage-areas';
import {
  buildCoverageShapes,
  buildDetailedOutline,
} from '@/features/coverage/domain/coverage-shapes';
import { despeckleLabels } from '@/features/coverage/domain/despeckle';
import { createHeatKey } from '@/features/coverage/domain/heat-key';
import { MARGIN_SCALE } from '@/features/coverage/domain/heat-scale';
import { createLayout } from '@/features/coverage/domain/raster';

import { createBounds, createSweep } from './raster-fixtures';
import { computeSignedArea, findBandsAt, listPolygons } from './sweep-fixtures';

const MARGIN_KEY = { type: 'margin', scale: MARGIN_SCALE };

function createDetail(bounds, marginDb) {
  const sweep = createSweep({}, () => marginDb);
  return {
    bounds,
    rasters: [combineSweeps([sweep], createLayout(bounds, 16, 16))],
  };
}

describe('a detail window', () => {
  const sweeps = [createSweep({}, () => 2)];
  const overview = combineOverview(sweeps);

  test('replaces exactly its own area of the overview', () => {
    const startDeg = fc
      .integer({ min: 1, max: 500 })
      .map((step) => step / 10_000);
    const sizeDeg = fc
      .integer({ min: 20, max: 490 })
      .map((step) => step / 10_000);
    fc.assert(
      fc.property(startDeg, startDeg, sizeDeg, (south, west, size) => {
        const detail = createDetail(
          createBounds(south, west, south + size, west + size),
          22
        );

        const { features } = buildCoverageShapes(
          sweeps,
          overview,
          detail,
          MARGIN_KEY
        );

        const [outerArea, innerArea] = features.map(({ geometry }) =>
          geometry.coordinates
            .flat()
            .reduce((sum, ring) => sum + computeSignedArea(ring), 0)
        );
        expect(innerArea).toBeCloseTo(size ** 2, 10);
        expect(outerArea).toBeCloseTo(0.01 - size ** 2, 10);
      }),
      { seed: 1, numRuns: 50 }
    );
  });

  test('draws no outline along its own edge', () => {
    const detail = createDetail(createBounds(0.03, 0.03, 0.06, 0.06), 22);

    const positions = buildDetailedOutline(overview, detail).coordinates.flat();

    const isOnOuterEdge = (position) =>
      position.some((deg) => deg === 0 || deg === 0.1);
    expect(positions.filter((position) => !isOnOuterEdge(position))).toEqual(
      []
    );
  });
});

describe('a lone cell among 256 × 256', () => {
  const sweeps = [
    createSweep({ size: 256 }, (row, column) =>
      row === 100 && column === 100 ? 7 : 12
    ),
  ];
  const overview = combineOverview(sweeps);
  const center = { lat: 1.005, lon: 1.005 };

  test('merges with its neighbours in the overview', () => {
    const shapes = buildCoverageShapes(sweeps, overview, null, MARGIN_KEY);

    expect(listPolygons(shapes).filter((rings) => rings.length > 1)).toEqual(
      []
    );
  });

  test('has its own band in the detail', () => {
    const detail = {
      bounds: createBounds(0.9, 0.9, 1.1, 1.1),
      rasters: overview,
    };

    const shapes = buildCoverageShapes(sweeps, overview, detail, MARGIN_KEY);

    expect(findBandsAt(shapes, center)).toEqual([1]);
  });
});

test('despeckling never changes which cells are drawn', () => {
  const labels = fc.uint8Array({
    min: 0,
    max: 4,
    minLength: 64,
    maxLength: 64,
  });
  fc.assert(
    fc.property(labels, (original) => {
      const raster = despeckleLabels({
        rowCount: 8,
        columnCount: 8,
        labels: original,
      });
      expect([...raster.labels].map(Boolean)).toEqual(
        [...original].map(Boolean)
      );
    }),
    { seed: 1 }
  );
});

test.each([
  [4, 5],
  [6, 10],
])(
  'with %d of 10 rows above 40 dB, a band is %d dB wide',
  (strongRowCount, expectedDb) => {
    const sweeps = [createSweep({}, (row) => (row < strongRowCount ? 41 : 39))];

    const { scale } = createHeatKey({
      view: 'site',
      heatMode: 'margin',
      heatPalette: 'custom',
      sweeps,
      areas: measureAreas(combineOverview(sweeps), 1),
    });

    expect(scale.bandWidthDb).toBe(expectedDb);
  }
);
