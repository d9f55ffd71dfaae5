import { METRES_PER_KILOMETRE } from '@ridgelink/protocol';

import { getPathLengthM } from '../physics/sampled-path';
import { type P1812Path, ZONE } from './p1812-path';

export interface RadioClimate {
  /** ω. */
  readonly seaFraction: number;
  /** τ (equation 3), which rises from 0 to 1 with the longest inland section. */
  readonly inlandFactor: number;
  /** β0, the share of time in which the lapse rate near the ground exceeds 100 N-units/km. */
  readonly beta0Percent: number;
}

export function analyseRadioClimate(path: P1812Path): RadioClimate {
  const { seaM, longestLandM, longestInlandM } = measureZones(path);
  const inlandFactor =
    1 - Math.exp(-4.12e-4 * (longestInlandM / METRES_PER_KILOMETRE) ** 2.41);
  return {
    seaFraction: seaM / getPathLengthM(path.terrain),
    inlandFactor,
    beta0Percent: computeBeta0Percent(
      Math.abs(path.centreLatDeg),
      longestLandM / METRES_PER_KILOMETRE,
      inlandFactor
    ),
  };
}

/** A zone ends halfway between two samples. */
function measureZones({ terrain, zones }: P1812Path) {
  const { distancesM } = terrain;
  let seaM = 0;
  let landM = 0;
  let longestLandM = 0;
  let longestInlandM = 0;
  let sectionStartM = 0;
  let endIndex = 0;
  while (endIndex < zones.length) {
    const zone = zones[endIndex]!;
    while (endIndex < zones.length && zones[endIndex] === zone) endIndex++;

    const sectionEndM =
      endIndex < zones.length
        ? (distancesM[endIndex - 1]! + distancesM[endIndex]!) / 2
        : getPathLengthM(terrain);
    const sectionM = sectionEndM - sectionStartM;
    sectionStartM = sectionEndM;
    if (zone === ZONE.sea) seaM += sectionM;
    landM = zone === ZONE.sea ? 0 : landM + sectionM;
    longestLandM = Math.max(longestLandM, landM);
    if (zone === ZONE.inland) {
      longestInlandM = Math.max(longestInlandM, sectionM);
    }
  }
  return { seaM, longestLandM, longestInlandM };
}

/** Equations 2, 4 and 5. */
function computeBeta0Percent(
  absoluteLatDeg: number,
  longestLandKm: number,
  inlandFactor: number
): number {
  const landTerm = 10 ** (-longestLandKm / (16 - 6.6 * inlandFactor));
  const inlandTerm = 10 ** (-5 * (0.496 + 0.354 * inlandFactor));
  const mu1 = Math.min((landTerm + inlandTerm) ** 0.2, 1);
  if (absoluteLatDeg > 70) return 4.17 * mu1 ** 1.3;
  const mu4 = mu1 ** (-0.935 + 0.0176 * absoluteLatDeg);
  return 10 ** (1.67 - 0.015 * absoluteLatDeg) * mu1 * mu4;
}
