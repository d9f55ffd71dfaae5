import { SUPPORTED_OPTIONS } from '@ridgelink/protocol';

import { t } from '@/core/i18n/translate';
import {
  formatNumber,
  formatSigned,
  formatTrimmed,
} from '@/core/units/format-number';
import { describeFrequency } from '@/core/units/frequency';
import { formatPowerDbm, type PowerUnit } from '@/core/units/power';
import { formatQuantity } from '@/core/units/quantity';
import type { LabelledValue } from '@/features/link/presentation/link-texts';
import type {
  Propagation,
  Station,
} from '@/features/project/domain/parameters';

const MEDIAN_RELIABILITY_PERCENT = 50;

export function formatLine({ label, value }: LabelledValue): string {
  return `${label}: ${value}`;
}

/** A value as the user entered it. */
export function formatFigure(value: number, unit: string): string {
  return formatQuantity({ figure: formatTrimmed(value, 2), unit });
}

export function formatFrequency(freqMHz: number): string {
  return formatQuantity(describeFrequency(freqMHz));
}

export function formatMargin(marginDb: number): string {
  return formatQuantity({ figure: formatSigned(marginDb, 1), unit: 'dB' });
}

export function formatLevel(levelDbm: number): string {
  return formatQuantity({ figure: formatNumber(levelDbm, 1), unit: 'dBm' });
}

export function formatPower({ powerDbm }: Station, unit: PowerUnit): string {
  return powerDbm === null
    ? t('reportReceiveOnly')
    : formatPowerDbm(powerDbm, unit);
}

export function listModelValues(config: Propagation): LabelledValue[] {
  const optionValues = {
    polarization: {
      label: t('field.polarization'),
      value: t(`polarization.${config.polarization}`),
    },
    groundType: {
      label: t('field.groundType'),
      value: t(`groundType.${config.groundType}`),
    },
    clutter: {
      label: t('field.clutter'),
      value: t(`clutter.${config.clutter}`),
    },
    areaType: {
      label: t('field.areaType'),
      value: t(`areaType.${config.areaType}`),
    },
    rainRateMmH: {
      label: t('field.rainRateMmH'),
      value: formatFigure(config.rainRateMmH, 'mm/h'),
    },
  };
  return [
    { label: t('field.model'), value: t(`model.${config.model}`) },
    ...SUPPORTED_OPTIONS[config.model].map((name) => optionValues[name]),
    ...(config.reliabilityPercent === MEDIAN_RELIABILITY_PERCENT
      ? []
      : [
          {
            label: t('field.reliabilityPercent'),
            value: formatFigure(config.reliabilityPercent, '%'),
          },
        ]),
  ];
}
