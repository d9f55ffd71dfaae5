import type { GeoPoint, SiteSearchRequest } from '@ridgelink/protocol';

import { mapConcurrently } from '../concurrency/map-concurrently';
import { createDiscArea, type SweepArea } from '../coverage/grid';
import { assertNoPoleInDisc, encloseDisc } from '../coverage/sweep-terrain';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { TerrainSampler } from '../terrain/sampling/terrain-sampler';
import { CANDIDATE_COUNT, listSummits, locateCandidate } from './candidates';
import { estimateMargins, isTargetTooFar } from './estimate-margins';
import {
  countNodes,
  createLattice,
  createPosition,
  forEachNode,
  getTerrainStepDeg,
  type Lattice,
} from './lattice';
import { PositionSearch } from './position-search';
import {
  type SearchContext,
  type SearchJob,
  type SearchResult,
  withDiscTerrain,
} from './search-context';

/** A sweep on this grid takes less than half the time of a default one, which leaves the rest for links. */
const GRID_SIZE = 144;

/** A disc with no more terrain samples is searched exhaustively, which takes about as many links as a climb. */
const MAX_EXHAUSTIVE_NODE_COUNT = 2500;

/** Finds the positions that reach the most target groups with the best margin. */
export function searchByTargets(
  request: SiteSearchRequest,
  context: SearchContext
): Promise<SearchResult> {
  const { transmitter, targets } = request;
  assertNoPoleInDisc({ center: transmitter, rangeM: transmitter.rangeM });
  const area = createDiscArea(transmitter, transmitter.rangeM, GRID_SIZE);
  const pathDiscs = targets
    .filter((target) => !isTargetTooFar(target, area))
    .map((target) => encloseDisc(area, target));
  return withDiscTerrain([area, ...pathDiscs], context, (snapshot) =>
    searchArea(request, area, snapshot, context.job)
  );
}

async function searchArea(
  request: SiteSearchRequest,
  area: SweepArea,
  snapshot: TerrainSnapshot,
  job: SearchJob
): Promise<SearchResult> {
  // A narrow summit can lie between the cells of the sweeps, so summits are tried in any case.
  const summits = await listSummits(area, snapshot, job);
  const { marginsDbByGroup, warnings } = await estimateMargins(
    request,
    area,
    snapshot,
    job
  );
  const lattice = createLattice(area, getTerrainStepDeg(snapshot));
  const starts =
    countNodes(area, lattice) <= MAX_EXHAUSTIVE_NODE_COUNT
      ? listNodes(area, lattice, snapshot)
      : await job.runTask('listStartPositions', {
          grid: area.grid,
          lattice,
          marginsDbByGroup,
        });

  const search = new PositionSearch({ request, area, lattice, snapshot, job });
  await search.visitPositions([...starts, ...summits]);
  await search.climb();
  const positions = await search.selectCandidates(CANDIDATE_COUNT);

  const summaries = await mapConcurrently(
    positions,
    job.concurrency,
    (position) =>
      job.runTask('summarizePosition', { request, snapshot, position })
  );
  const candidates = summaries.map((summary, index) => ({
    ...locateCandidate(positions[index]!, snapshot),
    marginDb: summary.marginDb,
    marginsDb: summary.marginsDb,
    talkBackMarginsDb: summary.talkBackMarginsDb,
    limit: summary.limit,
    unreachedTargetIndices: summary.unreachedTargetIndices,
  }));
  return {
    candidates,
    map: {
      area,
      rxDbmByCell: combineGroups(
        marginsDbByGroup,
        request.receiver.sensitivityDbm
      ),
    },
    warnings: [...new Set(summaries[0]?.warnings), ...warnings],
  };
}

function listNodes(
  area: SweepArea,
  lattice: Lattice,
  snapshot: TerrainSnapshot
): GeoPoint[] {
  const nodes: GeoPoint[] = [];
  forEachNode(new TerrainSampler(snapshot), area, lattice, (lat, lon) =>
    nodes.push(createPosition(lat, lon))
  );
  return nodes;
}

/** The level in each cell that has the worst margin of all groups, or NaN if one of them has no link. */
function combineGroups(
  marginsDbByGroup: readonly Float32Array[],
  sensitivityDbm: number
): Float64Array {
  return Float64Array.from(marginsDbByGroup[0]!, (_, cellIndex) => {
    let worstMarginDb = Infinity;
    for (const marginsDb of marginsDbByGroup) {
      worstMarginDb = Math.min(worstMarginDb, marginsDb[cellIndex]!);
    }
    return Number.isFinite(worstMarginDb)
      ? sensitivityDbm + worstMarginDb
      : NaN;
  });
}
