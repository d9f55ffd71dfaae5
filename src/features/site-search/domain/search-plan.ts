import { clampToRange, type GeoPoint, LIMITS } from '@ridgelink/protocol';

import { findEnclosingDisc } from '@/core/map/enclosing-shapes';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import {
  canTransmit,
  DEFAULT_SITE_STATION,
  type Propagation,
  type Station,
  type TransmittingStation,
} from '@/features/project/domain/parameters';
import {
  copySetup,
  findActiveSite,
  findSite,
  getActiveSetup,
  getMobile,
  getPropagation,
  type Project,
  relocateStation,
  type SiteSetup,
} from '@/features/project/domain/project';

import type { SearchArea, SearchQuery, Target } from './search-query';

/** The best hill often stands behind a place, so the default area is wider than the places' own disc. */
const AREA_RADIUS_FACTOR = 1.5;
const MIN_AREA_RADIUS_M = 3000;

/** A target with its current values. */
export interface Place extends Pick<Target, 'id' | 'type' | 'group'> {
  /** Null for the unnamed transmitter. */
  readonly name: string | null;
  readonly position: GeoPoint;
  readonly station: Station;
  /** Whether `station` lacks the azimuth that the project has for it. */
  readonly isReaimed: boolean;
  /** What its talk-back is budgeted with. */
  readonly propagation: Propagation;
}

/** A query resolved against the project. */
export interface SearchPlan {
  /** What a candidate gets when it becomes a site. */
  readonly setup: SiteSetup & { readonly station: TransmittingStation };
  readonly propagation: Propagation;
  readonly mobile: Station;
  readonly obstacles: Project['obstacles'];
  readonly places: readonly Place[];
  /** The sites that are left out of `places`, because no link to them can exist. */
  readonly otherFrequencyPlaces: readonly Place[];
  /** Null without a limit, a place or a transmitter. */
  readonly area: SearchArea | null;
}

export function createSearchPlan(
  project: Project,
  query: SearchQuery
): SearchPlan {
  const setup = createSetup(project, query);
  const propagation = getPropagation(project, setup);

  function resolveTarget(target: Target): Place[] {
    if (target.type === 'point') {
      const aim = resolveAim(getMobile(project, setup), query);
      return [{ ...target, ...aim, propagation }];
    }
    const site = findSite(project, target.id);
    if (!site) return [];
    return [
      {
        ...target,
        ...resolveAim(site.station, query),
        name: site.name,
        position: site.position,
        propagation: getPropagation(project, site),
      },
    ];
  }

  const allPlaces = query.targets.flatMap(resolveTarget);
  const isOnFrequency = (place: Place) =>
    place.propagation.freqMHz === propagation.freqMHz;
  const places = allPlaces.filter(isOnFrequency);
  return {
    setup,
    propagation,
    mobile: resolveAim(getMobile(project, setup), query).station,
    obstacles: project.obstacles,
    places,
    otherFrequencyPlaces: allPlaces.filter((place) => !isOnFrequency(place)),
    area: query.areaLimit ?? findDefaultArea(project, places, setup.rangeM),
  };
}

/**
 * A dish serves one link, so a relay search aims it at each candidate. Any other antenna may serve
 * further stations, and keeps its azimuth.
 */
function resolveAim(
  station: Station,
  { purpose }: SearchQuery
): Pick<Place, 'station' | 'isReaimed'> {
  const { antenna } = station;
  if (
    purpose !== 'relay' ||
    antenna?.kind !== 'dish' ||
    antenna.azimuthDeg === null
  )
    return { station, isReaimed: false };
  return {
    station: { ...station, antenna: { ...antenna, azimuthDeg: null } },
    isReaimed: true,
  };
}

function createSetup(
  project: Project,
  { radioSiteId, mastHeightM }: SearchQuery
): SearchPlan['setup'] {
  const radioSite = findSite(project, radioSiteId);
  const source =
    radioSite && canTransmit(radioSite.station)
      ? radioSite
      : getActiveSetup(project);
  const station = relocateStation(
    canTransmit(source.station) ? source.station : DEFAULT_SITE_STATION
  );
  return {
    ...copySetup(source),
    station: { ...station, heightM: mastHeightM ?? station.heightM },
  };
}

/** Around the places; or the sweep range around the only place, or around the transmitter. */
function findDefaultArea(
  project: Project,
  places: readonly Place[],
  rangeM: number
): SearchArea | null {
  const disc = findEnclosingDisc(places.map(({ position }) => position));
  const center = disc?.center ?? findActiveSite(project)?.position;
  if (!center) return null;
  const radiusM =
    disc && places.length > 1
      ? Math.max(disc.radiusM * AREA_RADIUS_FACTOR, MIN_AREA_RADIUS_M)
      : rangeM;
  return {
    center: normalizePosition(center),
    radiusM: clampToRange(radiusM, LIMITS.rangeM),
  };
}
