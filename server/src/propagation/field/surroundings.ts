import type { Surroundings } from '@ridgelink/protocol';

import type { FieldCoefficients } from './coefficients';

/** An antenna at least this high is clear of trees and houses. */
const COVER_TOP_M = 25;

/** An antenna at least this high is clear of tall trees and buildings too. */
const DENSE_COVER_TOP_M = 50;

/** The loss stops growing below this height, as the measurements do. */
const MIN_HEIGHT_M = 1;

/** A shorter path crosses proportionally less cover. */
const FULL_LOSS_DISTANCE_M = 1000;

export interface PathSurroundings {
  readonly tx: Surroundings;
  readonly rx: Surroundings;
}

export interface PathDimensions {
  /** Above ground. */
  readonly txHeightM: number;
  /** Above ground. */
  readonly rxHeightM: number;
  readonly distanceM: number;
}

/** The loss in the ground cover around the antennas, which a model of bare terrain leaves out. */
export function computeSurroundingsLossDb(
  { txHeightM, rxHeightM, distanceM }: PathDimensions,
  { tx, rx }: PathSurroundings,
  { mixedDbPerDecade, denseDb }: FieldCoefficients
): number {
  const txDepth = tx === 'open' ? 0 : computeCoverDepth(txHeightM);
  const rxDepth = rx === 'open' ? 0 : computeCoverDepth(rxHeightM);
  const denseShare =
    (tx === 'dense' ? computeDenseShare(txHeightM) : 0) +
    (rx === 'dense' ? computeDenseShare(rxHeightM) : 0);
  return (
    (mixedDbPerDecade * Math.max(txDepth, rxDepth) + denseDb * denseShare) *
    Math.min(distanceM / FULL_LOSS_DISTANCE_M, 1)
  );
}

/** The decades of height from the antenna up to the top of the cover. */
function computeCoverDepth(heightM: number): number {
  if (heightM >= COVER_TOP_M) return 0;
  return Math.log10(COVER_TOP_M / Math.max(heightM, MIN_HEIGHT_M));
}

/** 1 on the ground, falling to 0 at the top of dense cover. */
function computeDenseShare(heightM: number): number {
  return Math.max(1 - heightM / DENSE_COVER_TOP_M, 0);
}
