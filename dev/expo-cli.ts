import { execFileSync } from 'node:child_process';

/** Keeps the Expo CLI from contacting Expo's servers, so that it also works offline. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs `expo export` in `projectDirectory`, and throws when it fails. */
export function runExpoExport(
  projectDirectory: string,
  flags: readonly string[]
): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...flags],
    {
      cwd: projectDirectory,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: 'inherit',
    }
  );
}
