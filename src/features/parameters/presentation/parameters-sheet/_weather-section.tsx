import {
  RAIN_RATES_MM_H,
  RAIN_REGIONS,
  type RainRegion,
} from '@ridgelink/protocol';

import { PickerRow } from '@/core/components/picker-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useIsOffered } from '@/features/connection/presentation/use-is-offered';
import { PROPAGATION_PARAMETERS } from '@/features/project/domain/parameters';

import { bindFields, getChoiceProps } from '../form/bind-fields';
import { useForm } from '../form/form-context';
import { NumberRow } from '../form/number-row';
import type { SectionProps } from './_use-form-values';

/** The rain and climate of P.530, in plain words or as figures. */
export function WeatherSection({ values, updatePropagation }: SectionProps) {
  const { resetTypedTexts } = useForm();
  const hasAvailability = useIsOffered('availability');
  const { propagation } = values;
  const bind = bindFields(
    t('propagation'),
    PROPAGATION_PARAMETERS,
    propagation,
    updatePropagation
  );
  const hasFigures = hasAvailability && propagation.climate === 'figures';

  function selectRainRegion(region: RainRegion) {
    updatePropagation({ rainRateMmH: RAIN_RATES_MM_H[region] });
    resetTypedTexts();
  }

  return (
    <Section title={t('weather')} footer={t('rainRateNote')}>
      {hasAvailability && (
        <PickerRow
          {...getChoiceProps(bind('climate'))}
          getOptionLabel={(climate) => t(`climate.${climate}`)}
          getOptionDetail={(climate) => t(`climateHelp.${climate}`)}
        />
      )}
      {hasFigures && <NumberRow {...bind('geoclimaticFactor')} />}
      {hasFigures && <NumberRow {...bind('refractivityIncreaseN')} />}
      <PickerRow
        label={t('rainRegion')}
        options={RAIN_REGIONS}
        value={RAIN_REGIONS.find(
          (region) => RAIN_RATES_MM_H[region] === propagation.rainRateMmH
        )}
        placeholder={t('presetCustom')}
        getOptionLabel={(region) => t(`rainRegion.${region}`)}
        getOptionDetail={(region) => t(`rainRegionHelp.${region}`)}
        onChange={selectRainRegion}
      />
      <NumberRow {...bind('rainRateMmH')} />
    </Section>
  );
}
