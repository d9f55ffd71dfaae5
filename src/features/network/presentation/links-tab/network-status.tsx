import { t } from '@/core/i18n/translate';
import { BatchStatus } from '@/features/connection/presentation/batch-status';

import type { NetworkSummary } from '../../domain/network-summary';
import { useNetwork } from '../network-store';
import { formatLinkCount } from '../network-texts';
import { SavedStatus } from './_saved-status';

/** Why some links are not current, and what to do about it. While all are, only the date of saved ones. */
export function NetworkStatus({
  summary,
}: {
  readonly summary: NetworkSummary;
}) {
  const { request, computeLinks, cancelLinks } = useNetwork((state) => state);
  const pendingCount = summary.missingCount + summary.staleCount;
  if (pendingCount === 0) return <SavedStatus />;

  return (
    <BatchStatus
      request={request}
      pendingText={t(summary.missingCount > 0 ? 'linksMissing' : 'linksStale', {
        links: formatLinkCount(pendingCount),
      })}
      isStale={summary.staleCount > 0}
      onCompute={computeLinks}
      onCancel={cancelLinks}
    />
  );
}
