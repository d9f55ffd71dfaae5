import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Resolves `relativePath` in REFERENCE_DATA_DIRECTORY, which may itself be relative to the directory that npm was called in. */
export function resolveReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error(
      `REFERENCE_DATA_DIRECTORY is unset: set it to the directory that contains ${relativePath}`
    );
  }
  return resolve(process.env.INIT_CWD ?? '', directory, relativePath);
}

/** Parses `$REFERENCE_DATA_DIRECTORY/vectors/<name>.json`. */
export function readVectors(name: string) {
  return JSON.parse(
    readFileSync(resolveReferencePath(`vectors/${name}.json`), 'utf8')
  );
}
