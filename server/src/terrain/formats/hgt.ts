import { open, readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { getTileBounds, parseTileName } from '../tile';
import type { RasterGeometry, RasterSource } from './raster';
import { listZipEntries, readZipEntry } from './zip';

/** Samples along one side of a tile at 3 and 1 arc-seconds. */
const SIDE_SAMPLE_COUNTS = [1201, 3601];
const BYTES_PER_SAMPLE = 2;
const GZIP_MAGIC_NUMBER = 0x1f8b;

/** `fileName` supplies the tile's position, which the format does not store. */
export async function readHgtHeader(
  path: string,
  fileName: string
): Promise<RasterSource[]> {
  const { size } = await stat(path);
  return [{ path, format: 'hgt', geometry: createGeometry(fileName, size) }];
}

export async function readGzipHgtHeader(
  path: string,
  fileName: string
): Promise<RasterSource[]> {
  const geometry = createGeometry(fileName, await readGzipDataSize(path));
  return [{ path, format: 'hgt.gz', geometry }];
}

export async function readZipHeader(path: string): Promise<RasterSource[]> {
  // Archives made on macOS hold a hidden `._name.hgt` beside each file.
  const entries = (await listZipEntries(path)).filter(({ fileName }) =>
    /^[^.].*\.hgt$/i.test(basename(fileName))
  );
  if (entries.length === 0) throw new Error('the archive holds no .hgt file');
  return entries.map(({ fileName, uncompressedSize }) => ({
    path,
    format: 'zip',
    entryName: fileName,
    geometry: createGeometry(basename(fileName), uncompressedSize),
  }));
}

/** Reads the whole tile. A void is −32768. */
export async function readHgtElevations(
  source: RasterSource
): Promise<Int16Array> {
  const sampleCount = source.geometry.columnCount * source.geometry.rowCount;
  const byteCount = sampleCount * BYTES_PER_SAMPLE;
  const bytes = await readBytes(source, byteCount);
  if (bytes.length !== byteCount) {
    throw new Error(`expected ${byteCount} bytes, read ${bytes.length}`);
  }
  bytes.swap16();
  return new Int16Array(bytes.buffer, bytes.byteOffset, sampleCount);
}

async function readBytes(
  { path, format, entryName }: RasterSource,
  byteCount: number
): Promise<Buffer> {
  if (entryName !== undefined) return readZipEntry(path, entryName);
  const bytes = await readFile(path);
  return format === 'hgt.gz'
    ? gunzipSync(bytes, {
        chunkSize: byteCount + 1,
        maxOutputLength: byteCount,
      })
    : bytes;
}

function createGeometry(fileName: string, byteCount: number): RasterGeometry {
  const tileId = parseTileName(fileName);
  if (tileId === undefined) {
    throw new Error(`the name ${fileName} holds no tile name such as N37W106`);
  }
  const sideSampleCount = Math.sqrt(byteCount / BYTES_PER_SAMPLE);
  if (!SIDE_SAMPLE_COUNTS.includes(sideSampleCount)) {
    throw new Error(
      `${byteCount} bytes is not the size of a 1 or 3 arc-second tile; the file may be truncated`
    );
  }
  const { north, west } = getTileBounds(tileId);
  const stepDeg = 1 / (sideSampleCount - 1);
  return {
    columnCount: sideSampleCount,
    rowCount: sideSampleCount,
    originX: west,
    originY: north,
    stepX: stepDeg,
    stepY: -stepDeg,
  };
}

/** The uncompressed size, from the last four bytes of the file (RFC 1952, ISIZE). */
async function readGzipDataSize(path: string): Promise<number> {
  const file = await open(path);
  try {
    const word = Buffer.alloc(4);
    await file.read(word, 0, word.length, 0);
    if (word.readUInt16BE() !== GZIP_MAGIC_NUMBER) {
      throw new Error('the file is not in gzip format');
    }
    const { size } = await file.stat();
    await file.read(word, 0, word.length, size - word.length);
    return word.readUInt32LE();
  } finally {
    await file.close();
  }
}
