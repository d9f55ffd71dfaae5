import { ResultNotes } from '@/core/components/result-notes';
import { t } from '@/core/i18n/translate';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';

import { MAX_DRAWN_LINK_COUNT } from '../../domain/drawn-links';
import type { Network } from '../network-store';
import { formatLinkCount } from '../network-texts';

/** A warning can hold a figure of its own link, so there may be thousands. */
const MAX_WARNING_COUNT = 4;

function listWarnings({ nodes, summary }: Network): string[] {
  const omissions = nodes.flatMap(({ plan, station }) =>
    plan
      ? listResultWarnings({
          plan: { ...plan, receiver: station },
          warnings: [],
        })
      : []
  );
  const refusals =
    summary.refusalMessage === null
      ? []
      : [
          t('linksRefused', {
            links: formatLinkCount(summary.refusedCount),
            message: summary.refusalMessage,
          }),
        ];
  return [...new Set([...refusals, ...omissions, ...summary.warnings])].slice(
    0,
    MAX_WARNING_COUNT
  );
}

interface NetworkNotesProps {
  readonly network: Network;
  /** How to read the figures. */
  readonly legend: string;
}

export function NetworkNotes({ network, legend }: NetworkNotesProps) {
  const { nodes, summary } = network;
  const hasSeveralFrequencies = nodes.some(
    ({ freqMHz }) => freqMHz !== nodes[0]?.freqMHz
  );
  const sentences = [
    legend,
    t('linksRule'),
    hasSeveralFrequencies && t('linksFrequencyNote'),
    summary.workingLinks.length > MAX_DRAWN_LINK_COUNT &&
      t('linksDrawnNote', { count: MAX_DRAWN_LINK_COUNT }),
  ];
  return <ResultNotes warnings={listWarnings(network)} sentences={sentences} />;
}
