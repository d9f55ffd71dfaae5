import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import { decodeLzw } from '../../src/terrain/formats/lzw';

const CLEAR_CODE = 256;
const END_CODE = 257;

const formatCode = (code, bitCount = 9) =>
  code.toString(2).padStart(bitCount, '0');

const packCodes = (codes) =>
  packBits(codes.map((code) => formatCode(code)).join(''));

/** The encoder of TIFF 6.0, section 13: it widens after entries 511, 1023 and 2047, and clears after 4093. */
function encodeLzw(bytes) {
  let codeByString = new Map();
  let bitCount = 9;
  let bits = formatCode(CLEAR_CODE);
  let prefixCode = bytes[0];
  function writePrefix(entry) {
    bits += formatCode(prefixCode, bitCount);
    const code = 258 + codeByString.size;
    codeByString.set(entry, code);
    if ([511, 1023, 2047].includes(code)) bitCount++;
    if (code === 4093) {
      bits += formatCode(CLEAR_CODE, bitCount);
      [codeByString, bitCount] = [new Map(), 9];
    }
  }
  for (const byte of bytes.subarray(1)) {
    const entry = `${prefixCode},${byte}`;
    const code = codeByString.get(entry);
    if (code === undefined) writePrefix(entry);
    prefixCode = code ?? byte;
  }
  writePrefix('end');
  return packBits(bits + formatCode(END_CODE, bitCount));
}

/** Most significant bit first. */
function packBits(bits) {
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

  const createNoise = (length, alphabetSize, seed) =>
    Uint8Array.from(
      fc.sample(fc.noBias(fc.nat(alphabetSize - 1)), { seed, numRuns: length })
    );

  // Noise adds almost one table entry for each byte.
  const lengthCases = [
    ['10-bit codes', 600],
    ['11-bit codes', 1500],
    ['12-bit codes', 3500],
    ['a table that fills and is cleared', 10_000],
  ];
  for (const [name, length] of lengthCases) {
    it(`decodes ${name}`, () => {
      const bytes = createNoise(length, 256, 1);
      assert.deepEqual(decodeLzw(encodeLzw(bytes), length), bytes);
    });
  }

  it('inverts the encoder for any length and entropy', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 20_000 }),
        fc.integer({ min: 1, max: 256 }),
        fc.nat(),
        (length, alphabetSize, seed) => {
          const bytes = createNoise(length, alphabetSize, seed);
          assert.deepEqual(decodeLzw(encodeLzw(bytes), length + 1), bytes);
        }
      ),
      { seed: 1, numRuns: 20 }
    );
  });

  it('stops at maxByteCount', () => {
    assert.deepEqual([...decodeLzw(codes, 2)], [7, 7]);
  });

  it('rejects a code that is not in the table', () => {
    assert.throws(() => decodeLzw(packCodes([256, 7, 300]), 100), /code 300/);
  });
});
