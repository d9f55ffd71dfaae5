import {
  classifyMargin,
  computeMarginDb,
  type LinkRequest,
  type LinkResponse,
  type Verdict,
} from '@ridgelink/protocol';

import { TOO_MUCH_TERRAIN_ON_PATH } from '../messages';
import { listShortPathWarnings } from '../propagation/validity';
import { roundToDecimals } from '../round';
import {
  listTilesOnPath,
  type SampledProfile,
} from '../terrain/sampling/profile-sampler';
import type { TerrainStore } from '../terrain/terrain-store';
import { UncomputableError } from '../uncomputable-error';
import { computeSuccessProbability } from './field-terms';
import { type LinkBudget } from './link-budget';
import { preparePathBudget } from './path-budget';
import {
  classifyPath,
  createProfileSamples,
  findFirstObstructionM,
} from './path-geometry';

interface FullLinkResponse extends LinkResponse {
  readonly rxLat: number;
  readonly rxLon: number;
  readonly distanceM: number;
  readonly marginDb: number;
  readonly verdict: Verdict;
  readonly firstObstructionM: number | null;
}

/** Runs on the main thread: one path takes microseconds, and so never waits behind a sweep. */
export async function computeLink(
  request: LinkRequest,
  terrain: TerrainStore,
  signal: AbortSignal
): Promise<FullLinkResponse> {
  const computePathBudget = preparePathBudget(request);
  const rxPoint = { lat: request.rxLat, lon: request.rxLon };
  const tileIds = listTilesOnPath(request.transmitter, rxPoint);
  await terrain.downloadTiles(tileIds, signal);
  if (terrain.findCacheOverflowIndex(tileIds) >= 0) {
    throw new UncomputableError(TOO_MUCH_TERRAIN_ON_PATH);
  }

  return terrain.withSnapshot(tileIds, signal, (snapshot) => {
    const { profile, budget } = computePathBudget(snapshot);
    return createResponse(request, profile, budget);
  });
}

function createResponse(
  request: LinkRequest,
  profile: SampledProfile,
  budget: LinkBudget
): FullLinkResponse {
  const { transmitter, receiver, model, rxLat, rxLon } = request;
  const { rxDbm, losses, warnings, txHeightM, rxHeightM } = budget;
  const marginDb = computeMarginDb(rxDbm, receiver.sensitivityDbm);
  const samples = createProfileSamples(
    { profile, txHeightM, rxHeightM },
    transmitter.freqMHz
  );
  return {
    rxLat,
    rxLon,
    distanceM: roundToDecimals(profile.distanceM, 3),
    rxDbm,
    marginDb,
    verdict: classifyMargin(marginDb),
    successProbability: computeSuccessProbability(
      request,
      budget,
      profile.distanceM
    ),
    pathClass: classifyPath(samples),
    losses: [...losses],
    firstObstructionM: findFirstObstructionM(samples),
    warnings: [
      ...warnings,
      ...listShortPathWarnings(model.model, profile.distanceM),
    ],
    profile: samples,
  };
}
