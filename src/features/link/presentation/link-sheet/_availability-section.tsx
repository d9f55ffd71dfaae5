import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { InlineMessage } from '@/core/components/inline-message';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { hasCapability } from '@/features/project/domain/plan';

import type { LinkResult } from '../../domain/link-result';
import { ValueRow } from '../components/value-row';
import {
  formatAvailability,
  listFadeMarginValues,
  listOutageValues,
} from '../confidence-texts';
import { VERDICT_STYLES } from '../verdict-style';
import { ClimateRow } from './_climate-row';

/** P.530's outage by cause, and the margins that the usual targets need. */
export function AvailabilitySection({
  result,
}: {
  readonly result: LinkResult;
}) {
  const { plan, availability, availabilityCause, fadeMargin } = result;
  const { model, climate } = plan.propagation;
  const lacksClimate =
    model === 'p530' &&
    climate === 'none' &&
    hasCapability(plan.server, 'availability');
  return (
    <>
      {lacksClimate && (
        <Section title={t('availability')} footer={t('availabilityNoClimate')}>
          <ClimateRow />
        </Section>
      )}
      {availabilityCause && (
        <Section title={t('availability')}>
          <InlineMessage
            tone="warning"
            text={availabilityCause}
            style={styles.lead}
          />
        </Section>
      )}
      {availability && (
        <Section title={t('availabilityAndOutage')}>
          <AppText selectable variant="heading" style={styles.lead}>
            {formatAvailability(availability)}
          </AppText>
          {listOutageValues(availability).map((value) => (
            <ValueRow key={value.label} {...value} />
          ))}
        </Section>
      )}
      {fadeMargin && (
        <Section title={t('fadeMargin')} footer={t('fadeMarginNote')}>
          {listFadeMarginValues(fadeMargin).map(({ isMet, ...value }) => (
            <ValueRow
              key={value.label}
              {...value}
              icon={isMet !== undefined && <TargetIcon isMet={isMet} />}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function TargetIcon({ isMet }: { readonly isMet: boolean }) {
  const { icon, text } = VERDICT_STYLES[isMet ? 'closes' : 'fails'];
  return <Icon name={icon} color={text} size="small" />;
}

const styles = StyleSheet.create({ lead: { padding: spacing.lg } });
