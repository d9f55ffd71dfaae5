import type { GeoPoint, NumberRange } from '@ridgelink/protocol';

import { type Bounds, padBounds } from '../bounds';
import { getReliefRangeM } from './relief';
import { listTowns } from './towns';

/** Reaches about 30 km, which takes in the low ground of a canyon or a fjord. */
const RELIEF_RADIUS_CELLS = 3;
const TOWN_RADIUS_DEG = 0.2;

/** The lowest and highest known ground in the region around a point. */
export type RegionalRangeFinder = (point: GeoPoint) => NumberRange;

/** For points in `bounds`. The towns supply the valleys, islands and coastal hills that the relief lacks. */
export function createRegionalRangeFinder(bounds: Bounds): RegionalRangeFinder {
  const townElevationsM = listTowns(padBounds(bounds, TOWN_RADIUS_DEG)).map(
    ({ elevationM }) => elevationM
  );
  const lowestTownM = Math.min(...townElevationsM);
  const highestTownM = Math.max(...townElevationsM);
  return (point) => {
    const { min, max } = getReliefRangeM(point, RELIEF_RADIUS_CELLS);
    return {
      min: Math.min(min, lowestTownM),
      max: Math.max(max, highestTownM),
    };
  };
}
