import { AppState } from 'react-native';

import { translateMessage } from '@/core/i18n/translate';
import { createStores } from '@/create-stores';
import { monitorConnection } from '@/features/connection/presentation/monitor-connection';
import {
  findActiveSite,
  getActiveSetup,
} from '@/features/project/domain/project';
import {
  clearTransmitter,
  placeTransmitter,
} from '@/features/project/domain/project-actions';
import {
  getSiteParameters,
  setSiteParameters,
} from '@/features/project/domain/site-parameters';

import { createTestProject } from './project-fixtures';
import { createTestHost } from './test-host';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** The app's stores without its screens, after the first probe. It takes `createTestHost`'s options. */
export async function startStores(options) {
  const host = await createTestHost(options);
  const { waitUntilIdle } = host.transport;
  const toasts = [];
  const stores = createStores(host.services, {
    showToast: (toast) =>
      toasts.push({
        text: translateMessage(toast.message),
        action: toast.action,
      }),
    withdrawToast: jest.fn(),
  });
  stopFunctions.push(
    monitorConnection(stores.connection, host.services.network)
  );
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  await waitUntilIdle();

  /** Wraps `action` so that its promise resolves once the requests that it started are handled. */
  const awaitRequests =
    (action) =>
    (...args) => {
      action(...args);
      return waitUntilIdle();
    };
  const { updateSettings } = stores.settings.getState();
  const { editProject } = stores.project.getState();
  const getTransmitter = () =>
    findActiveSite(stores.project.getState().project);

  return {
    ...host,
    toasts,
    stores,
    awaitRequests,
    getCoverage: stores.coverage.getState,
    getLink: stores.link.getState,
    getTransmitter,
    getCoverageResult: () =>
      stores.coverage.getState().results[getTransmitter().id] ?? null,
    getAvailability: () => stores.connection.getState().availability,
    computeCoverage: awaitRequests(stores.coverage.getState().computeCoverage),
    placeReceiver: awaitRequests(stores.link.getState().placeReceiver),
    editProject: awaitRequests(editProject),
    moveTransmitter: awaitRequests((position) =>
      editProject(placeTransmitter(position))
    ),
    clearTransmitter: awaitRequests(() => editProject(clearTransmitter())),
    /** Takes the parameter changes of `createTestProject`. */
    setParameters: awaitRequests((changes) => {
      const project = createTestProject(changes);
      editProject(
        setSiteParameters(
          getTransmitter().id,
          getSiteParameters(project, getActiveSetup(project))
        )
      );
    }),
    updateSettings: awaitRequests(updateSettings),
    runToastAction: awaitRequests(() => toasts.at(-1).action.run()),
    setOnline: awaitRequests(host.services.network.setOnline),
    changeAppState: awaitRequests(handleAppStateChange),
    advanceTime: awaitRequests(jest.advanceTimersByTime),
    releaseResponses: awaitRequests(host.transport.releaseResponses),
  };
}
