// `npm run terrain:check [directory]`. Exits with 1 if a file is skipped.

import { ConfigError, readConfig } from './config';
import { checkTerrain } from './terrain/check-terrain';

try {
  const { terrainDirectory } = readConfig({
    ...process.env,
    TERRAIN_DIRECTORY: process.argv[2] ?? process.env.TERRAIN_DIRECTORY,
  });
  const { lines, skippedFileCount } = await checkTerrain(terrainDirectory);
  console.log(lines.join('\n'));
  process.exitCode = skippedFileCount > 0 ? 1 : 0;
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
