import { t } from '@/core/i18n/translate';
import { describeFrequency } from '@/core/units/frequency';
import { formatAntennaHeight } from '@/core/units/length';
import { formatPowerDbm } from '@/core/units/power';
import { formatQuantity } from '@/core/units/quantity';
import type { AppSettings } from '@/features/app-settings/domain/app-settings';
import type {
  Propagation,
  Station,
} from '@/features/project/domain/parameters';

/** Frequency, power if there is one, height and model, in that order and in the default units. */
export function summarizeRadio(
  station: Station,
  { freqMHz, model }: Propagation,
  { lengthSystem, powerUnit }: AppSettings
): string[] {
  const power =
    station.powerDbm === null
      ? []
      : [formatPowerDbm(station.powerDbm, powerUnit)];
  return [
    formatQuantity(describeFrequency(freqMHz)),
    ...power,
    formatAntennaHeight(station, lengthSystem),
    t(`modelShort.${model}`),
  ];
}
