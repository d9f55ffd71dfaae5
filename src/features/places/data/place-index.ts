import type { Place } from '@/core/services/gazetteer';

import {
  decodePlaceRecord,
  decodeRegionIndex,
  type GazetteerData,
} from './gazetteer-format';

export type NameMatch =
  'exact' | 'leadingWords' | 'prefix' | 'wordPrefix' | 'substring';

/** Looks places up by search key. A place's index is its rank by population. */
export interface PlaceIndex {
  /** The first `limit` places, in ascending order, whose key matches and that pass `isAccepted`. */
  readonly findPlaces: (
    key: string,
    match: NameMatch,
    limit: number,
    isAccepted?: (placeIndex: number) => boolean
  ) => number[];
  /** The keywords of the place's region, with a space before and after each. */
  readonly getRegionKeywords: (placeIndex: number) => string;
  readonly getPlace: (placeIndex: number) => Place;
}

/** The text before and after a key for each kind of match in the newline-delimited keys. */
const DELIMITERS: Record<NameMatch, readonly [string, string]> = {
  exact: ['\n', '\n'],
  leadingWords: ['\n', ' '],
  prefix: ['\n', ''],
  wordPrefix: [' ', ''],
  substring: ['', ''],
};

/** All keys stay in one string, so that the scan runs in native `indexOf`, not in the interpreter. */
export function createPlaceIndex(data: GazetteerData): PlaceIndex {
  const text = `\n${data.keys}\n`;
  const keys = data.keys.split('\n');
  const records = data.records.split('\n');
  const regionNames = data.regionNames.split('\n');
  const regionKeywords = data.regionKeywords.split('\n');
  // The offset in `text` of the newline before each key, and of the final one.
  const lineOffsets = new Uint32Array(keys.length + 1);
  keys.forEach((key, index) => {
    lineOffsets[index + 1] = lineOffsets[index]! + key.length + 1;
  });

  return {
    findPlaces(key, match, limit, isAccepted = () => true) {
      const [before, after] = DELIMITERS[match];
      const pattern = before + key + after;
      const placeIndexes: number[] = [];
      let offset = text.indexOf(pattern);
      while (offset >= 0) {
        const placeIndex = findLineIndex(lineOffsets, offset);
        if (isAccepted(placeIndex)) placeIndexes.push(placeIndex);
        if (placeIndexes.length === limit) break;
        offset = text.indexOf(pattern, lineOffsets[placeIndex + 1]);
      }
      return placeIndexes;
    },

    getRegionKeywords(placeIndex) {
      return ` ${regionKeywords[decodeRegionIndex(records[placeIndex]!)]} `;
    },

    getPlace(placeIndex) {
      const { name, regionIndex, position } = decodePlaceRecord(
        records[placeIndex]!,
        keys[placeIndex]!
      );
      const region = regionNames[regionIndex]!;
      return { id: String(placeIndex), name, region, position };
    },
  };
}

/** Binary search for the last line that starts at or before `offset`. */
function findLineIndex(lineOffsets: Uint32Array, offset: number): number {
  let low = 0;
  let high = lineOffsets.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (lineOffsets[middle]! <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}
