import { cloneElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/core/components/double-tap-guard';
import type { AppServices } from '@/core/services/app-services';
import { ServicesContext } from '@/core/services/services-context';
import { showToast, ToastHost, withdrawToast } from '@/core/toasts/toast-host';
import { SettingsProvider } from '@/features/app-settings/presentation/settings-store';
import { ConnectionProvider } from '@/features/connection/presentation/connection-store';
import { monitorConnection } from '@/features/connection/presentation/monitor-connection';
import { CoverageSceneProvider } from '@/features/coverage/presentation/coverage-scene';
import { CoverageProvider } from '@/features/coverage/presentation/coverage-store';
import { ImportProvider } from '@/features/import/presentation/import-store';
import { LinkProvider } from '@/features/link/presentation/link-store';
import { NetworkProvider } from '@/features/network/presentation/network-store';
import { PanelProvider } from '@/features/panels/presentation/panel-store';
import { SearchProvider } from '@/features/places/presentation/search-store';
import { ProjectProvider } from '@/features/project/presentation/project-store';
import { RouteProvider } from '@/features/routes/presentation/route-store';
import { HighPointProvider } from '@/features/site-search/presentation/high-point/high-point-store';
import { SiteSearchProvider } from '@/features/site-search/presentation/site-search-store';

import { createStores } from './create-stores';

interface AppProvidersProps {
  readonly services: AppServices;
  readonly children: ReactNode;
}

interface StoreProvidersProps {
  readonly stores: ReturnType<typeof createStores>;
  readonly children: ReactNode;
}

function StoreProviders({ stores, children }: StoreProvidersProps) {
  const providers = [
    <SettingsProvider key="settings" value={stores.settings} />,
    <ProjectProvider key="project" value={stores.project} />,
    <ConnectionProvider key="connection" value={stores.connection} />,
    <CoverageProvider key="coverage" value={stores.coverage} />,
    <CoverageSceneProvider key="coverageScene" />,
    <LinkProvider key="link" value={stores.link} />,
    <NetworkProvider key="network" value={stores.network} />,
    <RouteProvider key="routes" value={stores.routes} />,
    <SiteSearchProvider key="siteSearch" value={stores.siteSearch} />,
    <HighPointProvider key="highPoint" value={stores.highPoint} />,
    <PanelProvider key="panels" value={stores.panels} />,
    <ImportProvider key="import" value={stores.imports} />,
    <SearchProvider key="search" value={stores.search} />,
  ];
  return providers.reduceRight(
    (content, provider) => cloneElement(provider, {}, content),
    children
  );
}

/** Provides the services and the stores built on them, and shows toasts above `children`. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [stores] = useState(() =>
    createStores(services, { showToast, withdrawToast })
  );
  useEffect(
    () => monitorConnection(stores.connection, services.network),
    [stores, services]
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProviders stores={stores}>
            <DoubleTapGuard>
              <ToastHost>{children}</ToastHost>
            </DoubleTapGuard>
          </StoreProviders>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
