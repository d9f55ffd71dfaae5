import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  type GeoPoint,
  METERS_PER_DEGREE,
  type RasterGrid,
} from '@ridgelink/protocol';

import { describePoleInRange } from '../messages';
import { listTilesInDisc, type TileAtDistance } from '../terrain/tile';
import { UncomputableError } from '../uncomputable-error';
import type { Disc, SweepArea } from './grid';

export function assertNoPoleInDisc({ center, rangeM }: Disc): void {
  const poleDistanceM = (90 - Math.abs(center.lat)) * METERS_PER_DEGREE;
  if (rangeM >= poleDistanceM) {
    throw new UncomputableError(describePoleInRange(poleDistanceM));
  }
}

/** The tiles that paths from the centre of `area` to its cells may cross, nearest first. */
export function listTilesInSweep(area: SweepArea): TileAtDistance[] {
  const tiles = listTilesInDisc(area.center, area.rangeM);
  const pathDisc = encloseDisc(encloseGrid(area.grid), area.center);
  if (pathDisc.rangeM >= area.rangeM) return tiles;
  const pathTileIds = new Set(
    listTilesInDisc(pathDisc.center, pathDisc.rangeM).map(({ id }) => id)
  );
  return tiles.filter(({ id }) => pathTileIds.has(id));
}

/** A disc around `disc` and `point`. It is convex, so it holds every path between the two. */
export function encloseDisc(disc: Disc, point: GeoPoint): Disc {
  const excessM = computeDistanceM(disc.center, point) - disc.rangeM;
  if (excessM <= 0) return disc;
  const bearingDeg = computeBearingDeg(disc.center, point);
  return {
    center: computeDestination(disc.center, bearingDeg, excessM / 2),
    // The extra metre keeps `point` off the rim.
    rangeM: disc.rangeM + excessM / 2 + 1,
  };
}

function encloseGrid(grid: RasterGrid): Disc {
  const { south, west, cellSizeDeg, rowCount, columnCount } = grid;
  const north = south + rowCount * cellSizeDeg.lat;
  const center = {
    lat: (south + north) / 2,
    lon: west + (columnCount * cellSizeDeg.lon) / 2,
  };
  const rangeM = Math.max(
    computeDistanceM(center, { lat: south, lon: west }),
    computeDistanceM(center, { lat: north, lon: west })
  );
  return { center, rangeM };
}
