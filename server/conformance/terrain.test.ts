import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { readRasterHeaders } from '../src/terrain/formats';
import { readRasterElevations } from '../src/terrain/formats/read-rows';
import { assertWithin, createTerrainReader } from '../test/support/terrain';
import { resolveReferencePath } from './reference-data';

const directory = resolveReferencePath('terrain');
const files = JSON.parse(
  readFileSync(join(directory, 'expected.json'), 'utf8')
);

/** Covers 16-bit storage and the reference coordinates' rounding. */
const ELEVATION_TOLERANCE_M = 0.05;

for (const file of files) {
  describe(file.path, async () => {
    const sources = await readRasterHeaders(join(directory, file.path));
    const terrain = createTerrainReader(sources);

    it("gives GDAL's elevations", async () => {
      for (const point of file.spots) {
        assertWithin(
          await terrain.getElevationM(point),
          point.elevationM,
          ELEVATION_TOLERANCE_M
        );
      }
    });

    it("decodes to GDAL's samples", async () => {
      const elevationsM = await readRasterElevations(sources[0], {
        firstColumn: 0,
        firstRow: 0,
        columnCount: file.width,
        rowCount: file.height,
        stride: 1,
      });
      const ArrayType = file.dataType === 'int16' ? Int16Array : Float32Array;
      const samples = new ArrayType(
        elevationsM.map((value) => (Number.isNaN(value) ? file.nodata : value))
      );
      assert.equal(
        createHash('sha256').update(samples).digest('hex'),
        file.samplesSha256
      );
    });

    if (file.voidSpot) {
      it('reads a void as missing or as interpolated ground', async () => {
        const elevationM = await terrain.getElevationM(file.voidSpot);
        const isGround =
          elevationM >= file.minimumM && elevationM <= file.maximumM;
        assert.ok(
          Number.isNaN(elevationM) || (isGround && elevationM !== 0),
          `got ${elevationM}`
        );
      });
    }
  });
}
