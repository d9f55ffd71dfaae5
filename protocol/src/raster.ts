import * as z from 'zod';

import { type GeoPoint, wrapLongitude } from './geodesy';
import { createRangeSchema, LIMITS, MAX_GRID_CELL_COUNT } from './limits';
import { coverageRequestSchema } from './requests';
import { coverageResponseSchema } from './responses';

/** The number of rows, and of columns, that a request may ask for. */
export const GRID_SIZE_RANGE = { min: 8, max: 500 } as const;

/** A window may continue past ±180, as a map's viewport does. */
const BOUNDS_LON_RANGE = { min: -360, max: 360 } as const;

/** About 1 m. */
export const MIN_BOUNDS_EXTENT_DEG = 0.00001;

export interface GridBounds {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  /** Less than `west`, or beyond 180, if the window crosses the antimeridian. */
  readonly east: number;
}

/** The distance from `west` eastward to `east`. */
export function computeBoundsWidthDeg({ west, east }: GridBounds): number {
  return east < west ? east - west + 360 : east - west;
}

const boundsSchema = z
  .object({
    south: createRangeSchema(LIMITS.lat),
    west: createRangeSchema(BOUNDS_LON_RANGE),
    north: createRangeSchema(LIMITS.lat),
    east: createRangeSchema(BOUNDS_LON_RANGE),
  })
  .refine(({ south, north }) => north - south >= MIN_BOUNDS_EXTENT_DEG, {
    path: ['north'],
    error: `must be at least ${MIN_BOUNDS_EXTENT_DEG}° north of south`,
  })
  .refine(
    (bounds) =>
      computeBoundsWidthDeg(bounds) >= MIN_BOUNDS_EXTENT_DEG &&
      computeBoundsWidthDeg(bounds) <= 360,
    {
      path: ['east'],
      error: `must be ${MIN_BOUNDS_EXTENT_DEG}° to 360° east of west`,
    }
  );

/** A `/coverage` request with the fields of the `raster` capability. */
export const sweepRequestSchema = coverageRequestSchema.extend({
  format: z.enum(['gridCells', 'raster']).nullish(),
  gridSize: createRangeSchema(GRID_SIZE_RANGE).int().nullish(),
  bounds: boundsSchema.nullish(),
});

/** Checked in place by a plain loop, as `gridCells` is. */
function isNullableNumberArray(value: unknown): value is (number | null)[] {
  if (!Array.isArray(value)) return false;
  const length = value.length;
  for (let index = 0; index < length; index++) {
    const element = value[index];
    if (element !== null && typeof element !== 'number') return false;
  }
  return true;
}

/** An oversized `rxDbm` array fails with the issue code `too_big`. */
export const rasterSchema = z
  .object({
    /** The outer edge of the first row. */
    south: z.number(),
    /** The outer edge of the first column. The other columns may continue past 180. */
    west: z.number(),
    cellSizeDeg: z.object({
      lat: z.number().positive(),
      lon: z.number().positive(),
    }),
    rowCount: z.int().positive(),
    columnCount: z.int().positive(),
    /** Cell `row · columnCount + column`, counted from the south-west. Null for no value. */
    rxDbm: z
      .custom<(number | null)[]>(isNullableNumberArray)
      .check(z.maxLength(MAX_GRID_CELL_COUNT)),
  })
  .refine(
    ({ rowCount, columnCount, rxDbm }) =>
      rxDbm.length === rowCount * columnCount,
    { path: ['rxDbm'], error: 'must have rowCount × columnCount elements' }
  );

/** The response to `format: "raster"`. */
export const rasterResponseSchema = coverageResponseSchema
  .omit({ gridCells: true, cellSizeDeg: true })
  .extend({ raster: rasterSchema });

export type SweepRequest = z.infer<typeof sweepRequestSchema>;
export type Raster = z.infer<typeof rasterSchema>;
export type RasterResponse = z.infer<typeof rasterResponseSchema>;

/** Where a raster's cells lie, without their values. */
export type RasterGrid = Omit<Raster, 'rxDbm'>;

/** `gridSize` × `gridSize` cells that fill `bounds`. */
export function createRasterGrid(
  bounds: GridBounds,
  gridSize: number
): RasterGrid {
  return {
    south: bounds.south,
    west: bounds.west,
    cellSizeDeg: {
      lat: (bounds.north - bounds.south) / gridSize,
      lon: computeBoundsWidthDeg(bounds) / gridSize,
    },
    rowCount: gridSize,
    columnCount: gridSize,
  };
}

/** The longitude is within ±180. */
export function getCellCenter(grid: RasterGrid, cellIndex: number): GeoPoint {
  const row = Math.floor(cellIndex / grid.columnCount);
  const column = cellIndex % grid.columnCount;
  return {
    lat: grid.south + (row + 0.5) * grid.cellSizeDeg.lat,
    lon: wrapLongitude(grid.west + (column + 0.5) * grid.cellSizeDeg.lon),
  };
}
