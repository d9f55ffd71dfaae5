import { createStore, type StoreApi, useStore } from 'zustand';

import {
  computeCurvatureLiftM,
  findNearestIndex,
  getPathPoint,
  type LinkEnd,
  type PathAnalysis,
  type PathPoint,
  raisePoint,
} from '../../domain/path-analysis';

interface CursorState {
  /** From the transmitter. The cursor is shown at the nearest sample. */
  readonly distanceM: number;
  /** The mast that is being dragged, and how far it stands above its budgeted height. */
  readonly mastDrag: { readonly end: LinkEnd; readonly riseM: number } | null;
}

/** What changes on every frame of a drag. The chart's drawing does not subscribe to it. */
export type CursorStore = StoreApi<CursorState>;

/** Starts at `lastDistanceM`, else at the worst obstruction, the least Fresnel clearance or mid-path. */
export function createCursorStore(
  analysis: PathAnalysis,
  lastDistanceM: number | null
): CursorStore {
  const criticalPoint =
    analysis.worstObstruction ?? analysis.leastFresnelClearance?.point;
  const distanceM =
    lastDistanceM ?? criticalPoint?.distanceM ?? analysis.distanceM / 2;
  return createStore<CursorState>(() => ({ distanceM, mastDrag: null }));
}

export function useCursorIndex(
  cursor: CursorStore,
  analysis: PathAnalysis
): number {
  return useStore(cursor, ({ distanceM }) =>
    findNearestIndex(analysis, distanceM)
  );
}

/** The point under the cursor, with the ray where a dragged mast holds it. */
export function useCursorPoint(
  cursor: CursorStore,
  analysis: PathAnalysis
): { point: PathPoint; curvatureLiftM: number } {
  const mastDrag = useStore(cursor, (state) => state.mastDrag);
  const budgetedPoint = getPathPoint(
    analysis,
    useCursorIndex(cursor, analysis)
  );
  return {
    point: mastDrag
      ? raisePoint(analysis, budgetedPoint, mastDrag.end, mastDrag.riseM)
      : budgetedPoint,
    curvatureLiftM: computeCurvatureLiftM(analysis, budgetedPoint),
  };
}
