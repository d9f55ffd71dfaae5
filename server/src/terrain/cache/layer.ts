import { type Bounds, METRES_PER_DEGREE } from '../bounds';
import type { ProjectionLattice } from '../formats/projection-lattice';
import type { RasterGeometry } from '../formats/raster';
import type { TileId } from '../tile';

export const ARC_SECOND_M = METRES_PER_DEGREE / 3600;

export const VOID_SAMPLE = -32768;

/**
 * A layer repeats its outermost cells this many times on each side. The first repetition closes the
 * one-cell gap between adjacent files; the second lets interpolation read neighbours without clamping.
 */
export const APRON_CELL_COUNT = 2;

/** The decoded part of one file in one tile. A cell's elevation is `offsetM + scaleM · sample`. */
export interface TerrainLayer {
  /** Includes the apron. */
  readonly geometry: RasterGeometry;
  readonly bounds: Bounds;
  /** Present if `geometry` is in metres. */
  readonly lattice: ProjectionLattice | undefined;
  readonly resolutionM: number;
  /** Where the int16 samples start in the shared buffer. */
  readonly byteOffset: number;
  readonly hasVoids: boolean;
  readonly scaleM: number;
  readonly offsetM: number;
}

export interface TerrainTile {
  readonly id: TileId;
  /** In order of precedence. */
  readonly layers: readonly TerrainLayer[];
  /** Whether a point that no layer covers is at sea level, rather than missing. */
  readonly isSea: boolean;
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
