import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import { MESA, VALLEY } from '../support/project-fixtures';
import {
  getChartX,
  getToast,
  openProfile,
  pressButton,
  pressToastAction,
  typeText,
} from '../support/user-actions';

/** At the middle of the path from SUMMIT to VALLEY, and taller than the stand-in's clearance of 170 m. */
const TOWER = {
  id: 'tower',
  kind: 'building',
  position: { lat: 37.55, lon: -105.2 },
  heightM: 200,
  widthM: 20,
};

async function openTower() {
  const app = await launchApp({ obstacles: [TOWER] });
  await tapMap(TOWER.position);
  return app;
}

async function startAdding(options) {
  const app = await launchApp(options);
  await pressButton(/^Project/);
  await pressButton('Add obstacle');
  return app;
}

describe('on the map, an obstacle', () => {
  it('is added with a tap, and sent with the next sweep', async () => {
    const { server } = await startAdding();
    await tapMap(MESA);
    await typeText('Obstacle: Height', '30 m');
    await typeText('Obstacle: Width', '40 m');
    await pressButton('Apply');

    await pressButton('Compute coverage');

    expect(server.listBodies('/coverage')[0].obstacles).toEqual([
      { ...MESA, heightM: 30, radiusM: 20 },
    ]);
  });

  it('is added with a long press, which adds no site', async () => {
    const { map, readStoredProject } = await startAdding();

    await runUntilIdle(() => map.getProps().onLongPress(MESA));
    await pressButton('Apply');

    expect(readStoredProject()).toMatchObject({
      obstacles: [{ position: MESA }],
      sites: [{ name: null }],
    });
  });

  it('is refused beyond the limit', async () => {
    await startAdding({
      obstacles: Array.from({ length: 100 }, (_, index) => ({
        ...TOWER,
        id: `tower-${index}`,
      })),
    });

    expect(getToast()).toHaveTextContent(/up to 100 obstacles/);
  });

  it('is moved', async () => {
    const { readStoredProject } = await openTower();
    await pressButton('Move');

    await tapMap(MESA);

    expect(readStoredProject().obstacles).toEqual([
      { ...TOWER, position: MESA },
    ]);
  });

  it('is edited', async () => {
    const { readStoredProject } = await openTower();
    await pressButton('Edit');
    await typeText('Obstacle: Height', '100');

    await pressButton('Apply');

    expect(readStoredProject().obstacles).toEqual([
      { ...TOWER, heightM: 30.48 },
    ]);
  });

  it('returns when its deletion is undone', async () => {
    const { readStoredProject } = await openTower();
    await pressButton('Delete');
    expect(readStoredProject().obstacles).toEqual([]);

    await pressToastAction('Undo');

    expect(readStoredProject().obstacles).toEqual([TOWER]);
  });
});

describe('on the profile, an obstacle', () => {
  async function openLinkProfile(options) {
    const app = await launchApp(options);
    await tapMap(VALLEY);
    await openProfile();
    return app;
  }

  it('is drawn, and named as the obstruction', async () => {
    await openLinkProfile({ obstacles: [TOWER] });

    expect(screen.getByTestId('obstacles')).toBeOnTheScreen();
    expect(screen.getByText(/^Obstacle at 3\.[45] mi$/)).toBeOnTheScreen();
  });

  it('is added on the path by a long press', async () => {
    const { readStoredProject } = await openLinkProfile();
    const touch = { x: getChartX(0.25) };
    await runUntilIdle(() =>
      fireGestureHandler(getByGestureTestId('profile-long-press'), [
        { state: State.BEGAN, ...touch },
        { state: State.ACTIVE, ...touch },
        { state: State.END, ...touch },
      ])
    );

    await pressButton('Apply');

    expect(readStoredProject().obstacles).toMatchObject([
      { position: { lat: expect.closeTo(37.525, 5), lon: -105.2 } },
    ]);
  });
});
