import { moveSite } from '@/features/project/domain/project-actions';
import { isViewCurrent } from '@/features/routes/domain/route-view';

import { createNamedSite, MESA, VALLEY } from '../support/project-fixtures';
import { computeRoadRxDbm, ROAD } from '../support/route-fixtures';
import { startStores } from '../support/store-harness';

async function startRoutes(options, behavior) {
  const app = await startStores({ routes: [ROAD], ...options });
  app.server.setBehavior({ computeRxDbm: computeRoadRxDbm, ...behavior });
  await app.stores.connection.getState().probeServer();
  const getRoutes = app.stores.routes.getState;
  return {
    ...app,
    getRoutes,
    getView: () => getRoutes().views[ROAD.id],
    openRoad: app.awaitRequests(() => getRoutes().openRoute(ROAD)),
    setSource: app.awaitRequests(getRoutes().setSource),
    listTransmitterLats: () =>
      app.server
        .listBodies('/links')
        .flatMap(({ transmitters }) =>
          transmitters.map(({ transmitter }) => transmitter.lat)
        ),
  };
}

describe('budgeting a route', () => {
  it('sends nothing when a current route is opened again', async () => {
    const app = await startRoutes();
    await app.openRoad();
    app.getRoutes().closeRoute();

    await app.openRoad();

    expect(app.server.listBodies('/links')).toHaveLength(1);
  });

  it('requests only the site that moved', async () => {
    const app = await startRoutes({ sites: [createNamedSite('Mesa', MESA)] });
    await app.openRoad();
    await app.setSource({ type: 'all' });
    const previousCount = app.listTransmitterLats().length;

    await app.editProject(moveSite('Mesa', VALLEY));

    expect(app.listTransmitterLats().slice(previousCount)).toEqual([
      VALLEY.lat,
    ]);
  });

  it('leaves a closed route stale after an edit', async () => {
    const app = await startRoutes();
    await app.openRoad();
    app.getRoutes().closeRoute();

    await app.moveTransmitter(MESA);

    expect(isViewCurrent(app.getView())).toBe(false);
  });

  it('ignores a response that a newer request has replaced', async () => {
    const app = await startRoutes();
    app.transport.holdResponses({ ignoresAbort: true });
    await app.openRoad();
    app.transport.stopHolding();
    await app.moveTransmitter(MESA);

    await app.releaseResponses();

    expect(app.getView().analysis.percents.closes).toBe(100);
  });

  it('stays cancelled when the project changes elsewhere', async () => {
    const app = await startRoutes({ sites: [createNamedSite('Mesa', MESA)] });
    app.transport.holdResponses();
    await app.openRoad();
    app.getRoutes().cancelRoute();

    await app.editProject(moveSite('Mesa', VALLEY));

    expect(app.getRoutes().request.status).toBe('cancelled');
  });

  it('computes the open route when the device is online again', async () => {
    const app = await startRoutes();
    await app.setOnline(false);
    await app.openRoad();

    await app.setOnline(true);

    expect(isViewCurrent(app.getView())).toBe(true);
  });

  it('does not repeat a failed request by itself', async () => {
    const app = await startRoutes();
    app.server.setBehavior({ error: { status: 500, message: 'Broken.' } });

    await app.openRoad();

    expect(app.server.listBodies('/links')).toHaveLength(1);
  });

  it('gives the same shares through /link on a server without /links', async () => {
    const app = await startRoutes({}, { capabilities: [] });

    await app.openRoad();

    expect(app.server.listBodies('/links')).toEqual([]);
    expect(app.getView().analysis.percents).toEqual({
      closes: 40,
      marginal: 20,
      fails: 40,
      unknown: 0,
    });
  }, 30_000);
});
