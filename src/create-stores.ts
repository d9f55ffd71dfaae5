import type { AppServices } from '@/core/services/app-services';
import { openDocument } from '@/core/storage/stored-document';
import type { Toasts } from '@/core/toasts/toast';
import { setNumberFormat } from '@/core/units/number-format';
import { SETTINGS_FORMAT } from '@/features/app-settings/data/settings-format';
import { normalizeServerUrl } from '@/features/app-settings/domain/server-url';
import {
  createSettingsStore,
  selectServerUrl,
} from '@/features/app-settings/presentation/settings-store';
import { createPropagationClient } from '@/features/connection/data/propagation-client';
import { createConnectionStore } from '@/features/connection/presentation/connection-store';
import { createCoverageStore } from '@/features/coverage/presentation/coverage-store';
import { createImportStore } from '@/features/import/presentation/import-store';
import { createLinkStore } from '@/features/link/presentation/link-store';
import { createNetworkStore } from '@/features/network/presentation/network-store';
import {
  createPanelStore,
  type Panel,
} from '@/features/panels/presentation/panel-store';
import { createSearchStore } from '@/features/places/presentation/search-store';
import { WORKSPACE_FORMAT } from '@/features/project/data/workspace-format';
import {
  createProjectStore,
  UNDO_TOAST_CAUSE,
} from '@/features/project/presentation/project-store';
import { createRouteStore } from '@/features/routes/presentation/route-store';
import { createHighPointStore } from '@/features/site-search/presentation/high-point/high-point-store';
import { createSiteSearchStore } from '@/features/site-search/presentation/site-search-store';

type StoreServices = Pick<
  AppServices,
  | 'storage'
  | 'fetch'
  | 'files'
  | 'gazetteer'
  | 'haptics'
  | 'builtInServerUrl'
  | 'numberFormat'
>;

/** These read the project when they open, so after an Undo they would edit the wrong sites or values. */
const EDITING_PANELS: readonly Panel['type'][] = [
  'parameters',
  'obstacleForm',
  'addSites',
];

/** Builds the app's one dependency graph. */
export function createStores(services: StoreServices, toasts: Toasts) {
  setNumberFormat(services.numberFormat);
  const { showToast } = toasts;
  const { storage, haptics } = services;
  const client = createPropagationClient(services.fetch);
  const settings = createSettingsStore({
    document: openDocument(storage, SETTINGS_FORMAT),
    builtInServerUrl: normalizeServerUrl(
      services.builtInServerUrl ?? ''
    ).unwrapOr(null),
    showToast,
  });
  const project = createProjectStore({
    document: openDocument(storage, WORKSPACE_FORMAT),
    ...toasts,
  });
  const connection = createConnectionStore({
    client,
    serverUrl: selectServerUrl(settings.getState()),
    toasts,
  });
  const coverage = createCoverageStore({ client, project, connection });
  const link = createLinkStore({ client, project, connection, haptics });
  const panels = createPanelStore();
  const network = createNetworkStore({
    client,
    project,
    connection,
    isLinksTabShown: () =>
      panels.getState().panels.at(-1)?.type === 'project' &&
      panels.getState().projectTab === 'links',
  });
  const routes = createRouteStore({
    client,
    project,
    connection,
    getDirection: () => coverage.getState().direction,
  });
  const siteSearch = createSiteSearchStore({ client, project, connection });
  const imports = createImportStore({
    files: services.files,
    getLengthSystem: () => settings.getState().settings.lengthSystem,
  });

  // Changes flow one way: settings to the connection, and the project and connection to results.
  function refreshResults() {
    coverage.getState().refreshCoverage();
    link.getState().refreshLink();
    network.getState().refreshNetwork();
    routes.getState().refreshRoutes();
  }
  settings.subscribe((state) =>
    connection.getState().setServerUrl(selectServerUrl(state))
  );
  project.subscribe((state, previous) => {
    if (state.project.id === previous.project.id) return;
    link.getState().closeLink();
    network.getState().clearNetwork();
    siteSearch.getState().clearSearch();
    routes.getState().clearRoutes();
    panels.getState().showSubject({ type: 'project' });
  });
  project.subscribe(refreshResults);
  connection.subscribe(refreshResults);
  coverage.subscribe((state, previous) => {
    if (state.direction !== previous.direction)
      routes.getState().refreshRoutes();
  });
  panels.subscribe((state) => {
    if (!state.panels.some(({ type }) => type === 'import'))
      imports.getState().resetImport();
  });
  panels.subscribe((state, previous) => {
    const panel = state.panels.at(-1);
    if (!panel || panel === previous.panels.at(-1)) return;
    if (EDITING_PANELS.includes(panel.type))
      toasts.withdrawToast(UNDO_TOAST_CAUSE);
  });

  return {
    settings,
    project,
    connection,
    coverage,
    link,
    network,
    routes,
    panels,
    imports,
    siteSearch,
    highPoint: createHighPointStore({ client, connection }),
    search: createSearchStore(services.gazetteer),
  };
}
