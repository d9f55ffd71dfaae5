import {
  classifyMargin,
  computeBearingDeg,
  computeDistanceM,
  computeMarginDb,
  type LinkRequest,
  type LinkResponse,
  type Verdict,
} from '@ridgelink/protocol';

import {
  describeAntennaBelowGround,
  describeLinkTooLong,
  describeLinkTooShort,
  describeMissingTerrainOnPath,
  TOO_MUCH_TERRAIN_ON_PATH,
} from '../messages';
import { listShortPathWarnings } from '../propagation/validity';
import { roundToDecimals } from '../round';
import {
  listTilesOnPath,
  ProfileSampler,
  type SampledProfile,
} from '../terrain/sampling/profile-sampler';
import type { TerrainStore } from '../terrain/terrain-store';
import { UncomputableError } from '../uncomputable-error';
import { computeSuccessProbability } from './field-terms';
import {
  type LinkBudget,
  LinkBudgetCalculator,
  MIN_LINK_DISTANCE_M,
} from './link-budget';
import {
  classifyPath,
  createProfileSamples,
  findFirstObstructionM,
} from './path-geometry';

export const MAX_LINK_DISTANCE_M = 1_000_000;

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
  const calculator = new LinkBudgetCalculator(request);
  const txPoint = request.transmitter;
  const rxPoint = { lat: request.rxLat, lon: request.rxLon };
  const distanceM = computeDistanceM(txPoint, rxPoint);
  assertDistanceInRange(distanceM);

  const tileIds = listTilesOnPath(txPoint, rxPoint);
  await terrain.downloadTiles(tileIds, signal);
  if (terrain.findCacheOverflowIndex(tileIds) >= 0) {
    throw new UncomputableError(TOO_MUCH_TERRAIN_ON_PATH);
  }

  return terrain.withSnapshot(tileIds, signal, (snapshot) => {
    const sampler = new ProfileSampler(snapshot, txPoint);
    const profile = sampler.sampleProfile(rxPoint, distanceM);
    if (profile.kind === 'missing-terrain') {
      throw new UncomputableError(
        describeMissingTerrainOnPath(profile.tileIds)
      );
    }
    calculator.loadRadial({
      bearingDeg: computeBearingDeg(txPoint, rxPoint),
      spacingM: distanceM / (profile.elevationsM.length - 1),
      elevationsM: profile.elevationsM,
    });
    const budget = calculator.computeBudget();
    if (!budget) {
      throw new UncomputableError(
        describeAntennaBelowGround('receiver', profile.elevationsM.at(-1)!)
      );
    }
    return createResponse(request, profile, budget);
  });
}

function assertDistanceInRange(distanceM: number): void {
  if (distanceM < MIN_LINK_DISTANCE_M) {
    throw new UncomputableError(describeLinkTooShort(MIN_LINK_DISTANCE_M));
  }
  if (distanceM > MAX_LINK_DISTANCE_M) {
    throw new UncomputableError(
      describeLinkTooLong(distanceM, MAX_LINK_DISTANCE_M)
    );
  }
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
