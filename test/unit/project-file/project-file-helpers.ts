import { readFileSync } from 'node:fs';
import path from 'node:path';

export const FIXTURE_TEXT = readFileSync(
  path.join(__dirname, '../../fixtures/project-file-v1.json'),
  'utf8'
);

/** The fixture's text after `editFields` has changed its JSON. */
export function editFixture(editFields) {
  const fields = JSON.parse(FIXTURE_TEXT);
  editFields(fields);
  return JSON.stringify(fields);
}

/** The project with each distinct ID replaced by a number, so that references still show. */
export function removeIds(project) {
  const indices = new Map();
  return JSON.parse(JSON.stringify(project), (key, value) => {
    if (!/^id$|Id$/.test(key) || value === null) return value;
    if (!indices.has(value)) indices.set(value, indices.size);
    return indices.get(value);
  });
}
