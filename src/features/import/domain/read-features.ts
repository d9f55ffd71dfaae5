import { err, fromThrowable, ok, type Result } from 'neverthrow';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import type { Message } from '@/core/i18n/translate';

import { readGeoJson } from './formats/geojson';
import { extractKmlFiles } from './formats/kmz';
import { readXmlFeatures } from './formats/xml-features';
import type { FeaturesResult, SourceFeature } from './source-feature';
import { readTable } from './table/read-table';

const DECODE_CHUNK_SIZE_BYTES = 65_536;
const JSON_START_PATTERN = /^(?:\[\s*)?\{|"FeatureCollection"/;

export async function readArchiveFeatures(
  archive: Uint8Array,
  slicer: TimeSlicer
): Promise<FeaturesResult> {
  const files = await extractKmlFiles(archive, slicer);
  if (files.isErr()) return err(files.error);
  const featureLists: (readonly SourceFeature[])[] = [];
  for (const file of files.value) {
    const text = await decodeText(file, slicer);
    if (text.isErr()) return err(text.error);
    const features = await readTextFeatures(text.value, slicer);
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

/** The content decides the format, since a shared file often has no usable name. */
export async function readTextFeatures(
  text: string,
  slicer: TimeSlicer
): Promise<FeaturesResult> {
  const content = removeCodeFence(text.trim());
  if (content === '') return err({ key: 'importEmpty' });
  if (content.startsWith('<')) return readXmlFeatures(content, slicer);
  if (JSON_START_PATTERN.test(content.slice(0, 1000)))
    return readGeoJson(content, slicer);
  // Leading empty rows count towards the row numbers.
  return readTable(text, slicer);
}

/** Text from a chat may still have its code fence. */
function removeCodeFence(text: string): string {
  return text.startsWith('```')
    ? text.replace(/^```\w*|```$/g, '').trim()
    : text;
}
