import { MESA, MILE_M, SUMMIT, VALLEY } from '../support/project-fixtures';
import { startStores } from '../support/store-harness';
import { startServer } from '../support/test-host';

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
          surroundings: 'mixed',
        },
        receiver: {
          altitudeM: 1.8288,
          altitudeRef: 'AGL',
          rxGainDbi: 0,
          sensitivityDbm: -110,
          surroundings: 'mixed',
        },
        model: { model: 'p1812', polarization: 'V', clutter: 'none' },
        rxLat: VALLEY.lat,
        rxLon: VALLEY.lon,
      },
    ]);
  });

  it('is sent for a receiver beyond the sweep range', async () => {
    const app = await startStores({ rangeM: 1 * MILE_M });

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

    await app.clearTransmitter();
    await app.releaseResponses();

    expect(app.getLink().selection).toBeNull();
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
    app.server.setBehavior({ rxDbm });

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

    await app.setParameters({ receiver: { sensitivityDbm: -85 } });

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

  it('is budgeted again after an outage that failed its request', async () => {
    const app = await openLink();
    app.transport.setReachable(false);
    await app.placeReceiver(MESA);
    app.transport.setReachable(true);

    await app.changeAppState('active');

    expect(app.getLink().result.receiverPosition).toEqual(MESA);
  });

  it('is budgeted for an offline change when the network returns', async () => {
    const app = await openLink();
    await app.setOnline(false);
    await app.setParameters({ propagation: { freqMHz: 900 } });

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

    expect(app.getCoverage().progress).toBeNull();
    expect(app.getCoverageResult()).toBeNull();
  });

  it('is aborted when the server changes', async () => {
    const app = await startStores();
    const otherServer = await startServer();
    app.transport.holdResponses();
    await app.computeCoverage();
    const signal = getLastSignal(app);

    await app.updateSettings({ serverUrl: otherServer.url });

    expect(signal.aborted).toBe(true);
  });

  it('waits for the capabilities of a new server', async () => {
    const app = await startStores();
    const otherServer = await startServer();
    app.transport.holdResponses();
    await app.updateSettings({ serverUrl: otherServer.url });
    await app.computeCoverage();
    app.transport.stopHolding();

    await app.releaseResponses();

    expect(otherServer.listBodies('/coverage')).toMatchObject([
      { receiver: { surroundings: 'mixed' } },
    ]);
  });

  it('never replaces a newer result with its late response', async () => {
    const app = await startStores();
    app.transport.holdResponses({ ignoresAbort: true });
    await app.computeCoverage();
    app.transport.stopHolding();
    await app.setParameters({ rangeM: 1 * MILE_M });
    await app.computeCoverage();

    await app.releaseResponses();

    expect(app.getCoverageResult().rangeRingM).toBe(1609.344);
  });

  it('continues through a link tap', async () => {
    const app = await startStores();
    app.transport.holdResponses();
    await app.computeCoverage();

    await app.placeReceiver(VALLEY);
    await app.releaseResponses();

    expect(app.getCoverageResult()).not.toBeNull();
  });

  it('is not repeated by a parameter change', async () => {
    const app = await startStores();
    await app.computeCoverage();

    await app.setParameters({ propagation: { freqMHz: 900 } });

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
