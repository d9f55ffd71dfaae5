import type { Place } from '@/core/services/gazetteer';

import { isLatinKey } from '../domain/search-key';
import {
  decodePlaceRecord,
  decodeRegionIndex,
  type GazetteerData,
} from './gazetteer-format';
import { createLineTable, type LineTable } from './line-table';

/** The text before and after a key for each kind of match. Tabs delimit a place's other names. */
const DELIMITERS = {
  exact: ['\n', '\n'],
  leadingWords: ['\n', ' '],
  prefix: ['\n', ''],
  wordPrefix: [' ', ''],
  substring: ['', ''],
  alternateExact: ['\t', '\t'],
  alternatePrefix: ['\t', ''],
} as const;

export type NameMatch = keyof typeof DELIMITERS;

export function isAlternateMatch(match: NameMatch): boolean {
  return match === 'alternateExact' || match === 'alternatePrefix';
}

/** Looks places up by search key. A place's index is its rank by population. */
export interface PlaceIndex {
  /** The first `limit` places, in ascending order, whose key matches. */
  readonly findPlaces: (
    key: string,
    match: NameMatch,
    limit: number
  ) => number[];
  /** The keywords of the place's region, with a space before and after each. */
  readonly getRegionKeywords: (placeIndex: number) => string;
  /** Whether a keyword of any region starts with `word`. */
  readonly isRegionWordPrefix: (word: string) => boolean;
  readonly getPlace: (placeIndex: number) => Place;
}

export function createPlaceIndex(data: GazetteerData): PlaceIndex {
  const keys = createLineTable(data.keys);
  const alternateKeys = createLineTable(data.alternateKeys);
  const records = createLineTable(data.records);
  const regionNames = data.regionNames.split('\n');
  const regionKeywords = data.regionKeywords
    .split('\n')
    .map((keywords) => ` ${keywords} `);
  const allRegionKeywords = regionKeywords.join('');
  // Most users never type another script.
  let nonLatinKeys: LineTable | undefined;

  return {
    findPlaces(key, match, limit) {
      const [before, after] = DELIMITERS[match];
      const pattern = before + key + after;
      const isAlternate = isAlternateMatch(match);
      if (isLatinKey(key)) {
        const table = isAlternate ? alternateKeys : keys;
        return table.findLines(pattern, limit);
      }
      if (!isAlternate) return [];
      nonLatinKeys ??= createLineTable(data.nonLatinKeys);
      return nonLatinKeys.findLines(pattern, limit);
    },

    getRegionKeywords: (placeIndex) =>
      regionKeywords[decodeRegionIndex(records.getLine(placeIndex))]!,

    isRegionWordPrefix: (word) => allRegionKeywords.includes(` ${word}`),

    getPlace(placeIndex) {
      const { name, regionIndex, position } = decodePlaceRecord(
        records.getLine(placeIndex),
        keys.getLine(placeIndex)
      );
      const region = regionNames[regionIndex]!;
      return { id: String(placeIndex), name, region, position };
    },
  };
}
