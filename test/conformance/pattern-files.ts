import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { parsePatternFile } from '@/features/parameters/domain/pattern-file';

import { resolveReferencePath } from '../../server/conformance/reference-data';

function readSample(fileName) {
  const filePath = resolveReferencePath(`antennas/${fileName}`);
  return parsePatternFile(readFileSync(filePath, 'utf8'))._unsafeUnwrap();
}

/** The number of whole degrees within 3 dB of the peak. */
const measureBeamwidthDeg = (planeDb) => planeDb.filter((db) => db <= 3).length;

test('the MSI sample has its gain of 15.0 dBd in dBi', () => {
  assert.equal(readSample('SV460-SF2SNM_0920_00T.msi').gainDbi, 17.15);
});

test('the MSI sample has the beamwidths that its header states', () => {
  const { horizontalDb, verticalDb } = readSample('SV460-SF2SNM_0920_00T.msi');

  assert.ok(Math.abs(measureBeamwidthDeg(horizontalDb) - 14.5) <= 1.5);
  assert.ok(Math.abs(measureBeamwidthDeg(verticalDb) - 29) <= 1.5);
});

test('the Radio Mobile sample peaks at the front horizon, and is 25 dB down at the zenith', () => {
  const { verticalDb } = readSample('generic_antenna.ant');

  assert.deepEqual(
    [verticalDb[0], verticalDb[15], verticalDb[270]],
    [0, 7.4, 25]
  );
});

test('the Radio Mobile sample has its relative gains as attenuations', () => {
  const { horizontalDb } = readSample('generic_antenna.ant');

  assert.deepEqual(
    [horizontalDb[0], horizontalDb[30], horizontalDb[180]],
    [0, 3, 28]
  );
});
