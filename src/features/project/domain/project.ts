import type { GeoPoint } from '@ridgelink/protocol';
import { nanoid } from 'nanoid/non-secure';

import type { ProjectObstacle } from './obstacle';
import {
  DEFAULT_MOBILE_STATION,
  DEFAULT_PROPAGATION,
  DEFAULT_SITE_STATION,
  type Propagation,
  type Station,
  SWEEP_PARAMETERS,
} from './parameters';
import type { SavedRadio } from './radio';

/** Counts named sites, so that a full project can still place a transmitter. */
export const MAX_SITE_COUNT = 200;

const ID_LENGTH = 10;

/** A site's radio values, apart from its identity and position. */
export interface SiteSetup {
  readonly station: Station;
  readonly rangeM: number;
  /** Overrides the project's. */
  readonly propagation: Propagation | null;
  /** Overrides the project's. */
  readonly mobile: Station | null;
}

export interface Site extends SiteSetup {
  /** Unique among all projects. */
  readonly id: string;
  /** Unique in the project. Null for the transmitter that a tap placed, of which there is at most one. */
  readonly name: string | null;
  readonly position: GeoPoint;
  readonly isVisible: boolean;
}

export interface Route {
  readonly id: string;
  readonly name: string;
  /** Each has two points or more. The gap between two segments is not part of the route. */
  readonly segments: readonly (readonly GeoPoint[])[];
}

export interface Project {
  readonly id: string;
  /** Null until the user names the first project. */
  readonly name: string | null;
  readonly propagation: Propagation;
  /** The station at a tapped point, a heat-map cell or a point of a route. */
  readonly mobile: Station;
  readonly sites: readonly Site[];
  readonly routes: readonly Route[];
  readonly obstacles: readonly ProjectObstacle[];
  /** The transmitter. Its station has a power. */
  readonly activeSiteId: string | null;
  /** The values of the next transmitter while no site is active. Its station has a power. */
  readonly pendingSetup: SiteSetup;
}

/** The one stored document that holds every project. */
export interface Workspace {
  /** Never empty. */
  readonly projects: readonly Project[];
  readonly openProjectId: string;
  /** The user's own radios, which every project offers. */
  readonly radios: readonly SavedRadio[];
}

export const DEFAULT_SITE_SETUP: SiteSetup = {
  station: DEFAULT_SITE_STATION,
  rangeM: SWEEP_PARAMETERS.rangeM.defaultValue,
  propagation: null,
  mobile: null,
};

export function createId(): string {
  return nanoid(ID_LENGTH);
}

/** Copies only the setup's fields, since a `Site` is a `SiteSetup` too. */
export function copySetup(setup: SiteSetup): SiteSetup {
  const { station, rangeM, propagation, mobile } = setup;
  return { station, rangeM, propagation, mobile };
}

export function createSite(
  name: string | null,
  position: GeoPoint,
  setup: SiteSetup
): Site {
  return {
    id: createId(),
    name,
    position,
    isVisible: true,
    ...copySetup(setup),
  };
}

export function createProject(name: string | null): Project {
  return {
    id: createId(),
    name,
    propagation: DEFAULT_PROPAGATION,
    mobile: DEFAULT_MOBILE_STATION,
    sites: [],
    routes: [],
    obstacles: [],
    activeSiteId: null,
    pendingSetup: DEFAULT_SITE_SETUP,
  };
}

export function createWorkspace(): Workspace {
  const project = createProject(null);
  return { projects: [project], openProjectId: project.id, radios: [] };
}

export function getOpenProject({
  projects,
  openProjectId,
}: Workspace): Project {
  return projects.find(({ id }) => id === openProjectId) ?? projects[0]!;
}

export function findSite(
  project: Project,
  siteId: string | null
): Site | undefined {
  return project.sites.find(({ id }) => id === siteId);
}

export function findActiveSite(project: Project): Site | undefined {
  return findSite(project, project.activeSiteId);
}

/** The transmitter's values, whether or not it is placed. */
export function getActiveSetup(project: Project): SiteSetup {
  return findActiveSite(project) ?? project.pendingSetup;
}

/**
 * `station` without the values that fit only its own position. An AMSL height becomes the default
 * AGL one, and an antenna without `azimuthDeg` is aimed along each link.
 */
export function relocateStation<Source extends Station>(
  station: Source
): Source {
  const { heightM, heightRef } =
    station.heightRef === 'AGL' ? station : DEFAULT_SITE_STATION;
  const antenna = station.antenna && { ...station.antenna, azimuthDeg: null };
  return { ...station, heightM, heightRef, antenna };
}

/** The transmitter's values, for a site at another position. */
export function createNewSiteSetup(project: Project): SiteSetup {
  const setup = copySetup(getActiveSetup(project));
  return { ...setup, station: relocateStation(setup.station) };
}

export function getPropagation(
  project: Project,
  setup: SiteSetup
): Propagation {
  return setup.propagation ?? project.propagation;
}

export function getMobile(project: Project, setup: SiteSetup): Station {
  return setup.mobile ?? project.mobile;
}

export function listSiteNames(project: Project): string[] {
  return project.sites.flatMap(({ name }) => name ?? []);
}

/** How many more named sites the project accepts. */
export function countFreeSiteSlots(project: Project): number {
  return MAX_SITE_COUNT - listSiteNames(project).length;
}
