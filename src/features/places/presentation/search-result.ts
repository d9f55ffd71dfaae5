import type { GeoPoint } from '@ridgelink/protocol';

import type { IconName } from '@/core/components/icon';
import { t, type TextKey } from '@/core/i18n/translate';
import type { Place } from '@/core/services/gazetteer';
import { formatPosition } from '@/core/units/format-number';

import { normalizeCharacters } from '../domain/coordinate-tokens';
import type { ParsedCoordinates } from '../domain/parsed-coordinates';

export interface SearchResult extends Place {
  readonly icon: IconName;
}

export function createPlaceResult(place: Place): SearchResult {
  return { ...place, icon: 'place' };
}

/** One result for each reading of `query`, labelled with the notation that it was read in. */
export function listCoordinateResults(
  parsed: Extract<ParsedCoordinates, { kind: 'position' }>,
  query: string
): SearchResult[] {
  const { position, notation, southernPosition } = parsed;
  if (notation === 'locator') return [createLocatorResult(position, query)];
  return southernPosition
    ? [
        createPositionResult(position, 'searchUtmBandS'),
        createPositionResult(southernPosition, 'searchUtmSouth'),
      ]
    : [createPositionResult(position, `notation.${notation}`)];
}

function createPositionResult(
  position: GeoPoint,
  labelKey: TextKey
): SearchResult {
  return {
    id: labelKey,
    icon: 'crosshair',
    name: formatPosition(position),
    region: t(labelKey),
    position,
  };
}

function createLocatorResult(position: GeoPoint, query: string): SearchResult {
  const text = normalizeCharacters(query);
  const locator = text.slice(0, 2).toUpperCase() + text.slice(2);
  return {
    id: 'locator',
    icon: 'crosshair',
    name: t('searchLocatorName', { locator }),
    region: t('searchLocatorDetail', { position: formatPosition(position) }),
    position,
  };
}
