import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/row';
import { t } from '@/core/i18n/translate';
import { formatNumber } from '@/core/units/format-number';
import { formatPowerDbm } from '@/core/units/power';
import { formatQuantity } from '@/core/units/quantity';
import {
  canTransmit,
  type Station,
  type TransmittingStation,
} from '@/features/project/domain/parameters';

import { useForm } from '../form/form-context';

function formatEirp({
  powerDbm,
  cableLossDb,
  gainDbi,
}: TransmittingStation): string {
  const eirpDbm = powerDbm - cableLossDb + gainDbi;
  return [
    formatQuantity({ figure: formatNumber(eirpDbm, 1), unit: 'dBm' }),
    formatPowerDbm(eirpDbm, 'W'),
  ].join(' · ');
}

export function EirpRow({ station }: { readonly station: Station }) {
  const { hasInvalidInput } = useForm();
  return (
    <Row label={t('eirp')}>
      <AppText variant="value" color="textSecondary">
        {canTransmit(station) && !hasInvalidInput
          ? formatEirp(station)
          : t('eirpUnknown')}
      </AppText>
    </Row>
  );
}
