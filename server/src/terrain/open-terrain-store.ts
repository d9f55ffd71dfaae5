import type { FastifyBaseLogger } from 'fastify';

import { ConfigError, type ServerConfig } from '../config';
import type { WorkerPool } from '../workers/worker-pool';
import { TileCache } from './cache/tile-cache';
import { TerrainCatalog } from './catalog/catalog';
import { type FileFailure, scanDirectory } from './catalog/scan-directory';
import { TileDownloader } from './catalog/tile-downloader';
import { TerrainStore } from './terrain-store';

/** Indexes `config.terrainDirectory` and connects the cache and the downloader to it. */
export async function openTerrainStore(
  config: ServerConfig,
  workers: WorkerPool,
  logger: FastifyBaseLogger
): Promise<TerrainStore> {
  function logFileFailure({ path, cause }: FileFailure) {
    logger.warn(`Skipped terrain file ${path}: ${cause}`);
  }

  const { sources, failures } = await scanDirectory(config.terrainDirectory);
  failures.forEach(logFileFailure);
  const catalog = new TerrainCatalog();
  for (const source of sources) catalog.addSource(source);
  logger.info(
    `Indexed ${sources.length} elevation rasters in ${catalog.tileCount} one-degree tiles`
  );

  const cache = new TileCache(
    allocateCacheBuffer(config.terrainCacheBytes),
    async (task) => {
      const result = await workers.runTask('decodeTile', task);
      result.failures.forEach(logFileFailure);
      return result;
    }
  );

  const downloader =
    config.terrainUrlTemplate === undefined
      ? undefined
      : new TileDownloader({
          urlTemplate: config.terrainUrlTemplate,
          terrainDirectory: config.terrainDirectory,
          timeoutMs: config.downloadTimeoutMs,
          onSource: (source) => catalog.addSource(source),
          onFailure: (cause) => logger.warn(`Tile download failed: ${cause}`),
        });

  return new TerrainStore({
    catalog,
    cache,
    downloader,
    concurrentDecodeCount: workers.workerCount,
  });
}

function allocateCacheBuffer(byteCount: number): SharedArrayBuffer {
  try {
    return new SharedArrayBuffer(byteCount);
  } catch {
    throw new ConfigError(
      `TERRAIN_CACHE_MB is too large: cannot reserve ${byteCount} bytes`
    );
  }
}
