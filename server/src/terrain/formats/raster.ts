import {
  type Bounds,
  computePointBounds,
  METRES_PER_DEGREE,
  padBounds,
} from '../bounds';
import { unprojectBounds } from './projection';

/** Cell centres at `originX + column·stepX`, `originY + row·stepY`: degrees, or metres if projected. */
export interface RasterGeometry {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly originX: number;
  readonly originY: number;
  readonly stepX: number;
  readonly stepY: number;
}

export type RasterFormat = 'hgt' | 'hgt.gz' | 'zip' | 'geotiff';

/** What the header of an elevation file says. */
export interface RasterSource {
  readonly path: string;
  readonly format: RasterFormat;
  /** The member of a zip archive. */
  readonly entryName?: string;
  readonly geometry: RasterGeometry;
  /** A proj4 definition, absent for longitude and latitude. */
  readonly projection?: string;
}

/** Every `stride`-th cell of a rectangle. The counts are those after decimation. */
export interface RasterWindow {
  readonly firstColumn: number;
  readonly firstRow: number;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly stride: number;
}

/** Metres above sea level in row-major order. A void is NaN or a value that no ground has. */
export type RasterElevations = Int16Array | Float32Array;

/** The north-south cell size, which unlike the east-west size does not depend on latitude. */
export function getResolutionM(source: RasterSource): number {
  const metresPerUnit = source.projection ? 1 : METRES_PER_DEGREE;
  return Math.abs(source.geometry.stepY) * metresPerUnit;
}

/** The box around the cell centres plus `paddingCells` on each side, in degrees. Longitudes may pass ±180. */
export function computeSourceBounds(
  source: RasterSource,
  paddingCells = 0
): Bounds {
  const { columnCount, rowCount, originX, originY, stepX, stepY } =
    source.geometry;
  const bounds = padBounds(
    computePointBounds(
      [originX, originX + (columnCount - 1) * stepX],
      [originY, originY + (rowCount - 1) * stepY]
    ),
    paddingCells * Math.abs(stepY),
    paddingCells * Math.abs(stepX)
  );
  return source.projection
    ? unprojectBounds(source.projection, bounds)
    : bounds;
}
