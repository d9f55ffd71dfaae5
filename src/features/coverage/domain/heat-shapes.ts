import type { FeatureCollection, MultiPolygon } from 'geojson';

import type { GeoBounds } from '@/core/services/map-view';

import { UNBOUNDED } from './bounds';
import { classifyLevels, HEAT_BAND_COUNT, type HeatScale } from './heat-scale';
import { cutBlocks, type LabelRaster } from './label-raster';
import type { Raster } from './raster';
import { type PolygonRings, traceRegions } from './region-tracing';

/**
 * Mapbox drops the rings of a polygon beyond 500. A raster is therefore traced in square blocks of
 * this many cells a side, in which a polygon has at most 22² = 484 holes.
 */
const BLOCK_SIZE = 46;

/** One feature for each band that has cells, lowest band first. */
export type HeatShapes = FeatureCollection<MultiPolygon, { band: number }>;

/** The part of a raster that lies inside `clip`. Its labels are `band + 1`. */
export interface LabelPatch {
  readonly raster: LabelRaster;
  readonly clip: GeoBounds;
}

/** Every cell of `grid` in its own band. No two polygons overlap. */
export function buildHeatShapes(grid: Raster, scale: HeatScale): HeatShapes {
  const raster = { ...grid, labels: classifyLevels(grid.rxDbm, scale) };
  return tracePatches([{ raster, clip: UNBOUNDED }]);
}

export function tracePatches(patches: readonly LabelPatch[]): HeatShapes {
  const polygonsByLabel = Array.from(
    { length: HEAT_BAND_COUNT + 1 },
    (): PolygonRings[] => []
  );
  for (const { raster, clip } of patches) {
    for (const block of cutBlocks(raster, clip, BLOCK_SIZE))
      traceRegions(block, polygonsByLabel);
  }
  return {
    type: 'FeatureCollection',
    features: polygonsByLabel
      .slice(1)
      .map((coordinates, band) => ({
        type: 'Feature' as const,
        properties: { band },
        geometry: { type: 'MultiPolygon' as const, coordinates },
      }))
      .filter(({ geometry }) => geometry.coordinates.length > 0),
  };
}
