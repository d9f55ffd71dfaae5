import type { ProjectObstacle } from './obstacle';
import type { ProjectAction } from './project-actions';

/** Replaces the obstacle that has the same ID, or else adds it. The caller checks the limit. */
export function saveObstacle(obstacle: ProjectObstacle): ProjectAction {
  return (project) => {
    const { obstacles } = project;
    const isNew = obstacles.every(({ id }) => id !== obstacle.id);
    return {
      ...project,
      obstacles: isNew
        ? [...obstacles, obstacle]
        : obstacles.map((other) =>
            other.id === obstacle.id ? obstacle : other
          ),
    };
  };
}

export function removeObstacle(obstacleId: string): ProjectAction {
  return (project) => ({
    ...project,
    obstacles: project.obstacles.filter(({ id }) => id !== obstacleId),
  });
}
