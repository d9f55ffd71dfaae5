import { getPathLengthM, type SampledPath } from './sampled-path';

/**
 * The extremes of the terrain's height above the direct ray, over the samples between the
 * antennas. All three are negative on a clear path.
 */
export interface Obstruction {
  readonly maxHeightM: number;
  /** The largest height divided by its distance from the transmitter. */
  readonly txSlope: number;
  readonly txHorizonIndex: number;
  /** The largest height divided by its distance from the receiver. */
  readonly rxSlope: number;
  readonly rxHorizonIndex: number;
}

/** An `earthRadiusM` of infinity leaves out the earth's curvature. */
export function measureObstruction(
  path: SampledPath,
  earthRadiusM: number
): Obstruction {
  const { distancesM, elevationsM, txAltitudeM } = path;
  const lengthM = getPathLengthM(path);
  const raySlope = (path.rxAltitudeM - txAltitudeM) / lengthM;
  const halfCurvaturePerM = 1 / (2 * earthRadiusM);

  let maxHeightM = -Infinity;
  let txSlope = -Infinity;
  let rxSlope = -Infinity;
  let txHorizonIndex = 0;
  let rxHorizonIndex = 0;
  for (let index = 1; index < distancesM.length - 1; index++) {
    const fromTxM = distancesM[index]!;
    const fromRxM = lengthM - fromTxM;
    const rayAltitudeM =
      txAltitudeM + fromTxM * (raySlope - fromRxM * halfCurvaturePerM);
    const heightM = elevationsM[index]! - rayAltitudeM;
    if (heightM > maxHeightM) maxHeightM = heightM;
    if (heightM > txSlope * fromTxM) {
      txSlope = heightM / fromTxM;
      txHorizonIndex = index;
    }
    if (heightM >= rxSlope * fromRxM) {
      rxSlope = heightM / fromRxM;
      rxHorizonIndex = index;
    }
  }
  return { maxHeightM, txSlope, txHorizonIndex, rxSlope, rxHorizonIndex };
}
