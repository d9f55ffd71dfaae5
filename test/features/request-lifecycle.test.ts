import { MESA, SUMMIT, VALLEY } from '../support/preferences-fixtures';
import { startStores } from '../support/store-harness';

const getLastSignal = (app) => app.services.fetch.mock.lastCall[1].signal;

describe('a link request', () => {
  it('has the first-launch values in metres and dBm', async () => {
    const app = await startStores({ isFreshInstall: true });
    await app.moveTransmitter(SUMMIT);

    await app.placeReceiver(VALLEY);

    expect(app.server.listBodies('/link')).toEqual([
      {
        transmitter: {
          ...SUMMIT,
          heightM: 15.24,
          heightRef: 'AGL',
          freqMHz: 450,
          powerDbm: expect.closeTo(36.9897, 4),
          txGainDbi: 3,
          rangeM: 24_140.16,
        },
        receiver: {
          altitudeM: 1.8288,
          altitudeRef: 'AGL',
          rxGainDbi: 0,
          sensitivityDbm: -110,
        },
        model: { model: 'itm', polarization: 'V', groundType: 'average' },
        rxLat: VALLEY.lat,
        rxLon: VALLEY.lon,
      },
    ]);
  });

  it('is sent for a receiver beyond the sweep range', async () => {
    const app = await startStores({ transmitter: { rangeMi: 1 } });

    await app.placeReceiver(VALLEY);

    expect(app.getLink().result.analysis.distanceM).toBeCloseTo(11_119.5, 0);
  });

  it('is aborted by a new tap, without a toast', async () => {
    const app = await startStores();
    app.transport.holdResponses();
    await app.placeReceiver(VALLEY);
    const signal = getLastSignal(app);

    await app.placeReceiver(MESA);

    expect(signal.aborted).toBe(true);
    expect(app.toasts).toEqual([]);
  });

  it('is aborted when the link closes', async () => {
    const app = await startStores();
    app.transport.holdResponses();
    await app.placeReceiver(VALLEY);

    app.getLink().closeLink();

    expect(getLastSignal(app).aborted).toBe(true);
  });

  it('opens no link when the transmitter is removed during its Retry', async () => {
    const app = await startStores();
    app.transport.setReachable(false);
    await app.changeAppState('active');
    await app.placeReceiver(VALLEY);
    app.transport.setReachable(true);
    app.transport.holdResponses();
    await app.runToastAction();

    await app.moveTransmitter(null);
    await app.releaseResponses();

    expect(app.getLink().receiverPosition).toBeNull();
  });

  it('never replaces a newer result with its late response', async () => {
    const app = await startStores();
    app.transport.holdResponses({ ignoresAbort: true });
    await app.placeReceiver(VALLEY);
    app.transport.stopHolding();
    await app.placeReceiver(MESA);

    await app.releaseResponses();

    expect(app.getLink().result.receiverPosition).toEqual(MESA);
  });

  it.each([
    [-80, 'success'],
    [-105, 'warning'],
    [-120, 'error'],
  ])('marks the verdict for %d dBm with the %s haptic', async (rxDbm, type) => {
    const app = await startStores();
    app.server.configure({ rxDbm });

    await app.placeReceiver(VALLEY);

    expect(app.services.haptics.playNotification.mock.calls).toEqual([[type]]);
  });
});

describe('an open link', () => {
  async function openLink() {
    const app = await startStores();
    await app.placeReceiver(VALLEY);
    return app;
  }

  it('is budgeted again when a parameter changes', async () => {
    const app = await openLink();

    await app.setRadio({ receiver: { sensitivityDbm: -85 } });

    expect(app.getLink().result).toMatchObject({
      marginDb: 5,
      verdict: 'marginal',
    });
  });

  it('is budgeted again when the transmitter moves', async () => {
    const app = await openLink();

    await app.moveTransmitter(MESA);

    expect(app.server.listBodies('/link')[1].transmitter).toMatchObject(MESA);
  });

  it('is not budgeted again when a display setting changes', async () => {
    const app = await openLink();

    await app.updateSettings({ lengthSystem: 'metric', mapMode: 'globe' });

    expect(app.server.listBodies('/link')).toHaveLength(1);
  });

  it('is budgeted for an offline change when the network returns', async () => {
    const app = await openLink();
    await app.setOnline(false);
    await app.setRadio({ transmitter: { freqMHz: 900 } });

    await app.setOnline(true);

    expect(
      app.server.listBodies('/link').map((body) => body.transmitter.freqMHz)
    ).toEqual([450, 900]);
  });
});

describe('a sweep', () => {
  it('is dropped when the transmitter moves', async () => {
    const app = await startStores();
    app.transport.holdResponses({ ignoresAbort: true });
    await app.computeCoverage();

    await app.moveTransmitter(MESA);
    await app.releaseResponses();

    expect(app.getCoverage()).toMatchObject({ status: 'idle', result: null });
  });

  it('never replaces a newer result with its late response', async () => {
    const app = await startStores();
    app.transport.holdResponses({ ignoresAbort: true });
    await app.computeCoverage();
    app.transport.stopHolding();
    await app.setRadio({ transmitter: { rangeMi: 1 } });
    await app.computeCoverage();

    await app.releaseResponses();

    expect(app.getCoverage().result.rangeRingM).toBe(1609.344);
  });

  it('continues through a link tap', async () => {
    const app = await startStores();
    app.transport.holdResponses();
    await app.computeCoverage();

    await app.placeReceiver(VALLEY);
    await app.releaseResponses();

    expect(app.getCoverage().result).not.toBeNull();
  });

  it('is not repeated by a parameter change', async () => {
    const app = await startStores();
    await app.computeCoverage();

    await app.setRadio({ transmitter: { freqMHz: 900 } });

    expect(app.server.listBodies('/coverage')).toHaveLength(1);
  });
});

describe('results', () => {
  it('are never written to storage', async () => {
    const app = await startStores();

    await app.computeCoverage();
    await app.placeReceiver(VALLEY);

    expect(app.services.storage.setString).not.toHaveBeenCalled();
  });
});
