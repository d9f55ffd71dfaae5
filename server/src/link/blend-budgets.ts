// When a path gains an interval, its samples move by up to half the spacing. Deygout's side edges turn that
// into a step of several decibels, so the result fades from the previous interval count to the new one.

import { type ModelId, roundToDecimals } from '@ridgelink/protocol';

import { MIN_INTERVAL_COUNT } from '../terrain/sampling/profile-sampler';
import type { LinkBudget } from './link-budget';
import { getLossDb } from './loss-rows';

/** The other models must give their references' results on a given profile, and step by less than 1 dB. */
const BLENDED_MODELS: readonly ModelId[] = ['deygout', 'hata', 'cost231'];

/** The part of the new interval over which the fade takes place. */
const FADE_LENGTH_INTERVALS = 0.25;

/** The weight, from 0 to 1, of the result with one interval fewer than `intervalCount`. */
export function computePreviousCountWeight(
  model: ModelId,
  lengthIntervals: number,
  intervalCount: number
): number {
  const growthIntervals = lengthIntervals - (intervalCount - 1);
  const hasGrown = intervalCount > MIN_INTERVAL_COUNT;
  return hasGrown && BLENDED_MODELS.includes(model)
    ? Math.max(1 - growthIntervals / FADE_LENGTH_INTERVALS, 0)
    : 0;
}

export function blendBudgets(
  budget: LinkBudget,
  other: LinkBudget,
  otherWeight: number
): LinkBudget {
  let { rxDbm } = budget;
  const losses = budget.losses.map(({ name, db }) => {
    const changeDb = otherWeight * (getLossDb(other, name) - db);
    const blendedDb = roundToDecimals(db + changeDb, 2);
    rxDbm -= blendedDb - db;
    return { name, db: blendedDb };
  });
  return { ...budget, losses, rxDbm: roundToDecimals(rxDbm, 7) };
}
