const CLEAR_CODE = 256;
const END_CODE = 257;
const FIRST_TABLE_CODE = 258;
const MIN_CODE_BIT_COUNT = 9;
const MAX_CODE_BIT_COUNT = 12;
const MAX_CODE_COUNT = 1 << MAX_CODE_BIT_COUNT;

/**
 * Decodes TIFF's LZW (TIFF 6.0, section 13) into at most `maxByteCount` bytes. Every table entry has
 * already been output once, so the table holds only positions in the output.
 */
export function decodeLzw(input: Uint8Array, maxByteCount: number): Uint8Array {
  const output = new Uint8Array(maxByteCount);
  const entryStarts = new Int32Array(MAX_CODE_COUNT);
  const entryLengths = new Int32Array(MAX_CODE_COUNT);
  let nextCode = FIRST_TABLE_CODE;
  let codeBitCount = MIN_CODE_BIT_COUNT;
  let bits = 0;
  let bitCount = 0;
  let outputLength = 0;
  let previousLength = 0;

  for (
    let index = 0;
    index < input.length && outputLength < maxByteCount;
    index++
  ) {
    bits = (bits << 8) | input[index]!;
    bitCount += 8;
    if (bitCount < codeBitCount) continue;
    bitCount -= codeBitCount;
    const code = (bits >> bitCount) & ((1 << codeBitCount) - 1);

    if (code === END_CODE) break;
    if (code === CLEAR_CODE) {
      nextCode = FIRST_TABLE_CODE;
      codeBitCount = MIN_CODE_BIT_COUNT;
      previousLength = 0;
      continue;
    }

    // The new entry is the previous string plus the first byte of this one, which follows it in the output.
    if (previousLength > 0 && nextCode < MAX_CODE_COUNT) {
      entryStarts[nextCode] = outputLength - previousLength;
      entryLengths[nextCode] = previousLength + 1;
      nextCode++;
      // TIFF widens the code one entry early.
      if (
        nextCode + 1 === 1 << codeBitCount &&
        codeBitCount < MAX_CODE_BIT_COUNT
      )
        codeBitCount++;
    }

    if (code < CLEAR_CODE) {
      output[outputLength] = code;
      previousLength = 1;
    } else if (code < nextCode) {
      const start = entryStarts[code]!;
      previousLength = entryLengths[code]!;
      for (let offset = 0; offset < previousLength; offset++) {
        output[outputLength + offset] = output[start + offset]!;
      }
    } else {
      throw new Error(`LZW code ${code} is not in the table of ${nextCode}`);
    }
    outputLength += previousLength;
  }
  return output.subarray(0, outputLength);
}
