import {
  type CoverageRequest,
  DEFAULT_MODEL_OPTIONS,
  selectSupportedOptions,
} from '@ridgelink/protocol';

import { PROPAGATION_MODELS } from '../propagation';
import { createAntennaTerm } from './antenna-term';
import { createReliabilityTerm, createSurroundingsTerm } from './field-terms';
import type { LossTerm } from './loss-term';

/**
 * The terms of a request's link budget, in the order of their rows.
 *
 * @throws {UncomputableError} The model is undefined at the request's frequency.
 */
export function createLossTerms(request: CoverageRequest): LossTerm[] {
  return [
    createModelTerm(request),
    createSurroundingsTerm(request),
    createAntennaTerm(request),
    createReliabilityTerm(request),
  ].filter((term) => term !== undefined);
}

function createModelTerm({ transmitter, model }: CoverageRequest): LossTerm {
  return PROPAGATION_MODELS[model.model]({
    ...DEFAULT_MODEL_OPTIONS,
    ...selectSupportedOptions(model),
    freqMHz: transmitter.freqMHz,
  });
}
