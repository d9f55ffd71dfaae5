/** Returns `buffer` if it holds `length` elements, and otherwise a new one with room to grow. */
export function reserveBuffer(
  buffer: Float64Array,
  length: number
): Float64Array {
  return buffer.length >= length ? buffer : new Float64Array(2 * length);
}
