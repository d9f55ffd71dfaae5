import { reserveBuffer } from './reserve-buffer';

/** The number of sample intervals in a block. */
export const BLOCK_SIZE = 16;

/** The block that starts at or before the sample at `index`. */
export function getBlockIndex(index: number): number {
  return (index / BLOCK_SIZE) | 0;
}

/** Lets a search skip each block of samples that is too low to matter. */
export class BlockBounds {
  /** For each block, the greatest depth of a sample below the chord between the block's ends. */
  deficitsM: Float64Array = new Float64Array();
  /** For each block, the greatest height of a sample above that chord. */
  excessesM: Float64Array = new Float64Array();
  /** For each block, an upper bound on its elevations. */
  topsM: Float64Array = new Float64Array();

  maxWidthM = NaN;
  /** Room for a search to list any of the samples. */
  candidateIndices = new Int32Array();

  load(distancesM: Float64Array, elevationsM: Float64Array): void {
    if (this.candidateIndices.length < elevationsM.length) {
      this.candidateIndices = new Int32Array(2 * elevationsM.length);
    }
    const lastIndex = elevationsM.length - 1;
    const blockCount = Math.ceil(lastIndex / BLOCK_SIZE);
    const deficitsM = reserveBuffer(this.deficitsM, blockCount);
    const excessesM = reserveBuffer(this.excessesM, blockCount);
    const topsM = reserveBuffer(this.topsM, blockCount);
    let maxWidthM = 0;
    for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
      const startIndex = blockIndex * BLOCK_SIZE;
      const endIndex = Math.min(startIndex + BLOCK_SIZE, lastIndex);
      const startM = distancesM[startIndex]!;
      const startElevationM = elevationsM[startIndex]!;
      const widthM = distancesM[endIndex]! - startM;
      const slope = (elevationsM[endIndex]! - startElevationM) / widthM;
      maxWidthM = Math.max(maxWidthM, widthM);
      let deficitM = 0;
      let excessM = 0;
      for (let index = startIndex + 1; index < endIndex; index++) {
        const chordM = startElevationM + slope * (distancesM[index]! - startM);
        const heightM = elevationsM[index]! - chordM;
        if (-heightM > deficitM) deficitM = -heightM;
        if (heightM > excessM) excessM = heightM;
      }
      deficitsM[blockIndex] = deficitM;
      excessesM[blockIndex] = excessM;
      topsM[blockIndex] =
        Math.max(startElevationM, elevationsM[endIndex]!) + excessM;
    }
    this.maxWidthM = maxWidthM;
    this.deficitsM = deficitsM;
    this.excessesM = excessesM;
    this.topsM = topsM;
  }
}
