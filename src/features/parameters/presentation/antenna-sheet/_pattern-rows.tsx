import {
  computeDishBeamwidthDeg,
  computeOmniBeamwidthDeg,
} from '@ridgelink/protocol';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { formatTrimmed } from '@/core/units/format-number';
import {
  ANTENNA_PARAMETERS,
  type StationAntenna,
} from '@/features/project/domain/antenna';

import { bindFields } from '../form/bind-fields';
import { NumberRow } from '../form/number-row';

interface PatternRowsProps {
  readonly antenna: StationAntenna;
  readonly gainDbi: number;
  /** False for the mobile station, whose antenna always points at the other end. */
  readonly canAim: boolean;
  readonly updateAntenna: (changes: Partial<StationAntenna>) => void;
}

/** The aim and the beam's shape, as far as the antenna's kind has them. */
export function PatternRows({
  antenna,
  gainDbi,
  canAim,
  updateAntenna,
}: PatternRowsProps) {
  const bind = bindFields(
    t('antenna'),
    ANTENNA_PARAMETERS,
    antenna,
    updateAntenna
  );
  const { kind } = antenna;
  const isDirectional = kind !== 'omni';
  const hasFixedAim = !isDirectional || antenna.azimuthDeg !== null;
  if (kind === 'table' && !canAim) return null;

  function getFooter() {
    if (!isDirectional) return t('omniNote');
    if (!canAim) return t('mobileAimNote');
    return t(hasFixedAim ? 'azimuthNote' : 'azimuthAutomaticNote');
  }

  return (
    <Section footer={getFooter()}>
      {isDirectional && canAim && (
        <NumberRow
          {...bind('azimuthDeg')}
          placeholder={t('azimuthAutomatic')}
        />
      )}
      {hasFixedAim && <NumberRow {...bind('downtiltDeg')} />}
      {kind === 'omni' && (
        <Row label={t('field.verticalBeamwidthDeg')}>
          <AppText variant="value" color="textSecondary">
            {`${formatTrimmed(computeOmniBeamwidthDeg(gainDbi), 1)}°`}
          </AppText>
        </Row>
      )}
      {kind === 'sector' && <NumberRow {...bind('horizontalBeamwidthDeg')} />}
      {kind === 'sector' && <NumberRow {...bind('verticalBeamwidthDeg')} />}
      {kind === 'sector' && <NumberRow {...bind('frontToBackDb')} />}
      {kind === 'dish' && (
        <NumberRow
          {...bind('dishBeamwidthDeg')}
          placeholder={formatTrimmed(computeDishBeamwidthDeg(gainDbi), 1)}
        />
      )}
    </Section>
  );
}
