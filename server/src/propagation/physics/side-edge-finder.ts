import { EFFECTIVE_EARTH_RADIUS_M } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { getBlockIndex } from '../profile/block-bounds';
import { computeRankAtLoss, computeSampleLossDb } from './knife-edge';
import {
  boundBlockRank,
  createRay,
  getBlockEndIndex,
  getBlockStartIndex,
  type Ray,
} from './ray';
import { boundBlockSeparation, computeSeparation } from './valley-separation';

/**
 * Finds the worst edge between the top of a main edge and one antenna. A sample counts only as far
 * as a valley separates it from the main edge, or each sample of one ridge would add a grazing loss.
 *
 * Neighbouring paths often share that edge, so each search starts from the previous one's. That
 * affects the speed and never the result.
 */
export class SideEdgeFinder {
  readonly #antenna: 'tx' | 'rx';
  readonly #wavelengthM: number;
  #edgeIndex = 0;

  constructor(antenna: 'tx' | 'rx', wavelengthM: number) {
    this.#antenna = antenna;
    this.#wavelengthM = wavelengthM;
  }

  /** The loss of the worst edge. Once a loss reaches `limitDb`, it returns that loss without searching on. */
  findLossDb(path: RadioPath, mainIndex: number, limitDb = Infinity): number {
    const { profile } = path;
    const ray = this.#createRay(path, mainIndex);
    const isPreviousOnRay =
      this.#edgeIndex > ray.startIndex && this.#edgeIndex < ray.endIndex;
    let maxLossDb = isPreviousOnRay
      ? this.#computeLossDb(ray, mainIndex, this.#edgeIndex)
      : 0;
    if (maxLossDb >= limitDb) return maxLossDb;

    const blocks = profile.getBlocks();
    const firstBlockIndex = getBlockIndex(ray.startIndex + 1);
    const lastBlockIndex = getBlockIndex(ray.endIndex - 1);
    let minRank = computeRankAtLoss(ray, maxLossDb, this.#wavelengthM);
    // From the antenna on, because the ground in front of it is often the worst edge.
    for (let offset = 0; offset <= lastBlockIndex - firstBlockIndex; offset++) {
      const blockIndex =
        this.#antenna === 'tx'
          ? firstBlockIndex + offset
          : lastBlockIndex - offset;
      const maxRank = boundBlockRank(ray, blocks, blockIndex);
      if (maxRank <= minRank) continue;
      const maxSeparation = boundBlockSeparation(
        profile,
        mainIndex,
        blockIndex,
        this.#wavelengthM
      );
      if (maxSeparation === 0) continue;
      const minBlockRank =
        maxSeparation === 1
          ? minRank
          : computeRankAtLoss(
              ray,
              maxLossDb / maxSeparation,
              this.#wavelengthM
            );
      if (maxRank <= minBlockRank) continue;

      const lossDb = this.#searchBlock(
        ray,
        mainIndex,
        blockIndex,
        minBlockRank,
        maxLossDb
      );
      if (lossDb >= limitDb) return lossDb;
      if (lossDb > maxLossDb)
        minRank = computeRankAtLoss(ray, lossDb, this.#wavelengthM);
      maxLossDb = lossDb;
    }
    return maxLossDb;
  }

  /** The greater of `minLossDb` and the losses of the block's samples above `minRank`. */
  #searchBlock(
    ray: Ray,
    mainIndex: number,
    blockIndex: number,
    minRank: number,
    minLossDb: number
  ): number {
    const startIndex = getBlockStartIndex(ray, blockIndex);
    const endIndex = getBlockEndIndex(ray, blockIndex);
    const { profile, startM, lengthM } = ray;
    const { distancesM, elevationsM } = profile;
    let maxLossDb = minLossDb;
    for (let index = startIndex; index < endIndex; index++) {
      // `computeRank` without its call and division, which cost a sweep a tenth of its time.
      const offsetM = distancesM[index]! - startM;
      const productM2 = offsetM * (lengthM - offsetM);
      const heightM =
        elevationsM[index]! -
        (ray.startAltitudeM +
          offsetM * ray.slope -
          productM2 * ray.halfCurvaturePerM);
      if (heightM * Math.abs(heightM) <= minRank * productM2) continue;
      const lossDb = this.#computeLossDb(ray, mainIndex, index);
      if (lossDb > maxLossDb) {
        maxLossDb = lossDb;
        this.#edgeIndex = index;
      }
    }
    return maxLossDb;
  }

  #createRay(
    { profile, rxIndex, txAltitudeM, rxAltitudeM }: RadioPath,
    mainIndex: number
  ): Ray {
    const topM = profile.elevationsM[mainIndex]!;
    const radiusM = EFFECTIVE_EARTH_RADIUS_M;
    return this.#antenna === 'tx'
      ? createRay(profile, 0, txAltitudeM, mainIndex, topM, radiusM)
      : createRay(profile, mainIndex, topM, rxIndex, rxAltitudeM, radiusM);
  }

  #computeLossDb(ray: Ray, mainIndex: number, index: number): number {
    const separation = computeSeparation(
      ray.profile,
      mainIndex,
      index,
      this.#wavelengthM
    );
    return separation > 0
      ? separation * computeSampleLossDb(ray, index, this.#wavelengthM)
      : 0;
  }
}
