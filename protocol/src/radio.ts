import { EARTH_RADIUS_M } from './geodesy';

/** The earth's radius times k = 4/3, the standard atmosphere's refraction. */
export const EFFECTIVE_EARTH_RADIUS_M = (4 / 3) * EARTH_RADIUS_M;

/** The smallest margin whose verdict is `closes`. */
export const CLOSING_MARGIN_DB = 10;

export type Verdict = 'closes' | 'marginal' | 'fails';

export function computeWavelengthM(freqMHz: number): number {
  return 299.792458 / freqMHz;
}

/** First Fresnel zone radius `sqrt(λ·d1·d2 / (d1 + d2))`. */
export function computeFresnelRadiusM(
  wavelengthM: number,
  txDistanceM: number,
  rxDistanceM: number
): number {
  return Math.sqrt(
    (wavelengthM * txDistanceM * rxDistanceM) / (txDistanceM + rxDistanceM)
  );
}

/** Height of the effective earth above the chord between the path's ends, `d1·d2 / (2·k·R)`. */
export function computeEarthBulgeM(
  txDistanceM: number,
  rxDistanceM: number
): number {
  return (txDistanceM * rxDistanceM) / (2 * EFFECTIVE_EARTH_RADIUS_M);
}

/**
 * `rxDbm − sensitivityDbm`, rounded to 1e-9 dB so that binary floating-point error cannot move
 * an exact 0 or 10 dB across a verdict threshold.
 */
export function computeMarginDb(rxDbm: number, sensitivityDbm: number): number {
  return Math.round((rxDbm - sensitivityDbm) * 1e9) / 1e9;
}

export function classifyMargin(marginDb: number): Verdict {
  if (marginDb >= CLOSING_MARGIN_DB) return 'closes';
  return marginDb >= 0 ? 'marginal' : 'fails';
}
