import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { createChromiumLaunchOptions } from '../../../dev/chromium';
import {
  REPOSITORY_DIRECTORY,
  TERRAIN_DIRECTORY,
} from '../../../dev/project-paths';

const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8791';
const SERVER_PORT = process.env.E2E_SERVER_PORT ?? '8792';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** The real propagation server, which is the preview's built-in one. */
const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

/** Starts the server and an export of the preview, and opens pages at phone size. */
export const previewConfig: PlaywrightTestConfig = {
  testMatch: '*.spec.ts',
  outputDir: path.join(tmpdir(), `ridgelink-playwright-${PREVIEW_PORT}`),
  reporter: 'list',
  forbidOnly: true,
  // Software WebGL and a sweep each use several cores.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: createChromiumLaunchOptions(),
  },
  webServer: [
    {
      name: 'server',
      command: 'npm run server',
      cwd: REPOSITORY_DIRECTORY,
      env: { HOST: '127.0.0.1', PORT: SERVER_PORT, TERRAIN_DIRECTORY },
      url: `${SERVER_URL}/version`,
    },
    {
      name: 'preview',
      command: `npx tsx dev/preview/build/serve-export.ts ${PREVIEW_PORT} ${SERVER_URL}`,
      cwd: REPOSITORY_DIRECTORY,
      url: PREVIEW_URL,
      timeout: 600_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
  ],
};
