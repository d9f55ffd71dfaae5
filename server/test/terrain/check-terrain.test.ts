import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { encodeGeoTiff } from '../../fixtures/geotiff';
import { encodeHgt } from '../../fixtures/hgt';
import { checkTerrain } from '../../src/terrain/check-terrain';
import { writeTerrainDirectory } from '../support/terrain';

async function readReport(directory) {
  return (await checkTerrain(directory)).lines.join('\n');
}

const readCaseReport = (name) =>
  readReport(
    fileURLToPath(new URL(`../terrain-cases/exports/${name}`, import.meta.url))
  );

describe('checkTerrain', () => {
  it('gives the CRS, units, resolution and extent of a file', async () => {
    // gdalinfo: cells of 274.3 ft, and corners from 105°5′25.5″ W, 37°33′2.3″ N to 105°1′48.9″ W, 37°29′24.5″ N.
    assert.match(
      await readCaseReport('state-plane-feet'),
      /dem\.tif\n.*EPSG:2233 NAD83 \/ Colorado South.*\n.*feet\n.*83\.\d × 83\.\d m, 64 × 80 cells\n.*37\.49\d+ to 37\.55\d+, longitude -105\.09\d+ to -105\.03/
    );
  });

  it('names a file whose values are not elevations', async () => {
    assert.match(
      await readCaseReport('land-cover'),
      /classes\.tif(\n .*)*SKIPPED.*look like slopes, aspects or classes/
    );
  });

  it('names a file in which no value is ground', async () => {
    const directory = writeTerrainDirectory({
      'centimetres.tif': encodeGeoTiff({
        columnCount: 11,
        rowCount: 11,
        originX: -105.8,
        originY: 37.3,
        cellWidth: 0.01,
        cellHeight: 0.01,
        rasterType: 'point',
        getValue: () => 230_000,
      }),
    });
    assert.match(await readReport(directory), /SKIPPED.*no value is a height/);
  });

  it('counts bad headers and damaged samples as skipped', async () => {
    const tile = encodeHgt('N40W101', () => 800);
    const directory = writeTerrainDirectory({
      'N40W101.hgt': tile,
      'N41W101.hgt': tile.subarray(0, 100),
      'N42W101.hgt.gz': gzipSync(tile).fill(0xff, 100, 1000),
    });
    assert.match(await readReport(directory), /usable: 1\. Skipped: 2/);
  });
});
