import type { GeoPoint } from '@ridgelink/protocol';

import type { Message } from '@/core/i18n/translate';
import { showToast } from '@/core/toasts/toast-host';
import { useIsOffered } from '@/features/connection/presentation/use-is-offered';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import { MAX_PROJECT_OBSTACLE_COUNT } from '@/features/project/domain/obstacle';
import {
  removeObstacle,
  saveObstacle,
} from '@/features/project/domain/obstacle-actions';
import { useProject } from '@/features/project/presentation/project-store';

export function useDeleteObstacle(): (obstacleId: string) => void {
  const editProject = useProject((state) => state.editProject);
  return (obstacleId) =>
    editProject(removeObstacle(obstacleId), {
      message: { key: 'obstacleDeleted' },
    });
}

/** Returns a function that runs `start` if an obstacle can be added, and otherwise says why not. */
export function useStartAddingObstacle(): (start: () => void) => void {
  const isOffered = useIsOffered('obstacles');
  const isFull = useProject(
    ({ project }) => project.obstacles.length >= MAX_PROJECT_OBSTACLE_COUNT
  );
  const refuse = (message: Message) => showToast({ tone: 'error', message });

  return (start) => {
    if (!isOffered) return refuse({ key: 'obstaclesUnsupported' });
    if (isFull)
      return refuse({
        key: 'obstacleLimitReached',
        values: { limit: MAX_PROJECT_OBSTACLE_COUNT },
      });
    start();
  };
}

/** Returns the handler of a tap while the `placeObstacle` panel is open. Without an ID, the obstacle is new. */
export function usePlaceObstacle(): (
  position: GeoPoint,
  obstacleId: string | undefined
) => void {
  const { project, editProject } = useProject((state) => state);
  const { openPanel, closePanel } = usePanels((state) => state);

  return (tappedPosition, obstacleId) => {
    const position = normalizePosition(tappedPosition);
    const obstacle = project.obstacles.find(({ id }) => id === obstacleId);
    closePanel('placeObstacle');
    if (obstacle)
      editProject(saveObstacle({ ...obstacle, position }), {
        message: { key: 'obstacleMoved' },
      });
    else openPanel({ type: 'obstacleForm', subject: { position } });
  };
}
