import { intersectBounds } from '../bounds';
import { computeMean, computeMedian, computeShare } from '../statistics';
import { isElevationPlausible } from '../world/relief';
import type { CoastZones } from './coast-zones';
import type { FileLayer } from './file-layer';
import type { ExcludedFile } from './layer';
import {
  computeRoughness,
  hasElevationAt,
  listProbePoints,
  MAX_DERIVED_VALUE,
  mayHoldClasses,
  MIN_PROBE_COUNT,
  type Probe,
  readProbe,
} from './probes';

/** Two surveys of the same ground differ by up to the height of a forest, plus a share of the cell size on slopes. */
const NOISE_M = 15;
const NOISE_PER_CELL_SIZE = 0.1;

/** Files that have the same shape may be this much further apart, as surface and bare-earth models are. */
const MAX_BIAS_M = 35;
const MIN_CORRELATION = 0.5;

/** The share of probes by which a file must fit the world's relief better than the other to be kept. */
const MIN_PLAUSIBILITY_LEAD = 0.5;

/** What is derived from the ground changes at least this many times faster than the ground. */
const MIN_ROUGHNESS_RATIO = 2;

interface Fit {
  readonly medianM: number;
  readonly maxM: number;
  readonly plausibleShare: number;
  readonly roughness: number;
  /** Patches of classes can be smoother than any ground. */
  readonly mayHoldClasses: boolean;
}

interface Conflict {
  readonly pair: readonly [FileLayer, FileLayer];
  readonly differenceM: number;
  /** Undefined if either file could be the elevations. */
  readonly wrongFile: FileLayer | undefined;
}

/**
 * The files that must not be used because they disagree grossly with another: a slope or land-cover raster,
 * or values in the wrong unit. If nothing shows which of two is wrong, both are excluded.
 */
export function findConflictingFiles(
  files: readonly FileLayer[],
  coast: CoastZones
): Map<FileLayer, ExcludedFile> {
  const conflicts = files.flatMap((first, index) =>
    files
      .slice(index + 1)
      .flatMap((second) => findConflict(first, second, coast) ?? [])
  );
  const exclusions = new Map<FileLayer, ExcludedFile>();
  for (const conflict of conflicts) {
    const { wrongFile } = conflict;
    if (wrongFile)
      exclusions.set(wrongFile, describeExclusion(wrongFile, conflict));
  }
  const openConflicts = conflicts.filter(
    ({ pair }) => !pair.some((file) => exclusions.has(file))
  );
  for (const conflict of openConflicts) {
    for (const file of conflict.pair)
      exclusions.set(file, describeExclusion(file, conflict));
  }
  return exclusions;
}

function findConflict(
  first: FileLayer,
  second: FileLayer,
  coast: CoastZones
): Conflict | undefined {
  const points = listProbePoints(
    intersectBounds(first.layer.bounds, second.layer.bounds),
    coast
  ).filter(
    (point) => hasElevationAt(first, point) && hasElevationAt(second, point)
  );
  if (points.length < MIN_PROBE_COUNT) return undefined;
  const firstProbes = points.map((point) => readProbe(first, point));
  const secondProbes = points.map((point) => readProbe(second, point));

  const differenceM = computeMedian(
    firstProbes.map(({ elevationM }, index) =>
      Math.abs(elevationM - secondProbes[index]!.elevationM)
    )
  );
  const cellSizeM = Math.max(first.layer.resolutionM, second.layer.resolutionM);
  const correlation = computeCorrelation(firstProbes, secondProbes);
  const toleranceM =
    NOISE_M +
    NOISE_PER_CELL_SIZE * cellSizeM +
    (correlation < MIN_CORRELATION ? 0 : MAX_BIAS_M);
  if (differenceM <= toleranceM) return undefined;
  const pair = [first, second] as const;
  return {
    pair,
    differenceM,
    wrongFile: findWrongFile(
      pair,
      measureFit(firstProbes),
      measureFit(secondProbes)
    ),
  };
}

function findWrongFile(
  pair: Conflict['pair'],
  firstFit: Fit,
  secondFit: Fit
): FileLayer | undefined {
  // The `.hgt` format holds nothing but elevations in metres.
  const geoTiffs = pair.filter(({ plan }) => plan.source.format === 'geotiff');
  if (geoTiffs.length === 1) return geoTiffs[0];

  for (const isOnlyGround of [fitsReliefBetter, isSourceOfDerivedRaster]) {
    if (isOnlyGround(firstFit, secondFit)) return pair[1];
    if (isOnlyGround(secondFit, firstFit)) return pair[0];
  }
  return undefined;
}

function measureFit(probes: readonly Probe[]): Fit {
  const elevationsM = probes.map(({ elevationM }) => elevationM);
  return {
    medianM: computeMedian(elevationsM),
    maxM: Math.max(...elevationsM),
    plausibleShare: computeShare(probes, ({ point, elevationM }) =>
      isElevationPlausible(point, elevationM)
    ),
    roughness: computeRoughness(probes),
    mayHoldClasses: mayHoldClasses(probes),
  };
}

/** The relief misses steep coasts and islands, where it would favor angles or classes over the true ground. */
function fitsReliefBetter(fit: Fit, otherFit: Fit): boolean {
  return (
    fit.plausibleShare - otherFit.plausibleShare >= MIN_PLAUSIBILITY_LEAD &&
    fit.medianM > Math.min(otherFit.medianM, MAX_DERIVED_VALUE)
  );
}

/** Decides in the lowlands and on steep coasts, where slopes and classes fit the relief no worse than the ground does. */
function isSourceOfDerivedRaster(fit: Fit, otherFit: Fit): boolean {
  return (
    !fit.mayHoldClasses &&
    otherFit.maxM <= MAX_DERIVED_VALUE &&
    otherFit.roughness >= MIN_ROUGHNESS_RATIO * fit.roughness
  );
}

/** Pearson's coefficient. NaN if either file is level. */
function computeCorrelation(
  firstProbes: readonly Probe[],
  secondProbes: readonly Probe[]
): number {
  const first = listDeviationsM(firstProbes);
  const second = listDeviationsM(secondProbes);
  const computeMeanProduct = (left: number[], right: number[]) =>
    computeMean(left.map((value, index) => value * right[index]!));
  return (
    computeMeanProduct(first, second) /
    Math.sqrt(
      computeMeanProduct(first, first) * computeMeanProduct(second, second)
    )
  );
}

function listDeviationsM(probes: readonly Probe[]): number[] {
  const meanM = computeMean(probes.map(({ elevationM }) => elevationM));
  return probes.map(({ elevationM }) => elevationM - meanM);
}

function describeExclusion(
  file: FileLayer,
  { pair, differenceM, wrongFile }: Conflict
): ExcludedFile {
  const conflictingPath = (pair[0] === file ? pair[1] : pair[0]).plan.source
    .path;
  const conclusion = wrongFile
    ? 'which is taken as the elevations'
    : 'and either could be the elevations; remove one';
  return {
    kind: 'conflicting',
    path: file.plan.source.path,
    bounds: file.layer.bounds,
    conflictingPath,
    cause: `it differs by ${Math.round(differenceM)} m from ${conflictingPath}, ${conclusion}`,
  };
}
