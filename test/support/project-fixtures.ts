import { DEFAULT_SETTINGS } from '@/features/app-settings/domain/app-settings';
import {
  DEFAULT_MOBILE_STATION,
  DEFAULT_PROPAGATION,
  DEFAULT_SITE_STATION,
} from '@/features/project/domain/parameters';
import { createSitePlan } from '@/features/project/domain/plan';
import {
  DEFAULT_SITE_SETUP,
  findActiveSite,
} from '@/features/project/domain/project';

export const FOOT_M = 0.3048;
export const MILE_M = 1609.344;

export const SUMMIT = { lat: 37.5, lon: -105.2 };
/** 0.1° due north of SUMMIT: 11,119 m or 6.9 mi. */
export const VALLEY = { lat: 37.6, lon: -105.2 };
export const MESA = { lat: 37.4, lon: -105.1 };

export const SERVER = {
  url: 'https://radio.example.org',
  capabilities: [
    'surroundings',
    'reliability',
    'availability',
    'antenna',
    'obstacles',
  ],
};

/** A site whose ID is its name. `station` and `propagation` hold changes to the first-launch values. */
export function createNamedSite(
  name,
  position,
  { station, propagation, ...changes } = {}
) {
  return {
    id: name,
    name,
    position,
    isVisible: true,
    ...DEFAULT_SITE_SETUP,
    station: { ...DEFAULT_SITE_STATION, ...station },
    propagation: propagation
      ? { ...DEFAULT_PROPAGATION, ...propagation }
      : null,
    ...changes,
  };
}

/**
 * The first-launch values with the given changes, and a transmitter at SUMMIT after the other `sites`.
 * Its ID is `transmitter`.
 */
export function createTestProject({
  transmitterPosition = SUMMIT,
  transmitterName = null,
  transmitter,
  rangeM = DEFAULT_SITE_SETUP.rangeM,
  receiver,
  propagation,
  sites = [],
  ...changes
} = {}) {
  const setup = {
    ...DEFAULT_SITE_SETUP,
    station: { ...DEFAULT_SITE_STATION, ...transmitter },
    rangeM,
  };
  const activeSite = transmitterPosition && {
    ...createNamedSite(transmitterName, transmitterPosition),
    ...setup,
    id: 'transmitter',
  };
  return {
    id: 'project',
    name: null,
    propagation: { ...DEFAULT_PROPAGATION, ...propagation },
    mobile: { ...DEFAULT_MOBILE_STATION, ...receiver },
    sites: activeSite ? [...sites, activeSite] : sites,
    routes: [],
    obstacles: [],
    activeSiteId: activeSite?.id ?? null,
    pendingSetup: setup,
    ...changes,
  };
}

/** The text under each storage key, for `createTestProject(projectChanges)` and any `otherProjects`. */
export function createStoredTexts({
  settings,
  otherProjects = [],
  radios = [],
  ...projectChanges
} = {}) {
  const project = createTestProject(projectChanges);
  return {
    settings: JSON.stringify({ version: 3, ...DEFAULT_SETTINGS, ...settings }),
    projects: JSON.stringify({
      version: 3,
      projects: [project, ...otherProjects],
      openProjectId: project.id,
      radios,
    }),
  };
}

export function createPlan(projectChanges, server = SERVER) {
  const project = createTestProject(projectChanges);
  return createSitePlan(project, findActiveSite(project), server);
}
