import type { FeatureCollection, MultiPolygon } from 'geojson';

import type { CoverageGrid } from './coverage-grid';
import { HEAT_BAND_COUNT, type HeatScale } from './heat-scale';
import { type PolygonRings, traceRegions } from './region-tracing';

/**
 * Mapbox drops the rings of a polygon beyond 500. The grid is therefore traced in square blocks of
 * this many cells a side, in which a polygon has at most 22² = 484 holes.
 */
const BLOCK_SIZE = 46;
/** A block and its border of background cells. */
const PADDED_SIZE = BLOCK_SIZE + 2;
/** Keeps a power that is exactly on a band edge in the upper band despite floating-point error. */
const EDGE_TOLERANCE_DB = 1e-9;

/** One feature for each band that has cells, lowest band first. No two polygons overlap. */
export function buildHeatShapes(
  grid: CoverageGrid,
  scale: HeatScale
): FeatureCollection<MultiPolygon, { band: number }> {
  const { southWest, cellSizeDeg, rowCount, columnCount } = grid;
  const lats = computeEdgesDeg(southWest.lat, cellSizeDeg.lat, rowCount);
  const lons = computeEdgesDeg(southWest.lon, cellSizeDeg.lon, columnCount);
  const polygonsByLabel = Array.from(
    { length: HEAT_BAND_COUNT + 1 },
    (): PolygonRings[] => []
  );

  for (let row = 0; row < rowCount; row += BLOCK_SIZE) {
    for (let column = 0; column < columnCount; column += BLOCK_SIZE) {
      const block = {
        labels: classifyBlock(grid, scale, row, column),
        southLats: lats.slice(row, row + PADDED_SIZE),
        westLons: lons.slice(column, column + PADDED_SIZE),
      };
      traceRegions(block, polygonsByLabel);
    }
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

/**
 * The lower edge of each cell along an axis, with one cell of padding at either end. Each is rounded
 * to the fewest decimals that resolve a tenth of a cell, which halves the size of the JSON.
 */
function computeEdgesDeg(
  startDeg: number,
  cellSizeDeg: number,
  cellCount: number
): number[] {
  const factor = 10 ** Math.ceil(Math.log10(10 / cellSizeDeg));
  const edgesDeg: number[] = [];
  for (let index = -1; index <= cellCount; index++) {
    edgesDeg.push(
      Math.round((startDeg + index * cellSizeDeg) * factor) / factor
    );
  }
  return edgesDeg;
}

/** The padded block that starts at the given cell, with `band + 1` for a visible cell and 0 elsewhere. */
function classifyBlock(
  { rowCount, columnCount, rxDbm }: CoverageGrid,
  { floorDbm, bandWidthDb, minVisibleDbm }: HeatScale,
  firstRow: number,
  firstColumn: number
): Uint8Array {
  const height = Math.min(BLOCK_SIZE, rowCount - firstRow);
  const width = Math.min(BLOCK_SIZE, columnCount - firstColumn);
  const labels = new Uint8Array((height + 2) * (width + 2));
  const labelZeroDbm = floorDbm - bandWidthDb - EDGE_TOLERANCE_DB;
  const maxLabel = HEAT_BAND_COUNT;
  for (let row = 0; row < height; row++) {
    const startIndex = (firstRow + row) * columnCount + firstColumn;
    const endIndex = startIndex + width;
    const labelOffset = (row + 1) * (width + 2) + 1 - startIndex;
    for (let index = startIndex; index < endIndex; index++) {
      const cellDbm = rxDbm[index]!;
      if (cellDbm >= minVisibleDbm) {
        // Assignment to the Uint8Array truncates. Calls to Math would be slow on an interpreter.
        const label = (cellDbm - labelZeroDbm) / bandWidthDb;
        labels[index + labelOffset] =
          label > maxLabel ? maxLabel : label < 1 ? 1 : label;
      }
    }
  }
  return labels;
}
