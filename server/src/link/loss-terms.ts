import type { CoverageRequest } from '@ridgelink/protocol';

import { createAntennaTerm } from './antenna-term';
import { createReliabilityTerm, createSurroundingsTerm } from './field-terms';
import type { LossTerm } from './loss-term';
import type { ModelCache } from './model-cache';
import { createObstacleTerm } from './obstacle-term';

/**
 * The terms of a request's link budget, in the order of their rows.
 *
 * @throws {UncomputableError} The model is undefined at the request's frequency.
 */
export function createLossTerms(
  request: CoverageRequest,
  cache: ModelCache
): LossTerm[] {
  return [
    cache.getModelTerm(request),
    createObstacleTerm(request, cache.getCrossingFinder(request)),
    createSurroundingsTerm(request),
    createAntennaTerm(request),
    createReliabilityTerm(request),
  ].filter((term) => term !== undefined);
}
