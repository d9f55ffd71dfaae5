// Shows what P.1812's clutter option assumes, and what it costs.

import {
  type CoverageRequest,
  getClutterHeightM,
  LOSS_NAMES,
  type ProfileSample,
  roundToDecimals,
} from '@ridgelink/protocol';

import type { LinkBudget } from './link-budget';
import type { Radial } from './loss-term';
import type { ModelCache } from './model-cache';
import { computeVariantBudget } from './variant-budget';

/** After free-space loss and diffraction. */
const CLUTTER_ROW_INDEX = 2;

/** Sent distances are rounded to this. */
const DISTANCE_TOLERANCE_M = 0.001;

/** Restates the rows as those over bare ground, plus a Clutter row. The total stays. */
export function itemizeClutterLoss(
  request: CoverageRequest,
  radial: Radial,
  budget: LinkBudget,
  cache?: ModelCache
): LinkBudget {
  if (getClutterHeightM(request.model) === 0) return budget;
  // The surroundings would take the place of the clutter.
  const bareBudget = computeVariantBudget(
    {
      ...request,
      transmitter: { ...request.transmitter, surroundings: 'open' },
      receiver: { ...request.receiver, surroundings: 'open' },
    },
    radial,
    { clutter: 'none' },
    cache
  );
  const clutterRow = {
    name: LOSS_NAMES.clutter,
    db: roundToDecimals(bareBudget.rxDbm - budget.rxDbm, 2),
  };
  return {
    ...budget,
    losses: bareBudget.losses.toSpliced(CLUTTER_ROW_INDEX, 0, clutterRow),
  };
}

/** P.1812 puts clutter on all land, from one interval of `radial` beyond each antenna. */
export function addClutterToProfile(
  samples: ProfileSample[],
  request: CoverageRequest,
  { spacingM }: Radial
): ProfileSample[] {
  const clutterM = getClutterHeightM(request.model);
  if (clutterM === 0) return samples;
  const distanceM = samples.at(-1)!.dM;
  return samples.map((sample) => {
    const antennaDistanceM = Math.min(sample.dM, distanceM - sample.dM);
    const hasClutter =
      sample.terrainM !== 0 &&
      antennaDistanceM >= spacingM - DISTANCE_TOLERANCE_M;
    return hasClutter ? { ...sample, clutterM } : sample;
  });
}
