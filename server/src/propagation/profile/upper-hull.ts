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
  #distancesM: Float64Array = new Float64Array();
  #elevationsM: Float64Array = new Float64Array();
  #vertexCount = 0;
  #nextIndex = 1;

  reset(distancesM: Float64Array, elevationsM: Float64Array): void {
    if (this.vertexIndices.length < elevationsM.length) {
      this.vertexIndices = new Int32Array(2 * elevationsM.length);
    }
    this.#distancesM = distancesM;
    this.#elevationsM = elevationsM;
    this.#vertexCount = 0;
    this.#nextIndex = 1;
  }

  /**
   * Makes this the hull of samples 1 to `rxIndex − 1`, by Andrew's monotone chain, and returns its
   * vertex count. A longer prefix adds only its new samples; a shorter one starts over.
   */
  updateVertices(rxIndex: number): number {
    if (rxIndex === this.#nextIndex) return this.#vertexCount;
    const { vertexIndices } = this;
    const distancesM = this.#distancesM;
    const elevationsM = this.#elevationsM;
    const isGrowing = rxIndex > this.#nextIndex;
    let count = isGrowing ? this.#vertexCount : 0;
    for (
      let index = isGrowing ? this.#nextIndex : 1;
      index < rxIndex;
      index++
    ) {
      const distanceM = distancesM[index]!;
      const elevationM = elevationsM[index]!;
      // Removes each vertex that is not above the chord from the vertex before it to this sample.
      for (; count >= 2; count--) {
        const vertexIndex = vertexIndices[count - 1]!;
        const previousIndex = vertexIndices[count - 2]!;
        const beforeM = distancesM[vertexIndex]! - distancesM[previousIndex]!;
        const afterM = distanceM - distancesM[vertexIndex]!;
        const bulgeM = beforeM * afterM * (MAX_CURVATURE_PER_M / 2);
        const vertexM = elevationsM[vertexIndex]! + bulgeM;
        const isAboveChord =
          (vertexM - elevationsM[previousIndex]!) * afterM >
          (elevationM - vertexM) * beforeM;
        if (isAboveChord) break;
      }
      vertexIndices[count++] = index;
    }
    this.#vertexCount = count;
    this.#nextIndex = rxIndex;
    return count;
  }

  /**
   * The angle through which the hull turns at its vertex number `vertex`, and infinity at either
   * end. It shrinks to 0 as a change of the terrain removes that vertex from the hull.
   */
  computeTurnRad(vertex: number): number {
    if (vertex === 0 || vertex === this.#vertexCount - 1) return Infinity;
    return this.#computeEdgeSlope(vertex - 1) - this.#computeEdgeSlope(vertex);
  }

  #computeEdgeSlope(startVertex: number): number {
    const startIndex = this.vertexIndices[startVertex]!;
    const endIndex = this.vertexIndices[startVertex + 1]!;
    const startM = this.#distancesM[startIndex]!;
    const endM = this.#distancesM[endIndex]!;
    const riseM = this.#elevationsM[endIndex]! - this.#elevationsM[startIndex]!;
    return (
      riseM / (endM - startM) - ((startM + endM) / 2) * MAX_CURVATURE_PER_M
    );
  }
}
