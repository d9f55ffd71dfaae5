import type { HeightReference } from '@ridgelink/protocol';

import type { DecimalSeparator } from '@/core/units/number-format';
import { findUnit, type Unit } from '@/core/units/unit';
import { UNITS } from '@/core/units/unit-tables';

import { splitHeaderWords } from './header-words';

/** What the title of a column or property says about its heights. */
export interface HeightColumn {
  /** Empty for the extra column of a table that has no header. */
  readonly title: string;
  readonly unit: Unit | null;
  readonly reference: HeightReference;
  /** False for a bare "Height", which lists of summits use for the ground. */
  readonly isAntennaNamed: boolean;
}

export interface SourceHeight {
  /** As written, such as `30`, `1,200 ft` or `3500 m ASL`. */
  readonly text: string;
  readonly column: HeightColumn;
  /** The separator that the row's coordinates use, where they show one. */
  readonly decimalSeparator: DecimalSeparator | null;
}

export const HEIGHT_UNITS = [UNITS.length.m, UNITS.length.ft];

const ANTENNA_WORD =
  /^(?:antenna|ant|aerial|antenne|antena|mast|tower|pole|agl|hag|(?:antenna|antennen|mast|tower)(?:height|hohe))$/;
const HEIGHT_WORD = /^(?:height|ht|hgt|hohe|hauteur|altura)$/;
const SEA_LEVEL_WORD = /^(?:amsl|asl|msl|sea)$/;
const FILLER_WORD =
  /^(?:above|ground|level|mean|in|of|tx|site|rad|radiation|center|centre|uber|grund)$/;

/** Returns null unless `title` may name an antenna's height. Elevations and altitudes are the ground. */
export function parseHeightTitle(title: string): HeightColumn | null {
  const allWords = splitHeaderWords(title);
  const unit = allWords.map(findHeightUnit).find(Boolean) ?? null;
  const words = allWords.filter((word) => !findHeightUnit(word));
  const hasWord = (pattern: RegExp) => words.some((word) => pattern.test(word));
  const isEveryWordKnown = words.every((word) =>
    [ANTENNA_WORD, HEIGHT_WORD, SEA_LEVEL_WORD, FILLER_WORD].some((pattern) =>
      pattern.test(word)
    )
  );
  const isAntennaNamed =
    hasWord(ANTENNA_WORD) || words.join(' ').includes('above ground');
  const isAboveSeaLevel = hasWord(SEA_LEVEL_WORD);
  const isBareHeight =
    hasWord(HEIGHT_WORD) && !isAboveSeaLevel && !words.includes('ground');
  if (!isEveryWordKnown || !(isAntennaNamed || isBareHeight)) return null;
  const reference = isAboveSeaLevel ? 'AMSL' : 'AGL';
  return { title: title.trim(), unit, reference, isAntennaNamed };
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
      column.unit !== null || /height|ht|hgt|h[oö]he|agl|hag/i.test(title);
    if (!isHeightNamed && !listValues(index).some(isLengthText)) return [];
    const score = Number(column.isAntennaNamed) + 2 * Number(isHeightNamed);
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
