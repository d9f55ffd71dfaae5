import { canTransmit } from '@/features/project/domain/parameters';
import {
  findActiveSite,
  type Project,
  type Site,
} from '@/features/project/domain/project';

/** The transmitter alone, or all sites by best margin, by strongest site or by their number. */
export const COVERAGE_VIEWS = ['site', 'best', 'strongest', 'overlap'] as const;
export type CoverageView = (typeof COVERAGE_VIEWS)[number];

/** The sites whose coverage is combined. */
export function listCoveringSites(project: Project): Site[] {
  return project.sites.filter(
    ({ isVisible, station }) => isVisible && canTransmit(station)
  );
}

export function canCombineSites(project: Project): boolean {
  return listCoveringSites(project).length >= 2;
}

/** `view`, or `site` in a project with too few sites to combine. */
export function resolveView(
  view: CoverageView,
  project: Project
): CoverageView {
  return canCombineSites(project) ? view : 'site';
}

export function listViewSites(view: CoverageView, project: Project): Site[] {
  if (resolveView(view, project) !== 'site') return listCoveringSites(project);
  const site = findActiveSite(project);
  return site ? [site] : [];
}
