import { EFFECTIVE_EARTH_RADIUS_M } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { BLOCK_SIZE } from '../profile/block-bounds';
import { RevisionTracker } from '../profile/revision-tracker';
import {
  computeCorrectionWeight,
  computeKnifeEdgeLossDb,
  computeRankAtLoss,
  computeSampleLossDb,
  findMainEdge,
} from './knife-edge';
import { boundBlockRank, computeRank, createDirectRay } from './ray';
import { SideEdgeFinder } from './side-edge-finder';

/** The decibels added to a substitute main edge for each decibel by which it is weaker than the true one. */
const SUBSTITUTE_PENALTY = 10;

/** Samples below the hull fade out as substitutes while the main edge's ν rises from 0 to this. */
const HULL_ONLY_NU = 0.5;

/** The diffraction loss of a path, at the wavelength that the function was created for. */
export type EdgeLossFunction = (path: RadioPath) => number;

/** The loss of the main edge alone. */
export function createSingleEdgeLoss(wavelengthM: number): EdgeLossFunction {
  return (path) =>
    computeKnifeEdgeLossDb(
      findMainEdge(path, EFFECTIVE_EARTH_RADIUS_M, wavelengthM).nu
    );
}

export function createDeygoutLoss(wavelengthM: number): EdgeLossFunction {
  const construction = new DeygoutConstruction(wavelengthM);
  return (path) => construction.computeLossDb(path);
}

/**
 * Deygout's construction limited to three edges: the main edge, and the worst edge between its top
 * and each antenna. The side edges fade in with the main edge's loss, so a clear path has none.
 *
 * The side edges depend on which edge is the main one, so the plain construction jumps where two
 * edges trade that role. Here a weaker edge may substitute for the main one, at a penalty that grows
 * from 0 with its shortfall. The least of these losses does not jump.
 */
class DeygoutConstruction {
  readonly #wavelengthM: number;
  readonly #txFinder: SideEdgeFinder;
  readonly #rxFinder: SideEdgeFinder;
  /** The transmitter's side does not depend on the receiver, so the paths of one radial share it. */
  readonly #txSideDbByMainIndex = new Map<number, number>();
  readonly #revisionTracker = new RevisionTracker();
  #txAltitudeM = NaN;

  constructor(wavelengthM: number) {
    this.#wavelengthM = wavelengthM;
    this.#txFinder = new SideEdgeFinder('tx', wavelengthM);
    this.#rxFinder = new SideEdgeFinder('rx', wavelengthM);
  }

  computeLossDb(path: RadioPath): number {
    const main = findMainEdge(
      path,
      EFFECTIVE_EARTH_RADIUS_M,
      this.#wavelengthM
    );
    const mainDb = computeKnifeEdgeLossDb(main.nu);
    if (mainDb === 0) return 0;
    const weight = computeCorrectionWeight(mainDb);
    let sidesDb =
      weight *
      (this.#getTxSideDb(path, main.index) +
        this.#rxFinder.findLossDb(path, main.index));
    if (sidesDb === 0) return mainDb;

    const ray = createDirectRay(path, EFFECTIVE_EARTH_RADIUS_M);
    const { hull } = path.profile;
    const vertexCount = hull.updateVertices(path.rxIndex);
    const minVertexRank = computeRankAtLoss(
      ray,
      mainDb - sidesDb / SUBSTITUTE_PENALTY,
      this.#wavelengthM
    );
    for (let vertex = 0; vertex < vertexCount; vertex++) {
      const index = hull.vertexIndices[vertex]!;
      if (index === main.index || computeRank(ray, index) <= minVertexRank)
        continue;
      const penaltyDb =
        SUBSTITUTE_PENALTY *
        (mainDb - computeSampleLossDb(ray, index, this.#wavelengthM));
      sidesDb = this.#trySubstitute(path, index, penaltyDb, weight, sidesDb);
    }
    if (main.nu >= HULL_ONLY_NU) return mainDb + sidesDb;

    // On a clear path the main edge may lie below the hull, and so may its substitutes.
    const penalty =
      SUBSTITUTE_PENALTY / (1 - Math.max(main.nu, 0) / HULL_ONLY_NU);
    const minRank = computeRankAtLoss(
      ray,
      mainDb - sidesDb / penalty,
      this.#wavelengthM
    );
    const blocks = path.profile.getBlocks();
    for (
      let blockIndex = 0;
      blockIndex * BLOCK_SIZE < path.rxIndex;
      blockIndex++
    ) {
      if (boundBlockRank(ray, blocks, blockIndex) <= minRank) continue;
      const endIndex = Math.min((blockIndex + 1) * BLOCK_SIZE, path.rxIndex);
      for (
        let index = Math.max(blockIndex * BLOCK_SIZE, 1);
        index < endIndex;
        index++
      ) {
        if (index === main.index || computeRank(ray, index) <= minRank)
          continue;
        const penaltyDb =
          penalty *
          (mainDb - computeSampleLossDb(ray, index, this.#wavelengthM));
        sidesDb = this.#trySubstitute(path, index, penaltyDb, weight, sidesDb);
      }
    }
    return mainDb + sidesDb;
  }

  /** The lesser of `sidesDb`, and `penaltyDb` plus the weighted side edges of a main edge at `index`. */
  #trySubstitute(
    path: RadioPath,
    index: number,
    penaltyDb: number,
    weight: number,
    sidesDb: number
  ): number {
    if (penaltyDb >= sidesDb) return sidesDb;
    const rxLimitDb =
      (sidesDb - penaltyDb) / weight - this.#getTxSideDb(path, index);
    if (rxLimitDb <= 0) return sidesDb;
    const rxSideDb = this.#rxFinder.findLossDb(path, index, rxLimitDb);
    return rxSideDb >= rxLimitDb
      ? sidesDb
      : sidesDb - weight * (rxLimitDb - rxSideDb);
  }

  #getTxSideDb(path: RadioPath, mainIndex: number): number {
    if (
      this.#revisionTracker.detectChange(path.profile) ||
      path.txAltitudeM !== this.#txAltitudeM
    ) {
      this.#txSideDbByMainIndex.clear();
      this.#txAltitudeM = path.txAltitudeM;
    }
    let lossDb = this.#txSideDbByMainIndex.get(mainIndex);
    if (lossDb === undefined) {
      lossDb = this.#txFinder.findLossDb(path, mainIndex);
      this.#txSideDbByMainIndex.set(mainIndex, lossDb);
    }
    return lossDb;
  }
}
