import { setTimeout } from 'node:timers/promises';

import { forEachConcurrently } from '../concurrency/for-each-concurrently';
import { doBoundsContain } from './bounds';
import type { TerrainSnapshot, TerrainTile } from './cache/layer';
import type { TileCache } from './cache/tile-cache';
import type { TerrainCatalog } from './catalog/catalog';
import type { TileDownloader } from './catalog/tile-downloader';
import { isMargin } from './catalog/tile-plan';
import { DOWNLOAD_FAILED, DOWNLOAD_IN_PROGRESS } from './messages';
import { TerrainUnavailableError } from './terrain-unavailable-error';
import { getTileBounds, type TileId } from './tile';

export interface TerrainStoreParts {
  readonly catalog: TerrainCatalog;
  readonly cache: TileCache;
  readonly downloader: TileDownloader | undefined;
  readonly concurrentDecodeCount: number;
  /** How long a request waits for its downloads. Defaults to `MAX_DOWNLOAD_WAIT_MS`. */
  readonly downloadWaitMs?: number;
}

const CONCURRENT_DOWNLOAD_COUNT = 4;

/** Leaves time to decode and answer before the app gives up on a link, after 20 s. */
export const MAX_DOWNLOAD_WAIT_MS = 15_000;

/** Provides requests with decoded terrain. */
export class TerrainStore {
  readonly #parts: TerrainStoreParts;

  constructor(parts: TerrainStoreParts) {
    this.#parts = parts;
  }

  /**
   * Downloads the tiles that no file covers. Sea tiles are tried too: the mask may lack an islet. Downloads
   * that outlast the request continue in the background.
   *
   * @throws {TerrainUnavailableError} Land without any file could not be downloaded, or not in time.
   */
  async downloadTiles(
    ids: readonly TileId[],
    signal: AbortSignal
  ): Promise<void> {
    const { downloader, downloadWaitMs = MAX_DOWNLOAD_WAIT_MS } = this.#parts;
    if (!downloader) return;
    signal.throwIfAborted();
    const pendingIds = new Set(ids.filter((id) => !this.#isTileCovered(id)));
    if (pendingIds.size === 0) return;

    const failedIds: TileId[] = [];
    const downloads = forEachConcurrently(
      [...pendingIds],
      CONCURRENT_DOWNLOAD_COUNT,
      async (id) => {
        if ((await downloader.ensureTile(id)) === 'failed') failedIds.push(id);
        pendingIds.delete(id);
      }
    );
    await Promise.race([
      downloads,
      setTimeout(downloadWaitMs, undefined, { signal, ref: false }),
    ]);

    const isRequired = (id: TileId) => {
      const { surface, layers } = this.#parts.catalog.getPlan(id);
      return surface !== 'sea' && layers.every(isMargin);
    };
    if (failedIds.some(isRequired))
      throw new TerrainUnavailableError(DOWNLOAD_FAILED);
    if ([...pendingIds].some(isRequired))
      throw new TerrainUnavailableError(DOWNLOAD_IN_PROGRESS);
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
    const filePlans = plans.filter((plan) => plan.byteCount > 0);
    const tiles: TerrainTile[] = plans
      .filter((plan) => plan.byteCount === 0)
      .map(({ id, surface }) => ({
        id,
        layers: [],
        isSea: surface === 'sea',
        excludedFiles: [],
      }));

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
      if (!this.#discardDamagedDownloads(tiles)) {
        return await consume({ buffer: cache.buffer, tiles });
      }
    } finally {
      lease.release();
    }
    await this.downloadTiles(ids, signal);
    return this.withSnapshot(ids, signal, consume);
  }

  close(): void {
    this.#parts.downloader?.close();
  }

  #isTileCovered(id: TileId): boolean {
    const { layers } = this.#parts.catalog.getPlan(id);
    return layers.some(({ bounds }) =>
      doBoundsContain(bounds, getTileBounds(id))
    );
  }

  /** Returns true if `tiles` held a damaged download. */
  #discardDamagedDownloads(tiles: readonly TerrainTile[]): boolean {
    const discardedFiles = tiles
      .flatMap(({ excludedFiles }) => excludedFiles)
      .filter(
        ({ kind, path }) =>
          kind === 'unreadable' && this.#parts.downloader?.discardFile(path)
      );
    return discardedFiles.length > 0;
  }
}
