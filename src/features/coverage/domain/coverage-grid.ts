import {
  clampToRange,
  type CoverageResponse,
  EARTH_RADIUS_M,
  type GeoPoint,
  RADIANS_PER_DEGREE,
} from '@ridgelink/protocol';

import { computeRingBounds, computeRingHalfWidthDeg } from './range-ring';
import type { CellSizeDeg, Raster } from './raster';
import { inferCellSize, rasterizeRegularCells } from './regular-cells';
import { rasterizeScatteredCells } from './scattered-cells';

/** Keeps a cell whose rounded position lies just outside the range ring. */
const RANGE_TOLERANCE_FACTOR = 1.001;

export type CoverageGrid = Raster;

/**
 * Rasterises the cells of a sweep around `center`, within its range ring. A regular grid keeps its
 * cells, also when `cellSizeDeg` is absent or wrong; any other layout is resampled.
 */
export function createCoverageGrid(
  { gridCells, cellSizeDeg, rangeRingM }: CoverageResponse,
  center: GeoPoint
): CoverageGrid {
  const radiusM = rangeRingM * RANGE_TOLERANCE_FACTOR;
  const bounds = computeRingBounds(center, radiusM);
  const rasterizeWithSize = (sizeDeg: CellSizeDeg | null | undefined) =>
    sizeDeg && rasterizeRegularCells(gridCells, sizeDeg, bounds);
  const grid =
    rasterizeWithSize(cellSizeDeg) ??
    rasterizeWithSize(inferCellSize(gridCells, center.lon)) ??
    rasterizeScatteredCells(gridCells, bounds);
  clearCellsOutsideRing(grid, center, radiusM);
  return grid;
}

/** The area on the sphere of the cells with `rxDbm ≥ sensitivityDbm`. */
export function computeCoveredAreaM2(
  { southWest, cellSizeDeg, rowCount, columnCount, rxDbm }: CoverageGrid,
  sensitivityDbm: number
): number {
  const equatorCellAreaM2 =
    cellSizeDeg.lat *
    cellSizeDeg.lon *
    (RADIANS_PER_DEGREE * EARTH_RADIUS_M) ** 2;
  let areaM2 = 0;
  for (let row = 0; row < rowCount; row++) {
    const endIndex = (row + 1) * columnCount;
    let coveredCount = 0;
    for (let index = row * columnCount; index < endIndex; index++) {
      if (rxDbm[index]! >= sensitivityDbm) coveredCount++;
    }
    const lat = southWest.lat + (row + 0.5) * cellSizeDeg.lat;
    areaM2 +=
      coveredCount * equatorCellAreaM2 * Math.cos(lat * RADIANS_PER_DEGREE);
  }
  return areaM2;
}

function clearCellsOutsideRing(
  { southWest, cellSizeDeg, rowCount, columnCount, rxDbm }: CoverageGrid,
  center: GeoPoint,
  radiusM: number
): void {
  const columnRange = { min: 0, max: columnCount };
  const centerColumn = (center.lon - southWest.lon) / cellSizeDeg.lon;
  for (let row = 0; row < rowCount; row++) {
    const lat = southWest.lat + (row + 0.5) * cellSizeDeg.lat;
    const halfWidth =
      computeRingHalfWidthDeg(center, radiusM, lat) / cellSizeDeg.lon;
    const westColumn = clampToRange(
      Math.round(centerColumn - halfWidth),
      columnRange
    );
    const eastColumn = clampToRange(
      Math.round(centerColumn + halfWidth),
      columnRange
    );
    const rowIndex = row * columnCount;
    rxDbm.fill(NaN, rowIndex, rowIndex + westColumn);
    rxDbm.fill(NaN, rowIndex + eastColumn, rowIndex + columnCount);
  }
}
