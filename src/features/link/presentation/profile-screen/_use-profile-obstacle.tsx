import { computeDistanceM } from '@ridgelink/protocol';
import { useState } from 'react';

import {
  ObstacleForm,
  type ObstacleSubject,
} from '@/features/obstacles/presentation/obstacle-form';
import { useStartAddingObstacle } from '@/features/obstacles/presentation/use-obstacle-commands';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import { useProject } from '@/features/project/presentation/project-store';

import { type LinkResult, locateOnPath } from '../../domain/link-result';

/** Edits the obstacle that stands at a distance along the path, or else adds one there. */
export function useProfileObstacle(result: LinkResult | null) {
  const obstacles = useProject((state) => state.project.obstacles);
  const startAdding = useStartAddingObstacle();
  const [subject, setSubject] = useState<ObstacleSubject | null>(null);

  /** `toleranceM` widens each footprint, since most are narrower than a finger. */
  function openObstacleAt(distanceM: number, toleranceM: number) {
    if (!result) return;
    const position = normalizePosition(locateOnPath(result, distanceM));
    const obstacle = obstacles.find(
      (candidate) =>
        computeDistanceM(candidate.position, position) <
        candidate.widthM / 2 + toleranceM
    );
    if (obstacle) setSubject({ obstacleId: obstacle.id });
    else startAdding(() => setSubject({ position }));
  }

  return {
    openObstacleAt,
    obstacleForm: subject && (
      <ObstacleForm subject={subject} onClose={() => setSubject(null)} />
    ),
  };
}
