import type { LinkRequest, PairResult } from '@ridgelink/protocol';

import { listAvailabilityWarnings } from '../link/availability';
import { itemizeClutterLoss } from '../link/clutter';
import { computeSuccessProbability } from '../link/field-terms';
import { ModelCache } from '../link/model-cache';
import { preparePathBudget } from '../link/path-budget';
import { listShortPathWarnings } from '../propagation/validity';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { catchUncomputable, UncomputableError } from '../uncomputable-error';

// The part of `/links` that runs on a worker thread.

export interface PairsTask {
  readonly links: readonly LinkRequest[];
  readonly snapshot: TerrainSnapshot;
}

/** The JSON of each link's result. */
export function computePairs({ links, snapshot }: PairsTask): string[] {
  const cache = new ModelCache();
  return links.map((link) =>
    JSON.stringify(computePair(link, snapshot, cache))
  );
}

function computePair(
  link: LinkRequest,
  snapshot: TerrainSnapshot,
  cache: ModelCache
): PairResult {
  const result = catchUncomputable(() =>
    preparePathBudget(link, cache)(snapshot)
  );
  if (result instanceof UncomputableError) {
    return { cause: result.failureCause, message: result.message };
  }
  const budget = itemizeClutterLoss(link, result.radial, result.budget, cache);
  const { distanceM } = result.profile;
  return {
    rxDbm: budget.rxDbm,
    losses: budget.losses,
    successProbability: computeSuccessProbability(link, budget, distanceM),
    warnings: [
      ...budget.warnings,
      ...listShortPathWarnings(link.model.model, distanceM),
      ...listAvailabilityWarnings(link),
    ],
  };
}
