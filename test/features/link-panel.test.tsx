import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  launchApp,
  pressAndroidBack,
  runUntilIdle,
  tapMap,
} from '../support/app-harness';
import { createTerrainBehavior } from '../support/link-fixtures';
import { MESA, SUMMIT, VALLEY } from '../support/project-fixtures';
import {
  applyParameters,
  dragProfileCursor,
  getButton,
  openProfile,
  pressButton,
  pressElement,
  readFigure,
} from '../support/user-actions';

const getPanel = () => screen.getByTestId('link-panel');

async function openLink({
  behavior = {},
  receiverPosition = VALLEY,
  ...options
} = {}) {
  const app = await launchApp(options);
  app.server.setBehavior(behavior);
  await tapMap(receiverPosition);
  return app;
}

describe('the link panel', () => {
  it('says that the link is being budgeted', async () => {
    const { transport } = await launchApp();
    transport.holdResponses();

    await tapMap(VALLEY);

    expect(getPanel()).toHaveTextContent(/Budgeting the link/);
  });

  it('shows the received power, margin and distance', async () => {
    await openLink({ behavior: { successProbability: null } });

    expect(['Received', 'Margin', 'Distance'].map(readFigure)).toEqual([
      -80, 30, 6.9,
    ]);
  });

  it.each([
    ['horizon', /Diffracted over the earth’s bulge, beyond the radio horizon/],
    ['terrain', /Diffracted over terrain · 6\.9 mi · blocked at 5\.0 mi/],
  ])('describes a %s path', async (pathClass, expectedText) => {
    await openLink({ behavior: { pathClass } });

    expect(getPanel()).toHaveTextContent(expectedText);
  });

  it('says when a clear ray has a blocked Fresnel zone', async () => {
    await openLink({ behavior: createTerrainBehavior([0, 0, 0], 'los') });

    expect(getPanel()).toHaveTextContent(
      /Clear line of sight · Fresnel zone blocked/
    );
  });

  it('shows the server’s warnings', async () => {
    await openLink({ behavior: { warnings: ['The mast is too low.'] } });

    expect(getPanel()).toHaveTextContent(/The mast is too low\./);
  });

  it('numbers several warnings, since the summary holds only the first', async () => {
    await openLink({ behavior: { warnings: ['First.', 'Second.', 'Third.'] } });

    expect(getPanel()).toHaveTextContent(/1 of 3: First\..*3 of 3: Third\./);
  });

  it('labels a margin that has a reliability allowance', async () => {
    await openLink({ propagation: { reliabilityPercent: 90 } });

    expect(getPanel()).toHaveTextContent(/Margin at 90 %/);
  });

  it('lists typed cable losses as rows of the budget', async () => {
    const open = { surroundings: 'open' };
    await openLink({ transmitter: open, receiver: open });

    await applyParameters({
      'Transmitter: Cable loss': '2',
      'Receiver: Cable loss': '0.5',
    });

    expect(getPanel()).toHaveTextContent(
      /Transmit power\+37\.0 dBmTransmitter cable−2\.0 dBReceiver cable−0\.5 dBAntenna gains\+3\.0 dBFree-space loss−106\.4 dBGround reflection−11\.1 dBReceived power−80\.0 dBm/
    );
  });

  it('gives the bearing, tilt and ground elevation at each end', async () => {
    await openLink();

    // The stand-in's antennas are 30 and 10 m above ground at 2,000 m.
    expect(getPanel()).toHaveTextContent(
      /Ground elevation6,562 ft.*Bearing0\.0° trueTilt0\.1° down/
    );
    expect(getPanel()).toHaveTextContent(/Bearing180\.0° trueTilt0\.1° up/);
  });

  it('is stale from a parameter change until the new result', async () => {
    const { transport } = await openLink();
    transport.holdResponses();

    await applyParameters({ 'Transmitter: Height': '80' });
    expect(getPanel()).toHaveTextContent(/LINK CLOSESStale/);
    await runUntilIdle(transport.releaseResponses);

    expect(getPanel()).not.toHaveTextContent(/Stale/);
  });

  it('is dimmed while a moved receiver is budgeted', async () => {
    const { transport } = await openLink();
    transport.holdResponses();

    await tapMap(MESA);

    const { style } = screen.getByTestId('verdict-badge').props;
    expect(StyleSheet.flatten(style).opacity).toBeLessThan(1);
  });

  it('shows a failure, and the result after its Retry', async () => {
    const { server } = await openLink({
      behavior: { error: { status: 500 } },
    });
    expect(getPanel()).toHaveTextContent(/Server error, try again/);
    server.setBehavior({});

    await pressElement(
      within(getPanel()).getByRole('button', { name: 'Retry' })
    );

    expect(getPanel()).toHaveTextContent(/LINK CLOSES/);
  });

  it('removes the receiver and the line when it closes', async () => {
    const { map } = await openLink();

    await pressButton('Close link');

    expect(map.getMarkerPosition('receiver')).toBeUndefined();
    expect(map.getFeatures('link')).toEqual([]);
  });

  it('closes on Android Back', async () => {
    await openLink();

    await pressAndroidBack();

    expect(screen.queryByTestId('link-panel')).toBeNull();
  });

  it('collapses on Android Back when it is expanded', async () => {
    await openLink();
    await pressButton('Show link details');

    await pressAndroidBack();

    expect(getButton('Show link details')).toBeOnTheScreen();
  });

  it('says the chance that the link works, and where that comes from', async () => {
    await openLink({ behavior: { successProbability: 0.68 } });

    expect(getPanel()).toHaveTextContent(
      /6\.9 mi.*Chance it worksabout 70%.*NTIA/
    );
  });

  it('gives the availability of a microwave link by cause, with the margins needed', async () => {
    await openLink({ propagation: { model: 'p530', freqMHz: 11_000 } });

    expect(getPanel()).toHaveTextContent(
      /Availability and outage99\.95 %, about 4 h a yearMultipath fading.*Rain.*Needed for 99\.9 %.*Needed for 99\.999 %/
    );
  });

  it('gives the cause in place of an availability outside the method’s range', async () => {
    await openLink({
      propagation: { model: 'p530' },
      behavior: { availabilityCause: 'The path is blocked.' },
    });

    expect(getPanel()).toHaveTextContent(/The path is blocked\./);
    expect(getPanel()).not.toHaveTextContent(/Multipath/);
  });

  it('gives the availability once a microwave link without a climate gets one', async () => {
    await openLink({
      propagation: { model: 'p530', freqMHz: 11_000, climate: 'none' },
    });

    await pressButton(/^Climate/);
    await pressElement(screen.getByRole('radio', { name: /^Warm coast/ }));

    expect(getPanel()).toHaveTextContent(/99\.95 %, about 4 h a year/);
  });

  it('offers both ends for editing when the server refuses the link', async () => {
    await openLink({
      behavior: { error: { status: 422, message: 'Below the ground.' } },
    });

    expect(getButton('Edit Receiver')).toBeOnTheScreen();
  });

  it('opens the profile from a summary that has no room for its preview', async () => {
    await openLink({
      transmitterName: 'Summit',
      behavior: { warnings: ['The mast is too low.'] },
    });

    await pressButton('Open the profile');

    expect(screen.getByText('Path profile')).toBeOnTheScreen();
  });

  it('shows a server error once, without a toast', async () => {
    await openLink({ behavior: { error: { status: 500 } } });

    expect(screen.getAllByText('Server error, try again')).toHaveLength(1);
  });
});

