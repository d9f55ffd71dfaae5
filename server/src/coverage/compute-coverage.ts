import { createHash, randomUUID } from 'node:crypto';

import {
  createRasterGrid,
  selectSupportedOptions,
  type SweepRequest,
} from '@ridgelink/protocol';

import { aimReceiverAlongRay } from '../link/antenna-term';
import {
  describeReceiverBelowAllGround,
  describeTooMuchTerrainInRange,
} from '../messages';
import type { TerrainStore } from '../terrain/terrain-store';
import { UncomputableError } from '../uncomputable-error';
import { createDiscArea, type SweepArea } from './grid';
import { joinJson } from './join-json';
import {
  assertRadioComputable,
  isBelowAllGround,
  listSweepWarnings,
  runSweep,
  type Sweep,
  type SweepJob,
} from './sweep';
import { assertNoPoleInDisc, listTilesInSweep } from './sweep-terrain';

export interface CoverageContext {
  readonly terrain: TerrainStore;
  readonly job: SweepJob;
  readonly defaultGridSize: number;
}

/** Returns the `/coverage` response as JSON, which the workers write to keep the main thread free. */
export async function computeCoverage(
  request: SweepRequest,
  { terrain, job, defaultGridSize }: CoverageContext
): Promise<Buffer> {
  const { transmitter } = request;
  assertRadioComputable(request);
  assertNoPoleInDisc({ center: transmitter, rangeM: transmitter.rangeM });
  const area = createArea(request, request.gridSize ?? defaultGridSize);

  const tiles = listTilesInSweep(area);
  const tileIds = tiles.map(({ id }) => id);
  await terrain.downloadTiles(tileIds, job.signal);
  const overflowTile = tiles[terrain.findCacheOverflowIndex(tileIds)];
  if (overflowTile) {
    throw new UncomputableError(
      describeTooMuchTerrainInRange(overflowTile.distanceM)
    );
  }

  const sweep = await terrain.withSnapshot(tileIds, job.signal, (snapshot) =>
    runSweep(aimReceiverAlongRay(request), area, snapshot, job)
  );
  // A window may lie wholly on high ground, although the range does not.
  if (!request.bounds && isBelowAllGround(sweep)) {
    throw new UncomputableError(
      describeReceiverBelowAllGround(sweep.lowestElevationM)
    );
  }
  return serializeResponse(request, sweep, job);
}

function createArea(
  { transmitter: { lat, lon, rangeM }, bounds }: SweepRequest,
  gridSize: number
): SweepArea {
  const center = { lat, lon };
  return bounds
    ? { center, rangeM, grid: createRasterGrid(bounds, gridSize) }
    : createDiscArea(center, rangeM, gridSize);
}

async function serializeResponse(
  request: SweepRequest,
  sweep: Sweep,
  job: SweepJob
): Promise<Buffer> {
  const { area, rxDbmByCell, missingCellIndices } = sweep;
  const { sensitivityDbm } = request.receiver;
  const isRaster = request.format === 'raster';
  const [outline, cells, missingTerrain] = await Promise.all([
    job.runTask('serializeOutline', { area, rxDbmByCell, sensitivityDbm }),
    job.runTask(isRaster ? 'serializeRaster' : 'serializeCells', {
      area,
      rxDbmByCell,
    }),
    missingCellIndices.length > 0
      ? job.runTask('serializeMissingTerrain', { area, missingCellIndices })
      : undefined,
  ]);
  const summary = {
    id: randomUUID(),
    requestHash: hashRequest(request),
    computedAt: new Date().toISOString(),
    rangeRingM: area.rangeM,
    cellSizeDeg: area.grid.cellSizeDeg,
    warnings: listSweepWarnings(sweep),
  };
  const cellsField = isRaster ? 'raster' : 'gridCells';
  return joinJson(summary, { outline, missingTerrain, [cellsField]: cells });
}

/** Equal for requests that differ only in key order, unknown fields, null fields or default model options. */
function hashRequest(request: SweepRequest): string {
  const { model } = request;
  const json = JSON.stringify(
    { ...request, model: [model.model, selectSupportedOptions(model)] },
    (_, value: unknown) => value ?? undefined
  );
  return createHash('sha256').update(json).digest('hex');
}
