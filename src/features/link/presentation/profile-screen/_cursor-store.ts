import { createStore, type StoreApi, useStore } from 'zustand';

import {
  findNearestIndex,
  getPathPoint,
  type PathAnalysis,
  type PathPoint,
} from '../../domain/path-analysis';

/** The cursor's sample index during a drag. Only the cursor and the readout subscribe to it. */
export type CursorStore = StoreApi<{ readonly index: number }>;

/** Starts at `lastIndex`, else at the worst obstruction, the least Fresnel clearance or mid-path. */
export function createCursorStore(
  analysis: PathAnalysis,
  lastIndex: number | null
): CursorStore {
  const criticalPoint =
    analysis.worstObstruction ?? analysis.leastFresnelClearance?.point;
  const index =
    lastIndex ??
    findNearestIndex(
      analysis,
      criticalPoint?.distanceM ?? analysis.distanceM / 2
    );
  return createStore(() => ({ index }));
}

export function useCursorPoint(
  cursor: CursorStore,
  analysis: PathAnalysis
): PathPoint {
  return getPathPoint(analysis, useStore(cursor).index);
}
