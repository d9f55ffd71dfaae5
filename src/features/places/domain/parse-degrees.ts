import { isInRange, LIMITS } from '@ridgelink/protocol';

import {
  type Angle,
  parseAngle,
  tokenizeCoordinates,
} from './coordinate-tokens';
import {
  createInvalidResult,
  type ParsedCoordinates,
  TEXT_RESULT,
} from './parsed-coordinates';

type Axis = 'lat' | 'lon';

/** A latitude, then a longitude that is "Ost" in German or "ouest" in French. */
const LETTER_O_PATTERN =
  /^(?:\d[^a-z]*[ns][^a-z]*\d[^a-z]*o|[ns][^a-z]*\d[^a-z]*o ?\d[^a-z]*)$/;

/**
 * Reads a latitude and a longitude, in decimal degrees or with minutes and seconds, from normalised text.
 * Latitude comes first unless labels or hemispheres say otherwise. Input with two readings is invalid.
 */
export function parseDegrees(text: string): ParsedCoordinates {
  // A bare integer is a postcode or begins a name, such as 100 Mile House.
  if (!/\d/.test(text) || /^\d+$|^\d{4,}-\d+$/.test(text)) return TEXT_RESULT;
  if (LETTER_O_PATTERN.test(text))
    return createInvalidResult('ambiguousHemisphere');
  const mayHaveDecimalCommas = /\d,\d/.test(text) && !/\d\.\d/.test(text);
  return mayHaveDecimalCommas ? parseWithDecimalCommas(text) : parsePair(text);
}

function parseWithDecimalCommas(text: string): ParsedCoordinates {
  const decimalText = text.replace(/(\d+),(\d+)/g, '$1.$2');
  const decimalReading = parsePair(decimalText);
  if (decimalReading.kind === 'text') return TEXT_RESULT;
  // "37,105" is one number or two; in "37,5,105" either comma may be the separator.
  const hasSecondReading =
    parsePair(text).kind === 'position' || /\d,\d+(?![\d.])/.test(decimalText);
  return hasSecondReading ? createInvalidResult('ambiguous') : decimalReading;
}

/** Tries every split of `text` into two angles, and accepts it when exactly one gives a position. */
function parsePair(text: string): ParsedCoordinates {
  const tokens = tokenizeCoordinates(text);
  if (!tokens) return TEXT_RESULT;
  if (tokens[tokens.length - 1] === ',') tokens.pop();
  // A single angle with a mark, such as "N37 35", is not two bare numbers.
  const single = parseAngle(tokens);
  if (single && (single.hasUnitSymbol || getAxis(single))) {
    return createInvalidResult('incomplete');
  }

  const readings = tokens.flatMap((token, index): ParsedCoordinates[] => {
    const first = parseAngle(tokens.slice(0, index));
    const rest = tokens.slice(token === ',' ? index + 1 : index);
    if (!first) return [];
    if (!/\d/.test(rest.join(''))) return [createInvalidResult('incomplete')];
    const second = parseAngle(rest);
    return second ? [combineAngles(first, second)] : [];
  });
  const positions = readings.filter(({ kind }) => kind === 'position');
  if (positions.length > 1) return createInvalidResult('ambiguous');
  return (
    positions[0] ??
    readings.find(
      (reading) => reading.kind === 'invalid' && reading.reason !== 'incomplete'
    ) ??
    createInvalidResult(
      single || readings.length > 0 ? 'incomplete' : 'ambiguous'
    )
  );
}

function combineAngles(first: Angle, second: Angle): ParsedCoordinates {
  if (!areNotationsConsistent(first, second))
    return createInvalidResult('incomplete');
  const firstAxis = getAxis(first);
  const secondAxis = getAxis(second);
  if (
    [first, second].some(contradictsHemisphere) ||
    (firstAxis && firstAxis === secondAxis)
  ) {
    return createInvalidResult('conflictingHemispheres');
  }
  const subdivisions = [first, second].flatMap((angle) =>
    angle.components.slice(1)
  );
  if (subdivisions.some((value) => value >= 60)) {
    return createInvalidResult('minutesOutOfRange');
  }

  const isLongitudeFirst = firstAxis === 'lon' || secondAxis === 'lat';
  const lat = convertToDegrees(isLongitudeFirst ? second : first);
  const lon = convertToDegrees(isLongitudeFirst ? first : second);
  if (!isInRange(lat, LIMITS.lat))
    return createInvalidResult('latitudeOutOfRange');
  if (!isInRange(lon, LIMITS.lon))
    return createInvalidResult('longitudeOutOfRange');
  return { kind: 'position', position: { lat, lon }, notation: 'degrees' };
}

/** False for input that is cut short, such as "37.5N 105.2", which must not be taken as east. */
function areNotationsConsistent(first: Angle, second: Angle): boolean {
  const angles = [first, second];
  const haveSameComponentCount =
    first.components.length === second.components.length;
  // "10513W" is 105°13′ beside "3735N", but may be 1°05′13″ beside "373503N".
  if (first.isPacked || second.isPacked) {
    return first.isPacked && second.isPacked && haveSameComponentCount;
  }
  if (first.hemisphere || second.hemisphere) {
    return angles.every(({ hemisphere, sign }) => hemisphere ?? sign);
  }
  return (
    angles.every(({ label }) => label) ||
    angles.every(({ hasUnitSymbol }) => hasUnitSymbol) ||
    haveSameComponentCount
  );
}

function getAxis({ label, hemisphere }: Angle): Axis | null {
  if (!hemisphere) return label;
  return hemisphere === 'n' || hemisphere === 's' ? 'lat' : 'lon';
}

function isNegative({ hemisphere, sign }: Angle): boolean {
  return hemisphere ? hemisphere === 's' || hemisphere === 'w' : sign === '-';
}

/** True for "lat 37 E" and "-37 N". In "-105 W" the sign agrees with the hemisphere. */
function contradictsHemisphere(angle: Angle): boolean {
  return (
    (angle.label !== null && angle.label !== getAxis(angle)) ||
    (angle.sign !== null && (angle.sign === '-') !== isNegative(angle))
  );
}

function convertToDegrees(angle: Angle): number {
  const [degrees = 0, minutes = 0, seconds = 0] = angle.components;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return isNegative(angle) && magnitude > 0 ? -magnitude : magnitude;
}
