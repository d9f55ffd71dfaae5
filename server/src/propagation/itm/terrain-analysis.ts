import type { RadioPath } from '../model';
import { measureObstruction } from '../physics/obstruction';
import { computeRaySlopes } from '../physics/ray-angles';
import type { PreparedProfile } from '../profile/prepared-profile';
import type { IrregularityFunction } from './irregularity';
import type { ItmPath, ItmTerminal } from './itm-path';
import { type FittedLine, fitTerrain } from './line-fit';

interface Horizons {
  readonly txDistanceM: number;
  readonly rxDistanceM: number;
  readonly txAngleRad: number;
  readonly rxAngleRad: number;
}

interface Terminals {
  readonly tx: ItmTerminal;
  readonly rx: ItmTerminal;
}

/** Reduces a profile to ITM's path parameters, as the point-to-point mode prescribes. */
export function analyzeTerrain(
  path: RadioPath,
  seaLevelRefractivityN: number,
  computeIrregularityM: IrregularityFunction
): ItmPath {
  const { profile, distanceM } = path;
  // TN101 equations 4.3 and 4.4.
  const surfaceRefractivityN =
    seaLevelRefractivityN * Math.exp(-computeMeanElevationM(path) / 9460);
  const earthRadiusM =
    1 / (157e-9 * (1 - 0.04665 * Math.exp(surfaceRefractivityN / 179.3)));
  const horizons = findHorizons(path, earthRadiusM);

  // The foreground of each antenna is excluded from the terrain statistics.
  const startM = Math.min(15 * path.txHeightM, 0.1 * horizons.txDistanceM);
  const endM =
    distanceM - Math.min(15 * path.rxHeightM, 0.1 * horizons.rxDistanceM);
  const irregularityM = computeIrregularityM(profile, startM, endM);

  const isLineOfSight =
    horizons.txDistanceM + horizons.rxDistanceM > 1.5 * distanceM;
  const { tx, rx } = isLineOfSight
    ? estimateTerminals(path, startM, endM, irregularityM, earthRadiusM)
    : measureTerminals(path, startM, endM, horizons);

  const horizonSumM = tx.horizonDistanceM + rx.horizonDistanceM;
  return {
    distanceM,
    tx,
    rx,
    irregularityM,
    surfaceRefractivityN,
    earthRadiusM,
    horizonSumM,
    smoothHorizonSumM:
      Math.sqrt(2 * tx.effectiveHeightM * earthRadiusM) +
      Math.sqrt(2 * rx.effectiveHeightM * earthRadiusM),
    bendingAngleRad: Math.max(
      tx.horizonAngleRad + rx.horizonAngleRad,
      -horizonSumM / earthRadiusM
    ),
  };
}

/** The mean over the central 80 % of the path. */
function computeMeanElevationM({ profile, rxIndex }: RadioPath): number {
  const { elevationsM, spacingM } = profile;
  const { areasM2, datumM } = profile.getIntegrals();
  const firstIndex = Math.trunc(0.1 * rxIndex);
  const lastIndex = rxIndex - firstIndex;
  // The integral gives half weight to the two end samples, and ITM gives them full weight.
  const sumM =
    (areasM2[lastIndex]! - areasM2[firstIndex]!) / spacingM +
    (elevationsM[firstIndex]! + elevationsM[lastIndex]!) / 2 -
    datumM;
  return datumM + sumM / (lastIndex - firstIndex + 1);
}

/** The highest elevation angle from each antenna (TN101 equation 6.15). On a clear path, that is the other antenna. */
function findHorizons(path: RadioPath, earthRadiusM: number): Horizons {
  const { distanceM, rxIndex } = path;
  const { spacingM } = path.profile;
  const obstruction = measureObstruction(path, earthRadiusM);
  const { maxHeightM, txHorizonIndex, rxHorizonIndex } = obstruction;
  const { txSlope, rxSlope } = computeRaySlopes(
    path,
    obstruction,
    earthRadiusM
  );
  const isClear = maxHeightM === 0;
  return {
    txDistanceM: isClear
      ? distanceM
      : computeHorizonDistanceM(0, txHorizonIndex, spacingM),
    rxDistanceM: isClear
      ? distanceM
      : computeHorizonDistanceM(rxIndex, rxIndex - rxHorizonIndex, spacingM),
    txAngleRad: txSlope,
    rxAngleRad: rxSlope,
  };
}

