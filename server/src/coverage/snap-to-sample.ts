import {
  MAX_INTERVAL_COUNT,
  MIN_INTERVAL_COUNT,
} from '../terrain/sampling/profile-sampler';
import type { Sector } from './plan-sectors';

/** A cell's sample is within this fraction of its size from its distance. */
const CELL_TOLERANCE = 1 / 3;

/** Near the transmitter the tolerance shrinks to this fraction of the distance: 0.14 dB of free-space loss. */
const MAX_RELATIVE_TOLERANCE = 1 / 64;

/** A sample of a radial. */
export interface RadialSample {
  readonly spacingM: number;
  readonly sampleIndex: number;
}

/**
 * The sample that stands for a receiver at `distanceM`, whose link has the nominal spacing `linkSpacingM`.
 *
 * A link stretches its spacing so that the last sample is on the receiver. Here the stretch is rounded to
 * the coarsest binary fraction that stays within the tolerance, so that many cells share one radial:
 * one for each bearing where cells are larger than the spacing, and a few where they are smaller.
 */
export function snapToSample(
  distanceM: number,
  linkSpacingM: number,
  sector: Pick<Sector, 'resolutionM' | 'maxDistanceM'>
): RadialSample {
  const nominalSpacingM =
    distanceM > MAX_INTERVAL_COUNT * linkSpacingM
      ? sector.maxDistanceM / MAX_INTERVAL_COUNT
      : linkSpacingM;
  const toleranceM = Math.min(
    sector.resolutionM * CELL_TOLERANCE,
    distanceM * MAX_RELATIVE_TOLERANCE,
    nominalSpacingM / 2
  );
  // No sample lies beyond the farthest cell, where the terrain may end.
  const targetDistanceM = Math.min(distanceM, sector.maxDistanceM - toleranceM);
  const sampleIndex = Math.max(
    Math.round(targetDistanceM / nominalSpacingM),
    MIN_INTERVAL_COUNT
  );

  let spacingM = nominalSpacingM;
  let stepM = nominalSpacingM;
  while (Math.abs(sampleIndex * spacingM - targetDistanceM) > toleranceM) {
    stepM /= 2;
    spacingM = Math.round(targetDistanceM / sampleIndex / stepM) * stepM;
  }
  return { spacingM, sampleIndex };
}
