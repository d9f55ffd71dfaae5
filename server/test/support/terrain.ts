import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { computeDistanceM } from '@ridgelink/protocol';

import { decodeTile } from '../../src/terrain/cache/decode-tile';
import { TileCache } from '../../src/terrain/cache/tile-cache';
import { TerrainCatalog } from '../../src/terrain/catalog/catalog';
import { scanDirectory } from '../../src/terrain/catalog/scan-directory';
import {
  listTilesOnPath,
  ProfileSampler,
} from '../../src/terrain/sampling/profile-sampler';
import { listTilesAtPoint } from '../../src/terrain/sampling/terrain-sampler';
import { TerrainStore } from '../../src/terrain/terrain-store';

const rootDirectory = mkdtempSync(join(tmpdir(), 'ridgelink-test-'));
process.on('exit', () =>
  rmSync(rootDirectory, { recursive: true, force: true })
);

/** Writes `{ relativePath: bytes }` to a directory that is removed when the process exits. */
export function writeTerrainDirectory(files = {}) {
  const directory = mkdtempSync(join(rootDirectory, 'terrain-'));
  for (const [relativePath, bytes] of Object.entries(files)) {
    const path = join(directory, relativePath);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
  }
  return directory;
}

/** Samples `sources` on the calling thread. */
export function createTerrainReader(sources) {
  const catalog = new TerrainCatalog();
  for (const source of sources) catalog.addSource(source);
  const store = new TerrainStore({
    catalog,
    cache: new TileCache(new SharedArrayBuffer(256 * 1024 * 1024), decodeTile),
    downloader: undefined,
    concurrentDecodeCount: 1,
  });
  const { signal } = new AbortController();
  return {
    /** NaN for missing terrain. */
    getElevationM: (point) =>
      store.withSnapshot(
        listTilesAtPoint(point),
        signal,
        (snapshot) => new ProfileSampler(snapshot, point).originElevationM
      ),
    sampleProfile: (start, end) =>
      store.withSnapshot(listTilesOnPath(start, end), signal, (snapshot) =>
        structuredClone(
          new ProfileSampler(snapshot, start).sampleProfile(
            end,
            computeDistanceM(start, end)
          )
        )
      ),
  };
}

export async function openTerrain(files) {
  const { sources, failures } = await scanDirectory(
    writeTerrainDirectory(files)
  );
  return { ...createTerrainReader(sources), failures };
}

export function assertWithin(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `expected ${expected} ± ${tolerance}, got ${actual}`
  );
}
