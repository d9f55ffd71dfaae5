import { type GeoPoint, METERS_PER_KILOMETER } from '@ridgelink/protocol';
import { magneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

/** The World Magnetic Model's blackout zone, in which a compass is unreliable. */
const MIN_HORIZONTAL_INTENSITY_NT = 2000;

/** How far magnetic north lies east of true north. Null outside the model's years, and near a magnetic pole. */
export function computeDeclinationDeg(
  { lat, lon }: GeoPoint,
  altitudeM: number,
  time: Date
): number | null {
  const year = time.getUTCFullYear();
  if (year < MODEL_EPOCH || year >= MODEL_VALID_UNTIL) return null;
  const field = magneticField(lat, lon, altitudeM / METERS_PER_KILOMETER, time);
  return field.h < MIN_HORIZONTAL_INTENSITY_NT ? null : field.declination;
}
