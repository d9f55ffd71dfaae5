import {
  type Availability,
  clampToRange,
  MAX_AVAILABILITY_PERCENT,
  roundToDecimals,
} from '@ridgelink/protocol';

import { t } from '@/core/i18n/translate';
import { formatNumber, formatTrimmed } from '@/core/units/format-number';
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

/** Empty for a result without an availability or a fade margin. */
export function listAvailabilityValues({
  availability,
  fadeMargin,
}: LinkResult): LabelledValue[] {
  const formatMargin = (marginDb: number) =>
    formatQuantity({ figure: formatNumber(marginDb, 1), unit: 'dB' });
  const outageValues = availability && [
    {
      label: t('availability'),
      value: [
        formatQuantity(describeAvailability(availability)),
        formatYearlyOutage(
          availability.multipathOutageS + availability.rainOutageS
        ),
      ].join(', '),
    },
    {
      label: t('outageMultipath'),
      value: formatYearlyOutage(availability.multipathOutageS),
    },
    {
      label: t('outageRain'),
      value: formatYearlyOutage(availability.rainOutageS),
    },
  ];
  const marginValues = fadeMargin && [
    {
      label: t('fadeMarginAvailable'),
      value: formatMargin(fadeMargin.availableDb),
    },
    ...fadeMargin.required.map(({ percent, marginDb }) => ({
      label: t('fadeMarginRequired', {
        percent: formatTrimmed(percent, MAX_AVAILABILITY_DECIMAL_COUNT),
      }),
      value: formatMargin(marginDb),
    })),
  ];
  return [...(outageValues ?? []), ...(marginValues ?? [])];
}
