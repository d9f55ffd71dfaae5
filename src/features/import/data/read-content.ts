import { err, ok, type Result } from 'neverthrow';

import { createTimeSlicer } from '@/core/helpers/time-slicer';
import type { Message } from '@/core/i18n/translate';
import {
  isProjectFileText,
  parseProjectFile,
} from '@/features/project-file/data/project-file-format';
import type { ProjectFile } from '@/features/project-file/domain/project-file';

import { assembleImport } from '../domain/assemble-import';
import { isZipArchive } from '../domain/formats/kmz';
import type { ImportAnswers, ImportResult } from '../domain/import-result';
import {
  decodeText,
  readArchiveFeatures,
  readTextFeatures,
} from '../domain/read-features';
import { MAX_IMPORT_SIZE_BYTES, TOO_LARGE_MESSAGE } from '../domain/size-limit';
import type { FeaturesResult } from '../domain/source-feature';

export type ImportContent =
  | { readonly type: 'items'; readonly result: ImportResult }
  | { readonly type: 'projectFile'; readonly file: ProjectFile };

/**
 * Reads a file's bytes or pasted text as a project file, or else as the sites and routes of a CSV, TSV,
 * GPX, KML, KMZ or GeoJSON file. It makes no request, and rejects once `signal` aborts.
 */
export async function readContent(
  source: Uint8Array | string,
  answers: ImportAnswers = {},
  signal?: AbortSignal
): Promise<Result<ImportContent, Message>> {
  if (source.length > MAX_IMPORT_SIZE_BYTES) return err(TOO_LARGE_MESSAGE);
  const slicer = createTimeSlicer(signal);

  async function assembleItems(features: FeaturesResult) {
    if (features.isErr()) return err(features.error);
    const items = await assembleImport(features.value, answers, slicer);
    return items.map((result) => ({ type: 'items', result }) as const);
  }

  if (typeof source !== 'string' && isZipArchive(source))
    return assembleItems(await readArchiveFeatures(source, slicer));
  const text =
    typeof source === 'string' ? ok(source) : await decodeText(source, slicer);
  if (text.isErr()) return err(text.error);
  return isProjectFileText(text.value)
    ? parseProjectFile(text.value).map((file) => ({
        type: 'projectFile',
        file,
      }))
    : assembleItems(await readTextFeatures(text.value, slicer));
}
