import type { GeoPoint } from '@ridgelink/protocol';

import { copySetup, type SiteSetup } from '@/features/project/domain/project';
import {
  placeTransmitter,
  type ProjectAction,
  updateSite,
} from '@/features/project/domain/project-actions';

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
