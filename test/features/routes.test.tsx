import { fireEvent, screen } from '@testing-library/react-native';

import {
  launchApp,
  relaunchApp,
  runUntilIdle,
  tapMap,
} from '../support/app-harness';
import { createNamedSite, MESA } from '../support/project-fixtures';
import {
  computeRoadRxDbm,
  ROAD,
  ROAD_END,
  ROAD_START,
} from '../support/route-fixtures';
import {
  getButton,
  getToast,
  pressButton,
  pressRadioOption,
  pressToastAction,
  readFigure,
  selectPickerOption,
  typeText,
} from '../support/user-actions';

async function launchWithRoad(options) {
  const app = await launchApp({
    transmitterName: 'Summit',
    routes: [ROAD],
    ...options,
  });
  app.server.setBehavior({ computeRxDbm: computeRoadRxDbm });
  return app;
}

const openRoad = () => tapMap({ lat: 37.51, lon: -105.3 });
const readShares = () => ['Closes', 'Marginal', 'Fails'].map(readFigure);
const listDrawnVerdicts = (app) =>
  app.map
    .getFeatures('route-verdicts')
    .map(({ properties }) => properties.verdict);

async function drawPoints(...points) {
  await pressButton('Project');
  await pressRadioOption('Routes');
  await pressButton('Draw a route');
  for (const point of points) await tapMap(point);
}

describe('drawing a route', () => {
  it('stores the tapped points', async () => {
    const app = await launchApp();
    await drawPoints(ROAD_START, ROAD_END);

    await pressButton('Done');

    expect(app.readStoredProject().routes).toMatchObject([
      { name: 'Route 1', segments: ROAD.segments },
    ]);
  });

  it('takes back the last point', async () => {
    await launchApp();
    await drawPoints(ROAD_START, ROAD_END, MESA);

    await pressButton('Undo point');

    expect(screen.getByText(/^2 points · 3.5\smi$/)).toBeOnTheScreen();
  });

  it('adds one point for a double tap', async () => {
    await launchApp();

    await drawPoints(ROAD_START, { ...ROAD_START, lat: 37.5001 });

    expect(getButton('Done')).toBeDisabled();
  });

  it('refuses a point that makes it longer than 500 mi', async () => {
    await launchApp();

    await drawPoints(ROAD_START, { lat: 45, lon: -105.3 });

    expect(getToast()).toHaveTextContent(/up to 500\smi long.*is 519\smi/);
    expect(getButton('Done')).toBeDisabled();
  });

  it('brings a discarded drawing back with Undo', async () => {
    await launchApp();
    await drawPoints(ROAD_START, ROAD_END);
    await pressButton('Close');

    await pressToastAction('Undo');

    expect(screen.getByText(/^2 points/)).toBeOnTheScreen();
  });
});

