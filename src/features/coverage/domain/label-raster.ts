import { roundToDecimals } from '@ridgelink/protocol';

import type { GeoBounds } from '@/core/services/map-view';

import type { RasterLayout } from './raster';
import type { LabelBlock } from './region-tracing';

/** Resolves 0.1 m, so that the outer edge of a raster meets whatever was cut to the same bounds. */
const OUTER_EDGE_DECIMAL_COUNT = 6;

export interface LabelRaster extends RasterLayout {
  /** 0 is a cell that is not drawn. */
  readonly labels: Uint8Array;
}

/** The cells `firstIndex..` of one axis. `edgesDeg` has one more element than there are cells. */
interface AxisPart {
  readonly firstIndex: number;
  readonly edgesDeg: readonly number[];
}

/** The part of `raster` inside `clip`, in blocks of at most `blockSize` cells a side. Cells on the border of `clip` are cut. */
export function cutBlocks(
  raster: LabelRaster,
  { southWest, northEast }: GeoBounds,
  blockSize: number
): LabelBlock[] {
  const { cellSizeDeg, rowCount, columnCount } = raster;
  const lats = computeEdgesDeg(raster.southWest.lat, cellSizeDeg.lat, rowCount);
  const lons = computeEdgesDeg(
    raster.southWest.lon,
    cellSizeDeg.lon,
    columnCount
  );
  const rowParts = splitAxis(lats, southWest.lat, northEast.lat, blockSize);
  const columnParts = splitAxis(lons, southWest.lon, northEast.lon, blockSize);
  return rowParts.flatMap((rows) =>
    columnParts.map((columns) => copyBlock(raster, rows, columns))
  );
}

/** Inner edges are rounded to the fewest decimals that resolve a tenth of a cell, which halves the size of the JSON. */
function computeEdgesDeg(
  startDeg: number,
  cellSizeDeg: number,
  cellCount: number
): number[] {
  const factor = 10 ** Math.ceil(Math.log10(10 / cellSizeDeg));
  const edgesDeg = [roundToDecimals(startDeg, OUTER_EDGE_DECIMAL_COUNT)];
  for (let index = 1; index < cellCount; index++) {
    edgesDeg.push(
      Math.round((startDeg + index * cellSizeDeg) * factor) / factor
    );
  }
  const endDeg = startDeg + cellCount * cellSizeDeg;
  return [...edgesDeg, roundToDecimals(endDeg, OUTER_EDGE_DECIMAL_COUNT)];
}

function splitAxis(
  edgesDeg: readonly number[],
  minDeg: number,
  maxDeg: number,
  blockSize: number
): AxisPart[] {
  const clippedEdgesDeg = edgesDeg.map((edgeDeg) =>
    edgeDeg < minDeg ? minDeg : edgeDeg > maxDeg ? maxDeg : edgeDeg
  );
  // Every cell outside the clip has collapsed onto its border.
  const startIndex = clippedEdgesDeg.lastIndexOf(clippedEdgesDeg[0]!);
  const endIndex = clippedEdgesDeg.indexOf(clippedEdgesDeg.at(-1)!);
  const parts: AxisPart[] = [];
  for (let index = startIndex; index < endIndex; index += blockSize) {
    const lastEdgeIndex = Math.min(index + blockSize, endIndex);
    parts.push({
      firstIndex: index,
      edgesDeg: clippedEdgesDeg.slice(index, lastEdgeIndex + 1),
    });
  }
  return parts;
}

/** Adds the border of background cells that tracing needs. */
function copyBlock(
  { labels, columnCount }: LabelRaster,
  rows: AxisPart,
  columns: AxisPart
): LabelBlock {
  const height = rows.edgesDeg.length - 1;
  const width = columns.edgesDeg.length - 1;
  const blockLabels = new Uint8Array((height + 2) * (width + 2));
  for (let row = 0; row < height; row++) {
    const startIndex =
      (rows.firstIndex + row) * columnCount + columns.firstIndex;
    blockLabels.set(
      labels.subarray(startIndex, startIndex + width),
      (row + 1) * (width + 2) + 1
    );
  }
  // No traced vertex lies on the outer edge of the border.
  return {
    labels: blockLabels,
    southLats: [NaN, ...rows.edgesDeg],
    westLons: [NaN, ...columns.edgesDeg],
  };
}
