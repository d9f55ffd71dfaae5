import { HEIGHT_REFERENCES } from '@ridgelink/protocol';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { formatNumber } from '@/core/units/format-number';
import { convertPower, describePower, POWER_UNITS } from '@/core/units/power';
import { formatQuantity } from '@/core/units/quantity';

import { computeEirpDbm, type Draft, setPowerUnit } from '../../domain/draft';
import { describeBandWarning } from './_band-warning';
import { bindChoice, type FormProps } from './_form-props';
import { NumberRow } from './_number-row';

function formatEirp(draft: Draft): string {
  const eirpDbm = computeEirpDbm(draft);
  if (eirpDbm === null) return t('eirpUnknown');
  return [
    { figure: formatNumber(eirpDbm, 1), unit: 'dBm' },
    describePower(convertPower(eirpDbm, 'dBm', 'W'), 'W'),
  ]
    .map(formatQuantity)
    .join(' · ');
}

export function TransmitterSection(form: FormProps) {
  const { draft, updateDraft } = form;
  const rowProps = { ...form, section: t('transmitter') };
  return (
    <Section title={rowProps.section}>
      <NumberRow {...rowProps} name="lat" />
      <NumberRow {...rowProps} name="lon" />
      <NumberRow {...rowProps} name="heightM">
        <SegmentedControl
          label={t('heightReference')}
          options={HEIGHT_REFERENCES}
          getOptionLabel={(reference) => t(`heightRef.${reference}`)}
          {...bindChoice(form, 'heightRef')}
        />
      </NumberRow>
      <NumberRow
        {...rowProps}
        name="freqMHz"
        warning={describeBandWarning(draft)}
      />
      <NumberRow {...rowProps} name="power">
        <SegmentedControl
          label={t('powerUnit')}
          options={POWER_UNITS}
          value={draft.powerUnit}
          onChange={(unit) =>
            updateDraft((current) => setPowerUnit(current, unit))
          }
        />
      </NumberRow>
      <NumberRow {...rowProps} name="txGainDbi" />
      <NumberRow {...rowProps} name="txCableLossDb" />
      <Row label={t('eirp')}>
        <AppText variant="value" color="textSecondary">
          {formatEirp(draft)}
        </AppText>
      </Row>
      <NumberRow {...rowProps} name="rangeM" />
    </Section>
  );
}
