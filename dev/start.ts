// Starts the propagation server, Metro for the phone's development build, and the browser preview.

import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from './expo-cli';
import { writePreviewAssets } from './preview/build/write-preview-assets';
import {
  PREVIEW_DIRECTORY,
  REPOSITORY_DIRECTORY,
  TERRAIN_DIRECTORY,
} from './project-paths';

const serverPort = process.env.PORT ?? '8787';
const metroPort = process.env.METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';

/** The address at which a phone reaches this computer, or loopback when there is no network. */
function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? '127.0.0.1';
}

const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress();
const localServerUrl = `http://127.0.0.1:${serverPort}`;
const lanServerUrl = `http://${lanAddress}:${serverPort}`;

writePreviewAssets(path.join(PREVIEW_DIRECTORY, 'public'), {
  serverUrl: localServerUrl,
});

console.log(`
  Browser preview     http://localhost:${previewPort}
  Development build   http://${lanAddress}:${metroPort}
  Propagation server  ${localServerUrl} (from the phone: ${lanServerUrl})

  Press Ctrl-C to stop all three.
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent server',
      env: {
        HOST: '0.0.0.0',
        PORT: serverPort,
        TERRAIN_DIRECTORY: process.env.TERRAIN_DIRECTORY ?? TERRAIN_DIRECTORY,
      },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${metroPort}`,
      env: {
        ...EXPO_ENVIRONMENT,
        PROPAGATION_SERVER_URL: lanServerUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    {
      name: 'preview',
      command: `expo start --port ${previewPort}`,
      cwd: PREVIEW_DIRECTORY,
      env: EXPO_ENVIRONMENT,
    },
  ],
  {
    cwd: REPOSITORY_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  }
);

result.catch(() => {
  process.exitCode = 1;
});
