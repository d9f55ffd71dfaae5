import {
  findActiveSite,
  getOpenProject,
} from '@/features/project/domain/project';

import { startStandInServer } from '../../dev/stand-in-server/stand-in-server';
import { createFakeFiles } from './fake-files';
import { createFakeGazetteer } from './fake-gazetteer';
import { createFakeStorage } from './fake-storage';
import { createLoopbackTransport } from './loopback-transport';
import { createStoredTexts } from './project-fixtures';

export const PUEBLO = {
  id: 'pueblo',
  name: 'Pueblo',
  region: 'Colorado, United States',
  position: { lat: 38.25445, lon: -104.60914 },
};

const openServers = [];

// Toasts, timeouts and back-off advance only when a test advances them.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(async () => {
  jest.clearAllTimers();
  await Promise.all(openServers.splice(0).map((server) => server.close()));
});

/** A stand-in server that closes after the test. */
export async function startServer() {
  const server = await startStandInServer();
  openServers.push(server);
  return {
    ...server,
    listBodies: (path) =>
      server.requests
        .filter((request) => request.path === path)
        .map((request) => request.body),
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/**
 * Fake services around a running stand-in server. Storage holds `storedTexts`, or else
 * `createStoredTexts(storedChanges)`; with `isFreshInstall` it is empty.
 */
export async function createTestHost({
  isFreshInstall = false,
  storedTexts,
  services: serviceChanges,
  ...storedChanges
} = {}) {
  const server = await startServer();
  const transport = createLoopbackTransport();
  const services = {
    storage: createFakeStorage(
      isFreshInstall ? {} : (storedTexts ?? createStoredTexts(storedChanges))
    ),
    network: createFakeNetwork(),
    fetch: transport.fetch,
    gazetteer: createFakeGazetteer([PUEBLO]),
    files: createFakeFiles(),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    printer: { sharePdf: jest.fn(async () => {}) },
    haptics: { playImpact: jest.fn(), playNotification: jest.fn() },
    builtInServerUrl: server.url,
    appVersion: '1.2.3',
    numberFormat: { decimalSeparator: '.', groupSeparator: ',' },
    ...serviceChanges,
  };
  const readDocument = (key) => JSON.parse(services.storage.getString(key));
  const readStoredProject = () => getOpenProject(readDocument('projects'));
  return {
    server,
    transport,
    services,
    readStoredWorkspace: () => readDocument('projects'),
    readStoredProject,
    readStoredTransmitter: () => findActiveSite(readStoredProject()),
    readStoredSettings: () => readDocument('settings'),
  };
}
