import { EFFECTIVE_EARTH_RADIUS_M } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { getBlockIndex } from '../profile/block-bounds';
import { boundRankAtLoss, computeSampleLossDb } from './knife-edge';
import {
  computeRank,
  createRay,
  findBlockAboveRank,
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
  /** The worst edge so far, its loss, and a rank up to which no sample costs more. */
  #edgeIndex = 0;
  #maxLossDb = NaN;
  #minRank = NaN;

  constructor(antenna: 'tx' | 'rx', wavelengthM: number) {
    this.#antenna = antenna;
    this.#wavelengthM = wavelengthM;
  }

  /** The loss of the worst edge. Once a loss reaches `limitDb`, it returns that loss without searching on. */
  findLossDb(path: RadioPath, mainIndex: number, limitDb = Infinity): number {
    const ray = this.#createRay(path, mainIndex);
    this.#maxLossDb = 0;
    this.#minRank = boundRankAtLoss(ray, 0, this.#wavelengthM);
    if (this.#edgeIndex > ray.startIndex && this.#edgeIndex < ray.endIndex)
      this.#trySample(ray, mainIndex, this.#edgeIndex);

    // From the antenna on, because the ground in front of it is often the worst edge.
    const step = this.#antenna === 'tx' ? 1 : -1;
    const antennaIndex = this.#antenna === 'tx' ? ray.startIndex : ray.endIndex;
    let blockIndex = getBlockIndex(antennaIndex + step);
    while (this.#maxLossDb < limitDb) {
      blockIndex = findBlockAboveRank(ray, this.#minRank, blockIndex, step);
      if (blockIndex < 0) break;
      this.#searchBlock(ray, mainIndex, blockIndex, step);
      blockIndex += step;
    }
    return this.#maxLossDb;
  }

  #searchBlock(
    ray: Ray,
    mainIndex: number,
    blockIndex: number,
    step: 1 | -1
  ): void {
    const {
      profile,
      startM,
      lengthM,
      startAltitudeM,
      slope,
      halfCurvaturePerM,
    } = ray;
    const maxSeparation = boundBlockSeparation(
      profile,
      mainIndex,
      blockIndex,
      this.#wavelengthM
    );
    if (maxSeparation === 0) return;
    let minRank = this.#boundRank(ray, maxSeparation);

    const { distancesM, elevationsM } = profile;
    const startIndex = getBlockStartIndex(ray, blockIndex);
    const endIndex = getBlockEndIndex(ray, blockIndex);
    for (
      let index = step > 0 ? startIndex : endIndex - 1;
      index >= startIndex && index < endIndex;
      index += step
    ) {
      // `computeRank` without its call and division, which cost a sweep a tenth of its time.
      const offsetM = distancesM[index]! - startM;
      const productM2 = offsetM * (lengthM - offsetM);
      const heightM =
        elevationsM[index]! -
        (startAltitudeM + offsetM * slope - productM2 * halfCurvaturePerM);
      if (heightM * Math.abs(heightM) <= minRank * productM2) continue;
      if (this.#trySample(ray, mainIndex, index))
        minRank = this.#boundRank(ray, maxSeparation);
    }
  }

  /** Makes the sample at `index` the worst edge if it costs more than that, and returns whether it does. */
  #trySample(ray: Ray, mainIndex: number, index: number): boolean {
    const separation = computeSeparation(
      ray.profile,
      mainIndex,
      index,
      this.#wavelengthM
    );
    if (separation === 0) return false;
    const rank = computeRank(ray, index);
    if (rank <= this.#boundRank(ray, separation)) return false;
    const lossDb =
      separation * computeSampleLossDb(ray, index, this.#wavelengthM);
    if (lossDb <= this.#maxLossDb) return false;
    this.#edgeIndex = index;
    this.#maxLossDb = lossDb;
    this.#minRank =
      separation === 1 ? rank : boundRankAtLoss(ray, lossDb, this.#wavelengthM);
    return true;
  }

  /** The rank that a sample of at most `separation` must exceed to become the worst edge. */
  #boundRank(ray: Ray, separation: number): number {
    if (separation === 1) return this.#minRank;
    return boundRankAtLoss(
      ray,
      this.#maxLossDb / separation,
      this.#wavelengthM
    );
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
}
