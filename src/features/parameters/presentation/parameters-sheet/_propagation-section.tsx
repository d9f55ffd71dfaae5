import {
  AREA_TYPES,
  CLUTTER_TYPES,
  GROUND_TYPES,
  MODEL_IDS,
  POLARIZATIONS,
  SUPPORTED_OPTIONS,
} from '@ridgelink/protocol';
import { View } from 'react-native';

import { RowMessage } from '@/core/components/inline-message';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';

import { describeBandWarning } from './_band-warning';
import { bindChoice, type FormProps } from './_form-props';
import { NumberRow } from './_number-row';
import { PickerRow } from './_picker-row';

export function PropagationSection(form: FormProps) {
  const { model } = form.draft.choices;
  const options = SUPPORTED_OPTIONS[model];
  const warning = describeBandWarning(form.draft);
  const hasRain = options.includes('rainRateMmH');

  return (
    <Section
      title={t('propagation')}
      footer={t(hasRain ? 'rainRateNote' : `modelHelp.${model}`)}
    >
      <View>
        <PickerRow
          label={t('model')}
          options={MODEL_IDS}
          getOptionLabel={(id) => t(`model.${id}`)}
          getOptionDetail={(id) => t(`modelHelp.${id}`)}
          {...bindChoice(form, 'model')}
        />
        {warning && <RowMessage tone="warning" text={warning} />}
      </View>
      {options.includes('polarization') && (
        <Row label={t('polarization')}>
          <SegmentedControl
            label={t('polarization')}
            options={POLARIZATIONS}
            getOptionLabel={(id) => t(`polarization.${id}`)}
            {...bindChoice(form, 'polarization')}
          />
        </Row>
      )}
      {options.includes('groundType') && (
        <PickerRow
          label={t('groundType')}
          options={GROUND_TYPES}
          getOptionLabel={(id) => t(`groundType.${id}`)}
          {...bindChoice(form, 'groundType')}
        />
      )}
      {options.includes('clutter') && (
        <PickerRow
          label={t('clutter')}
          options={CLUTTER_TYPES}
          getOptionLabel={(id) => t(`clutter.${id}`)}
          {...bindChoice(form, 'clutter')}
        />
      )}
      {options.includes('areaType') && (
        <PickerRow
          label={t('areaType')}
          options={AREA_TYPES}
          getOptionLabel={(id) => t(`areaType.${id}`)}
          {...bindChoice(form, 'areaType')}
        />
      )}
      {hasRain && (
        <NumberRow {...form} section={t('propagation')} name="rainRateMmH" />
      )}
    </Section>
  );
}
