import { Button } from '@/core/components/button';
import { DetailRow } from '@/core/components/detail-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { formatDate } from '@/core/units/format-date';
import { useIsServerAvailable } from '@/features/connection/presentation/connection-store';

import { useNetwork } from '../network-store';

/** Dates the budgets of a project file. Nothing for computed ones. */
export function SavedStatus() {
  const savedAt = useNetwork((state) => state.savedOrigin?.savedAt);
  const computeLinks = useNetwork((state) => state.computeLinks);
  const isAvailable = useIsServerAvailable();
  if (!savedAt) return null;
  return (
    <Section>
      <DetailRow
        label={t('resultsSavedOn', { date: formatDate(savedAt) })}
        detail={t('resultsFromFile')}
      >
        {isAvailable && (
          <Button label={t('toolbarRecompute')} onPress={computeLinks} />
        )}
      </DetailRow>
    </Section>
  );
}
