import {
  clampToRange,
  type RasterGrid,
  roundToDecimals,
} from '@ridgelink/protocol';
import type { MultiPolygon, Position } from 'geojson';

import { CellLocator } from './cell-locator';
import {
  computeCellSizeM,
  countCoordinateDecimals,
  type SweepArea,
} from './grid';
import { simplifyRing } from './simplify-ring';
import { type Mask, tracePolygons } from './trace-polygons';

/** Margins are limited to ± this, so that a shadow's edge is drawn between two cells and not against one. */
const MAX_MARGIN_DB = 10;

/**
 * In cells. A contour passes no nearer to a cell centre than `CROSSING_FRACTION.min / √2`, which exceeds the
 * tolerance plus rounding. Simplifying therefore moves no centre across the outline and joins no rings.
 */
const CROSSING_FRACTION = { min: 0.15, max: 0.85 };
const SIMPLIFY_TOLERANCE = 0.09;

/**
 * The part of `area` around the cells whose margin is at least 0, with exterior rings counterclockwise.
 * `getMarginDb` returns NaN for a cell without a value. Longitudes are continuous with `grid.west`.
 */
export function traceOutline(
  area: SweepArea,
  getMarginDb: (cellIndex: number) => number
): MultiPolygon {
  const borderedGrid = addBorder(area.grid);
  const mask = createMask(area, borderedGrid, getMarginDb);
  return {
    type: 'MultiPolygon',
    coordinates: tracePolygons(mask).map((rings) =>
      rings.map((ring) =>
        convertToDegrees(simplifyRing(ring, SIMPLIFY_TOLERANCE), borderedGrid)
      )
    ),
  };
}

/** One more cell on each side, through which the rings at the edge of `grid` close. */
function addBorder(grid: RasterGrid): RasterGrid {
  const { south, west, cellSizeDeg, rowCount, columnCount } = grid;
  return {
    south: south - cellSizeDeg.lat,
    west: west - cellSizeDeg.lon,
    cellSizeDeg,
    rowCount: rowCount + 2,
    columnCount: columnCount + 2,
  };
}

/** The covered cells of `borderedGrid`. The boundary passes where the margin, interpolated linearly, is 0. */
function createMask(
  { grid, center, rangeM }: SweepArea,
  borderedGrid: RasterGrid,
  getMarginDb: (cellIndex: number) => number
): Mask {
  const { rowCount, columnCount } = borderedGrid;
  const marginsDb = new Float32Array(rowCount * columnCount).fill(NaN);
  const isInside = new Uint8Array(marginsDb.length);
  for (let row = 0; row < grid.rowCount; row++) {
    for (let column = 0; column < grid.columnCount; column++) {
      const marginDb = getMarginDb(row * grid.columnCount + column);
      const index = (row + 1) * columnCount + column + 1;
      marginsDb[index] = marginDb;
      if (marginDb >= 0) isInside[index] = 1;
    }
  }

  const locator = new CellLocator(center, borderedGrid);
  const cellSizeM = computeCellSizeM(grid);
  const isInterior = locator.createRangeTest(Math.max(rangeM - cellSizeM, 0));

  /** It falls linearly through 0 at the range circle, so that the rim is round. */
  function computeRimMarginDb(index: number): number {
    if (isInterior(index)) return MAX_MARGIN_DB;
    const insetM = rangeM - locator.computeDistanceM(index);
    return (MAX_MARGIN_DB * insetM) / cellSizeM;
  }

  function getCrossingFraction(insideIndex: number, outsideIndex: number) {
    const insideDb = clampToRange(
      Math.min(marginsDb[insideIndex]!, computeRimMarginDb(insideIndex)),
      { min: 0, max: MAX_MARGIN_DB }
    );
    const outsideDb = limitOutsideMarginDb(
      marginsDb[outsideIndex]!,
      computeRimMarginDb(outsideIndex)
    );
    return clampToRange(insideDb / (insideDb - outsideDb), CROSSING_FRACTION);
  }

  return { columnCount, isInside, getCrossingFraction };
}

/** Always negative. `marginDb` is negative too, or NaN for an omitted cell. */
function limitOutsideMarginDb(marginDb: number, rimMarginDb: number): number {
  if (marginDb < 0) return Math.max(marginDb, -MAX_MARGIN_DB);
  return rimMarginDb < 0
    ? Math.max(rimMarginDb, -MAX_MARGIN_DB)
    : -MAX_MARGIN_DB;
}

function convertToDegrees(ring: Position[], grid: RasterGrid): Position[] {
  const { south, west, cellSizeDeg } = grid;
  const decimalCount = countCoordinateDecimals(cellSizeDeg) - 1;
  return ring.map(([column, row]) => [
    roundToDecimals(west + (column! + 0.5) * cellSizeDeg.lon, decimalCount),
    roundToDecimals(south + (row! + 0.5) * cellSizeDeg.lat, decimalCount),
  ]);
}
