import { clampToRange, type GeoPoint, LIMITS } from '@ridgelink/protocol';

import { findSite, type Site } from './project';
import {
  activateSite,
  addSites,
  combineActions,
  deactivateSite,
  moveSite,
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

/** Moves a site to ground that is `gainM` higher. An AMSL height rises too, so that the mast keeps its length. */
export function moveSiteUphill(
  siteId: string,
  position: GeoPoint,
  gainM: number
): ProjectAction {
  return (project) => {
    const station = findSite(project, siteId)?.station;
    if (station?.heightRef !== 'AMSL')
      return moveSite(siteId, position)(project);
    const heightM = clampToRange(station.heightM + gainM, LIMITS.heightM);
    return updateSite(siteId, { position, station: { ...station, heightM } })(
      project
    );
  };
}
