import type { RadioPath } from '../model';
import {
  BLOCK_SIZE,
  type BlockBounds,
  getBlockIndex,
} from '../profile/block-bounds';
import type { PreparedProfile } from '../profile/prepared-profile';

/** A straight line between points above two samples, over an earth of a given curvature. */
export interface Ray {
  readonly profile: PreparedProfile;
  readonly startIndex: number;
  readonly endIndex: number;
  readonly startM: number;
  readonly lengthM: number;
  readonly startAltitudeM: number;
  readonly slope: number;
  readonly halfCurvaturePerM: number;
}

/** `startIndex` is below `endIndex`. An `earthRadiusM` of infinity leaves out the earth's curvature. */
export function createRay(
  profile: PreparedProfile,
  startIndex: number,
  startAltitudeM: number,
  endIndex: number,
  endAltitudeM: number,
  earthRadiusM: number
): Ray {
  const startM = profile.distancesM[startIndex]!;
  const lengthM = profile.distancesM[endIndex]! - startM;
  return {
    profile,
    startIndex,
    endIndex,
    startM,
    lengthM,
    startAltitudeM,
    slope: (endAltitudeM - startAltitudeM) / lengthM,
    halfCurvaturePerM: 1 / (2 * earthRadiusM),
  };
}

/** The ray between the antennas. */
export function createDirectRay(path: RadioPath, earthRadiusM: number): Ray {
  return createRay(
    path.profile,
    0,
    path.txAltitudeM,
    path.rxIndex,
    path.rxAltitudeM,
    earthRadiusM
  );
}

/** Above sea level, `offsetM` from the ray's start. */
export function computeRayAltitudeM(ray: Ray, offsetM: number): number {
  return (
    ray.startAltitudeM +
    offsetM * (ray.slope - (ray.lengthM - offsetM) * ray.halfCurvaturePerM)
  );
}

/**
 * The rank `h·|h| / (d1·d2)` of the sample at `index`, which is h above `ray`. It orders the edges
 * along a ray as ν does, and needs no square root.
 */
export function computeRank(ray: Ray, index: number): number {
  const offsetM = ray.profile.distancesM[index]! - ray.startM;
  const heightM =
    ray.profile.elevationsM[index]! - computeRayAltitudeM(ray, offsetM);
  return (heightM * Math.abs(heightM)) / (offsetM * (ray.lengthM - offsetM));
}

/** The first of a block's samples between the ends of `ray`. */
export function getBlockStartIndex(ray: Ray, blockIndex: number): number {
  return Math.max(blockIndex * BLOCK_SIZE, ray.startIndex + 1);
}

/** One past the last of a block's samples between the ends of `ray`. */
export function getBlockEndIndex(ray: Ray, blockIndex: number): number {
  return Math.min((blockIndex + 1) * BLOCK_SIZE, ray.endIndex);
}

/** An upper bound on the height of a block's samples above the chord between its ends, with the earth's bulge. */
export function boundBlockExcessM(
  ray: Ray,
  blocks: BlockBounds,
  blockIndex: number
): number {
  return (
    blocks.excessesM[blockIndex]! +
    (blocks.maxWidthM / 2) ** 2 * ray.halfCurvaturePerM
  );
}

/**
 * The first block, going from `blockIndex` in steps of `step`, in which a sample between the ends of `ray`
 * may rank above `minRank`, or −1 if there is none.
 */
export function findBlockAboveRank(
  ray: Ray,
  minRank: number,
  blockIndex: number,
  step: 1 | -1
): number {
  const blocks = ray.profile.getBlocks();
  const firstIndex = getBlockIndex(ray.startIndex + 1);
  const lastIndex = getBlockIndex(ray.endIndex - 1);
  const { distancesM } = ray.profile;
  const { topsM, maxWidthM } = blocks;
  // Most blocks are so far below the ray that their top rules them out, at a fifth of the cost of their rank.
  const maxDepthM =
    (Math.sqrt(Math.max(-minRank, 0)) * ray.lengthM) / 2 +
    maxWidthM * (Math.abs(ray.slope) + 2 * ray.lengthM * ray.halfCurvaturePerM);
  for (
    let index = blockIndex;
    index >= firstIndex && index <= lastIndex;
    index += step
  ) {
    const offsetM = distancesM[index * BLOCK_SIZE]! - ray.startM;
    if (computeRayAltitudeM(ray, offsetM) - topsM[index]! > maxDepthM) continue;
    if (boundBlockRank(ray, blocks, index) > minRank) return index;
  }
  return -1;
}

/** An upper bound on the ranks of a block's samples between the ends of `ray`. */
function boundBlockRank(
  ray: Ray,
  blocks: BlockBounds,
  blockIndex: number
): number {
  const { distancesM, elevationsM } = ray.profile;
  const startIndex = blockIndex * BLOCK_SIZE;
  const endIndex = Math.min(startIndex + BLOCK_SIZE, elevationsM.length - 1);
  const nearM = distancesM[startIndex]! - ray.startM;
  const farM = distancesM[endIndex]! - ray.startM;
  const startHeightM =
    elevationsM[startIndex]! - computeRayAltitudeM(ray, nearM);
  const endHeightM = elevationsM[endIndex]! - computeRayAltitudeM(ray, farM);
  const maxHeightM =
    (startHeightM > endHeightM ? startHeightM : endHeightM) +
    boundBlockExcessM(ray, blocks, blockIndex);
  // Within the block, d1·d2 is at most the first of these products and at least the second.
  if (maxHeightM <= 0)
    return -(maxHeightM ** 2) / (farM * (ray.lengthM - nearM));
  const minProductM2 = nearM * (ray.lengthM - farM);
  return nearM > 0 && minProductM2 > 0
    ? maxHeightM ** 2 / minProductM2
    : Infinity;
}
