import { forEachConcurrently } from '../concurrency/for-each-concurrently';
import { doBoundsContain } from './bounds';
import type { TerrainSnapshot, TerrainTile } from './cache/layer';
import type { TileCache } from './cache/tile-cache';
import type { TerrainCatalog } from './catalog/catalog';
import type { TileDownloader } from './catalog/tile-downloader';
import { getTileBounds, type TileId } from './tile';

export interface TerrainStoreParts {
  readonly catalog: TerrainCatalog;
  readonly cache: TileCache;
  readonly downloader: TileDownloader | undefined;
  readonly concurrentDecodeCount: number;
}

const CONCURRENT_DOWNLOAD_COUNT = 4;

/** Provides requests with decoded terrain. */
export class TerrainStore {
  readonly #parts: TerrainStoreParts;

  constructor(parts: TerrainStoreParts) {
    this.#parts = parts;
  }

  /** Downloads the tiles that no file covers. Sea tiles are tried too: the land mask may lack an islet. */
  async downloadTiles(
    ids: readonly TileId[],
    signal: AbortSignal
  ): Promise<void> {
    const { catalog, downloader } = this.#parts;
    if (!downloader) return;
    await forEachConcurrently(ids, CONCURRENT_DOWNLOAD_COUNT, async (id) => {
      signal.throwIfAborted();
      const isCovered = catalog
        .getPlan(id)
        .layers.some(({ bounds }) =>
          doBoundsContain(bounds, getTileBounds(id))
        );
      if (!isCovered) await downloader.ensureTile(id);
    });
  }

  /** Whether the tile holds land and no file overlaps it. */
  isTileMissing(id: TileId): boolean {
    const plan = this.#parts.catalog.getPlan(id);
    return plan.hasLand && plan.layers.length === 0;
  }

  /** The index of the first tile that does not fit in the cache with those before it, or −1. */
  findCacheOverflowIndex(ids: readonly TileId[]): number {
    const { catalog, cache } = this.#parts;
    let byteCount = 0;
    return ids.findIndex((id) => {
      byteCount += catalog.getPlan(id).byteCount;
      return byteCount > cache.buffer.byteLength;
    });
  }

  /** Calls `consume` with the decoded tiles, which stay valid until its promise settles. */
  async withSnapshot<Result>(
    ids: readonly TileId[],
    signal: AbortSignal,
    consume: (snapshot: TerrainSnapshot) => Result | Promise<Result>
  ): Promise<Result> {
    const { catalog, cache, concurrentDecodeCount } = this.#parts;
    const plans = [...new Set(ids)].map((id) => catalog.getPlan(id));
    const filePlans = plans.filter((plan) => plan.layers.length > 0);
    const tiles: TerrainTile[] = plans
      .filter((plan) => plan.layers.length === 0)
      .map((plan) => ({ id: plan.id, layers: [], isSea: !plan.hasLand }));

    const lease = await cache.acquireLease(filePlans, signal);
    try {
      await forEachConcurrently(
        filePlans,
        concurrentDecodeCount,
        async (plan) => {
          signal.throwIfAborted();
          tiles.push(await lease.loadTile(plan));
        }
      );
      return await consume({ buffer: cache.buffer, tiles });
    } finally {
      lease.release();
    }
  }
}
