// Multipath fading on a line-of-sight path: ITU-R P.530-19, section 2.3.

import type { ClimateFigures } from '@ridgelink/protocol';

export interface MultipathPath {
  readonly freqGHz: number;
  readonly distanceKm: number;
  /** Above sea level. */
  readonly txAltitudeM: number;
  /** Above sea level. */
  readonly rxAltitudeM: number;
  readonly meanTerrainM: number;
}

/** The steepest and the highest of the links that equation 7 was fitted to. No credit is given beyond them. */
const MAX_INCLINATION_MRAD = 37;
const MAX_LOWER_ALTITUDE_M = 2300;

/** Q1 and β of ITU-R P.841, for multipath anywhere. */
const WORST_MONTH_SCALE = 2.85;
const WORST_MONTH_EXPONENT = 0.13;

/** p0, the intercept of the deep-fade distribution in the worst month (equations 5, 6, 8, 9 and 11). */
export function computeOccurrencePercent(
  {
    freqGHz,
    distanceKm,
    txAltitudeM,
    rxAltitudeM,
    meanTerrainM,
  }: MultipathPath,
  { geoclimaticFactor, refractivityIncreaseN }: ClimateFigures
): number {
  const inclinationMrad = Math.min(
    Math.abs(rxAltitudeM - txAltitudeM) / distanceKm,
    MAX_INCLINATION_MRAD
  );
  const lowerAltitudeM = Math.min(
    txAltitudeM,
    rxAltitudeM,
    MAX_LOWER_ALTITUDE_M
  );
  const meanClearanceM =
    (txAltitudeM + rxAltitudeM) / 2 - distanceKm ** 2 / 102 - meanTerrainM;
  const subrefraction = Math.min(
    (refractivityIncreaseN / 50) ** 1.8 *
      Math.exp(-meanClearanceM / (2.5 * Math.sqrt(distanceKm))),
    (refractivityIncreaseN * distanceKm ** 1.5 * Math.sqrt(freqGHz)) / 24_730
  );
  const exponent =
    -0.376 * Math.tanh((meanClearanceM - 147) / 125) -
    0.334 * inclinationMrad ** 0.39 -
    0.00027 * lowerAltitudeM +
    17.85 * subrefraction;
  return (
    geoclimaticFactor *
    distanceKm ** 3.51 *
    (freqGHz ** 2 + 13) ** 0.447 *
    10 ** exponent
  );
}

/** The share of the worst month in which a deep fade exceeds `fadeDb` (equation 7). */
export function computeDeepFadePercent(
  occurrencePercent: number,
  fadeDb: number
): number {
  return occurrencePercent * 10 ** (-fadeDb / 10);
}

/** The share of the worst month in which fading exceeds any `fadeDb` from 0 up (equations 12 to 18). */
export function computeWorstMonthPercent(
  occurrencePercent: number,
  fadeDb: number
): number {
  const transitionDb = 25 + 1.2 * Math.log10(occurrencePercent);
  if (fadeDb >= transitionDb) {
    return computeDeepFadePercent(occurrencePercent, fadeDb);
  }
  const transitionPercent = computeDeepFadePercent(
    occurrencePercent,
    transitionDb
  );
  const transitionShape =
    (-20 * Math.log10(-Math.log1p(-transitionPercent / 100))) / transitionDb;
  const shapeBase =
    (transitionShape - 2) / computeShapeScale(transitionDb) -
    computeShapeOffset(transitionDb);
  const shape =
    2 + computeShapeScale(fadeDb) * (shapeBase + computeShapeOffset(fadeDb));
  return -100 * Math.expm1(-(10 ** ((-shape * fadeDb) / 20)));
}

/** Equation 24, with the inverse of ITU-R P.841's Q, which is held between its values at 3 % and at 12. */
export function convertToAnnualPercent(worstMonthPercent: number): number {
  const ratio =
    (WORST_MONTH_SCALE * worstMonthPercent ** -WORST_MONTH_EXPONENT) **
    (1 / (1 - WORST_MONTH_EXPONENT));
  const minRatio = WORST_MONTH_SCALE * 3 ** -WORST_MONTH_EXPONENT;
  return worstMonthPercent / Math.min(Math.max(ratio, minRatio), 12);
}

function computeShapeScale(fadeDb: number): number {
  return (1 + 0.3 * 10 ** (-fadeDb / 20)) * 10 ** (-0.016 * fadeDb);
}

function computeShapeOffset(fadeDb: number): number {
  return 4.3 * (10 ** (-fadeDb / 20) + fadeDb / 800);
}
