import { registerRootComponent } from 'expo';

import type { AppServices } from '@/core/services/app-services';
import { getAppVersion, getBuiltInServerUrl } from '@/device/build-settings';
import { readGazetteerAsset } from '@/device/gazetteer-asset';
import { systemHaptics } from '@/device/haptics';
import { getDeviceNumberFormat } from '@/device/locale';
import { MapboxMapView } from '@/device/map/mapbox-map-view';
import { createNetInfoMonitor } from '@/device/network-monitor';
import { systemPrinter } from '@/device/printer';
import { systemSharing } from '@/device/sharing';
import { createMmkvStorage } from '@/device/storage';
import { systemFiles } from '@/device/user-files';
import { createBundledGazetteer } from '@/features/places/data/bundled-gazetteer';
import { Root } from '@/root';

const services: AppServices = {
  MapView: MapboxMapView,
  storage: createMmkvStorage(),
  network: createNetInfoMonitor(),
  fetch,
  gazetteer: createBundledGazetteer(readGazetteerAsset),
  files: systemFiles,
  sharing: systemSharing,
  printer: systemPrinter,
  haptics: systemHaptics,
  builtInServerUrl: getBuiltInServerUrl(),
  appVersion: getAppVersion(),
  numberFormat: getDeviceNumberFormat(),
};

function App() {
  return <Root services={services} />;
}

registerRootComponent(App);
