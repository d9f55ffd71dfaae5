import { normalizeCharacters } from './coordinate-tokens';
import { parseDegrees } from './parse-degrees';
import { type ParsedCoordinates, TEXT_RESULT } from './parsed-coordinates';

/** Three decimals or more, which a height, a price or a version number seldom has. */
const DEGREES = String.raw`-?\d{1,3}\.\d{3,}°?`;
const LATITUDE = String.raw`(?:lat[a-z]*\W+?)?${DEGREES}(?: ?[ns]\b)?`;
const LONGITUDE = String.raw`(?:(?:lon|lng)[a-z]*\W+?)?${DEGREES}(?: ?[ew]\b)?`;
const PAIR_PATTERN = new RegExp(`${LATITUDE}[,;\\s]+${LONGITUDE}`);
/** Text around a pair that would change its meaning: more of a number, a hemisphere, or the longitude's label. */
const QUALIFIER_BEFORE_PATTERN =
  /(?:[\d.°-]|\d°? |\b[nsew] ?|\b(?:lon|lng|x|point)[a-z]*\W*(?:lat[a-z]*\W*)?)$/;
const QUALIFIER_AFTER_PATTERN =
  /^[, ]*(?:['"]|(?:[nsewo]|north|south|east|west)\b)/;

/** Finds a latitude and a longitude in decimal degrees among other text, such as a name or an altitude. */
export function findStatedDegrees(input: string): ParsedCoordinates {
  const text = normalizeCharacters(input);
  const match = PAIR_PATTERN.exec(text);
  if (!match) return TEXT_RESULT;
  const isQualified =
    QUALIFIER_BEFORE_PATTERN.test(text.slice(0, match.index)) ||
    QUALIFIER_AFTER_PATTERN.test(text.slice(match.index + match[0].length));
  return isQualified ? TEXT_RESULT : parseDegrees(match[0]);
}
