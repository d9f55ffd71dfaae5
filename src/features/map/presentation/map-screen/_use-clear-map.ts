import {
  useCoverage,
  useCoverageApi,
} from '@/features/coverage/presentation/coverage-store';
import { useLink, useLinkApi } from '@/features/link/presentation/link-store';
import {
  useNetwork,
  useNetworkApi,
} from '@/features/network/presentation/network-store';
import { clearTransmitter } from '@/features/project/domain/project-actions';
import { useProject } from '@/features/project/presentation/project-store';
import {
  useRouteApi,
  useRoutes,
} from '@/features/routes/presentation/route-store';

/** Returns the Clear action, or null with nothing to clear. It removes the pins and the results, and no named site. */
export function useClearMap(): (() => void) | null {
  const editProject = useProject((state) => state.editProject);
  const coverage = useCoverageApi();
  const link = useLinkApi();
  const network = useNetworkApi();
  const routes = useRouteApi();
  const hasLines = useNetwork(
    (state) => (state.network?.summary.workingLinks.length ?? 0) > 0
  );
  const hasPin = useProject(
    ({ project }) =>
      project.activeSiteId !== null ||
      project.sites.some(({ name }) => name === null)
  );
  const hasSweeps = useCoverage(
    ({ results }) => Object.keys(results).length > 0
  );
  const hasRouteViews = useRoutes(({ views }) => Object.keys(views).length > 0);
  const isLinkOpen = useLink((state) => state.selection !== null);

  function clearMap() {
    const linkSnapshot = link.getState();
    const restoreCoverage = coverage.getState().clearCoverage();
    const restoreNetwork = network.getState().clearNetwork();
    const restoreRoutes = routes.getState().clearRoutes();
    linkSnapshot.closeLink();
    editProject(clearTransmitter(), {
      message: { key: 'mapCleared' },
      onUndo: () => {
        restoreCoverage();
        restoreNetwork();
        restoreRoutes();
        linkSnapshot.restoreLink(linkSnapshot);
      },
    });
  }

  const hasResults = hasSweeps || hasLines || hasRouteViews || isLinkOpen;
  return hasPin || hasResults ? clearMap : null;
}
