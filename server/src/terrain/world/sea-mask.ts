import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import { type Bounds, doBoundsContain } from '../bounds';
import { getTileBounds, type TileId } from '../tile';

/**
 * OpenStreetMap's coastline as a raster, written by `scripts/generate-sea-mask.ts`. The file holds:
 *
 * 1. the byte count of part 2, as a uint32;
 * 2. a Brotli stream of one uint16 for each tile: `LAND_ENTRY`, `SEA_ENTRY`, or the byte count of its mask;
 * 3. a Brotli stream for each such mask, of one bit for each cell, least significant first.
 */
export const SEA_MASK_URL = new URL('sea-mask.bin', import.meta.url);
export const [LAND_ENTRY, SEA_ENTRY] = [0, 1];

/** Cells along one side of a tile. A cell is 278 m from north to south. */
export const SEA_MASK_SIZE = 400;

const CASPIAN_BOUNDS: Bounds = { south: 36, north: 48, west: 46, east: 55 };
const CASPIAN_LEVEL_M = -28;

export type TileSurface = 'land' | 'sea' | 'coast';

let maskFile: { entries: Uint16Array; masks: Buffer } | undefined;

function loadMaskFile() {
  if (!maskFile) {
    const bytes = readFileSync(SEA_MASK_URL);
    const masksOffset = 4 + bytes.readUInt32LE();
    const index = brotliDecompressSync(bytes.subarray(4, masksOffset));
    maskFile = {
      entries: new Uint16Array(new Uint8Array(index).buffer),
      masks: bytes.subarray(masksOffset),
    };
  }
  return maskFile;
}

/** Lakes count as land, and the Caspian as sea. */
export function getTileSurface(id: TileId): TileSurface {
  const entry = loadMaskFile().entries[id];
  if (entry === LAND_ENTRY) return 'land';
  return entry === SEA_ENTRY ? 'sea' : 'coast';
}

export function getSeaLevelM(id: TileId): number {
  return doBoundsContain(CASPIAN_BOUNDS, getTileBounds(id))
    ? CASPIAN_LEVEL_M
    : 0;
}

/** 1 for sea and 0 for land, in rows from the tile's north-west corner. */
export function readSeaMask(id: TileId): Uint8Array {
  const { entries, masks } = loadMaskFile();
  const entry = entries[id]!;
  if (entry <= SEA_ENTRY) return new Uint8Array(SEA_MASK_SIZE ** 2).fill(entry);

  const offset = entries
    .subarray(0, id)
    .reduce((sum, size) => (size > SEA_ENTRY ? sum + size : sum), 0);
  const bits = brotliDecompressSync(masks.subarray(offset, offset + entry));
  return new Uint8Array(SEA_MASK_SIZE ** 2).map(
    (_, index) => (bits[index >> 3]! >> (index & 7)) & 1
  );
}
