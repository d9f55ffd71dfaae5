import { t, type TextKey } from '@/core/i18n/translate';
import { formatAntennaHeight, type LengthSystem } from '@/core/units/length';
import { joinNames } from '@/features/network/presentation/network-texts';
import { getFixedAzimuthDeg } from '@/features/project/domain/antenna';
import { shortenName } from '@/features/project/domain/names';
import {
  formatMargin,
  listResultWarnings,
} from '@/features/project/presentation/plan-texts';

import type { Place, SearchPlan } from '../domain/search-plan';
import { groupTargets, type SearchQuery } from '../domain/search-query';
import { hasOtherTalkBackModel } from '../domain/search-request';
import type { Candidate, Hop, SearchResult } from '../domain/search-result';

const MAX_NAME_LENGTH = 20;
/** About the area of one marker. Less shading lies on the summits alone, under the markers. */
const MIN_VISIBLE_SHADED_FRACTION = 0.003;

type Purpose = SearchQuery['purpose'];

export function getPlaceLabel({ name }: Place): string {
  return name ?? t('transmitter');
}

export function getShortPlaceLabel(
  place: Place,
  allPlaces: readonly Place[]
): string {
  const allNames = allPlaces.map(getPlaceLabel);
  return shortenName(getPlaceLabel(place), allNames, MAX_NAME_LENGTH);
}

function joinPlaces(places: readonly Place[], allPlaces = places): string {
  return joinNames(places.map(getPlaceLabel), allPlaces.map(getPlaceLabel));
}

export function formatHopMargin({ marginDb }: Hop): string {
  return marginDb === null ? t('findNoLink') : formatMargin(marginDb);
}

/** "Walsenburg, talk-back". */
function describeHop({ place, direction }: Hop, { places }: SearchResult) {
  const name = getShortPlaceLabel(place, places);
  return direction ? t(`findHop.${direction}`, { name }) : name;
}

/** What sets the candidate's figure. */
export function describeLimit(
  { limitingHop, hops, unreachedHops }: Candidate,
  result: SearchResult
): string | null {
  if (!limitingHop) return null;
  const hop = describeHop(limitingHop, result);
  if (unreachedHops.length === hops.length) return t('findNearest', { hop });
  return t(hops.length === 1 ? 'findOnlyHop' : 'findWeakest', { hop });
}

/** Null for a candidate that reaches every place. */
export function describeUnreached(
  { unreachedHops }: Candidate,
  result: SearchResult
): string | null {
  if (unreachedHops.length === 0) return null;
  const places = unreachedHops.map(({ place }) => place);
  return t('findLeavesOut', { names: joinPlaces(places, result.places) });
}

/** "Walsenburg", "both ends" or "all 3 groups". */
function describeGoal(purpose: Purpose, places: readonly Place[]): string {
  const count = groupTargets(places).length;
  if (count === 1) return getShortPlaceLabel(places[0]!, places);
  return t(count === 2 ? `findBoth.${purpose}` : `findAll.${purpose}`, {
    count,
  });
}

/** The sheet's subtitle before there is a current result. */
export function describeQuery(
  purpose: Purpose,
  { places }: SearchPlan
): string {
  if (places.length === 0) return t('findTapHint');
  return purpose === 'site'
    ? t('findTapMoreHint')
    : t('findGoal', { goal: describeGoal(purpose, places) });
}

export function describeProgress(
  purpose: Purpose,
  { places }: SearchPlan
): string {
  return places.length === 0
    ? t('findProgressByArea')
    : t('findProgress', { goal: describeGoal(purpose, places) });
}

/** The sheet's subtitle for a current result. */
export function describeResult(
  purpose: Purpose,
  { places, candidates, shadedFraction, setup }: SearchResult,
  system: LengthSystem
): string {
  const mast = formatAntennaHeight(setup.station, system);
  const [best] = candidates;
  if (!best) return t('findMast', { mast });
  if (places.length === 0) return t('findResultByArea', { mast });

  const values = { mast, goal: describeGoal(purpose, places) };
  if (best.unreachedHops.length > 0) return t('findResultPartial', values);
  const isShaded = shadedFraction >= MIN_VISIBLE_SHADED_FRACTION;
  return t(isShaded ? 'findResultShaded' : 'findResultSummits', values);
}

export function describeOtherFrequency({
  otherFrequencyPlaces: places,
}: SearchPlan): string | null {
  return places.length === 0
    ? null
    : t('findOtherFrequency', { names: joinPlaces(places) });
}

export function listSearchWarnings(result: SearchResult): string[] {
  const { places, plan, setup } = result;
  const { antenna } = setup.station;
  const isDirectional = antenna !== null && antenna.kind !== 'omni';

  function describePlaces(key: TextKey, isAffected: (place: Place) => boolean) {
    const affectedPlaces = places.filter(isAffected);
    return affectedPlaces.length > 0
      ? [t(key, { names: joinPlaces(affectedPlaces, places) })]
      : [];
  }
  // The server knows a place only by its number in the request, which is not the one in "Place 2".
  const nameTarget = (warning: string) =>
    warning.replace(/^Place (\d+)\b/, (text, number: string) => {
      const place = places[Number(number) - 1];
      return place ? getPlaceLabel(place) : text;
    });
  return [
    ...listResultWarnings(result).map(nameTarget),
    ...describePlaces('findOtherModel', (place) =>
      hasOtherTalkBackModel(plan, place)
    ),
    ...describePlaces('findReaimed', ({ isReaimed }) => isReaimed),
    ...describePlaces(
      'findFixedAzimuth',
      ({ station }) => getFixedAzimuthDeg(station.antenna) !== null
    ),
    ...(isDirectional && places.length !== 1 ? [t('findAimedAntenna')] : []),
  ];
}
