import {
  isPairBudget,
  type PairFailure,
  type PairResult,
} from '@ridgelink/protocol';

import type { LinkBatch } from '@/features/connection/domain/link-batch';

import type { SiteRequest } from './route-request';
import type { RouteSample } from './route-samples';

/** A warning can hold a figure of its own link, so there may be thousands. */
export const MAX_WARNING_COUNT = 3;

/** The talk-out power from one site at each sample of a route. */
export interface SiteBudget {
  /** That of the `SiteRequest`. */
  readonly key: string;
  /** −Infinity where the site is too far away for a link, and NaN after any other refusal. */
  readonly rxDbm: Float64Array;
  readonly firstRefusal: PairFailure | null;
  readonly warnings: readonly string[];
}

/** Every sample of the first site, then every sample of the second, and so on. */
export function createRouteBatch(
  sites: readonly SiteRequest[],
  samples: readonly RouteSample[]
): LinkBatch {
  const receivers = sites.flatMap(({ plan }) =>
    samples.map(({ position }) => ({ position, station: plan.receiver }))
  );
  return {
    plans: sites.map(({ plan }) => plan),
    receivers,
    pairs: receivers.map((_, index) => [
      Math.floor(index / samples.length),
      index,
    ]),
  };
}

/** Null unless every sample has a result. */
export function createSiteBudget(
  key: string,
  results: readonly (PairResult | undefined)[]
): SiteBudget | null {
  const rxDbm = new Float64Array(results.length);
  const warnings = new Set<string>();
  let firstRefusal: PairFailure | null = null;
  for (let index = 0; index < results.length; index++) {
    const result = selectResult(results, index);
    if (!result) return null;
    if (isPairBudget(result)) {
      rxDbm[index] = result.rxDbm;
      if (warnings.size < MAX_WARNING_COUNT)
        result.warnings?.forEach((warning) => warnings.add(warning));
    } else {
      rxDbm[index] = result.cause === 'too-far' ? -Infinity : NaN;
      firstRefusal ??= result;
    }
  }
  return { key, rxDbm, firstRefusal, warnings: [...warnings] };
}

/** Where the route passes through the site, the adjacent sample stands in for the link that is too short. */
function selectResult(
  results: readonly (PairResult | undefined)[],
  index: number
): PairResult | undefined {
  const result = results[index];
  if (!result || isPairBudget(result) || result.cause !== 'too-close')
    return result;
  return (
    [results[index - 1], results[index + 1]].find(
      (adjacent) => adjacent && isPairBudget(adjacent)
    ) ?? result
  );
}
