import { useCoverageApi } from '@/features/coverage/presentation/coverage-store';
import { useLinkApi } from '@/features/link/presentation/link-store';
import {
  useNetwork,
  useNetworkApi,
} from '@/features/network/presentation/network-store';
import { clearTransmitter } from '@/features/project/domain/project-actions';
import {
  useHasTransmitter,
  useProject,
} from '@/features/project/presentation/project-store';
import { useRouteApi } from '@/features/routes/presentation/route-store';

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
  const hasTransmitter = useHasTransmitter();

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

  return hasTransmitter || hasLines ? clearMap : null;
}
