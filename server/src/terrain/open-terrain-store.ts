import type { DecodeResult, DecodeTask } from './cache/decode-tile';
import { TileCache } from './cache/tile-cache';
import { TerrainCatalog } from './catalog/catalog';
import type { FileFailure } from './catalog/file-failure';
import { scanDirectory } from './catalog/scan-directory';
import { TileDownloader } from './catalog/tile-downloader';
import { MAX_DOWNLOAD_WAIT_MS, TerrainStore } from './terrain-store';

export interface TerrainOptions {
  readonly terrainDirectory: string;
  readonly terrainUrlTemplate: string | undefined;
  readonly downloadTimeoutMs: number;
  readonly cacheBuffer: SharedArrayBuffer;
  /** Runs `decodeTile` off the main thread. */
  readonly decodeTile: (task: DecodeTask) => Promise<DecodeResult>;
  readonly concurrentDecodeCount: number;
  readonly logger: Record<'info' | 'warn', (message: string) => void>;
}

/** Indexes `terrainDirectory` and connects the cache and the downloader to it. */
export async function openTerrainStore({
  terrainDirectory,
  terrainUrlTemplate,
  downloadTimeoutMs,
  cacheBuffer,
  decodeTile,
  concurrentDecodeCount,
  logger,
}: TerrainOptions): Promise<TerrainStore> {
  function logFileFailure({ path, cause }: FileFailure) {
    logger.warn(`Skipped terrain file ${path}: ${cause}`);
  }

  const { sources, failures } = await scanDirectory(terrainDirectory);
  failures.forEach(logFileFailure);
  const catalog = new TerrainCatalog();
  for (const source of sources) catalog.addSource(source);
  logger.info(
    `Indexed ${sources.length} elevation rasters in ${catalog.listTileIds().length} one-degree tiles`
  );

  const cache = new TileCache(cacheBuffer, async (task) => {
    const result = await decodeTile(task);
    result.tile.excludedFiles.forEach(logFileFailure);
    return result;
  });

  const downloader =
    terrainUrlTemplate === undefined
      ? undefined
      : new TileDownloader({
          urlTemplate: terrainUrlTemplate,
          terrainDirectory,
          timeoutMs: downloadTimeoutMs,
          catalog,
          onFailure: (cause) => logger.warn(`Tile download failed: ${cause}`),
        });

  return new TerrainStore({
    catalog,
    cache,
    downloader,
    concurrentDecodeCount,
    downloadWaitMs: Math.min(downloadTimeoutMs, MAX_DOWNLOAD_WAIT_MS),
  });
}
