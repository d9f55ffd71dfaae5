import { normalizeCharacters } from './coordinate-tokens';
import { parseDegrees } from './parse-degrees';
import { type ParsedCoordinates, TEXT_RESULT } from './parsed-coordinates';

/** Three decimals or more, which a height, a price or a version number seldom has. */
const DEGREES = String.raw`-?\d{1,3}\.\d{3,}°?`;
const LATITUDE = String.raw`(?:lat[a-z]*\W+?)?${DEGREES}(?: ?[ns]\b)?`;
const LONGITUDE = String.raw`(?:(?:lon|lng)[a-z]*\W+?)?${DEGREES}(?: ?[ew]\b)?`;
const PAIR_PATTERN = new RegExp(`${LATITUDE}[,;\\s]+${LONGITUDE}`);
const HEMISPHERE = '(?:[nsewo]|north|south|east|west|sud|sur|ouest|oeste)';

/** Text before a pair that would change its meaning. */
const LEADING_QUALIFIERS = [
  // More of a number.
  /(?:[\d.°-]|\d°? )$/,
  new RegExp(`(?:^|[^\\w'])${HEMISPHERE}[ :)]*$`),
  // The longitude's label.
  /\b(?:long?|longitude|lng|x)\W*(?:lat[a-z]*\W*)?$/,
  // Well-known text, GeoJSON and KML put the longitude first.
  /(?:point|linestring|polygon)[ zm]*\([( ]*$|coordinates(?:>|"?: ?\[)[[ ]*$/,
];
/** Text after a pair that would change its meaning. */
const TRAILING_QUALIFIERS = [
  /^[, ]*['"]/,
  new RegExp(`^[,°( ]*${HEMISPHERE}\\b`),
  // Of three such numbers, either pair may be the position.
  new RegExp(`^[,;\\s]+${DEGREES}`),
  // Two frequencies.
  /^ ?[kmg]hz/,
];

/** Finds a latitude and a longitude in decimal degrees among other text, such as a name or an altitude. */
export function findStatedDegrees(input: string): ParsedCoordinates {
  const text = normalizeCharacters(input);
  const match = PAIR_PATTERN.exec(text);
  if (!match) return TEXT_RESULT;
  const leadingText = text.slice(0, match.index);
  const trailingText = text.slice(match.index + match[0].length);
  const isQualified =
    LEADING_QUALIFIERS.some((pattern) => pattern.test(leadingText)) ||
    TRAILING_QUALIFIERS.some((pattern) => pattern.test(trailingText));
  return isQualified ? TEXT_RESULT : parseDegrees(match[0]);
}
