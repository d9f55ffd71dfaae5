import type { RadioPath } from '../model';
import { computeRayAltitudeM, createDirectRay } from './ray';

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
  path: RadioPath,
  earthRadiusM: number
): Obstruction {
  const { distancesM, elevationsM, hull } = path.profile;
  const ray = createDirectRay(path, earthRadiusM);
  const vertexCount = hull.updateVertices(path.rxIndex);
  const { vertexIndices } = hull;

  let maxHeightM = -Infinity;
  let txSlope = -Infinity;
  let rxSlope = -Infinity;
  let txHorizonIndex = 0;
  let rxHorizonIndex = 0;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const index = vertexIndices[vertex]!;
    const fromTxM = distancesM[index]!;
    const fromRxM = ray.lengthM - fromTxM;
    const heightM = elevationsM[index]! - computeRayAltitudeM(ray, fromTxM);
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
