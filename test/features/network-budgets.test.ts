import { buildLinkRequest } from '@/features/link/domain/link-result';
import { findBudget } from '@/features/network/domain/pair-budgets';
import {
  moveSite,
  renameSite,
} from '@/features/project/domain/project-actions';
import { setSiteVisibility } from '@/features/project/domain/site-actions';

import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import { startStores } from '../support/store-harness';

const SITES = [
  createNamedSite('Summit', SUMMIT, {
    station: { powerDbm: 47, cableLossDb: 2, sensitivityDbm: -120 },
  }),
  createNamedSite('Valley', VALLEY, {
    station: { powerDbm: 37, cableLossDb: 1, heightM: 2 },
  }),
  createNamedSite('Mesa', MESA),
];
const RIDGE = { lat: 37.7, lon: -105.3 };

function createGrid(siteCount) {
  return Array.from({ length: siteCount }, (_, index) =>
    createNamedSite(`Node ${index}`, { lat: 37 + index / 1000, lon: -105 })
  );
}

/** Every path loses 140 dB, unless `behavior` says otherwise. */
async function startApp({ sites = SITES, ...behavior } = {}) {
  const app = await startStores({ sites, transmitterPosition: null });
  app.server.setBehavior({
    computeRxDbm: ({ transmitter }) => transmitter.powerDbm - 140,
    ...behavior,
  });
  await app.stores.connection.getState().probeServer();
  const getState = app.stores.network.getState;
  return {
    ...app,
    getState,
    getSummary: () => getState().network.summary,
    startNetwork: app.awaitRequests(getState().startNetwork),
    computeLinks: app.awaitRequests(getState().computeLinks),
    cancelLinks: app.awaitRequests(getState().cancelLinks),
    countPairs: () =>
      app.server.listBodies('/link').length +
      app.server.listBodies('/links').flatMap(({ pairs }) => pairs).length,
    getMarginDb(transmitterIndex, receiverIndex) {
      const { nodes, budgets } = getState().network;
      return findBudget(budgets, nodes[transmitterIndex], nodes[receiverIndex])
        ?.marginDb;
    },
  };
}

describe.each([
  ['/links', {}],
  ['/link', { capabilities: [] }],
])('links through %s', (route, behavior) => {
  async function startNetwork(changes) {
    const app = await startApp({ ...behavior, ...changes });
    await app.startNetwork();
    return app;
  }

  it('request each direction once, on that route', async () => {
    const { server, countPairs } = await startNetwork();

    expect(countPairs()).toBe(6);
    expect(server.listBodies(route).length).toBeGreaterThan(0);
  });

  it('use the power of one end, both cables and the sensitivity of the other', async () => {
    const { getMarginDb } = await startNetwork();

    expect(getMarginDb(0, 1)).toBeCloseTo(47 - 3 - 140 + 110);
    expect(getMarginDb(1, 0)).toBeCloseTo(37 - 3 - 140 + 120);
  });

  it('request only the pairs of a site that moved', async () => {
    const { editProject, countPairs } = await startNetwork();

    await editProject(moveSite('Mesa', RIDGE));

    expect(countPairs()).toBe(6 + 4);
  });

  it('keep the other pairs when one cannot be computed', async () => {
    const { getSummary } = await startNetwork({
      computeRxDbm: ({ transmitter, rxLat }) =>
        transmitter.lat === MESA.lat && rxLat === VALLEY.lat ? null : -80,
    });

    expect(getSummary().refusedCount).toBe(1);
    expect(getSummary().workingLinks).toHaveLength(2);
  });

  it('report a failing server, and recover on a retry', async () => {
    const app = await startApp(behavior);
    app.transport.setReachable(false);
    await app.startNetwork();
    expect(app.getState().request.status).toBe('failed');

    app.transport.setReachable(true);
    await app.stores.connection.getState().probeServer();
    await app.computeLinks();

    expect(app.getSummary().missingCount).toBe(0);
  });
});

