import {
  computeDiscBounds,
  type GeoPoint,
  getCellCenter,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type RasterGrid,
  roundToDecimals,
} from '@ridgelink/protocol';

export interface Disc {
  readonly center: GeoPoint;
  readonly rangeM: number;
}

/** The cells of `grid` whose centres are in the disc. */
export interface SweepArea extends Disc {
  readonly grid: RasterGrid;
}

/** An area and its `rxDbm` for each cell of the grid, which is NaN for no value. */
export interface ComputedArea {
  readonly area: SweepArea;
  readonly rxDbmByCell: Float64Array;
}

/** `size` × `size` cells around a disc, which must not contain a pole. Their centres have few decimals. */
export function createDiscArea(
  { lat, lon }: GeoPoint,
  rangeM: number,
  size: number
): SweepArea {
  const { south, north, west, east } = computeDiscBounds({ lat, lon }, rangeM);
  const exactSizeDeg = {
    lat: (north - south) / size,
    lon: (east - west) / size,
  };
  const decimalCount = countCoordinateDecimals(exactSizeDeg);

  /** The first centre and the step are both rounded, so the rounded centres are exactly regular. */
  function createAxis(middleDeg: number, exactStepDeg: number) {
    const stepDeg = roundToDecimals(exactStepDeg, decimalCount);
    const firstCenterDeg = roundToDecimals(
      middleDeg - (stepDeg * (size - 1)) / 2,
      decimalCount
    );
    const edgeDeg = firstCenterDeg - stepDeg / 2;
    return { stepDeg, edgeDeg: roundToDecimals(edgeDeg, decimalCount + 1) };
  }

  const rows = createAxis(lat, exactSizeDeg.lat);
  const columns = createAxis(lon, exactSizeDeg.lon);
  const grid = {
    south: rows.edgeDeg,
    west: columns.edgeDeg,
    cellSizeDeg: { lat: rows.stepDeg, lon: columns.stepDeg },
    rowCount: size,
    columnCount: size,
  };
  return { grid, center: { lat, lon }, rangeM };
}

/** The number of decimals that resolves a thousandth of a cell. */
export function countCoordinateDecimals({
  lat,
  lon,
}: RasterGrid['cellSizeDeg']): number {
  return 3 - Math.floor(Math.log10(Math.min(lat, lon)));
}

/** The side of a square with the area of the grid's middle cell. */
export function computeCellSizeM(grid: RasterGrid): number {
  const middleRow = Math.floor(grid.rowCount / 2);
  const { lat } = getCellCenter(grid, middleRow * grid.columnCount);
  const areaDeg2 =
    grid.cellSizeDeg.lat *
    grid.cellSizeDeg.lon *
    Math.cos(lat * RADIANS_PER_DEGREE);
  return METERS_PER_DEGREE * Math.sqrt(areaDeg2);
}
