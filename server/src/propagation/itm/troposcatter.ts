import { clampToRange } from '@ridgelink/protocol';

import {
  type AttenuationLine,
  computeAngularDistanceRad,
  computeDiffractionScaleM,
  type ItmPath,
  type ItmWave,
} from './itm-path';

/** The distance from the horizons to the near fitting point, and from there to the far one. */
const FIT_SPACING_M = 200_000;
const MAX_INDEPENDENT_GAIN_DB = 15;

/** The frequency-gain curves for scatter efficiencies 1 to 5 (equation 6.13). */
const GAIN_CURVES = [
  { quartic: 25, quadratic: 24 },
  { quartic: 80, quadratic: 45 },
  { quartic: 177, quadratic: 68 },
  { quartic: 395, quadratic: 80 },
  { quartic: 705, quadratic: 105 },
];
const CURVE_EFFICIENCY = { min: 1, max: GAIN_CURVES.length };
const HEIGHT_ASYMMETRY = { min: 0.1, max: 10 };

interface ScatterRegion {
  /** The distance beyond which scatter replaces diffraction. */
  readonly startM: number;
  readonly slopeDbPerM: number;
}

/** Returns null when the path ends before the region, or the antennas are too low, in wavelengths, for scatter to be defined. */
export function findScatterRegion(
  path: ItmPath,
  wave: ItmWave,
  diffraction: AttenuationLine
): ScatterRegion | null {
  const minStartM = Math.max(
    path.smoothHorizonSumM,
    path.horizonSumM +
      1.088 * computeDiffractionScaleM(path, wave) * Math.log(wave.freqMHz)
  );
  if (path.distanceM <= minStartM) return null;

  const nearM = path.horizonSumM + FIT_SPACING_M;
  const farM = nearM + FIT_SPACING_M;
  const farGainDb = computeFrequencyGainDb(path, wave, farM);
  if (farGainDb === null) return null;
  const nearGainDb = selectNearGainDb(path, wave, nearM, farGainDb);
  if (nearGainDb === null) return null;

  const nearDb = computeScatterDb(path, wave, nearM) + nearGainDb;
  const farDb = computeScatterDb(path, wave, farM) + farGainDb;
  // The algorithm treats 1,000 dB as undefined; only very steep horizons reach it.
  if (nearDb >= 1000) return null;

  const slopeDbPerM = (farDb - nearDb) / FIT_SPACING_M;
  const crossingM =
    (nearDb - slopeDbPerM * nearM - diffraction.interceptDb) /
    (diffraction.slopeDbPerM - slopeDbPerM);
  const startM = Math.max(minStartM, crossingM);
  return path.distanceM > startM ? { startM, slopeDbPerM } : null;
}

/** The near point takes the far point's H0 when either exceeds 15 dB. */
function selectNearGainDb(
  path: ItmPath,
  wave: ItmWave,
  nearM: number,
  farGainDb: number
): number | null {
  if (farGainDb > MAX_INDEPENDENT_GAIN_DB) return farGainDb;
  const nearGainDb = computeFrequencyGainDb(path, wave, nearM);
  if (nearGainDb === null) return null;
  return nearGainDb > MAX_INDEPENDENT_GAIN_DB ? farGainDb : nearGainDb;
}

/** Equation 4.63 without its frequency-gain term. */
function computeScatterDb(
  path: ItmPath,
  wave: ItmWave,
  distanceM: number
): number {
  const angleRad = computeAngularDistanceRad(path, distanceM);
  const productM = angleRad * distanceM;
  return (
    10 * Math.log10(wave.freqMHz * (angleRad ** 2) ** 2) +
    computeAttenuationFunctionDb(productM) -
    0.1 * (path.surfaceRefractivityN - 301) * Math.exp(-productM / 40_000)
  );
}

