import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/core/stores/create-store-context';
import type { ShowToast } from '@/core/toasts/toast';
import type { LengthSystem } from '@/core/units/length';

import type { PreferencesRepository } from '../data/preferences-repository';
import type { Plan } from '../domain/plan';
import type { AppSettings, Preferences } from '../domain/preferences';

interface PreferencesState extends Preferences {
  readonly builtInServerUrl: string | null;
  /** Applies `changes` in one update and stores the result. */
  readonly updatePreferences: (changes: Partial<Preferences>) => void;
  readonly updateSettings: (changes: Partial<AppSettings>) => void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

interface Dependencies {
  readonly repository: PreferencesRepository;
  readonly builtInServerUrl: string | null;
  readonly showToast: ShowToast;
}

export function createPreferencesStore({
  repository,
  builtInServerUrl,
  showToast,
}: Dependencies): PreferencesStore {
  return createStore<PreferencesState>()((set, get) => {
    function saveState() {
      const result = repository.savePreferences(get());
      if (result.isErr()) {
        showToast({
          tone: 'error',
          message: result.error,
          action: { labelKey: 'retry', run: saveState },
        });
      }
    }

    return {
      ...repository.loadPreferences(),
      builtInServerUrl,
      updatePreferences: (changes) => {
        set(changes);
        saveState();
      },
      updateSettings: (changes) =>
        get().updatePreferences({
          settings: { ...get().settings, ...changes },
        }),
    };
  });
}

/** Null when neither the user nor the build names a server. */
export function selectServerUrl(state: PreferencesState): string | null {
  return state.settings.serverUrl ?? state.builtInServerUrl;
}

/** Null without a transmitter or a server. Each call returns a new object. */
export function selectPlan(state: PreferencesState): Plan | null {
  const { transmitterPosition, radio } = state;
  const serverUrl = selectServerUrl(state);
  return transmitterPosition && serverUrl
    ? { serverUrl, transmitterPosition, radio }
    : null;
}

export const {
  Provider: PreferencesProvider,
  useApi: usePreferencesApi,
  useSelector: usePreferences,
} = createStoreContext<PreferencesState>('preferences');

export function useLengthSystem(): LengthSystem {
  return usePreferences((state) => state.settings.lengthSystem);
}

export function useHasTransmitter(): boolean {
  return usePreferences((state) => state.transmitterPosition !== null);
}
