import type { Project } from '@/features/project/domain/project';

import type { CoverageResult, ResultsBySiteId } from './coverage-result';
import { resampleRaster } from './raster';

/** The cells that all results but the transmitter's may hold together: 16 MB. */
const MAX_TOTAL_CELL_COUNT = 2_000_000;
/** Up to this many sites, every sweep has the server's own grid size. */
const MAX_FULL_SIZE_SITE_COUNT = 30;

/** The rows and columns of a site's share of the memory. */
function computeGridSizeLimit(project: Project): number {
  return Math.floor(Math.sqrt(MAX_TOTAL_CELL_COUNT / project.sites.length));
}

/** The `gridSize` to request for a site, or undefined for the server's default. */
export function selectGridSize(
  project: Project,
  siteId: string
): number | undefined {
  const isFullSize =
    siteId === project.activeSiteId ||
    project.sites.length <= MAX_FULL_SIZE_SITE_COUNT;
  return isFullSize ? undefined : computeGridSizeLimit(project);
}

/** Resamples each result, apart from the transmitter's, that exceeds its share of the memory. */
export function limitResultSizes(
  results: ResultsBySiteId,
  project: Project
): ResultsBySiteId {
  const size = computeGridSizeLimit(project);
  const limitResult = (result: CoverageResult): CoverageResult =>
    result.grid.rxDbm.length > size * size
      ? { ...result, grid: resampleRaster(result.grid, size), outline: null }
      : result;
  return Object.fromEntries(
    Object.entries(results).map(([siteId, result]) => [
      siteId,
      result && siteId !== project.activeSiteId ? limitResult(result) : result,
    ])
  );
}

export interface RetainedResults {
  /** Those of the open project's sites. */
  readonly results: ResultsBySiteId;
  /** Those that the latest removal took away, so that Undo can restore them. */
  readonly removedResults: ResultsBySiteId;
}

/** Drops the results of sites that are no longer in `project`. Returns `retained` itself if nothing changes. */
export function retainResults(
  retained: RetainedResults,
  project: Project
): RetainedResults {
  const siteIds = new Set(project.sites.map(({ id }) => id));
  const filterResults = (results: ResultsBySiteId, isInProject: boolean) =>
    Object.entries(results).filter(([id]) => siteIds.has(id) === isInProject);
  const removed = filterResults(retained.results, false);
  const restored = filterResults(retained.removedResults, true);
  if (removed.length === 0 && restored.length === 0) return retained;
  return {
    results: Object.fromEntries([
      ...restored,
      ...filterResults(retained.results, true),
    ]),
    removedResults: Object.fromEntries(removed),
  };
}
