import type { HeightReference } from '@ridgelink/protocol';

import type { DecimalSeparator } from '@/core/units/number-format';
import { findUnit, type Unit } from '@/core/units/unit';
import { UNITS } from '@/core/units/unit-tables';

import { hasWord, splitHeaderWords } from './header-words';

/** What the title of a column or property says about its heights. */
export interface HeightColumn {
  /** Empty for the extra column of a table that has no header. */
  readonly title: string;
  readonly unit: Unit | null;
  readonly reference: HeightReference;
  /** `bare` is "Height", which lists of summits use for the ground. `unknown` is any other height, such as "Roof height". */
  readonly meaning: 'antenna' | 'bare' | 'unknown';
}

export interface SourceHeight {
  /** As written, such as `30`, `1,200 ft` or `3500 m ASL`. */
  readonly text: string;
  readonly column: HeightColumn;
  /** The separator that the row's coordinates use, where they show one. */
  readonly decimalSeparator: DecimalSeparator | null;
}

const HEIGHT_UNITS = [UNITS.length.m, UNITS.length.ft];

const ANTENNA_WORD =
  /^(?:antenna|ant|aerial|antenne|antena|mast|tower|pole|structure|agl|hag|rcagl|centerline|centreline|(?:antenna|antennen|mast|tower)(?:height|hohe))$/;
const HEIGHT_WORD =
  /^(?:height|ht|hgt|hohe|hauteur|altura|altezza|hoogte|agl|hag|rcagl|centerline|centreline|\w+(?:height|hohe))$/;
/** Heights that are never an antenna's above the ground. */
const OTHER_HEIGHT_WORD =
  /^(?:elev|altitude|geoid|ellipsoid|terrain|summit|peak|tree|canopy|clutter|icon|image|accuracy|unit|ref)/;
const SEA_LEVEL_WORD = /^(?:amsl|asl|msl|sea)$/;
const FILLER_WORD =
  /^(?:above|ground|level|mean|in|of|tx|site|rad|radiation|overall|center|centre|uber|grund|de|la|d)$/;

const MEANING_SCORES = { antenna: 2, bare: 1, unknown: 0 };

/** Returns null unless `title` may name an antenna's height. Elevations and altitudes are the ground. */
function parseHeightTitle(title: string): HeightColumn | null {
  const allWords = splitHeaderWords(
    title.replace(/above[ _]terrain/i, 'above ground')
  );
  const unit = allWords.map(findHeightUnit).find(Boolean) ?? null;
  const words = allWords.filter((word) => !findHeightUnit(word));
  const meaning = findHeightMeaning(words);
  const reference = hasWord(words, SEA_LEVEL_WORD) ? 'AMSL' : 'AGL';
  return meaning && { title: title.trim(), unit, reference, meaning };
}

function findHeightMeaning(
  words: readonly string[]
): HeightColumn['meaning'] | null {
  if (hasWord(words, OTHER_HEIGHT_WORD)) return null;
  const isEveryWordKnown = words.every((word) =>
    [ANTENNA_WORD, HEIGHT_WORD, SEA_LEVEL_WORD, FILLER_WORD].some((pattern) =>
      pattern.test(word)
    )
  );
  const namesAntenna =
    hasWord(words, ANTENNA_WORD) || words.join(' ').includes('above ground');
  const namesGround =
    hasWord(words, SEA_LEVEL_WORD) || words.includes('ground');
  if (namesGround && !namesAntenna) return null;
  if (namesAntenna && isEveryWordKnown) return 'antenna';
  if (!hasWord(words, HEIGHT_WORD)) return null;
  // Licence databases give the ground as "Site height".
  return isEveryWordKnown && !words.includes('site') ? 'bare' : 'unknown';
}

export function findHeightUnit(text: string): Unit | undefined {
  return findUnit(text, HEIGHT_UNITS);
}

/**
 * Finds the best column of antenna heights. `listValues` returns cells of a column, since
 * one titled "Antenna" or "Tower" holds a model or a name as often as a height.
 */
export function findHeightColumn(
  titles: readonly string[],
  listValues: (index: number) => readonly string[]
): { readonly index: number; readonly column: HeightColumn } | null {
  const candidates = titles.flatMap((title, index) => {
    const column = parseHeightTitle(title);
    if (!column) return [];
    const isHeightNamed =
      column.unit !== null || hasWord(splitHeaderWords(title), HEIGHT_WORD);
    if (!isHeightNamed && !listValues(index).some(isLengthText)) return [];
    const score = MEANING_SCORES[column.meaning] + Number(isHeightNamed) * 3;
    // A site's antenna may be lower than its tower.
    return [{ index, column, score: score + Number(/^ant/i.test(title)) / 2 }];
  });
  return candidates.sort((left, right) => right.score - left.score)[0] ?? null;
}

export function isLengthText(text: string): boolean {
  return /^\d[\d.,\s]*(?:m|met(?:er|re)s?|ft\.?|feet|['’′])?(?: ?(?:agl|am?sl))?$/i.test(
    text.trim()
  );
}
