import type { RadioPath } from '../model';
import { BLOCK_SIZE, getBlockIndex } from '../profile/block-bounds';
import { MAX_SCANNED_VERTEX_COUNT } from '../profile/upper-hull';
import {
  boundBlockExcessM,
  computeRayAltitudeM,
  createDirectRay,
  getBlockEndIndex,
  getBlockStartIndex,
  type Ray,
} from './ray';

/**
 * The extremes of the terrain's height above the direct ray, over the samples between the
 * antennas. All five values are 0 on a clear path.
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
  const { hull } = path.profile;
  const ray = createDirectRay(path, earthRadiusM);
  const vertexCount = hull.updateVertices(path.rxIndex);
  if (vertexCount <= MAX_SCANNED_VERTEX_COUNT)
    return scanSamples(ray, hull.vertexIndices, vertexCount, 1);

  const estimate = scanSamples(
    ray,
    hull.vertexIndices,
    vertexCount,
    BLOCK_SIZE
  );
  const { candidateIndices } = path.profile.getBlocks();
  return scanSamples(
    ray,
    candidateIndices,
    fillCandidates(ray, estimate, candidateIndices),
    1
  );
}

/** Over every `stride`-th of the first `count` of `indices`, which ascend. */
function scanSamples(
  ray: Ray,
  indices: Int32Array,
  count: number,
  stride: number
): Obstruction {
  const { distancesM, elevationsM } = ray.profile;
  let maxHeightM = 0;
  let txSlope = 0;
  let rxSlope = 0;
  let txHorizonIndex = 0;
  let rxHorizonIndex = 0;
  for (let position = 0; position < count; position += stride) {
    const index = indices[position]!;
    const fromTxM = distancesM[index]!;
    const fromRxM = ray.lengthM - fromTxM;
    const heightM = elevationsM[index]! - computeRayAltitudeM(ray, fromTxM);
    if (heightM <= 0) continue;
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

/** Writes the samples of each block that may reach an extreme of `estimate`, and returns their count. */
function fillCandidates(
  ray: Ray,
  estimate: Obstruction,
  indices: Int32Array
): number {
  const blocks = ray.profile.getBlocks();
  const lastIndex = ray.profile.elevationsM.length - 1;
  const lastBlockIndex = getBlockIndex(ray.endIndex - 1);
  let count = 0;
  let nearShortfallM = computeShortfallM(ray, estimate, 0);
  for (let blockIndex = 0; blockIndex <= lastBlockIndex; blockIndex++) {
    const farIndex = Math.min((blockIndex + 1) * BLOCK_SIZE, lastIndex);
    const farShortfallM = computeShortfallM(ray, estimate, farIndex);
    const excessM = boundBlockExcessM(ray, blocks, blockIndex);
    if (excessM >= nearShortfallM || excessM >= farShortfallM) {
      const startIndex = getBlockStartIndex(ray, blockIndex);
      const endIndex = getBlockEndIndex(ray, blockIndex);
      for (let index = startIndex; index < endIndex; index++)
        indices[count++] = index;
    }
    nearShortfallM = farShortfallM;
  }
  return count;
}

/** How far the sample at `index` is below the nearest extreme of `obstruction`. */
function computeShortfallM(
  ray: Ray,
  obstruction: Obstruction,
  index: number
): number {
  const fromTxM = ray.profile.distancesM[index]!;
  const heightM =
    ray.profile.elevationsM[index]! - computeRayAltitudeM(ray, fromTxM);
  const extremeM = Math.min(
    obstruction.maxHeightM,
    obstruction.txSlope * fromTxM,
    obstruction.rxSlope * (ray.lengthM - fromTxM)
  );
  return extremeM - heightM;
}
