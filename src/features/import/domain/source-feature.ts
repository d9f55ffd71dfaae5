import { type GeoPoint, isInRange, LIMITS } from '@ridgelink/protocol';
import type { Result } from 'neverthrow';

import type { Message } from '@/core/i18n/translate';
import { formatEditable } from '@/core/units/format-number';

import type { SourceHeight } from './height-column';
import type { ImportQuestion } from './import-result';

/** Two coordinates beyond this are in another unit, such as the metres of a projection. */
const MAX_MISTYPED_DEGREES = 1000;

/** A row, waypoint, placemark or feature as its format's reader found it, before validation. */
export interface SourceFeature {
  /** The number of the row in a table. Null in other formats. */
  readonly rowNumber: number | null;
  readonly name: string;
  /** The innermost folder of a KML placemark. Empty in other formats. */
  readonly folderName: string;
  /** An unreadable coordinate is NaN, here and in `lines`. */
  readonly points: readonly GeoPoint[];
  readonly lines: readonly (readonly GeoPoint[])[];
  /** Set when only convention says that the first coordinate is the latitude: where the pair stands in its line. */
  readonly untitledAxes: 'beforeName' | 'elsewhere' | null;
  readonly height: SourceHeight | null;
  /** Why the feature, or a part of it, cannot be imported. */
  readonly problem: Message | null;
}

export type FeaturesResult = Result<readonly SourceFeature[], Message>;

/** Features after one ambiguity of their file is resolved, with the question that it raised. */
export interface InterpretedFeatures {
  readonly features: readonly SourceFeature[];
  readonly questions: readonly ImportQuestion[];
}

export const EMPTY_FEATURE: SourceFeature = {
  rowNumber: null,
  name: '',
  folderName: '',
  points: [],
  lines: [],
  untitledAxes: null,
  height: null,
  problem: null,
};

/** Reads a coordinate that a program wrote. Returns NaN for anything but a number or its text. */
export function parseDecimal(value: unknown): number {
  if (typeof value === 'number') return value;
  // Some programs write their locale's decimal comma.
  return typeof value === 'string' && /\d/.test(value)
    ? Number(value.replace(',', '.'))
    : NaN;
}

export function createPoint(lat: unknown, lon: unknown): GeoPoint {
  return { lat: parseDecimal(lat), lon: parseDecimal(lon) };
}

/** Returns null for a usable position. */
export function findPointProblem({ lat, lon }: GeoPoint): Message | null {
  if (!Number.isFinite(lat) || !Number.isFinite(lon)) {
    return { key: 'importNoPosition' };
  }
  if (Math.min(Math.abs(lat), Math.abs(lon)) > MAX_MISTYPED_DEGREES) {
    return { key: 'importNotDegrees' };
  }
  if (!isInRange(lat, LIMITS.lat)) {
    return {
      key: isInRange(lon, LIMITS.lat)
        ? 'importLatitudeSwapped'
        : 'importLatitudeOutOfRange',
      values: { value: formatEditable(lat, 6) },
    };
  }
  if (!isInRange(lon, LIMITS.lon)) {
    const value = formatEditable(lon, 6);
    return { key: 'importLongitudeOutOfRange', values: { value } };
  }
  return lat === 0 && lon === 0 ? { key: 'importNoFix' } : null;
}
