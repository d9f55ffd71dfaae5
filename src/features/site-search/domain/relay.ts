import type { LinkResult } from '@/features/link/domain/link-result';
import type {
  ResolvedEnd,
  ResolvedLink,
} from '@/features/link/domain/link-selection';
import { LINK_ENDS } from '@/features/link/domain/path-analysis';

import { EMPTY_QUERY, type SearchQuery, type Target } from './search-query';

/** About 200 ft, above which aviation rules commonly require a mast to be notified and lit. */
const MAX_PRACTICAL_MAST_HEIGHT_M = 61;
const RECEIVER_TARGET_ID = 'receiver';

/** A search between the two ends, for a copy of the transmitting site's radio. */
export function createRelayQuery(
  link: ResolvedLink,
  mobileName: string
): SearchQuery {
  const createTarget = ({ site, isMobile, position }: ResolvedEnd): Target =>
    isMobile
      ? { type: 'point', id: RECEIVER_TARGET_ID, name: mobileName, position }
      : { type: 'site', id: site.id };
  return {
    ...EMPTY_QUERY,
    purpose: 'relay',
    targets: LINK_ENDS.map((end) => createTarget(link[end])),
    radioSiteId: link.transmitter.site.id,
  };
}

/** Whether the ray is blocked, and neither end can clear it with a mast that someone would build. */
export function isMastImpractical({ analysis }: LinkResult): boolean {
  return LINK_ENDS.every((end) => {
    const riseM = analysis.requiredRiseM.ray[end];
    const { losM, terrainM } = analysis.profile.at(
      end === 'transmitter' ? 0 : -1
    )!;
    return riseM > 0 && losM - terrainM + riseM > MAX_PRACTICAL_MAST_HEIGHT_M;
  });
}
