import type { GeoPoint } from '@ridgelink/protocol';

const LOCATOR_PATTERN = /^[a-r]{2}\d{2}(?:[a-x]{2}(?:\d{2}(?:[a-x]{2})?)?)?$/;

/** How many parts each pair of characters divides its parent into, and the character of part 0. */
const LEVELS = [
  { divisionCount: 18, firstCharacter: 'a' },
  { divisionCount: 10, firstCharacter: '0' },
  { divisionCount: 24, firstCharacter: 'a' },
  { divisionCount: 10, firstCharacter: '0' },
  { divisionCount: 24, firstCharacter: 'a' },
];

/** The centre of the square that a lower-case locator of 4, 6, 8 or 10 characters names, or null for other text. */
export function parseMaidenheadLocator(text: string): GeoPoint | null {
  if (!LOCATOR_PATTERN.test(text)) return null;
  let column = 0;
  let row = 0;
  let squareCount = 1;
  LEVELS.slice(0, text.length / 2).forEach((level, pairIndex) => {
    const { divisionCount, firstCharacter } = level;
    const readDigit = (offset: number) =>
      text.charCodeAt(2 * pairIndex + offset) - firstCharacter.charCodeAt(0);
    column = column * divisionCount + readDigit(0);
    row = row * divisionCount + readDigit(1);
    squareCount *= divisionCount;
  });
  return {
    lat: (180 * (row + 0.5)) / squareCount - 90,
    lon: (360 * (column + 0.5)) / squareCount - 180,
  };
}
