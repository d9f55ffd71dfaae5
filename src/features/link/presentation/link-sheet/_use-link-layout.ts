import { useWindowDimensions } from 'react-native';

import { sizes } from '@/core/theme/tokens';
import { canTransmit } from '@/features/project/domain/parameters';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';

import { useLink } from '../link-store';
import { useOpenLink } from '../use-open-link';

/** Which parts fit in the collapsed sheet. The others lead the details. */
export function useLinkLayout() {
  const isShortWindow = useWindowDimensions().height < sizes.shortWindowHeight;
  const link = useOpenLink();
  const hasFailed = useLink(({ request }) => request.status === 'failed');
  const hasWarning = useLink(
    ({ result }) => result !== null && listResultWarnings(result).length > 0
  );
  const hasNotice = hasFailed || hasWarning;
  const maxWarningCount = isShortWindow ? 1 : 2;
  const hasTalkBack = link !== null && canTransmit(link.receiver.station);
  const hasName =
    link?.transmitter.site.name != null || link?.receiver.site.name != null;

  const areDirectionsInSummary = isShortWindow
    ? hasTalkBack && !hasNotice
    : hasTalkBack || hasName;
  return {
    hasTalkBack,
    isShortWindow,
    summaryWarningCount: hasFailed ? 0 : maxWarningCount,
    areDirectionsInSummary,
    isPreviewInSummary: isShortWindow
      ? !hasNotice && !areDirectionsInSummary
      : !(hasNotice && areDirectionsInSummary),
  };
}
