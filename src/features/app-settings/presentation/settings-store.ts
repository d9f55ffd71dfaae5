import { createStore, type StoreApi } from 'zustand';

import { saveDocument } from '@/core/storage/save-document';
import type { StoredDocument } from '@/core/storage/stored-document';
import { createStoreContext } from '@/core/stores/create-store-context';
import type { ShowToast } from '@/core/toasts/toast';
import type { LengthSystem } from '@/core/units/length';

import type { AppSettings } from '../domain/app-settings';

interface SettingsState {
  readonly settings: AppSettings;
  readonly builtInServerUrl: string | null;
  readonly updateSettings: (changes: Partial<AppSettings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

interface Dependencies {
  readonly document: StoredDocument<AppSettings>;
  readonly builtInServerUrl: string | null;
  readonly showToast: ShowToast;
}

export function createSettingsStore({
  document,
  builtInServerUrl,
  showToast,
}: Dependencies): SettingsStore {
  return createStore<SettingsState>()((set, get) => ({
    settings: document.initialValue,
    builtInServerUrl,
    updateSettings: (changes) => {
      set({ settings: { ...get().settings, ...changes } });
      saveDocument(document, () => get().settings, showToast);
    },
  }));
}

/** Null when neither the user nor the build names a server. */
export function selectServerUrl(state: SettingsState): string | null {
  return state.settings.serverUrl ?? state.builtInServerUrl;
}

export const { Provider: SettingsProvider, useSelector: useSettings } =
  createStoreContext<SettingsState>('settings');

export function useLengthSystem(): LengthSystem {
  return useSettings((state) => state.settings.lengthSystem);
}
