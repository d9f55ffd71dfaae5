import { PickerRow } from '@/core/components/picker-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { describeFrequency } from '@/core/units/frequency';
import { formatQuantity } from '@/core/units/quantity';

import {
  applyPreset,
  findMatchingPreset,
  PRESET_IDS,
  type PresetId,
  PRESETS,
} from '../../domain/presets';
import { useForm } from '../form/form-context';
import type { SectionProps } from './_use-form-values';

function describePreset(presetId: PresetId): string {
  const { freqMHz, transmitter, receiver } = PRESETS[presetId];
  return t(transmitter === receiver ? 'presetSymmetric' : 'presetEnds', {
    frequency: formatQuantity(describeFrequency(freqMHz)),
    transmitter: t(`radio.${transmitter}`),
    receiver: t(`radio.${receiver}`),
  });
}

export function PresetSection({ values, updateValues }: SectionProps) {
  const { resetTypedTexts } = useForm();
  const presetId = findMatchingPreset(values);

  function selectPreset(id: PresetId) {
    updateValues(applyPreset(values, id));
    resetTypedTexts();
  }

  return (
    <Section footer={presetId && t('presetNote')}>
      <PickerRow
        label={t('preset')}
        options={PRESET_IDS}
        value={presetId}
        placeholder={t('presetCustom')}
        getOptionLabel={(id) => t(`preset.${id}`)}
        getOptionDetail={describePreset}
        onChange={selectPreset}
      />
    </Section>
  );
}
