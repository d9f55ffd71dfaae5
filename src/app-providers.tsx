import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type { AppServices } from '@/core/services/app-services';
import { ServicesContext } from '@/core/services/services-context';
import { showToast, ToastHost } from '@/core/toasts/toast-host';
import { ConnectionProvider } from '@/features/connection/presentation/connection-store';
import { monitorConnection } from '@/features/connection/presentation/monitor-connection';
import { CoverageProvider } from '@/features/coverage/presentation/coverage-store';
import { LinkProvider } from '@/features/link/presentation/link-store';
import { SearchProvider } from '@/features/places/presentation/search-store';
import { PreferencesProvider } from '@/features/preferences/presentation/preferences-store';

import { createStores } from './create-stores';

interface AppProvidersProps {
  readonly services: AppServices;
  readonly children: ReactNode;
}

/** Provides the services and the stores built on them, and shows toasts above `children`. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [stores] = useState(() => createStores(services, showToast));
  useEffect(
    () => monitorConnection(stores.connection, services.network),
    [stores, services]
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <PreferencesProvider value={stores.preferences}>
            <ConnectionProvider value={stores.connection}>
              <CoverageProvider value={stores.coverage}>
                <LinkProvider value={stores.link}>
                  <SearchProvider value={stores.search}>
                    <ToastHost>{children}</ToastHost>
                  </SearchProvider>
                </LinkProvider>
              </CoverageProvider>
            </ConnectionProvider>
          </PreferencesProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
