import { readdir, realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { forEachConcurrently } from '../../concurrency/for-each-concurrently';
import { readRasterHeaders } from '../formats';
import type { RasterSource } from '../formats/raster';
import { createFileFailure, type FileFailure } from './file-failure';

export interface DirectoryScan {
  readonly sources: RasterSource[];
  readonly failures: FileFailure[];
}

/** Hidden files, and the documentation and metadata that come with elevation downloads. */
const IGNORED_NAME_PATTERN =
  /^\.|\.(md|txt|json|xml|html|pdf|kml|jpg|png|prj|tfw|ovr|aux|msk|dbf|cpg|properties|num|swb)$/i;

const CONCURRENT_READ_COUNT = 16;

/** Reads the header of every elevation file under `directory`, following symbolic links. */
export async function scanDirectory(directory: string): Promise<DirectoryScan> {
  const scan: DirectoryScan = { sources: [], failures: [] };
  const filePaths: string[] = [];
  const visitedPaths = new Set<string>();

  async function visitPath(path: string): Promise<void> {
    try {
      const resolvedPath = await realpath(path);
      if (visitedPaths.has(resolvedPath)) return;
      if (!(await stat(path)).isDirectory()) {
        filePaths.push(path);
        return;
      }
      visitedPaths.add(resolvedPath);
      for (const name of await readdir(path)) {
        if (!IGNORED_NAME_PATTERN.test(name)) await visitPath(join(path, name));
      }
    } catch (error) {
      scan.failures.push(createFileFailure(path, error));
    }
  }

  await visitPath(directory);
  await forEachConcurrently(filePaths, CONCURRENT_READ_COUNT, async (path) => {
    try {
      scan.sources.push(...(await readRasterHeaders(path)));
    } catch (error) {
      scan.failures.push(createFileFailure(path, error));
    }
  });
  return scan;
}
