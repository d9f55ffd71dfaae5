import { ResultNotes } from '@/core/components/result-notes';
import { t } from '@/core/i18n/translate';
import { canTransmit } from '@/features/project/domain/parameters';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';

import { MAX_DRAWN_LINK_COUNT } from '../../domain/drawn-links';
import type { Network } from '../network-store';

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
  return [...new Set([...omissions, ...summary.warnings])].slice(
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
    nodes.some(({ station }) => !canTransmit(station)) &&
      t('linksReceiveOnlyNote'),
    summary.refusedCount > 0 && t('linksRefusedNote'),
    summary.workingLinks.length > MAX_DRAWN_LINK_COUNT &&
      t('linksDrawnNote', { count: MAX_DRAWN_LINK_COUNT }),
  ];
  return <ResultNotes warnings={listWarnings(network)} sentences={sentences} />;
}
