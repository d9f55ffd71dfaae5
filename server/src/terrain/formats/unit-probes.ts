// Reads a few of a file's values where the elevation is known, without decoding the whole file.

import { isElevationPlausible } from '../world/relief';
import { listTowns, matchesTown } from '../world/towns';
import { createProjector, createUnprojector } from './projection';
import { computeSourceBounds, type RasterSource } from './raster';
import { readRasterElevations } from './read-rows';

const PROBES_PER_SIDE = 5;
const MAX_TOWN_COUNT = 12;

export interface UnitProbe {
  readonly value: number;
  /** Whether the ground at the probe can be at `elevationM`. */
  readonly isPlausible: (elevationM: number) => boolean;
}

export async function readTownProbes(
  source: RasterSource
): Promise<UnitProbe[]> {
  const { columnCount, rowCount, originX, originY, stepX, stepY } =
    source.geometry;
  const project = createProjector(source.projection);
  const towns = listTowns(computeSourceBounds(source));
  const townStride = Math.ceil(towns.length / MAX_TOWN_COUNT);
  const probes: UnitProbe[] = [];
  for (const town of towns.filter((_, index) => index % townStride === 0)) {
    const [x, y] = project(town);
    const column = Math.round((x - originX) / stepX);
    const row = Math.round((y - originY) / stepY);
    if (Math.min(column, row) < 0 || column >= columnCount || row >= rowCount)
      continue;
    const [value] = await readRasterElevations(source, {
      firstColumn: column,
      firstRow: row,
      columnCount: 1,
      rowCount: 1,
      stride: 1,
    });
    probes.push({
      value: value!,
      isPlausible: (elevationM) => matchesTown(town, elevationM),
    });
  }
  return probes;
}

/** A sparse grid over the file. */
export async function readReliefProbes(
  source: RasterSource
): Promise<UnitProbe[]> {
  const { geometry } = source;
  const stride = Math.ceil(
    Math.min(geometry.columnCount, geometry.rowCount) / PROBES_PER_SIDE
  );
  const first = Math.floor((stride - 1) / 2);
  const columnCount = Math.ceil((geometry.columnCount - first) / stride);
  const rowCount = Math.ceil((geometry.rowCount - first) / stride);
  const values = await readRasterElevations(source, {
    firstColumn: first,
    firstRow: first,
    columnCount,
    rowCount,
    stride,
  });
  const unproject = createUnprojector(source.projection);
  return Array.from(values, (value, index) => {
    const point = unproject(
      geometry.originX +
        (first + (index % columnCount) * stride) * geometry.stepX,
      geometry.originY +
        (first + Math.floor(index / columnCount) * stride) * geometry.stepY
    );
    return {
      value,
      isPlausible: (elevationM) => isElevationPlausible(point, elevationM),
    };
  });
}
