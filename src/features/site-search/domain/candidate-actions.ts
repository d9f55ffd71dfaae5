import type { GeoPoint } from '@ridgelink/protocol';

import { copySetup, type SiteSetup } from '@/features/project/domain/project';
import {
  combineActions,
  placeTransmitter,
  type ProjectAction,
  setMobile,
  setSiteStation,
  updateSite,
} from '@/features/project/domain/project-actions';

import type { Place } from './search-plan';

/** Puts the unnamed transmitter at `position`, with the radio and mast that were searched for. */
export function placeTransmitterWithSetup(
  position: GeoPoint,
  setup: SiteSetup
): ProjectAction {
  return (project) => {
    const placed = placeTransmitter(position)(project);
    return updateSite(placed.activeSiteId!, copySetup(setup))(placed);
  };
}

/** Gives each re-aimed place the station that was searched with, so that its link to `siteId` has the margin shown. */
export function reaimPlaces(
  places: readonly Place[],
  siteId: string
): ProjectAction {
  return combineActions(
    ...places
      .filter(({ isReaimed }) => isReaimed)
      .map(({ type, id, station }) =>
        type === 'site'
          ? setSiteStation(id, station)
          : setMobile(siteId, station)
      )
  );
}
