import type { CoastZones } from './coast-zones';
import { isDerivedRaster } from './derived-raster';
import type { FileLayer } from './file-layer';
import { measureGroundFit } from './ground-fit';
import { type ExcludedFile, VOID_SAMPLE } from './layer';
import {
  hasElevationAt,
  listProbePoints,
  MIN_PROBE_COUNT,
  readProbe,
} from './probes';

/** The share of a file that must lie in a tile to be judged empty. A part of a mosaic may well be. */
const MIN_SHARE_IN_TILE = 0.9;

const NO_GROUND_CAUSE =
  'no value is a height of the ground in metres; check its unit, scale and no-data value';
const DERIVED_RASTER_CAUSE =
  'the values look like slopes, aspects or classes, not the ground here; if they are elevations, declare them with `gdal_edit.py -units m`';
const FEET_CAUSE =
  'the values are too high for metres here, and fit as feet; declare them with `gdal_edit.py -units ft` or `-units m`';

/** The files whose values cannot be metres of ground at their position. */
export function findImplausibleFiles(
  files: readonly FileLayer[],
  coast: CoastZones
): Map<FileLayer, ExcludedFile> {
  const exclusions = new Map<FileLayer, ExcludedFile>();
  for (const file of files) {
    const { source, bounds } = file.plan;
    const cause = findImplausibility(file, coast);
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
  const { bounds } = file.layer;
  if (holdsNoGround(file, coast)) return NO_GROUND_CAUSE;
  if (file.plan.source.encoding.hasBandUnit) return undefined;
  const probes = listProbePoints(bounds, coast)
    .filter((point) => hasElevationAt(file, point))
    .map((point) => readProbe(file, point));
  if (probes.length < MIN_PROBE_COUNT) return undefined;

  const fit = measureGroundFit(file, probes);
  if (isDerivedRaster(file, probes, fit)) return DERIVED_RASTER_CAUSE;
  return fit.isInFeet ? FEET_CAUSE : undefined;
}

function holdsNoGround(
  { plan, samples }: FileLayer,
  coast: CoastZones
): boolean {
  const { source, window, bounds } = plan;
  const shareInTile =
    (window.columnCount * window.rowCount * window.stride ** 2) /
    (source.geometry.columnCount * source.geometry.rowCount);
  return (
    shareInTile >= MIN_SHARE_IN_TILE &&
    samples.every((sample) => sample === VOID_SAMPLE) &&
    listProbePoints(bounds, coast).length > 0
  );
}
