import { err, fromThrowable, ok, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/translate';

import { assembleImport } from './assemble-import';
import { readGeoJson } from './formats/geojson';
import { extractKmlFiles, isZipArchive } from './formats/kmz';
import { readXmlFeatures } from './formats/xml-features';
import type { ImportAnswers, ImportResult } from './import-result';
import { MAX_IMPORT_SIZE_BYTES, TOO_LARGE_MESSAGE } from './size-limit';
import type { SourceFeature } from './source-feature';
import { readTable } from './table/read-table';
import { createTimeSlicer, type TimeSlicer } from './time-slicer';

const DECODE_CHUNK_SIZE_BYTES = 65_536;

type FeaturesResult = Result<readonly SourceFeature[], Message>;

/**
 * Reads the sites and routes of a CSV, TSV, GPX, KML, KMZ or GeoJSON file. The content decides the
 * format, since a shared file often has no usable name. It makes no request, and does not block.
 */
export async function readImportFile(
  bytes: Uint8Array,
  answers: ImportAnswers = {},
  slicer = createTimeSlicer()
): Promise<Result<ImportResult, Message>> {
  if (bytes.length > MAX_IMPORT_SIZE_BYTES) return err(TOO_LARGE_MESSAGE);
  const features = isZipArchive(bytes)
    ? await readArchiveFeatures(bytes, slicer)
    : await readByteFeatures(bytes, slicer);
  return features.isOk()
    ? assembleImport(features.value, answers, slicer)
    : err(features.error);
}

/** As {@link readImportFile}, for pasted text: one of those formats, or a position on each line. */
export async function readImportText(
  text: string,
  answers: ImportAnswers = {},
  slicer = createTimeSlicer()
): Promise<Result<ImportResult, Message>> {
  if (text.length > MAX_IMPORT_SIZE_BYTES) return err(TOO_LARGE_MESSAGE);
  const features = await readTextFeatures(text, slicer);
  return features.isOk()
    ? assembleImport(features.value, answers, slicer)
    : err(features.error);
}

async function readArchiveFeatures(
  bytes: Uint8Array,
  slicer: TimeSlicer
): Promise<FeaturesResult> {
  const files = await extractKmlFiles(bytes, slicer);
  if (files.isErr()) return err(files.error);
  const featureLists: (readonly SourceFeature[])[] = [];
  for (const file of files.value) {
    const features = await readByteFeatures(file, slicer);
    if (features.isErr()) return features;
    featureLists.push(features.value);
  }
  // The files that a KML in the archive links to by a relative path have just been read.
  return ok(
    featureLists
      .flat()
      .filter(({ problem }) => problem?.key !== 'importFileLink')
  );
}

async function readByteFeatures(
  bytes: Uint8Array,
  slicer: TimeSlicer
): Promise<FeaturesResult> {
  const text = await decodeText(bytes, slicer);
  return text.isOk() ? readTextFeatures(text.value, slicer) : err(text.error);
}

export async function decodeText(
  bytes: Uint8Array,
  slicer: TimeSlicer
): Promise<Result<string, Message>> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decodeChunk = fromThrowable((start: number, end: number) =>
    decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length })
  );
  // Expo's decoder is written in JavaScript, so a large file is decoded in chunks.
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_SIZE_BYTES) {
    const part = decodeChunk(start, start + DECODE_CHUNK_SIZE_BYTES);
    if (part.isErr()) return err({ key: 'importNotUtf8' });
    parts.push(part.value);
    await slicer.yieldIfDue();
  }
  return ok(parts.join(''));
}

async function readTextFeatures(
  text: string,
  slicer: TimeSlicer
): Promise<FeaturesResult> {
  // Text from a chat may still have its code fence. `trim` also removes a byte-order mark.
  const content = text.trim().startsWith('```')
    ? text
        .trim()
        .replace(/^```\w*|```$/g, '')
        .trim()
    : text.trim();
  if (content === '') return err({ key: 'importEmpty' });
  if (content.startsWith('<')) return readXmlFeatures(content, slicer);
  if (/^(?:\[\s*)?\{/.test(content.slice(0, 1000)))
    return readGeoJson(content, slicer);
  // Leading empty rows count towards the row numbers.
  return readTable(text, slicer);
}
