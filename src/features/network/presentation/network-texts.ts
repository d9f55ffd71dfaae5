import { classifyMargin } from '@ridgelink/protocol';

import { t } from '@/core/i18n/translate';
import { formatNumber, formatSigned } from '@/core/units/format-number';
import { shortenName } from '@/features/project/domain/names';

import type { NetworkSummary } from '../domain/network-summary';

const MAX_LISTED_NAME_COUNT = 4;
const MAX_LISTED_NAME_LENGTH = 24;

/** Rounded, but never up to a threshold that the verdict misses. */
export function formatWholeMargin(marginDb: number): string {
  const roundedDb = Math.round(marginDb);
  const isSameVerdict = classifyMargin(roundedDb) === classifyMargin(marginDb);
  return formatSigned(isSameVerdict ? roundedDb : Math.floor(marginDb), 0);
}

export function formatLinkCount(count: number): string {
  return count === 1
    ? t('linkCountOne')
    : t('linkCount', { count: formatNumber(count, 0) });
}

/** "3 of 15 links work", or null unless there are links and all are current. */
export function describeWorkingLinks({
  linkCount,
  workingLinks,
  missingCount,
  staleCount,
}: NetworkSummary): string | null {
  if (linkCount === 0 || missingCount + staleCount > 0) return null;
  return t(linkCount === 1 ? 'workingLinksOfOne' : 'workingLinks', {
    count: formatNumber(workingLinks.length, 0),
    total: formatNumber(linkCount, 0),
  });
}

/** "A, B and C", or "A, B, C and 7 more". */
export function joinNames(
  names: readonly string[],
  allNames: readonly string[]
): string {
  const isCut = names.length > MAX_LISTED_NAME_COUNT;
  const parts = names
    .slice(0, isCut ? MAX_LISTED_NAME_COUNT - 1 : undefined)
    .map((name) => shortenName(name, allNames, MAX_LISTED_NAME_LENGTH));
  const last = isCut
    ? t('nameListMore', { count: names.length - parts.length })
    : parts.pop()!;
  return parts.length === 0
    ? last
    : t('nameList', { names: parts.join(', '), last });
}