describe('the route sheet', () => {
  it('shows the share of each verdict', async () => {
    await launchWithRoad();

    await openRoad();

    expect(readShares()).toEqual([40, 20, 40]);
  });

  it('colours the route on the map', async () => {
    const app = await launchWithRoad();

    await openRoad();

    expect(listDrawnVerdicts(app)).toEqual(['closes', 'marginal', 'fails']);
  });

  it('shows a gap on the map', async () => {
    const app = await launchWithRoad();
    await openRoad();

    await pressButton(/^Mile 2.1 to 3.5, 1.4\smi · down to −6.0\sdB$/);

    const [{ center }] = app.map.showViewport.mock.lastCall;
    expect(center.lat).toBeCloseTo(37.54, 3);
  });

  it('reads the margin where the open route is tapped', async () => {
    const app = await launchWithRoad();
    await openRoad();

    await tapMap({ lat: 37.525, lon: -105.3 });

    expect(screen.getByTestId('route-readout')).toHaveTextContent(
      /^Mile 1.7Marginal \+5.0\sdB$/
    );
    expect(app.map.getMarkerPosition('route-cursor').lat).toBeCloseTo(
      37.525,
      3
    );
  });

  it('lets a screen reader step along the chart', async () => {
    await launchWithRoad();
    await openRoad();

    await runUntilIdle(() =>
      fireEvent(
        screen.getByLabelText('Margin along the route'),
        'accessibilityAction',
        { nativeEvent: { actionName: 'increment' } }
      )
    );

    expect(
      screen.getByLabelText('Margin along the route')
    ).toHaveAccessibilityValue({ text: /Closes \+20.0/ });
  });

  it('uses the best of all sites', async () => {
    await launchWithRoad({ sites: [createNamedSite('Mesa', MESA)] });
    await openRoad();

    await selectPickerOption(/^From/, 'Best of all 2 sites');

    expect(readShares()).toEqual([100, 0, 0]);
  });

  it('lowers every margin by the weaker power of talk-back', async () => {
    await launchWithRoad({
      transmitter: { powerDbm: 40 },
      receiver: { powerDbm: 25 },
    });
    await openRoad();

    await pressRadioOption('Talk-back');

    expect(readShares()).toEqual([0, 40, 60]);
  });

  it('opens the link in the direction that the cursor reads', async () => {
    const { server } = await launchWithRoad({
      transmitter: { powerDbm: 40 },
      receiver: { powerDbm: 25 },
    });
    server.setBehavior({
      computeRxDbm: ({ transmitter }) => transmitter.powerDbm - 130,
    });
    await openRoad();
    await pressRadioOption('Talk-back');
    await tapMap({ lat: 37.525, lon: -105.3 });
    expect(screen.getByTestId('route-readout')).toHaveTextContent(/\+5.0/);

    await pressButton(/^Open the link at/);

    expect(readFigure('Margin')).toBe(5);
  });

  it('shows points without terrain as unknown', async () => {
    const app = await launchWithRoad();
    app.server.setBehavior({
      computeRxDbm: ({ rxLat }) => (rxLat < 37.53 ? -90 : null),
    });

    await openRoad();

    expect([...readShares(), readFigure('Unknown')]).toEqual([60, 0, 0, 40]);
    expect(screen.queryByText('No gaps')).toBeNull();
  });

  it('retries after a failure', async () => {
    const app = await launchWithRoad();
    app.server.setBehavior({ error: { status: 500, message: 'Broken.' } });
    await openRoad();
    app.server.setBehavior({
      error: undefined,
      computeRxDbm: computeRoadRxDbm,
    });

    await pressButton('Retry');

    expect(readShares()).toEqual([40, 20, 40]);
  });

  it('asks for a site when none transmits', async () => {
    await launchWithRoad({ transmitterPosition: null });

    await openRoad();

    expect(screen.getByText('A route needs a site')).toBeOnTheScreen();
  });

  it('refuses a stored route that is longer than 500 mi', async () => {
    const segments = [[ROAD_START, { lat: 45, lon: -105.3 }]];
    const app = await launchWithRoad({ routes: [{ ...ROAD, segments }] });

    await openRoad();

    expect(screen.getByText(/up to 500\smi long/)).toBeOnTheScreen();
    expect(app.server.listBodies('/links')).toEqual([]);
  });
});

describe('editing a route', () => {
  it('keeps a new name across a restart', async () => {
    await launchWithRoad();
    await openRoad();
    await pressButton('Rename');
    await typeText('Route name', 'Highway 12');
    await pressButton('Save');

    await relaunchApp();
    await openRoad();

    expect(screen.getByText('Highway 12')).toBeOnTheScreen();
  });

  it('restores a deleted route and its result with Undo', async () => {
    const app = await launchWithRoad();
    await openRoad();
    await pressButton('Delete');
    expect(listDrawnVerdicts(app)).toEqual([]);

    await pressToastAction('Undo');

    expect(listDrawnVerdicts(app)).toEqual(['closes', 'marginal', 'fails']);
  });

  it('keeps the route but not its result after Clear', async () => {
    const app = await launchWithRoad();
    await openRoad();
    await pressButton('Close');

    await pressButton('Clear');

    expect(app.map.getFeatures('route-plain')).toHaveLength(1);
  });
});
