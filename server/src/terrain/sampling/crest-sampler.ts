import type { GeoPoint } from '@ridgelink/protocol';

import type { TerrainSnapshot } from '../cache/layer';
import { traceGreatCircle } from './great-circle';
import type { SampledProfile } from './profile-sampler';
import { TerrainSampler } from './terrain-sampler';

const SEARCH_STEP_M = 1;

/** Bounds the time of a long link, whose search step is longer instead. */
const MAX_SEARCH_STEP_COUNT = 100_000;

/** The surface may stand this far above the line between two neighbouring points of the result. */
const MIN_TOLERANCE_M = 0.1;

/** Bounds the size of a long link's profile: the tolerance is 0.5 m at 100 km. */
const TOLERANCE_PER_METER = 5e-6;

export interface GroundPoint {
  /** From the start of the path. */
  readonly dM: number;
  /** Above sea level. */
  readonly terrainM: number;
}

/** The points of `profile`, and between them every crest and shoulder of the interpolated surface. */
export function sampleGroundWithCrests(
  snapshot: TerrainSnapshot,
  start: GeoPoint,
  end: GeoPoint,
  { elevationsM, distanceM }: SampledProfile
): GroundPoint[] {
  const intervalCount = elevationsM.length - 1;
  const stepsPerInterval = Math.min(
    Math.ceil(distanceM / intervalCount / SEARCH_STEP_M),
    Math.floor(MAX_SEARCH_STEP_COUNT / intervalCount)
  );
  const stepCount = intervalCount * stepsPerInterval;
  const surfaceM = new Float64Array(stepCount + 1);
  new TerrainSampler(snapshot).fillSpans(
    traceGreatCircle(start, end, distanceM, stepCount),
    surfaceM
  );
  // The two tracings differ by centimetres, and the result must hold the very ground that the model used.
  elevationsM.forEach((elevationM, index) => {
    surfaceM[index * stepsPerInterval] = elevationM;
  });

  const toleranceM = Math.max(MIN_TOLERANCE_M, distanceM * TOLERANCE_PER_METER);
  const indices = [0];
  for (let first = 0; first < stepCount; first += stepsPerInterval) {
    appendCrests(
      surfaceM,
      first,
      first + stepsPerInterval,
      toleranceM,
      indices
    );
  }
  return indices.map((index) => ({
    dM: distanceM * (index / stepCount),
    terrainM: surfaceM[index]!,
  }));
}

/** Appends the crests between `first` and `last` in order, then `last`. A NaN, which is missing terrain, is never a crest. */
function appendCrests(
  surfaceM: Float64Array,
  first: number,
  last: number,
  toleranceM: number,
  indices: number[]
): void {
  const firstM = surfaceM[first]!;
  const stepRiseM = (surfaceM[last]! - firstM) / (last - first);
  let crestIndex = -1;
  let crestHeightM = toleranceM;
  for (let index = first + 1; index < last; index++) {
    const heightM = surfaceM[index]! - firstM - stepRiseM * (index - first);
    if (heightM > crestHeightM) {
      crestIndex = index;
      crestHeightM = heightM;
    }
  }
  if (crestIndex < 0) {
    indices.push(last);
    return;
  }
  appendCrests(surfaceM, first, crestIndex, toleranceM, indices);
  appendCrests(surfaceM, crestIndex, last, toleranceM, indices);
}
