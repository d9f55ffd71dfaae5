import { shallow } from 'zustand/vanilla/shallow';

import type { BatchReceiver } from '@/features/connection/domain/link-batch';
import {
  canTransmit,
  DEFAULT_MOBILE_STATION,
} from '@/features/project/domain/parameters';
import {
  createSitePlan,
  type Plan,
  type PropagationServer,
} from '@/features/project/domain/plan';
import { createPlanKey } from '@/features/project/domain/plan-request';
import {
  DEFAULT_SITE_SETUP,
  getPropagation,
  type Project,
  type Site,
} from '@/features/project/domain/project';

/** What a site's links depend on. It has no name, so a rename changes no node. */
export interface NetworkNode extends BatchReceiver {
  readonly siteId: string;
  readonly freqMHz: number;
  readonly server: PropagationServer | null;
  /** Null for a site that only receives, and without a server. */
  readonly plan: Plan | null;
  /** Equal for nodes that send the same half of a request. */
  readonly transmitKey: string;
  readonly receiveKey: string;
}

/** A node for each visible site. Unchanged nodes, and an unchanged list, keep their identity. */
export function updateNodes(
  previousNodes: readonly NetworkNode[],
  project: Project,
  server: PropagationServer | null
): readonly NetworkNode[] {
  const previousById = new Map(
    previousNodes.map((node) => [node.siteId, node])
  );
  const nodes = project.sites
    .filter(({ isVisible }) => isVisible)
    .map((site) =>
      updateNode(previousById.get(site.id), project, site, server)
    );
  return shallow(nodes, [...previousNodes]) ? previousNodes : nodes;
}

function updateNode(
  previous: NetworkNode | undefined,
  project: Project,
  site: Site,
  server: PropagationServer | null
): NetworkNode {
  const { position, station } = site;
  const { freqMHz } = getPropagation(project, site);
  // Neither the mobile station nor the sweep range affects a link between sites.
  const plan = createSitePlan(
    project,
    {
      ...site,
      mobile: DEFAULT_MOBILE_STATION,
      rangeM: DEFAULT_SITE_SETUP.rangeM,
    },
    server
  );
  const isUnchanged =
    previous?.position === position &&
    previous.station === station &&
    previous.freqMHz === freqMHz &&
    previous.server === server &&
    shallow(previous.plan, plan);
  if (isUnchanged) return previous;

  return {
    siteId: site.id,
    position,
    station,
    freqMHz,
    server,
    plan,
    transmitKey: plan ? createPlanKey(plan) : '',
    receiveKey: JSON.stringify([
      server,
      position,
      { ...station, powerDbm: null, powerUnit: null },
    ]),
  };
}

/** Whether there is a link to budget from `transmitter` to `receiver`. */
export function canLink(
  transmitter: NetworkNode,
  receiver: NetworkNode
): boolean {
  return (
    transmitter !== receiver &&
    transmitter.freqMHz === receiver.freqMHz &&
    canTransmit(transmitter.station)
  );
}
