import {
  addObstaclesToProfile,
  classifyMargin,
  computeMarginDb,
  type LinkRequest,
  type LinkResponse,
  roundToDecimals,
  type Verdict,
} from '@ridgelink/protocol';

import { TOO_MUCH_TERRAIN_ON_PATH } from '../messages';
import { listShortPathWarnings } from '../propagation/validity';
import {
  type GroundPoint,
  sampleGroundWithCrests,
} from '../terrain/sampling/crest-sampler';
import { listTilesOnPath } from '../terrain/sampling/profile-sampler';
import type { TerrainStore } from '../terrain/terrain-store';
import { UncomputableError } from '../uncomputable-error';
import {
  computeAvailabilityFields,
  listAvailabilityWarnings,
} from './availability';
import { addClutterToProfile, itemizeClutterLoss } from './clutter';
import { computeSuccessProbability } from './field-terms';
import type { LinkBudget } from './link-budget';
import type { Radial } from './loss-term';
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

/** Runs on the main thread: one path takes a few milliseconds at most, and so never waits behind a sweep. */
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
    const { profile, radial, budget } = computePathBudget(snapshot);
    const ground = sampleGroundWithCrests(
      snapshot,
      request.transmitter,
      rxPoint,
      profile
    );
    return createResponse(
      request,
      radial,
      ground,
      itemizeClutterLoss(request, radial, budget)
    );
  });
}

function createResponse(
  request: LinkRequest,
  radial: Radial,
  ground: readonly GroundPoint[],
  budget: LinkBudget
): FullLinkResponse {
  const { transmitter, receiver, model, rxLat, rxLon } = request;
  const distanceM = ground.at(-1)!.dM;
  const marginDb = computeMarginDb(budget.rxDbm, receiver.sensitivityDbm);
  const samples = addObstaclesToProfile(
    createProfileSamples(ground, budget, transmitter.freqMHz),
    request
  );
  const pathClass = classifyPath(samples);
  return {
    rxLat,
    rxLon,
    distanceM: roundToDecimals(distanceM, 3),
    rxDbm: budget.rxDbm,
    marginDb,
    verdict: classifyMargin(marginDb),
    successProbability: computeSuccessProbability(request, budget, distanceM),
    ...computeAvailabilityFields(request, { radial, budget, pathClass }),
    pathClass,
    losses: [...budget.losses],
    firstObstructionM: findFirstObstructionM(samples),
    warnings: [
      ...budget.warnings,
      ...listShortPathWarnings(model.model, distanceM),
      ...listAvailabilityWarnings(request),
    ],
    profile: addClutterToProfile(samples, request, radial),
  };
}
