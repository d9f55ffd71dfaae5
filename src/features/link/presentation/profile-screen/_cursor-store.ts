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
  readonly index: number;
  /** The mast that is being dragged, and how far it stands above its budgeted height. */
  readonly mastDrag: { readonly end: LinkEnd; readonly riseM: number } | null;
}

/** What changes on every frame of a drag. The chart's drawing does not subscribe to it. */
export type CursorStore = StoreApi<CursorState>;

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
  return createStore<CursorState>(() => ({ index, mastDrag: null }));
}

/** The point under the cursor, with the ray where a dragged mast holds it. */
export function useCursorPoint(
  cursor: CursorStore,
  analysis: PathAnalysis
): { point: PathPoint; curvatureLiftM: number } {
  const { index, mastDrag } = useStore(cursor);
  const budgetedPoint = getPathPoint(analysis, index);
  return {
    point: mastDrag
      ? raisePoint(analysis, budgetedPoint, mastDrag.end, mastDrag.riseM)
      : budgetedPoint,
    curvatureLiftM: computeCurvatureLiftM(analysis, budgetedPoint),
  };
}
