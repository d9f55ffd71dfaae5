import { act, renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/core/components/double-tap-guard';
import { ToastHost } from '@/core/toasts/toast-host';

export const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

afterEach(async () => {
  await hideAndroidKeyboard();
  jest.restoreAllMocks();
});

/** Renders `element` as the focused route, under fake timers. */
export function renderRoute(element) {
  renderRouter({
    index: () => (
      <SafeAreaInsetsContext value={INSETS}>
        <DoubleTapGuard>
          <ToastHost>{element}</ToastHost>
        </DoubleTapGuard>
      </SafeAreaInsetsContext>
    ),
  });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Covers the bottom `coveredHeight` points of the window, as ReactRootView reports it when the app
 * is edge to edge: the window keeps its size, and the height leaves out the navigation bar.
 */
export function showAndroidKeyboard(coveredHeight) {
  const { width, height } = Dimensions.get('window');
  const endCoordinates = {
    screenX: 0,
    screenY: height - coveredHeight,
    width,
    height: coveredHeight - INSETS.bottom,
  };
  return act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates })
  );
}

export function hideAndroidKeyboard() {
  return act(async () =>
    DeviceEventEmitter.emit('keyboardDidHide', {
      endCoordinates: { height: 0 },
    })
  );
}
