import { classifyMargin } from '@ridgelink/protocol';
import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import type { MapContent } from '@/core/services/map-content';
import { mapOverlays, networkLines } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { buildLinkLine } from '@/features/link/domain/link-line';
import { useVisiblePanel } from '@/features/panels/presentation/panel-store';

import { selectDrawnLinks } from '../domain/drawn-links';
import type { Network } from './network-store';
import { useStartedNetwork } from './use-started-network';

/** Lies under every line, and takes its taps. */
export const NETWORK_LAYER_ID = 'network-casing';

/** The two site IDs of a tapped line. */
export function parseLinkFeatureId(featureId: string): [string, string] {
  return JSON.parse(featureId);
}

/** A solid line for each link that closes, and a dashed one for each that is marginal. */
export function useNetworkMapContent(): MapContent {
  const palette = usePalette();
  // While sites are added, each shows at once which others it reaches.
  const network = useStartedNetwork(useVisiblePanel()?.type === 'addSites');
  const shapes = useMemo(() => createLineShapes(network), [network]);
  const line = { type: 'line', opacity: ['get', 'opacity'] } as const;

  return {
    sources: [
      { id: 'network', shape: shapes.all },
      { id: 'network-marginal', shape: shapes.marginal },
      { id: 'network-closes', shape: shapes.closes },
    ],
    layers: [
      {
        ...line,
        id: NETWORK_LAYER_ID,
        sourceId: 'network',
        color: palette.card,
        width: networkLines.casingWidth,
        isTappable: true,
      },
      {
        ...line,
        id: 'network-marginal',
        sourceId: 'network-marginal',
        color: palette.marginal,
        width: networkLines.width,
        dashPattern: networkLines.dashPattern,
      },
      {
        ...line,
        id: 'network-closes',
        sourceId: 'network-closes',
        color: palette.closes,
        width: networkLines.width,
      },
    ],
    markers: [],
  };
}

function createLineShapes(network: Network | null) {
  const features = network ? createLineFeatures(network) : [];
  const collect = (selected: Feature[]): FeatureCollection => ({
    type: 'FeatureCollection',
    features: selected,
  });
  const collectVerdict = (verdict: string) =>
    collect(
      features.filter(({ properties }) => properties?.verdict === verdict)
    );
  return {
    all: collect(features),
    closes: collectVerdict('closes'),
    marginal: collectVerdict('marginal'),
  };
}

function createLineFeatures({ nodes, summary }: Network): Feature[] {
  return selectDrawnLinks(nodes.length, summary.workingLinks).map(
    ({ indices, marginDb, isStale }) => {
      const start = nodes[indices[0]]!;
      const end = nodes[indices[1]]!;
      return {
        type: 'Feature',
        properties: {
          id: JSON.stringify([start.siteId, end.siteId]),
          verdict: classifyMargin(marginDb),
          opacity: isStale ? mapOverlays.staleOpacity : 1,
        },
        geometry: buildLinkLine(start.position, end.position),
      };
    }
  );
}
