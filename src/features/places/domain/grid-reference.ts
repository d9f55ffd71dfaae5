import { type GeoPoint, wrapLongitude } from '@ridgelink/protocol';
import Mgrs from 'geodesy/mgrs';
import Utm from 'geodesy/utm';
import { fromThrowable } from 'neverthrow';

import {
  createInvalidResult,
  type ParsedCoordinates,
} from './parsed-coordinates';

/** The latitude bands, from 80°S. Each spans 8°, except X, which spans 12°. */
const BAND_LETTERS = 'cdefghjklmnpqrstuvwx';
/** A reference near the edge of a band may carry the letter of its neighbour. */
const BAND_TOLERANCE_DEG = 0.5;

const LABEL_PATTERN =
  /\b(?:utm|mgrs|usng|zone|wgs ?84)\b|[:=;/()]|,(?!\d{1,3}\b)/g;
const ZONE = String.raw`(\d\d?) ?(north|south|[c-hj-np-x]| )`;
const EASTING = String.raw`(?:(?:easting|e) ?)?(0?\d{6}(?:[.,]\d+)?) ?m? ?e?`;
const NORTHING = String.raw`(?:(?:northing|n) ?)?(\d{4,8}(?:[.,]\d+)?) ?m? ?n?`;
const UTM_PATTERN = new RegExp(`^${ZONE} ?${EASTING} ${NORTHING}$`);
const UTM_ZONE_LAST_PATTERN = new RegExp(`^${EASTING} ${NORTHING} ${ZONE}$`);
const MGRS_PATTERN =
  /^(\d\d?) ?([c-hj-np-x]) ?([a-hj-np-z])([a-hj-np-v]) ?(\d+)(?: (\d+))?$/;
const MGRS_MAX_DIGIT_COUNT = 5;

/** Reads UTM or MGRS on WGS 84 from normalised text. Returns null for text that is neither. */
export function parseGridReference(input: string): ParsedCoordinates | null {
  const text = input.replace(LABEL_PATTERN, ' ').replace(/\s+/g, ' ').trim();
  return parseUtm(text) ?? parseMgrs(text);
}

function parseUtm(text: string): ParsedCoordinates | null {
  const match = UTM_PATTERN.exec(
    text.replace(UTM_ZONE_LAST_PATTERN, '$3$4 $1 $2')
  );
  if (!match) return null;
  const [, zone = '', letter = '', easting = '', northing = ''] = match;
  if (letter === ' ') return createInvalidResult('gridWithoutBand');
  const convert = (hemisphere: 'N' | 'S') =>
    convertUtm(
      () =>
        new Utm(
          Number(zone),
          hemisphere,
          Number(easting.replace(',', '.')),
          Number(northing.replace(',', '.'))
        )
    );

  if (letter === 'n' || letter === 'north') {
    return createResult(convert('N'), 'utm');
  }
  if (letter === 'south') return createResult(convert('S'), 'utm');
  const position = selectInBand(convert(letter > 'm' ? 'N' : 'S'), letter);
  // "S" is both the band from 32°N to 40°N and the southern hemisphere.
  const southernPosition = letter === 's' ? convert('S') : null;
  return position && southernPosition
    ? { kind: 'position', position, notation: 'utm', southernPosition }
    : createResult(position ?? southernPosition, 'utm');
}

/** The position is the centre of the square that the digits resolve. */
function parseMgrs(text: string): ParsedCoordinates | null {
  const match = MGRS_PATTERN.exec(text);
  if (!match) return null;
  const [
    ,
    zone,
    band = '',
    column = '',
    row = '',
    digits = '',
    northingDigits,
  ] = match;
  const easting = northingDigits ? digits : digits.slice(0, digits.length / 2);
  const northing = northingDigits ?? digits.slice(easting.length);
  if (
    easting.length !== northing.length ||
    easting.length > MGRS_MAX_DIGIT_COUNT
  ) {
    return createInvalidResult('gridDigitCount');
  }

  const squareSizeM = 10 ** (MGRS_MAX_DIGIT_COUNT - easting.length);
  const position = convertUtm(() =>
    new Mgrs(
      Number(zone),
      band.toUpperCase(),
      column.toUpperCase(),
      row.toUpperCase(),
      (Number(easting) + 0.5) * squareSizeM,
      (Number(northing) + 0.5) * squareSizeM
    ).toUtm()
  );
  return createResult(selectInBand(position, band), 'mgrs');
}

/** Returns null when `createUtm` throws, as the library does for a value out of range. */
function convertUtm(createUtm: () => Utm): GeoPoint | null {
  return fromThrowable(() => createUtm().toLatLon())()
    .map(({ lat, lon }) => ({ lat, lon: wrapLongitude(lon) }))
    .unwrapOr(null);
}

/** Returns `position` only if it lies in the latitude band `letter`. */
function selectInBand(
  position: GeoPoint | null,
  letter: string
): GeoPoint | null {
  const southLat = -80 + 8 * BAND_LETTERS.indexOf(letter);
  const northLat = southLat + (letter === 'x' ? 12 : 8);
  const isInBand =
    position !== null &&
    position.lat >= southLat - BAND_TOLERANCE_DEG &&
    position.lat <= northLat + BAND_TOLERANCE_DEG;
  return isInBand ? position : null;
}

function createResult(
  position: GeoPoint | null,
  notation: 'utm' | 'mgrs'
): ParsedCoordinates {
  return position
    ? { kind: 'position', position, notation }
    : createInvalidResult('gridOutOfRange');
}
