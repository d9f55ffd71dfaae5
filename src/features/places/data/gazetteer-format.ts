import type { GeoPoint } from '@ridgelink/protocol';

/**
 * The JSON content of `assets/gazetteer.data`. Each field is one string with a line for each item,
 * which takes far less memory than arrays do. Other scripts have a field of their own, since Hermes
 * stores any string that is not ASCII as UTF-16.
 */
export interface GazetteerData {
  /** The search key of each place, most populous first. */
  readonly keys: string;
  /** The keys of each place's other names in Latin letters, with a tab before and after each. */
  readonly alternateKeys: string;
  /** As `alternateKeys`, for other scripts. */
  readonly nonLatinKeys: string;
  /** The output of {@link encodePlaceRecord} for each place, in the same order. */
  readonly records: string;
  /** The name of each region, such as "Colorado, United States". */
  readonly regionNames: string;
  /** The normalised words and codes that select each region. */
  readonly regionKeywords: string;
}

interface PlaceRecord {
  readonly name: string;
  readonly regionIndex: number;
  readonly position: GeoPoint;
}

const RADIX = 36;
/** Three decimals resolve 111 m, which is finer than the centre of a town is defined. */
const UNITS_PER_DEGREE = 1000;

/** Space-separated base-36 integers, then the URI-encoded name unless `key` implies it. */
export function encodePlaceRecord(record: PlaceRecord, key: string): string {
  const fields = [
    record.regionIndex,
    record.position.lat * UNITS_PER_DEGREE,
    record.position.lon * UNITS_PER_DEGREE,
  ].map((value) => Math.round(value).toString(RADIX));
  if (record.name !== capitalizeWords(key)) fields.push(encodeURI(record.name));
  return fields.join(' ');
}

export function decodePlaceRecord(line: string, key: string): PlaceRecord {
  const [, lat = '', lon = '', name] = line.split(' ');
  return {
    name: name ? decodeURI(name) : capitalizeWords(key),
    regionIndex: decodeRegionIndex(line),
    position: {
      lat: parseInt(lat, RADIX) / UNITS_PER_DEGREE,
      lon: parseInt(lon, RADIX) / UNITS_PER_DEGREE,
    },
  };
}

/** Reads only the first field of a record. */
export function decodeRegionIndex(line: string): number {
  return parseInt(line, RADIX);
}

function capitalizeWords(key: string): string {
  return key.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}
