import { MESA, VALLEY } from '../support/project-fixtures';
import { startStores } from '../support/store-harness';
import { startServer } from '../support/test-host';

const UNREACHABLE_TEXT = 'Server unreachable — nothing can be computed';

/** Stores whose last probe failed. */
async function startUnreachable() {
  const app = await startStores();
  app.transport.setReachable(false);
  await app.changeAppState('active');
  expect(app.getAvailability()).toBe('unreachable');
  return app;
}

describe('at launch', () => {
  it('only the version is requested, from the built-in server', async () => {
    const { server } = await startStores();

    expect(server.requests).toMatchObject([
      { method: 'GET', path: '/version' },
    ]);
  });

  it('nothing is requested when no server is set', async () => {
    const app = await startStores({ services: { builtInServerUrl: null } });

    expect(app.getAvailability()).toBe('unconfigured');
    expect(app.services.fetch).not.toHaveBeenCalled();
  });
});

describe('a server URL', () => {
  it('keeps its base path in front of the routes', async () => {
    const app = await startStores();

    await app.updateSettings({ serverUrl: `${app.server.url}/api/v1` });

    expect(app.server.requests.at(-1).path).toBe('/api/v1/version');
  });
});

describe.each([
  ['offline', (app) => app.setOnline(false)],
  [
    'unreachable',
    (app) => {
      app.transport.setReachable(false);
      return app.changeAppState('active');
    },
  ],
])('when %s', (_, disconnectServer) => {
  it('the toast says that nothing can be computed', async () => {
    const app = await startStores();

    await disconnectServer(app);

    expect(app.toasts.map((toast) => toast.text)).toEqual([UNREACHABLE_TEXT]);
  });

  it('a link tap sends nothing and shows the toast', async () => {
    const app = await startStores();
    await disconnectServer(app);
    app.services.fetch.mockClear();

    await app.placeReceiver(VALLEY);

    expect(app.services.fetch).not.toHaveBeenCalled();
    expect(app.toasts.slice(1)).toMatchObject([
      { text: UNREACHABLE_TEXT, action: { labelKey: 'retry' } },
    ]);
  });

  it('a link tap leaves the results as they are', async () => {
    const app = await startStores();
    await app.computeCoverage();
    await app.placeReceiver(VALLEY);
    const [coverage, link] = [app.getCoverage(), app.getLink()];
    await disconnectServer(app);

    await app.placeReceiver(MESA);

    expect(app.getCoverage()).toBe(coverage);
    expect(app.getLink()).toBe(link);
  });
});

describe('an unreachable server is tried again', () => {
  it('on returning to the foreground', async () => {
    const app = await startUnreachable();
    app.transport.setReachable(true);

    await app.changeAppState('active');

    expect(app.getAvailability()).toBe('available');
  });

  it('on returning to the network', async () => {
    const app = await startUnreachable();
    await app.setOnline(false);
    app.transport.setReachable(true);

    await app.setOnline(true);

    expect(app.getAvailability()).toBe('available');
  });

  it('on a new URL', async () => {
    const app = await startUnreachable();
    const otherServer = await startServer();
    app.transport.setReachable(true);

    await app.updateSettings({ serverUrl: otherServer.url });

    expect(otherServer.listBodies('/version')).toHaveLength(1);
    expect(app.getAvailability()).toBe('available');
  });

  it('with a delay that doubles up to a minute', async () => {
    const app = await startUnreachable();
    const probeSeconds = [];

    for (let second = 1; second <= 182; second++) {
      app.services.fetch.mockClear();
      await app.advanceTime(1000);
      if (app.services.fetch.mock.calls.length > 0) probeSeconds.push(second);
    }

    expect(probeSeconds).toEqual([2, 6, 14, 30, 62, 122, 182]);
  });

  it('without repeating the toast', async () => {
    const app = await startUnreachable();

    await app.advanceTime(2000);
    await app.advanceTime(4000);

    expect(app.toasts).toHaveLength(1);
  });

  it('only while there is a network', async () => {
    const app = await startUnreachable();
    await app.setOnline(false);
    app.services.fetch.mockClear();

    await app.advanceTime(120_000);

    expect(app.services.fetch).not.toHaveBeenCalled();
  });
});

it('asks again for the capabilities after a probe that timed out', async () => {
  const app = await startStores();
  const otherServer = await startServer();
  app.transport.holdResponses();
  await app.updateSettings({ serverUrl: otherServer.url });
  await app.advanceTime(10_000);
  app.transport.stopHolding();

  await app.advanceTime(2000);

  expect(app.stores.connection.getState().server.capabilities).toContain(
    'surroundings'
  );
});

describe('the server stays available', () => {
  it('after a probe times out', async () => {
    const app = await startStores();
    app.transport.holdResponses();
    await app.changeAppState('active');

    await app.advanceTime(10_000);

    expect(app.getAvailability()).toBe('available');
  });

  it('after a probe gets a 5xx', async () => {
    const app = await startStores();
    app.server.setBehavior({ error: { status: 500, message: 'Failed' } });

    await app.changeAppState('active');

    expect(app.getAvailability()).toBe('available');
  });
});
