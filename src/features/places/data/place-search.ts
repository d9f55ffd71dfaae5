import type { Place } from '@/core/services/gazetteer';

import {
  createQueryKeys,
  createSearchKey,
  normalizeText,
} from '../domain/search-key';
import {
  isAlternateMatch,
  type NameMatch,
  type PlaceIndex,
} from './place-index';

const MAX_RESULT_COUNT = 8;
/** Longer than any name with its region. */
const MAX_QUERY_LENGTH = 200;
const ALTERNATE_RANK_FACTOR = 10;
const ALTERNATE_RANK_OFFSET = 2000;

/** Such as 81055, 00-950 or either part of RH10 1AA. Three digits belong to a name or a street. */
const POSTCODE_PATTERN = /^(?=.*\d)(?!\d{3}$)[a-z\d-]{3,}$/i;

/** A query read as a name followed by words of its region, as in "Denver, CO". */
interface QualifiedName {
  readonly key: string;
  readonly regionWords: readonly string[];
}

/** The places with the name of a {@link QualifiedName}, in any region. */
interface QualifiedMatch {
  readonly placeIndexes: readonly number[];
  readonly regionWords: readonly string[];
}

export function searchPlaceIndex(index: PlaceIndex, query: string): Place[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const places = listMatches(index, query);
  if (places.length > 0) return places;
  const townQuery = reduceToTown(index, query);
  return townQuery === query ? [] : listMatches(index, townQuery);
}

/**
 * Removes what an address has besides its town and region: a street, a postcode, and a country in its
 * own language. "12 Main St, La Veta, CO 81055" gives "La Veta co".
 */
function reduceToTown(index: PlaceIndex, query: string): string {
  const parts = query.split(',');
  const hasStreet = parts.length > 2 && /\d/.test(parts[0]!);
  const [town = '', ...regions] = hasStreet ? parts.slice(1) : parts;
  const regionWords = normalizeText(regions.join(' '))
    .split(' ')
    .filter((word) => word !== '' && index.isRegionWordPrefix(word));
  return [town, ...regionWords]
    .join(' ')
    .split(' ')
    .filter((word) => !POSTCODE_PATTERN.test(word))
    .join(' ');
}

/** Returns the best matches first: by the order of the searches below, then by population. */
function listMatches(index: PlaceIndex, query: string): Place[] {
  const keys = createQueryKeys(query);
  // One scan excludes a key from all the searches of main names.
  const mainKeys = keys.filter(
    (key) => index.findPlaces(key, 'substring', 1).length > 0
  );
  const qualifiedNames = listQualifiedNames(query).filter(({ regionWords }) =>
    regionWords.every(index.isRegionWordPrefix)
  );
  const results = new Set<number>();

  /** Merges the places of all `matches` by rank. */
  const addByName = (...matches: NameMatch[]): void => {
    if (results.size >= MAX_RESULT_COUNT) return;
    matches
      .flatMap((match) =>
        (isAlternateMatch(match) ? keys : mainKeys)
          .flatMap((key) => index.findPlaces(key, match, MAX_RESULT_COUNT))
          .map((placeIndex) => ({
            placeIndex,
            rank: computeRank(placeIndex, match),
          }))
      )
      .sort((left, right) => left.rank - right.rank)
      .forEach(({ placeIndex }) => results.add(placeIndex));
  };

  const findQualified = (match: NameMatch): QualifiedMatch[] =>
    qualifiedNames.map(({ key, regionWords }) => ({
      regionWords,
      placeIndexes: index.findPlaces(key, match, Infinity),
    }));

  const addByRegion = (
    matches: readonly QualifiedMatch[],
    lastWord: 'whole' | 'prefix'
  ): void => {
    for (const { regionWords, placeIndexes } of matches) {
      const patterns = regionWords.map((word, wordIndex) =>
        lastWord === 'prefix' && wordIndex === regionWords.length - 1
          ? ` ${word}`
          : ` ${word} `
      );
      for (const placeIndex of placeIndexes) {
        if (results.size >= MAX_RESULT_COUNT) return;
        const keywords = index.getRegionKeywords(placeIndex);
        if (patterns.every((pattern) => keywords.includes(pattern))) {
          results.add(placeIndex);
        }
      }
    }
  };

  const exactMatches = findQualified('exact');
  addByName('exact', 'alternateExact');
  // "Franklin PA" means Pennsylvania before Franklin Park, and "Jackson MI" Michigan before Mississippi.
  addByRegion(exactMatches, 'whole');
  addByName('prefix');
  addByName('wordPrefix');
  addByName('alternatePrefix');
  addByName('substring');
  addByRegion(exactMatches, 'prefix');
  // "Frankfurt, Germany" is Frankfurt am Main.
  if (results.size === 0) addByRegion(findQualified('leadingWords'), 'prefix');
  if (results.size === 0)
    addByRegion(findQualified('alternateExact'), 'prefix');

  return [...results].slice(0, MAX_RESULT_COUNT).map(index.getPlace);
}

/**
 * A place that matches by another name ranks as a far smaller one. "Roma" is still Rome before
 * Roma, Texas, but "Victoria" is not Hong Kong first.
 */
function computeRank(placeIndex: number, match: NameMatch): number {
  return isAlternateMatch(match)
    ? placeIndex * ALTERNATE_RANK_FACTOR + ALTERNATE_RANK_OFFSET
    : placeIndex;
}

/** Every way to split `query` into a name and a region, longest name first. */
function listQualifiedNames(query: string): QualifiedName[] {
  // "D.C." and "U.S.A." are one word each.
  const words = normalizeText(
    query.replace(/\b([a-z])\.(?=[a-z]\b)/gi, '$1')
  ).split(' ');
  const qualifiedNames: QualifiedName[] = [];
  for (let wordCount = words.length - 1; wordCount > 0; wordCount--) {
    qualifiedNames.push({
      key: createSearchKey(words.slice(0, wordCount).join(' ')),
      regionWords: words.slice(wordCount),
    });
  }
  return qualifiedNames;
}
