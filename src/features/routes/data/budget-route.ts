import { err, ok, type Result } from 'neverthrow';

import type { Failure } from '@/core/errors/failure';
import { budgetLinkBatch } from '@/features/connection/data/budget-link-batch';
import type { PropagationClient } from '@/features/connection/data/propagation-client';

import type { RoutePath } from '../domain/route-path';
import type { RouteRequest } from '../domain/route-request';
import { sampleRoute } from '../domain/route-samples';
import type { RouteResult } from '../domain/route-view';
import {
  createRouteBatch,
  createSiteBudget,
  type SiteBudget,
} from '../domain/site-budget';

/** The last budget along one route, by site ID. */
export type BudgetCache = Map<string, SiteBudget>;

interface BudgetOptions {
  /** Gains each site that completes, also before a failure or an abort. */
  readonly cache: BudgetCache;
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

/** Requests only the sites that have no current budget in `cache`. */
export async function budgetRoute(
  client: PropagationClient,
  path: RoutePath,
  request: RouteRequest,
  { cache, signal, onProgress }: BudgetOptions
): Promise<Result<RouteResult, Failure>> {
  const samples = sampleRoute(path, request.spacingM);
  const pendingSites = request.sites.filter(
    ({ site, key }) => cache.get(site.id)?.key !== key
  );
  const batch = createRouteBatch(pendingSites, samples);
  const { results, failure } = await budgetLinkBatch(client, batch, {
    signal,
    onProgress: (doneCount) => onProgress(doneCount / batch.pairs.length),
  });

  pendingSites.forEach(({ site, key }, index) => {
    const start = index * samples.length;
    const budget = createSiteBudget(
      key,
      results.slice(start, start + samples.length)
    );
    if (budget) cache.set(site.id, budget);
  });
  if (failure) return err(failure);
  const budgets = request.sites.map(({ site }) => cache.get(site.id)!);
  return ok({ request, samples, budgets });
}
