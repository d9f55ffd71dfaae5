import {
  computeDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@ridgelink/protocol';

import { type Bounds, computePointBounds, padBounds } from '../bounds';
import { createUnprojector, unprojectBounds } from './projection';

/** Cell centres at `originX + column·stepX`, `originY + row·stepY`: degrees, or the coordinates of the file's projection. */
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
  /** A proj4 definition with its datum shift. Absent for WGS 84 longitude and latitude. */
  readonly projection?: string;
  readonly crsName: string;
  /** The size of a cell on the ground, at the center of the file. */
  readonly cellWidthM: number;
  readonly cellHeightM: number;
  readonly encoding: ValueEncoding;
}

/** An elevation is `(value · scale + offset) · unitM` metres. */
export interface ValueEncoding {
  /** NaN if the file has none. */
  readonly noData: number;
  readonly scale: number;
  readonly offset: number;
  readonly unitM: number;
  /** Whether the band or the format names the unit, which shows that the values are elevations. */
  readonly hasBandUnit: boolean;
}

/** Every `stride`-th cell of a rectangle. The counts are those after decimation. */
export interface RasterWindow {
  readonly firstColumn: number;
  readonly firstRow: number;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly stride: number;
}

/** Metres above sea level. A void is NaN or a value that no ground has. */
export type RasterElevations = Float32Array;

/** Receives consecutive cells of a window's row, from `column`. `elevationsM` is valid only during the call. */
export type RowConsumer = (
  elevationsM: RasterElevations,
  row: number,
  column: number
) => void;

/** No ground lies outside this range, so it also masks no-data values that a file does not declare. */
export const MIN_ELEVATION_M = -480;
export const MAX_ELEVATION_M = 9000;

export function isGround(elevationM: number): boolean {
  return elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M;
}

export function computeCenter(
  geometry: RasterGeometry
): [x: number, y: number] {
  const { columnCount, rowCount, originX, originY, stepX, stepY } = geometry;
  return [
    originX + ((columnCount - 1) / 2) * stepX,
    originY + ((rowCount - 1) / 2) * stepY,
  ];
}

export function measureCellSize(
  geometry: RasterGeometry,
  projection?: string
): Pick<RasterSource, 'cellWidthM' | 'cellHeightM'> {
  const { stepX, stepY } = geometry;
  const [x, y] = computeCenter(geometry);
  if (!projection) {
    return {
      cellWidthM:
        Math.abs(stepX) * METERS_PER_DEGREE * Math.cos(y * RADIANS_PER_DEGREE),
      cellHeightM: Math.abs(stepY) * METERS_PER_DEGREE,
    };
  }
  const unproject = createUnprojector(projection);
  return {
    cellWidthM: computeDistanceM(unproject(x, y), unproject(x + stepX, y)),
    cellHeightM: computeDistanceM(unproject(x, y), unproject(x, y + stepY)),
  };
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
