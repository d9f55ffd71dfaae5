import type { GeoPoint } from '@ridgelink/protocol';

import { canTransmit, type Propagation, type Station } from './parameters';
import {
  copySetup,
  createSite,
  findActiveSite,
  findSite,
  getActiveSetup,
  getMobile,
  getPropagation,
  type Project,
  type Site,
  type SiteSetup,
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

/** Every value that a request from one site depends on, with overrides resolved. */
export interface SiteParameters {
  readonly station: Station;
  readonly rangeM: number;
  readonly propagation: Propagation;
  readonly mobile: Station;
}

export function getSiteParameters(
  project: Project,
  setup: SiteSetup
): SiteParameters {
  return {
    station: setup.station,
    rangeM: setup.rangeM,
    propagation: getPropagation(project, setup),
    mobile: getMobile(project, setup),
  };
}

/**
 * Sets the transmitter's values, whether or not it is placed. Propagation settings and the mobile
 * station go to the site where it overrides them, and to the project otherwise.
 */
export function setActiveParameters({
  station,
  rangeM,
  propagation,
  mobile,
}: SiteParameters): ProjectAction {
  return (project) => {
    const current = getActiveSetup(project);
    const setup = {
      station,
      rangeM,
      propagation: current.propagation && propagation,
      mobile: current.mobile && mobile,
    };
    const updated = {
      ...project,
      propagation: current.propagation ? project.propagation : propagation,
      mobile: current.mobile ? project.mobile : mobile,
    };
    return project.activeSiteId === null
      ? { ...updated, pendingSetup: setup }
      : updateSite(project.activeSiteId, setup)(updated);
  };
}
