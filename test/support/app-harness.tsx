import { resolve } from 'node:path';
import { format } from 'node:util';

import { ExpoRoot } from 'expo-router';
import {
  act,
  getMockContext,
  render,
  screen,
} from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { AppProviders } from '@/app-providers';

import { createFakeMap } from './fake-map';
import { createTestHost } from './test-host';

const ROUTES = getMockContext(resolve(__dirname, '../../src/app'));
// With a cold cache, transforming the routes would count against the first test's timeout.
ROUTES.keys().forEach((key) => ROUTES(key));

let currentApp;
let backHandlers;
let consoleMessages;

beforeEach(() => {
  backHandlers = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      backHandlers.unshift(handler);
      return {
        remove() {
          backHandlers = backHandlers.filter((other) => other !== handler);
        },
      };
    });

  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// A React warning, such as a duplicate key or an update outside act(), fails the test.
afterEach(() => expect(consoleMessages).toEqual([]));

/** Runs `action`, then waits until the requests that it started are handled or held. */
export async function runUntilIdle(action) {
  await act(async () => {
    action();
    await currentApp.transport.waitUntilIdle();
  });
  // Effects run when act() ends, and can start further requests.
  await act(currentApp.transport.waitUntilIdle);
}

async function mountApp(location) {
  render(
    <AppProviders services={currentApp.services}>
      <ExpoRoot context={ROUTES} location={location} />
    </AppProviders>
  );
  await act(currentApp.transport.waitUntilIdle);
}

/** Renders the real routes at `location`. It also takes `createTestHost`'s options. */
export async function launchApp({ location = '/', services, ...options } = {}) {
  const map = createFakeMap();
  const host = await createTestHost({
    ...options,
    services: { MapView: map.MapView, ...services },
  });
  currentApp = { ...host, map };
  await mountApp(location);
  return currentApp;
}

/** Starts the app again with only its storage kept. */
export async function relaunchApp() {
  screen.unmount();
  await mountApp('/');
}

export function tapMap(position) {
  return runUntilIdle(() => currentApp.map.getProps().onPress(position));
}

/** Offers the press to the newest handler first, as Android does. */
export function pressAndroidBack() {
  return runUntilIdle(() => backHandlers.some((handler) => handler()));
}
