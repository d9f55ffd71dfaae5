import { readFileSync } from 'node:fs';

import type { TileId } from '../tile';

/** One character for each tile, with north at the top. Written by `scripts/generate-land-mask.ts`. */
const CHARACTER_BY_TILE_ID = readFileSync(
  new URL('land-mask.txt', import.meta.url),
  'ascii'
)
  .split(/\s+/)
  .reverse()
  .join('');

export function hasLand(id: TileId): boolean {
  return CHARACTER_BY_TILE_ID[id] === '#';
}
