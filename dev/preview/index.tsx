import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { Dimensions, TextInput } from 'react-native';

import type { AppServices } from '@/core/services/app-services';
import { createBundledGazetteer } from '@/features/places/data/bundled-gazetteer';
import { Root } from '@/root';

import packageJson from '../../package.json';
import { ASSET_PATHS, type PreviewSettings } from './asset-paths';
import { browserFiles } from './browser-files';
import { browserPrinter } from './browser-printer';
import {
  browserNetwork,
  browserSharing,
  browserStorage,
  getBrowserNumberFormat,
  silentHaptics,
} from './browser-services';
import { MapLibreMapView } from './map/maplibre-map-view';

// BottomSheetTextInput calls this method, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

declare global {
  interface Window {
    /** The system font scale that a screenshot emulates. */
    previewFontScale?: number;
  }
}

// react-native-web always reports a font scale of 1.
const getDimensions = Dimensions.get;
Dimensions.get = (name) =>
  Object.assign(getDimensions(name), {
    fontScale: window.previewFontScale ?? 1,
  });

async function startPreview(): Promise<void> {
  const response = await fetch(`/${ASSET_PATHS.settings}`);
  const settings: PreviewSettings = await response.json();
  const services: AppServices = {
    MapView: MapLibreMapView,
    storage: browserStorage,
    network: browserNetwork,
    fetch: window.fetch.bind(window),
    gazetteer: createBundledGazetteer(async () =>
      (await fetch(`/${ASSET_PATHS.gazetteer}`)).text()
    ),
    files: browserFiles,
    sharing: browserSharing,
    printer: browserPrinter,
    haptics: silentHaptics,
    builtInServerUrl: settings.serverUrl,
    appVersion: packageJson.version,
    numberFormat: getBrowserNumberFormat(),
  };
  registerRootComponent(() => <Root services={services} />);
}

startPreview();
