import type { CoverageRequest, ModelOptions } from '@ridgelink/protocol';

import { type LinkBudget, LinkBudgetCalculator } from './link-budget';
import type { Radial } from './loss-term';
import type { ModelCache } from './model-cache';

/** The budget of a link that has one, with other model options. */
export function computeVariantBudget(
  request: CoverageRequest,
  radial: Radial,
  options: Partial<ModelOptions>,
  cache?: ModelCache
): LinkBudget {
  const calculator = new LinkBudgetCalculator(
    {
      ...request,
      model: { ...request.model, ...options },
    },
    cache
  );
  calculator.loadRadial(radial);
  return calculator.computeBudget()!;
}
