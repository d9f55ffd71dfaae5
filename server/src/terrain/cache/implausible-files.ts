import { computeDistanceM, METERS_PER_FOOT } from '@ridgelink/protocol';

import { getRegionalRangeM, isElevationPlausible } from '../world/relief';
import type { CoastZones } from './coast-zones';
import type { FileLayer } from './file-layer';
import type { ExcludedFile } from './layer';
import {
  computeShare,
  hasElevationAt,
  listProbePoints,
  MAX_DERIVED_VALUE,
  mayHoldClasses,
  MIN_PROBE_COUNT,
  type Probe,
  readProbe,
} from './probes';

/** No town in GeoNames lies below this share of its region's lowest relief, less the margin. */
const FLOOR_RATIO = 0.1;
const FLOOR_MARGIN_M = 15;
const MIN_SHARE_BELOW_FLOOR = 0.1;

/** An aspect jumps by more than half a turn wherever a slope faces north. */
const MIN_ASPECT_STEP = 180;
const MIN_ASPECT_STEP_SHARE = 0.02;

/** A small file may hold nothing but a summit, which stands far above the relief's averages. */
const CEILING_RATIO = 1.3;
const SUMMIT_CEILING_MARGIN_M = 2000;
const CEILING_MARGIN_M = 300;
const MAX_SUMMIT_DIAGONAL_M = 25_000;
const MIN_SHARE_ABOVE_CEILING = 0.95;

/** The files that declare no unit, and whose values cannot be metres of ground at their position. */
export function findImplausibleFiles(
  files: readonly FileLayer[],
  coast: CoastZones
): Map<FileLayer, ExcludedFile> {
  const exclusions = new Map<FileLayer, ExcludedFile>();
  for (const file of files) {
    const { source, bounds } = file.plan;
    const cause = source.encoding.hasBandUnit
      ? undefined
      : findImplausibility(file, coast);
    if (cause) {
      exclusions.set(file, {
        kind: 'implausible',
        path: source.path,
        bounds,
        cause,
      });
    }
  }
  return exclusions;
}

function findImplausibility(
  file: FileLayer,
  coast: CoastZones
): string | undefined {
  const probes = listProbePoints(file.layer.bounds, coast)
    .filter((point) => hasElevationAt(file, point))
    .map((point) => readProbe(file, point));
  if (probes.length < MIN_PROBE_COUNT) return undefined;
  if (isDerivedRaster(file, probes)) {
    return 'the values look like slopes, aspects or classes, not the ground here; if they are elevations, declare them with `gdal_edit.py -units m`';
  }
  if (isInFeet(file, probes)) {
    return 'the values are too high for metres here, and fit as feet; declare them with `gdal_edit.py -units ft` or `-units m`';
  }
  return undefined;
}

function isDerivedRaster(
  { layer }: FileLayer,
  probes: readonly Probe[]
): boolean {
  const risesAndFalls =
    probes.some(({ stepM }) => stepM > 0) &&
    probes.some(({ stepM }) => stepM < 0);
  const isInDerivedRange = probes.every(
    ({ elevationM }) => elevationM <= MAX_DERIVED_VALUE
  );
  if (!isInDerivedRange || !(risesAndFalls || mayHoldClasses(probes)))
    return false;
  const shareBelowFloor = computeShare(
    probes,
    ({ point, elevationM }) =>
      Math.max(elevationM, 0) <
      getRegionalRangeM(point).min * FLOOR_RATIO - FLOOR_MARGIN_M
  );
  const aspectStepShare = computeShare(
    probes,
    ({ stepM }) =>
      Math.abs(stepM) > Math.max(MIN_ASPECT_STEP, layer.resolutionM)
  );
  return (
    shareBelowFloor >= MIN_SHARE_BELOW_FLOOR ||
    aspectStepShare >= MIN_ASPECT_STEP_SHARE
  );
}

function isInFeet({ layer }: FileLayer, probes: readonly Probe[]): boolean {
  const { south, north, west, east } = layer.bounds;
  const diagonalM = computeDistanceM(
    { lat: south, lon: west },
    { lat: north, lon: east }
  );
  const marginM =
    diagonalM > MAX_SUMMIT_DIAGONAL_M
      ? CEILING_MARGIN_M
      : SUMMIT_CEILING_MARGIN_M;
  const shareAboveCeiling = computeShare(
    probes,
    ({ point, elevationM }) =>
      elevationM > getRegionalRangeM(point).max * CEILING_RATIO + marginM
  );
  const plausibleShareAsFeet = computeShare(probes, ({ point, elevationM }) =>
    isElevationPlausible(point, elevationM * METERS_PER_FOOT)
  );
  return (
    shareAboveCeiling >= MIN_SHARE_ABOVE_CEILING && plausibleShareAsFeet > 0.5
  );
}
