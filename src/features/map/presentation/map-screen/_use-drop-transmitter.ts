import type { GeoPoint } from '@ridgelink/protocol';

import { useCoverageApi } from '@/features/coverage/presentation/coverage-store';
import { moveSite } from '@/features/project/domain/project-actions';
import {
  useActiveSite,
  useProject,
} from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

/** Returns the action that ends a drag. It removes coverage that was stale before the drag. */
export function useDropTransmitter(): (position: GeoPoint) => void {
  const editProject = useProject((state) => state.editProject);
  const coverage = useCoverageApi();
  const site = useActiveSite();

  return (position) => {
    if (!site) return;
    const restoreCoverage = coverage.getState().removeStaleResult(site.id);
    editProject(moveSite(site.id, position), {
      message: { key: 'siteMoved', values: { name: getSiteLabel(site) } },
      onUndo: restoreCoverage,
    });
  };
}
