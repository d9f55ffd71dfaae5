import {
  computeDistanceM,
  type CoverageRequest,
  type GeoPoint,
  getCellCenter,
} from '@ridgelink/protocol';

import type { Job } from '../concurrency/job';
import { mapConcurrently } from '../concurrency/map-concurrently';
import { computeTxHeightM, LinkBudgetCalculator } from '../link/link-budget';
import {
  describeMissingTerrainAtTransmitter,
  describeMissingTerrainInSweep,
  describeReceiverBelowAllGround,
} from '../messages';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import {
  findGapAtPoint,
  findGapOnPath,
  type TerrainGap,
} from '../terrain/sampling/terrain-gap';
import {
  listTilesAtPoint,
  TerrainSampler,
} from '../terrain/sampling/terrain-sampler';
import type { TileId } from '../terrain/tile';
import { UncomputableError } from '../uncomputable-error';
import type { SectorResult } from './compute-sector';
import type { ComputedArea, SweepArea } from './grid';
import type { Sector } from './plan-sectors';
import type * as tasks from './tasks';

export type SweepJob = Job<typeof tasks>;

export interface Sweep extends ComputedArea {
  /** The cells whose paths cross missing terrain. */
  readonly missingCellIndices: readonly number[];
  readonly missingTileIds: readonly TileId[];
  /** The cause of the nearest missing cell, if it is not an absent file. */
  readonly nearestGap?: TerrainGap;
  /** The lowest ground among the other cells. Infinite if there are none. */
  readonly lowestElevationM: number;
  readonly warnings: readonly string[];
}

/**
 * Computes the level from the transmitter of `request` in each cell of `area`.
 *
 * @throws {UncomputableError} The request's power or frequency cannot be computed, or its transmitter has
 * no terrain or is below the ground.
 */
export async function runSweep(
  request: CoverageRequest,
  area: SweepArea,
  snapshot: TerrainSnapshot,
  job: SweepJob
): Promise<Sweep> {
  // An UncomputableError loses its class between threads, so every check runs on this one first.
  assertRadioComputable(request);
  assertTransmitterOnTerrain(request.transmitter, snapshot);

  const sectors = await job.runTask('planSectors', {
    origin: request.transmitter,
    area,
    minSectorCount: job.concurrency,
  });
  const results = await mapConcurrently(sectors, job.concurrency, (sector) =>
    job.runTask('computeSector', { request, snapshot, grid: area.grid, sector })
  );
  const sweep = combineSectors(area, sectors, results);
  return {
    ...sweep,
    nearestGap: findNearestGap(request.transmitter, sweep, snapshot),
  };
}

function findNearestGap(
  origin: GeoPoint,
  { area, missingCellIndices }: Sweep,
  snapshot: TerrainSnapshot
): TerrainGap | undefined {
  let nearest: { center: GeoPoint; distanceM: number } | undefined;
  for (const cellIndex of missingCellIndices) {
    const center = getCellCenter(area.grid, cellIndex);
    const distanceM = computeDistanceM(origin, center);
    if (!nearest || distanceM < nearest.distanceM)
      nearest = { center, distanceM };
  }
  return nearest && findGapOnPath(snapshot, origin, nearest.center);
}

/** @throws {UncomputableError} The request's power or frequency cannot be computed. */
export function assertRadioComputable(request: CoverageRequest): void {
  new LinkBudgetCalculator(request);
}

/** Whether the receiver is below the ground in every cell that has terrain. */
export function isBelowAllGround({
  lowestElevationM,
  rxDbmByCell,
}: Sweep): boolean {
  return Number.isFinite(lowestElevationM) && rxDbmByCell.every(Number.isNaN);
}

/** The model's warnings, and why cells have no value. */
export function listSweepWarnings(sweep: Sweep): string[] {
  const warnings = [...sweep.warnings];
  if (isBelowAllGround(sweep)) {
    warnings.push(describeReceiverBelowAllGround(sweep.lowestElevationM));
  }
  if (sweep.missingCellIndices.length > 0) {
    warnings.push(
      describeMissingTerrainInSweep(sweep.missingTileIds, sweep.nearestGap)
    );
  }
  return warnings;
}

function assertTransmitterOnTerrain(
  transmitter: CoverageRequest['transmitter'],
  snapshot: TerrainSnapshot
): void {
  const { elevationM } = new TerrainSampler(snapshot).samplePoint(transmitter);
  if (Number.isNaN(elevationM)) {
    throw new UncomputableError(
      describeMissingTerrainAtTransmitter(
        listTilesAtPoint(transmitter),
        findGapAtPoint(snapshot, transmitter)
      ),
      'missing-terrain'
    );
  }
  computeTxHeightM(transmitter, elevationM);
}

function combineSectors(
  area: SweepArea,
  sectors: readonly Sector[],
  results: readonly SectorResult[]
): Sweep {
  const { rowCount, columnCount } = area.grid;
  const rxDbmByCell = new Float64Array(rowCount * columnCount).fill(NaN);
  for (const [sectorIndex, { cellIndices }] of sectors.entries()) {
    const { rxDbms } = results[sectorIndex]!;
    for (let offset = 0; offset < cellIndices.length; offset++) {
      rxDbmByCell[cellIndices[offset]!] = rxDbms[offset]!;
    }
  }
  const warnings = new Set(results.flatMap((result) => [...result.warnings]));
  return {
    area,
    rxDbmByCell,
    missingCellIndices: results.flatMap((result) => result.missingCellIndices),
    missingTileIds: results.flatMap((result) => [...result.missingTileIds]),
    lowestElevationM: Math.min(
      ...results.map((result) => result.lowestElevationM)
    ),
    warnings: [...warnings].sort(),
  };
}
