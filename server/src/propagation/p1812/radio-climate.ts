import { METERS_PER_KILOMETER } from '@ridgelink/protocol';

import { raiseToPower } from '../physics/power';
import type { P1812Path } from './p1812-path';
import { ZONE } from './zone-sections';

export interface RadioClimate {
  /** ω. */
  readonly seaFraction: number;
  readonly isRxAtSea: boolean;
  /** τ (equation 3), which rises from 0 to 1 with the longest inland section. */
  readonly inlandFactor: number;
  /** β0, the share of time in which the lapse rate near the ground exceeds 100 N-units/km. */
  readonly beta0Percent: number;
}

export function analyzeRadioClimate(path: P1812Path): RadioClimate {
  const { seaM, longestLandM, longestInlandM, isRxAtSea } = measureZones(path);
  const longestInlandKm = longestInlandM / METERS_PER_KILOMETER;
  const inlandFactor =
    1 - Math.exp(-4.12e-4 * raiseToPower(longestInlandKm, 2.41));
  return {
    seaFraction: seaM / path.terrain.distanceM,
    isRxAtSea,
    inlandFactor,
    beta0Percent: computeBeta0Percent(
      Math.abs(path.terrain.centerLatDeg),
      longestLandM / METERS_PER_KILOMETER,
      inlandFactor
    ),
  };
}

/** A zone ends halfway between two samples. */
function measureZones({ terrain, sections }: P1812Path) {
  const { rxIndex, distanceM } = terrain;
  const { distancesM } = terrain.profile;
  let seaM = 0;
  let landM = 0;
  let longestLandM = 0;
  let longestInlandM = 0;
  let sectionStartM = 0;
  let isRxAtSea = false;
  for (const { zone, firstIndex, lastIndex } of sections) {
    if (firstIndex > rxIndex) break;
    const sectionEndM =
      lastIndex < rxIndex
        ? (distancesM[lastIndex]! + distancesM[lastIndex + 1]!) / 2
        : distanceM;
    const sectionM = sectionEndM - sectionStartM;
    sectionStartM = sectionEndM;
    isRxAtSea = zone === ZONE.sea;
    if (zone === ZONE.sea) seaM += sectionM;
    landM = zone === ZONE.sea ? 0 : landM + sectionM;
    longestLandM = Math.max(longestLandM, landM);
    if (zone === ZONE.inland) {
      longestInlandM = Math.max(longestInlandM, sectionM);
    }
  }
  return { seaM, longestLandM, longestInlandM, isRxAtSea };
}

/** Equations 2, 4 and 5. */
function computeBeta0Percent(
  absoluteLatDeg: number,
  longestLandKm: number,
  inlandFactor: number
): number {
  const landTerm = raiseToPower(10, -longestLandKm / (16 - 6.6 * inlandFactor));
  const inlandTerm = raiseToPower(10, -5 * (0.496 + 0.354 * inlandFactor));
  const logMu1 = Math.min(0.2 * Math.log10(landTerm + inlandTerm), 0);
  if (absoluteLatDeg > 70) return 4.17 * raiseToPower(10, 1.3 * logMu1);
  const logMu4 = (-0.935 + 0.0176 * absoluteLatDeg) * logMu1;
  return raiseToPower(10, 1.67 - 0.015 * absoluteLatDeg + logMu1 + logMu4);
}
