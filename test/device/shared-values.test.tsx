import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import { VALLEY } from '../support/project-fixtures';
import {
  dragTransmitter,
  getChartX,
  openProfile,
  pressButton,
  readFigure,
} from '../support/user-actions';

// As in Reanimated's mutables.ts, a `set` from the JS thread takes effect only once the UI thread runs it.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useSharedValue: (initialValue) => {
    const ref = jest.requireActual('react').useRef(initialValue);
    return {
      get: () => ref.current,
      set: (value) => {
        Promise.resolve().then(() => (ref.current = value));
      },
    };
  },
}));

describe('before the UI thread has run', () => {
  it('a pin is dragged from where it was picked up', async () => {
    const { map } = await launchApp();
    map.getPositionAt.mockResolvedValue(VALLEY);

    await dragTransmitter(30, 40);

    expect(map.getPositionAt).toHaveBeenCalledWith({ x: 130, y: 240 });
  });

  it('a zoomed profile stays under a finger that has not moved', async () => {
    await launchApp();
    await tapMap(VALLEY);
    await openProfile();
    await pressButton('Zoom in');
    const distance = readFigure('Distance');
    const touch = { x: getChartX(0.5) };

    await runUntilIdle(() =>
      fireGestureHandler(getByGestureTestId('profile-drag'), [
        { state: State.BEGAN, ...touch },
        { state: State.ACTIVE, ...touch },
        { state: State.END, ...touch },
      ])
    );

    expect(readFigure('Distance')).toBe(distance);
  });
});
