import { findSite, type Site } from './project';
import {
  activateSite,
  addSites,
  combineActions,
  deactivateSite,
  type ProjectAction,
  updateSite,
} from './project-actions';

/** Adds `site`, as the transmitter if the project has none. */
export function addSite(site: Site): ProjectAction {
  return (project) =>
    project.activeSiteId === null
      ? combineActions(addSites([site]), activateSite(site.id))(project)
      : addSites([site])(project);
}

/** A hidden site is left out of the map and the network, so it stops being the transmitter. */
export function setSiteVisibility(
  siteId: string,
  isVisible: boolean
): ProjectAction {
  return (project) => {
    if (findSite(project, siteId)?.isVisible !== !isVisible) return project;
    return updateSite(siteId, { isVisible })(
      siteId === project.activeSiteId ? deactivateSite(project) : project
    );
  };
}
