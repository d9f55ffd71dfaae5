import {
  clampToRange,
  LIMITS,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  roundToDecimals,
} from '@ridgelink/protocol';

import type { GeoBounds } from '@/core/services/map-view';

import {
  containsBounds,
  getCenterLon,
  hasOverlap,
  unwrapBounds,
} from './bounds';
import {
  computeCellHeightM,
  createLayout,
  getLayoutBounds,
  type RasterLayout,
} from './raster';

/** Gives cells of about 3 pt on a phone. */
export const WINDOW_GRID_SIZE = 288;
/** Leaves room for a small pan. */
const WINDOW_MARGIN_FACTOR = 1.1;
/** Finer than the 30 m of the best common terrain data. */
const MIN_CELL_SIZE_M = 15;
/** With more overview cells than this along the screen, one is under 2.5 pt on a phone and cannot be told from its neighbours. */
const MAX_DISTINCT_CELL_COUNT = 340;
/** The least gain in resolution that is worth a new raster. */
const MIN_REFINEMENT_FACTOR = 1.4;
const BOUNDS_DECIMAL_COUNT = 4;

/** A square of ground around the screen, in which the heat map is drawn in more detail. */
export interface DetailWindow {
  readonly bounds: GeoBounds;
  readonly layout: RasterLayout;
}

/** Null if the screen shows none of `overview`, or shows it too small to need detail. */
export function planDetailWindow(
  visibleBounds: GeoBounds,
  overview: readonly RasterLayout[]
): DetailWindow | null {
  const unwrapToLayout = (layout: RasterLayout) =>
    unwrapBounds(visibleBounds, getCenterLon(getLayoutBounds(layout)));
  const visibleLayouts = overview.filter((layout) =>
    hasOverlap(getLayoutBounds(layout), unwrapToLayout(layout))
  );
  if (visibleLayouts.length === 0) return null;

  const unwrappedBounds = unwrapToLayout(visibleLayouts[0]!);
  const { southWest, northEast } = unwrappedBounds;
  const lat = (southWest.lat + northEast.lat) / 2;
  const lon = getCenterLon(unwrappedBounds);
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const screenSizeM =
    METERS_PER_DEGREE *
    Math.max(
      northEast.lat - southWest.lat,
      (northEast.lon - southWest.lon) * lonScale
    );
  const cellSizeM = Math.max(...visibleLayouts.map(computeCellHeightM));
  if (screenSizeM > MAX_DISTINCT_CELL_COUNT * cellSizeM) return null;

  const sizeM = Math.max(
    screenSizeM * WINDOW_MARGIN_FACTOR,
    WINDOW_GRID_SIZE * MIN_CELL_SIZE_M
  );
  const createCorner = (offsetDeg: number) => ({
    lat: roundToDecimals(
      clampToRange(lat + offsetDeg, LIMITS.lat),
      BOUNDS_DECIMAL_COUNT
    ),
    lon: roundToDecimals(lon + offsetDeg / lonScale, BOUNDS_DECIMAL_COUNT),
  });
  const halfSizeDeg = sizeM / METERS_PER_DEGREE / 2;
  const bounds = {
    southWest: createCorner(-halfSizeDeg),
    northEast: createCorner(halfSizeDeg),
  };
  return {
    bounds,
    layout: createLayout(bounds, WINDOW_GRID_SIZE, WINDOW_GRID_SIZE),
  };
}

/** Whether `window` overlaps `layout` and has clearly smaller cells. */
export function refinesLayout(
  window: DetailWindow,
  layout: RasterLayout
): boolean {
  const bounds = unwrapBounds(
    getLayoutBounds(layout),
    getCenterLon(window.bounds)
  );
  return (
    hasOverlap(window.bounds, bounds) &&
    computeCellHeightM(window.layout) * MIN_REFINEMENT_FACTOR <=
      computeCellHeightM(layout)
  );
}

/** Whether `shownWindow` already serves the screen for which `plannedWindow` was planned. */
export function isWindowSufficient(
  shownWindow: DetailWindow,
  plannedWindow: DetailWindow,
  visibleBounds: GeoBounds
): boolean {
  const { bounds, layout } = shownWindow;
  return (
    containsBounds(bounds, unwrapBounds(visibleBounds, getCenterLon(bounds))) &&
    !refinesLayout(plannedWindow, layout)
  );
}
