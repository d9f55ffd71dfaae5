import type { ProfileAnalysis } from './profile-analysis';

/** The basic transmission loss of each mechanism at the requested time percentage. */
export interface MechanismLosses {
  /** Lb0p (equation 10). */
  readonly lineOfSightDb: number;
  /** Lminb0p, line of sight with diffraction over the land part of the path (equation 59). */
  readonly minLineOfSightDb: number;
  /** Lbd (equation 43). */
  readonly diffractionDb: number;
  /** Lba (equation 46). */
  readonly ductingDb: number;
  /** Lbs (equation 44). */
  readonly troposcatterDb: number;
}

/** Lbc (equations 57, 58 and 60 to 63). */
export function combineMechanismsDb(
  losses: MechanismLosses,
  { angularDistanceMrad, distanceKm }: ProfileAnalysis
): number {
  const smallAngleWeight = computeBlendWeight(angularDistanceMrad, 0.3, 0.8);
  const shortPathWeight = computeBlendWeight(distanceKm, 20, 0.5);

  const enhancedDb = computeSoftMaximum(
    losses.ductingDb,
    losses.lineOfSightDb,
    2.5
  );
  const diffractionOrDuctingDb =
    enhancedDb > losses.diffractionDb
      ? losses.diffractionDb
      : interpolateLinearly(enhancedDb, losses.diffractionDb, shortPathWeight);
  const modifiedDb = interpolateLinearly(
    diffractionOrDuctingDb,
    losses.minLineOfSightDb,
    smallAngleWeight
  );
  // Equation 63, −5·log10(10^(−0.2·Lbs) + 10^(−0.2·Lbam)).
  return -computeSoftMaximum(
    -losses.troposcatterDb,
    -modifiedDb,
    5 / Math.LN10
  );
}

export function interpolateLinearly(
  start: number,
  end: number,
  fraction: number
): number {
  return start + (end - start) * fraction;
}

/** Fj and Fk: falls from 1 to 0 as `value` passes `midpoint`. */
function computeBlendWeight(
  value: number,
  midpoint: number,
  steepness: number
): number {
  return (1 - Math.tanh((3 * steepness * (value - midpoint)) / midpoint)) / 2;
}

/** `scale · ln(exp(first/scale) + exp(second/scale))`, in a form that does not overflow. */
function computeSoftMaximum(
  first: number,
  second: number,
  scale: number
): number {
  return (
    Math.max(first, second) +
    scale * Math.log1p(Math.exp(-Math.abs(first - second) / scale))
  );
}
