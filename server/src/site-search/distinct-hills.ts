import { computeDistanceM, type GeoPoint } from '@ridgelink/protocol';

import type { TerrainSnapshot } from '../terrain/cache/layer';
import { ProfileSampler } from '../terrain/sampling/profile-sampler';

/** Two positions are on different hills if the ground between them dips this far below both. */
const MIN_SADDLE_DEPTH_M = 10;

/** Beyond this many separations, two positions are distinct whatever lies between them. */
const MAX_HILL_WIDTH_IN_SEPARATIONS = 5;

/** The least distance between candidates: 1 km, or less in a small disc and more in a large one. */
export function computeSeparationM(rangeM: number): number {
  return Math.min(rangeM / 3, Math.max(1000, rangeM / 20));
}

/** Takes each item in turn that conflicts with none taken before, until there are `maxCount`. */
export function selectGreedily<Item>(
  items: Iterable<Item>,
  maxCount: number,
  isConflict: (taken: Item, item: Item) => boolean
): Item[] {
  const selection: Item[] = [];
  for (const item of items) {
    if (selection.length === maxCount) break;
    if (!selection.some((taken) => isConflict(taken, item)))
      selection.push(item);
  }
  return selection;
}

/**
 * Up to `maxCount` of `ranked`, in its order, each on its own hill. Where the disc has too few hills, the
 * rest are only kept apart.
 */
export function selectDistinctHills<Position extends GeoPoint>(
  ranked: readonly Position[],
  maxCount: number,
  separationM: number,
  snapshot: TerrainSnapshot
): Position[] {
  const hills = selectGreedily(ranked, maxCount, (a, b) =>
    isSameHill(a, b, separationM, snapshot)
  );
  const selection = new Set(
    selectGreedily(
      [...hills, ...ranked],
      maxCount,
      (a, b) => computeDistanceM(a, b) < separationM
    )
  );
  return ranked.filter((position) => selection.has(position));
}

function isSameHill(
  a: GeoPoint,
  b: GeoPoint,
  separationM: number,
  snapshot: TerrainSnapshot
): boolean {
  const distanceM = computeDistanceM(a, b);
  if (distanceM < separationM) return true;
  if (distanceM > MAX_HILL_WIDTH_IN_SEPARATIONS * separationM) return false;
  const profile = new ProfileSampler(snapshot, a).sampleProfile(b, distanceM);
  if (profile.kind === 'missing-terrain') return false;
  const { elevationsM } = profile;
  const saddleM =
    Math.min(elevationsM[0]!, elevationsM.at(-1)!) - MIN_SADDLE_DEPTH_M;
  return elevationsM.every((elevationM) => elevationM > saddleM);
}
