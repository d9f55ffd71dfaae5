import { DEFAULT_PREFERENCES } from '@/features/preferences/domain/preferences';

export const SUMMIT = { lat: 37.5, lon: -105.2 };
/** 0.1° due north of SUMMIT: 11,119 m or 6.9 mi. */
export const VALLEY = { lat: 37.6, lon: -105.2 };
export const MESA = { lat: 37.4, lon: -105.1 };

export function createRadio({ transmitter, receiver, model } = {}) {
  const { radio } = DEFAULT_PREFERENCES;
  return {
    transmitter: { ...radio.transmitter, ...transmitter },
    receiver: { ...radio.receiver, ...receiver },
    model: { ...radio.model, ...model },
  };
}

/** The first-launch values with a transmitter at SUMMIT, and the given changes. */
export function createPreferences({
  transmitterPosition = SUMMIT,
  settings,
  sites = [],
  ...radioChanges
} = {}) {
  return {
    transmitterPosition,
    radio: createRadio(radioChanges),
    settings: { ...DEFAULT_PREFERENCES.settings, ...settings },
    sites,
  };
}

export function createPlan(radioChanges) {
  return {
    serverUrl: 'https://radio.example.org',
    transmitterPosition: SUMMIT,
    radio: createRadio(radioChanges),
  };
}
