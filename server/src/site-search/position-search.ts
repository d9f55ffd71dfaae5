import {
  computeDistanceM,
  type GeoPoint,
  METERS_PER_DEGREE,
  type SiteSearchRequest,
} from '@ridgelink/protocol';

import { mapConcurrently, mapInBatches } from '../concurrency/map-concurrently';
import { computeCellSizeM, type SweepArea } from '../coverage/grid';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { computeSeparationM, selectDistinctHills } from './distinct-hills';
import { findNode, formatPosition, type Lattice } from './lattice';
import {
  compareByRank,
  hasLink,
  listExplorationOrders,
  type Score,
} from './score';
import type { SearchJob } from './search-context';

/** Keeps each task to tens of milliseconds. */
const LINKS_PER_BATCH = 400;

/** Each round of a climb tries the neighbours of this many best positions, and of the best on this many hills. */
const CLIMBING_POSITION_COUNT = 24;
const CLIMBING_HILL_COUNT = 8;

const MAX_FINE_ROUND_COUNT = 6;
const MAX_SPIKE_ROUND_COUNT = 12;

const NEIGHBOR_OFFSETS = [
  [-1, -1],
  [-1, 0],
  [-1, 1],
  [0, -1],
  [0, 1],
  [1, -1],
  [1, 0],
  [1, 1],
] as const;

type ScoredPosition = GeoPoint & Score;

export interface PositionSearchParts {
  readonly request: SiteSearchRequest;
  readonly area: SweepArea;
  readonly lattice: Lattice;
  readonly snapshot: TerrainSnapshot;
  readonly job: SearchJob;
}

/** The positions in a disc that have been scored with real links, and the steps that add more. */
export class PositionSearch {
  readonly #parts: PositionSearchParts;
  readonly #visitedKeys = new Set<string>();
  readonly #positions: ScoredPosition[] = [];

  constructor(parts: PositionSearchParts) {
    this.#parts = parts;
  }

  /** Scores those of `positions` that are new and in the disc, and returns their number. */
  async visitPositions(positions: readonly GeoPoint[]): Promise<number> {
    const { request, area, snapshot, job } = this.#parts;
    const newPositions: GeoPoint[] = [];
    for (const position of positions) {
      const key = formatPosition(position);
      if (this.#visitedKeys.has(key)) continue;
      this.#visitedKeys.add(key);
      if (computeDistanceM(area.center, position) <= area.rangeM)
        newPositions.push(position);
    }
    const scores = await mapInBatches(
      newPositions,
      Math.ceil(LINKS_PER_BATCH / request.targets.length),
      job.concurrency,
      (positions) =>
        job.runTask('scorePositions', { request, snapshot, positions })
    );
    newPositions.forEach((position, index) =>
      this.#positions.push({ ...position, ...scores[index]! })
    );
    return newPositions.length;
  }

  /** Moves the best positions toward better ones, in strides that halve from half a cell down to one node. */
  async climb(): Promise<void> {
    const { area, lattice } = this.#parts;
    const nodesPerCell =
      computeCellSizeM(area.grid) / (lattice.latStepDeg * METERS_PER_DEGREE);
    for (
      let stride = Math.ceil(nodesPerCell / 2);
      stride > 1;
      stride = Math.ceil(stride / 2)
    ) {
      await this.#visitNeighbors(stride);
    }
    for (let round = 0; round < MAX_FINE_ROUND_COUNT; round++) {
      if ((await this.#visitNeighbors(1)) === 0) return;
    }
  }

  /** The best position on each of up to `maxCount` hills, best first, leaving out spikes of the model. */
  async selectCandidates(maxCount: number): Promise<GeoPoint[]> {
    const { request, snapshot, job } = this.#parts;
    const ranked = this.#positions.filter(hasLink).sort(compareByRank);
    const isSpikeByPosition = new Map<GeoPoint, boolean>();

    for (let round = 0; round < MAX_SPIKE_ROUND_COUNT; round++) {
      const remaining = ranked.filter(
        (position) => !isSpikeByPosition.get(position)
      );
      const untested = this.#selectHills(remaining, maxCount).filter(
        (position) => !isSpikeByPosition.has(position)
      );
      if (untested.length === 0) break;
      await mapConcurrently(untested, job.concurrency, async (position) =>
        isSpikeByPosition.set(
          position,
          await job.runTask('detectSpike', { request, snapshot, position })
        )
      );
    }
    const confirmed = ranked.filter(
      (position) => isSpikeByPosition.get(position) === false
    );
    return this.#selectHills(confirmed, maxCount).map(({ lat, lon }) => ({
      lat,
      lon,
    }));
  }

  #visitNeighbors(stride: number): Promise<number> {
    const leaders = listExplorationOrders(this.#positions).flatMap((order) => [
      ...order.slice(0, CLIMBING_POSITION_COUNT),
      ...this.#selectHills(order, CLIMBING_HILL_COUNT),
    ]);
    return this.visitPositions(
      leaders.flatMap((leader) =>
        NEIGHBOR_OFFSETS.map(([rowOffset, columnOffset]) =>
          findNode(
            this.#parts.lattice,
            leader,
            rowOffset * stride,
            columnOffset * stride
          )
        )
      )
    );
  }

  #selectHills(
    ranked: readonly ScoredPosition[],
    maxCount: number
  ): ScoredPosition[] {
    const { area, snapshot } = this.#parts;
    return selectDistinctHills(
      ranked,
      maxCount,
      computeSeparationM(area.rangeM),
      snapshot
    );
  }
}
