import { t } from '@/core/i18n/translate';
import { formatTrimmed } from '@/core/units/format-number';
import { formatPowerDbm } from '@/core/units/power';
import { formatQuantity } from '@/core/units/quantity';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { copyRadio, type Radio } from '@/features/project/domain/radio';
import { useProject } from '@/features/project/presentation/project-store';

import { RADIO_PRESET_IDS, RADIO_PRESETS } from '../domain/radio-presets';

export interface RadioOption {
  readonly name: string;
  readonly detail: string;
  readonly radio: Radio;
  readonly isSaved: boolean;
}

/** The user's own radios, then the presets. */
export function useRadioOptions(): RadioOption[] {
  const savedRadios = useProject((state) => state.workspace.radios);
  const powerUnit = useSettings((state) => state.settings.powerUnit);

  function createOption(
    name: string,
    radio: Radio,
    isSaved: boolean
  ): RadioOption {
    const { powerDbm, gainDbi, sensitivityDbm } = radio;
    const power =
      powerDbm === null
        ? t('radioReceiveOnly')
        : formatPowerDbm(powerDbm, powerUnit);
    const detail = [
      power,
      formatQuantity({ figure: formatTrimmed(gainDbi, 2), unit: 'dBi' }),
      formatQuantity({ figure: formatTrimmed(sensitivityDbm, 2), unit: 'dBm' }),
    ].join(' · ');
    return { name, detail, radio: copyRadio(radio), isSaved };
  }

  return [
    ...savedRadios.map((radio) => createOption(radio.name, radio, true)),
    ...RADIO_PRESET_IDS.map((id) =>
      createOption(t(`radio.${id}`), RADIO_PRESETS[id], false)
    ),
  ];
}
