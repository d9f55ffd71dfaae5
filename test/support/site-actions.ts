import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { runUntilIdle } from './app-harness';
import { createNamedSite, MESA, VALLEY } from './project-fixtures';
import { pressButton, typeText } from './user-actions';

export const MESA_SITE = createNamedSite('Mesa', MESA, {
  propagation: { freqMHz: 915 },
});
export const VALLEY_SITE = createNamedSite('Valley', VALLEY);
export const sites = [MESA_SITE, VALLEY_SITE];
export const RIDGE = { lat: 37.7, lon: -105.3 };

export const FULL_SITE_LIST = Array.from({ length: 200 }, (_, index) =>
  createNamedSite(`Node ${index}`, { lat: 36 + index / 1000, lon: -105 })
);

export function listPinNames(map) {
  return map.getFeatures('sites').map(({ properties }) => properties.name);
}

export function tapTransmitterPin() {
  return runUntilIdle(() =>
    fireGestureHandler(getByGestureTestId('transmitter-tap'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END },
    ])
  );
}

export async function submitName(name) {
  await typeText('Site name', name);
  await pressButton('Save');
}
