import { computeKnifeEdgeLossDb } from '../physics/knife-edge';

/** The ν at which equation 2 reaches 40 dB: an obstruction of 1.5 Fresnel radii. */
const MAX_LINEAR_NU = 1.5 * Math.SQRT2;

/**
 * Diffraction loss over average terrain, `10 − 20·h/F1` (ITU-R P.530-19, equation 2), where the
 * clearance `h/F1` is `−ν/√2`. The line would give thousands of decibels behind a mountain, so
 * beyond 40 dB the loss grows as that of a knife edge.
 */
export function computeAverageTerrainLossDb(nu: number): number {
  const linearNu = Math.min(nu, MAX_LINEAR_NU);
  const linearDb = Math.max(10 + (20 * linearNu) / Math.SQRT2, 0);
  const shadowDb =
    computeKnifeEdgeLossDb(nu) - computeKnifeEdgeLossDb(linearNu);
  return linearDb + shadowDb;
}
