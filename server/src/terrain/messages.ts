import { basename } from 'node:path';

import type { TerrainGap } from './sampling/terrain-gap';
import { formatTileName } from './tile';

// Text that the app shows to its user.

export const DOWNLOAD_FAILED =
  'The server could not download the terrain for this area. Try again in a moment.';

export const DOWNLOAD_IN_PROGRESS =
  'The server is still downloading the terrain for this area. Try again in a moment.';

export function describeTerrainGap({
  tileId,
  point,
  excludedFile: file,
}: TerrainGap): string {
  const tileName = formatTileName(tileId);
  if (!file) {
    return `This server's terrain has a void, where no ground was measured, at ${point.lat.toFixed(3)}, ${point.lon.toFixed(3)} in tile ${tileName}.`;
  }
  const fileName = basename(file.path);
  switch (file.kind) {
    case 'conflicting':
      return `This server's terrain files ${fileName} and ${basename(file.conflictingPath)} disagree in tile ${tileName}. Its operator must remove one.`;
    case 'implausible':
      return `This server's terrain file ${fileName} does not fit the ground in tile ${tileName}. Its operator must remove it or declare its units.`;
    case 'unreadable':
      return `This server cannot read its terrain file ${fileName} for tile ${tileName}.`;
  }
}
