import { type PrintTextVariant, printTypography } from '@/core/theme/print';

// SVG does not wrap text, and the printer's fonts cannot be measured here, so widths are estimated.

/** In em, and no less than in Helvetica, Roboto or San Francisco. The first match applies. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ \u00A0ijlI.,:;'|!·]/, 0.3],
  [/[ftr()-]/, 0.4],
  [/[mwMW@%æœжмфшщыюЖФШЩЮω]/, 1],
  [/[a-z\dß-ÿ]/, 0.6],
  // Combining accents, and the marks of Hebrew, Arabic and Thai. No line begins with one.
  [
    /[\u0300-\u036F\u0591-\u05BD\u064B-\u065F\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/,
    0,
  ],
  // Lower-case Greek and Cyrillic; Hebrew, Arabic and Thai.
  [/[\u03AC-\u03CE\u0430-\u045F\u05D0-\u06FF\u0E01-\u0E59]/, 0.64],
  [/[\u0020-\u024F−]/, 0.78],
  [/[\u0250-\u1FFF]/, 0.9],
  // Chinese, Japanese and Korean.
  [/[\u3000-\uD7AF\uFF00-\uFF60]/, 1],
];
/** Emoji and other symbols. */
const WIDE_CHARACTER_WIDTH = 1.3;
const BOLD_FACTOR = 1.07;

/** A long table repeats the same few characters. */
const widthsByCharacter = new Map<string, number>();

function getCharacterWidthEm(character: string): number {
  let widthEm = widthsByCharacter.get(character);
  if (widthEm === undefined) {
    widthEm =
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
      WIDE_CHARACTER_WIDTH;
    widthsByCharacter.set(character, widthEm);
  }
  return widthEm;
}

export function estimateTextWidth(
  text: string,
  variant: PrintTextVariant
): number {
  const { size, isBold } = printTypography[variant];
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * size * (isBold ? BOLD_FACTOR : 1);
}

/** Breaks at spaces, and within a word that is wider than `maxWidth`. It gives at least one line. */
export function wrapText(
  text: string,
  variant: PrintTextVariant,
  maxWidth: number
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function append(piece: string, width: number) {
    if (line !== '' && lineWidth + width > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += width;
  }

  for (const word of text.match(/[^ ]+ */g) ?? []) {
    const width = estimateTextWidth(word, variant);
    if (width <= maxWidth) append(word, width);
    else
      for (const character of word)
        append(character, estimateTextWidth(character, variant));
  }
  return [...lines, line.trimEnd()];
}
