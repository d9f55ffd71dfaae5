import Constants from 'expo-constants';

export function getMapboxAccessToken(): string | null {
  return getExtraString('mapboxAccessToken');
}

export function getBuiltInServerUrl(): string | null {
  return getExtraString('propagationServerUrl');
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? '';
}

/** A field of `extra` in `app.config.ts`, or null when it is absent or blank. */
function getExtraString(name: string): string | null {
  const value: string | undefined = Constants.expoConfig?.extra?.[name];
  return value?.trim() || null;
}
