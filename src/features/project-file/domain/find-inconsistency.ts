import type { Message, TextKey } from '@/core/i18n/translate';
import { MAX_PROJECT_OBSTACLE_COUNT } from '@/features/project/domain/obstacle';
import { canTransmit } from '@/features/project/domain/parameters';
import {
  countFreeSiteSlots,
  findActiveSite,
  getOpenProject,
  MAX_SITE_COUNT,
  type Project,
} from '@/features/project/domain/project';
import {
  computeRouteLengthM,
  countFreeRouteSlots,
  MAX_ROUTE_COUNT,
  MAX_ROUTE_LENGTH_M,
} from '@/features/project/domain/route';

import type { ProjectFile } from './project-file';
import type { SavedResults } from './saved-results';

function hasDuplicateIds(items: readonly { readonly id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size < items.length;
}

function findProjectInconsistency(project: Project): TextKey | null {
  const { sites, routes, obstacles } = project;
  if ([sites, routes, obstacles].some(hasDuplicateIds))
    return 'projectFileDuplicateId';
  if (
    countFreeSiteSlots(project) < 0 ||
    countFreeRouteSlots(project) < 0 ||
    obstacles.length > MAX_PROJECT_OBSTACLE_COUNT
  )
    return 'projectFileOverLimit';
  if (sites.filter(({ name }) => name === null).length > 1)
    return 'projectFileUnnamedSites';
  if (
    routes.some(
      ({ segments }) => computeRouteLengthM(segments) > MAX_ROUTE_LENGTH_M
    )
  )
    return 'projectFileLongRoute';
  const activeSite = findActiveSite(project);
  if (activeSite && !canTransmit(activeSite.station))
    return 'projectFileTransmitterWithoutPower';
  return null;
}

function hasDanglingResult(
  { sites }: Project,
  { sweeps, links }: SavedResults
): boolean {
  const canSweep = (siteIndex: number) => {
    const site = sites[siteIndex];
    return site !== undefined && canTransmit(site.station);
  };
  const isInNetwork = (siteIndex: number) => sites[siteIndex]?.isVisible;
  return (
    sweeps.some(({ siteIndex }) => !canSweep(siteIndex)) ||
    (links?.budgets ?? []).some(
      ({ transmitterIndex, receiverIndex }) =>
        !isInNetwork(transmitterIndex) || !isInNetwork(receiverIndex)
    )
  );
}

/** Why a file whose values are each valid is still not one that the app could have written. */
export function findInconsistency(file: ProjectFile): Message | null {
  if (hasDuplicateIds(file.projects)) return { key: 'projectFileDuplicateId' };
  const openProject = getOpenProject(file);
  if (openProject.id !== file.openProjectId)
    return { key: 'projectFileInvalid', values: { path: 'openProjectId' } };

  for (const project of file.projects) {
    const key = findProjectInconsistency(project);
    const values = {
      siteLimit: MAX_SITE_COUNT,
      routeLimit: MAX_ROUTE_COUNT,
      obstacleLimit: MAX_PROJECT_OBSTACLE_COUNT,
    };
    if (key) return { key, values };
  }
  return file.results && hasDanglingResult(openProject, file.results)
    ? { key: 'projectFileDanglingResult' }
    : null;
}
