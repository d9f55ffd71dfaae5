import {
  type GeoPoint,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Raster as WireRaster,
  unwrapLongitude,
} from '@ridgelink/protocol';

import type { GeoBounds } from '@/core/services/map-view';

export interface CellSizeDeg {
  readonly lat: number;
  readonly lon: number;
}

/** A regular latitude and longitude grid. Its cells are row-major, south to north and west to east. */
export interface RasterLayout {
  /** The outer corner of the first cell. Longitudes continue east from it and may pass ±180. */
  readonly southWest: GeoPoint;
  readonly cellSizeDeg: CellSizeDeg;
  readonly rowCount: number;
  readonly columnCount: number;
}

export interface Raster extends RasterLayout {
  /** NaN marks a cell without data. */
  readonly rxDbm: Float64Array;
}

export function createLayout(
  { southWest, northEast }: GeoBounds,
  rowCount: number,
  columnCount: number
): RasterLayout {
  const cellSizeDeg = {
    lat: (northEast.lat - southWest.lat) / rowCount,
    lon: (northEast.lon - southWest.lon) / columnCount,
  };
  return { southWest, cellSizeDeg, rowCount, columnCount };
}

export function createEmptyRaster(layout: RasterLayout): Raster {
  const rxDbm = new Float64Array(layout.rowCount * layout.columnCount);
  return { ...layout, rxDbm: rxDbm.fill(NaN) };
}

/** Converts the protocol's `raster`. Its longitudes become continuous with `referenceLon`. */
export function decodeRaster(
  { south, west, cellSizeDeg, rowCount, columnCount, rxDbm }: WireRaster,
  referenceLon: number
): Raster {
  const raster = createEmptyRaster({
    southWest: { lat: south, lon: unwrapLongitude(west, referenceLon) },
    cellSizeDeg,
    rowCount,
    columnCount,
  });
  const values = raster.rxDbm;
  for (let index = 0, count = values.length; index < count; index++) {
    const value = rxDbm[index];
    if (typeof value === 'number') values[index] = value;
  }
  return raster;
}

export function getLayoutBounds({
  southWest,
  cellSizeDeg,
  rowCount,
  columnCount,
}: RasterLayout): GeoBounds {
  const northEast = {
    lat: southWest.lat + rowCount * cellSizeDeg.lat,
    lon: southWest.lon + columnCount * cellSizeDeg.lon,
  };
  return { southWest, northEast };
}

/** The area on the sphere of one cell of `row`. */
export function computeCellAreaM2(
  { southWest, cellSizeDeg }: RasterLayout,
  row: number
): number {
  const lat = southWest.lat + (row + 0.5) * cellSizeDeg.lat;
  return (
    cellSizeDeg.lat *
    cellSizeDeg.lon *
    METERS_PER_DEGREE ** 2 *
    Math.cos(lat * RADIANS_PER_DEGREE)
  );
}

/** The power of the cell that contains the position. Null outside the raster, or for a cell without data. */
export function readCellDbm(
  { southWest, cellSizeDeg, rowCount, columnCount, rxDbm }: Raster,
  { lat, lon }: GeoPoint
): number | null {
  const centerLon = southWest.lon + (columnCount * cellSizeDeg.lon) / 2;
  const row = Math.floor((lat - southWest.lat) / cellSizeDeg.lat);
  const column = Math.floor(
    (unwrapLongitude(lon, centerLon) - southWest.lon) / cellSizeDeg.lon
  );
  if (row < 0 || row >= rowCount || column < 0 || column >= columnCount)
    return null;
  const cellDbm = rxDbm[row * columnCount + column]!;
  return Number.isNaN(cellDbm) ? null : cellDbm;
}

/** Resamples to `size` × `size` cells over the same bounds, by nearest neighbour. */
export function resampleRaster(source: Raster, size: number): Raster {
  const raster = createEmptyRaster(
    createLayout(getLayoutBounds(source), size, size)
  );
  const rowStep = source.rowCount / size;
  const columnStep = source.columnCount / size;
  for (let row = 0; row < size; row++) {
    const rowIndex = Math.floor((row + 0.5) * rowStep) * source.columnCount;
    for (let column = 0; column < size; column++) {
      raster.rxDbm[row * size + column] =
        source.rxDbm[rowIndex + (((column + 0.5) * columnStep) | 0)]!;
    }
  }
  return raster;
}

export function computeCellHeightM({ cellSizeDeg }: RasterLayout): number {
  return cellSizeDeg.lat * METERS_PER_DEGREE;
}
