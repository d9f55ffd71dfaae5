import {
  APRON_CELL_COUNT,
  getLayerSamples,
  type TerrainLayer,
  VOID_SAMPLE,
} from '../cache/layer';
import { interpolateLattice } from '../formats/projection-lattice';
import { countStepsInRange, type Span } from './great-circle';

/** A layer reaches one cell beyond its file's outermost cell centres, plus rounding error. */
const EDGE_CELL_COUNT = APRON_CELL_COUNT - 1.001;

/** A span in fractional columns and rows. */
interface CellLine {
  readonly x: number;
  readonly y: number;
  readonly xStep: number;
  readonly yStep: number;
}

export class LayerSampler {
  readonly layer: TerrainLayer;
  readonly #samples: Int16Array;

  constructor(buffer: SharedArrayBuffer, layer: TerrainLayer) {
    this.layer = layer;
    this.#samples = getLayerSamples(buffer, layer);
  }

  /**
   * Interpolates `elevationsM` bilinearly along `span` until a sample is void or outside the layer, and
   * returns the number of samples written.
   */
  fillSpan(span: Span, elevationsM: Float64Array): number {
    const { geometry, hasVoids } = this.layer;
    const line = this.#convertToCells(span);
    const maxX = geometry.columnCount - 1 - EDGE_CELL_COUNT;
    const maxY = geometry.rowCount - 1 - EDGE_CELL_COUNT;
    const insideCount = Math.min(
      span.endIndex - span.startIndex,
      countStepsInRange(line.x, line.xStep, EDGE_CELL_COUNT, maxX),
      countStepsInRange(line.y, line.yStep, EDGE_CELL_COUNT, maxY)
    );
    const count = hasVoids
      ? this.#countStepsBeforeVoid(line, insideCount)
      : insideCount;
    this.#interpolateLine(line, elevationsM, span.startIndex, count);
    return count;
  }

  /** The number of samples from the start of `span`, which the layer lacks, to the next that it has. */
  measureGap(span: Span): number {
    const { x, y, xStep, yStep } = this.#convertToCells(span);
    const { columnCount, rowCount } = this.layer.geometry;
    const maxCount = span.endIndex - span.startIndex;
    for (let step = 1; step < maxCount; step++) {
      const column = x + step * xStep;
      const row = y + step * yStep;
      const isInside =
        Math.min(column, row, columnCount - 1 - column, rowCount - 1 - row) >=
        EDGE_CELL_COUNT;
      if (isInside && !this.#touchesVoid(column, row)) return step;
    }
    return maxCount;
  }

  #countStepsBeforeVoid(line: CellLine, maxCount: number): number {
    let { x, y } = line;
    for (let step = 0; step < maxCount; step++) {
      if (this.#touchesVoid(x, y)) return step;
      x += line.xStep;
      y += line.yStep;
    }
    return maxCount;
  }

  #touchesVoid(x: number, y: number): boolean {
    const samples = this.#samples;
    const { columnCount } = this.layer.geometry;
    const topIndex = (y | 0) * columnCount + (x | 0);
    const bottomIndex = topIndex + columnCount;
    const lowestSample = Math.min(
      samples[topIndex]!,
      samples[topIndex + 1]!,
      samples[bottomIndex]!,
      samples[bottomIndex + 1]!
    );
    return lowestSample === VOID_SAMPLE;
  }

  /** The innermost loop of a sweep. `| 0` keeps each index a 32-bit integer without an overflow check. */
  #interpolateLine(
    line: CellLine,
    elevationsM: Float64Array,
    startIndex: number,
    count: number
  ): void {
    const samples = this.#samples;
    const columnCount = this.layer.geometry.columnCount | 0;
    const endIndex = (startIndex + count) | 0;
    const { scaleM, offsetM } = this.layer;
    const { xStep, yStep } = line;
    let { x, y } = line;
    for (let index = startIndex | 0; index < endIndex; index++) {
      const column = x | 0;
      const row = y | 0;
      const topIndex = (Math.imul(row, columnCount) + column) | 0;
      const bottomIndex = (topIndex + columnCount) | 0;
      const topLeft = samples[topIndex]!;
      const topRight = samples[(topIndex + 1) | 0]!;
      const bottomLeft = samples[bottomIndex]!;
      const bottomRight = samples[(bottomIndex + 1) | 0]!;
      const top = topLeft + (topRight - topLeft) * (x - column);
      const bottom = bottomLeft + (bottomRight - bottomLeft) * (x - column);
      elevationsM[index] =
        offsetM + scaleM * (top + (bottom - top) * (y - row));
      x += xStep;
      y += yStep;
    }
  }

  #convertToCells({
    startIndex,
    endIndex,
    lat,
    lon,
    latStep,
    lonStep,
  }: Span): CellLine {
    const { geometry, lattice } = this.layer;
    let x = lon;
    let y = lat;
    let xStep = lonStep;
    let yStep = latStep;
    if (lattice) {
      const stepCount = Math.max(endIndex - startIndex - 1, 1);
      const endLat = lat + stepCount * latStep;
      const endLon = lon + stepCount * lonStep;
      const { eastingsM, northingsM } = lattice;
      x = interpolateLattice(lattice, eastingsM, lat, lon);
      y = interpolateLattice(lattice, northingsM, lat, lon);
      xStep =
        (interpolateLattice(lattice, eastingsM, endLat, endLon) - x) /
        stepCount;
      yStep =
        (interpolateLattice(lattice, northingsM, endLat, endLon) - y) /
        stepCount;
    }
    return {
      x: (x - geometry.originX) / geometry.stepX,
      y: (y - geometry.originY) / geometry.stepY,
      xStep: xStep / geometry.stepX,
      yStep: yStep / geometry.stepY,
    };
  }
}
