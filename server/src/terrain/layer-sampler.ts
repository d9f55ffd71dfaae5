import { countStepsInRange, type Span } from './great-circle';
import {
  APRON_CELL_COUNT,
  getLayerSamples,
  type TerrainLayer,
  VOID_SAMPLE,
} from './layer';
import { interpolateLattice } from './projection-lattice';

/** A layer reaches one cell beyond its file's outermost cell centres, plus rounding error. */
const EDGE_CELL_COUNT = APRON_CELL_COUNT - 1.001;

export class LayerSampler {
  readonly layer: TerrainLayer;
  readonly #samples: Int16Array;

  constructor(buffer: SharedArrayBuffer, layer: TerrainLayer) {
    this.layer = layer;
    this.#samples = getLayerSamples(buffer, layer);
  }

  /**
   * Interpolates `elevationsM` bilinearly along `span` until a sample is void or outside the layer, and
   * returns the number of samples written. This is the innermost loop of a sweep.
   */
  fillSpan(span: Span, elevationsM: Float64Array): number {
    const samples = this.#samples;
    const { geometry, hasVoids, scaleM, offsetM } = this.layer;
    const { columnCount, rowCount } = geometry;
    const { startIndex } = span;
    let { x, y, xStep, yStep } = this.#convertToCells(span);
    const maxX = columnCount - 1 - EDGE_CELL_COUNT;
    const maxY = rowCount - 1 - EDGE_CELL_COUNT;
    const count =
      Math.min(
        span.endIndex - startIndex,
        countStepsInRange(x, xStep, EDGE_CELL_COUNT, maxX),
        countStepsInRange(y, yStep, EDGE_CELL_COUNT, maxY)
      ) | 0;

    for (let step = 0; step < count; step++, x += xStep, y += yStep) {
      const column = x | 0;
      const row = y | 0;
      const topIndex = Math.imul(row, columnCount) + column;
      const bottomIndex = topIndex + columnCount;
      const topLeft = samples[topIndex]!;
      const topRight = samples[topIndex + 1]!;
      const bottomLeft = samples[bottomIndex]!;
      const bottomRight = samples[bottomIndex + 1]!;
      if (
        hasVoids &&
        Math.min(topLeft, topRight, bottomLeft, bottomRight) === VOID_SAMPLE
      ) {
        return step;
      }
      const top = topLeft + (topRight - topLeft) * (x - column);
      const bottom = bottomLeft + (bottomRight - bottomLeft) * (x - column);
      elevationsM[startIndex + step] =
        offsetM + scaleM * (top + (bottom - top) * (y - row));
    }
    return count;
  }

  /** The span in fractional columns and rows. */
  #convertToCells({ startIndex, endIndex, lat, lon, latStep, lonStep }: Span) {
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
