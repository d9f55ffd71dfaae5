import {
  computeBearingDeg,
  computeDistanceM,
  type LinkRequest,
} from '@ridgelink/protocol';

import {
  describeAntennaBelowGround,
  describeLinkTooLong,
  describeLinkTooShort,
  describeMissingTerrainOnPath,
} from '../messages';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import {
  ProfileSampler,
  type SampledProfile,
} from '../terrain/sampling/profile-sampler';
import { findGapOnPath } from '../terrain/sampling/terrain-gap';
import { UncomputableError } from '../uncomputable-error';
import { blendBudgets, computePreviousCountWeight } from './blend-budgets';
import {
  type LinkBudget,
  LinkBudgetCalculator,
  MIN_LINK_DISTANCE_M,
} from './link-budget';
import type { Radial } from './loss-term';
import type { ModelCache } from './model-cache';

export const MAX_LINK_DISTANCE_M = 1_000_000;

export interface PathBudget {
  readonly profile: SampledProfile;
  readonly radial: Radial;
  readonly budget: LinkBudget;
}

/**
 * The budget of one link, for `/link`, `/links` and `/site-search` alike. This function makes the checks that
 * need no terrain, and the one that it returns does the rest.
 *
 * @throws {UncomputableError} From either function.
 */
export function preparePathBudget(
  request: LinkRequest,
  cache?: ModelCache
): (snapshot: TerrainSnapshot) => PathBudget {
  const calculator = new LinkBudgetCalculator(request, cache);
  const txPoint = request.transmitter;
  const rxPoint = { lat: request.rxLat, lon: request.rxLon };
  const distanceM = computeDistanceM(txPoint, rxPoint);
  assertDistanceInRange(distanceM);

  function computeWithIntervals(
    snapshot: TerrainSnapshot,
    sampler: ProfileSampler,
    intervalCount?: number
  ): PathBudget {
    const profile = sampler.sampleProfile(rxPoint, distanceM, intervalCount);
    if (profile.kind === 'missing-terrain') {
      throw new UncomputableError(
        describeMissingTerrainOnPath(
          profile.tileIds,
          findGapOnPath(snapshot, txPoint, rxPoint)
        ),
        'missing-terrain'
      );
    }
    const radial = {
      bearingDeg: computeBearingDeg(txPoint, rxPoint),
      spacingM: distanceM / (profile.elevationsM.length - 1),
      elevationsM: profile.elevationsM,
    };
    calculator.loadRadial(radial);
    const budget = calculator.computeBudget();
    if (!budget) {
      throw new UncomputableError(
        describeAntennaBelowGround('receiver', profile.elevationsM.at(-1)!),
        'below-ground'
      );
    }
    return { profile, radial, budget };
  }

  return (snapshot) => {
    const sampler = new ProfileSampler(snapshot, txPoint);
    const result = computeWithIntervals(snapshot, sampler);
    const intervalCount = result.profile.elevationsM.length - 1;
    const weight = computePreviousCountWeight(
      request.model.model,
      distanceM / sampler.selectSpacingM(rxPoint),
      intervalCount
    );
    if (weight === 0) return result;
    const previous = computeWithIntervals(snapshot, sampler, intervalCount - 1);
    return {
      ...result,
      budget: blendBudgets(result.budget, previous.budget, weight),
    };
  };
}

function assertDistanceInRange(distanceM: number): void {
  if (distanceM < MIN_LINK_DISTANCE_M) {
    throw new UncomputableError(
      describeLinkTooShort(MIN_LINK_DISTANCE_M),
      'too-close'
    );
  }
  if (distanceM > MAX_LINK_DISTANCE_M) {
    throw new UncomputableError(
      describeLinkTooLong(distanceM, MAX_LINK_DISTANCE_M),
      'too-far'
    );
  }
}
