import {
  computeDistanceM,
  createPairLink,
  type LinkRequest,
  type LinksRequest,
  listLinkPairs,
  type PairFailure,
} from '@ridgelink/protocol';

import type { Job } from '../concurrency/job';
import { mapInBatches } from '../concurrency/map-concurrently';
import { MAX_LINK_DISTANCE_M } from '../link/path-budget';
import { TOO_MUCH_TERRAIN_ON_PATH } from '../messages';
import { listTilesOnPath } from '../terrain/sampling/profile-sampler';
import type { TerrainStore } from '../terrain/terrain-store';
import type { TileId } from '../terrain/tile';
import type * as tasks from './tasks';

/** Keeps each task, and each turn of the main thread, to a few milliseconds. */
const PAIRS_PER_BATCH = 200;

const TOO_MUCH_TERRAIN: PairFailure = {
  cause: 'too-far',
  message: TOO_MUCH_TERRAIN_ON_PATH,
};

export interface LinksContext {
  readonly terrain: TerrainStore;
  readonly job: Job<typeof tasks>;
}

/** Returns the `/links` response as JSON text. */
export async function computeLinks(
  request: LinksRequest,
  context: LinksContext
): Promise<string> {
  const resultTexts = await mapInBatches(
    listLinkPairs(request),
    PAIRS_PER_BATCH,
    context.job.concurrency,
    (pairs) =>
      computeBatch(
        pairs.map((pair) => createPairLink(request, pair)),
        context
      )
  );
  return `{"results":[${resultTexts.join(',')}]}`;
}

/** Halves the batch until its terrain fits in the cache, so that only a link that never fits fails. */
async function computeBatch(
  links: readonly LinkRequest[],
  context: LinksContext
): Promise<string[]> {
  const { terrain, job } = context;
  const tileIds = [...new Set(links.flatMap(listTilesOnLink))];
  await terrain.downloadTiles(tileIds, job.signal);
  if (terrain.findCacheOverflowIndex(tileIds) < 0) {
    return terrain.withSnapshot(tileIds, job.signal, (snapshot) =>
      job.runTask('computePairs', { links, snapshot })
    );
  }
  if (links.length === 1) return [JSON.stringify(TOO_MUCH_TERRAIN)];
  const middleIndex = Math.floor(links.length / 2);
  return [
    ...(await computeBatch(links.slice(0, middleIndex), context)),
    ...(await computeBatch(links.slice(middleIndex), context)),
  ];
}

/** A link that is too long fails without terrain, so none is fetched for it. */
function listTilesOnLink({ transmitter, rxLat, rxLon }: LinkRequest): TileId[] {
  const rxPoint = { lat: rxLat, lon: rxLon };
  return computeDistanceM(transmitter, rxPoint) > MAX_LINK_DISTANCE_M
    ? []
    : listTilesOnPath(transmitter, rxPoint);
}
