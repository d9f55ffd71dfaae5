/**
 * The value that a standard normal variable exceeds with probability `percent`, by the rational
 * approximation that ITM and P.1812 prescribe.
 */
export function computeNormalDeviate(percent: number): number {
  if (percent > 50) return -computeNormalDeviate(100 - percent);
  const t = Math.sqrt(-2 * Math.log(percent / 100));
  const numerator = (0.010328 * t + 0.802853) * t + 2.515516698;
  const denominator = ((0.001308 * t + 0.189269) * t + 1.432788) * t + 1;
  return t - numerator / denominator;
}
