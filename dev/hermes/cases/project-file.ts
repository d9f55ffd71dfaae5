import { createTimeSlicer } from '@/core/helpers/time-slicer';
import { readContent } from '@/features/import/data/read-content';
import { getOpenProject } from '@/features/project/domain/project';
import { serializeProjectFile } from '@/features/project-file/data/project-file-format';
import {
  restoreSweeps,
  saveSweeps,
} from '@/features/project-file/domain/saved-results';

import FIXTURE from '../../../test/fixtures/project-file-v1.json';

const FIXTURE_TEXT = JSON.stringify(FIXTURE);
const TEXTS = [
  FIXTURE_TEXT,
  `\ufeff${FIXTURE_TEXT}\r\n`,
  FIXTURE_TEXT.slice(0, 500),
  FIXTURE_TEXT.replace('"version":1', '"version":2'),
  FIXTURE_TEXT.replace('"lat":37.505', '"lat":97.505'),
  FIXTURE_TEXT.replace('"la-veta"', '"mestas"'),
];

/** The file as it would be written again, or why it is refused. */
async function rewriteFile(text: string) {
  const content = await readContent(new TextEncoder().encode(text));
  if (content.isErr()) return content.error;
  if (content.value.type !== 'projectFile') return content.value.type;

  const { file } = content.value;
  const project = getOpenProject(file);
  const results = restoreSweeps(project, file.results!.sweeps);
  const slicer = createTimeSlicer();
  const sweeps = await saveSweeps(project, results, null, file.savedAt, slicer);
  return serializeProjectFile(
    {
      ...file,
      results: { ...file.results!, sweeps },
    },
    slicer
  );
}

export function runCases() {
  return Promise.all(TEXTS.map(rewriteFile));
}
