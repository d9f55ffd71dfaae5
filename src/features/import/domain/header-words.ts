import { normalizeText } from '@/features/places/domain/search-key';

/** The lower-case words of a column title or property name: `antennaHeight_m` gives antenna, height and m. */
export function splitHeaderWords(title: string): string[] {
  return normalizeText(title.replace(/([a-z])([A-Z\d])/g, '$1 $2'))
    .split(' ')
    .filter((word) => word !== '');
}

export function hasWord(words: readonly string[], pattern: RegExp): boolean {
  return words.some((word) => pattern.test(word));
}

/** Titles of a column of names, best first, with their words joined. */
const NAME_TITLES = [
  /^(?:site|station|node|point|waypoint|long|unit|summit|tower)?name$/,
  /^(?:nom|nombre|nome|naam|navn|namn|nazwa|bezeichnung|standort)$/,
  /^(?:site|station|node|waypoint|repeater|title|label)$/,
  /^(?!file|user|layer|county|country|state|region|owner).*name$/,
  /^call(?:sign)?$/,
  /^(?:user|location|place|tower|summit|point|town|city)$/,
  /^(?:(?:site|station|node|point)?id|registration(?:number)?)$/,
  /^desc(?:ription)?$/,
];

/** The indexes of the titles that may head a column of names, best first. */
export function listNameIndexes(titles: readonly string[]): number[] {
  const keys = titles.map((title) => splitHeaderWords(title).join(''));
  return NAME_TITLES.flatMap((pattern) =>
    keys.flatMap((key, index) => (pattern.test(key) ? [index] : []))
  );
}

/** The words by which titles tell the two ends of a link apart. Meshtastic's range test has "sender". */
const END_WORD_PAIRS = [
  ['a', 'b'],
  ['a', 'z'],
  ['1', '2'],
  ['tx', 'rx'],
  ['sender', 'rx'],
  ['transmitter', 'receiver'],
  ['from', 'to'],
  ['start', 'end'],
  ['near', 'far'],
  ['local', 'remote'],
];

/** For each pair of end words, the titles of either end without its word. Every other title is empty. */
export function listEndTitlePairs(titles: readonly string[]): string[][][] {
  const columns = titles.map(splitHeaderWords);
  return END_WORD_PAIRS.map((endWords) =>
    endWords.map((endWord) =>
      columns.map((words) =>
        words.includes(endWord)
          ? words.filter((word) => word !== endWord).join(' ') || 'site'
          : ''
      )
    )
  );
}
