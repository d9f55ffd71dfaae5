import {
  computeDistanceM,
  computeMarginDb,
  unwrapLongitude,
} from '@ridgelink/protocol';
import { contours } from 'd3-contour';
import type { MultiPolygon, Position } from 'geojson';

import { roundToDecimals } from '../round';
import { type ComputedGrid, type CoverageGrid, getCellCentre } from './grid';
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

/** The JSON of `outline`: the area where `rxDbm ≥ sensitivityDbm`, with exterior rings counterclockwise. */
export function serializeOutline(task: OutlineTask): string {
  const { grid } = task;
  const contour = contours()
    .size([grid.size, grid.size])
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
  const cellSizeM = (2 * grid.rangeM) / grid.size;
  const field: number[] = [];
  for (let index = 0; index < rxDbmByCell.length; index++) {
    const rxDbm = rxDbmByCell[index]!;
    const distanceM = computeDistanceM(grid.centre, getCellCentre(grid, index));
    const rimMarginDb = (MAX_MARGIN_DB * (grid.rangeM - distanceM)) / cellSizeM;
    let marginDb = rimMarginDb < 0 ? rimMarginDb : -MAX_MARGIN_DB;
    if (!Number.isNaN(rxDbm)) {
      marginDb = Math.min(computeMarginDb(rxDbm, sensitivityDbm), rimMarginDb);
    }
    // An exact 0 would put a vertex on the cell's centre, with no side to move to.
    if (marginDb === 0) marginDb = 1e-6;
    field.push(Math.max(-MAX_MARGIN_DB, Math.min(marginDb, MAX_MARGIN_DB)));
  }
  return field;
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

function convertToDegrees(ring: Position[], grid: CoverageGrid): Position[] {
  const { cellSizeDeg } = grid;
  const firstLon = unwrapLongitude(grid.lons[0]!, grid.centre.lon);
  const firstLat = grid.lats[0]!;
  const decimalCount = grid.decimalCount - 1;
  return ring.map((vertex) => [
    roundToDecimals(
      firstLon + (vertex[0]! - 0.5) * cellSizeDeg.lon,
      decimalCount
    ),
    roundToDecimals(
      firstLat + (vertex[1]! - 0.5) * cellSizeDeg.lat,
      decimalCount
    ),
  ]);
}
