import type { Message } from '@/core/i18n/translate';
import type { LengthSystem } from '@/core/units/length';
import { createUniqueName } from '@/features/project/domain/names';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import {
  countFreeSiteSlots,
  createNewSiteSetup,
  createProject,
  createSite,
  listSiteNames,
  MAX_SITE_COUNT,
  type Project,
  type Site,
  type SiteSetup,
} from '@/features/project/domain/project';
import {
  combineActions,
  type ProjectAction,
} from '@/features/project/domain/project-actions';
import type { Radio } from '@/features/project/domain/radio';
import {
  countFreeRouteSlots,
  createRoute,
  findRouteProblem,
  MAX_ROUTE_COUNT,
} from '@/features/project/domain/route';
import { addRoutes } from '@/features/project/domain/route-actions';
import { addSite } from '@/features/project/domain/site-actions';

import { abbreviateText } from './clean-text';
import type {
  ImportedHeight,
  ImportedSite,
  ImportResult,
} from './import-result';

export type ImportedItems = Pick<ImportResult, 'sites' | 'routes'>;

/** Moves each route that a project cannot hold to the skipped items. */
export function skipUnusableRoutes(
  result: ImportResult,
  system: LengthSystem
): ImportResult {
  const causes = result.routes.map(({ segments }) =>
    findRouteProblem(segments, system)
  );
  const skippedRoutes = result.routes.flatMap(({ name }, index) => {
    const cause = causes[index];
    const label: Message = {
      key: 'importItemNamed',
      values: { name: abbreviateText(name) },
    };
    return cause ? { label, cause } : [];
  });
  return {
    ...result,
    routes: result.routes.filter((_, index) => causes[index] === null),
    skipped: [...result.skipped, ...skippedRoutes],
  };
}

/** Whether `project` has a site of this name at this position, as when a list is imported again. */
export function isKnownSite(
  { name, position }: Pick<Site, 'name' | 'position'>,
  project: Project
): boolean {
  const { lat, lon } = normalizePosition(position);
  return project.sites.some(
    (site) =>
      site.name === name &&
      site.position.lat === lat &&
      site.position.lon === lon
  );
}

export function removeKnownSites(
  { sites, routes }: ImportedItems,
  project: Project
): ImportedItems {
  return { sites: sites.filter((site) => !isKnownSite(site, project)), routes };
}

/** The file's height, or else that of a new site. */
export function resolveHeight(
  { height }: ImportedSite,
  project: Project
): ImportedHeight {
  if (height) return height;
  const { heightM, heightRef } = createNewSiteSetup(project).station;
  return { heightM, reference: heightRef };
}

function createSetup(
  site: ImportedSite,
  project: Project,
  radio: Radio | null
): SiteSetup {
  const setup = createNewSiteSetup(project);
  const { heightM, reference: heightRef } = resolveHeight(site, project);
  return {
    ...setup,
    station: { ...setup.station, ...radio, heightM, heightRef },
  };
}

/** Each site takes the values of `template`'s transmitter, with `radio` if that is not null. */
export function addImportedItems(
  { sites, routes }: ImportedItems,
  template: Project,
  radio: Radio | null
): ProjectAction {
  const addImportedSite =
    (site: ImportedSite): ProjectAction =>
    (project) =>
      addSite(
        createSite(
          createUniqueName(site.name, listSiteNames(project)),
          normalizePosition(site.position),
          createSetup(site, template, radio)
        )
      )(project);
  return combineActions(
    ...sites.map(addImportedSite),
    addRoutes(routes.map(({ name, segments }) => createRoute(name, segments)))
  );
}

/** Why `project` cannot take all of the items, or null if it can. */
export function findRoomProblem(
  { sites, routes }: ImportedItems,
  project: Project
): Message | null {
  const siteRoom = countFreeSiteSlots(project);
  if (sites.length > siteRoom)
    return {
      key: 'importSiteRoom',
      values: { room: siteRoom, limit: MAX_SITE_COUNT },
    };
  const routeRoom = countFreeRouteSlots(project);
  if (routes.length > routeRoom)
    return {
      key: 'importRouteRoom',
      values: { room: routeRoom, limit: MAX_ROUTE_COUNT },
    };
  return null;
}

/** How many empty projects hold the items. */
export function countNeededProjects({ sites, routes }: ImportedItems): number {
  return Math.ceil(
    Math.max(sites.length / MAX_SITE_COUNT, routes.length / MAX_ROUTE_COUNT)
  );
}

/** As many projects as hold the items, with the frequency, model and mobile station of `template`. */
export function createImportedProjects(
  name: string,
  items: ImportedItems,
  template: Project,
  radio: Radio | null
): Project[] {
  const { propagation, mobile } = template;
  return Array.from({ length: countNeededProjects(items) }, (_, index) => {
    const sliceItems = <Item>(all: readonly Item[], count: number) =>
      all.slice(index * count, (index + 1) * count);
    const share = {
      sites: sliceItems(items.sites, MAX_SITE_COUNT),
      routes: sliceItems(items.routes, MAX_ROUTE_COUNT),
    };
    const project = { ...createProject(name), propagation, mobile };
    return addImportedItems(share, template, radio)(project);
  });
}
