import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { LRUCache } from 'lru-cache';

import { findRasterExtension, readRasterHeaders } from '../formats';
import { verifyRaster } from '../formats/read-rows';
import { formatTileName, parseTileName, type TileId } from '../tile';
import type { TerrainCatalog } from './catalog';
import { expandUrlTemplate } from './url-template';

export interface DownloadOptions {
  readonly urlTemplate: string;
  readonly terrainDirectory: string;
  readonly timeoutMs: number;
  readonly catalog: Pick<TerrainCatalog, 'addSource' | 'removeFile'>;
  /** `cause` names neither the tile nor the URL, which would reveal where a user is planning. */
  readonly onFailure: (cause: string) => void;
}

/** `absent` means that the source has no such tile. After `failed`, the next call tries again. */
export type DownloadOutcome = 'saved' | 'absent' | 'failed';

/** Separate from the operator's own files, so that a download never replaces one. */
const DOWNLOAD_SUBDIRECTORY = 'fetched';

/** S3 answers 403 for a missing key unless the bucket may be listed. */
const ABSENT_STATUSES = [403, 404, 410];
const ABSENT_TTL_MS = 60 * 60 * 1000;

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 5;

/** Fetches one-degree tiles from the operator's own source into the catalog. */
export class TileDownloader {
  readonly #options: DownloadOptions;
  readonly #directory: string;
  /** Downloads that are running or have succeeded. */
  readonly #downloadByTile = new Map<TileId, Promise<DownloadOutcome>>();
  readonly #absentTiles = new LRUCache<TileId, true>({
    max: 10_000,
    ttl: ABSENT_TTL_MS,
  });
  readonly #runningDownloads = new Set<AbortController>();
  readonly #savedPaths = new Set<string>();
  #isClosed = false;

  constructor(options: DownloadOptions) {
    this.#options = options;
    this.#directory = join(options.terrainDirectory, DOWNLOAD_SUBDIRECTORY);
  }

  /** Never rejects. */
  async ensureTile(id: TileId): Promise<DownloadOutcome> {
    if (this.#absentTiles.has(id)) return 'absent';
    if (this.#isClosed) return 'failed';
    const download = this.#downloadByTile.get(id) ?? this.#runDownload(id);
    this.#downloadByTile.set(id, download);
    return download;
  }

  /**
   * Forgets a damaged download, so that the next one replaces it. Returns false for the operator's own file,
   * and for one that this process has verified, which a second download would not mend.
   */
  discardFile(path: string): boolean {
    const id = parseTileName(basename(path));
    if (dirname(path) !== this.#directory || id === undefined) return false;
    if (this.#savedPaths.has(path)) return false;
    this.#options.catalog.removeFile(path);
    return true;
  }

  /** Aborts the downloads that would keep the process alive. */
  close(): void {
    this.#isClosed = true;
    for (const controller of this.#runningDownloads) controller.abort();
  }

  async #runDownload(id: TileId): Promise<DownloadOutcome> {
    const { timeoutMs, onFailure } = this.#options;
    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(new Error(`timeout after ${timeoutMs} ms`)),
      timeoutMs
    );
    this.#runningDownloads.add(controller);
    const outcome = await this.#downloadTile(id, controller.signal).catch(
      (error: unknown) => {
        onFailure(describeFailure(error));
        return 'failed' as const;
      }
    );
    clearTimeout(timer);
    this.#runningDownloads.delete(controller);
    if (outcome === 'absent') this.#absentTiles.set(id, true);
    if (outcome !== 'saved') this.#downloadByTile.delete(id);
    return outcome;
  }

  async #downloadTile(
    id: TileId,
    signal: AbortSignal
  ): Promise<DownloadOutcome> {
    const url = new URL(expandUrlTemplate(this.#options.urlTemplate, id));
    const response = await fetchFromHost(url, signal);
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      if (ABSENT_STATUSES.includes(response.status)) return 'absent';
      throw new Error(`HTTP ${response.status}`);
    }

    const fileName = formatTileName(id) + findRasterExtension(url.pathname);
    const temporaryPath = join(this.#directory, `.${randomUUID()}.part`);
    await mkdir(this.#directory, { recursive: true });
    try {
      // A body that `fetch` fails to decompress may never end, even when its own signal aborts.
      await pipeline(
        Readable.fromWeb(response.body),
        createWriteStream(temporaryPath, { flush: true }),
        { signal }
      );
      await this.#installFile(temporaryPath, fileName).catch(
        async (error: unknown) => {
          // Some hosts label a `.gz` file's own compression as the content encoding, which `fetch` has removed.
          const mayBeDecoded =
            fileName.endsWith('.gz') &&
            response.headers.has('content-encoding');
          if (!mayBeDecoded) throw error;
          await this.#installFile(temporaryPath, basename(fileName, '.gz'));
          await rm(join(this.#directory, fileName), { force: true });
        }
      );
    } finally {
      await rm(temporaryPath, { force: true });
    }
    return 'saved';
  }

  /** The file gets its name only when all of it has been verified. */
  async #installFile(temporaryPath: string, fileName: string): Promise<void> {
    const sources = await readRasterHeaders(temporaryPath, fileName);
    for (const source of sources) await verifyRaster(source);
    const path = join(this.#directory, fileName);
    await rename(temporaryPath, path);
    this.#savedPaths.add(path);
    const { catalog } = this.#options;
    catalog.removeFile(path);
    for (const source of sources) catalog.addSource({ ...source, path });
  }
}

/** Follows redirects only within the host of `url`. */
async function fetchFromHost(url: URL, signal: AbortSignal): Promise<Response> {
  let currentUrl = url;
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    const response = await fetch(currentUrl, { signal, redirect: 'manual' });
    if (!REDIRECT_STATUSES.includes(response.status)) return response;
    await response.body?.cancel();
    currentUrl = new URL(response.headers.get('location') ?? '', currentUrl);
    if (currentUrl.host !== url.host) {
      throw new Error(`refused a redirect to another host, ${currentUrl.host}`);
    }
  }
  throw new Error(`more than ${MAX_REDIRECT_COUNT} redirects`);
}

function describeFailure(error: unknown): string {
  // `fetch` puts the reason in `cause`, under the message "fetch failed".
  const reason = error instanceof Error && error.cause ? error.cause : error;
  return String(reason).replaceAll(/[NS]\d{2}[EW]\d{3}/gi, '<tile>');
}
