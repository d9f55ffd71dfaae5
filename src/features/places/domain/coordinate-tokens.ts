/** One coordinate as written, such as `N51 58.123` or `lon -105.2`. */
export interface Angle {
  readonly label: 'lat' | 'lon' | null;
  /** `n`, `s`, `e` or `w`. */
  readonly hemisphere: string | null;
  /** `+` or `-`. */
  readonly sign: string | null;
  /** Unsigned degrees, then any minutes and seconds. */
  readonly components: readonly number[];
  readonly hasUnitSymbol: boolean;
  /** True when the components were written without separators, as in `373503N`. */
  readonly isPacked: boolean;
}

/** Maps typographic variants to plain characters. The order is significant. */
const CHARACTER_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Zero-width and bidirectional formatting characters.
  [/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, ''],
  [/[\u2010-\u2015−]/g, '-'],
  [/[º˚]/g, '°'],
  [/[′’‘´`ʹʼ]/g, "'"],
  [/''|[″“”ʺ]/g, '"'],
];

const SYNTAX_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/"?\blat(?:itude)?(?![a-z])\.?"?\s*[:=]?/g, ' lat '],
  [/"?\b(?:longitude|long?|lng)(?![a-z])\.?"?\s*[:=]?/g, ' lon '],
  [/north|south|east|west/g, ' $& '],
  [/\b(?:(n)orth|(s)outh|(e)ast|(w)est)\b/g, '$1$2$3$4'],
  [/deg(?:rees?)?/g, '°'],
  [/min(?:ute)?s?/g, "'"],
  [/sec(?:ond)?s?/g, '"'],
  // 37d35m03s. Only an "s" that follows minutes marked by "m" is not south.
  [/(\d) ?[d*]/g, '$1°'],
  [/(\d) ?m ?([\d.]+) ?s/g, `$1'$2"`],
  [/(°[\d. ]+)m/g, "$1'"],
  // NMEA sentences put a comma before the hemisphere.
  [/^([\d.]+),([ns]),([\d.]+),([ew])$/, '$1$2 $3$4'],
  // 37:35:03, and 37-35-03 as in licence databases.
  [/(\d):(?=\d)/g, '$1 '],
  [/(\d)-(\d\d?)-(\d\d?)/g, '$1 $2 $3'],
  [/[()[\]{}]/g, ' '],
  [/[;/|]/g, ' , '],
  // The full stop of a sentence, and the sign before the centre in Google's links.
  [/^@|([nsew"]|\.\d+)\.$/g, '$1'],
  // Quotation marks around the whole text.
  [/^\s*"(.*)"\s*$/, '$1'],
];

const TOKEN_PATTERN = /[+-]?\d[\d.]*|[a-z]+|\S/g;
const KNOWN_TOKEN_PATTERN = /^(?:[+-]?\d[\d.]*|lat|lon|[nsew°'",+-])$/;

/** Matches space-separated tokens: label, hemisphere, sign, degrees, minutes, seconds, hemisphere. */
const ANGLE_PATTERN =
  /^(?:(lat|lon) )?(?:([nsew]) )?([+-])?(\d+\.?\d*)(?: °)?(?: (\d+\.?\d*)(?: ')?(?: (\d+\.?\d*)(?: ")?)?)?(?: ([nsew]))?$/;

/** DDMMSS or DDMM, as in aviation and NMEA, with a third digit of degrees for a longitude. */
const PACKED_LATITUDE_PATTERN = /^(\d\d)(\d\d(?:\.\d+$)?)(\d\d(?:\.\d+)?)?$/;
const PACKED_LONGITUDE_PATTERN =
  /^(\d{2,3})(\d\d(?:\.\d+$)?)(\d\d(?:\.\d+)?)?$/;

/** Lower-cases and trims `text`, and replaces typographic and full-width characters by plain ones. */
export function normalizeCharacters(text: string): string {
  return applyReplacements(text, CHARACTER_REPLACEMENTS)
    .normalize('NFKC')
    .toLowerCase()
    .trim();
}

/** Splits normalised text into tokens. Returns null when it holds anything that coordinates do not. */
export function tokenizeCoordinates(text: string): string[] | null {
  const tokens =
    applyReplacements(text, SYNTAX_REPLACEMENTS).match(TOKEN_PATTERN) ?? [];
  const isKnown = tokens.every((token) => KNOWN_TOKEN_PATTERN.test(token));
  return isKnown ? tokens : null;
}

/** Returns null unless `tokens` are exactly one angle. */
export function parseAngle(tokens: readonly string[]): Angle | null {
  const text = tokens.join(' ');
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [, label, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const hemisphere = prefix ?? suffix ?? null;
  const hasUnitSymbol = /[°'"]/.test(text);
  const unpacked =
    hemisphere && !hasUnitSymbol && minutes === undefined
      ? unpackComponents(degrees!, hemisphere)
      : undefined;
  const components = (unpacked ?? [degrees, minutes, seconds]).filter(
    (component) => component !== undefined
  );
  const hasInnerFraction = components
    .slice(0, -1)
    .some((component) => component.includes('.'));
  if (hasInnerFraction || (prefix && suffix)) return null;
  return {
    label: label === 'lat' || label === 'lon' ? label : null,
    hemisphere,
    sign: sign ?? null,
    components: components.map(Number),
    hasUnitSymbol,
    isPacked: unpacked !== undefined,
  };
}

function unpackComponents(
  digits: string,
  hemisphere: string
): (string | undefined)[] | undefined {
  const pattern = 'ns'.includes(hemisphere)
    ? PACKED_LATITUDE_PATTERN
    : PACKED_LONGITUDE_PATTERN;
  return pattern.exec(digits)?.slice(1);
}

function applyReplacements(
  text: string,
  replacements: readonly (readonly [RegExp, string])[]
): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text
  );
}
