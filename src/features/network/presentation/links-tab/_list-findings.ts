import { t } from '@/core/i18n/translate';

import type { Network } from '../network-store';
import { formatLinkCount, joinNames } from '../network-texts';

const MAX_LISTED_GROUP_COUNT = 4;

interface Finding {
  readonly kind: 'refused' | 'frequency' | 'split' | 'critical' | 'sound';
  readonly title: string;
  readonly text: string;
}

/** What the links mean for the network as a whole. `names` follows the nodes. */
export function listFindings(
  network: Network,
  names: readonly string[]
): Finding[] {
  const { refusalMessage, refusedCount, linkCount } = network.summary;
  if (refusalMessage === null) return listTopologyFindings(network, names);

  const refusal: Finding = {
    kind: 'refused',
    title: t('linksRefused', { links: formatLinkCount(refusedCount) }),
    text: refusalMessage,
  };
  return refusedCount === linkCount
    ? [refusal]
    : [refusal, ...listTopologyFindings(network, names)];
}

function listTopologyFindings(
  { nodes, summary, topology }: Network,
  names: readonly string[]
): Finding[] {
  if (!topology) return [];

  const namesById = new Map(
    nodes.map(({ siteId }, index) => [siteId, names[index]!])
  );
  const joinSites = (siteIds: readonly string[]) =>
    joinNames(
      siteIds.map((siteId) => namesById.get(siteId)!),
      names
    );
  const { criticalSiteIds } = topology;
  const offFrequencySiteIds = nodes
    .filter((node) =>
      nodes.every((other) => other === node || other.freqMHz !== node.freqMHz)
    )
    .map(({ siteId }) => siteId);
  const isolatedSiteIds = topology.isolatedSiteIds.filter(
    (siteId) => !offFrequencySiteIds.includes(siteId)
  );
  const groups = topology.groups.filter((group) => group.length > 1);
  const findings: Finding[] = [];

  if (isolatedSiteIds.length > 0) {
    const form = isolatedSiteIds.length === 1 ? 'one' : 'many';
    findings.push({
      kind: 'split',
      title: t(`isolatedTitle.${form}`, { names: joinSites(isolatedSiteIds) }),
      text: t(
        summary.refusedCount > 0 ? 'isolatedUncertain' : `isolatedText.${form}`
      ),
    });
  }
  if (groups.length > 1) {
    const lines = groups.slice(0, MAX_LISTED_GROUP_COUNT).map(joinSites);
    if (groups.length > lines.length)
      lines.push(t('groupsMore', { count: groups.length - lines.length }));
    findings.push({
      kind: 'split',
      title: t('groupsTitle', { count: groups.length }),
      text: lines.map((line) => `• ${line}`).join('\n'),
    });
  }
  if (offFrequencySiteIds.length > 0) {
    const form = offFrequencySiteIds.length === 1 ? 'one' : 'many';
    findings.push({
      kind: 'frequency',
      title: t(`offFrequencyTitle.${form}`, {
        names: joinSites(offFrequencySiteIds),
      }),
      text: t('offFrequencyText'),
    });
  }
  if (criticalSiteIds.length > 0) {
    const form = criticalSiteIds.length === 1 ? 'one' : 'many';
    findings.push({
      kind: 'critical',
      title: t(`criticalTitle.${form}`, { names: joinSites(criticalSiteIds) }),
      text: t(`criticalText.${form}`),
    });
  }
  if (topology.groups.length === 1) {
    const isRedundant = criticalSiteIds.length === 0 && nodes.length > 2;
    findings.unshift({
      kind: 'sound',
      title: t('connectedTitle'),
      text: t(
        isRedundant && summary.workingLinks.length >= nodes.length
          ? 'connectedRedundantText'
          : 'connectedText'
      ),
    });
  }
  return findings;
}
