import {
  createPairLink,
  isPairBudget,
  type LinkRequest,
  type LinkResponse,
  type LinksRequest,
  type LinksResponse,
  listLinkPairs,
  type PairFailure,
} from '@ridgelink/protocol';

import type { StandInBehavior } from './behavior';
import { createCannedLink } from './canned-link';

const MISSING_TERRAIN: PairFailure = {
  cause: 'missing-terrain',
  message: 'This server lacks terrain on this path.',
};

/** A canned link with the power that `behavior.computeRxDbm` gives it, if set. */
export function createCannedResult(
  request: LinkRequest,
  behavior: StandInBehavior
): LinkResponse | PairFailure {
  const rxDbm = behavior.computeRxDbm
    ? behavior.computeRxDbm(request)
    : behavior.rxDbm;
  return rxDbm === null
    ? MISSING_TERRAIN
    : createCannedLink(request, { ...behavior, rxDbm });
}

/** A `/links` response, each of whose budgets equals the stand-in's `/link`. */
export function createCannedLinks(
  request: LinksRequest,
  behavior: StandInBehavior
): LinksResponse {
  const results = listLinkPairs(request).map((pair) => {
    const result = createCannedResult(createPairLink(request, pair), behavior);
    if (!isPairBudget(result)) return result;
    const { rxDbm, losses, successProbability, warnings } = result;
    return { rxDbm, losses, successProbability, warnings };
  });
  return { results };
}
