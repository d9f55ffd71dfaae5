import { type GeoPoint, roundToDecimals } from '@ridgelink/protocol';

import type { Disc } from '../coverage/grid';
import { describeMissingTerrainInSearch } from '../messages';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { TerrainSampler } from '../terrain/sampling/terrain-sampler';
import { listTilesInDisc } from '../terrain/tile';
import { UncomputableError } from '../uncomputable-error';
import type { SearchJob } from './search-context';

/** The most candidates that a search returns. */
export const CANDIDATE_COUNT = 6;

/** @throws {UncomputableError} No part of `disc` has terrain. */
export async function listSummits(
  { center, rangeM }: Disc,
  snapshot: TerrainSnapshot,
  job: SearchJob
): Promise<GeoPoint[]> {
  const disc = { center: { lat: center.lat, lon: center.lon }, rangeM };
  const summits = await job.runTask('listBlockSummits', { disc, snapshot });
  if (summits.length === 0) {
    const tileIds = listTilesInDisc(center, rangeM).map(({ id }) => id);
    throw new UncomputableError(describeMissingTerrainInSearch(tileIds));
  }
  return summits;
}

export function locateCandidate(
  { lat, lon }: GeoPoint,
  snapshot: TerrainSnapshot
) {
  const { elevationM } = new TerrainSampler(snapshot).samplePoint({ lat, lon });
  return { lat, lon, groundElevationM: roundToDecimals(elevationM, 2) };
}
