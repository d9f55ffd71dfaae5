// Writes src/terrain/world/relief.bin.br from NOAA's ETOPO5 (public domain), as 4320 × 2161 cells from 0° E.
// Debian's ferret-datasets has it: gdal_translate /usr/share/ferret-vis/data/etopo5.cdf etopo5.tif
// Usage: tsx scripts/generate-relief.ts etopo5.tif

import { writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';

import { fromFile } from 'geotiff';

import { encodeReliefLevel, RELIEF_URL } from '../src/terrain/world/relief';

const tiff = await fromFile(process.argv[2]!);
const [elevationsM] = await (await tiff.getImage()).readRasters();
await tiff.close();
writeFileSync(
  RELIEF_URL,
  brotliCompressSync(Uint8Array.from(elevationsM!, encodeReliefLevel))
);
