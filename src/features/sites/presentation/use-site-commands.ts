import { useLinkApi } from '@/features/link/presentation/link-store';
import { usePanelApi } from '@/features/panels/presentation/panel-store';
import { findSite, type Site } from '@/features/project/domain/project';
import {
  activateSite,
  removeSite,
} from '@/features/project/domain/project-actions';
import { setSiteVisibility } from '@/features/project/domain/site-actions';
import { useProjectApi } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

/** What the callout, the lists and the map do with a site. */
export function useSiteCommands() {
  const projectStore = useProjectApi();
  const panels = usePanelApi();
  const link = useLinkApi();
  const { editProject } = projectStore.getState();
  const { openPanel, closePanel, closeAllPanels, showSubject } =
    panels.getState();

  return {
    openCallout: (siteId: string) => openPanel({ type: 'site', siteId }),

    /** Closing the link returns to the sheet from which it was opened. */
    openLink: (siteId: string, otherSiteId: string) => {
      link.getState().linkSites(siteId, otherSiteId);
      // Without a server, the store shows a toast instead.
      if (!link.getState().selection) return;
      closePanel('site');
      openPanel({ type: 'link' });
      showSubject({ type: 'link' });
    },

    makeTransmitter: (site: Site) => {
      link.getState().closeLink();
      editProject(activateSite(site.id));
      closeAllPanels();
      showSubject({ type: 'range' });
    },

    toggleVisibility: (siteId: string) => {
      const site = findSite(projectStore.getState().project, siteId);
      if (site) editProject(setSiteVisibility(siteId, !site.isVisible));
    },

    deleteSite: (site: Site) =>
      editProject(removeSite(site.id), {
        message: { key: 'siteDeleted', values: { name: getSiteLabel(site) } },
      }),
  };
}
