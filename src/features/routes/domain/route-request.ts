import { err, ok, type Result } from 'neverthrow';

import { canTransmit } from '@/features/project/domain/parameters';
import {
  createSitePlan,
  hasCapability,
  type Plan,
  type PropagationServer,
} from '@/features/project/domain/plan';
import { createPlanKey } from '@/features/project/domain/plan-request';
import {
  DEFAULT_SITE_SETUP,
  type Project,
  type Site,
} from '@/features/project/domain/project';
import { MAX_ROUTE_LENGTH_M } from '@/features/project/domain/route';

import type { RoutePath } from './route-path';
import { selectSpacingM } from './route-samples';

/** Which sites serve a route. */
export type RouteSource =
  | { readonly type: 'transmitter' | 'all' }
  | { readonly type: 'site'; readonly siteId: string };

export interface SiteRequest {
  readonly site: Site;
  readonly plan: Plan;
  /** Equal for requests along one route that have the same result. */
  readonly key: string;
}

export interface RouteRequest {
  readonly spacingM: number;
  /** Never empty. */
  readonly sites: readonly SiteRequest[];
}

export type RouteRefusal =
  'invalid-length' | 'no-site' | 'too-many-links' | 'no-server';

export function listServingSites(project: Project): Site[] {
  return project.sites.filter(
    ({ isVisible, station }) => isVisible && canTransmit(station)
  );
}

/** A site that no longer serves falls back to the transmitter, and that to all sites. */
export function resolveSource(project: Project, source: RouteSource): Site[] {
  const sites = listServingSites(project);
  if (source.type === 'all') return sites;
  const site =
    sites.find(({ id }) => source.type === 'site' && id === source.siteId) ??
    sites.find(({ id }) => id === project.activeSiteId);
  return site ? [site] : sites;
}

export function createRouteRequest(
  project: Project,
  path: RoutePath,
  source: RouteSource,
  server: PropagationServer | null
): Result<RouteRequest, RouteRefusal> {
  if (path.lengthM === 0 || path.lengthM > MAX_ROUTE_LENGTH_M)
    return err('invalid-length');
  const sites = resolveSource(project, source);
  if (sites.length === 0) return err('no-site');
  if (!server) return err('no-server');
  const isBatched = hasCapability(server, 'links');
  const spacingM = selectSpacingM(path, sites.length, isBatched);
  if (spacingM === null) return err('too-many-links');

  return ok({
    spacingM,
    sites: sites.flatMap((site) => {
      // The sweep range does not affect a link, so its change must not change the key.
      const { rangeM } = DEFAULT_SITE_SETUP;
      const plan = createSitePlan(project, { ...site, rangeM }, server);
      return plan
        ? { site, plan, key: `${spacingM} ${createPlanKey(plan)}` }
        : [];
    }),
  });
}

export function isSameRequest(
  request: RouteRequest | null | undefined,
  otherRequest: RouteRequest | null | undefined
): boolean {
  if (!request || !otherRequest) return !request && !otherRequest;
  return (
    request.sites.length === otherRequest.sites.length &&
    request.sites.every(({ site, key }, index) => {
      const other = otherRequest.sites[index]!;
      return site.id === other.site.id && key === other.key;
    })
  );
}
