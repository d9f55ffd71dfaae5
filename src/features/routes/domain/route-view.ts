import { shallow } from 'zustand/vanilla/shallow';

import {
  computeThresholdDbm,
  createReception,
  type Direction,
} from '@/features/coverage/domain/direction';
import type { PropagationServer } from '@/features/project/domain/plan';
import {
  findSite,
  type Project,
  type Route,
} from '@/features/project/domain/project';

import { analyzeRoute, type RouteAnalysis } from './route-analysis';
import { buildRoutePath, type RoutePath } from './route-path';
import {
  createRouteRequest,
  isSameRequest,
  type RouteRefusal,
  type RouteRequest,
  type RouteSource,
} from './route-request';
import type { RouteSample } from './route-samples';
import type { SiteBudget } from './site-budget';

export interface RouteResult {
  readonly request: RouteRequest;
  readonly samples: readonly RouteSample[];
  /** In the order of `request.sites`. */
  readonly budgets: readonly SiteBudget[];
}

/** What is known of a route that has been opened. */
export interface RouteView {
  readonly path: RoutePath;
  readonly source: RouteSource;
  /** What the project would request now. Null when there is a `refusal`. */
  readonly request: RouteRequest | null;
  readonly refusal: RouteRefusal | null;
  /** The last complete result, which may be stale. */
  readonly result: RouteResult | null;
  /** Of `result`, with `thresholdsDbm`. */
  readonly analysis: RouteAnalysis | null;
  readonly thresholdsDbm: readonly number[];
}

export interface ViewContext {
  readonly project: Project;
  readonly server: PropagationServer | null;
  readonly direction: Direction;
}

/** It has no request until `updateRouteView`. */
export function createRouteView(route: Route): RouteView {
  return {
    path: buildRoutePath(route.segments),
    source: { type: 'transmitter' },
    request: null,
    refusal: null,
    result: null,
    analysis: null,
    thresholdsDbm: [],
  };
}

export function isViewCurrent({ result, request }: RouteView): boolean {
  return result !== null && isSameRequest(result.request, request);
}

/** Derives the request and the analysis. Those that are unchanged, and an unchanged view, keep their identity. */
export function updateRouteView(
  view: RouteView,
  context: ViewContext,
  result = view.result
): RouteView {
  const { project, server } = context;
  const outcome = createRouteRequest(project, view.path, view.source, server);
  const request = outcome.unwrapOr(null);
  const thresholdsDbm = result ? listThresholdsDbm(result, context) : [];
  const isAnalysisCurrent =
    result === view.result && shallow(thresholdsDbm, view.thresholdsDbm);

  const updatedView = {
    ...view,
    result,
    request: isSameRequest(request, view.request) ? view.request : request,
    refusal: outcome.isErr() ? outcome.error : null,
    ...(!isAnalysisCurrent && {
      thresholdsDbm,
      analysis: result && analyzeResult(result, thresholdsDbm),
    }),
  };
  return shallow(updatedView, view) ? view : updatedView;
}

/** Path loss is reciprocal, so a direction only moves each site's threshold, as it does in a sweep. */
function listThresholdsDbm(
  { request }: RouteResult,
  { project, direction }: ViewContext
): number[] {
  return request.sites.map(({ site, plan }) =>
    computeThresholdDbm(
      createReception(
        { plan },
        project,
        findSite(project, site.id) ?? site,
        direction
      )
    )
  );
}

function analyzeResult(
  { samples, budgets }: RouteResult,
  thresholdsDbm: readonly number[]
): RouteAnalysis {
  return analyzeRoute(
    samples,
    budgets.map(({ rxDbm }, index) => ({
      rxDbm,
      thresholdDbm: thresholdsDbm[index]!,
    }))
  );
}
