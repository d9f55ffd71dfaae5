import type { AppServices } from '@/core/services/app-services';
import type { ShowToast } from '@/core/toasts/toast';
import { createPropagationClient } from '@/features/connection/data/propagation-client';
import { createConnectionStore } from '@/features/connection/presentation/connection-store';
import { createCoverageStore } from '@/features/coverage/presentation/coverage-store';
import { createLinkStore } from '@/features/link/presentation/link-store';
import { createSearchStore } from '@/features/places/presentation/search-store';
import { createPreferencesRepository } from '@/features/preferences/data/preferences-repository';
import { normalizeServerUrl } from '@/features/preferences/domain/server-url';
import { createPreferencesStore } from '@/features/preferences/presentation/preferences-store';

/** Builds the app's one dependency graph. */
export function createStores(services: AppServices, showToast: ShowToast) {
  const client = createPropagationClient(services.fetch);
  const preferences = createPreferencesStore({
    repository: createPreferencesRepository(services.storage),
    builtInServerUrl: normalizeServerUrl(
      services.builtInServerUrl ?? ''
    ).unwrapOr(null),
    showToast,
  });
  const connection = createConnectionStore({ client, preferences, showToast });
  return {
    preferences,
    connection,
    coverage: createCoverageStore({
      client,
      preferences,
      connection,
      showToast,
    }),
    link: createLinkStore({
      client,
      preferences,
      connection,
      haptics: services.haptics,
    }),
    search: createSearchStore(services.gazetteer),
  };
}
