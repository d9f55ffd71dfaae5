import {
  computeMarginDb,
  type CoverageRequest,
  type GeoPoint,
} from '@ridgelink/protocol';

import { computeSector } from '../coverage/compute-sector';
import { computeCellSizeM, createDiscArea } from '../coverage/grid';
import { planSectors } from '../coverage/plan-sectors';
import { ModelCache } from '../link/model-cache';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { catchUncomputable, UncomputableError } from '../uncomputable-error';

export interface CoveredAreasTask {
  readonly request: CoverageRequest;
  readonly snapshot: TerrainSnapshot;
  readonly positions: readonly GeoPoint[];
  readonly gridSize: number;
}

export function moveTransmitter(
  request: CoverageRequest,
  { lat, lon }: GeoPoint
): CoverageRequest {
  return { ...request, transmitter: { ...request.transmitter, lat, lon } };
}

/** The area in m² that the transmitter covers from each position, or NaN where it is below the ground. */
export function measureCoveredAreas({
  request,
  snapshot,
  positions,
  gridSize,
}: CoveredAreasTask): number[] {
  const cache = new ModelCache();
  return positions.map((position) => {
    const areaM2 = catchUncomputable(() =>
      measureCoveredAreaM2(
        moveTransmitter(request, position),
        snapshot,
        gridSize,
        cache
      )
    );
    return areaM2 instanceof UncomputableError ? NaN : areaM2;
  });
}

function measureCoveredAreaM2(
  request: CoverageRequest,
  snapshot: TerrainSnapshot,
  gridSize: number,
  cache: ModelCache
): number {
  const { transmitter, receiver } = request;
  const area = createDiscArea(transmitter, transmitter.rangeM, gridSize);
  const { grid } = area;
  let coveredCellCount = 0;
  for (const sector of planSectors({
    origin: transmitter,
    area,
    minSectorCount: 1,
  })) {
    for (const rxDbm of computeSector(
      { request, snapshot, grid, sector },
      cache
    ).rxDbms) {
      if (computeMarginDb(rxDbm, receiver.sensitivityDbm) >= 0)
        coveredCellCount++;
    }
  }
  return coveredCellCount * computeCellSizeM(grid) ** 2;
}
