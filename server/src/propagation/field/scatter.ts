// The measured loss scatters normally around the prediction.

import { computeNormalDeviate } from '../physics/normal-deviate';

/** The loss above the prediction that the real loss stays within on `reliabilityPercent` of paths. */
export function computeAllowanceDb(
  reliabilityPercent: number,
  scatterDb: number
): number {
  return scatterDb * computeNormalDeviate(100 - reliabilityPercent);
}

/** The probability that the real loss exceeds the prediction by no more than `marginDb`. */
export function computeMarginProbability(
  marginDb: number,
  scatterDb: number
): number {
  return computeNormalDistribution(marginDb / scatterDb);
}

/** Abramowitz and Stegun, 26.2.16, which is accurate to 1.2e-5. */
function computeNormalDistribution(deviate: number): number {
  if (deviate < 0) return 1 - computeNormalDistribution(-deviate);
  const t = 1 / (1 + 0.33267 * deviate);
  const density = Math.exp(-(deviate ** 2) / 2) / Math.sqrt(2 * Math.PI);
  return 1 - density * t * (0.4361836 + t * (-0.1201676 + t * 0.937298));
}
