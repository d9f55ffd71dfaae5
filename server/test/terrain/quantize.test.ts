import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import { APRON_CELL_COUNT } from '../../src/terrain/cache/layer';
import { Quantizer } from '../../src/terrain/cache/quantize';
import { assertWithin } from '../support/terrain';

/** Stores each elevation as a row of one cell, and reads them all back. */
function roundTrip(elevationsM, seaLevelM) {
  const columnCount = 1 + 2 * APRON_CELL_COUNT;
  const samples = new Int16Array(
    columnCount * (elevationsM.length + 2 * APRON_CELL_COUNT)
  );
  const quantizer = new Quantizer(samples, columnCount, seaLevelM);
  elevationsM.forEach((elevationM, row) =>
    quantizer.writeRow(Float32Array.of(elevationM), row, 0)
  );
  const { scaleM, offsetM } = quantizer.finish();
  return elevationsM.map(
    (_, row) =>
      offsetM +
      scaleM *
        samples[(row + APRON_CELL_COUNT) * columnCount + APRON_CELL_COUNT]
  );
}

const seaLevels = fc.constantFrom(undefined, 0, -28);
const createIntegerLists = (min, max) =>
  fc.array(fc.noBias(fc.integer({ min, max })), { minLength: 1 });

describe('Quantizer', () => {
  it('keeps whole metres exact, in any order', () => {
    fc.assert(
      fc.property(
        createIntegerLists(-480, 9000),
        seaLevels,
        (elevationsM, seaLevelM) => {
          assert.deepEqual(roundTrip(elevationsM, seaLevelM), elevationsM);
        }
      ),
      { seed: 1, numRuns: 500 }
    );
  });

  it('moves any ground by less than 0.16 m', () => {
    fc.assert(
      fc.property(
        createIntegerLists(-480_000, 9_000_000),
        seaLevels,
        (elevationsMm, seaLevelM) => {
          const elevationsM = elevationsMm.map(
            (elevationMm) => elevationMm / 1000
          );
          roundTrip(elevationsM, seaLevelM).forEach((actualM, index) =>
            assertWithin(actualM, elevationsM[index], 0.16)
          );
        }
      ),
      { seed: 1, numRuns: 500 }
    );
  });
});
