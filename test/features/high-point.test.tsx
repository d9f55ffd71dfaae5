import { computeDistanceM } from '@ridgelink/protocol';
import { screen } from '@testing-library/react-native';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import { FOOT_M, MESA, MILE_M, SUMMIT } from '../support/project-fixtures';
import {
  getToast,
  pressButton,
  pressRadioOption,
  pressToastAction,
} from '../support/user-actions';

// The stand-in's high point is half the radius away, and 40 m above ground at 2,000 m.

async function openForTransmitter(options) {
  const app = await launchApp(options);
  await tapMap(SUMMIT);
  await pressButton('High point');
  return app;
}

async function moveReceiver() {
  const app = await launchApp();
  await tapMap(MESA);
  await pressButton('Move receiver to high point');
  await pressButton('Move there');
  return app;
}

describe('Move to the high point', () => {
  it('moves a site within the chosen distance', async () => {
    const { readStoredTransmitter } = await openForTransmitter();

    await pressRadioOption(/^1\smi$/);
    await pressButton('Move there');

    const { position } = readStoredTransmitter();
    expect(computeDistanceM(SUMMIT, position)).toBeCloseTo(MILE_M / 2, 0);
  });

  it('reports the height gained', async () => {
    await openForTransmitter();

    await pressButton('Move there');

    expect(getToast()).toHaveTextContent(/131\sft higher, to 6,693\sft/);
  });

  it('raises a height above sea level with the ground', async () => {
    const { readStoredTransmitter } = await openForTransmitter({
      transmitter: { heightM: 2010, heightRef: 'AMSL' },
    });

    await pressButton('Move there');

    expect(readStoredTransmitter().station.heightM).toBe(2050);
  });

  it('puts a site back on Undo', async () => {
    const { readStoredTransmitter } = await openForTransmitter();
    await pressButton('Move there');

    await pressToastAction('Undo');

    expect(readStoredTransmitter().position).toEqual(SUMMIT);
  });

  it('budgets the link to the moved receiver', async () => {
    const { server } = await moveReceiver();

    const { rxLat: lat, rxLon: lon } = server.listBodies('/link').at(-1);

    expect(computeDistanceM(MESA, { lat, lon })).toBeCloseTo(500 * FOOT_M, 0);
  });

  it('puts the receiver back on Undo', async () => {
    const { map } = await moveReceiver();

    await pressToastAction('Undo');

    expect(map.getMarkerPosition('receiver')).toEqual(MESA);
  });

  it('says when nothing is higher', async () => {
    const { server } = await openForTransmitter();
    server.setBehavior({ heightGainM: 0 });

    await pressButton('Move there');

    expect(screen.getByText(/already on the highest/)).toBeOnTheScreen();
  });

  it('moves nothing once the sheet is closed', async () => {
    const { transport, readStoredTransmitter } = await openForTransmitter();
    transport.holdResponses({ ignoresAbort: true });
    await pressButton('Move there');

    await pressButton('Close');
    await runUntilIdle(transport.releaseResponses);

    expect(readStoredTransmitter().position).toEqual(SUMMIT);
  });

  it('shows the reason for a refusal', async () => {
    const { server } = await openForTransmitter();
    server.setBehavior({ error: { status: 422, message: 'No terrain here.' } });

    await pressButton('Move there');

    expect(screen.getByText('No terrain here.')).toBeOnTheScreen();
  });

  it('says when the server lacks the capability', async () => {
    const { server, services } = await openForTransmitter();
    server.setBehavior({ omittedCapabilities: ['site-search'] });

    await runUntilIdle(() => services.network.setOnline(false));
    await runUntilIdle(() => services.network.setOnline(true));

    expect(
      screen.getByText('This server cannot find high points')
    ).toBeOnTheScreen();
  });
});
