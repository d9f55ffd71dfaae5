import { HEIGHT_REFERENCES } from '@ridgelink/protocol';

import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';

import { bindChoice, type FormProps } from './_form-props';
import { NumberRow } from './_number-row';

export function ReceiverSection(form: FormProps) {
  const rowProps = { ...form, section: t('receiver') };
  return (
    <Section title={rowProps.section}>
      <NumberRow {...rowProps} name="altitudeM">
        <SegmentedControl
          label={t('altitudeReference')}
          options={HEIGHT_REFERENCES}
          getOptionLabel={(reference) => t(`heightRef.${reference}`)}
          {...bindChoice(form, 'altitudeRef')}
        />
      </NumberRow>
      <NumberRow {...rowProps} name="rxGainDbi" />
      <NumberRow {...rowProps} name="rxCableLossDb" />
      <NumberRow {...rowProps} name="sensitivityDbm" />
    </Section>
  );
}
