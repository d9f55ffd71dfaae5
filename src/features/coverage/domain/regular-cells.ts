import {
  type GeoPoint,
  type GridCell,
  MAX_GRID_CELL_COUNT,
  unwrapLongitude,
} from '@ridgelink/protocol';

import type { GeoBounds } from '@/core/services/map-view';

import { type CellSizeDeg, createEmptyRaster, type Raster } from './raster';

const MAX_RASTER_CELL_COUNT = 4 * MAX_GRID_CELL_COUNT;
/** The number of cells that are tested for alignment with a grid. */
const ALIGNMENT_SAMPLE_COUNT = 24;
/** How far a rounded position may be from its cell's centre, in cell sizes. */
const ALIGNMENT_TOLERANCE = 0.2;

/**
 * Copies `cells` into a raster that covers `bounds`, dropping those outside it. Returns null when
 * they are not the centres of a grid of `cellSizeDeg`, or when that raster would be too large.
 */
export function rasterizeRegularCells(
  cells: readonly GridCell[],
  cellSizeDeg: CellSizeDeg,
  bounds: GeoBounds
): Raster | null {
  const samples = samplePositions(cells, bounds);
  const { southWest, northEast } = bounds;
  const rows = fitAxis(
    samples.map(({ lat }) => lat),
    cellSizeDeg.lat,
    southWest.lat,
    northEast.lat
  );
  const columns = fitAxis(
    samples.map(({ lon }) => lon),
    cellSizeDeg.lon,
    southWest.lon,
    northEast.lon
  );
  if (!rows || !columns) return null;
  if (rows.cellCount * columns.cellCount > MAX_RASTER_CELL_COUNT) return null;

  const raster = createEmptyRaster({
    southWest: { lat: rows.startDeg, lon: columns.startDeg },
    cellSizeDeg,
    rowCount: rows.cellCount,
    columnCount: columns.cellCount,
  });
  copyCells(cells, raster);
  return raster;
}

/** The spacing of the distinct latitudes and longitudes, or null when `cells` share too few to be a grid. */
export function inferCellSize(
  cells: readonly GridCell[],
  centerLon: number
): CellSizeDeg | null {
  // A grid of n cells has about √n rows and √n columns.
  const maxLineCount = 8 * Math.sqrt(cells.length);
  const lats = new Set<number>();
  const lons = new Set<number>();
  for (let index = 0; index < cells.length; index++) {
    const { lat, lon } = cells[index]!;
    if (lats.add(lat).size + lons.add(lon).size > maxLineCount) return null;
  }
  if (lats.size < 2 || lons.size < 2) return null;
  return {
    lat: estimateSpacing([...lats]),
    lon: estimateSpacing(
      [...lons].map((lon) => unwrapLongitude(lon, centerLon))
    ),
  };
}

/** The mean of the intervals near the median one, which discounts rounding, omitted lines and outliers. */
function estimateSpacing(values: readonly number[]): number {
  const sorted = Float64Array.from(values).sort();
  const intervals = sorted
    .subarray(1)
    .map((value, index) => value - sorted[index]!)
    .sort();
  const median = intervals[Math.floor((intervals.length - 1) / 2)]!;
  const typical = intervals.filter(
    (interval) => Math.abs(interval - median) <= median / 2
  );
  return typical.reduce((sum, interval) => sum + interval, 0) / typical.length;
}

/** Positions inside `bounds`, taken at even steps through `cells`. */
function samplePositions(
  cells: readonly GridCell[],
  { southWest, northEast }: GeoBounds
): GeoPoint[] {
  const centerLon = (southWest.lon + northEast.lon) / 2;
  const sampleCount = Math.min(cells.length, ALIGNMENT_SAMPLE_COUNT);
  return Array.from({ length: sampleCount }, (_, index) => {
    const cell = cells[Math.floor((index * cells.length) / sampleCount)]!;
    return { lat: cell.lat, lon: unwrapLongitude(cell.lon, centerLon) };
  }).filter(
    ({ lat, lon }) =>
      lat >= southWest.lat &&
      lat <= northEast.lat &&
      lon >= southWest.lon &&
      lon <= northEast.lon
  );
}

/** The cells of `sizeDeg` that span `minDeg..maxDeg` and are centred on `samplesDeg`, if there are such. */
function fitAxis(
  samplesDeg: readonly number[],
  sizeDeg: number,
  minDeg: number,
  maxDeg: number
): { readonly startDeg: number; readonly cellCount: number } | null {
  const [anchorDeg] = samplesDeg;
  if (anchorDeg === undefined || sizeDeg > maxDeg - minDeg) return null;
  const isAligned = samplesDeg.every((sampleDeg) => {
    const offset = (sampleDeg - anchorDeg) / sizeDeg;
    return Math.abs(offset - Math.round(offset)) <= ALIGNMENT_TOLERANCE;
  });
  if (!isAligned) return null;
  const startDeg =
    anchorDeg - (Math.round((anchorDeg - minDeg) / sizeDeg) + 0.5) * sizeDeg;
  return { startDeg, cellCount: Math.ceil((maxDeg - startDeg) / sizeDeg) };
}

/** Cells usually arrive row by row and need no unwrapping, so the loop does that work only when it must. */
function copyCells(cells: readonly GridCell[], raster: Raster): void {
  const { rowCount, columnCount, rxDbm } = raster;
  const { lat: southLat, lon: westLon } = raster.southWest;
  const { lat: heightDeg, lon: widthDeg } = raster.cellSizeDeg;
  const centerLon = westLon + (columnCount * widthDeg) / 2;
  const cellCount = cells.length;
  let rowLat = NaN;
  let rowStartIndex = -1;
  for (let index = 0; index < cellCount; index++) {
    const cell = cells[index]!;
    if (cell.lat !== rowLat) {
      rowLat = cell.lat;
      const row = (rowLat - southLat) / heightDeg;
      rowStartIndex = row >= 0 && row < rowCount ? (row | 0) * columnCount : -1;
    }
    if (rowStartIndex < 0) continue;
    let column = (cell.lon - westLon) / widthDeg;
    if (column < 0 || column >= columnCount) {
      column = (unwrapLongitude(cell.lon, centerLon) - westLon) / widthDeg;
      if (!(column >= 0 && column < columnCount)) continue;
    }
    rxDbm[rowStartIndex + (column | 0)] = cell.rxDbm;
  }
}
