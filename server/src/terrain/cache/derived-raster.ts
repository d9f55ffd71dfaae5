// Recognizes the rasters that lie beside elevations in a GIS project: slopes, aspects, shades and classes.

import { computeMean, computeShare } from '../statistics';
import type { FileLayer } from './file-layer';
import type { GroundFit } from './ground-fit';
import {
  areProbesIndependent,
  computeRoughness,
  countDistinctValues,
  MAX_DERIVED_VALUE,
  mayHoldClasses,
  type Probe,
  risesAndFalls,
} from './probes';

/** Hills are smoother than this. A level plain with trees may not be, so roughness alone decides nothing. */
const MIN_DERIVED_ROUGHNESS = 0.4;

/** Their mean step is at least this share of their mean. That of a valley's level floor is less. */
const MIN_DERIVED_STEP_RATIO = 0.05;

/** A position index averages 0, and the others are never negative, apart from the aspect of level ground. */
const MAX_POSITION_INDEX_MEAN = 1;
const LEVEL_GROUND_ASPECT = -1;

/** An aspect jumps by more than half a turn wherever a slope faces north. */
const MIN_ASPECT_STEP = 180;
const MIN_ASPECT_STEP_SHARE = 0.02;

const MIN_CLASS_COUNT = 4;
const MIN_CLASS_STEP = 15;
const MIN_STEPS_PER_CLASS = 2;

const RIGHT_ANGLE_DEG = 90;

export function isDerivedRaster(
  file: FileLayer,
  probes: readonly Probe[],
  fit: GroundFit
): boolean {
  if (areProbesIndependent(file) && holdsClasses(probes)) return true;
  if (
    !isInDerivedRange(probes) ||
    !(risesAndFalls(probes) || mayHoldClasses(probes))
  )
    return false;
  return (
    fit.isImpossible ||
    (fit.isUnlikely && variesLikeDerivedValues(probes)) ||
    holdsAspects(file, probes) ||
    holdsUnscaledSlopes(probes)
  );
}

function isInDerivedRange(probes: readonly Probe[]): boolean {
  const values = probes.map(({ elevationM }) => elevationM);
  return (
    Math.max(...values) <= MAX_DERIVED_VALUE &&
    (Math.min(...values) >= LEVEL_GROUND_ASPECT ||
      Math.abs(computeMean(values)) <= MAX_POSITION_INDEX_MEAN)
  );
}

function variesLikeDerivedValues(probes: readonly Probe[]): boolean {
  const meanValue = computeMean(probes.map(({ elevationM }) => elevationM));
  const meanStep = computeMean(probes.map(({ stepM }) => Math.abs(stepM)));
  return (
    meanStep >= MIN_DERIVED_STEP_RATIO * meanValue &&
    computeRoughness(probes) >= MIN_DERIVED_ROUGHNESS
  );
}

/** Ground that rises by a large step takes many values on the way. Classes jump between the same few. */
function holdsClasses(probes: readonly Probe[]): boolean {
  const classCount = countDistinctValues(probes);
  const stepCount = probes.filter(
    ({ stepM }) => Math.abs(stepM) >= MIN_CLASS_STEP
  ).length;
  return (
    mayHoldClasses(probes) &&
    classCount >= MIN_CLASS_COUNT &&
    stepCount >= MIN_STEPS_PER_CLASS * classCount
  );
}

function holdsAspects({ layer }: FileLayer, probes: readonly Probe[]): boolean {
  const minStep = Math.max(MIN_ASPECT_STEP, layer.resolutionM);
  return (
    computeShare(probes, ({ stepM }) => Math.abs(stepM) > minStep) >=
    MIN_ASPECT_STEP_SHARE
  );
}

/** A slope that was computed on a grid in degrees without a scale is almost a right angle everywhere. */
function holdsUnscaledSlopes(probes: readonly Probe[]): boolean {
  return (
    probes.every(({ elevationM }) => elevationM <= RIGHT_ANGLE_DEG) &&
    computeShare(probes, ({ elevationM }) => elevationM > 89.5) > 0.5
  );
}
