import { roundToDecimals } from '@ridgelink/protocol';
import { contours } from 'd3-contour';
import type { MultiPolygon, Position } from 'geojson';

import { CellLocator } from './cell-locator';
import {
  computeCellSizeM,
  countCoordinateDecimals,
  type SweepArea,
} from './grid';
import { simplifyRing } from './simplify-ring';

/** Margins are limited to ± this, so that a shadow's edge is drawn between two cells and not against one. */
const MAX_MARGIN_DB = 10;

/**
 * In cells. A contour passes no nearer to a cell centre than `MIN_VERTEX_OFFSET / √2`, which exceeds the
 * tolerance plus rounding. Simplifying therefore moves no centre across the outline and joins no rings.
 */
const MIN_VERTEX_OFFSET = 0.15;
const SIMPLIFY_TOLERANCE = 0.09;

/** Cells added around the grid, since d3-contour does not interpolate at the edge of its field. */
const BORDER_SIZE = 1;

/**
 * The part of `area` around the cells whose margin is at least 0, with exterior rings counterclockwise.
 * `getMarginDb` returns NaN for a cell without a value. Longitudes are continuous with `grid.west`.
 */
export function traceOutline(
  area: SweepArea,
  getMarginDb: (cellIndex: number) => number
): MultiPolygon {
  const { rowCount, columnCount } = area.grid;
  const contour = contours()
    .size([columnCount + 2 * BORDER_SIZE, rowCount + 2 * BORDER_SIZE])
    .contour(createMarginField(area, getMarginDb), 0);
  return {
    type: 'MultiPolygon',
    coordinates: contour.coordinates.map((rings) =>
      rings.map((ring) =>
        convertToDegrees(
          simplifyRing(ring.map(moveAwayFromCenters), SIMPLIFY_TOLERANCE),
          area
        ).reverse()
      )
    ),
  };
}

/** Non-negative for covered cells. It falls linearly through 0 at the range circle, so the rim is round. */
function createMarginField(
  { grid, center, rangeM }: SweepArea,
  getMarginDb: (cellIndex: number) => number
): number[] {
  const { rowCount, columnCount, cellSizeDeg } = grid;
  const locator = new CellLocator(center, {
    south: grid.south - BORDER_SIZE * cellSizeDeg.lat,
    west: grid.west - BORDER_SIZE * cellSizeDeg.lon,
    cellSizeDeg,
    rowCount: rowCount + 2 * BORDER_SIZE,
    columnCount: columnCount + 2 * BORDER_SIZE,
  });
  const cellSizeM = computeCellSizeM(grid);
  const isInterior = locator.createRangeTest(Math.max(rangeM - cellSizeM, 0));
  const field: number[] = [];
  for (let row = -BORDER_SIZE; row < rowCount + BORDER_SIZE; row++) {
    for (
      let column = -BORDER_SIZE;
      column < columnCount + BORDER_SIZE;
      column++
    ) {
      const rimMarginDb = isInterior(field.length)
        ? MAX_MARGIN_DB
        : (MAX_MARGIN_DB * (rangeM - locator.computeDistanceM(field.length))) /
          cellSizeM;
      const isInGrid =
        row >= 0 && row < rowCount && column >= 0 && column < columnCount;
      const marginDb = isInGrid ? getMarginDb(row * columnCount + column) : NaN;
      field.push(limitMarginDb(marginDb, rimMarginDb));
    }
  }
  return field;
}

/** `marginDb` is NaN for an omitted cell. */
function limitMarginDb(marginDb: number, rimMarginDb: number): number {
  if (Number.isNaN(marginDb)) {
    return rimMarginDb < 0
      ? Math.max(rimMarginDb, -MAX_MARGIN_DB)
      : -MAX_MARGIN_DB;
  }
  if (marginDb < 0) return Math.max(marginDb, -MAX_MARGIN_DB);
  // An exact 0 would put a vertex on the cell's centre, with no side to move to.
  return Math.max(Math.min(marginDb, rimMarginDb, MAX_MARGIN_DB), 1e-6);
}

/** Cell centres are at half-integers, and each vertex lies on the line between two of them. */
function moveAwayFromCenters(vertex: Position): Position {
  return vertex.map((coordinate) => {
    const center = Math.floor(coordinate) + 0.5;
    const offset = coordinate - center;
    return Math.abs(offset) < MIN_VERTEX_OFFSET
      ? center + Math.sign(offset) * MIN_VERTEX_OFFSET
      : coordinate;
  });
}

function convertToDegrees(ring: Position[], { grid }: SweepArea): Position[] {
  const { south, west, cellSizeDeg } = grid;
  const decimalCount = countCoordinateDecimals(cellSizeDeg) - 1;
  return ring.map(([x, y]) => [
    roundToDecimals(west + (x! - BORDER_SIZE) * cellSizeDeg.lon, decimalCount),
    roundToDecimals(south + (y! - BORDER_SIZE) * cellSizeDeg.lat, decimalCount),
  ]);
}
