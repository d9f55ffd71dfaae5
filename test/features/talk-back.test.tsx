import { screen } from '@testing-library/react-native';

import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import { startStores } from '../support/store-harness';
import {
  pressButton,
  pressElement,
  readFigure,
  typeText,
} from '../support/user-actions';

const getPanel = () => screen.getByTestId('link-panel');

/** The stand-in answers −80 dBm in both directions, so the margins are 30 and 15 dB. */
async function openTalkBackLink() {
  const app = await launchApp({
    transmitterName: 'Summit',
    transmitter: { sensitivityDbm: -95 },
    receiver: { powerDbm: 30 },
  });
  app.server.setBehavior({ rxDbm: -80 });
  await tapMap(VALLEY);
  return app;
}

describe('talk-back', () => {
  it('is not requested for a receiver without a power', async () => {
    const { server } = await launchApp();

    await tapMap(VALLEY);

    expect(server.listBodies('/link')).toHaveLength(1);
  });

  it('sends the receiver’s power and the transmitter’s sensitivity', async () => {
    const { server } = await openTalkBackLink();

    expect(server.listBodies('/link')).toContainEqual(
      expect.objectContaining({
        transmitter: expect.objectContaining({
          ...VALLEY,
          heightM: 1.8288,
          powerDbm: 30,
        }),
        receiver: expect.objectContaining({
          altitudeM: 15.24,
          sensitivityDbm: -95,
        }),
        rxLat: SUMMIT.lat,
      })
    );
  });

  it('stands beside the forward budget', async () => {
    await openTalkBackLink();

    expect(getPanel()).toHaveTextContent(
      /Summit to Receiver5 W\+30\.0 dBTalk-back1 W\+15\.0 dB/
    );
  });

  it('is retried from its row after a failure', async () => {
    const { server } = await openTalkBackLink();
    server.setBehavior({ error: { status: 500 } });
    await tapMap(MESA);
    server.setBehavior({ rxDbm: -90 });

    await pressElement(screen.getByTestId('talk-back'));

    expect(screen.getByTestId('talk-back')).toHaveTextContent(/\+5\.0 dB/);
  });
});

describe('Swap ends', () => {
  it('shows the other direction, also offline', async () => {
    const { services } = await openTalkBackLink();
    await runUntilIdle(() => services.network.setOnline(false));

    await pressButton('Swap ends');

    expect(readFigure('Margin')).toBe(15);
    expect(getPanel()).not.toHaveTextContent(/Stale/);
  });

  it('calls the site’s direction talk-out, as the heat map does', async () => {
    await openTalkBackLink();

    await pressButton('Swap ends');

    expect(getPanel()).toHaveTextContent(/Receiver to Summit1 W.*Talk-out5 W/);
  });

  it('alters no site', async () => {
    const { services } = await openTalkBackLink();

    await pressButton('Swap ends');

    expect(services.storage.setString).not.toHaveBeenCalled();
  });
});

it('edits one end of a link in place', async () => {
  const { readStoredProject } = await openTalkBackLink();
  await pressButton('Edit Receiver');
  expect(screen.queryByLabelText('Transmitter: Height')).toBeNull();
  await typeText('Receiver: Altitude', '100');

  await pressButton('Apply');

  expect(readStoredProject().mobile.heightM).toBe(30.48);
});

describe('a link between two sites', () => {
  async function linkToMesa(changes) {
    const app = await startStores({
      sites: [createNamedSite('Mesa', MESA, changes)],
    });
    await app.awaitRequests(app.getLink().linkSites)('transmitter', 'Mesa');
    return app;
  }

  it('uses the station of each', async () => {
    const app = await linkToMesa({ station: { heightM: 9, gainDbi: 8 } });

    expect(app.getLink().result.plan.receiver).toMatchObject({
      heightM: 9,
      gainDbi: 8,
    });
  });

  it('is not budgeted across different frequencies', async () => {
    const app = await linkToMesa({ propagation: { freqMHz: 146 } });

    expect(app.server.listBodies('/link')).toEqual([]);
  });
});
