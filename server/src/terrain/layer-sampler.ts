import { MAX_SAMPLE_COUNT } from './great-circle';
import {
  APRON_CELL_COUNT,
  getLayerSamples,
  type TerrainLayer,
  VOID_SAMPLE,
} from './layer';
import { interpolateLattice } from './projection-lattice';

/** The samples `startIndex` to `endIndex − 1` of a path, which all lie in one tile. */
export interface SampleRun {
  readonly lats: Float64Array;
  readonly lons: Float64Array;
  /** The multiple of 360° that brings `lons` to the tile's longitudes. */
  readonly lonShift: number;
  readonly startIndex: number;
  readonly endIndex: number;
}

/** A layer reaches one cell beyond its file's outermost cell centres, plus rounding error. */
const EDGE_CELL_COUNT = APRON_CELL_COUNT - 1.001;

const eastingsM = new Float64Array(MAX_SAMPLE_COUNT);
const northingsM = new Float64Array(MAX_SAMPLE_COUNT);

export class LayerSampler {
  readonly layer: TerrainLayer;
  readonly #samples: Int16Array;

  constructor(buffer: SharedArrayBuffer, layer: TerrainLayer) {
    this.layer = layer;
    this.#samples = getLayerSamples(buffer, layer);
  }

  /** Replaces each NaN of the run in `elevationsM` that this layer has data for, and returns their count. */
  fillRun(run: SampleRun, elevationsM: Float64Array): number {
    const { lattice } = this.layer;
    const { lats, lons, lonShift } = run;
    if (!lattice)
      return this.#interpolate(run, lons, lats, lonShift, elevationsM);

    for (let index = run.startIndex; index < run.endIndex; index++) {
      const lat = lats[index]!;
      const lon = lons[index]! + lonShift;
      eastingsM[index] = interpolateLattice(
        lattice,
        lattice.eastingsM,
        lat,
        lon
      );
      northingsM[index] = interpolateLattice(
        lattice,
        lattice.northingsM,
        lat,
        lon
      );
    }
    return this.#interpolate(run, eastingsM, northingsM, 0, elevationsM);
  }

  /** The innermost loop of a sweep: bilinear interpolation at `(xs[i] + xShift, ys[i])`. */
  #interpolate(
    { startIndex, endIndex }: SampleRun,
    xs: Float64Array,
    ys: Float64Array,
    xShift: number,
    elevationsM: Float64Array
  ): number {
    const samples = this.#samples;
    const { geometry, scaleM, offsetM } = this.layer;
    const columnCount = geometry.columnCount | 0;
    const originX = geometry.originX - xShift;
    const originY = +geometry.originY;
    const columnsPerUnit = 1 / geometry.stepX;
    const rowsPerUnit = 1 / geometry.stepY;
    const maxX = columnCount - 1 - EDGE_CELL_COUNT;
    const maxY = geometry.rowCount - 1 - EDGE_CELL_COUNT;

    let filledCount = 0;
    for (let index = startIndex; index < endIndex; index++) {
      if (!Number.isNaN(elevationsM[index])) continue;
      const x = (xs[index]! - originX) * columnsPerUnit;
      const y = (ys[index]! - originY) * rowsPerUnit;
      const isInside =
        x >= EDGE_CELL_COUNT && x <= maxX && y >= EDGE_CELL_COUNT && y <= maxY;
      if (!isInside) continue;

      const column = x | 0;
      const row = y | 0;
      const cellIndex = row * columnCount + column;
      const topLeft = samples[cellIndex]!;
      const topRight = samples[cellIndex + 1]!;
      const bottomLeft = samples[cellIndex + columnCount]!;
      const bottomRight = samples[cellIndex + columnCount + 1]!;
      if (
        topLeft === VOID_SAMPLE ||
        topRight === VOID_SAMPLE ||
        bottomLeft === VOID_SAMPLE ||
        bottomRight === VOID_SAMPLE
      ) {
        continue;
      }

      const top = topLeft + (topRight - topLeft) * (x - column);
      const bottom = bottomLeft + (bottomRight - bottomLeft) * (x - column);
      elevationsM[index] =
        offsetM + scaleM * (top + (bottom - top) * (y - row));
      filledCount++;
    }
    return filledCount;
  }
}
