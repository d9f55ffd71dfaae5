import type { GeoPoint } from '@ridgelink/protocol';

import { useCoverageApi } from '@/features/coverage/presentation/coverage-store';
import type { Site } from '@/features/project/domain/project';
import { moveSite } from '@/features/project/domain/project-actions';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

/** Returns the action that ends a drag. It removes coverage that was stale before the drag. */
export function useDropSite(): (site: Site, position: GeoPoint) => void {
  const editProject = useProject((state) => state.editProject);
  const coverage = useCoverageApi();

  return (site, position) => {
    const restoreCoverage = coverage.getState().removeStaleResult(site.id);
    editProject(moveSite(site.id, position), {
      message: { key: 'siteMoved', values: { name: getSiteLabel(site) } },
      onUndo: restoreCoverage,
    });
  };
}
