import type { RadioPath } from '../model';
import { BLOCK_SIZE, getBlockIndex } from '../profile/block-bounds';
import { MAX_SCANNED_VERTEX_COUNT } from '../profile/upper-hull';
import { raiseToPower } from './power';
import {
  computeRank,
  createDirectRay,
  findBlockAboveRank,
  getBlockEndIndex,
  getBlockStartIndex,
  type Ray,
} from './ray';

/** The ν below which an edge costs nothing. It is a clearance of 0.55 Fresnel radii. */
const CLEAR_NU = -0.78;
export const GRAZING_LOSS_DB = 6;

export interface Edge {
  readonly index: number;
  /** The diffraction parameter ν: √2 times the edge's height above the ray, in Fresnel radii. */
  readonly nu: number;
}

/** J(ν), the loss of one knife edge (ITU-R P.526, and P.1812 equation 12). */
export function computeKnifeEdgeLossDb(nu: number): number {
  if (nu <= CLEAR_NU) return 0;
  return 6.9 + 20 * Math.log10(Math.sqrt((nu - 0.1) ** 2 + 1) + nu - 0.1);
}

/** The inverse of J(ν): the ν above which an edge costs more than `lossDb`. */
export function computeKnifeEdgeNu(lossDb: number): number {
  if (lossDb <= 0) return CLEAR_NU;
  const ratio = raiseToPower(10, (lossDb - 6.9) / 20);
  return 0.1 + (ratio - 1 / ratio) / 2;
}

/** `1 − exp(−J/6)`, which fades a correction in as the main edge's loss J grows from 0. */
export function computeCorrectionWeight(edgeLossDb: number): number {
  return 1 - Math.exp(-edgeLossDb / GRAZING_LOSS_DB);
}

/** ν for the rank of an edge on a ray of length `lengthM`. */
export function convertRankToNu(
  rank: number,
  lengthM: number,
  wavelengthM: number
): number {
  return (
    Math.sign(rank) * Math.sqrt((2 * Math.abs(rank) * lengthM) / wavelengthM)
  );
}

/** J(ν) of the sample at `index`, as the only edge along `ray`. */
export function computeSampleLossDb(
  ray: Ray,
  index: number,
  wavelengthM: number
): number {
  return computeKnifeEdgeLossDb(
    convertRankToNu(computeRank(ray, index), ray.lengthM, wavelengthM)
  );
}

/**
 * A rank up to which an edge along `ray` costs at most `lossDb`, for a search to skip it. The inverse of
 * J(ν) is `0.1 + sinh(x)`, and this takes three terms of its series, less their greatest excess.
 */
export function boundRankAtLoss(
  ray: Ray,
  lossDb: number,
  wavelengthM: number
): number {
  const x = (Math.max(lossDb, 0) - 6.9) * (Math.LN10 / 20);
  const nu = 0.1 + x * (1 + x * x * (1 / 6 + x * x * (1 / 120))) - 1e-4;
  return (nu * Math.abs(nu) * wavelengthM) / (2 * ray.lengthM);
}

/**
 * ν of the edge where the two horizon rays cross (Bullington's construction). With their slopes
 * measured from the direct ray, P.1812's equations 18 and 19 reduce to this square root.
 */
export function computeBullingtonNu(
  txSlope: number,
  rxSlope: number,
  lengthM: number,
  wavelengthM: number
): number {
  return convertRankToNu(txSlope * rxSlope, lengthM, wavelengthM);
}

/** The sample between the antennas with the largest ν (P.1812 equation 15). */
export function findMainEdge(
  path: RadioPath,
  earthRadiusM: number,
  wavelengthM: number
): Edge {
  const ray = createDirectRay(path, earthRadiusM);
  const { hull } = path.profile;
  const vertexCount = hull.updateVertices(path.rxIndex);
  const stride = vertexCount > MAX_SCANNED_VERTEX_COUNT ? BLOCK_SIZE : 1;
  let maxRank = -Infinity;
  let edgeIndex = 0;
  for (let vertex = 0; vertex < vertexCount; vertex += stride) {
    const index = hull.vertexIndices[vertex]!;
    const rank = computeRank(ray, index);
    if (rank >= maxRank) {
      maxRank = rank;
      edgeIndex = index;
    }
  }
  // The main edge may be a vertex that the stride skipped, or below the hull on a clear path.
  if (stride > 1 || maxRank < 0) edgeIndex = searchBlocks(ray, edgeIndex);
  return {
    index: edgeIndex,
    nu: convertRankToNu(
      computeRank(ray, edgeIndex),
      path.distanceM,
      wavelengthM
    ),
  };
}

/** The sample of the highest rank along `ray`, starting from the estimate `initialIndex`. */
function searchBlocks(ray: Ray, initialIndex: number): number {
  let edgeIndex = initialIndex;
  let maxRank = computeRank(ray, initialIndex);
  for (
    let blockIndex = findBlockAboveRank(
      ray,
      maxRank,
      getBlockIndex(ray.endIndex - 1),
      -1
    );
    blockIndex >= 0;
    blockIndex = findBlockAboveRank(ray, maxRank, blockIndex - 1, -1)
  ) {
    const startIndex = getBlockStartIndex(ray, blockIndex);
    const endIndex = getBlockEndIndex(ray, blockIndex);
    for (let index = startIndex; index < endIndex; index++) {
      const rank = computeRank(ray, index);
      if (rank > maxRank) {
        maxRank = rank;
        edgeIndex = index;
      }
    }
  }
  return edgeIndex;
}
