import { InlineMessage } from '@/core/components/inline-message';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';

import type { LinkResult } from '../../domain/link-result';
import { ValueRow } from '../components/value-row';
import { listAvailabilityValues } from '../confidence-texts';

/** P.530's outage by cause, and the margins that the usual targets need. */
export function AvailabilitySection({
  result,
}: {
  readonly result: LinkResult;
}) {
  const values = listAvailabilityValues(result);
  return (
    <>
      {result.availabilityCause && (
        <InlineMessage tone="warning" text={result.availabilityCause} />
      )}
      {values.length > 0 && (
        <Section title={t('availabilityTitle')}>
          {values.map((value) => (
            <ValueRow key={value.label} {...value} />
          ))}
        </Section>
      )}
    </>
  );
}
