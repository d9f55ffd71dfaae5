import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { LENGTH_SYSTEMS } from '@/core/units/length';
import { POWER_UNITS } from '@/core/units/power';
import { useSettings } from '@/features/app-settings/presentation/settings-store';

export function UnitSection() {
  const { settings, updateSettings } = useSettings((state) => state);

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
      <Row label={t('field.powerDbm')}>
        <SegmentedControl
          label={t('powerUnit')}
          options={POWER_UNITS}
          value={settings.powerUnit}
          onChange={(powerUnit) => updateSettings({ powerUnit })}
        />
      </Row>
    </Section>
  );
}
