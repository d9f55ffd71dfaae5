import { computeCircleBounds } from '@/core/map/circle';
import type { GeoBounds } from '@/core/services/map-view';
import type { Project, Site } from '@/features/project/domain/project';

import { mergeBounds, unwrapBounds } from './bounds';
import type { Sweep } from './combine-sweeps';
import type { CoverageResult, ResultsBySiteId } from './coverage-result';
import { createReception, type Direction } from './direction';

/** A site's result, as it is read in one direction. */
export interface SiteSweep extends Sweep {
  readonly siteId: string;
  readonly result: CoverageResult;
}

/** One for each of `sites` that has a result. */
export function listSiteSweeps(
  sites: readonly Site[],
  results: ResultsBySiteId,
  project: Project,
  direction: Direction
): SiteSweep[] {
  return sites.flatMap((site) => {
    const result = results[site.id];
    if (!result) return [];
    const reception = createReception(result, project, site, direction);
    return { siteId: site.id, result, grid: result.grid, ...reception };
  });
}

/** The bounds of each site's range ring: the one that is drawn, or else the one that a sweep would give. */
export function computeSiteBounds(
  sites: readonly Site[],
  results: ResultsBySiteId
): GeoBounds | null {
  const [first, ...others] = sites.map(({ id, position, rangeM }) =>
    computeCircleBounds(
      results[id]?.plan.transmitterPosition ?? position,
      results[id]?.rangeRingM ?? rangeM
    )
  );
  if (!first) return null;
  return others.reduce(
    (merged, bounds) =>
      mergeBounds(merged, unwrapBounds(bounds, first.southWest.lon)),
    first
  );
}
