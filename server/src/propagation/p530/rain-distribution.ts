// How rain attenuation varies over a year: ITU-R P.530-19, equations 34 to 36.

export interface RainFading {
  readonly freqGHz: number;
  /** The attenuation exceeded for 0.01 % of the year. */
  readonly referenceLossDb: number;
}

const REFERENCE_PERCENT = 0.01;

/** The attenuation exceeded for `timePercent` of the year, from 0.001 to 1. */
export function scaleRainLossDb(
  { freqGHz, referenceLossDb }: RainFading,
  timePercent: number
): number {
  if (timePercent === REFERENCE_PERCENT) return referenceLossDb;
  const { scale, slope, curvature } = computeScaling(freqGHz);
  return (
    referenceLossDb *
    scale *
    timePercent ** -(slope + curvature * Math.log10(timePercent))
  );
}

/**
 * The share of the year in which rain attenuation exceeds `fadeDb`: equation 34 solved for the percentage.
 * It is extrapolated outside 0.001 to 1 %, and is 0 above the curve's maximum, a few seconds a year.
 */
export function computeRainPercent(
  { freqGHz, referenceLossDb }: RainFading,
  fadeDb: number
): number {
  if (referenceLossDb === 0) return 0;
  const { scale, slope, curvature } = computeScaling(freqGHz);
  const discriminant =
    slope ** 2 - 4 * curvature * Math.log10(fadeDb / (referenceLossDb * scale));
  if (discriminant < 0) return 0;
  return 10 ** ((Math.sqrt(discriminant) - slope) / (2 * curvature));
}

/** C1, C2 and C3. */
function computeScaling(freqGHz: number) {
  const weight = 0.12 + 0.4 * Math.log10(Math.max(freqGHz / 10, 1) ** 0.8);
  return {
    scale: 0.07 ** weight * 0.12 ** (1 - weight),
    slope: 0.855 * weight + 0.546 * (1 - weight),
    curvature: 0.139 * weight + 0.043 * (1 - weight),
  };
}
