import type { GeoPoint } from '@ridgelink/protocol';

import { canTransmit, type Station } from './parameters';
import {
  copySetup,
  createSite,
  findActiveSite,
  findSite,
  getActiveSetup,
  type Project,
  type Site,
} from './project';

/** A named change to one project. It returns the same object when it does not apply. */
export type ProjectAction = (project: Project) => Project;

export function combineActions(...actions: ProjectAction[]): ProjectAction {
  return (project) =>
    actions.reduce((current, action) => action(current), project);
}

export function updateSite(
  siteId: string,
  changes: Partial<Site>
): ProjectAction {
  return (project) =>
    findSite(project, siteId)
      ? {
          ...project,
          sites: project.sites.map((site) =>
            site.id === siteId ? { ...site, ...changes } : site
          ),
        }
      : project;
}

/** The caller checks `countFreeSiteSlots` and makes the names unique. */
export function addSites(sites: readonly Site[]): ProjectAction {
  return (project) => ({ ...project, sites: [...project.sites, ...sites] });
}

export function moveSite(siteId: string, position: GeoPoint): ProjectAction {
  return updateSite(siteId, { position });
}

export function renameSite(siteId: string, name: string): ProjectAction {
  return updateSite(siteId, { name });
}

/** Makes a site the transmitter, unless it only receives. */
export function activateSite(siteId: string): ProjectAction {
  return (project) => {
    const site = findSite(project, siteId);
    if (!site || !canTransmit(site.station)) return project;
    return updateSite(siteId, { isVisible: true })({
      ...project,
      activeSiteId: siteId,
    });
  };
}

/** Leaves the project without a transmitter, and keeps its values for the next one. */
export function deactivateSite(project: Project): Project {
  return {
    ...project,
    activeSiteId: null,
    pendingSetup: copySetup(getActiveSetup(project)),
  };
}

export function removeSite(siteId: string): ProjectAction {
  return (project) => {
    if (!findSite(project, siteId)) return project;
    return {
      ...(siteId === project.activeSiteId ? deactivateSite(project) : project),
      sites: project.sites.filter(({ id }) => id !== siteId),
    };
  };
}

/** Puts the unnamed transmitter at `position`, with the current values. It never moves a named site. */
export function placeTransmitter(position: GeoPoint): ProjectAction {
  return (project) => {
    const activeSite = findActiveSite(project);
    if (activeSite?.name === null)
      return moveSite(activeSite.id, position)(project);

    const site = createSite(null, position, getActiveSetup(project));
    return {
      ...project,
      sites: [...project.sites.filter(({ name }) => name !== null), site],
      activeSiteId: site.id,
    };
  };
}

/** Removes the unnamed site. A named transmitter stays on the map as an ordinary site. */
export function clearTransmitter(): ProjectAction {
  return (project) => ({
    ...deactivateSite(project),
    sites: project.sites.filter(({ name }) => name !== null),
  });
}

export function setSiteStation(
  siteId: string,
  station: Station
): ProjectAction {
  return updateSite(siteId, { station });
}

/** Sets the mobile station that a site uses: its own if it has one, else the project's. */
export function setMobile(siteId: string, mobile: Station): ProjectAction {
  return (project) =>
    findSite(project, siteId)?.mobile
      ? updateSite(siteId, { mobile })(project)
      : { ...project, mobile };
}
