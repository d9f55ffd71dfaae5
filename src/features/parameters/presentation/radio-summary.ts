import { t } from '@/core/i18n/translate';
import { describeFrequency } from '@/core/units/frequency';
import { formatAntennaHeight } from '@/core/units/length';
import { convertPower, describePower } from '@/core/units/power';
import { formatQuantity } from '@/core/units/quantity';
import type {
  AppSettings,
  RadioConfig,
} from '@/features/preferences/domain/preferences';

/** Frequency, power, height and model, in that order and in the default units. */
export function summarizeRadio(
  { transmitter, model }: RadioConfig,
  { lengthSystem, powerUnit }: AppSettings
): string[] {
  return [
    formatQuantity(describeFrequency(transmitter.freqMHz)),
    formatQuantity(
      describePower(
        convertPower(transmitter.power, transmitter.powerUnit, powerUnit),
        powerUnit
      )
    ),
    formatAntennaHeight(
      { heightFt: transmitter.heightFt, reference: transmitter.heightRef },
      lengthSystem
    ),
    t(`modelShort.${model.model}`),
  ];
}
