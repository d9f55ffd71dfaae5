/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ə: 'a',
  ǝ: 'a',
};

const ABBREVIATIONS: Readonly<Record<string, string>> = {
  st: 'saint',
  ste: 'sainte',
  ft: 'fort',
  mt: 'mount',
};

/** Lower-case ASCII words separated by single spaces, without accents, apostrophes or punctuation. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`ʻʼ]/g, '')
    .replace(/[^a-z0-9]/g, (character) => LETTER_REPLACEMENTS[character] ?? ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** The form in which names are compared: normalised, with "St." and the like spelled out. */
export function createSearchKey(text: string): string {
  return normalizeText(text).replace(
    /\b(st|ste|ft|mt)\b/g,
    (word) => ABBREVIATIONS[word] ?? word
  );
}

/** The keys that a partly typed name may match: a final "st" can be "Saint" or begin "Stockholm". */
export function createQueryKeys(query: string): string[] {
  const key = createSearchKey(query);
  const words = normalizeText(query).split(' ');
  const literalKey = key.replace(/[^ ]+$/, words[words.length - 1] ?? '');
  return [...new Set([key, literalKey])].filter((value) => value !== '');
}
