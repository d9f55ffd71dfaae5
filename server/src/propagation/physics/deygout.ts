import { EFFECTIVE_EARTH_RADIUS_M } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { RevisionTracker } from '../profile/revision-tracker';
import {
  boundRankAtLoss,
  computeCorrectionWeight,
  computeKnifeEdgeLossDb,
  computeSampleLossDb,
  type Edge,
  findMainEdge,
} from './knife-edge';
import {
  computeRank,
  createDirectRay,
  findBlockAboveRank,
  getBlockEndIndex,
  getBlockStartIndex,
} from './ray';
import { SideEdgeFinder } from './side-edge-finder';

/** The decibels added to a substitute main edge for each decibel by which it is weaker than the true one. */
const SUBSTITUTE_PENALTY = 10;

/** A vertex of the hull fades out as a substitute while the hull's turn there falls from this to 0. */
const FULL_TURN_RAD = 0.05;

/** Samples below the hull fade out as substitutes while the main edge's ν rises from 0 to this. */
const HULL_ONLY_NU = 0.5;

interface MainEdge extends Edge {
  readonly lossDb: number;
  /** The share of the side edges' loss that counts. */
  readonly sideWeight: number;
}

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
    const { index, nu } = findMainEdge(
      path,
      EFFECTIVE_EARTH_RADIUS_M,
      this.#wavelengthM
    );
    const lossDb = computeKnifeEdgeLossDb(nu);
    if (lossDb === 0) return 0;
    const main = {
      index,
      nu,
      lossDb,
      sideWeight: computeCorrectionWeight(lossDb),
    };

    let sidesDb =
      main.sideWeight *
      (this.#getTxSideDb(path, index) + this.#rxFinder.findLossDb(path, index));
    if (sidesDb > 0) sidesDb = this.#substituteVertices(path, main, sidesDb);
    // On a clear path the main edge may lie below the hull, and so may its substitutes.
    if (sidesDb > 0 && nu < HULL_ONLY_NU)
      sidesDb = this.#substituteSamples(path, main, sidesDb);
    return lossDb + sidesDb;
  }

  /** The least of `sidesDb` and the results of the hull's vertices as substitutes. */
  #substituteVertices(
    path: RadioPath,
    main: MainEdge,
    sidesDb: number
  ): number {
    const ray = createDirectRay(path, EFFECTIVE_EARTH_RADIUS_M);
    const minRank = boundRankAtLoss(
      ray,
      main.lossDb - sidesDb / SUBSTITUTE_PENALTY,
      this.#wavelengthM
    );
    const { hull } = path.profile;
    const vertexCount = hull.updateVertices(path.rxIndex);
    let minSidesDb = sidesDb;
    for (let vertex = 0; vertex < vertexCount; vertex++) {
      const index = hull.vertexIndices[vertex]!;
      if (index === main.index || computeRank(ray, index) <= minRank) continue;
      const fade = Math.min(hull.computeTurnRad(vertex) / FULL_TURN_RAD, 1);
      if (fade <= 0) continue;
      const shortfallDb =
        main.lossDb - computeSampleLossDb(ray, index, this.#wavelengthM);
      const penaltyDb = (SUBSTITUTE_PENALTY / fade) * shortfallDb;
      minSidesDb = this.#trySubstitute(
        path,
        main,
        index,
        penaltyDb,
        minSidesDb
      );
    }
    return minSidesDb;
  }

  /** The least of `sidesDb` and the results of all samples as substitutes. */
  #substituteSamples(path: RadioPath, main: MainEdge, sidesDb: number): number {
    const ray = createDirectRay(path, EFFECTIVE_EARTH_RADIUS_M);
    const penalty =
      SUBSTITUTE_PENALTY / (1 - Math.max(main.nu, 0) / HULL_ONLY_NU);
    const minRank = boundRankAtLoss(
      ray,
      main.lossDb - sidesDb / penalty,
      this.#wavelengthM
    );
    let minSidesDb = sidesDb;
    for (
      let blockIndex = findBlockAboveRank(ray, minRank, 0, 1);
      blockIndex >= 0;
      blockIndex = findBlockAboveRank(ray, minRank, blockIndex + 1, 1)
    ) {
      const startIndex = getBlockStartIndex(ray, blockIndex);
      const endIndex = getBlockEndIndex(ray, blockIndex);
      for (let index = startIndex; index < endIndex; index++) {
        if (index === main.index || computeRank(ray, index) <= minRank)
          continue;
        const shortfallDb =
          main.lossDb - computeSampleLossDb(ray, index, this.#wavelengthM);
        minSidesDb = this.#trySubstitute(
          path,
          main,
          index,
          penalty * shortfallDb,
          minSidesDb
        );
      }
    }
    return minSidesDb;
  }

  /** The lesser of `sidesDb`, and `penaltyDb` plus the weighted side edges of a main edge at `index`. */
  #trySubstitute(
    path: RadioPath,
    { sideWeight }: MainEdge,
    index: number,
    penaltyDb: number,
    sidesDb: number
  ): number {
    if (penaltyDb >= sidesDb) return sidesDb;
    const txSideDb = this.#getTxSideDb(path, index);
    const rxLimitDb = (sidesDb - penaltyDb) / sideWeight - txSideDb;
    const rxSideDb = this.#rxFinder.findLossDb(path, index, rxLimitDb);
    return rxSideDb < rxLimitDb
      ? penaltyDb + sideWeight * (txSideDb + rxSideDb)
      : sidesDb;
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
