import {
  clampToRange,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@ridgelink/protocol';

import type { GeoBounds } from '@/core/services/map-view';

import { getCenterLon, hasOverlap, mergeBounds, unwrapBounds } from './bounds';
import { computeThresholdDbm, type Reception } from './direction';
import {
  computeCellHeightM,
  createLayout,
  getLayoutBounds,
  type Raster,
  type RasterLayout,
} from './raster';

/** The cells of the overview of several sites, whatever their number. */
const OVERVIEW_CELL_COUNT = 288 ** 2;

export interface Sweep extends Reception {
  readonly grid: Raster;
}

/** What a list of at most 255 sweeps gives together at each cell. */
export interface MarginRaster extends RasterLayout {
  /** The best margin, or −Infinity where no sweep has a value. */
  readonly marginDb: Float64Array;
  /** The index of the sweep with that margin. */
  readonly sweepIndices: Uint8Array;
  /** The number of sweeps with a margin of 0 dB or more. */
  readonly sweepCounts: Uint8Array;
}

/** Samples each sweep at the cell centres of `layout`. A sweep costs only the cells that it overlaps. */
export function combineSweeps(
  sweeps: readonly Sweep[],
  { southWest, cellSizeDeg, rowCount, columnCount }: RasterLayout
): MarginRaster {
  const cellCount = rowCount * columnCount;
  const combined = {
    southWest,
    cellSizeDeg,
    rowCount,
    columnCount,
    marginDb: new Float64Array(cellCount).fill(-Infinity),
    sweepIndices: new Uint8Array(cellCount),
    sweepCounts: new Uint8Array(cellCount),
  };
  sweeps.forEach((sweep, sweepIndex) => addSweep(combined, sweep, sweepIndex));
  return combined;
}

/**
 * The whole of `sweeps`, as rasters that do not overlap. A single sweep keeps its cells. Sweeps far
 * from each other get separate rasters, so that the empty ground between them costs no resolution.
 */
export function combineOverview(sweeps: readonly Sweep[]): MarginRaster[] {
  if (sweeps.length === 1) return [combineSweeps(sweeps, sweeps[0]!.grid)];
  return groupSweeps(sweeps).map((group) => {
    const cellCount = (OVERVIEW_CELL_COUNT * group.sweepCount) / sweeps.length;
    return combineSweeps(sweeps, createGroupLayout(group, cellCount));
  });
}

interface SweepGroup {
  readonly bounds: GeoBounds;
  readonly sweepCount: number;
  readonly minCellSizeM: number;
}

/** Merges groups until no two overlap. All longitudes are continuous with the first sweep's. */
function groupSweeps(sweeps: readonly Sweep[]): SweepGroup[] {
  const groups: SweepGroup[] = [];
  for (const { grid } of sweeps) {
    let group = {
      bounds: unwrapBounds(
        getLayoutBounds(grid),
        sweeps[0]!.grid.southWest.lon
      ),
      sweepCount: 1,
      minCellSizeM: computeCellHeightM(grid),
    };
    const findOverlapIndex = () =>
      groups.findIndex(({ bounds }) => hasOverlap(bounds, group.bounds));
    for (
      let index = findOverlapIndex();
      index >= 0;
      index = findOverlapIndex()
    ) {
      const other = groups.splice(index, 1)[0]!;
      group = {
        bounds: mergeBounds(group.bounds, other.bounds),
        sweepCount: group.sweepCount + other.sweepCount,
        minCellSizeM: Math.min(group.minCellSizeM, other.minCellSizeM),
      };
    }
    groups.push(group);
  }
  return groups;
}

/** About `cellCount` square cells, or fewer if those would be finer than every sweep's. */
function createGroupLayout(
  { bounds, minCellSizeM }: SweepGroup,
  cellCount: number
): RasterLayout {
  const { southWest, northEast } = bounds;
  const centerLatRad =
    ((southWest.lat + northEast.lat) / 2) * RADIANS_PER_DEGREE;
  const heightM = (northEast.lat - southWest.lat) * METERS_PER_DEGREE;
  const widthM =
    (northEast.lon - southWest.lon) *
    METERS_PER_DEGREE *
    Math.abs(Math.cos(centerLatRad));
  const cellSizeM = Math.max(
    minCellSizeM,
    Math.sqrt((heightM * widthM) / cellCount)
  );
  const countCells = (lengthM: number) =>
    Math.round(clampToRange(lengthM / cellSizeM, { min: 1, max: cellCount }));
  return createLayout(bounds, countCells(heightM), countCells(widthM));
}

interface Axis {
  readonly startDeg: number;
  readonly cellSizeDeg: number;
  readonly cellCount: number;
}

/** For each cell of `target` from `firstIndex` on, the cell of `source` that contains its centre. */
function mapAxis(target: Axis, source: Axis) {
  const step = target.cellSizeDeg / source.cellSizeDeg;
  const offset =
    (target.startDeg - source.startDeg) / source.cellSizeDeg + step / 2;
  const firstIndex = Math.max(0, Math.ceil(-offset / step));
  const sourceIndices: number[] = [];
  for (let index = firstIndex; index < target.cellCount; index++) {
    const sourceIndex = offset + index * step;
    if (sourceIndex >= source.cellCount) break;
    sourceIndices.push(sourceIndex | 0);
  }
  return { firstIndex, sourceIndices };
}

function getAxes({
  southWest,
  cellSizeDeg,
  rowCount,
  columnCount,
}: RasterLayout) {
  return {
    rows: {
      startDeg: southWest.lat,
      cellSizeDeg: cellSizeDeg.lat,
      cellCount: rowCount,
    },
    columns: {
      startDeg: southWest.lon,
      cellSizeDeg: cellSizeDeg.lon,
      cellCount: columnCount,
    },
  };
}

function addSweep(
  combined: MarginRaster,
  sweep: Sweep,
  sweepIndex: number
): void {
  const { grid } = sweep;
  const bounds = getLayoutBounds(combined);
  const gridBounds = unwrapBounds(getLayoutBounds(grid), getCenterLon(bounds));
  if (!hasOverlap(bounds, gridBounds)) return;

  const target = getAxes(combined);
  const source = getAxes({ ...grid, southWest: gridBounds.southWest });
  const rows = mapAxis(target.rows, source.rows);
  const { firstIndex: firstColumn, sourceIndices: sourceColumns } = mapAxis(
    target.columns,
    source.columns
  );
  const width = sourceColumns.length;
  const thresholdDbm = computeThresholdDbm(sweep);
  const { marginDb, sweepIndices, sweepCounts } = combined;
  const { rxDbm } = grid;

  rows.sourceIndices.forEach((sourceRow, rowOffset) => {
    const sourceStart = sourceRow * grid.columnCount;
    const start =
      (rows.firstIndex + rowOffset) * combined.columnCount + firstColumn;
    for (let column = 0; column < width; column++) {
      const cellDb =
        rxDbm[sourceStart + sourceColumns[column]!]! - thresholdDbm;
      const index = start + column;
      if (cellDb >= 0) sweepCounts[index]!++;
      if (cellDb > marginDb[index]!) {
        marginDb[index] = cellDb;
        sweepIndices[index] = sweepIndex;
      }
    }
  });
}
