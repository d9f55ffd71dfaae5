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

import type { StandInBehaviour } from './behaviour';
import { createCannedLink } from './canned-link';

const MISSING_TERRAIN: PairFailure = {
  cause: 'missing-terrain',
  message: 'This server lacks terrain on this path.',
};

/** A canned link with the power that `behaviour.computeRxDbm` gives it, if set. */
export function createCannedResult(
  request: LinkRequest,
  behaviour: StandInBehaviour
): LinkResponse | PairFailure {
  const rxDbm = behaviour.computeRxDbm
    ? behaviour.computeRxDbm(request)
    : behaviour.rxDbm;
  return rxDbm === null
    ? MISSING_TERRAIN
    : createCannedLink(request, { ...behaviour, rxDbm });
}

/** A `/links` response, each of whose budgets equals the stand-in's `/link`. */
export function createCannedLinks(
  request: LinksRequest,
  behaviour: StandInBehaviour
): LinksResponse {
  const results = listLinkPairs(request).map((pair) => {
    const result = createCannedResult(createPairLink(request, pair), behaviour);
    if (!isPairBudget(result)) return result;
    const { rxDbm, losses, successProbability, warnings } = result;
    return { rxDbm, losses, successProbability, warnings };
  });
  return { results };
}
