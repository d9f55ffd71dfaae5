import type { GeoPoint } from '@ridgelink/protocol';

import {
  canTransmit,
  type Station,
} from '@/features/project/domain/parameters';
import type { PropagationServer } from '@/features/project/domain/plan';
import {
  findSite,
  getMobile,
  getPropagation,
  type Project,
  type Site,
} from '@/features/project/domain/project';

import type { LinkInput } from './link-result';

/** Which link is open. It holds no values, so it follows every edit of the project. */
export type LinkSelection = {
  /** Shows the direction from the second end to the first. */
  readonly isReversed: boolean;
} & (
  | /** From the transmitter to the mobile station at `position`. */
    { readonly type: 'tap'; readonly position: GeoPoint }
  | { readonly type: 'sites'; readonly siteIds: readonly [string, string] }
);

export interface ResolvedEnd {
  /** For the mobile station, the site that it links to, whose settings it uses. */
  readonly site: Site;
  readonly isMobile: boolean;
  readonly position: GeoPoint;
  readonly station: Station;
}

/** In the direction shown. */
export interface ResolvedLink {
  readonly transmitter: ResolvedEnd;
  readonly receiver: ResolvedEnd;
}

function resolveSiteEnd(
  project: Project,
  siteId: string | null
): ResolvedEnd | undefined {
  const site = findSite(project, siteId);
  return (
    site && {
      site,
      isMobile: false,
      position: site.position,
      station: site.station,
    }
  );
}

function resolveEnds(project: Project, selection: LinkSelection) {
  if (selection.type === 'sites')
    return selection.siteIds.map((siteId) => resolveSiteEnd(project, siteId));

  const siteEnd = resolveSiteEnd(project, project.activeSiteId);
  const mobileEnd = siteEnd && {
    site: siteEnd.site,
    isMobile: true,
    position: selection.position,
    station: getMobile(project, siteEnd.site),
  };
  return [siteEnd, mobileEnd];
}

/** Null when an end no longer exists. A reversed link turns back when its transmitter has no power. */
export function resolveLink(
  project: Project,
  selection: LinkSelection | null
): ResolvedLink | null {
  if (!selection) return null;
  const [first, second] = resolveEnds(project, selection);
  if (!first || !second) return null;
  const isReversed =
    canTransmit(second.station) &&
    (selection.isReversed || !canTransmit(first.station));
  return isReversed
    ? { transmitter: second, receiver: first }
    : { transmitter: first, receiver: second };
}

export function reverseLink({
  transmitter,
  receiver,
}: ResolvedLink): ResolvedLink {
  return { transmitter: receiver, receiver: transmitter };
}

/** Why this direction has no budget, whatever the terrain. */
export function findLinkProblem(
  project: Project,
  { transmitter, receiver }: ResolvedLink
): 'noPower' | 'frequency' | null {
  if (!canTransmit(transmitter.station)) return 'noPower';
  const getFreqMHz = ({ site }: ResolvedEnd) =>
    getPropagation(project, site).freqMHz;
  return getFreqMHz(transmitter) === getFreqMHz(receiver) ? null : 'frequency';
}

/** Null without a server, or for a direction that has a problem. */
export function createLinkInput(
  project: Project,
  link: ResolvedLink | null,
  server: PropagationServer | null
): LinkInput | null {
  if (!link || !server || findLinkProblem(project, link)) return null;
  const { transmitter, receiver } = link;
  if (!canTransmit(transmitter.station)) return null;
  return {
    plan: {
      server,
      transmitterPosition: transmitter.position,
      transmitter: transmitter.station,
      receiver: receiver.station,
      propagation: getPropagation(project, transmitter.site),
      rangeM: transmitter.site.rangeM,
      obstacles: project.obstacles,
    },
    receiverPosition: receiver.position,
  };
}
