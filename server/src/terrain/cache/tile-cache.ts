import { EventEmitter, once } from 'node:events';

import type { TilePlan } from '../catalog/tile-plan';
import type { DecodeResult, DecodeTask } from './decode-tile';
import type { TerrainTile } from './layer';

interface CacheEntry {
  readonly plan: TilePlan;
  readonly byteOffset: number;
  leaseCount: number;
  tile?: Promise<TerrainTile>;
}

/** Keeps its tiles in the buffer until it is released. */
export interface TileLease {
  /** Decodes the tile unless it is cached or being decoded. Must settle before `release`. */
  loadTile(plan: TilePlan): Promise<TerrainTile>;
  release(): void;
}

/**
 * A least-recently-used cache of decoded tiles inside one shared buffer.
 *
 * A buffer for each tile would not bound memory: an evicted SharedArrayBuffer is freed only after every
 * thread that saw it has run a full garbage collection. The operating system commits this buffer's
 * pages when they are first written.
 */
export class TileCache {
  readonly buffer: SharedArrayBuffer;
  readonly #decodeTile: (task: DecodeTask) => Promise<DecodeResult>;
  /** Least recently used first. */
  readonly #entries = new Map<TilePlan, CacheEntry>();
  readonly #events = new EventEmitter().setMaxListeners(0);

  constructor(
    buffer: SharedArrayBuffer,
    decodeTile: (task: DecodeTask) => Promise<DecodeResult>
  ) {
    this.buffer = buffer;
    this.#decodeTile = decodeTile;
  }

  /**
   * Reserves space for all of `plans` at once, waiting while other leases hold too much of the buffer.
   * Their total size must not exceed the buffer's.
   */
  async acquireLease(
    plans: readonly TilePlan[],
    signal: AbortSignal
  ): Promise<TileLease> {
    while (!this.#tryReserve(plans)) {
      if ([...this.#entries.values()].some((entry) => entry.leaseCount > 0)) {
        await once(this.#events, 'release', { signal });
      } else if (this.#entries.size > 0) {
        // The cached tiles of `plans` fragment the free space.
        this.#entries.clear();
      } else {
        throw new RangeError(`plans exceed ${this.buffer.byteLength} bytes`);
      }
    }
    return {
      loadTile: (plan) => this.#loadTile(this.#entries.get(plan)!),
      release: () => {
        this.#unpin(plans);
        this.#events.emit('release');
      },
    };
  }

  #tryReserve(plans: readonly TilePlan[]): boolean {
    const pinnedPlans = plans.filter((plan) => this.#entries.has(plan));
    for (const plan of pinnedPlans) this.#entries.get(plan)!.leaseCount++;

    for (const plan of plans) {
      if (this.#entries.has(plan)) continue;
      const byteOffset = this.#allocate(plan.byteCount);
      if (byteOffset === undefined) {
        this.#unpin(pinnedPlans);
        return false;
      }
      this.#entries.set(plan, { plan, byteOffset, leaseCount: 1 });
      pinnedPlans.push(plan);
    }
    return true;
  }

  #unpin(plans: readonly TilePlan[]): void {
    for (const plan of plans) {
      const entry = this.#entries.get(plan)!;
      entry.leaseCount--;
      this.#entries.delete(plan);
      if (entry.tile || entry.leaseCount > 0) this.#entries.set(plan, entry);
    }
  }

  /** Evicts unleased tiles until `byteCount` contiguous bytes are free. */
  #allocate(byteCount: number): number | undefined {
    let byteOffset = this.#findFreeRange(byteCount);
    for (const entry of this.#entries.values()) {
      if (byteOffset !== undefined) break;
      if (entry.leaseCount > 0) continue;
      this.#entries.delete(entry.plan);
      byteOffset = this.#findFreeRange(byteCount);
    }
    return byteOffset;
  }

  #findFreeRange(byteCount: number): number | undefined {
    const entries = [...this.#entries.values()].sort(
      (a, b) => a.byteOffset - b.byteOffset
    );
    let freeStart = 0;
    for (const entry of entries) {
      if (entry.byteOffset - freeStart >= byteCount) return freeStart;
      freeStart = entry.byteOffset + entry.plan.byteCount;
    }
    return this.buffer.byteLength - freeStart >= byteCount
      ? freeStart
      : undefined;
  }

  #loadTile(entry: CacheEntry): Promise<TerrainTile> {
    const { plan, byteOffset } = entry;
    entry.tile ??= this.#decodeTile({
      plan,
      buffer: this.buffer,
      byteOffset,
    }).then(
      ({ tile, failures }) => {
        // With no layer decoded, no thread reads this byte range, and the next request can retry.
        if (tile.layers.length === 0 && failures.length > 0) delete entry.tile;
        return tile;
      },
      (error: unknown) => {
        delete entry.tile;
        throw error;
      }
    );
    return entry.tile;
  }
}
