import { fromThrowable } from 'neverthrow';

import { normalizeCharacters } from './coordinate-tokens';
import { decodeOsmShortCode } from './osm-short-code';
import { parseDegrees } from './parse-degrees';
import {
  createInvalidResult,
  type ParsedCoordinates,
} from './parsed-coordinates';
import { findStatedDegrees } from './stated-degrees';

const LINK_PATTERN =
  /\bgeo: ?[^\s<>]*|\b(?:https?|maps|comgooglemaps):\/\/[^\s<>]+|\b(?:[a-z0-9-]{1,63}\.){1,4}[a-z]{2,5}\/[^\s<>]+/gi;
/** The hosts whose pairs of numbers are known to be latitude first. Some others put longitude first. */
const KNOWN_HOST_PATTERN =
  /^(?:geo:|maps:|comgooglemaps:|(?:https?:\/\/)?(?:[\w-]+\.)*(?:google|apple|openstreetmap|osm|osmand|bing|waze|caltopo)\.)/i;
const SHORT_LINK_PATTERN =
  /\b(?:goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com)?\/p|bit\.ly|tinyurl\.com|t\.co|binged\.it)\//i;
const OSM_SHORT_LINK_PATTERN = /\b(?:osm|openstreetmap)\.org\/go\/([\w~]+)/;

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;

interface LinkRule {
  readonly notation: 'mapPin' | 'mapView';
  /** Where a pattern matches twice, the last match counts: it is the destination or the selected place. */
  readonly pattern: RegExp;
  /** Turns a match into text that {@link parseDegrees} reads. */
  readonly template: string;
  /** True when the pattern itself says which number is the latitude. */
  readonly isForAnyHost: boolean;
}

function createRule(
  notation: LinkRule['notation'],
  source: string,
  template = '$1 , $2',
  isForAnyHost = false
): LinkRule {
  return {
    notation,
    pattern: new RegExp(source, 'gi'),
    template,
    isForAnyHost,
  };
}

/** In order of precedence: every kind of pin comes before the centre of the view. */
const LINK_RULES: readonly LinkRule[] = [
  // Google: a place's data, the stops of directions, and coordinates in the path.
  createRule('mapPin', `!3d${NUMBER}!4d${NUMBER}`),
  createRule('mapPin', `!2m2!1d${NUMBER}!2d${NUMBER}`, '$2 , $1'),
  createRule('mapPin', '/(?:place|search|dir/[^/]*)/([^/?@]+)', '$1'),
  // OpenStreetMap's marker, destination and queried point, OpenTopoMap's marker, OsmAnd's and Bing's.
  createRule('mapPin', `mlat=${NUMBER}&mlon=${NUMBER}`, '$1 , $2', true),
  createRule('mapPin', `mlon=${NUMBER}&mlat=${NUMBER}`, '$2 , $1', true),
  createRule('mapPin', `[?&]route=[^;&]*;${NUMBER},${NUMBER}`),
  createRule('mapPin', `/query\\?lat=${NUMBER}&lon=${NUMBER}`),
  createRule('mapPin', `#marker=[\\d.]+/${NUMBER}/${NUMBER}`, '$1 , $2', true),
  createRule('mapPin', `[?&]pin=${NUMBER},${NUMBER}`),
  createRule('mapPin', `sp=point\\.${NUMBER}_${NUMBER}`),
  // A query or destination of Google, Apple or Android, with an optional label.
  createRule(
    'mapPin',
    '[?&](?:q|query|coordinate|destination|daddr|marker)=(?:loc:|[^&@]*@)?([^&#(]+)',
    '$1'
  ),
  // RFC 5870. Android writes 0,0 when the destination is in the query.
  createRule(
    'mapPin',
    `^geo: ?(?!0(?:\\.0+)?,0(?:\\.0+)?\\?)${NUMBER}, ?${NUMBER}`
  ),
  createRule('mapPin', `(?:apple\\.|^maps:).*[?&]ll=${NUMBER}, ?${NUMBER}`),
  createRule('mapView', `/@${NUMBER},${NUMBER}`),
  createRule('mapView', `/embed\\?.*?!2d${NUMBER}!3d${NUMBER}`, '$2 , $1'),
  createRule(
    'mapView',
    `[?&#](?:ll|sll|center|viewpoint|cp)=${NUMBER}[,~] ?${NUMBER}`
  ),
  createRule('mapView', `#map=[\\d.]+/${NUMBER}/${NUMBER}`, '$1 , $2', true),
  createRule(
    'mapView',
    `[?&#!]lat=${NUMBER}&(?:lon|lng)=${NUMBER}`,
    '$1 , $2',
    true
  ),
];

/** Reads the position from a map link or `geo:` URI anywhere in `text`, without a request. Returns null when there is no link. */
export function parseMapLink(text: string): ParsedCoordinates | null {
  const links = text.match(LINK_PATTERN);
  if (!links) return null;
  // Punctuation after a link belongs to the sentence.
  const readings = links.map((link) => parseLink(link.replace(/[.,;]+$/, '')));
  // A shared message often states the coordinates beside a short link.
  readings.push(findStatedDegrees(text.replace(LINK_PATTERN, ' ')));
  return readings.find(({ kind }) => kind === 'position') ?? readings[0]!;
}

function parseLink(encodedLink: string): ParsedCoordinates {
  const link = decodeLink(encodedLink);
  if (/;crs=(?!wgs84)/i.test(link)) return createInvalidResult('ambiguous');
  const shortCode = OSM_SHORT_LINK_PATTERN.exec(link)?.[1];
  if (shortCode) {
    const notation = /\?m\b/.test(link) ? 'mapPin' : 'mapView';
    const position = decodeOsmShortCode(shortCode);
    return { kind: 'position', position, notation };
  }

  const isKnownHost = KNOWN_HOST_PATTERN.test(link);
  const readings = LINK_RULES.filter(
    ({ isForAnyHost }) => isKnownHost || isForAnyHost
  ).map((rule) => applyRule(rule, link));
  return (
    readings.find((reading) => reading !== null) ??
    createInvalidResult(
      SHORT_LINK_PATTERN.test(link) ? 'shortLink' : 'linkWithoutPosition'
    )
  );
}

/** Returns null when the rule finds no coordinates, as in a query for a name. */
function applyRule(
  { notation, pattern, template }: LinkRule,
  link: string
): ParsedCoordinates | null {
  const match = link.match(pattern)?.pop();
  if (!match) return null;
  const reading = parseDegrees(
    // In a link a comma between digits is never a decimal comma.
    normalizeCharacters(match.replace(pattern, template)).replace(/,/g, ' , ')
  );
  if (reading.kind === 'position') return { ...reading, notation };
  const isOutOfRange =
    reading.kind === 'invalid' && reading.reason.endsWith('OutOfRange');
  return isOutOfRange ? reading : null;
}

/** Leaves a malformed escape as it is, since shared links are often cut short. */
function decodeLink(link: string): string {
  return link
    .replace(/(?:%[\da-f]{2})+/gi, (escapes) =>
      fromThrowable(decodeURIComponent)(escapes).unwrapOr(escapes)
    )
    .replace(/\+/g, ' ')
    .replace(/&amp;/g, '&');
}
