// The app on the real MMKV and NetInfo packages, with fakes in place of their native modules only.

import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetInfoMonitor } from '@/device/network-monitor';
import { createMmkvStorage } from '@/device/storage';

import {
  launchApp,
  pressAndroidBack,
  relaunchApp,
  runUntilIdle,
  tapMap,
} from '../support/app-harness';
import { SUMMIT, VALLEY } from '../support/project-fixtures';
import { getButton, openSearch, pressButton } from '../support/user-actions';

const mockDisk = { values: new Map(), isFull: false };

jest.mock('react-native-nitro-modules', () => {
  /** As HybridMMKV.cpp: a missing key is undefined, and a failed write throws. */
  const mmkv = {
    getString: (key) => mockDisk.values.get(key),
    set(key, value) {
      if (mockDisk.isFull)
        throw new Error(`Failed to set value for key "${key}"!`);
      mockDisk.values.set(key, value);
    },
  };
  const hybridObjects = {
    MMKVFactory: { initializeMMKV() {}, createMMKV: () => mmkv },
    MMKVPlatformContext: {
      getBaseDirectory: () => '/files',
      getAppGroupDirectory() {},
    },
  };
  return {
    NitroModules: { createHybridObject: (name) => hybridObjects[name] },
  };
});

describe('MMKV', () => {
  function launchOnMmkv() {
    // With JEST_WORKER_ID set, the package substitutes a mock that neither persists nor fails.
    const environment = jest.replaceProperty(process, 'env', {});
    const storage = createMmkvStorage();
    environment.restore();
    return launchApp({ services: { storage } });
  }

  beforeEach(() =>
    Object.assign(mockDisk, { values: new Map(), isFull: false })
  );

  it('keeps the transmitter across a relaunch', async () => {
    const { map } = await launchOnMmkv();
    await tapMap(SUMMIT);

    await relaunchApp();

    expect(map.getMarkerPosition('transmitter')).toEqual(SUMMIT);
  });

  it('reports a failed write, and keeps the change on screen', async () => {
    const { map } = await launchOnMmkv();
    mockDisk.isFull = true;

    await tapMap(SUMMIT);

    expect(screen.getByTestId('toast')).toHaveTextContent(/save/i);
    expect(map.getMarkerPosition('transmitter')).toEqual(SUMMIT);
  });
});

describe('NetInfo', () => {
  const launchOnNetInfo = () =>
    launchApp({ services: { network: createNetInfoMonitor() } });
  const emitState = (state) =>
    runUntilIdle(() =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)
    );

  beforeEach(() =>
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
      type: 'wifi',
      isConnected: true,
    })
  );

  it('disables Compute in airplane mode', async () => {
    await launchOnNetInfo();

    await emitState({ type: 'none', isConnected: false });

    expect(getButton('Compute coverage')).toBeDisabled();
  });

  it('enables Compute on Wi-Fi without internet access', async () => {
    await launchOnNetInfo();
    await emitState({ type: 'none', isConnected: false });

    await emitState({
      type: 'wifi',
      isConnected: true,
      isInternetReachable: false,
    });

    expect(getButton('Compute coverage')).toBeEnabled();
  });

  it('withdraws the outage toast when the network returns', async () => {
    await launchOnNetInfo();
    await emitState({ type: 'none', isConnected: false });
    expect(screen.getByTestId('toast')).toBeOnTheScreen();

    await emitState({ type: 'wifi', isConnected: true });

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it('sends no reachability probe of its own', async () => {
    const globalFetch = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('Unexpected request'));
    await launchOnNetInfo();

    // iOS omits `isInternetReachable`, which by default starts the probe.
    await emitState({ type: 'wifi', isConnected: true });

    expect(globalFetch).not.toHaveBeenCalled();
  });
});

describe('Android Back', () => {
  it('closes the Parameters sheet before the link beneath it', async () => {
    const { map } = await launchApp();
    await tapMap(VALLEY);
    await pressButton('Parameters');

    await pressAndroidBack();

    expect(screen.queryByText('Apply')).toBeNull();
    expect(map.getMarkerPosition('receiver')).toEqual(VALLEY);
  });

  it('closes search before the link beneath it', async () => {
    const { map } = await launchApp();
    await tapMap(VALLEY);
    await openSearch();

    await pressAndroidBack();

    expect(getButton('Parameters')).toBeOnTheScreen();
    expect(map.getMarkerPosition('receiver')).toEqual(VALLEY);
  });
});
