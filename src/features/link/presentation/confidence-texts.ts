import {
  type Availability,
  clampToRange,
  type FadeMargin,
  MAX_AVAILABILITY_PERCENT,
  roundToDecimals,
} from '@ridgelink/protocol';

import { t } from '@/core/i18n/translate';
import {
  floorToTenth,
  formatNumber,
  formatTrimmed,
} from '@/core/units/format-number';
import { formatQuantity, type Quantity } from '@/core/units/quantity';

import type { LinkResult } from '../domain/link-result';
import type { LabelledValue } from './link-texts';

// How sure a link is: its chance of working, and its availability over a year.

const CHANCE_STEP_PERCENT = 5;
const CHANCE_RANGE = {
  min: CHANCE_STEP_PERCENT,
  max: 100 - CHANCE_STEP_PERCENT,
};
const MAX_AVAILABILITY_DECIMAL_COUNT = 3;

/** Largest first. Each is used from 1.5 times its length, so that rounding stays within a third. */
const DURATION_UNITS = [
  { symbol: 'days', seconds: 86_400 },
  { symbol: 'h', seconds: 3600 },
  { symbol: 'min', seconds: 60 },
] as const;

/** In steps of 5 %, and never 0 or 100. The short form uses symbols for the words. */
export function describeChance(probability: number, isShort = false): Quantity {
  const rounded =
    Math.round((probability * 100) / CHANCE_STEP_PERCENT) * CHANCE_STEP_PERCENT;
  const percent = clampToRange(rounded, CHANCE_RANGE);
  const relation =
    rounded === percent ? 'about' : rounded > percent ? 'over' : 'under';
  const form = isShort ? 'chanceShort' : 'chance';
  return { figure: t(`${form}.${relation}`, { percent }), unit: '%' };
}

/** Rounded down, to one digit after the leading nines. */
export function describeAvailability({ percent }: Availability): Quantity {
  if (percent > MAX_AVAILABILITY_PERCENT) {
    const limit = formatTrimmed(
      MAX_AVAILABILITY_PERCENT,
      MAX_AVAILABILITY_DECIMAL_COUNT
    );
    return { figure: t('chanceShort.over', { percent: limit }), unit: '%' };
  }
  const decimalCount = clampToRange(
    Math.floor(-Math.log10(100 - percent)) + 1,
    {
      min: 0,
      max: MAX_AVAILABILITY_DECIMAL_COUNT,
    }
  );
  const scale = 10 ** decimalCount;
  const flooredPercent =
    Math.floor(roundToDecimals(percent * scale, 6)) / scale;
  return { figure: formatTrimmed(flooredPercent, decimalCount), unit: '%' };
}

export function formatYearlyOutage(outageS: number): string {
  const unit = DURATION_UNITS.find(({ seconds }) => outageS >= 1.5 * seconds);
  if (!unit) return t('outageNegligible');
  return t('outagePerYear', {
    duration: formatQuantity({
      figure: formatNumber(outageS / unit.seconds, 0),
      unit: t(`duration.${unit.symbol}`),
    }),
  });
}

/** `99.95 %, about 4 h a year` */
export function formatAvailability(availability: Availability): string {
  const { multipathOutageS, rainOutageS } = availability;
  return [
    formatQuantity(describeAvailability(availability)),
    formatYearlyOutage(multipathOutageS + rainOutageS),
  ].join(', ');
}

export function listOutageValues(availability: Availability): LabelledValue[] {
  return [
    {
      label: t('outageMultipath'),
      value: formatYearlyOutage(availability.multipathOutageS),
    },
    {
      label: t('outageRain'),
      value: formatYearlyOutage(availability.rainOutageS),
    },
  ];
}

/** The margin that the link has, then that which each target needs. Only a target has `isMet`. */
export function listFadeMarginValues({
  availableDb,
  required,
}: FadeMargin): (LabelledValue & { readonly isMet?: boolean })[] {
  const formatMargin = (marginDb: number) =>
    formatQuantity({ figure: formatNumber(marginDb, 1), unit: 'dB' });
  return [
    {
      label: t('fadeMarginAvailable'),
      // Rounded down, as the link's margin is.
      value: formatMargin(floorToTenth(availableDb)),
    },
    ...required.map(({ percent, marginDb }) => ({
      label: t('fadeMarginRequired', {
        percent: formatTrimmed(percent, MAX_AVAILABILITY_DECIMAL_COUNT),
      }),
      value: formatMargin(marginDb),
      isMet: availableDb >= marginDb,
    })),
  ];
}

/** Empty for a result without an availability or a fade margin. */
export function listAvailabilityValues({
  availability,
  fadeMargin,
}: LinkResult): LabelledValue[] {
  const outageValues = availability
    ? [
        { label: t('availability'), value: formatAvailability(availability) },
        ...listOutageValues(availability),
      ]
    : [];
  return outageValues.concat(
    fadeMargin ? listFadeMarginValues(fadeMargin) : []
  );
}
