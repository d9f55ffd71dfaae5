import {
  type HighPointRequest,
  type HighPointResponse,
  roundToDecimals,
} from '@ridgelink/protocol';

import { describeMissingTerrainInSearch } from '../messages';
import {
  listTilesAtPoint,
  TerrainSampler,
} from '../terrain/sampling/terrain-sampler';
import { UncomputableError } from '../uncomputable-error';
import { type SearchContext, withDiscTerrain } from './search-context';

/** Returns the `/high-point` response as JSON text. */
export function computeHighPoint(
  { lat, lon, radiusM }: HighPointRequest,
  context: SearchContext
): Promise<string> {
  const disc = { center: { lat, lon }, rangeM: radiusM };
  return withDiscTerrain([disc], context, async (snapshot) => {
    const terrain = new TerrainSampler(snapshot);
    const startElevationM = terrain.samplePoint(disc.center).elevationM;
    if (Number.isNaN(startElevationM)) {
      throw new UncomputableError(
        describeMissingTerrainInSearch(listTilesAtPoint(disc.center))
      );
    }
    const point = await context.job.runTask('findHighPoint', {
      disc,
      snapshot,
    });
    const response: HighPointResponse = {
      ...point,
      groundElevationM: roundToDecimals(
        terrain.samplePoint(point).elevationM,
        2
      ),
      startElevationM: roundToDecimals(startElevationM, 2),
    };
    return JSON.stringify(response);
  });
}
