import type { Capability, GeoPoint } from '@ridgelink/protocol';

import type { ProjectObstacle } from './obstacle';
import {
  canTransmit,
  type Propagation,
  type Station,
  type TransmittingStation,
} from './parameters';
import { getMobile, getPropagation, type Project, type Site } from './project';

export interface PropagationServer {
  /** Has no trailing slash. */
  readonly url: string;
  /** Empty until `/version` has answered. */
  readonly capabilities: readonly string[];
}

/** Everything that determines a result, apart from the receiver's position. */
export interface Plan {
  readonly server: PropagationServer;
  readonly transmitterPosition: GeoPoint;
  readonly transmitter: TransmittingStation;
  readonly receiver: Station;
  readonly propagation: Propagation;
  readonly rangeM: number;
  readonly obstacles: readonly ProjectObstacle[];
}

export function hasCapability(
  server: PropagationServer | null,
  capability: Capability
): boolean {
  return server?.capabilities.includes(capability) ?? false;
}

/** From `site` to its mobile station. Null without a server, or for a site that only receives. */
export function createSitePlan(
  project: Project,
  site: Site,
  server: PropagationServer | null
): Plan | null {
  if (!server || !canTransmit(site.station)) return null;
  return {
    server,
    transmitterPosition: site.position,
    transmitter: site.station,
    receiver: getMobile(project, site),
    propagation: getPropagation(project, site),
    rangeM: site.rangeM,
    obstacles: project.obstacles,
  };
}

export function isSamePosition(
  position: GeoPoint | null | undefined,
  otherPosition: GeoPoint | null | undefined
): boolean {
  return (
    position?.lat === otherPosition?.lat && position?.lon === otherPosition?.lon
  );
}
