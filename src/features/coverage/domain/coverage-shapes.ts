import type { MultiLineString } from 'geojson';

import type { GeoBounds } from '@/core/services/map-view';

import { listBoundsAround, UNBOUNDED } from './bounds';
import type { MarginRaster, Sweep } from './combine-sweeps';
import { despeckleLabels } from './despeckle';
import { classifyRaster, type HeatKey } from './heat-key';
import { type HeatShapes, tracePatches } from './heat-shapes';
import { traceBorderLines } from './outline';

/** The cells of a coarser raster are large enough on screen for a change to one of them to show. */
const MIN_DESPECKLED_CELL_COUNT = 160 ** 2;

/** What replaces the overview inside `bounds`. */
export interface Detail {
  readonly bounds: GeoBounds;
  readonly rasters: readonly MarginRaster[];
}

interface Patch {
  readonly raster: MarginRaster;
  readonly clips: readonly GeoBounds[];
  readonly isDetail: boolean;
}

/** The overview is cut at exactly the detail's bounds, so that the two neither overlap nor leave a gap. */
function listPatches(
  overview: readonly MarginRaster[],
  detail: Detail | null
): Patch[] {
  const clips = detail ? listBoundsAround(detail.bounds) : [UNBOUNDED];
  const overviewPatches = overview.map((raster) => ({
    raster,
    clips,
    isDetail: false,
  }));
  if (!detail) return overviewPatches;
  return [
    ...overviewPatches,
    ...detail.rasters.map((raster) => ({
      raster,
      clips: [detail.bounds],
      isDetail: true,
    })),
  ];
}

/** The overview of a colour ramp is despeckled. The detail shows every cell in its own band. */
export function buildCoverageShapes(
  sweeps: readonly Sweep[],
  overview: readonly MarginRaster[],
  detail: Detail | null,
  key: HeatKey
): HeatShapes {
  const isRamp = key.type === 'margin' || key.type === 'absolute';
  return tracePatches(
    listPatches(overview, detail).flatMap(({ raster, clips, isDetail }) => {
      const exact = classifyRaster(raster, sweeps, key);
      const isDespeckled =
        isRamp && !isDetail && exact.labels.length >= MIN_DESPECKLED_CELL_COUNT;
      const labelled = isDespeckled ? despeckleLabels(exact) : exact;
      return clips.map((clip) => ({ raster: labelled, clip }));
    })
  );
}

/** The edge of a single sweep's coverage, which follows the detail's cells inside its bounds. */
export function buildDetailedOutline(
  overview: readonly MarginRaster[],
  detail: Detail
): MultiLineString {
  return {
    type: 'MultiLineString',
    coordinates: listPatches(overview, detail).flatMap(({ raster, clips }) => {
      const covered = { ...raster, labels: raster.sweepCounts };
      return clips.flatMap((clip) => traceBorderLines(covered, clip));
    }),
  };
}
