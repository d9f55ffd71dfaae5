import { useProject } from '@/features/project/presentation/project-store';

import { canTalkBack, type Direction } from '../../domain/direction';
import { useCoverageScene } from '../coverage-scene';
import { useCoverage } from '../coverage-store';

/** Null unless the mobile station of a site in view has a power. */
export function useDirection(): Direction | null {
  const { sites } = useCoverageScene();
  const hasTalkBack = useProject(({ project }) =>
    sites.some((site) => canTalkBack(project, site))
  );
  const direction = useCoverage((state) => state.direction);
  return hasTalkBack ? direction : null;
}
