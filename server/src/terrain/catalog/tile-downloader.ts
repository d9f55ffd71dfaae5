import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LRUCache } from 'lru-cache';

import { findRasterExtension, readRasterHeaders } from '../formats';
import type { RasterSource } from '../formats/raster';
import { formatTileName, type TileId } from '../tile';

export interface DownloadOptions {
  readonly urlTemplate: string;
  readonly terrainDirectory: string;
  readonly timeoutMs: number;
  readonly onSource: (source: RasterSource) => void;
  /** `cause` names neither the tile nor the URL, which would reveal where a user is planning. */
  readonly onFailure: (cause: string) => void;
}

/** Separate from the operator's own files, so that a download never replaces one. */
const DOWNLOAD_SUBDIRECTORY = 'fetched';

const NOT_FOUND_TTL_MS = 60 * 60 * 1000;

/** Replaces `{tile}` (N37W106), `{lat}` (N37) and `{lon}` (W106). */
export function expandUrlTemplate(template: string, id: TileId): string {
  const name = formatTileName(id);
  return template
    .replaceAll('{tile}', name)
    .replaceAll('{lat}', name.slice(0, 3))
    .replaceAll('{lon}', name.slice(3));
}

/** Fetches one-degree tiles from the operator's own source. */
export class TileDownloader {
  readonly #options: DownloadOptions;
  /** Downloads that are running or have succeeded. */
  readonly #downloadByTile = new Map<TileId, Promise<void>>();
  readonly #notFoundTiles = new LRUCache<TileId, true>({
    max: 10_000,
    ttl: NOT_FOUND_TTL_MS,
  });

  constructor(options: DownloadOptions) {
    this.#options = options;
  }

  /** Never rejects: after a failure the tile stays missing, and the next call tries again. */
  async ensureTile(id: TileId): Promise<void> {
    if (this.#notFoundTiles.has(id)) return;
    if (!this.#downloadByTile.has(id)) {
      const download = this.#downloadTile(id).catch((error: unknown) => {
        this.#downloadByTile.delete(id);
        this.#options.onFailure(describeFailure(error));
      });
      this.#downloadByTile.set(id, download);
    }
    await this.#downloadByTile.get(id);
  }

  async #downloadTile(id: TileId): Promise<void> {
    const { urlTemplate, timeoutMs } = this.#options;
    const url = new URL(expandUrlTemplate(urlTemplate, id));
    const response = await fetch(url, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok && response.body) {
      const fileName = formatTileName(id) + findRasterExtension(url.pathname);
      await this.#saveFile(fileName, response.body);
      return;
    }
    await response.body?.cancel();
    if (response.status !== 404) throw new Error(`HTTP ${response.status}`);
    this.#notFoundTiles.set(id, true);
    this.#downloadByTile.delete(id);
  }

  /** The file gets its name only when it is complete and its header is valid. */
  async #saveFile(fileName: string, body: AsyncIterable<Uint8Array>) {
    const { terrainDirectory, onSource } = this.#options;
    const directory = join(terrainDirectory, DOWNLOAD_SUBDIRECTORY);
    const temporaryPath = join(directory, `.${randomUUID()}.part`);
    const path = join(directory, fileName);
    await mkdir(directory, { recursive: true });
    try {
      await writeFile(temporaryPath, body, { flush: true });
      const sources = await readRasterHeaders(temporaryPath, fileName);
      await rename(temporaryPath, path);
      for (const source of sources) onSource({ ...source, path });
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }
}

function describeFailure(error: unknown): string {
  // `fetch` puts the reason in `cause`, under the message "fetch failed".
  const reason = error instanceof Error && error.cause ? error.cause : error;
  return String(reason).replaceAll(/[NS]\d{2}[EW]\d{3}/gi, '<tile>');
}