/**
 * `endCount · spacingM`. NTIA's implementation reaches it from `startCount · spacingM` in steps of
 * one spacing, and later truncates a tenth of it to an index. Where that tenth is a whole number
 * of samples, the last bit moves a result by up to 4 dB, so the steps are repeated here.
 */
function computeHorizonDistanceM(
  startCount: number,
  endCount: number,
  spacingM: number
): number {
  // Steps of a short binary fraction, as in a sweep, add up exactly.
  if (endCount % 10 !== 0 || Math.fround(spacingM) === spacingM)
    return endCount * spacingM;
  const stepM = endCount > startCount ? spacingM : -spacingM;
  let distanceM = startCount * spacingM;
  for (let count = Math.abs(endCount - startCount); count > 0; count--)
    distanceM += stepM;
  return distanceM;
}

/** The height of the ground at `index` above `line`, at least 0. */
function computeProminenceM(
  { elevationsM }: PreparedProfile,
  line: FittedLine,
  index: number
): number {
  const fittedM = line.interceptM + line.slopeMPerSample * index;
  return Math.max(elevationsM[index]! - fittedM, 0);
}

/** An obstructed path: each antenna has its true horizon, and a line fitted to the terrain before it. */
function measureTerminals(
  { profile, rxIndex, distanceM, txHeightM, rxHeightM }: RadioPath,
  startM: number,
  endM: number,
  horizons: Horizons
): Terminals {
  const rxStartM = distanceM - 0.9 * horizons.rxDistanceM;
  const txLine = fitTerrain(
    profile,
    rxIndex,
    startM,
    0.9 * horizons.txDistanceM
  );
  const rxLine = fitTerrain(profile, rxIndex, rxStartM, endM);
  return {
    tx: {
      heightM: txHeightM,
      effectiveHeightM: txHeightM + computeProminenceM(profile, txLine, 0),
      horizonDistanceM: horizons.txDistanceM,
      horizonAngleRad: horizons.txAngleRad,
    },
    rx: {
      heightM: rxHeightM,
      effectiveHeightM:
        rxHeightM + computeProminenceM(profile, rxLine, rxIndex),
      horizonDistanceM: horizons.rxDistanceM,
      horizonAngleRad: horizons.rxAngleRad,
    },
  };
}

/** A clear path: one line is fitted to all of it, and the horizons are statistical estimates. */
function estimateTerminals(
  { profile, rxIndex, distanceM, txHeightM, rxHeightM }: RadioPath,
  startM: number,
  endM: number,
  irregularityM: number,
  earthRadiusM: number
): Terminals {
  const line = fitTerrain(profile, rxIndex, startM, endM);
  const txEffectiveM = txHeightM + computeProminenceM(profile, line, 0);
  const rxEffectiveM = rxHeightM + computeProminenceM(profile, line, rxIndex);
  const tx = estimateTerminal(
    txHeightM,
    txEffectiveM,
    irregularityM,
    earthRadiusM
  );
  const rx = estimateTerminal(
    rxHeightM,
    rxEffectiveM,
    irregularityM,
    earthRadiusM
  );
  const horizonSumM = tx.horizonDistanceM + rx.horizonDistanceM;
  if (horizonSumM > distanceM) return { tx, rx };

  // The estimated horizons of a clear path must meet, so both effective heights are scaled up.
  const scale = (distanceM / horizonSumM) ** 2;
  return {
    tx: estimateTerminal(
      txHeightM,
      txEffectiveM * scale,
      irregularityM,
      earthRadiusM
    ),
    rx: estimateTerminal(
      rxHeightM,
      rxEffectiveM * scale,
      irregularityM,
      earthRadiusM
    ),
  };
}

/** The median horizon of an antenna in terrain of irregularity Δh, as in the area prediction mode. */
function estimateTerminal(
  heightM: number,
  effectiveHeightM: number,
  irregularityM: number,
  earthRadiusM: number
): ItmTerminal {
  const smoothDistanceM = Math.sqrt(2 * effectiveHeightM * earthRadiusM);
  const distanceRatio = Math.exp(
    -0.07 * Math.sqrt(irregularityM / Math.max(effectiveHeightM, 5))
  );
  return {
    heightM,
    effectiveHeightM,
    horizonDistanceM: smoothDistanceM * distanceRatio,
    horizonAngleRad:
      (0.65 * irregularityM * (1 / distanceRatio - 1) - 2 * effectiveHeightM) /
      smoothDistanceM,
  };
}
