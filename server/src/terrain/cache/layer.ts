import { type GeoPoint, METERS_PER_DEGREE } from '@ridgelink/protocol';

import { type Bounds } from '../bounds';
import {
  interpolateLattice,
  type ProjectionLattice,
} from '../formats/projection-lattice';
import type { RasterGeometry } from '../formats/raster';
import type { TileId } from '../tile';

export const ARC_SECOND_M = METERS_PER_DEGREE / 3600;

export const VOID_SAMPLE = -32768;

/**
 * A layer repeats its outermost cells this many times on each side. The first repetition closes the
 * one-cell gap between adjacent files; the second lets interpolation read neighbours without clamping.
 */
export const APRON_CELL_COUNT = 2;

/** The decoded part of one file in one tile. A cell's elevation is `offsetM + scaleM · sample`. */
export interface TerrainLayer {
  /** True for the layer that holds the sea outside every file. */
  readonly isSeaMask: boolean;
  /** Includes the apron. */
  readonly geometry: RasterGeometry;
  readonly bounds: Bounds;
  /** Present if `geometry` is not in WGS 84 degrees. */
  readonly lattice: ProjectionLattice | undefined;
  readonly resolutionM: number;
  /** Where the int16 samples start in the shared buffer. */
  readonly byteOffset: number;
  readonly hasVoids: boolean;
  readonly scaleM: number;
  readonly offsetM: number;
}

/** A file that overlaps a tile and is not used in it. */
export type ExcludedFile = {
  readonly path: string;
  readonly cause: string;
  readonly bounds: Bounds;
} & (
  | { readonly kind: 'unreadable' | 'implausible' }
  | { readonly kind: 'conflicting'; readonly conflictingPath: string }
);

export interface TerrainTile {
  readonly id: TileId;
  /** In order of precedence. */
  readonly layers: readonly TerrainLayer[];
  /** Whether a point that no layer covers is at sea level, rather than missing. */
  readonly isSea: boolean;
  readonly excludedFiles: readonly ExcludedFile[];
}

/** The terrain of one request. Posting it to a worker copies no samples. */
export interface TerrainSnapshot {
  readonly buffer: SharedArrayBuffer;
  readonly tiles: readonly TerrainTile[];
}

export function getLayerSamples(
  buffer: SharedArrayBuffer,
  { geometry, byteOffset }: Pick<TerrainLayer, 'geometry' | 'byteOffset'>
): Int16Array {
  const cellCount = geometry.columnCount * geometry.rowCount;
  return new Int16Array(buffer, byteOffset, cellCount);
}

/** The sample that stands for `elevationM`. It may lie outside the range of int16. */
export function convertToSample(
  { scaleM, offsetM }: TerrainLayer,
  elevationM: number
): number {
  return Math.round((elevationM - offsetM) / scaleM);
}

/** The index of the cell nearest to `point`, or undefined if the layer does not reach it. */
export function findNearestCell(
  { geometry, lattice }: TerrainLayer,
  { lat, lon }: GeoPoint
): number | undefined {
  const x = lattice
    ? interpolateLattice(lattice, lattice.eastingsM, lat, lon)
    : lon;
  const y = lattice
    ? interpolateLattice(lattice, lattice.northingsM, lat, lon)
    : lat;
  const column = Math.round((x - geometry.originX) / geometry.stepX);
  const row = Math.round((y - geometry.originY) / geometry.stepY);
  const isInside =
    Math.min(column, row) >= APRON_CELL_COUNT &&
    column < geometry.columnCount - APRON_CELL_COUNT &&
    row < geometry.rowCount - APRON_CELL_COUNT;
  return isInside ? row * geometry.columnCount + column : undefined;
}
