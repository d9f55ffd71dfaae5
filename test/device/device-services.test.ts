import { addEventListener, configure } from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { systemHaptics } from '@/device/haptics';
import { getDeviceNumberFormat } from '@/device/locale';
import { createNetInfoMonitor } from '@/device/network-monitor';
import { systemSharing } from '@/device/sharing';
import { createMmkvStorage } from '@/device/storage';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('storage', () => {
  it('returns a stored string', () => {
    const storage = createMmkvStorage();

    storage.setString('preferences', '{"version":1}');

    expect(storage.getString('preferences')).toBe('{"version":1}');
  });

  it('returns undefined for an unknown key', () => {
    expect(createMmkvStorage().getString('unknown')).toBeUndefined();
  });
});

describe('network monitor', () => {
  it('disables the reachability probe before any subscription', () => {
    createNetInfoMonitor();

    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
    expect(addEventListener).not.toHaveBeenCalled();
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %p as online %p', (isConnected, isOnline) => {
    const listener = jest.fn();
    createNetInfoMonitor().subscribe(listener);

    const [emitState] = addEventListener.mock.lastCall;
    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenLastCalledWith(isOnline);
  });
});

describe('sharing', () => {
  const KML_FILE = {
    name: 'link.kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    typeIdentifier: 'com.google.earth.kml',
    content: '<kml/>',
  };

  it('shares text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});

    await systemSharing.shareText('LINK CLOSES');

    expect(share).toHaveBeenCalledWith({ message: 'LINK CLOSES' });
  });

  it('shares a file under its name and type', async () => {
    await systemSharing.shareFile(KML_FILE);

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/link\.kml$/),
      { mimeType: KML_FILE.mimeType, UTI: 'com.google.earth.kml' }
    );
  });

  it('replaces an earlier file of the same name', async () => {
    await systemSharing.shareFile({ ...KML_FILE, content: '<kml>old</kml>' });

    await systemSharing.shareFile(KML_FILE);

    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('<kml/>');
  });
});

it('plays the haptic of a notification type', () => {
  systemHaptics.playNotification('warning');

  expect(notificationAsync).toHaveBeenCalledWith(
    NotificationFeedbackType.Warning
  );
});

it.each([
  [',', ','],
  ['.', '.'],
  [null, '.'],
])('reads the decimal separator %p as %p', (decimalSeparator, expected) => {
  getLocales.mockReturnValue([{ decimalSeparator }]);

  expect(getDeviceNumberFormat().decimalSeparator).toBe(expected);
});
