import { createContext, type ReactNode, use, useMemo } from 'react';

import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { useConnection } from '@/features/connection/presentation/connection-store';
import type { Site } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

import { combineOverview, type MarginRaster } from '../domain/combine-sweeps';
import { type CoverageAreas, measureAreas } from '../domain/coverage-areas';
import { isSiteResultCurrent } from '../domain/coverage-result';
import {
  canCombineSites,
  type CoverageView,
  listCoveringSites,
  listViewSites,
  resolveView,
} from '../domain/coverage-view';
import { createHeatKey, type HeatKey } from '../domain/heat-key';
import { listSiteSweeps, type SiteSweep } from '../domain/site-sweeps';
import { useCoverage } from './coverage-store';
import { type DetailState, useDetail } from './use-detail';
import { useSiteColorIndices } from './use-site-colors';
import { useStableList } from './use-stable-list';

export interface SiteOutline extends SiteSweep {
  readonly colorIndex: number;
  readonly isStale: boolean;
}

/** What the map and the legend show. Each array and raster keeps its identity until its content changes. */
export interface CoverageScene {
  readonly view: CoverageView;
  /** Whether the project has enough sites for the other views. */
  readonly canCombine: boolean;
  /** The sites of the view, with or without a result. */
  readonly sites: readonly Site[];
  readonly sweeps: readonly SiteSweep[];
  /** The number of `sweeps` that are stale. */
  readonly staleCount: number;
  readonly overview: readonly MarginRaster[];
  readonly areas: CoverageAreas;
  readonly heatKey: HeatKey;
  /** With or without a result. */
  readonly outlinedSites: readonly Site[];
  readonly outlines: readonly SiteOutline[];
  readonly detailState: DetailState;
}

const SceneContext = createContext<CoverageScene | null>(null);

/** Derives the scene once for all of its users. */
export function CoverageSceneProvider({
  children,
}: {
  readonly children?: ReactNode;
}) {
  const project = useProject((state) => state.project);
  const server = useConnection((state) => state.server);
  const results = useCoverage((state) => state.results);
  const direction = useCoverage((state) => state.direction);
  const outlinedSiteIds = useCoverage((state) => state.outlinedSiteIds);
  const view = resolveView(
    useCoverage((state) => state.view),
    project
  );
  const heatMode = useSettings((state) => state.settings.heatMode);
  const heatPalette = useSettings((state) => state.settings.heatPalette);

  const sites = useMemo(() => listViewSites(view, project), [view, project]);
  const outlinedSites = useMemo(
    () =>
      listCoveringSites(project).filter(({ id }) =>
        outlinedSiteIds.includes(id)
      ),
    [project, outlinedSiteIds]
  );
  const staleSiteIds = useMemo(() => {
    const isStale = (site: Site) =>
      results[site.id] &&
      !isSiteResultCurrent(results[site.id], project, site, server);
    return new Set(
      [...sites, ...outlinedSites].filter(isStale).map(({ id }) => id)
    );
  }, [sites, outlinedSites, results, project, server]);
  const siteColorIndices = useSiteColorIndices(
    view === 'strongest' || outlinedSites.length > 0
  );

  const sweeps = useStableList(
    listSiteSweeps(sites, results, project, direction)
  );
  const staleCount = sweeps.filter(({ siteId }) =>
    staleSiteIds.has(siteId)
  ).length;
  const overview = useMemo(() => combineOverview(sweeps), [sweeps]);
  const areas = useMemo(
    () => measureAreas(overview, sweeps.length),
    [overview, sweeps]
  );
  const colorIndices = useStableList(
    view === 'strongest'
      ? sweeps.map(({ siteId }) => siteColorIndices.get(siteId)!)
      : []
  );
  const heatKey = useMemo(
    () =>
      createHeatKey({
        view,
        heatMode,
        heatPalette,
        sweeps,
        areas,
        colorIndices,
      }),
    [view, heatMode, heatPalette, sweeps, areas, colorIndices]
  );
  const outlines = useStableList(
    listSiteSweeps(outlinedSites, results, project, direction).map((sweep) => ({
      ...sweep,
      colorIndex: siteColorIndices.get(sweep.siteId)!,
      isStale: staleSiteIds.has(sweep.siteId),
    }))
  );
  const detailState = useDetail(sweeps, overview, staleCount > 0);

  // Otherwise each pan, which changes only the state of `useDetail`, would render every user.
  const [scene] = useStableList([
    {
      view,
      canCombine: canCombineSites(project),
      sites,
      sweeps,
      staleCount,
      overview,
      areas,
      heatKey,
      outlinedSites,
      outlines,
      detailState,
    },
  ]);
  return <SceneContext value={scene!}>{children}</SceneContext>;
}

export function useCoverageScene(): CoverageScene {
  const scene = use(SceneContext);
  if (!scene) throw new Error('No CoverageSceneProvider is mounted');
  return scene;
}
