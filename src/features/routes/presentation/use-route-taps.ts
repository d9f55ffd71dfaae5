import type { GeoPoint } from '@ridgelink/protocol';

import type { MapHit } from '@/core/services/map-view';
import { useServices } from '@/core/services/services-context';
import { showToast } from '@/core/toasts/toast-host';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import { isSamePosition } from '@/features/project/domain/plan';
import { findSite } from '@/features/project/domain/project';
import { findRouteProblem } from '@/features/project/domain/route';
import { useProjectApi } from '@/features/project/presentation/project-store';

import { findNearestSampleIndex, getMiddleM } from '../domain/route-samples';
import { selectOpenView, useRouteApi } from './route-store';
import { DRAFT_END_LAYER_ID } from './use-route-draft-content';

export function useRouteTaps() {
  const { haptics } = useServices();
  const routes = useRouteApi();
  const projectStore = useProjectApi();
  const system = useLengthSystem();
  const openPanel = usePanels((state) => state.openPanel);
  const closePanel = usePanels((state) => state.closePanel);

  /** Opens the route, or moves the cursor if it is already open. */
  function handleRoutePress(routeId: string, position: GeoPoint) {
    const state = routes.getState();
    if (state.openRouteId !== routeId) {
      closePanel('site');
      return openPanel({ type: 'route', routeId });
    }
    const samples = selectOpenView(state)?.analysis?.samples;
    if (samples)
      state.setCursor(
        getMiddleM(samples[findNearestSampleIndex(samples, position)]!)
      );
  }

  /** A tap on a site adds the site's own position. */
  function addDraftPoint(position: GeoPoint, hit: MapHit | null) {
    const { draftPoints, setDraftPoints } = routes.getState();
    const { project } = projectStore.getState();
    const point =
      findSite(project, hit?.featureId ?? null)?.position ??
      normalizePosition(position);
    // The second tap of a double tap lands on the point that the first added.
    if (
      hit?.layerId === DRAFT_END_LAYER_ID ||
      isSamePosition(point, draftPoints.at(-1))
    )
      return;

    const points = [...draftPoints, point];
    const problem = points.length > 1 && findRouteProblem([points], system);
    if (problem) return showToast({ tone: 'error', message: problem });
    setDraftPoints(points);
    haptics.playImpact();
  }

  return { handleRoutePress, addDraftPoint };
}
