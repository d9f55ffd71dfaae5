import {
  computeDistanceM,
  computeMarginDb,
  type GeoPoint,
  unwrapLongitude,
} from '@ridgelink/protocol';
import { contours } from 'd3-contour';
import type { MultiPolygon, Position } from 'geojson';

import { roundToDecimals } from '../round';
import { type ComputedGrid, type CoverageGrid } from './grid';
import { simplifyRing } from './simplify-ring';

export interface OutlineTask extends ComputedGrid {
  readonly sensitivityDbm: number;
}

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

/** The JSON of `outline`: the area where `rxDbm ≥ sensitivityDbm`, with exterior rings counterclockwise. */
export function serializeOutline(task: OutlineTask): string {
  const { grid } = task;
  const fieldSize = grid.size + 2 * BORDER_SIZE;
  const contour = contours()
    .size([fieldSize, fieldSize])
    .contour(createMarginField(task), 0);
  const outline: MultiPolygon = {
    type: 'MultiPolygon',
    coordinates: contour.coordinates.map((rings) =>
      rings.map((ring) =>
        convertToDegrees(
          simplifyRing(ring.map(moveAwayFromCentres), SIMPLIFY_TOLERANCE),
          grid
        ).reverse()
      )
    ),
  };
  return JSON.stringify(outline);
}

/** Non-negative for covered cells. It falls linearly through 0 at the range circle, so the rim is round. */
function createMarginField({ grid, rxDbmByCell, sensitivityDbm }: OutlineTask) {
  const { size, centre, rangeM } = grid;
  const cellSizeM = (2 * rangeM) / size;
  const field: number[] = [];
  for (let row = -BORDER_SIZE; row < size + BORDER_SIZE; row++) {
    for (let column = -BORDER_SIZE; column < size + BORDER_SIZE; column++) {
      const distanceM = computeDistanceM(
        centre,
        convertToPoint(grid, column, row)
      );
      const rimMarginDb = (MAX_MARGIN_DB * (rangeM - distanceM)) / cellSizeM;
      const isInGrid = row >= 0 && row < size && column >= 0 && column < size;
      const rxDbm = isInGrid ? rxDbmByCell[row * size + column]! : NaN;
      field.push(
        limitMarginDb(computeMarginDb(rxDbm, sensitivityDbm), rimMarginDb)
      );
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
function moveAwayFromCentres(vertex: Position): Position {
  return vertex.map((coordinate) => {
    const centre = Math.floor(coordinate) + 0.5;
    const offset = coordinate - centre;
    return Math.abs(offset) < MIN_VERTEX_OFFSET
      ? centre + Math.sign(offset) * MIN_VERTEX_OFFSET
      : coordinate;
  });
}

/** `column` and `row` may be fractional. Longitudes are continuous with the grid's centre. */
function convertToPoint(
  grid: CoverageGrid,
  column: number,
  row: number
): GeoPoint {
  const firstLon = unwrapLongitude(grid.lons[0]!, grid.centre.lon);
  return {
    lat: grid.lats[0]! + row * grid.cellSizeDeg.lat,
    lon: firstLon + column * grid.cellSizeDeg.lon,
  };
}

function convertToDegrees(ring: Position[], grid: CoverageGrid): Position[] {
  const firstCentre = BORDER_SIZE + 0.5;
  const decimalCount = grid.decimalCount - 1;
  return ring.map(([x, y]) => {
    const { lat, lon } = convertToPoint(
      grid,
      x! - firstCentre,
      y! - firstCentre
    );
    return [
      roundToDecimals(lon, decimalCount),
      roundToDecimals(lat, decimalCount),
    ];
  });
}
