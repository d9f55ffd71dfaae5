import { screen } from '@testing-library/react-native';

import { launchApp, tapMap } from '../support/app-harness';
import { createTerrainBehaviour } from '../support/link-fixtures';
import { SUMMIT, VALLEY } from '../support/project-fixtures';
import {
  dragProfileCursor,
  getButton,
  openProfile,
  pressButton,
  pressToastAction,
  readFigure,
} from '../support/user-actions';

async function openLinkProfile({
  behaviour = {},
  receiverPosition = VALLEY,
} = {}) {
  const app = await launchApp();
  app.server.configure(behaviour);
  await tapMap(receiverPosition);
  await openProfile();
  return app;
}

describe('the profile screen', () => {
  const listAxisLabels = () =>
    screen.UNSAFE_root.findAll(({ type }) => type === 'RNSVGTSpan').map(
      ({ props }) => props.content
    );

  it('draws the terrain, ray, Fresnel zone, 60 % line and first obstruction', async () => {
    await openLinkProfile({ behaviour: { pathClass: 'terrain' } });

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
    await openLinkProfile({ behaviour: { omitFresnel: true } });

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
    const behaviour = createTerrainBehaviour([0, 30, 0], 'terrain');
    const ADVICE_LABEL =
      'Height to clear the line of sight: try Transmitter at 201 ft';

    it('gives its distance and its height above the ray', async () => {
      await openLinkProfile({ behaviour });

      expect(screen.getByText('Ridge at 3.1 mi')).toBeOnTheScreen();
      expect(
        screen.getByText('It stands 75.3 ft above the line of sight.')
      ).toBeOnTheScreen();
    });

    it('gives the least Fresnel clearance in percent', async () => {
      await openLinkProfile({ behaviour });

      // −22.94 m of a radius of 40.81 m, rounded down.
      expect(screen.getByText('−57 % at 3.1 mi')).toBeOnTheScreen();
    });

    it('budgets the link at the suggested height on one tap', async () => {
      const { server } = await openLinkProfile({ behaviour });

      await pressButton(ADVICE_LABEL);

      expect(server.listBodies('/link')[1].transmitter.heightM).toBeCloseTo(
        201 * 0.3048,
        6
      );
    });

    it('restores the height on Undo', async () => {
      const { readStoredTransmitter } = await openLinkProfile({ behaviour });
      await pressButton(ADVICE_LABEL);

      await pressToastAction('Undo');

      expect(readStoredTransmitter().station.heightM).toBe(15.24);
    });
  });
});
