import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { Failure } from '@/core/errors/failure';
import type { GeoBounds } from '@/core/services/map-view';
import { durationsMs } from '@/core/theme/tokens';
import { useIsServerAvailable } from '@/features/connection/presentation/connection-store';

import {
  requestWindowGrids,
  type WindowGrids,
} from '../data/request-window-grids';
import { combineSweeps, type MarginRaster } from '../domain/combine-sweeps';
import type { CoverageResult } from '../domain/coverage-result';
import type { Detail } from '../domain/coverage-shapes';
import {
  type DetailWindow,
  isWindowSufficient,
  planDetailWindow,
  refinesLayout,
} from '../domain/detail-window';
import type { SiteSweep } from '../domain/site-sweeps';
import { useCoverage, useIsComputing } from './coverage-store';
import { useStableList } from './use-stable-list';

interface LoadedWindow extends WindowGrids {
  /** The results that it refines. */
  readonly results: readonly CoverageResult[];
  readonly window: DetailWindow;
  /** False if the server failed, or could not be asked. */
  readonly isFinal: boolean;
}

export interface DetailState {
  readonly detail: Detail | null;
  /** Whether the server swept the window, so that its outline no longer fits there. */
  readonly isSwept: boolean;
  readonly gridsByResult: WindowGrids['gridsByResult'] | undefined;
  readonly isLoading: boolean;
  readonly failure: Failure | null;
  /** Takes the visible bounds when the camera rests, and null when it moves. */
  readonly setRestingBounds: (bounds: GeoBounds | null) => void;
}

/** Refines the heat map where the camera rests. What is drawn stays until its replacement is ready. */
export function useDetail(
  sweeps: readonly SiteSweep[],
  overview: readonly MarginRaster[],
  isStale: boolean
): DetailState {
  const requestSweep = useCoverage((state) => state.requestSweep);
  const isComputing = useIsComputing();
  const isAvailable = useIsServerAvailable();
  // A result from a project file has no server that could refine it.
  const hasSavedResult = sweeps.some(({ result }) => result.savedAt);
  const canRequest = isAvailable && !isStale && !isComputing && !hasSavedResult;
  const results = useStableList(sweeps.map(({ result }) => result));
  const [restingBounds, setRestingBounds] = useState<GeoBounds | null>(null);
  const [isLoading, setIsLoading] = useState(false);
  const [lastLoaded, setLastLoaded] = useState<LoadedWindow | null>(null);
  const loaded = lastLoaded?.results === results ? lastLoaded : null;

  const loadWindow = useEffectEvent(
    async (bounds: GeoBounds, signal: AbortSignal) => {
      const window = planDetailWindow(bounds, overview);
      if (!window) return setLastLoaded(null);
      const isLoaded =
        loaded &&
        (loaded.isFinal || !canRequest) &&
        isWindowSufficient(loaded.window, window, bounds);
      if (isLoaded) return;

      setIsLoading(true);
      const grids = await requestWindowGrids(
        requestSweep,
        canRequest ? results : [],
        window,
        signal
      );
      if (signal.aborted) return;
      setIsLoading(false);
      setLastLoaded({
        ...grids,
        results,
        window,
        isFinal: canRequest && !grids.failure,
      });
    }
  );

  useEffect(() => {
    if (!restingBounds) return;
    const controller = new AbortController();
    const timer = setTimeout(
      () => loadWindow(restingBounds, controller.signal),
      durationsMs.cameraRest
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
      setIsLoading(false);
    };
  }, [restingBounds, results, canRequest]);

  const detail = useMemo(
    () => loaded && createDetail(loaded, sweeps, overview),
    [loaded, sweeps, overview]
  );
  return useMemo(
    () => ({
      detail,
      isSwept: !!loaded?.gridsByResult.size,
      gridsByResult: loaded?.gridsByResult,
      isLoading,
      failure: loaded?.failure ?? null,
      setRestingBounds,
    }),
    [detail, loaded, isLoading]
  );
}

/** A sweep without a grid for the window contributes its own, which is often finer than the overview of many. */
function createDetail(
  { window, gridsByResult }: LoadedWindow,
  sweeps: readonly SiteSweep[],
  overview: readonly MarginRaster[]
): Detail {
  const { bounds, layout } = window;
  const hasFinerData = gridsByResult.size > 0 || sweeps.length > 1;
  if (
    !hasFinerData ||
    !overview.some((raster) => refinesLayout(window, raster))
  )
    return { bounds, rasters: overview };
  const windowSweeps = sweeps.map((sweep) => ({
    ...sweep,
    grid: gridsByResult.get(sweep.result) ?? sweep.grid,
  }));
  return { bounds, rasters: [combineSweeps(windowSweeps, layout)] };
}
