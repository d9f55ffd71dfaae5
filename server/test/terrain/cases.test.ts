import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';

import { scanDirectory } from '../../src/terrain/catalog/scan-directory';
import { assertWithin, createTerrainReader } from '../support/terrain';

for (const setName of ['exports', 'gdal']) {
  describe(`terrain-cases/${setName}`, () => {
    const directory = fileURLToPath(
      new URL(`../terrain-cases/${setName}`, import.meta.url)
    );
    const cases = JSON.parse(
      readFileSync(join(directory, 'cases.json'), 'utf8')
    );
    for (const terrainCase of cases) {
      it(terrainCase.description, async () => {
        const { sources } = await scanDirectory(
          join(directory, terrainCase.directory ?? terrainCase.file)
        );
        assertWithin(
          await createTerrainReader(sources).getElevationM(terrainCase),
          terrainCase.groundElevationM,
          terrainCase.toleranceM
        );
      });
    }
  });
}
