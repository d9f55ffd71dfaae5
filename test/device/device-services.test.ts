import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';

import { systemHaptics } from '@/device/haptics';
import { getDeviceNumberFormat } from '@/device/locale';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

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
