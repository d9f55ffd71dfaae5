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
  ς: 'σ',
};

const ABBREVIATIONS: Readonly<Record<string, string>> = {
  st: 'saint',
  ste: 'sainte',
  ft: 'fort',
  mt: 'mount',
};

/** Everything outside the Unicode blocks of letters. */
const PUNCTUATION_PATTERN = /[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** Lower-case words of any script, separated by single spaces, without accents, apostrophes or punctuation. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`ʻʼ]/g, '')
    .replace(/[^ -~]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(PUNCTUATION_PATTERN, ' ')
    .trim();
}

/** The form in which names are compared: normalised, with "St." and the like spelled out. */
export function createSearchKey(text: string): string {
  return normalizeText(text).replace(
    /\b(st|ste|ft|mt)\b/g,
    (word) => ABBREVIATIONS[word] ?? word
  );
}

export function isLatinKey(key: string): boolean {
  return /^[a-z0-9 ]*$/.test(key);
}

/** The keys that a partly typed name may match: a final "st" can be "Saint" or begin "Stockholm". */
export function createQueryKeys(query: string): string[] {
  const key = createSearchKey(query);
  const words = normalizeText(query).split(' ');
  const literalKey = key.replace(/[^ ]+$/, words[words.length - 1] ?? '');
  return [...new Set([key, literalKey])].filter((value) => value !== '');
}
