import {
  type HeightReference,
  METERS_PER_FOOT,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
  roundToDecimals,
} from '@ridgelink/protocol';

import { t } from '../i18n/translate';
import { formatNumber, formatTrimmed } from './format-number';
import { formatQuantity, type Quantity } from './quantity';

export const LENGTH_SYSTEMS = ['imperial', 'metric'] as const;
export type LengthSystem = (typeof LENGTH_SYSTEMS)[number];

export interface LengthUnit {
  readonly symbol: string;
  readonly meters: number;
}

export const LENGTH_UNITS: Record<
  LengthSystem,
  { readonly short: LengthUnit; readonly long: LengthUnit }
> = {
  imperial: {
    short: { symbol: 'ft', meters: METERS_PER_FOOT },
    long: { symbol: 'mi', meters: METERS_PER_MILE },
  },
  metric: {
    short: { symbol: 'm', meters: 1 },
    long: { symbol: 'km', meters: METERS_PER_KILOMETER },
  },
};

/** Feet or metres below one mile or kilometre, and miles or kilometres from there. */
export function selectDistanceUnit(
  distanceM: number,
  system: LengthSystem
): LengthUnit {
  const { short, long } = LENGTH_UNITS[system];
  return distanceM < long.meters ? short : long;
}

export function describeDistance(
  distanceM: number,
  system: LengthSystem
): Quantity {
  const unit = selectDistanceUnit(distanceM, system);
  const decimalCount = unit === LENGTH_UNITS[system].long ? 1 : 0;
  return {
    figure: formatNumber(distanceM / unit.meters, decimalCount),
    unit: unit.symbol,
  };
}

/** Three significant digits below 100, so that a small Fresnel radius stays within 1 %. */
export function describeHeight(
  heightM: number,
  system: LengthSystem,
  formatFigure = formatNumber
): Quantity {
  const { symbol, meters } = LENGTH_UNITS[system].short;
  const magnitude = Math.abs(heightM / meters);
  const decimalCount =
    magnitude >= 100 || magnitude === 0 ? 0 : magnitude >= 10 ? 1 : 2;
  return { figure: formatFigure(heightM / meters, decimalCount), unit: symbol };
}

export function formatDistance(
  distanceM: number,
  system: LengthSystem
): string {
  return formatQuantity(describeDistance(distanceM, system));
}

export function formatHeight(heightM: number, system: LengthSystem): string {
  return formatQuantity(describeHeight(heightM, system));
}

export interface AntennaHeight {
  readonly heightM: number;
  readonly heightRef: HeightReference;
}

export function formatAntennaHeight(
  { heightM, heightRef }: AntennaHeight,
  system: LengthSystem
): string {
  const { symbol, meters } = LENGTH_UNITS[system].short;
  const height = formatQuantity({
    figure: formatTrimmed(heightM / meters, 1),
    unit: symbol,
  });
  return heightRef === 'AMSL' ? t('heightAboveSeaLevel', { height }) : height;
}

/** The parts of an area, rounded so that they add up to their total as {@link formatArea} shows it. */
export function formatAreaParts(
  areasM2: readonly number[],
  system: LengthSystem
): string[] {
  const { symbol, meters } = LENGTH_UNITS[system].long;
  let total = 0;
  const runningSums = areasM2.map((areaM2) => (total += areaM2 / meters ** 2));
  const decimalCount = total >= 100 || total === 0 ? 0 : total >= 1 ? 1 : 3;
  const roundedSums = runningSums.map((sum) =>
    roundToDecimals(sum, decimalCount)
  );
  return roundedSums.map((sum, index) => {
    const part = sum - (roundedSums[index - 1] ?? 0);
    const figure =
      part === 0 && areasM2[index]! > 0
        ? `<${formatNumber(10 ** -decimalCount, decimalCount)}`
        : formatNumber(part, decimalCount);
    return formatQuantity({ figure, unit: `${symbol}²` });
  });
}

export function formatArea(areaM2: number, system: LengthSystem): string {
  return formatAreaParts([areaM2], system)[0]!;
}
