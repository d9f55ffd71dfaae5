import { type GeoPoint, wrapLongitude } from '@ridgelink/protocol';

import { roundToDecimals } from '../round';
import { computeDiscBounds } from '../terrain/tile';

/** `size` × `size` cells around the range circle. Cell `row · size + column` counts from the south-west. */
export interface CoverageGrid {
  readonly size: number;
  readonly centre: GeoPoint;
  readonly rangeM: number;
  readonly cellSizeDeg: { readonly lat: number; readonly lon: number };
  /** Coordinates have this many decimals, which resolves a thousandth of a cell. */
  readonly decimalCount: number;
  /** The cell centres of each row, exactly as sent. */
  readonly lats: readonly number[];
  /** The cell centres of each column, exactly as sent: within ±180. */
  readonly lons: readonly number[];
}

/** A grid and its `rxDbm` for each cell, which is NaN for an omitted cell. */
export interface ComputedGrid {
  readonly grid: CoverageGrid;
  readonly rxDbmByCell: Float64Array;
}

/** The disc must not contain a pole. */
export function createGrid(
  centre: GeoPoint,
  rangeM: number,
  size: number
): CoverageGrid {
  const { south, north, west, east } = computeDiscBounds(centre, rangeM);
  const decimalCount = 3 - Math.floor(Math.log10((north - south) / size));

  /** The origin and the step are both rounded, so the rounded centres are exactly regular. */
  function createAxis(middleDeg: number, extentDeg: number) {
    const stepDeg = roundToDecimals(extentDeg / size, decimalCount);
    const firstDeg = roundToDecimals(
      middleDeg - (stepDeg * (size - 1)) / 2,
      decimalCount
    );
    const centresDeg = Array.from({ length: size }, (_, index) =>
      roundToDecimals(wrapLongitude(firstDeg + index * stepDeg), decimalCount)
    );
    return { stepDeg, centresDeg };
  }

  const rows = createAxis(centre.lat, north - south);
  const columns = createAxis(centre.lon, east - west);
  return {
    size,
    centre: { lat: centre.lat, lon: centre.lon },
    rangeM,
    cellSizeDeg: { lat: rows.stepDeg, lon: columns.stepDeg },
    decimalCount,
    lats: rows.centresDeg,
    lons: columns.centresDeg,
  };
}

export function getCellCentre(grid: CoverageGrid, cellIndex: number): GeoPoint {
  return {
    lat: grid.lats[Math.floor(cellIndex / grid.size)]!,
    lon: grid.lons[cellIndex % grid.size]!,
  };
}

/**
 * Splits the cell indices of a grid into sectors, each sorted by bearing. Consecutive paths then cross
 * nearly the same terrain, which stays in the processor's cache.
 */
export function splitIntoSectors(
  size: number,
  cellsPerSector: number
): Uint32Array[] {
  const middle = (size - 1) / 2;
  const anglesRad = Float64Array.from({ length: size * size }, (_, index) =>
    Math.atan2((index % size) - middle, Math.floor(index / size) - middle)
  );
  const cellIndices = Uint32Array.from(anglesRad.keys()).sort(
    (a, b) => anglesRad[a]! - anglesRad[b]!
  );
  return Array.from(
    { length: Math.ceil(cellIndices.length / cellsPerSector) },
    (_, index) =>
      cellIndices.slice(index * cellsPerSector, (index + 1) * cellsPerSector)
  );
}
