import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { formatNumber } from '@/core/units/format-number';
import { describeFrequency } from '@/core/units/frequency';
import { convertPower, describePower } from '@/core/units/power';
import { formatQuantity } from '@/core/units/quantity';

import {
  applyPreset,
  findMatchingPreset,
  PRESET_IDS,
  type PresetId,
  PRESETS,
} from '../../domain/presets';
import type { FormProps } from './_form-props';
import { PickerRow } from './_picker-row';

export function PresetSection({ draft, updateDraft }: FormProps) {
  const presetId = findMatchingPreset(draft);

  function describePreset(id: PresetId): string {
    const { freqMHz, powerW, sensitivityDbm } = PRESETS[id];
    return [
      describeFrequency(freqMHz),
      describePower(
        convertPower(powerW, 'W', draft.powerUnit),
        draft.powerUnit
      ),
      { figure: formatNumber(sensitivityDbm, 0), unit: 'dBm' },
    ]
      .map(formatQuantity)
      .join(' · ');
  }

  return (
    <Section footer={presetId ? t('presetNote') : undefined}>
      <PickerRow
        label={t('preset')}
        options={PRESET_IDS}
        value={presetId}
        placeholder={t('presetCustom')}
        getOptionLabel={(id) => t(`preset.${id}`)}
        getOptionDetail={describePreset}
        onChange={(id) => updateDraft((current) => applyPreset(current, id))}
      />
    </Section>
  );
}
