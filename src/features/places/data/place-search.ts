import type { Place } from '@/core/services/gazetteer';

import {
  createQueryKeys,
  createSearchKey,
  normalizeText,
} from '../domain/search-key';
import type { NameMatch, PlaceIndex } from './place-index';

const MAX_RESULT_COUNT = 8;
/** Longer than any name with its region. */
const MAX_QUERY_LENGTH = 200;

/** A query read as a name followed by words of its region, as in "Denver, CO". */
interface QualifiedName {
  readonly key: string;
  readonly regionWords: readonly string[];
}

/** Returns the best matches first: by the order of the searches below, then by population. */
export function searchPlaceIndex(index: PlaceIndex, query: string): Place[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  // One scan excludes a key from all the searches below.
  const isSubstringOfAnyName = (key: string) =>
    index.findPlaces(key, 'substring', 1).length > 0;
  const keys = createQueryKeys(query).filter(isSubstringOfAnyName);
  const qualifiedNames = listQualifiedNames(query).filter(({ key }) =>
    isSubstringOfAnyName(key)
  );
  const results = new Set<number>();

  const addByName = (match: NameMatch): void => {
    if (results.size >= MAX_RESULT_COUNT) return;
    keys
      .flatMap((key) => index.findPlaces(key, match, MAX_RESULT_COUNT))
      .sort((left, right) => left - right)
      .forEach((placeIndex) => results.add(placeIndex));
  };

  const addByRegion = (match: NameMatch, lastWord: 'whole' | 'prefix') => {
    for (const { key, regionWords } of qualifiedNames) {
      if (results.size >= MAX_RESULT_COUNT) return;
      const patterns = regionWords.map((word, wordIndex) =>
        lastWord === 'prefix' && wordIndex === regionWords.length - 1
          ? ` ${word}`
          : ` ${word} `
      );
      index
        .findPlaces(key, match, MAX_RESULT_COUNT, (placeIndex) => {
          const keywords = index.getRegionKeywords(placeIndex);
          return patterns.every((pattern) => keywords.includes(pattern));
        })
        .forEach((placeIndex) => results.add(placeIndex));
    }
  };

  addByName('exact');
  // "Franklin PA" means Pennsylvania before Franklin Park, and "Jackson MI" Michigan before Mississippi.
  addByRegion('exact', 'whole');
  addByName('prefix');
  addByName('wordPrefix');
  addByName('substring');
  addByRegion('exact', 'prefix');
  // "Frankfurt, Germany" is Frankfurt am Main.
  if (results.size === 0) addByRegion('leadingWords', 'prefix');

  return [...results].slice(0, MAX_RESULT_COUNT).map(index.getPlace);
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
