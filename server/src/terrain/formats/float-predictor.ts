const HIGH_BITS = 0x80808080 | 0;
const LOW_BITS = 0x7f7f7f7f;

/**
 * Reverses predictor 3 in place (TIFF Technical Note 3). Each row holds the four byte planes of its values,
 * most significant first, as one sequence of byte differences.
 */
export function undoFloat32Predictor(
  block: ArrayBufferLike,
  columnCount: number
): void {
  const sums = new Int32Array(columnCount);
  const rowByteCount = 4 * columnCount;
  for (let offset = 0; offset < block.byteLength; offset += rowByteCount) {
    const totals = accumulatePlanes(
      new Uint8Array(block, offset, rowByteCount),
      sums
    );
    // Each plane continues from the total of the planes before it, which are the higher bytes of `totals`.
    const starts = addBytes(
      addBytes(totals >>> 8, totals >>> 16),
      totals >>> 24
    );
    addToEach(sums, starts, new Int32Array(block, offset, columnCount));
  }
}

/** Sums the four planes at once, each from zero and in its own byte of a word. Returns the last word. */
function accumulatePlanes(differences: Uint8Array, sums: Int32Array): number {
  const count = sums.length | 0;
  let sum = 0;
  for (let index = 0; index < count; index++) {
    sum = addBytes(
      sum,
      (differences[index]! << 24) |
        (differences[(count + index) | 0]! << 16) |
        (differences[(2 * count + index) | 0]! << 8) |
        differences[(3 * count + index) | 0]!
    );
    sums[index] = sum;
  }
  return sum;
}

function addToEach(sums: Int32Array, starts: number, words: Int32Array): void {
  for (let index = 0; index < sums.length; index++) {
    words[index] = addBytes(sums[index]!, starts);
  }
}

/** Four additions modulo 256, with no carry from one byte into the next. */
function addBytes(a: number, b: number): number {
  return ((a & LOW_BITS) + (b & LOW_BITS)) ^ ((a ^ b) & HIGH_BITS);
}
