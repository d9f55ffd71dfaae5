import { fromThrowable, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/translate';
import type { KeyValueStorage } from '@/core/services/app-services';

import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { decodePreferences, encodePreferences } from './stored-format';

export const STORAGE_KEY = 'preferences';

export interface PreferencesRepository {
  readonly loadPreferences: () => Preferences;
  readonly savePreferences: (preferences: Preferences) => Result<void, Message>;
}

export function createPreferencesRepository(
  storage: KeyValueStorage
): PreferencesRepository {
  return {
    loadPreferences: () => {
      const text = storage.getString(STORAGE_KEY);
      return text === undefined ? DEFAULT_PREFERENCES : decodePreferences(text);
    },
    savePreferences: fromThrowable(
      (preferences: Preferences) =>
        storage.setString(STORAGE_KEY, encodePreferences(preferences)),
      (): Message => ({ key: 'saveFailed' })
    ),
  };
}
