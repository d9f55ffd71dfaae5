import { createHash, randomUUID } from 'node:crypto';

import {
  type CoverageRequest,
  selectSupportedOptions,
} from '@ridgelink/protocol';

import { forEachConcurrently } from '../concurrency/for-each-concurrently';
import { Mutex } from '../concurrency/mutex';
import { computeTxHeightM, LinkBudgetCalculator } from '../link/link-budget';
import {
  describeMissingTerrainInRange,
  describePoleInRange,
  describeTooMuchTerrainInRange,
} from '../messages';
import { METRES_PER_DEGREE } from '../terrain/bounds';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import {
  listTilesAtPoint,
  ProfileSampler,
} from '../terrain/sampling/profile-sampler';
import type { TerrainStore } from '../terrain/terrain-store';
import { listTilesInDisc, type TileAtDistance } from '../terrain/tile';
import { UncomputableError } from '../uncomputable-error';
import type { WorkerPool } from '../workers/worker-pool';
import type { CellsResult } from './compute-cells';
import { type ComputedGrid, createGrid, splitIntoSectors } from './grid';

/** Small enough that an abort or another request's tile decode waits only tens of milliseconds. */
const CELLS_PER_TASK = 2048;

interface SweepResult extends ComputedGrid {
  readonly sectors: readonly CellsResult[];
}

/** Runs one sweep at a time on all workers, so that the first request finishes first. */
export class CoverageService {
  readonly #terrain: TerrainStore;
  readonly #workers: WorkerPool;
  readonly #gridSize: number;
  readonly #sectors: readonly Uint32Array[];
  readonly #mutex = new Mutex();

  constructor(terrain: TerrainStore, workers: WorkerPool, gridSize: number) {
    this.#terrain = terrain;
    this.#workers = workers;
    this.#gridSize = gridSize;
    this.#sectors = splitIntoSectors(
      gridSize,
      Math.min(CELLS_PER_TASK, Math.ceil(gridSize ** 2 / workers.workerCount))
    );
  }

  /** Returns the response as JSON text, which the workers write to keep the main thread free. */
  async computeCoverage(
    request: CoverageRequest,
    signal: AbortSignal
  ): Promise<string> {
    const { transmitter } = request;
    // An UncomputableError loses its class between threads, so every check runs on this one first.
    new LinkBudgetCalculator(request);
    assertNoPoleInRange(transmitter);

    const tiles = listTilesInDisc(transmitter, transmitter.rangeM);
    await this.#terrain.downloadTiles(
      tiles.map(({ id }) => id),
      signal
    );
    return this.#mutex.runExclusive(signal, async () => {
      const sweep = await this.#sweepTiles(request, tiles, signal);
      return this.#serializeResponse(request, sweep);
    });
  }

  async #sweepTiles(
    request: CoverageRequest,
    tiles: readonly TileAtDistance[],
    signal: AbortSignal
  ): Promise<SweepResult> {
    const terrain = this.#terrain;
    // With a tile missing, the smaller disc is still swept: a void or a file's edge may be nearer.
    const absentTiles = tiles.filter(({ id }) => terrain.isTileMissing(id));
    const rangeM = absentTiles[0]?.distanceM ?? request.transmitter.rangeM;
    const absentTileIds = absentTiles.map(({ id }) => id);
    if (rangeM < 1) {
      throw new UncomputableError(
        describeMissingTerrainInRange(absentTileIds, 0)
      );
    }

    const tileIds = tiles
      .filter(({ distanceM }) => distanceM < rangeM)
      .map(({ id }) => id);
    const overflowTile = tiles[terrain.findCacheOverflowIndex(tileIds)];
    if (overflowTile) {
      throw new UncomputableError(
        describeTooMuchTerrainInRange(overflowTile.distanceM)
      );
    }

    const sweep = await terrain.withSnapshot(tileIds, signal, (snapshot) =>
      this.#sweepDisc(request, snapshot, rangeM, signal)
    );
    const missingTileIds = [
      ...sweep.sectors.flatMap((sector) => [...sector.missingTileIds]),
      ...absentTileIds,
    ];
    if (missingTileIds.length > 0) {
      const availableRangeM = Math.min(
        rangeM,
        ...sweep.sectors.map((sector) => sector.availableRangeM)
      );
      throw new UncomputableError(
        describeMissingTerrainInRange(missingTileIds, availableRangeM)
      );
    }
    return sweep;
  }

  async #sweepDisc(
    request: CoverageRequest,
    snapshot: TerrainSnapshot,
    rangeM: number,
    signal: AbortSignal
  ): Promise<SweepResult> {
    assertTransmitterAboveGround(request.transmitter, snapshot);
    const grid = createGrid(request.transmitter, rangeM, this.#gridSize);
    const rxDbmByCell = new Float64Array(grid.size ** 2);
    const sectors: CellsResult[] = [];
    await forEachConcurrently(
      this.#sectors,
      this.#workers.workerCount,
      async (cellIndices) => {
        signal.throwIfAborted();
        const sector = await this.#workers.runTask('computeCells', {
          request,
          snapshot,
          grid,
          cellIndices,
        });
        cellIndices.forEach((cellIndex, index) => {
          rxDbmByCell[cellIndex] = sector.rxDbms[index]!;
        });
        sectors.push(sector);
      }
    );
    return { grid, rxDbmByCell, sectors };
  }

  async #serializeResponse(
    request: CoverageRequest,
    { grid, rxDbmByCell, sectors }: SweepResult
  ): Promise<string> {
    const { sensitivityDbm } = request.receiver;
    const [outlineJson, cellsJson] = await Promise.all([
      this.#workers.runTask('serializeOutline', {
        grid,
        rxDbmByCell,
        sensitivityDbm,
      }),
      this.#workers.runTask('serializeCells', { grid, rxDbmByCell }),
    ]);
    const warnings = new Set(sectors.flatMap((sector) => [...sector.warnings]));
    const summaryJson = JSON.stringify({
      id: randomUUID(),
      requestHash: hashRequest(request),
      computedAt: new Date().toISOString(),
      rangeRingM: grid.rangeM,
      cellSizeDeg: grid.cellSizeDeg,
      warnings: [...warnings].sort(),
    });
    return `${summaryJson.slice(0, -1)},"outline":${outlineJson},"gridCells":${cellsJson}}`;
  }
}

function assertNoPoleInRange({ lat, rangeM }: CoverageRequest['transmitter']) {
  const poleDistanceM = (90 - Math.abs(lat)) * METRES_PER_DEGREE;
  if (rangeM >= poleDistanceM) {
    throw new UncomputableError(describePoleInRange(poleDistanceM));
  }
}

function assertTransmitterAboveGround(
  transmitter: CoverageRequest['transmitter'],
  snapshot: TerrainSnapshot
): void {
  const { originElevationM } = new ProfileSampler(snapshot, transmitter);
  if (Number.isNaN(originElevationM)) {
    throw new UncomputableError(
      describeMissingTerrainInRange(listTilesAtPoint(transmitter), 0)
    );
  }
  computeTxHeightM(transmitter, originElevationM);
}

/** Equal for requests that differ only in key order, unknown fields or explicit defaults. */
function hashRequest({ transmitter, receiver, model }: CoverageRequest) {
  const options = selectSupportedOptions(model);
  return createHash('sha256')
    .update(JSON.stringify([transmitter, receiver, model.model, options]))
    .digest('hex');
}
