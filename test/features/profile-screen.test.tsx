import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import {
  createLinkResponse,
  createProfile,
  createTerrainBehavior,
} from '../support/link-fixtures';
import { SUMMIT, VALLEY } from '../support/project-fixtures';
import {
  dragProfileCursor,
  getButton,
  getChartX,
  openProfile,
  pressButton,
  pressToastAction,
  readFigure,
} from '../support/user-actions';

async function openLinkProfile({
  behavior = {},
  receiverPosition = VALLEY,
} = {}) {
  const app = await launchApp();
  app.server.setBehavior(behavior);
  await tapMap(receiverPosition);
  await openProfile();
  return app;
}

function dragMastUp() {
  return runUntilIdle(() =>
    fireGestureHandler(getByGestureTestId('receiver-mast-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY: -20 },
      { state: State.END, translationY: -20 },
    ])
  );
}

describe('the profile screen', () => {
  const listAxisLabels = () =>
    screen.UNSAFE_root.findAll(({ type }) => type === 'RNSVGTSpan').map(
      ({ props }) => props.content
    );

  it('draws the terrain, ray, Fresnel zone, 60 % line and first obstruction', async () => {
    await openLinkProfile({ behavior: { pathClass: 'terrain' } });

    for (const testId of [
      'terrain-line',
      'ray',
      'fresnel-zone',
      'fresnel-limit',
      'obstruction-flag',
    ])
      expect(screen.getByTestId(testId)).toBeOnTheScreen();
  });

  it('says that a clear path is clear', async () => {
    await openLinkProfile();

    expect(screen.getByText('The path is clear')).toBeOnTheScreen();
  });

  it('draws the clutter that the model assumes, and names its loss', async () => {
    const profile = createProfile({ elevationsM: [1000, 900, 900, 1000] }).map(
      (sample) => ({ ...sample, clutterM: 15 })
    );
    const losses = [
      { name: 'Free-space loss', db: 120 },
      { name: 'Clutter', db: 41 },
    ];

    await openLinkProfile({
      behavior: {
        rawBody: JSON.stringify(
          createLinkResponse({ rxDbm: -121, profile, losses })
        ),
      },
    });

    expect(screen.getByTestId('clutter')).toBeOnTheScreen();
    expect(screen.getByText('Clutter costs 41.0 dB')).toBeOnTheScreen();
    expect(screen.queryByText('The path is clear')).toBeNull();
  });

  it('shows the server’s warnings, as for an antenna inside an obstacle', async () => {
    await openLinkProfile({ behavior: { warnings: ['Inside an obstacle.'] } });

    expect(screen.getByText('Inside an obstacle.')).toBeOnTheScreen();
  });

  it('gives no percentage for a Fresnel zone that is wholly clear', async () => {
    await openLinkProfile();

    expect(screen.getByText('Fully clear')).toBeOnTheScreen();
  });

  it('zooms in about the cursor', async () => {
    await openLinkProfile();
    await dragProfileCursor(0.5);

    await pressButton('Zoom in');

    // A third of 6.9 mi around its middle is 2.3 to 4.6 mi.
    expect(listAxisLabels()).toContain('4');
    expect(listAxisLabels()).not.toContain('0 mi');
  });

  it('moves the path under the cursor on a drag while zoomed in', async () => {
    await openLinkProfile();
    await dragProfileCursor(0.5);
    await pressButton('Zoom in');

    await dragProfileCursor(0.8, 0.3);

    // Half of the 2.3 mi window further on.
    expect(readFigure('Distance')).toBe(4.6);
  });

  it('moves the cursor on to the receiver once the zoomed path has reached its end', async () => {
    await openLinkProfile();
    await dragProfileCursor(0.9);
    await pressButton('Zoom in');

    await dragProfileCursor(0.9, 0.1);

    expect(readFigure('Distance')).toBe(6.9);
  });

  describe('on a pinch about the receiver', () => {
    async function pinchChart() {
      await openLinkProfile();
      const touch = { focalX: getChartX(1), numberOfPointers: 2 };
      await runUntilIdle(() =>
        fireGestureHandler(getByGestureTestId('profile-pinch'), [
          { state: State.BEGAN, ...touch, scale: 1 },
          { state: State.ACTIVE, ...touch, scale: 1 },
          { state: State.ACTIVE, ...touch, scale: 2 },
          { state: State.ACTIVE, ...touch, scale: 4 },
          { state: State.END, ...touch, scale: 4 },
        ])
      );
    }

    it('zooms in on the end of the path', async () => {
      await pinchChart();

      // The last quarter of 6.9 mi starts at 5.2 mi.
      expect(listAxisLabels()).toEqual(
        expect.arrayContaining(['5.5 mi', '6.5'])
      );
    });

    it('leaves the redrawn path untransformed', async () => {
      await pinchChart();

      const [live, drawn] = ['live-window', 'drawn-window'].map((testId) =>
        Object.assign({}, ...screen.getByTestId(testId).props.style.transform)
      );
      expect(live.scaleX * drawn.scaleX).toBeCloseTo(1, 9);
      expect(live.translateX + drawn.translateX).toBeCloseTo(0, 9);
    });
  });

  it.each(['profile-pinch', 'profile-drag', 'receiver-mast-drag'])(
    'runs %s on the UI thread',
    async (testId) => {
      await openLinkProfile();

      // The library's own condition, in gesture.ts.
      const { config, handlers } = getByGestureTestId(testId);
      expect(config.runOnJS).not.toBe(true);
      expect(handlers.isWorklet).not.toContain(false);
    }
  );

  it('names both ends with their heights', async () => {
    await openLinkProfile();

    const [transmitter, receiver] = screen.getAllByTestId('chart-end');
    expect(transmitter).toHaveTextContent('Transmitter50 ft');
    expect(receiver).toHaveTextContent('Receiver6 ft');
  });

  it('reads out the top of an obstacle, from which the clearance is measured', async () => {
    const profile = createProfile({ elevationsM: [1000, 900, 1000] });
    profile[1].obstacleM = 14.4;
    await openLinkProfile({
      behavior: { rawBody: JSON.stringify(createLinkResponse({ profile })) },
    });

    await dragProfileCursor(0.5);

    expect(readFigure('Obstacle’s top')).toBe(3000);
  });

  it('budgets the link at a greater whole height when a mast is dragged up', async () => {
    const { server } = await openLinkProfile();

    await dragMastUp();

    const heightFt = server.listBodies('/link')[1].receiver.altitudeM / 0.3048;
    expect(heightFt).toBeGreaterThan(6);
    expect(heightFt).toBeCloseTo(Math.round(heightFt), 4);
  });

  it('keeps the cursor where it was while a new height is budgeted', async () => {
    await openLinkProfile();
    await dragProfileCursor(0.25);

    await dragMastUp();

    expect(readFigure('Distance')).toBe(1.7);
  });

  it('keeps the earth’s bulge while a mast is dragged', async () => {
    await openLinkProfile();
    const bulgeFt = readFigure('Earth’s bulge');

    await runUntilIdle(() =>
      getByGestureTestId('receiver-mast-drag').handlers.onUpdate({
        translationY: -20,
      })
    );

    expect(readFigure('Earth’s bulge')).toBe(bulgeFt);
  });

  it('has no obstruction marker or height advice on a clear path', async () => {
    await openLinkProfile();

    expect(screen.queryByTestId('obstruction-flag')).toBeNull();
    expect(screen.queryByText(/^Try /)).toBeNull();
  });

  it.each([
    ['miles on a long path', VALLEY, '0 mi'],
    ['feet on a short path', { ...SUMMIT, lat: 37.505 }, '0 ft'],
  ])('has its axis in %s', async (_, receiverPosition, label) => {
    await openLinkProfile({ receiverPosition });

    expect(listAxisLabels()).toContain(label);
  });

  it('computes the Fresnel radius when the server omits it', async () => {
    await openLinkProfile({ behavior: { omitFresnel: true } });

    await dragProfileCursor(0.25);

    // sqrt(0.6662 m · 2,780 m · 8,340 m / 11,119 m) = 37.27 m
    expect(readFigure('Fresnel radius')).toBe(122);
  });

  it('stops the cursor at the receiver', async () => {
    await openLinkProfile();

    await dragProfileCursor(1.3);

    expect(readFigure('Distance')).toBe(6.9);
  });

  it('has an empty state that leads back to the map', async () => {
    await launchApp({ location: '/profile' });

    await pressButton('Back to the map');

    expect(getButton('Compute coverage')).toBeOnTheScreen();
  });

  describe('with a ridge', () => {
    // At mid-path the ray is at 8.53 m less a bulge of 1.47 m, so the ridge is 22.94 m, or 75.3 ft, above it.
    const behavior = createTerrainBehavior([0, 30, 0], 'terrain');
    const ADVICE_LABEL =
      'Height to clear the line of sight: try Transmitter at 201 ft';

    it('gives its distance and its height above the ray', async () => {
      await openLinkProfile({ behavior });

      expect(screen.getByText('Ridge at 3.1 mi')).toBeOnTheScreen();
      expect(
        screen.getByText('It stands 75.3 ft above the line of sight.')
      ).toBeOnTheScreen();
    });

    it('gives the least Fresnel clearance in percent', async () => {
      await openLinkProfile({ behavior });

      // −22.94 m of a radius of 40.81 m, rounded down.
      expect(screen.getByText('−57 % at 3.1 mi')).toBeOnTheScreen();
    });

    it('budgets the link at the suggested height on one tap', async () => {
      const { server } = await openLinkProfile({ behavior });

      await pressButton(ADVICE_LABEL);

      expect(server.listBodies('/link')[1].transmitter.heightM).toBeCloseTo(
        201 * 0.3048,
        6
      );
    });

    it('shows a spinner while the new height is budgeted', async () => {
      const { transport } = await openLinkProfile({ behavior });
      transport.holdResponses();

      await pressButton(ADVICE_LABEL);

      expect(screen.getByLabelText('Budgeting the link…')).toBeOnTheScreen();
    });

    describe('when the request after Try gets no response', () => {
      async function failTry() {
        const app = await openLinkProfile({ behavior });
        app.transport.setReachable(false);
        await pressButton(ADVICE_LABEL);
        return app;
      }

      it('says the stored height', async () => {
        await failTry();

        expect(screen.getAllByText('Now 201 ft')).not.toEqual([]);
      });

      it('still offers Undo', async () => {
        const { readStoredTransmitter } = await failTry();

        await pressButton('Undo the height change');

        expect(readStoredTransmitter().station.heightM).toBe(15.24);
      });
    });

    it('restores the height on Undo', async () => {
      const { readStoredTransmitter } = await openLinkProfile({ behavior });
      await pressButton(ADVICE_LABEL);

      await pressToastAction('Undo');

      expect(readStoredTransmitter().station.heightM).toBe(15.24);
    });
  });
});
