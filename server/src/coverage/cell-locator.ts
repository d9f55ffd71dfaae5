import {
  EARTH_RADIUS_M,
  type GeoPoint,
  getCellCenter,
  RADIANS_PER_DEGREE,
  type RasterGrid,
} from '@ridgelink/protocol';

/**
 * The distance and bearing from `origin` to the centre of each cell. The formulas are those of the
 * protocol's `computeDistanceM` and `computeBearingDeg`, with the sines taken once for each row and column.
 */
export class CellLocator {
  readonly #columnCount: number;
  readonly #originLatCosine: number;
  readonly #originLatSine: number;
  readonly #rows: readonly {
    readonly latSine: number;
    readonly latCosine: number;
    readonly latDeltaHaversine: number;
  }[];
  readonly #columns: readonly {
    readonly lonDeltaSine: number;
    readonly lonDeltaHaversine: number;
  }[];

  constructor(origin: GeoPoint, grid: RasterGrid) {
    const originLatRad = origin.lat * RADIANS_PER_DEGREE;
    this.#columnCount = grid.columnCount;
    this.#originLatCosine = Math.cos(originLatRad);
    this.#originLatSine = Math.sin(originLatRad);
    this.#rows = Array.from({ length: grid.rowCount }, (_, row) => {
      const { lat } = getCellCenter(grid, row * grid.columnCount);
      const latRad = lat * RADIANS_PER_DEGREE;
      return {
        latSine: Math.sin(latRad),
        latCosine: Math.cos(latRad),
        latDeltaHaversine: Math.sin((latRad - originLatRad) / 2) ** 2,
      };
    });
    this.#columns = Array.from({ length: grid.columnCount }, (_, column) => {
      const { lon } = getCellCenter(grid, column);
      const lonDeltaRad = (lon - origin.lon) * RADIANS_PER_DEGREE;
      return {
        lonDeltaSine: Math.sin(lonDeltaRad),
        lonDeltaHaversine: Math.sin(lonDeltaRad / 2) ** 2,
      };
    });
  }

  computeDistanceM(cellIndex: number): number {
    const haversine = Math.min(1, this.#computeHaversine(cellIndex));
    return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
  }

  /** Tells whether a cell is within `rangeM`, at a fraction of the cost of its distance. */
  createRangeTest(rangeM: number): (cellIndex: number) => boolean {
    const maxHaversine = Math.sin(rangeM / (2 * EARTH_RADIUS_M)) ** 2;
    return (cellIndex) => this.#computeHaversine(cellIndex) <= maxHaversine;
  }

  /** From −180 to 180, clockwise from true north. */
  computeBearingDeg(cellIndex: number): number {
    const row = this.#rows[Math.floor(cellIndex / this.#columnCount)]!;
    const column = this.#columns[cellIndex % this.#columnCount]!;
    const lonDeltaCosine = 1 - 2 * column.lonDeltaHaversine;
    const east = column.lonDeltaSine * row.latCosine;
    const north =
      this.#originLatCosine * row.latSine -
      this.#originLatSine * row.latCosine * lonDeltaCosine;
    return Math.atan2(east, north) / RADIANS_PER_DEGREE;
  }

  #computeHaversine(cellIndex: number): number {
    const row = this.#rows[Math.floor(cellIndex / this.#columnCount)]!;
    const column = this.#columns[cellIndex % this.#columnCount]!;
    return (
      row.latDeltaHaversine +
      this.#originLatCosine * row.latCosine * column.lonDeltaHaversine
    );
  }
}