/** F(θd) (equation 6.9). */
function computeAttenuationFunctionDb(productM: number): number {
  const logProduct = Math.log10(productM);
  if (productM <= 10_000) return 133.4 + 0.332e-3 * productM - 10 * logProduct;
  if (productM <= 70_000) return 104.6 + 0.212e-3 * productM - 2.5 * logProduct;
  return 71.8 + 0.157e-3 * productM + 5 * logProduct;
}

/** H0 (TN101 equations 9.3 to 9.5), or null where it is undefined. */
function computeFrequencyGainDb(
  path: ItmPath,
  wave: ItmWave,
  distanceM: number
): number | null {
  const { tx, rx } = path;
  const angleRad =
    tx.horizonAngleRad + rx.horizonAngleRad + distanceM / path.earthRadiusM;
  const txRatio = 2 * wave.wavenumberPerM * angleRad * tx.effectiveHeightM;
  const rxRatio = 2 * wave.wavenumberPerM * angleRad * rx.effectiveHeightM;
  if (txRatio < 0.2 && rxRatio < 0.2) return null;

  const offsetM = Math.abs(tx.horizonDistanceM - rx.horizonDistanceM);
  const crossoverHeightM =
    ((distanceM ** 2 - offsetM ** 2) * angleRad) / (4 * distanceM);
  const efficiency = computeScatterEfficiency(path, crossoverHeightM);
  const symmetricDb =
    (interpolateGainDb(txRatio, efficiency) +
      interpolateGainDb(rxRatio, efficiency)) /
    2;

  const asymmetry = (distanceM - offsetM) / (distanceM + offsetM);
  const heightRatio =
    tx.horizonDistanceM < rx.horizonDistanceM
      ? txRatio / rxRatio
      : rxRatio / txRatio;
  const correctionDb =
    6 *
    (0.6 - Math.log10(Math.max(efficiency, 1))) *
    Math.log10(Math.max(asymmetry, 0.1)) *
    Math.log10(clampToRange(heightRatio / asymmetry, HEIGHT_ASYMMETRY));
  const gainDb = Math.max(symmetricDb + Math.min(symmetricDb, correctionDb), 0);
  return efficiency >= 1
    ? gainDb
    : efficiency * gainDb +
        (1 - efficiency) * computeZeroEfficiencyGainDb(txRatio, rxRatio);
}

/** ηs (equation 4.67). */
function computeScatterEfficiency(
  { surfaceRefractivityN }: ItmPath,
  crossoverHeightM: number
): number {
  const refractivityTerm =
    0.031 -
    2.32e-3 * surfaceRefractivityN +
    5.67e-6 * surfaceRefractivityN ** 2;
  const height = Math.min(1.7, crossoverHeightM / 8000);
  const decay = Math.exp(-((height * height * height) ** 2));
  return (crossoverHeightM / 1755.6) * (1 + refractivityTerm * decay);
}

function interpolateGainDb(ratio: number, efficiency: number): number {
  const position = clampToRange(efficiency, CURVE_EFFICIENCY) - 1;
  const index = Math.trunc(position);
  const fraction = position - index;
  const lowerDb = evaluateGainCurveDb(index, ratio);
  return fraction > 0
    ? lowerDb + fraction * (evaluateGainCurveDb(index + 1, ratio) - lowerDb)
    : lowerDb;
}

function evaluateGainCurveDb(curveIndex: number, ratio: number): number {
  const { quartic, quadratic } = GAIN_CURVES[curveIndex]!;
  const inverseSquare = 1 / ratio ** 2;
  return (
    10 * Math.log10(1 + (quartic * inverseSquare + quadratic) * inverseSquare)
  );
}

function computeZeroEfficiencyGainDb(txRatio: number, rxRatio: number): number {
  const product = (1 + Math.SQRT2 / txRatio) * (1 + Math.SQRT2 / rxRatio);
  const sum = txRatio + rxRatio;
  return 10 * Math.log10((product ** 2 * sum) / (sum + 2 * Math.SQRT2));
}
