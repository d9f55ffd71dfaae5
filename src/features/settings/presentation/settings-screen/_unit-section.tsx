import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { LENGTH_SYSTEMS } from '@/core/units/length';
import { convertPower, POWER_UNITS, type PowerUnit } from '@/core/units/power';
import { usePreferences } from '@/features/preferences/presentation/preferences-store';

export function UnitSection() {
  const { radio, settings, updatePreferences, updateSettings } = usePreferences(
    (state) => state
  );

  function setPowerUnit(powerUnit: PowerUnit) {
    const { transmitter } = radio;
    const power = convertPower(
      transmitter.power,
      transmitter.powerUnit,
      powerUnit
    );
    updatePreferences({
      settings: { ...settings, powerUnit },
      radio: { ...radio, transmitter: { ...transmitter, power, powerUnit } },
    });
  }

  return (
    <Section title={t('defaultUnits')}>
      <Row label={t('length')}>
        <SegmentedControl
          label={t('length')}
          options={LENGTH_SYSTEMS}
          value={settings.lengthSystem}
          getOptionLabel={(system) => t(`lengthSystem.${system}`)}
          onChange={(lengthSystem) => updateSettings({ lengthSystem })}
        />
      </Row>
      <Row label={t('field.power')}>
        <SegmentedControl
          label={t('powerUnit')}
          options={POWER_UNITS}
          value={settings.powerUnit}
          onChange={setPowerUnit}
        />
      </Row>
    </Section>
  );
}
