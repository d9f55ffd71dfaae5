import type { CoverageRequest, ModelOptions } from '@ridgelink/protocol';

import { type LinkBudget, LinkBudgetCalculator } from './link-budget';
import type { Radial } from './loss-term';

/** The budget of a link that has one, with other model options. */
export function computeVariantBudget(
  request: CoverageRequest,
  radial: Radial,
  options: Partial<ModelOptions>
): LinkBudget {
  const calculator = new LinkBudgetCalculator({
    ...request,
    model: { ...request.model, ...options },
  });
  calculator.loadRadial(radial);
  return calculator.computeBudget()!;
}
