import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';
import { err, fromThrowable, ok, type Result } from 'neverthrow';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import type { Message } from '@/core/i18n/translate';

import {
  MAX_IMPORT_SIZE_BYTES,
  TOO_LARGE_UNZIPPED_MESSAGE,
} from '../size-limit';

/** Deflate expands data at most about 1,000 times, so a chunk gives at most 2 MB. */
const CHUNK_SIZE_BYTES = 2048;
const DAMAGED_MESSAGE: Message = { key: 'importDamagedArchive' };

export function isZipArchive(bytes: Uint8Array): boolean {
  const [first, second, third = Infinity] = bytes.subarray(0, 3);
  // "PK" and a control character, so that a table may still begin with "PK".
  return first === 0x50 && second === 0x4b && third < 0x09;
}

/** Returns the content of every KML file in the archive. Nothing else in it is unzipped. */
export async function extractKmlFiles(
  archive: Uint8Array,
  slicer: TimeSlicer
): Promise<Result<Uint8Array[], Message>> {
  const entries = listEntries(archive);
  if (entries.isErr()) return err(DAMAGED_MESSAGE);
  const kmlEntries = entries.value.filter(({ name }) => isKmlPath(name));
  if (kmlEntries.length === 0) {
    const isSpreadsheet = entries.value.some(({ name }) =>
      /^(?:xl\/|Index\/|content\.xml$)/.test(name)
    );
    return err({ key: isSpreadsheet ? 'importSpreadsheet' : 'importNoKml' });
  }
  const sizeBytes = kmlEntries.reduce(
    (sum, { originalSize }) => sum + originalSize,
    0
  );
  if (sizeBytes > MAX_IMPORT_SIZE_BYTES) return err(TOO_LARGE_UNZIPPED_MESSAGE);
  return inflateEntries(archive, kmlEntries, slicer);
}

/** macOS adds a hidden companion of each file, whose name starts with "._". */
function isKmlPath(path: string): boolean {
  return /\.kml$/i.test(path) && !/(?:^|\/)\._/.test(path);
}

/** Reads only the archive's directory. */
const listEntries = fromThrowable((archive: Uint8Array) => {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
});

/** Each entry gets a buffer of its declared size, so one that holds more is refused as soon as it overflows. */
async function inflateEntries(
  archive: Uint8Array,
  entries: readonly UnzipFileInfo[],
  slicer: TimeSlicer
): Promise<Result<Uint8Array[], Message>> {
  const outputs = new Map(
    entries.map(({ name, originalSize }) => [
      name,
      { bytes: new Uint8Array(originalSize), writtenCount: 0 },
    ])
  );
  const unzip = new Unzip((file) => {
    const output = outputs.get(file.name);
    if (!output) return;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      output.bytes.set(chunk, output.writtenCount);
      output.writtenCount += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  const pushChunk = fromThrowable((start: number, end: number) =>
    unzip.push(archive.subarray(start, end), end >= archive.length)
  );
  for (let start = 0; start < archive.length; start += CHUNK_SIZE_BYTES) {
    if (pushChunk(start, start + CHUNK_SIZE_BYTES).isErr()) {
      return err(DAMAGED_MESSAGE);
    }
    await slicer.yieldIfDue();
  }
  const files = [...outputs.values()];
  return files.every(({ bytes, writtenCount }) => writtenCount === bytes.length)
    ? ok(files.map(({ bytes }) => bytes))
    : err(DAMAGED_MESSAGE);
}
