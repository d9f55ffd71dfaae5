import type { RadioPath, TerrainProfile } from '../model';
import {
  getRxAltitudeM,
  getSpacingM,
  getTxAltitudeM,
} from '../physics/path-geometry';
import { computeIrregularityM } from './irregularity';
import type { ItmPath, ItmTerminal } from './itm-path';
import { fitLine, type FittedLine } from './line-fit';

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
export function analyseTerrain(
  path: RadioPath,
  seaLevelRefractivityN: number
): ItmPath {
  const { profile } = path;
  const { distanceM } = profile;
  // TN101 equations 4.3 and 4.4.
  const surfaceRefractivityN =
    seaLevelRefractivityN * Math.exp(-computeMeanElevationM(profile) / 9460);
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
function computeMeanElevationM({ elevationsM }: TerrainProfile): number {
  const firstIndex = Math.trunc(0.1 * (elevationsM.length - 1));
  const endIndex = elevationsM.length - firstIndex;
  let sumM = 0;
  for (let index = firstIndex; index < endIndex; index++) {
    sumM += elevationsM[index]!;
  }
  return sumM / (endIndex - firstIndex);
}

/** The highest elevation angle from each antenna (TN101 equation 6.15). On a clear path, that is the other antenna. */
function findHorizons(path: RadioPath, earthRadiusM: number): Horizons {
  const { elevationsM, distanceM } = path.profile;
  const lastIndex = elevationsM.length - 1;
  const spacingM = getSpacingM(path.profile);
  const txAltitudeM = getTxAltitudeM(path);
  const rxAltitudeM = getRxAltitudeM(path);
  const halfCurvaturePerM = 1 / (2 * earthRadiusM);
  const raySlope = (rxAltitudeM - txAltitudeM) / distanceM;

  let txAngleRad = raySlope - distanceM * halfCurvaturePerM;
  let rxAngleRad = -raySlope - distanceM * halfCurvaturePerM;
  let txDistanceM = distanceM;
  let rxDistanceM = distanceM;
  // The distances accumulate as in NTIA's implementation. They are later truncated to indices,
  // where the last bit of `index * spacingM` would move a result by up to 4 dB.
  let fromTxM = 0;
  let fromRxM = distanceM;
  for (let index = 1; index < lastIndex; index++) {
    fromTxM += spacingM;
    fromRxM -= spacingM;
    const elevationM = elevationsM[index]!;
    const txRiseM = elevationM - txAltitudeM - fromTxM ** 2 * halfCurvaturePerM;
    if (txRiseM > txAngleRad * fromTxM) {
      txAngleRad = txRiseM / fromTxM;
      txDistanceM = fromTxM;
    }
    const rxRiseM = elevationM - rxAltitudeM - fromRxM ** 2 * halfCurvaturePerM;
    if (rxRiseM > rxAngleRad * fromRxM) {
      rxAngleRad = rxRiseM / fromRxM;
      rxDistanceM = fromRxM;
    }
  }
  return { txDistanceM, rxDistanceM, txAngleRad, rxAngleRad };
}

/** Fits the smallest range of samples that contains `startM..endM`, where `startM < endM`. */
function fitTerrain(
  profile: TerrainProfile,
  startM: number,
  endM: number
): FittedLine {
  const spacingM = getSpacingM(profile);
  const lastIndex = profile.elevationsM.length - 1;
  return fitLine(
    profile.elevationsM,
    Math.trunc(startM / spacingM),
    lastIndex - Math.trunc(lastIndex - endM / spacingM)
  );
}

/** The height of the ground at `index` above `line`, at least 0. */
function computeProminenceM(
  { elevationsM }: TerrainProfile,
  line: FittedLine,
  index: number
): number {
  const fittedM = line.interceptM + line.slopeMPerSample * index;
  return Math.max(elevationsM[index]! - fittedM, 0);
}

/** An obstructed path: each antenna has its true horizon, and a line fitted to the terrain before it. */
function measureTerminals(
  { profile, txHeightM, rxHeightM }: RadioPath,
  startM: number,
  endM: number,
  horizons: Horizons
): Terminals {
  const lastIndex = profile.elevationsM.length - 1;
  const rxStartM = profile.distanceM - 0.9 * horizons.rxDistanceM;
  const txLine = fitTerrain(profile, startM, 0.9 * horizons.txDistanceM);
  const rxLine = fitTerrain(profile, rxStartM, endM);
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
        rxHeightM + computeProminenceM(profile, rxLine, lastIndex),
      horizonDistanceM: horizons.rxDistanceM,
      horizonAngleRad: horizons.rxAngleRad,
    },
  };
}

/** A clear path: one line is fitted to all of it, and the horizons are statistical estimates. */
function estimateTerminals(
  { profile, txHeightM, rxHeightM }: RadioPath,
  startM: number,
  endM: number,
  irregularityM: number,
  earthRadiusM: number
): Terminals {
  const lastIndex = profile.elevationsM.length - 1;
  const line = fitTerrain(profile, startM, endM);
  const txEffectiveM = txHeightM + computeProminenceM(profile, line, 0);
  const rxEffectiveM = rxHeightM + computeProminenceM(profile, line, lastIndex);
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
  if (horizonSumM > profile.distanceM) return { tx, rx };

  // The estimated horizons of a clear path must meet, so both effective heights are scaled up.
  const scale = (profile.distanceM / horizonSumM) ** 2;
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
