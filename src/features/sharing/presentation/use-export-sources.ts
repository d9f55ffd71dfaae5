import { showToast } from '@/core/toasts/toast-host';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { useConnection } from '@/features/connection/presentation/connection-store';
import { isSiteResultCurrent } from '@/features/coverage/domain/coverage-result';
import { useCoverage } from '@/features/coverage/presentation/coverage-store';
import { useLink } from '@/features/link/presentation/link-store';
import {
  useIsLinkStale,
  useOpenLink,
  useTalkBackResult,
} from '@/features/link/presentation/use-open-link';
import { useNetwork } from '@/features/network/presentation/network-store';
import { useProject } from '@/features/project/presentation/project-store';
import { getProjectLabel } from '@/features/project/presentation/project-texts';

import type { OpenLink } from './link-report';
import type { ProjectExport } from './project-export';
import { buildProjectKml } from './project-kml';
import type { CreateExport } from './use-exporter';

export function useProjectExport(): ProjectExport {
  return {
    project: useProject((state) => state.project),
    network: useNetwork((state) => state.network),
    settings: useSettings((state) => state.settings),
  };
}

/** Null unless a link is open and its budget is current. */
export function useCurrentLink(): OpenLink | null {
  const link = useOpenLink();
  const result = useLink((state) => state.result);
  const talkBack = useTalkBackResult();
  const isStale = useIsLinkStale();
  return link && result && !isStale ? { link, result, talkBack } : null;
}

/** Returns the function that builds the project's KML, and tells the user if it leaves stale results out. */
export function useCreateKmlExport(): CreateExport {
  const source = useProjectExport();
  const openLink = useCurrentLink();
  const isLinkStale = useIsLinkStale();
  const server = useConnection((state) => state.server);
  const results = useCoverage((state) => state.results);

  return async (slicer) => {
    const { project, network } = source;
    const sweptSites = project.sites.filter(({ id }) => results[id]);
    const sweeps = new Map(
      sweptSites
        .filter((site) =>
          isSiteResultCurrent(results[site.id], project, site, server)
        )
        .map(({ id }) => [id, results[id]!])
    );
    const hasStaleResults =
      isLinkStale ||
      sweeps.size < sweptSites.length ||
      (network?.summary.staleCount ?? 0) > 0;
    if (hasStaleResults)
      showToast({ tone: 'confirmation', message: { key: 'shareStale' } });
    return {
      type: 'kml',
      name: getProjectLabel(project),
      content: await buildProjectKml(source, sweeps, openLink, slicer),
    };
  };
}
