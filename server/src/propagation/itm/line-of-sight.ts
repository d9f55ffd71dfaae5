import { computeSquaredMagnitude } from '../physics/complex';
import {
  computeReflectionCoefficient,
  computeTwoRayLossDb,
} from '../physics/ground';
import { computeRmsDeviationM } from './irregularity';
import {
  type AttenuationLine,
  evaluateLineDb,
  type ItmPath,
  type ItmWave,
} from './itm-path';

interface CurvePoint {
  readonly distanceM: number;
  readonly attenuationDb: number;
}

/** The coefficients of `A(d) = constant + linear · d + logarithmic · ln d`. */
interface CurveCoefficients {
  readonly linearDbPerM: number;
  readonly logarithmicDb: number;
}

/**
 * Attenuation within the smooth-earth horizon (ERL equation 3.19): a curve through one or two
 * two-ray points that meets the diffraction line at that horizon.
 */
export function computeLineOfSightDb(
  path: ItmPath,
  wave: ItmWave,
  diffraction: AttenuationLine
): number {
  const horizon = {
    distanceM: path.smoothHorizonSumM,
    attenuationDb: evaluateLineDb(diffraction, path.smoothHorizonSumM),
  };
  const curve = fitCurve(path, wave, diffraction, horizon);
  const isConstant = curve.linearDbPerM === 0 && curve.logarithmicDb === 0;
  const linearDbPerM = isConstant
    ? diffraction.slopeDbPerM
    : curve.linearDbPerM;
  return (
    horizon.attenuationDb +
    linearDbPerM * (path.distanceM - horizon.distanceM) +
    curve.logarithmicDb * Math.log(path.distanceM / horizon.distanceM)
  );
}

/** Chooses the two-ray distances by ERL equation 3.16. */
function fitCurve(
  path: ItmPath,
  wave: ItmWave,
  diffraction: AttenuationLine,
  horizon: CurvePoint
): CurveCoefficients {
  const { tx, rx, horizonSumM } = path;
  const { interceptDb, slopeDbPerM } = diffraction;
  const lobeM = 0.04 * wave.freqMHz * tx.effectiveHeightM * rx.effectiveHeightM;
  const nearM = interceptDb >= 0 ? Math.min(lobeM, horizonSumM / 2) : lobeM;
  const middleM =
    interceptDb >= 0
      ? nearM + (horizonSumM - nearM) / 4
      : Math.max(-interceptDb / slopeDbPerM, horizonSumM / 4);

  const middle = computeCurvePoint(path, wave, diffraction, middleM);
  if (nearM < middleM) {
    const near = computeCurvePoint(path, wave, diffraction, nearM);
    const logarithmicDb = solveLogarithmicDb(near, middle, horizon);
    if (interceptDb > 0 || logarithmicDb > 0) {
      return fitLinearTerm(near, horizon, logarithmicDb);
    }
  }
  const riseDb = Math.max(horizon.attenuationDb - middle.attenuationDb, 0);
  return {
    linearDbPerM: riseDb / (horizon.distanceM - middleM),
    logarithmicDb: 0,
  };
}

/** The logarithmic coefficient of the curve through all three points, at least 0 (ERL equation 3.20). */
function solveLogarithmicDb(
  near: CurvePoint,
  middle: CurvePoint,
  horizon: CurvePoint
): number {
  const middleSpanM = middle.distanceM - near.distanceM;
  const horizonSpanM = horizon.distanceM - near.distanceM;
  const numerator =
    horizonSpanM * (middle.attenuationDb - near.attenuationDb) -
    middleSpanM * (horizon.attenuationDb - near.attenuationDb);
  const denominator =
    horizonSpanM * Math.log(middle.distanceM / near.distanceM) -
    middleSpanM * Math.log(horizon.distanceM / near.distanceM);
  return Math.max(numerator / denominator, 0);
}

/** ERL equation 3.21. A negative linear term is replaced by a purely logarithmic curve. */
function fitLinearTerm(
  near: CurvePoint,
  horizon: CurvePoint,
  logarithmicDb: number
): CurveCoefficients {
  const riseDb = horizon.attenuationDb - near.attenuationDb;
  const logRatio = Math.log(horizon.distanceM / near.distanceM);
  const linearDbPerM =
    (riseDb - logarithmicDb * logRatio) / (horizon.distanceM - near.distanceM);
  return linearDbPerM < 0
    ? { linearDbPerM: 0, logarithmicDb: Math.max(riseDb, 0) / logRatio }
    : { linearDbPerM, logarithmicDb };
}

/** The weighted mean of two-ray attenuation and the extended diffraction line. */
function computeCurvePoint(
  path: ItmPath,
  wave: ItmWave,
  diffraction: AttenuationLine,
  distanceM: number
): CurvePoint {
  const roughness =
    (wave.freqMHz * path.irregularityM) /
    Math.max(10_000, path.smoothHorizonSumM);
  const weight = 1 / (1 + roughness);
  return {
    distanceM,
    attenuationDb:
      weight * computeTwoRayDb(path, wave, distanceM) +
      (1 - weight) * evaluateLineDb(diffraction, distanceM),
  };
}

/** Equations 4.46 to 4.50. */
function computeTwoRayDb(
  { tx, rx, irregularityM }: ItmPath,
  { wavenumberPerM, groundImpedance }: ItmWave,
  distanceM: number
): number {
  const heightSumM = tx.effectiveHeightM + rx.effectiveHeightM;
  const grazingSine = heightSumM / Math.sqrt(distanceM ** 2 + heightSumM ** 2);
  const coefficient = computeReflectionCoefficient(
    groundImpedance,
    grazingSine
  );

  const deviationM = computeRmsDeviationM(irregularityM, distanceM);
  const roughScale = Math.exp(
    -Math.min(10, wavenumberPerM * deviationM * grazingSine)
  );
  const smoothPower = computeSquaredMagnitude(coefficient);
  const isWeak = smoothPower * roughScale ** 2 < Math.max(0.25, grazingSine);
  const scale = isWeak ? Math.sqrt(grazingSine / smoothPower) : roughScale;

  const phaseRad =
    (2 * wavenumberPerM * tx.effectiveHeightM * rx.effectiveHeightM) /
    distanceM;
  const limitedPhaseRad =
    phaseRad > Math.PI / 2 ? Math.PI - (Math.PI / 2) ** 2 / phaseRad : phaseRad;
  return computeTwoRayLossDb(coefficient, scale, limitedPhaseRad);
}
