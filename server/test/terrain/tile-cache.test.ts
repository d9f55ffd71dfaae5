import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import * as fc from 'fast-check';

import { TileCache } from '../../src/terrain/cache/tile-cache';

const createSignal = () => new AbortController().signal;
const createPlan = (id, byteCount = 10) => ({ id, byteCount });
const [A, B, C] = [1, 2, 3].map((id) => createPlan(id));

/** Its decoder fills a tile's bytes with the tile's id. */
function createCache(byteCount) {
  const decodedIds = [];
  const cache = new TileCache(
    new SharedArrayBuffer(byteCount),
    async ({ plan, buffer, byteOffset }) => {
      decodedIds.push(plan.id);
      const bytes = new Uint8Array(buffer, byteOffset, plan.byteCount).fill(
        plan.id
      );
      return { tile: { id: plan.id, layers: [{ bytes }] }, failures: [] };
    }
  );
  async function loadTiles(...plans) {
    const lease = await cache.acquireLease(plans, createSignal());
    const tiles = await Promise.all(plans.map(lease.loadTile));
    return { tiles, release: lease.release };
  }
  return { cache, decodedIds, loadTiles };
}

describe('TileCache', () => {
  it('decodes a tile once for concurrent requests', async () => {
    const { decodedIds, loadTiles } = createCache(20);
    await Promise.all([loadTiles(A), loadTiles(A)]);
    assert.deepEqual(decodedIds, [1]);
  });

  it('evicts the least recently used tile', async () => {
    const { decodedIds, loadTiles } = createCache(20);
    for (const plan of [A, B, A, C, A, B]) (await loadTiles(plan)).release();
    assert.deepEqual(decodedIds, [1, 2, 3, 2]);
  });

  it('makes a request wait for space that another has leased', async () => {
    const { decodedIds, loadTiles } = createCache(20);
    const first = await loadTiles(A, B);
    const second = loadTiles(C);
    await setImmediate();
    assert.deepEqual(decodedIds, [1, 2]);
    first.release();
    await second;
    assert.deepEqual(decodedIds, [1, 2, 3]);
  });

  it('stops waiting when the request is aborted', async () => {
    const { cache, loadTiles } = createCache(10);
    await loadTiles(A);
    await assert.rejects(cache.acquireLease([B], AbortSignal.abort()), {
      name: 'AbortError',
    });
  });

  it('decodes again after a worker crash', async () => {
    let attemptCount = 0;
    const cache = new TileCache(new SharedArrayBuffer(10), async () => {
      if (++attemptCount === 1) throw new Error('worker exited');
      return { tile: { id: 1, layers: [] }, failures: [] };
    });
    const lease = await cache.acquireLease([A], createSignal());
    await assert.rejects(lease.loadTile(A));
    assert.equal((await lease.loadTile(A)).id, 1);
  });

  it('serves any concurrent requests that each fit, and never overwrites a leased tile', async () => {
    const plans = [2, 4, 6, 10, 12, 14, 16].map((byteCount) =>
      createPlan(byteCount, byteCount)
    );
    const requests = fc.array(fc.subarray(plans, { maxLength: 3 }), {
      minLength: 10,
    });
    await fc.assert(
      fc.asyncProperty(requests, async (planSets) => {
        const { loadTiles } = createCache(42);
        await Promise.all(
          planSets.map(async (planSet) => {
            const { tiles, release } = await loadTiles(...planSet);
            await setImmediate();
            for (const { id, layers } of tiles) {
              assert.ok(layers[0].bytes.every((byte) => byte === id));
            }
            release();
          })
        );
      }),
      { seed: 1 }
    );
  });
});
