import type { RainCoefficients } from './rain-coefficients';

interface RainPath {
  readonly freqGHz: number;
  readonly distanceKm: number;
  /** Exceeded for 0.01 % of the year. */
  readonly rainRateMmH: number;
}

/** The rain attenuation exceeded for 0.01 % of the year (ITU-R P.530-19, equation 33). */
export function computeRainLossDb(
  path: RainPath,
  { k, alpha }: RainCoefficients
): number {
  const effectiveKm = path.distanceKm * computeDistanceFactor(path, alpha);
  return k * path.rainRateMmH ** alpha * effectiveKm;
}

/** Equation 32, with the limits that it places on its own arguments. A rain cell is smaller than a long path. */
function computeDistanceFactor(path: RainPath, alpha: number): number {
  const distanceKm = Math.min(path.distanceKm, 30);
  const rainRateMmH = Math.max(path.rainRateMmH, 3);
  const freqGHz = Math.max(path.freqGHz, 6);
  return (
    1 /
    (0.477 *
      distanceKm ** 0.633 *
      rainRateMmH ** (0.073 * alpha) *
      freqGHz ** 0.123 -
      10.579 * (1 - Math.exp(-0.024 * distanceKm)))
  );
}
