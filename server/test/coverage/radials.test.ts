import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  computeDestination,
  computeDistanceM,
  createRasterGrid,
  getCellCenter,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { computeCellSizeM, createDiscArea } from '../../src/coverage/grid';
import { planSectors } from '../../src/coverage/plan-sectors';
import { snapToSample } from '../../src/coverage/snap-to-sample';

const GRID_SIZE = 24;

const centers = fc.record({
  lat: fc.integer({ min: -80, max: 80 }),
  lon: fc.integer({ min: -180, max: 180 }),
});
const rangesM = fc.nat(100).map((step) => 161 * 1990 ** (step / 100));
const discAreas = fc
  .tuple(centers, rangesM)
  .map(([center, rangeM]) => createDiscArea(center, rangeM, GRID_SIZE));

/** A window a tenth of the range across, half the range from the centre. */
const windowAreas = fc
  .tuple(centers, rangesM, fc.nat(359))
  .map(([center, rangeM, bearingDeg]) => {
    const southWest = computeDestination(center, bearingDeg, rangeM / 2);
    const northEast = computeDestination(southWest, 45, rangeM / 7);
    const bounds = {
      south: southWest.lat,
      west: southWest.lon,
      north: northEast.lat,
      east: northEast.lon,
    };
    return { center, rangeM, grid: createRasterGrid(bounds, GRID_SIZE) };
  });

/** Each planned cell, with the sample that it is computed at. */
function listSamples(area, linkSpacingM) {
  const origin = area.center;
  return planSectors({ origin, area, minSectorCount: 3 }).flatMap((sector) =>
    sector.bearings.flatMap(({ bearingDeg, startOffset, endOffset }) =>
      Array.from(
        sector.cellIndices.slice(startOffset, endOffset),
        (cellIndex) => {
          const center = getCellCenter(area.grid, cellIndex);
          const { spacingM, sampleIndex } = snapToSample(
            computeDistanceM(origin, center),
            linkSpacingM,
            sector
          );
          const distanceM = spacingM * sampleIndex;
          const point = computeDestination(origin, bearingDeg, distanceM);
          return {
            cellIndex,
            center,
            point,
            bearingDeg,
            spacingM,
            sampleIndex,
          };
        }
      )
    )
  );
}

function assertForAllAreas(checkSamples) {
  fc.assert(
    fc.property(
      fc.oneof(discAreas, windowAreas),
      fc.constantFrom(30, 90),
      (area, linkSpacingM) =>
        checkSamples(listSamples(area, linkSpacingM), area)
    ),
    { seed: 1, numRuns: 80 }
  );
}

describe('the radials of a sweep', () => {
  it('serve each cell in range once', () => {
    assertForAllAreas((samples, { grid, center, rangeM }) => {
      const expectedIndices = [...Array(GRID_SIZE ** 2).keys()].filter(
        (index) =>
          computeDistanceM(center, getCellCenter(grid, index)) <= rangeM
      );
      assert.deepEqual(
        samples.map(({ cellIndex }) => cellIndex).sort((a, b) => a - b),
        expectedIndices
      );
    });
  });

  it('pass within 0.61 cells of each centre, and 0.84 at the rim', () => {
    assertForAllAreas((samples, area) => {
      const cellSizeM = computeCellSizeM(area.grid);
      const getDistanceM = ({ center }) =>
        computeDistanceM(area.center, center);
      const innerRadiusM = Math.max(...samples.map(getDistanceM)) - cellSizeM;
      for (const sample of samples) {
        const errorM = computeDistanceM(sample.center, sample.point);
        const limit =
          getDistanceM(sample) < innerRadiusM
            ? Math.hypot(1 / 2, 1 / 3)
            : Math.hypot(1 / 2, 2 / 3);
        assert.ok(
          errorM <= 1.01 * limit * cellSizeM,
          `${errorM} of ${cellSizeM} m`
        );
      }
    });
  });

  it('end within the range', () => {
    assertForAllAreas((samples, { rangeM }) =>
      samples.every(
        ({ spacingM, sampleIndex }) => spacingM * sampleIndex <= rangeM
      )
    );
  });

  it('give each path 16 to 4,000 intervals, as a link has', () => {
    assertForAllAreas((samples) =>
      samples.every(
        ({ sampleIndex }) => sampleIndex >= 16 && sampleIndex <= 4000
      )
    );
  });

  it('are each shared by at least 20 cells in a default sweep', () => {
    const area = createDiscArea({ lat: 40, lon: 0 }, 48_000, 256);
    const samples = listSamples(area, 90);
    const radials = new Set(
      samples.map(({ bearingDeg, spacingM }) => `${bearingDeg} ${spacingM}`)
    );
    assert.ok(samples.length / radials.size >= 20, `${radials.size} radials`);
  });
});
