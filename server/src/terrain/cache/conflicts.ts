import type { GeoPoint } from '@ridgelink/protocol';

import { type Bounds, intersectBounds } from '../bounds';
import { isElevationPlausible } from '../world/relief';
import { type CoastZones, INLAND } from './coast-zones';
import { type FileLayer, getNearestElevationM } from './file-layer';
import type { ExcludedFile } from './layer';
import { computeMedian } from './median';

const PROBES_PER_SIDE = 24;
const MIN_PROBE_COUNT = 12;

/** Two surveys of the same ground differ by up to the height of a forest, plus a share of the cell size on slopes. */
const NOISE_M = 15;
const NOISE_PER_CELL_SIZE = 0.1;

/** Files that have the same shape may be this much further apart, as surface and bare-earth models are. */
const MAX_BIAS_M = 35;
const MIN_CORRELATION = 0.5;

/** The share of probes by which a file must fit the world's relief better than the other to be kept. */
const MIN_PLAUSIBILITY_LEAD = 0.5;

/** Slopes, aspects, shades and classes stay below this. */
const MAX_DERIVED_VALUE = 360;

interface Fit {
  readonly medianM: number;
  readonly plausibleShare: number;
}

interface Probe {
  readonly point: GeoPoint;
  readonly firstM: number;
  readonly secondM: number;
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
  // Sea is left out, since one file may hold its floor and the other its surface.
  const probes = listProbePoints(
    intersectBounds(first.layer.bounds, second.layer.bounds)
  )
    .filter((point) => coast.getZoneAt(point) === INLAND)
    .map((point) => ({
      point,
      firstM: getNearestElevationM(first, point),
      secondM: getNearestElevationM(second, point),
    }))
    .filter(({ firstM, secondM }) => !Number.isNaN(firstM + secondM));
  if (probes.length < MIN_PROBE_COUNT) return undefined;

  const differenceM = computeMedian(
    probes.map(({ firstM, secondM }) => Math.abs(firstM - secondM))
  );
  const cellSizeM = Math.max(first.layer.resolutionM, second.layer.resolutionM);
  const toleranceM =
    NOISE_M +
    NOISE_PER_CELL_SIZE * cellSizeM +
    (computeCorrelation(probes) < MIN_CORRELATION ? 0 : MAX_BIAS_M);
  if (differenceM <= toleranceM) return undefined;
  return {
    pair: [first, second],
    differenceM,
    wrongFile: findWrongFile(first, second, probes),
  };
}

function findWrongFile(
  first: FileLayer,
  second: FileLayer,
  probes: readonly Probe[]
): FileLayer | undefined {
  // The `.hgt` format holds nothing but elevations in metres.
  const geoTiffs = [first, second].filter(
    ({ plan }) => plan.source.format === 'geotiff'
  );
  if (geoTiffs.length === 1) return geoTiffs[0];

  const firstFit = measureFit(probes, 'firstM');
  const secondFit = measureFit(probes, 'secondM');
  if (isOnlyGround(firstFit, secondFit)) return second;
  return isOnlyGround(secondFit, firstFit) ? first : undefined;
}

function measureFit(probes: readonly Probe[], key: 'firstM' | 'secondM'): Fit {
  const plausibleProbes = probes.filter((probe) =>
    isElevationPlausible(probe.point, probe[key])
  );
  return {
    medianM: computeMedian(probes.map((probe) => probe[key])),
    plausibleShare: plausibleProbes.length / probes.length,
  };
}

/** The relief misses steep coasts and islands, where it would favor angles or classes over the true ground. */
function isOnlyGround(fit: Fit, otherFit: Fit): boolean {
  return (
    fit.plausibleShare - otherFit.plausibleShare >= MIN_PLAUSIBILITY_LEAD &&
    fit.medianM > Math.min(otherFit.medianM, MAX_DERIVED_VALUE)
  );
}

function listProbePoints({ south, north, west, east }: Bounds): GeoPoint[] {
  if (south >= north || west >= east) return [];
  return Array.from({ length: PROBES_PER_SIDE ** 2 }, (_, index) => ({
    lat:
      south +
      ((north - south) * (Math.floor(index / PROBES_PER_SIDE) + 0.5)) /
        PROBES_PER_SIDE,
    lon:
      west +
      ((east - west) * ((index % PROBES_PER_SIDE) + 0.5)) / PROBES_PER_SIDE,
  }));
}

/** Pearson's coefficient. NaN if either file is level. */
function computeCorrelation(probes: readonly Probe[]): number {
  const computeMean = (getValue: (probe: Probe) => number) =>
    probes.reduce((sum, probe) => sum + getValue(probe), 0) / probes.length;
  const firstMeanM = computeMean(({ firstM }) => firstM);
  const secondMeanM = computeMean(({ secondM }) => secondM);
  return (
    computeMean(
      ({ firstM, secondM }) => (firstM - firstMeanM) * (secondM - secondMeanM)
    ) /
    Math.sqrt(
      computeMean(({ firstM }) => (firstM - firstMeanM) ** 2) *
        computeMean(({ secondM }) => (secondM - secondMeanM) ** 2)
    )
  );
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
    path: file.plan.source.path,
    bounds: file.layer.bounds,
    conflictingPath,
    cause: `it differs by ${Math.round(differenceM)} m from ${conflictingPath}, ${conclusion}`,
  };
}
