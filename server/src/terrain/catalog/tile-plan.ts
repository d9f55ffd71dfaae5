import { clampToRange, unwrapLongitude } from '@ridgelink/protocol';

import {
  type Bounds,
  computeBoundsArea,
  intersectBounds,
  shiftBounds,
} from '../bounds';
import { APRON_CELL_COUNT, ARC_SECOND_M } from '../cache/layer';
import { projectBounds } from '../formats/projection';
import {
  computeSourceBounds,
  type RasterGeometry,
  type RasterSource,
  type RasterWindow,
} from '../formats/raster';
import { getTileBounds, type TileId } from '../tile';
import {
  getSeaLevelM,
  getTileSurface,
  SEA_MASK_SIZE,
  type TileSurface,
} from '../world/sea-mask';

/** The part of one file that lies in one tile. */
export interface LayerPlan {
  readonly source: RasterSource;
  readonly window: RasterWindow;
  /** The window in the file's coordinates, with longitudes shifted by whole turns to the tile's. */
  readonly geometry: RasterGeometry;
  readonly bounds: Bounds;
}

/** What decoding a tile will read and store, known from file headers alone. */
export interface TilePlan {
  readonly id: TileId;
  readonly surface: TileSurface;
  /** Whether the sea that no file covers is stored as a last layer. It is not if the whole tile is at 0 m. */
  readonly hasSeaLayer: boolean;
  /** In order of precedence. */
  readonly layers: readonly LayerPlan[];
  readonly byteCount: number;
}

/** A tile with more cells than this has its sub-arc-second files decimated to about 1 arc-second. */
const MAX_UNDECIMATED_CELL_COUNT = 40_000_000;

const MAX_MARGIN_CELL_COUNT = 16;

/** Keeps rounding error from adding a row or column to a window that is aligned with the tile. */
const CELL_TOLERANCE = 1e-4;

const SEA_LAYER_CELL_COUNT = (SEA_MASK_SIZE + 2 * APRON_CELL_COUNT) ** 2;

export function planTile(
  id: TileId,
  sources: readonly RasterSource[]
): TilePlan {
  const tileBounds = getTileBounds(id);
  let layers = sources.map((source) => planLayer(source, tileBounds, 1));
  if (sumCellCounts(layers) > MAX_UNDECIMATED_CELL_COUNT) {
    layers = sources.map((source) =>
      planLayer(source, tileBounds, computeArcSecondStride(source))
    );
  }
  const surface = getTileSurface(id);
  const hasSeaLayer =
    surface === 'coast' || (surface === 'sea' && getSeaLevelM(id) !== 0);
  const cellCount =
    sumCellCounts(layers) + (hasSeaLayer ? SEA_LAYER_CELL_COUNT : 0);
  return {
    id,
    surface,
    hasSeaLayer,
    layers: layers.sort(compareLayers),
    byteCount: cellCount * Int16Array.BYTES_PER_ELEMENT,
  };
}

/** Whether the layer is only the few cells by which the file of a neighboring tile overlaps this one. */
export function isMargin({ source, window }: LayerPlan): boolean {
  const { columnCount, rowCount } = source.geometry;
  return (
    (window.columnCount <= MAX_MARGIN_CELL_COUNT &&
      window.columnCount < columnCount) ||
    (window.rowCount <= MAX_MARGIN_CELL_COUNT && window.rowCount < rowCount)
  );
}

/** The geometry of the stored layer: that of the window plus the apron. */
export function getStoredGeometry({
  geometry,
}: Pick<LayerPlan, 'geometry'>): RasterGeometry {
  return {
    ...geometry,
    columnCount: geometry.columnCount + 2 * APRON_CELL_COUNT,
    rowCount: geometry.rowCount + 2 * APRON_CELL_COUNT,
    originX: geometry.originX - APRON_CELL_COUNT * geometry.stepX,
    originY: geometry.originY - APRON_CELL_COUNT * geometry.stepY,
  };
}

function sumCellCounts(layers: readonly LayerPlan[]): number {
  return layers
    .map(getStoredGeometry)
    .reduce(
      (sum, { columnCount, rowCount }) => sum + columnCount * rowCount,
      0
    );
}

function computeArcSecondStride(source: RasterSource): number {
  const cellsPerArcSecond = ARC_SECOND_M / source.cellHeightM;
  return Math.max(1, Math.floor(cellsPerArcSecond + CELL_TOLERANCE));
}

/** Finest first, then largest. The path makes the order the same on every replica. */
function compareLayers(a: LayerPlan, b: LayerPlan): number {
  const resolutionDifferenceM = a.source.cellHeightM - b.source.cellHeightM;
  if (Math.abs(resolutionDifferenceM) > 0.001) return resolutionDifferenceM;
  return (
    computeBoundsArea(b.bounds) - computeBoundsArea(a.bounds) ||
    a.source.path.localeCompare(b.source.path, 'en')
  );
}

function planLayer(
  source: RasterSource,
  tileBounds: Bounds,
  stride: number
): LayerPlan {
  const { geometry, projection } = source;
  const sourceBounds = computeSourceBounds(source, 1);
  const sourceCenterLon = (sourceBounds.west + sourceBounds.east) / 2;
  const tileCenterLon = tileBounds.west + 0.5;
  const lonShift =
    tileCenterLon - unwrapLongitude(tileCenterLon, sourceCenterLon);
  const bounds = intersectBounds(
    shiftBounds(sourceBounds, lonShift),
    tileBounds
  );

  const originX = geometry.originX + (projection ? 0 : lonShift);
  const extent = projection ? projectBounds(projection, bounds) : bounds;
  const columns = selectCells(
    [extent.west, extent.east].map((x) => (x - originX) / geometry.stepX),
    geometry.columnCount,
    stride
  );
  const rows = selectCells(
    [extent.south, extent.north].map(
      (y) => (y - geometry.originY) / geometry.stepY
    ),
    geometry.rowCount,
    stride
  );
  const size = { columnCount: columns.count, rowCount: rows.count };
  return {
    source,
    bounds,
    window: {
      ...size,
      firstColumn: columns.first,
      firstRow: rows.first,
      stride,
    },
    geometry: {
      ...size,
      originX: originX + columns.first * geometry.stepX,
      originY: geometry.originY + rows.first * geometry.stepY,
      stepX: geometry.stepX * stride,
      stepY: geometry.stepY * stride,
    },
  };
}

/** The cells along one axis that enclose the fractional indices `edges`, as far as the file has them. */
function selectCells(edges: number[], cellCount: number, stride: number) {
  const range = { min: 0, max: cellCount - 1 };
  const first = clampToRange(
    Math.floor(Math.min(...edges) + CELL_TOLERANCE),
    range
  );
  const last = clampToRange(
    Math.ceil(Math.max(...edges) - CELL_TOLERANCE) + stride - 1,
    { min: first, max: range.max }
  );
  return { first, count: Math.floor((last - first) / stride) + 1 };
}
