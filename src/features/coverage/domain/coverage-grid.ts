import {
  clampToRange,
  type CoverageResponse,
  type GeoPoint,
  type RasterResponse,
} from '@ridgelink/protocol';

import {
  computeCircleBounds,
  computeCircleHalfWidthDeg,
} from '@/core/map/circle';
import type { GeoBounds } from '@/core/services/map-view';

import {
  type CellSizeDeg,
  computeCellAreaM2,
  decodeRaster,
  type Raster,
} from './raster';
import { inferCellSize, rasterizeRegularCells } from './regular-cells';
import { rasterizeScatteredCells } from './scattered-cells';

/** Keeps a cell whose rounded position lies just outside the range ring. */
const RANGE_TOLERANCE_FACTOR = 1.001;

export type CoverageGrid = Raster;

/** A `/coverage` response in either format. */
export type SweepResponse = CoverageResponse | RasterResponse;

/** The cells of a sweep around `center`, within its range ring. */
export function createCoverageGrid(
  response: SweepResponse,
  center: GeoPoint
): CoverageGrid {
  const radiusM = response.rangeRingM * RANGE_TOLERANCE_FACTOR;
  const grid =
    'raster' in response
      ? decodeRaster(response.raster, center.lon)
      : rasterizeCells(response, computeCircleBounds(center, radiusM), center);
  clearCellsOutsideRing(grid, center, radiusM);
  return grid;
}

/** A regular grid keeps its cells, also when `cellSizeDeg` is absent or wrong; any other layout is resampled. */
function rasterizeCells(
  { gridCells, cellSizeDeg }: CoverageResponse,
  bounds: GeoBounds,
  center: GeoPoint
): Raster {
  const rasterizeWithSize = (sizeDeg: CellSizeDeg | null | undefined) =>
    sizeDeg && rasterizeRegularCells(gridCells, sizeDeg, bounds);
  return (
    rasterizeWithSize(cellSizeDeg) ??
    rasterizeWithSize(inferCellSize(gridCells, center.lon)) ??
    rasterizeScatteredCells(gridCells, bounds)
  );
}

/** The area on the sphere of the cells with `rxDbm ≥ sensitivityDbm`. */
export function computeCoveredAreaM2(
  grid: CoverageGrid,
  sensitivityDbm: number
): number {
  const { rowCount, columnCount, rxDbm } = grid;
  let areaM2 = 0;
  for (let row = 0; row < rowCount; row++) {
    const endIndex = (row + 1) * columnCount;
    let coveredCount = 0;
    for (let index = row * columnCount; index < endIndex; index++) {
      if (rxDbm[index]! >= sensitivityDbm) coveredCount++;
    }
    areaM2 += coveredCount * computeCellAreaM2(grid, row);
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
      computeCircleHalfWidthDeg(center, radiusM, lat) / cellSizeDeg.lon;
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
