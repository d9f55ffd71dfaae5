import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Row } from '@/core/components/row';
import { t } from '@/core/i18n/translate';

import { describeAntenna } from '../antenna-texts';
import type { StationRowProps } from './_station-rows';

interface AntennaRowProps extends Pick<StationRowProps, 'section' | 'station'> {
  readonly onPress: () => void;
}

export function AntennaRow({ section, station, onPress }: AntennaRowProps) {
  const label = t('antennaPattern');
  const value = describeAntenna(station.antenna);
  return (
    <Row
      label={label}
      accessibilityLabel={`${t('fieldLabel', { section, field: label })}, ${value}`}
      onPress={onPress}
    >
      <AppText color="textSecondary">{value}</AppText>
      <Icon name="chevronRight" color="textSecondary" />
    </Row>
  );
}
