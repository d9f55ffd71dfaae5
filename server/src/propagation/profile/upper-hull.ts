import { reserveBuffer } from './reserve-buffer';

/** The curvature of the earth without refraction, 1/m. Every model's effective earth is flatter. */
const MAX_CURVATURE_PER_M = 157e-9;

/** Over the sea or a plain nearly every sample is a vertex. Beyond this many, a search by blocks is faster. */
export const MAX_SCANNED_VERTEX_COUNT = 128;

/**
 * The upper convex hull of the samples between the antennas, bent over the earth. A sample below
 * this hull is also below the hull on any flatter earth. So in every model the horizons, and the
 * main edge of an obstructed path, are among its few vertices.
 */
export class UpperHull {
  /** Sample indices in ascending order. {@link updateVertices} returns how many are valid. */
  vertexIndices = new Int32Array();
  /** For each vertex: its distance x, its bent height y, and the slope of the edge that ends at it. */
  #vertexXsM: Float64Array = new Float64Array();
  #vertexYsM: Float64Array = new Float64Array();
  #edgeSlopes: Float64Array = new Float64Array();
  #distancesM: Float64Array = new Float64Array();
  #elevationsM: Float64Array = new Float64Array();
  #vertexCount = 0;
  #nextIndex = 0;

  reset(distancesM: Float64Array, elevationsM: Float64Array): void {
    const sampleCount = elevationsM.length;
    if (this.vertexIndices.length < sampleCount) {
      this.vertexIndices = new Int32Array(2 * sampleCount);
    }
    this.#vertexXsM = reserveBuffer(this.#vertexXsM, sampleCount);
    this.#vertexYsM = reserveBuffer(this.#vertexYsM, sampleCount);
    this.#edgeSlopes = reserveBuffer(this.#edgeSlopes, sampleCount);
    this.#distancesM = distancesM;
    this.#elevationsM = elevationsM;
    this.#startAtFirstSample();
  }

  /**
   * Makes this the hull of samples 1 to `rxIndex − 1`, and returns its vertex count. A longer prefix
   * adds only its new samples; a shorter one starts over.
   */
  updateVertices(rxIndex: number): number {
    if (rxIndex < this.#nextIndex) this.#startAtFirstSample();
    if (rxIndex > this.#nextIndex) this.#addSamples(rxIndex);
    return this.#vertexCount;
  }

  /**
   * The angle through which the hull turns at its vertex number `vertex`, and infinity at either
   * end. It shrinks to 0 as a change of the terrain removes that vertex from the hull.
   */
  computeTurnRad(vertex: number): number {
    if (vertex === this.#vertexCount - 1) return Infinity;
    return this.#edgeSlopes[vertex]! - this.#edgeSlopes[vertex + 1]!;
  }

  #startAtFirstSample(): void {
    const xM = this.#distancesM[1]!;
    this.vertexIndices[0] = 1;
    this.#vertexXsM[0] = xM;
    this.#vertexYsM[0] = bendHeightM(this.#elevationsM[1]!, xM);
    this.#edgeSlopes[0] = Infinity;
    this.#vertexCount = 1;
    this.#nextIndex = 2;
  }

  /** Adds the samples before `endIndex`, by Andrew's monotone chain. */
  #addSamples(endIndex: number): void {
    const { vertexIndices } = this;
    const distancesM = this.#distancesM;
    const elevationsM = this.#elevationsM;
    const vertexXsM = this.#vertexXsM;
    const vertexYsM = this.#vertexYsM;
    const edgeSlopes = this.#edgeSlopes;
    const lastXM = distancesM[endIndex - 1]!;
    const lastYM = bendHeightM(elevationsM[endIndex - 1]!, lastXM);
    let top = this.#vertexCount - 1;
    for (let index = this.#nextIndex; index < endIndex; index++) {
      const xM = distancesM[index]!;
      const yM = bendHeightM(elevationsM[index]!, xM);
      let runM = xM - vertexXsM[top]!;
      let riseM = yM - vertexYsM[top]!;
      // A sample below the chord from the newest vertex to the last sample would only be removed again.
      if (
        riseM * (lastXM - vertexXsM[top]!) <
        (lastYM - vertexYsM[top]!) * runM
      )
        continue;
      // Removes each vertex at which the hull would not turn downward.
      while (riseM >= edgeSlopes[top]! * runM) {
        top--;
        runM = xM - vertexXsM[top]!;
        riseM = yM - vertexYsM[top]!;
      }
      top++;
      vertexIndices[top] = index;
      vertexXsM[top] = xM;
      vertexYsM[top] = yM;
      edgeSlopes[top] = riseM / runM;
    }
    this.#vertexCount = top + 1;
    this.#nextIndex = endIndex;
  }
}

/** The height above the plane that touches sea level under the transmitter. */
function bendHeightM(elevationM: number, distanceM: number): number {
  return elevationM - distanceM * distanceM * (MAX_CURVATURE_PER_M / 2);
}
