import {
  METERS_PER_FOOT,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
  roundToDecimals,
} from '@ridgelink/protocol';

/** Building a format takes longer than computing a link, so there is one, and values are rounded beforehand. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 10,
});

export function formatNumber(value: number, decimalCount = 1): string {
  return NUMBER_FORMAT.format(roundToDecimals(value, decimalCount));
}

/** For example `98.4 ft (30 m)`. */
export function formatHeight(heightM: number): string {
  return `${formatNumber(heightM / METERS_PER_FOOT)} ft (${formatNumber(heightM)} m)`;
}

/** For example `12.4 mi (20 km)`. */
export function formatDistance(distanceM: number): string {
  const miles = formatNumber(distanceM / METERS_PER_MILE);
  return `${miles} mi (${formatNumber(distanceM / METERS_PER_KILOMETER, 2)} km)`;
}
