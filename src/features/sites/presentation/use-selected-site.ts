import { useVisiblePanel } from '@/features/panels/presentation/panel-store';
import { findSite, type Site } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

/** The site whose callout is shown. */
export function useSelectedSite(): Site | undefined {
  const panel = useVisiblePanel();
  return useProject(({ project }) =>
    panel?.type === 'site' ? findSite(project, panel.siteId) : undefined
  );
}
