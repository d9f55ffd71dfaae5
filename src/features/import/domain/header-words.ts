import { normalizeText } from '@/features/places/domain/search-key';

/** The lower-case words of a column title or property name: `antennaHeight_m` gives antenna, height and m. */
export function splitHeaderWords(title: string): string[] {
  return normalizeText(title.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .split(' ')
    .filter((word) => word !== '');
}

/** Titles of a column of names, best first, with their words joined. */
const NAME_TITLES = [
  /^(?:site|station|node|point|waypoint|long)?name$/,
  /^(?:nom|nombre|nome|naam|navn|namn|nazwa|bezeichnung|standort)$/,
  /^(?:site|station|node|waypoint|repeater|title|label)$/,
  /^(?!file|user|layer|county|country|state|owner).*name$/,
  /^call(?:sign)?$/,
  /^(?:location|place|tower|summit|point|town|city)$/,
  /^(?:site|station|node|point)?id$/,
  /^desc(?:ription)?$/,
];

/** The indexes of the titles that may head a column of names, best first. */
export function listNameIndexes(titles: readonly string[]): number[] {
  const keys = titles.map((title) => splitHeaderWords(title).join(''));
  return NAME_TITLES.flatMap((pattern) =>
    keys.flatMap((key, index) => (pattern.test(key) ? [index] : []))
  );
}
