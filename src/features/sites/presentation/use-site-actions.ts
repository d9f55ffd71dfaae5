import { createUndoToast } from '@/core/toasts/toast';
import { showToast } from '@/core/toasts/toast-host';
import type { SavedSite } from '@/features/preferences/domain/preferences';
import { usePreferencesApi } from '@/features/preferences/presentation/preferences-store';

import { createUniqueName } from '../domain/site-name';

export function useSiteActions() {
  const preferences = usePreferencesApi();
  const getSites = () => preferences.getState().sites;
  const setSites = (sites: readonly SavedSite[]) =>
    preferences.getState().updatePreferences({ sites });

  function exchangeSite(oldSite: SavedSite, newSite: SavedSite) {
    setSites(getSites().map((site) => (site === oldSite ? newSite : site)));
  }

  function saveSite(name: string) {
    const { transmitterPosition, radio } = preferences.getState();
    if (!transmitterPosition) return;
    // The toast comes first, so that the error of a failed write replaces it.
    showToast({
      tone: 'confirmation',
      message: { key: 'siteSaved', values: { name } },
    });
    setSites([{ name, position: transmitterPosition, radio }, ...getSites()]);
  }

  function replaceSite(site: SavedSite) {
    const { transmitterPosition, radio } = preferences.getState();
    if (!transmitterPosition) return;
    const newSite = { ...site, position: transmitterPosition, radio };
    showToast(
      createUndoToast(
        { key: 'siteReplaced', values: { name: site.name } },
        () => exchangeSite(newSite, site)
      )
    );
    exchangeSite(site, newSite);
  }

  function loadSite({ name, position, radio }: SavedSite) {
    const previous = preferences.getState();
    const undoLoad = () =>
      previous.updatePreferences({
        transmitterPosition: previous.transmitterPosition,
        radio: previous.radio,
      });
    showToast(
      createUndoToast({ key: 'siteLoaded', values: { name } }, undoLoad)
    );
    previous.updatePreferences({ transmitterPosition: position, radio });
  }

  function renameSite(site: SavedSite, name: string) {
    exchangeSite(site, { ...site, name });
  }

  function deleteSite(site: SavedSite) {
    const index = getSites().indexOf(site);
    const undoDelete = () => {
      const sites = getSites();
      const name = createUniqueName(
        site.name,
        sites.map((other) => other.name)
      );
      setSites([
        ...sites.slice(0, index),
        { ...site, name },
        ...sites.slice(index),
      ]);
    };
    showToast(
      createUndoToast(
        { key: 'siteDeleted', values: { name: site.name } },
        undoDelete
      )
    );
    setSites(getSites().filter((other) => other !== site));
  }

  return { saveSite, replaceSite, loadSite, renameSite, deleteSite };
}
