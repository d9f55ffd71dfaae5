import type {
  CoverageRequest,
  GeoPoint,
  SiteSearchRequest,
} from '@ridgelink/protocol';

import { mapInBatches } from '../concurrency/map-concurrently';
import { createDiscArea, type Disc } from '../coverage/grid';
import { listSweepWarnings, runSweep } from '../coverage/sweep';
import { assertNoPoleInDisc } from '../coverage/sweep-terrain';
import { aimReceiverAlongRay } from '../link/antenna-term';
import { SEARCH_BELOW_GROUND } from '../messages';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { UncomputableError } from '../uncomputable-error';
import { CANDIDATE_COUNT, listSummits, locateCandidate } from './candidates';
import { moveTransmitter } from './covered-area';
import { computeSeparationM, selectDistinctHills } from './distinct-hills';
import {
  type SearchContext,
  type SearchJob,
  type SearchResult,
  withDiscTerrain,
} from './search-context';

/**
 * Each round sweeps the survivors of the one before on a finer grid, and costs about one default sweep.
 * The best on each of `hillCount` hills survive it, and `runnerUpCount` of the others.
 */
const ROUNDS = [
  { gridSize: 12, hillCount: 16, runnerUpCount: 32 },
  { gridSize: 32, hillCount: 9, runnerUpCount: 5 },
  { gridSize: 64, hillCount: CANDIDATE_COUNT, runnerUpCount: 0 },
  { gridSize: 112, hillCount: CANDIDATE_COUNT, runnerUpCount: 0 },
] as const;

/** Keeps each task to tens of milliseconds. */
const CELLS_PER_BATCH = 4096;

interface MeasuredPosition extends GeoPoint {
  readonly coveredAreaM2: number;
}

/** Finds the summits from which a sweep covers the most area. */
export function searchByArea(
  { targets, coverageRangeM, ...searchRequest }: SiteSearchRequest,
  context: SearchContext
): Promise<SearchResult> {
  const { job, defaultGridSize } = context;
  const { transmitter } = searchRequest;
  const disc = { center: transmitter, rangeM: transmitter.rangeM };
  const rangeM = coverageRangeM ?? transmitter.rangeM;
  const request = aimReceiverAlongRay({
    ...searchRequest,
    transmitter: { ...transmitter, rangeM },
  });
  const pathDisc = { center: transmitter, rangeM: disc.rangeM + rangeM };
  assertNoPoleInDisc(pathDisc);

  return withDiscTerrain([pathDisc], context, async (snapshot) => {
    const winners = await selectSummits(request, disc, snapshot, job);
    const [best] = winners;
    if (!best) throw new UncomputableError(SEARCH_BELOW_GROUND);
    const area = createDiscArea(best, rangeM, defaultGridSize);
    const sweep = await runSweep(
      moveTransmitter(request, best),
      area,
      snapshot,
      job
    );
    const candidates = winners.map((winner) => ({
      ...locateCandidate(winner, snapshot),
      marginDb: null,
      marginsDb: [],
      coveredAreaM2: Math.round(winner.coveredAreaM2),
    }));
    return { candidates, map: sweep, warnings: listSweepWarnings(sweep) };
  });
}

/** Best first. */
async function selectSummits(
  request: CoverageRequest,
  disc: Disc,
  snapshot: TerrainSnapshot,
  job: SearchJob
): Promise<MeasuredPosition[]> {
  const separationM = computeSeparationM(disc.rangeM);
  const summits = await listSummits(disc, snapshot, job);
  let survivors = summits.map((summit) => ({ ...summit, coveredAreaM2: 0 }));
  for (const { gridSize, hillCount, runnerUpCount } of ROUNDS) {
    const areasM2 = await mapInBatches(
      survivors,
      Math.ceil(CELLS_PER_BATCH / gridSize ** 2),
      job.concurrency,
      (positions) =>
        job.runTask('measureCoveredAreas', {
          request,
          snapshot,
          positions,
          gridSize,
        })
    );
    const ranked = survivors
      .map((survivor, index) => ({
        ...survivor,
        coveredAreaM2: areasM2[index]!,
      }))
      .filter(({ coveredAreaM2 }) => !Number.isNaN(coveredAreaM2))
      .sort((a, b) => b.coveredAreaM2 - a.coveredAreaM2);
    const hills = selectDistinctHills(ranked, hillCount, separationM, snapshot);
    const others = ranked.filter((position) => !hills.includes(position));
    survivors = [...hills, ...others.slice(0, runnerUpCount)];
  }
  return survivors;
}