describe('the link on the map', () => {
  it('moves its receiver on a further tap', async () => {
    const { map } = await openLink();

    await tapMap(MESA);

    expect(map.getMarkerPosition('receiver')).toEqual(MESA);
    expect(map.getMarkerPosition('transmitter')).toEqual(SUMMIT);
  });

  it('is red when it fails', async () => {
    const { map } = await openLink({ behavior: { rxDbm: -120 } });

    expect(map.getLayer('link-line').color).toBe('#D92D20');
  });

  it('marks the worst obstruction', async () => {
    const { map } = await openLink({ behavior: { pathClass: 'terrain' } });

    // The stand-in's ridge stands at three quarters of the path.
    expect(map.getMarkerPosition('worst-obstruction').lat).toBeCloseTo(
      37.575,
      4
    );
  });

  it('marks where the profile’s cursor was released', async () => {
    const { map } = await openLink();
    await openProfile();

    await dragProfileCursor(0.9, 0.25);
    await pressButton('Back');

    expect(map.getMarkerPosition('cursor').lat).toBeCloseTo(37.525, 4);
  });

  it('labels the result of an earlier receiver after a refusal', async () => {
    const { server } = await openLink();
    server.setBehavior({ error: { status: 422, message: 'No terrain.' } });

    await tapMap({ lat: 38.2, lon: -105.2 });

    expect(screen.getByText(/^Previous result: /)).toBeOnTheScreen();
  });

  it('hides the failure toast when the next link arrives', async () => {
    const { transport } = await openLink();
    transport.holdResponses();
    await tapMap(MESA);
    await runUntilIdle(() => jest.advanceTimersByTime(20_000));
    transport.stopHolding();

    await tapMap({ lat: 37.55, lon: -105.2 });

    expect(screen.queryByTestId('toast')).toBeNull();
  });
});
