import { normalizeCharacters } from './coordinate-tokens';
import { parseGridReference } from './grid-reference';
import { parseMaidenheadLocator } from './maidenhead';
import { parseMapLink } from './map-link';
import { parseDegrees } from './parse-degrees';
import { type ParsedCoordinates, TEXT_RESULT } from './parsed-coordinates';
import { findStatedDegrees } from './stated-degrees';

const MAX_LINK_TEXT_LENGTH = 8000;
const MAX_TEXT_LENGTH = 200;

/** Reads a position from degrees in any notation, UTM, MGRS, a Maidenhead locator, or text with a map link. */
export function parseCoordinates(input: string): ParsedCoordinates {
  if (input.length > MAX_LINK_TEXT_LENGTH) return TEXT_RESULT;
  const link = parseMapLink(input);
  if (link) return link;

  const text = normalizeCharacters(input);
  if (text.length > MAX_TEXT_LENGTH) return TEXT_RESULT;
  const position = parseMaidenheadLocator(text);
  if (position) return { kind: 'position', position, notation: 'locator' };
  return parseGridReference(text) ?? parseDegrees(text);
}

/** As {@link parseCoordinates}, but decimal degrees may also stand among other text, as when they are copied from a message. */
export function findCoordinates(input: string): ParsedCoordinates {
  const parsed = parseCoordinates(input);
  const isUnread =
    parsed.kind === 'text' ||
    (parsed.kind === 'invalid' && parsed.reason === 'ambiguous');
  if (!isUnread || input.length > MAX_TEXT_LENGTH) return parsed;
  const stated = findStatedDegrees(input);
  return stated.kind === 'position' ? stated : parsed;
}
