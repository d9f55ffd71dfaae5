import { t } from '@/core/i18n/translate';
import { useServices } from '@/core/services/services-context';
import { showToast } from '@/core/toasts/toast-host';
import { useLinkApi } from '@/features/link/presentation/link-store';
import { useNetworkApi } from '@/features/network/presentation/network-store';
import { usePanelApi } from '@/features/panels/presentation/panel-store';
import { isSamePosition } from '@/features/project/domain/plan';
import {
  countFreeSiteSlots,
  createSite,
  type Project,
  type Site,
} from '@/features/project/domain/project';
import {
  activateSite,
  combineActions,
  type ProjectAction,
} from '@/features/project/domain/project-actions';
import { addSite } from '@/features/project/domain/site-actions';
import { useProjectApi } from '@/features/project/presentation/project-store';
import {
  SITE_LIMIT_MESSAGE,
  suggestSiteName,
} from '@/features/sites/presentation/use-add-site';

import {
  placeTransmitterWithSetup,
  reaimPlaces,
} from '../domain/candidate-actions';
import type { Candidate, Hop, SearchResult } from '../domain/search-result';
import { useSiteSearch } from './site-search-store';

/** The named site that already stands on `candidate` with the mast that was searched for. */
export function findCandidateSite(
  project: Project,
  { setup }: SearchResult,
  candidate: Candidate
): Site | undefined {
  return project.sites.find(
    ({ name, position, station }) =>
      name !== null &&
      isSamePosition(position, candidate.position) &&
      JSON.stringify(station) === JSON.stringify(setup.station)
  );
}

/** Turns a candidate of `result` into a site or the transmitter. */
export function useCandidateCommands(result: SearchResult) {
  const { haptics } = useServices();
  const projectStore = useProjectApi();
  const link = useLinkApi();
  const network = useNetworkApi();
  const panels = usePanelApi();
  const purpose = useSiteSearch((state) => state.query.purpose);
  const { editProject } = projectStore.getState();
  const getProject = () => projectStore.getState().project;

  /** In a full project, it shows the limit and returns null. */
  function createCandidateSite({ position }: Candidate): Site | null {
    if (countFreeSiteSlots(getProject()) <= 0) {
      showToast({ tone: 'error', message: SITE_LIMIT_MESSAGE });
      return null;
    }
    const name = suggestSiteName(
      getProject(),
      purpose === 'relay' ? t('findRelayName') : undefined
    );
    return createSite(name, position, result.setup);
  }

  function addCandidateSite(site: Site): ProjectAction {
    return combineActions(addSite(site), reaimPlaces(result.places, site.id));
  }

  function createTransmitterAction(candidate: Candidate): ProjectAction | null {
    const addedSite = findCandidateSite(getProject(), result, candidate);
    if (addedSite) return activateSite(addedSite.id);
    // A project has one unnamed site, and placing another would remove a place to reach.
    const needsName =
      purpose !== 'site' || result.places.some(({ name }) => name === null);
    if (!needsName)
      return placeTransmitterWithSetup(candidate.position, result.setup);
    const site = createCandidateSite(candidate);
    return (
      site && combineActions(addCandidateSite(site), activateSite(site.id))
    );
  }

  /** Budgets the links to the other sites, so that the map keeps showing the hops. */
  function drawSiteLinks() {
    if (result.places.some(({ type }) => type === 'site'))
      network.getState().startNetwork();
  }

  function openHop({ place, direction }: Hop) {
    const { placeReceiver, linkSites, swapEnds } = link.getState();
    if (place.type === 'point') placeReceiver(place.position);
    else linkSites(getProject().activeSiteId!, place.id);
    if (direction === 'talk-back') swapEnds();
  }

  return {
    addAsSite: (candidate: Candidate) => {
      const site = createCandidateSite(candidate);
      if (!site) return;
      const hasReaimed = result.places.some(({ isReaimed }) => isReaimed);
      editProject(addCandidateSite(site), {
        message: {
          key: hasReaimed ? 'findRelayAddedAimed' : 'siteAdded',
          values: { name: site.name! },
        },
      });
      drawSiteLinks();
      haptics.playImpact();
    },

    /** Also opens the link whose margin the candidate showed. */
    makeTransmitter: (candidate: Candidate) => {
      const action = createTransmitterAction(candidate);
      if (!action) return;
      const linkSnapshot = link.getState();
      linkSnapshot.closeLink();
      editProject(action, {
        message: { key: 'findTransmitterPlaced' },
        onUndo: () => linkSnapshot.restoreLink(linkSnapshot),
      });
      drawSiteLinks();
      if (candidate.limitingHop) openHop(candidate.limitingHop);
      const { closeAllPanels, showSubject } = panels.getState();
      closeAllPanels();
      showSubject({ type: link.getState().selection ? 'link' : 'range' });
    },
  };
}
