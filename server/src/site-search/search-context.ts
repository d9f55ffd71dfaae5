import type { SiteCandidate } from '@ridgelink/protocol';

import type { Job } from '../concurrency/job';
import type { ComputedArea, Disc } from '../coverage/grid';
import type * as sweepTasks from '../coverage/tasks';
import { TOO_MUCH_TERRAIN_IN_SEARCH } from '../messages';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import type { TerrainStore } from '../terrain/terrain-store';
import { listTilesInDisc } from '../terrain/tile';
import { UncomputableError } from '../uncomputable-error';
import type * as searchTasks from './tasks';

export type SearchJob = Job<typeof searchTasks & typeof sweepTasks>;

export interface SearchContext {
  readonly terrain: TerrainStore;
  readonly job: SearchJob;
  readonly defaultGridSize: number;
}

export interface SearchResult {
  readonly candidates: readonly SiteCandidate[];
  readonly map: ComputedArea;
  readonly warnings: readonly string[];
}

/** Calls `consume` with the terrain of all `discs`. */
export async function withDiscTerrain<Result>(
  discs: readonly Disc[],
  { terrain, job }: SearchContext,
  consume: (snapshot: TerrainSnapshot) => Promise<Result>
): Promise<Result> {
  const tiles = discs.flatMap(({ center, rangeM }) =>
    listTilesInDisc(center, rangeM)
  );
  const tileIds = [...new Set(tiles.map(({ id }) => id))];
  await terrain.downloadTiles(tileIds, job.signal);
  if (terrain.findCacheOverflowIndex(tileIds) >= 0) {
    throw new UncomputableError(TOO_MUCH_TERRAIN_IN_SEARCH);
  }
  return terrain.withSnapshot(tileIds, job.signal, consume);
}
