import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/core/stores/create-store-context';
import type { PropagationClient } from '@/features/connection/data/propagation-client';
import { type ConnectionStore } from '@/features/connection/presentation/connection-store';
import { createSitePlan } from '@/features/project/domain/plan';
import { findSite } from '@/features/project/domain/project';
import {
  type ProjectStore,
  useProject,
} from '@/features/project/presentation/project-store';

import { createSweepRequester, type RequestSweep } from '../data/request-sweep';
import {
  type CoverageResult,
  isSiteResultCurrent,
  type ResultsBySiteId,
} from '../domain/coverage-result';
import { type CoverageView, listViewSites } from '../domain/coverage-view';
import type { Direction } from '../domain/direction';
import {
  limitResultSizes,
  type RetainedResults,
  retainResults,
  selectGridSize,
} from '../domain/result-memory';
import {
  createSweepBatch,
  type SweepFailure,
  type SweepProgress,
} from './sweep-batch';

/** Reverses the change that returned it. */
type Restore = () => void;

/** `results` holds each site's last result, which stays while a later sweep runs or fails. */
interface CoverageState extends RetainedResults {
  readonly failures: Readonly<Partial<Record<string, SweepFailure>>>;
  /** Null while no sweep is running. */
  readonly progress: SweepProgress | null;
  readonly view: CoverageView;
  readonly direction: Direction;
  readonly outlinedSiteIds: readonly string[];
  /** The camera frames the coverage whenever this increases. */
  readonly frameRequestCount: number;
  /** Sweeps the sites of the view that are not current, or all of them if every one is. */
  readonly computeCoverage: () => void;
  /** Sweeps those that are not current, if the server is available. */
  readonly computeSites: (siteIds: readonly string[]) => void;
  readonly cancelCoverage: () => void;
  readonly requestSweep: RequestSweep;
  /** A view of all sites also sweeps those that have no result yet. */
  readonly setView: (view: CoverageView) => void;
  readonly setDirection: (direction: Direction) => void;
  readonly toggleOutline: (siteId: string) => void;
  /** Adds results that were computed elsewhere. */
  readonly addResults: (results: ResultsBySiteId) => void;
  /** Shows the results of a project file, in a view that holds them all. */
  readonly showSavedResults: (results: ResultsBySiteId) => void;
  /** Removes the site's result if it is stale. `Restore` brings back the result that it had, stale or not. */
  readonly removeStaleResult: (siteId: string) => Restore;
  readonly clearCoverage: () => Restore;
  /** Cancels the sweeps and drops the results that the project or the server has made obsolete. */
  readonly refreshCoverage: () => void;
}

interface Dependencies {
  readonly client: PropagationClient;
  readonly project: ProjectStore;
  readonly connection: ConnectionStore;
}

export function createCoverageStore({
  client,
  project,
  connection,
}: Dependencies): StoreApi<CoverageState> {
  const requestSweep = createSweepRequester(client);
  const getProject = () => project.getState().project;
  const listSiteIds = (view: CoverageView) =>
    listViewSites(view, getProject()).map(({ id }) => id);

  function getPlan(siteId: string) {
    const site = findSite(getProject(), siteId);
    const { server } = connection.getState();
    return site ? createSitePlan(getProject(), site, server) : null;
  }

  return createStore<CoverageState>()((set, get) => {
    function isOutdated(siteId: string) {
      const site = findSite(getProject(), siteId);
      const { server } = connection.getState();
      const result = get().results[siteId];
      return !site || !isSiteResultCurrent(result, getProject(), site, server);
    }

    const requestFrame = () =>
      set({ frameRequestCount: get().frameRequestCount + 1 });

    function addResults(newResults: ResultsBySiteId) {
      const results = { ...get().results, ...newResults };
      const failures = Object.entries(get().failures).filter(
        ([id]) => !newResults[id]
      );
      set({
        results: limitResultSizes(results, getProject()),
        failures: Object.fromEntries(failures),
      });
    }

    const batch = createSweepBatch({
      requestSweep,
      connection,
      getPlan,
      getGridSize: (siteId) => selectGridSize(getProject(), siteId),
      onProgress: (progress) => set({ progress }),
      onResults: (results) => {
        addResults(results);
        refreshResults();
      },
      onFailure: (siteId, failure) =>
        set({ failures: { ...get().failures, [siteId]: failure } }),
      onComplete: requestFrame,
    });

    function computeSites(siteIds: readonly string[]) {
      const outdatedSiteIds = siteIds.filter(isOutdated);
      if (outdatedSiteIds.length === 0) return;
      const { availability, reportUnavailable } = connection.getState();
      if (availability === 'available') batch.addSites(outdatedSiteIds);
      else reportUnavailable(() => computeSites(siteIds));
    }

    function refreshResults() {
      const retained = retainResults(get(), getProject());
      if (retained !== get()) set({ ...retained, failures: {} });
    }

    return {
      results: {},
      removedResults: {},
      failures: {},
      progress: null,
      view: 'site',
      direction: 'talk-out',
      outlinedSiteIds: [],
      frameRequestCount: 0,
      requestSweep,
      computeSites,
      addResults,
      showSavedResults: (results) => {
        const { activeSiteId } = getProject();
        const hasOtherSites = Object.keys(results).some(
          (id) => id !== activeSiteId
        );
        addResults(results);
        set({ view: hasOtherSites ? 'best' : 'site' });
        requestFrame();
      },
      cancelCoverage: batch.cancelBatch,
      computeCoverage: () => {
        batch.cancelBatch();
        const siteIds = listSiteIds(get().view);
        const outdatedSiteIds = siteIds.filter(isOutdated);
        batch.addSites(outdatedSiteIds.length > 0 ? outdatedSiteIds : siteIds);
      },
      setView: (view) => {
        const hasOtherSites = (view === 'site') !== (get().view === 'site');
        set({ view });
        if (!hasOtherSites) return;
        requestFrame();
        if (view !== 'site')
          computeSites(listSiteIds(view).filter((id) => !get().results[id]));
      },
      setDirection: (direction) => set({ direction }),
      toggleOutline: (siteId) => {
        const { outlinedSiteIds } = get();
        const otherSiteIds = outlinedSiteIds.filter((id) => id !== siteId);
        if (outlinedSiteIds.includes(siteId))
          return set({ outlinedSiteIds: otherSiteIds });
        set({ outlinedSiteIds: [...otherSiteIds, siteId] });
        if (isOutdated(siteId)) computeSites([siteId]);
        else requestFrame();
      },
      removeStaleResult: (siteId) => {
        const { [siteId]: result, ...otherResults } = get().results;
        if (isOutdated(siteId)) set({ results: otherResults });
        return () => result && addResults({ [siteId]: result });
      },
      clearCoverage: () => {
        batch.cancelBatch();
        const { results, view, outlinedSiteIds } = get();
        set({ results: {}, failures: {}, view: 'site', outlinedSiteIds: [] });
        return () => set({ results, view, outlinedSiteIds });
      },
      refreshCoverage: () => {
        batch.cancelObsoleteSweeps();
        refreshResults();
      },
    };
  });
}

export const {
  Provider: CoverageProvider,
  useApi: useCoverageApi,
  useSelector: useCoverage,
} = createStoreContext<CoverageState>('coverage');

export function useIsComputing(): boolean {
  return useCoverage((state) => state.progress !== null);
}

/** The transmitter's last result, which may be stale. */
export function useActiveCoverage(): CoverageResult | null {
  const siteId = useProject((state) => state.project.activeSiteId);
  return useCoverage((state) =>
    siteId === null ? null : (state.results[siteId] ?? null)
  );
}
