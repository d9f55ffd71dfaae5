import { classifyMargin } from '@ridgelink/protocol';
import { useMemo } from 'react';

import type { MapContent } from '@/core/services/map-content';
import { useVisiblePanel } from '@/features/panels/presentation/panel-store';

import { selectDrawnLinks } from '../domain/drawn-links';
import type { Network } from './network-store';
import { type LinkLine, useLinkLines } from './use-link-lines';
import { useStartedNetwork } from './use-started-network';

export const NETWORK_LAYER_ID = 'network-casing';

/** The two site IDs of a tapped line. */
export function parseLinkFeatureId(featureId: string): [string, string] {
  return JSON.parse(featureId);
}

/** A line for each working link. */
export function useNetworkMapContent(): MapContent {
  // While sites are added, each shows at once which others it reaches.
  const network = useStartedNetwork(useVisiblePanel()?.type === 'addSites');
  const lines = useMemo(() => (network ? listLines(network) : []), [network]);
  return useLinkLines('network', lines);
}

function listLines({ nodes, summary }: Network): LinkLine[] {
  return selectDrawnLinks(nodes.length, summary.workingLinks).map(
    ({ indices, marginDb, isStale }) => {
      const start = nodes[indices[0]]!;
      const end = nodes[indices[1]]!;
      return {
        id: JSON.stringify([start.siteId, end.siteId]),
        start: start.position,
        end: end.position,
        verdict: classifyMargin(marginDb),
        isStale,
      };
    }
  );
}
