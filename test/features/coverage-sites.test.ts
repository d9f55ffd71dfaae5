import {
  moveSite,
  removeSite,
} from '@/features/project/domain/project-actions';

import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../support/project-fixtures';
import { startStores } from '../support/store-harness';
import { createSweep } from '../unit/coverage/raster-fixtures';

const SITES = [
  createNamedSite('Valley', VALLEY),
  createNamedSite('Mesa', MESA),
];
const MOVED_POSITION = { lat: 37.3, lon: -105.3 };

const listResultIds = (app) => Object.keys(app.getCoverage().results).sort();
const listSweptLats = (app) =>
  app.server.listBodies('/coverage').map(({ transmitter }) => transmitter.lat);

function createSites(count) {
  return Array.from({ length: count }, (_, index) =>
    createNamedSite(`Site ${index}`, { lat: 37 + index / 100, lon: -105 })
  );
}

/** Runs `action`, and waits until the queue of sweeps is empty. */
async function runSweeps(app, action) {
  await app.awaitRequests(action)();
  while (app.getCoverage().progress) await app.transport.waitUntilIdle();
}

const showAllSites = (app) =>
  runSweeps(app, () => app.getCoverage().setView('best'));

async function startWithAllSites(options) {
  const app = await startStores({ sites: SITES, ...options });
  await showAllSites(app);
  return app;
}

async function removeCapabilities(app) {
  app.server.setBehavior({ capabilities: [] });
  await app.stores.connection.getState().probeServer();
}

describe('the format of a sweep', () => {
  it('is raster where the server lists it', async () => {
    const app = await startStores();

    await app.computeCoverage();

    expect(app.server.listBodies('/coverage')).toMatchObject([
      { format: 'raster' },
    ]);
  });

  it('is left to a server without capabilities', async () => {
    const app = await startStores();
    await removeCapabilities(app);

    await app.computeCoverage();

    expect(app.server.listBodies('/coverage')[0]).not.toHaveProperty('format');
  });
});

describe('all sites', () => {
  it('leaves out hidden and receive-only sites', async () => {
    const app = await startWithAllSites({
      sites: [
        ...SITES,
        createNamedSite('Hidden', MESA, { isVisible: false }),
        createNamedSite('Scanner', MESA, { station: { powerDbm: null } }),
      ],
    });

    expect(listResultIds(app)).toEqual(['Mesa', 'Valley', 'transmitter']);
  });

  it('reuses the transmitter’s result', async () => {
    const app = await startStores({ sites: SITES });
    await app.computeCoverage();

    await showAllSites(app);

    expect(listSweptLats(app).filter((lat) => lat === SUMMIT.lat)).toHaveLength(
      1
    );
  });

  it('sweeps only the site that moved', async () => {
    const app = await startWithAllSites();
    await app.editProject(moveSite('Mesa', MOVED_POSITION));

    await app.computeCoverage();

    expect(listSweptLats(app).slice(3)).toEqual([MOVED_POSITION.lat]);
  });

  it('works on a server without capabilities', async () => {
    const app = await startStores({ sites: SITES });
    await removeCapabilities(app);

    await showAllSites(app);

    expect(listResultIds(app)).toHaveLength(3);
  });

  it('has at most three requests pending', async () => {
    const app = await startStores({ sites: createSites(10) });
    app.transport.holdResponses();

    await app.awaitRequests(app.getCoverage().setView)('best');

    expect(listSweptLats(app)).toHaveLength(3);
  });

  it('sends no further request after Cancel', async () => {
    const app = await startStores({ sites: createSites(10) });
    app.transport.holdResponses({ ignoresAbort: true });
    await app.awaitRequests(app.getCoverage().setView)('best');

    app.getCoverage().cancelCoverage();
    await app.releaseResponses();

    expect(listSweptLats(app)).toHaveLength(3);
    expect(listResultIds(app)).toEqual([]);
  });

  it('keeps the other sweeps when a site moves during its own', async () => {
    const app = await startStores({ sites: SITES });
    app.transport.holdResponses({ ignoresAbort: true });
    await app.awaitRequests(app.getCoverage().setView)('best');

    await app.editProject(moveSite('Mesa', MOVED_POSITION));
    await runSweeps(app, app.transport.releaseResponses);

    expect(listResultIds(app)).toEqual(['Valley', 'transmitter']);
  });

  it('sends nothing while offline', async () => {
    const app = await startStores({ sites: SITES });
    await app.setOnline(false);

    await showAllSites(app);

    expect(listSweptLats(app)).toEqual([]);
  });

  it('resumes on Retry after an outage', async () => {
    const app = await startStores({ sites: createSites(6) });
    app.transport.setReachable(false);
    await showAllSites(app);
    app.transport.setReachable(true);

    await runSweeps(app, app.runToastAction);

    expect(listResultIds(app)).toHaveLength(7);
  });

  it('completes the others when the server refuses one site', async () => {
    const app = await startStores({ sites: SITES });
    app.transport.fetch.mockResolvedValueOnce(
      Response.json({ message: 'No terrain here.' }, { status: 422 })
    );

    await showAllSites(app);

    expect(listResultIds(app)).toEqual(['Mesa', 'transmitter']);
  });
});

describe('a large project', () => {
  it('asks for smaller grids', async () => {
    const app = await startStores({
      sites: createSites(200),
      transmitterPosition: null,
    });
    app.transport.holdResponses();

    await app.awaitRequests(app.getCoverage().setView)('best');

    // 200 grids of 100 × 100 are 2 million cells.
    expect(app.server.listBodies('/coverage')[0].gridSize).toBe(100);
  });

  it('reduces a larger result to the same size', async () => {
    const app = await startStores({ sites: createSites(199) });
    await app.computeCoverage();
    const { grid } = createSweep({ size: 256 }, () => 0);

    app
      .getCoverage()
      .addResults({ 'Site 0': { ...app.getCoverageResult(), grid } });

    expect(app.getCoverage().results['Site 0'].grid.rxDbm).toHaveLength(
      100 * 100
    );
  });

  it('publishes its results in groups that double in size', async () => {
    const app = await startStores({ sites: createSites(15) });
    const resultCounts = new Set();
    app.stores.coverage.subscribe(({ results }) =>
      resultCounts.add(Object.keys(results).length)
    );

    await showAllSites(app);

    expect(resultCounts.size).toBeLessThanOrEqual([0, 1, 2, 4, 8, 16].length);
  });
});

describe('the result of a deleted site', () => {
  const deleteSite = (app, id) =>
    app.editProject(removeSite(id), { message: { key: 'mapCleared' } });

  it('leaves with the site', async () => {
    const app = await startWithAllSites();

    await deleteSite(app, 'Mesa');

    expect(listResultIds(app)).toEqual(['Valley', 'transmitter']);
  });

  it('returns on Undo', async () => {
    const app = await startWithAllSites();
    await deleteSite(app, 'Mesa');

    await app.runToastAction();

    expect(listResultIds(app)).toContain('Mesa');
  });

  it('is released by the next deletion', async () => {
    const app = await startWithAllSites();
    await deleteSite(app, 'Mesa');

    await deleteSite(app, 'Valley');

    expect(Object.keys(app.getCoverage().removedResults)).toEqual(['Valley']);
  });
});

it('a stale result survives a second change', async () => {
  const app = await startStores();
  await app.computeCoverage();
  await app.moveTransmitter(MESA);

  await app.moveTransmitter(VALLEY);

  expect(app.getCoverageResult()).not.toBeNull();
});
