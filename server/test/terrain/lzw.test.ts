import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { decodeLzw } from '../../src/terrain/formats/lzw';

/** Packs 9-bit codes, most significant bit first. */
function packCodes(codes) {
  const bits = codes.map((code) => code.toString(2).padStart(9, '0')).join('');
  return Uint8Array.from(bits.match(/.{1,8}/g), (byte) =>
    parseInt(byte.padEnd(8, '0'), 2)
  );
}

describe('decodeLzw', () => {
  // 258 stands for 7 7, and 260 for 8 8, which is used in the step that defines it.
  const codes = packCodes([256, 7, 258, 8, 260, 258, 6, 257]);

  it('expands table codes', () => {
    assert.deepEqual([...decodeLzw(codes, 100)], [7, 7, 7, 8, 8, 8, 7, 7, 6]);
  });

  it('stops at maxByteCount', () => {
    assert.deepEqual([...decodeLzw(codes, 2)], [7, 7]);
  });

  it('rejects a code that is not in the table', () => {
    assert.throws(() => decodeLzw(packCodes([256, 7, 300]), 100), /code 300/);
  });
});
