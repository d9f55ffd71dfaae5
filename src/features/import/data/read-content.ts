import { err, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/translate';
import {
  isProjectFileText,
  parseProjectFile,
} from '@/features/project-file/data/project-file-format';
import type { ProjectFile } from '@/features/project-file/domain/project-file';

import { isZipArchive } from '../domain/formats/kmz';
import type { ImportAnswers, ImportResult } from '../domain/import-result';
import {
  decodeText,
  readImportFile,
  readImportText,
} from '../domain/read-import';
import { MAX_IMPORT_SIZE_BYTES, TOO_LARGE_MESSAGE } from '../domain/size-limit';
import { createTimeSlicer } from '../domain/time-slicer';

export type ImportContent =
  | { readonly type: 'items'; readonly result: ImportResult }
  | { readonly type: 'projectFile'; readonly file: ProjectFile };

function wrapItems(result: ImportResult): ImportContent {
  return { type: 'items', result };
}

/** Reads a file's bytes or pasted text as a project file, or else as sites and routes. It rejects once `signal` aborts. */
export async function readContent(
  source: Uint8Array | string,
  answers: ImportAnswers = {},
  signal?: AbortSignal
): Promise<Result<ImportContent, Message>> {
  if (source.length > MAX_IMPORT_SIZE_BYTES) return err(TOO_LARGE_MESSAGE);
  const slicer = createTimeSlicer(signal);

  if (typeof source === 'string')
    return isProjectFileText(source)
      ? parseProjectFile(source).map((file) => ({ type: 'projectFile', file }))
      : (await readImportText(source, answers, slicer)).map(wrapItems);

  if (isZipArchive(source))
    return (await readImportFile(source, answers, slicer)).map(wrapItems);
  const text = await decodeText(source, slicer);
  return text.isOk()
    ? readContent(text.value, answers, signal)
    : err(text.error);
}
