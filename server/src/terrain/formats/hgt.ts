import { open, readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { getTileBounds, parseTileName } from '../tile';
import { convertRow } from './convert-row';
import {
  measureCellSize,
  type RasterSource,
  type RasterWindow,
  type RowConsumer,
} from './raster';
import { listZipEntries, readZipEntry } from './zip';

/** Columns and rows of a tile at 3, 2 × 1, 1, 1/2 and 1/3 arc-seconds. */
const TILE_SIZES = [
  [1201, 1201],
  [1801, 3601],
  [3601, 3601],
  [7201, 7201],
  [10_801, 10_801],
] as const;

/** A tile name with an index, such as `N45W074T86`. Such a file has a whole tile's size, but covers a part of it. */
const SUB_TILE_NAME_PATTERN = /[NS]\d{2}[EW]\d{3}([A-Z]?\d|[._-][TF]\d{2})/i;

const BYTES_PER_SAMPLE = 2;
const GZIP_MAGIC_NUMBER = 0x1f8b;

/** `fileName` supplies the tile's position, which the format does not store. */
export async function readHgtHeader(
  path: string,
  fileName: string
): Promise<RasterSource[]> {
  const { size } = await stat(path);
  return [{ path, format: 'hgt', ...describeTile(fileName, size) }];
}

export async function readGzipHgtHeader(
  path: string,
  fileName: string
): Promise<RasterSource[]> {
  const byteCount = await readGzipDataSize(path);
  return [{ path, format: 'hgt.gz', ...describeTile(fileName, byteCount) }];
}

export async function readZipHeader(path: string): Promise<RasterSource[]> {
  // Archives made on macOS hold a hidden `._name.hgt` beside each file.
  const entries = (await listZipEntries(path)).filter(({ fileName }) =>
    /^[^.].*\.hgt$/i.test(basename(fileName))
  );
  if (entries.length === 0)
    throw new Error(
      'the archive holds no .hgt file; extract any GeoTIFF from it'
    );
  return entries.map(({ fileName, uncompressedSize }) => ({
    path,
    format: 'zip',
    entryName: fileName,
    ...describeTile(basename(fileName), uncompressedSize),
  }));
}

/** A void is −32768. */
export async function readHgtRows(
  source: RasterSource,
  { firstColumn, firstRow, columnCount, rowCount, stride }: RasterWindow,
  consumeRow: RowConsumer
): Promise<void> {
  const sampleCount = source.geometry.columnCount * source.geometry.rowCount;
  const byteCount = sampleCount * BYTES_PER_SAMPLE;
  const bytes = await readBytes(source, byteCount);
  if (bytes.length !== byteCount) {
    throw new Error(`expected ${byteCount} bytes, read ${bytes.length}`);
  }
  bytes.swap16();
  const samples = new Int16Array(bytes.buffer, bytes.byteOffset, sampleCount);
  const elevationsM = new Float32Array(columnCount);
  for (let row = 0; row < rowCount; row++) {
    const start =
      (firstRow + row * stride) * source.geometry.columnCount + firstColumn;
    convertRow(samples.subarray(start), stride, source.encoding, elevationsM);
    consumeRow(elevationsM, row, 0);
  }
}

async function readBytes(
  { path, format, entryName }: RasterSource,
  byteCount: number
): Promise<Buffer> {
  if (entryName !== undefined) return readZipEntry(path, entryName);
  const bytes = await readFile(path);
  return format === 'hgt.gz'
    ? promisify(gunzip)(bytes, {
        chunkSize: byteCount + 1,
        maxOutputLength: byteCount,
      })
    : bytes;
}

function describeTile(fileName: string, byteCount: number) {
  const tileId = parseTileName(fileName);
  if (tileId === undefined) {
    throw new Error(`the name ${fileName} holds no tile name such as N37W106`);
  }
  if (SUB_TILE_NAME_PATTERN.test(fileName)) {
    throw new Error(
      `the name ${fileName} is that of a part of a tile, whose position the format does not define`
    );
  }
  const size = TILE_SIZES.find(
    ([columns, rows]) => columns * rows * BYTES_PER_SAMPLE === byteCount
  );
  if (!size) {
    throw new Error(
      `${byteCount} bytes is not the size of a one-degree tile; the file may be truncated`
    );
  }
  const [columnCount, rowCount] = size;
  const { north, west } = getTileBounds(tileId);
  const geometry = {
    columnCount,
    rowCount,
    originX: west,
    originY: north,
    stepX: 1 / (columnCount - 1),
    stepY: -1 / (rowCount - 1),
  };
  return {
    geometry,
    crsName: 'EPSG:4326',
    ...measureCellSize(geometry),
    encoding: {
      noData: -32768,
      scale: 1,
      offset: 0,
      unitM: 1,
      hasBandUnit: true,
    },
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
