import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Parses `$REFERENCE_DATA_DIRECTORY/vectors/<name>.json`. */
export function readVectors(name: string) {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error(
      `REFERENCE_DATA_DIRECTORY is unset: set it to the directory that contains vectors/${name}.json`
    );
  }
  return JSON.parse(
    readFileSync(path.join(directory, 'vectors', `${name}.json`), 'utf8')
  );
}
