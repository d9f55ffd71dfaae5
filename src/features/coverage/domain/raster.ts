import type { GeoPoint } from '@ridgelink/protocol';

export interface CellSizeDeg {
  readonly lat: number;
  readonly lon: number;
}

/** Received power on a regular latitude and longitude grid. */
export interface Raster {
  /** The outer corner of the first cell. Longitudes continue east from it and may pass ±180. */
  readonly southWest: GeoPoint;
  readonly cellSizeDeg: CellSizeDeg;
  readonly rowCount: number;
  readonly columnCount: number;
  /** Row-major, south to north and west to east. NaN marks a cell without data. */
  readonly rxDbm: Float64Array;
}

export function createEmptyRaster(layout: Omit<Raster, 'rxDbm'>): Raster {
  const rxDbm = new Float64Array(layout.rowCount * layout.columnCount);
  return { ...layout, rxDbm: rxDbm.fill(NaN) };
}