describe('the links of a project', () => {
  it('are not requested until they are started', async () => {
    const { editProject, countPairs } = await startApp();

    await editProject(moveSite('Mesa', RIDGE));

    expect(countPairs()).toBe(0);
  });

  it('still start after a retry that came when they were cleared', async () => {
    const app = await startApp();
    await app.computeLinks();

    await app.startNetwork();

    expect(app.getSummary().missingCount).toBe(0);
  });

  it('send what the link sheet sends for the same pair', async () => {
    const app = await startApp({
      sites: SITES.slice(0, 2),
      omittedCapabilities: ['links'],
    });
    await app.startNetwork();
    const bodies = app.server.listBodies('/link');

    await app.awaitRequests(app.getLink().linkSites)('Valley', 'Summit');

    expect(bodies).toContainEqual(buildLinkRequest(app.getLink().result));
  });

  it('are kept through a rename and a hide', async () => {
    const app = await startApp();
    await app.startNetwork();

    await app.editProject(renameSite('Mesa', 'High mesa'));
    await app.editProject(setSiteVisibility('Mesa', false));
    await app.editProject(setSiteVisibility('Mesa', true));

    expect(app.countPairs()).toBe(6);
  });

  it('skip sites on different frequencies', async () => {
    const other = createNamedSite('Other', RIDGE, {
      propagation: { freqMHz: 915 },
    });
    const app = await startApp({ sites: [...SITES, other] });

    await app.startNetwork();

    expect(app.countPairs()).toBe(6);
    expect(app.getState().network.topology.isolatedSiteIds).toEqual(['Other']);
  });

  it('reach a receive-only site in one direction', async () => {
    const scanner = createNamedSite('Scanner', RIDGE, {
      station: { powerDbm: null },
    });
    const app = await startApp({ sites: [scanner, SITES[0]] });

    await app.startNetwork();

    expect(app.countPairs()).toBe(1);
    expect(app.getSummary().workingLinks).toHaveLength(1);
  });

  it('do not work when only one direction does', async () => {
    const app = await startApp({
      sites: SITES.slice(0, 2),
      computeRxDbm: ({ rxLat }) => (rxLat === VALLEY.lat ? -80 : -121),
    });

    await app.startNetwork();

    expect(app.getSummary().workingLinks).toEqual([]);
  });

  it('stay, as stale, when a site moves while offline', async () => {
    const app = await startApp();
    await app.startNetwork();
    await app.setOnline(false);

    await app.editProject(moveSite('Mesa', RIDGE));

    expect(app.getSummary()).toMatchObject({ staleCount: 2, missingCount: 0 });
  });

  it('become current when the connection returns', async () => {
    const app = await startApp();
    await app.startNetwork();
    await app.setOnline(false);
    await app.editProject(moveSite('Mesa', RIDGE));

    await app.setOnline(true);

    expect(app.getSummary().staleCount).toBe(0);
  });

  it('follow a move that happens during a request', async () => {
    const app = await startApp();
    app.transport.holdResponses();
    await app.startNetwork();
    await app.editProject(moveSite('Mesa', RIDGE));

    await app.releaseResponses();

    expect(app.countPairs()).toBe(6 + 4);
    expect(app.getSummary().staleCount).toBe(0);
  });

  it('wait to be asked for when there are many', async () => {
    const app = await startApp({ sites: createGrid(60) });
    await app.startNetwork();
    expect(app.countPairs()).toBe(0);

    await app.computeLinks();

    expect(app.countPairs()).toBe(60 * 59);
    expect(app.getSummary().missingCount).toBe(0);
  });

  it('have at most four /link requests pending', async () => {
    const app = await startApp({ sites: createGrid(6), capabilities: [] });
    app.transport.holdResponses();

    await app.startNetwork();

    expect(app.countPairs()).toBe(4);
  });

  it('send nothing more after Cancel', async () => {
    const app = await startApp({ sites: createGrid(6), capabilities: [] });
    app.transport.holdResponses();
    await app.startNetwork();

    await app.cancelLinks();
    await app.releaseResponses();

    expect(app.countPairs()).toBe(4);
    expect(app.getState().request.status).toBe('cancelled');
  });
});
