import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { BroadcastChannel } from 'node:worker_threads';

import {
  createCoverageRequest,
  createLinkRequest,
} from '../../fixtures/requests';
import {
  assertError,
  postJson,
  startTestServer,
  waitUntil,
} from '../support/server';

const CONTROLLED_WORKER_URL = new URL(
  '../support/controlled-worker.js',
  import.meta.url
);
const CRASHING_SWEEP = createCoverageRequest({ transmitter: { powerDbm: 13 } });
const PAUSING_SWEEP = createCoverageRequest({ transmitter: { powerDbm: 14 } });
const SWEEP = createCoverageRequest({ transmitter: { rangeM: 1000 } });
const LINK = createLinkRequest({ lat: 37.4544, lon: -105.3672 });
const SEARCH_TARGET_COUNT = 50;

// A sweep has three sectors, which is more than the workers.
const VARIABLES = {
  WORKER_COUNT: '2',
  COVERAGE_GRID_SIZE: '150',
  MAX_PENDING_SWEEPS: '2',
};
const server = await startTestServer(VARIABLES, CONTROLLED_WORKER_URL);

let pausedTaskCount = 0;
const channel = new BroadcastChannel('worker-control');
channel.onmessage = () => pausedTaskCount++;
beforeEach(() => (pausedTaskCount = 0));
after(async () => {
  channel.close();
  await server.close();
});

/** Starts a sweep, and resolves when it has paused both workers. */
async function startPausedSweep(options, target = server) {
  const response = target
    .postCoverage(PAUSING_SWEEP, options)
    .catch((error) => error);
  await waitUntil(() => pausedTaskCount === 2);
  return { response };
}

/** Starts a search with several pausing tasks for each target, and resolves when it has paused both workers. */
async function startPausedSearch(signal) {
  const targets = Array(SEARCH_TARGET_COUNT).fill({ lat: 37.5, lon: -105.1 });
  const request = { ...PAUSING_SWEEP, targets };
  postJson(`${server.url}/site-search`, request, { signal }).catch(() => {});
  await waitUntil(() => pausedTaskCount === 2);
}

/** Resumes the workers whenever they pause, until `promise` settles. */
async function resumeUntilSettled(promise) {
  const timer = setInterval(() => channel.postMessage('resume'), 5);
  return promise.finally(() => clearInterval(timer));
}

/** A round trip, after which the server has seen an earlier disconnect. */
const waitForServer = () => server.postLink(LINK);

describe('under load', { timeout: 120_000 }, () => {
  it('a link is answered while one sweep occupies every worker', async () => {
    const { response } = await startPausedSweep();
    assert.equal((await server.postLink(LINK)).status, 200);
    await resumeUntilSettled(response);
  });

  it('a sweep beyond the queue is answered with 429 and Retry-After', async () => {
    const { response } = await startPausedSweep();
    const laterResponses = [
      server.postCoverage(SWEEP),
      server.postCoverage(SWEEP),
    ];
    const refusal = await Promise.race(laterResponses);
    await resumeUntilSettled(Promise.all([response, ...laterResponses]));
    assertError(refusal, 429, /busy/);
    assert.match(refusal.headers.get('retry-after'), /^\d+$/);
  });

  it('a disconnect stops the running sweep', async () => {
    const controller = new AbortController();
    await startPausedSweep({ signal: controller.signal });
    controller.abort();
    await waitForServer();
    await resumeUntilSettled(server.postCoverage(SWEEP));
    assert.equal(pausedTaskCount, 2);
  });

  it('a disconnect frees the position of a queued sweep', async () => {
    const { response } = await startPausedSweep();
    const controller = new AbortController();
    const options = { signal: controller.signal };
    // One of the two is refused, which shows that the other is queued.
    await Promise.race([1, 2].map(() => server.postCoverage(SWEEP, options)));
    controller.abort();
    await waitForServer();
    const nextResponse = server.postCoverage(SWEEP);
    await waitForServer();
    await resumeUntilSettled(response);
    assert.equal((await nextResponse).status, 200);
  });

  it('a later sweep finishes before a running search has ended', async () => {
    const controller = new AbortController();
    await startPausedSearch(controller.signal);
    await resumeUntilSettled(server.postCoverage(SWEEP));
    const pausedCountAtEnd = pausedTaskCount;
    controller.abort();
    await resumeUntilSettled(server.postCoverage(SWEEP));
    assert.ok(pausedCountAtEnd < SEARCH_TARGET_COUNT, `${pausedCountAtEnd}`);
  });

  it('a disconnect stops a running search', async () => {
    const controller = new AbortController();
    await startPausedSearch(controller.signal);
    controller.abort();
    await waitForServer();
    await resumeUntilSettled(server.postCoverage(SWEEP));
    assert.equal(pausedTaskCount, 2);
  });

  it('a crashed worker fails its own request only, and is replaced', async () => {
    const crashed = await server.postCoverage(CRASHING_SWEEP);
    const { response } = await startPausedSweep();
    const next = await resumeUntilSettled(response);
    assert.deepEqual([crashed.status, next.status], [500, 200]);
  });

  it('closing the server lets a running sweep finish', async () => {
    const closingServer = await startTestServer(
      VARIABLES,
      CONTROLLED_WORKER_URL
    );
    const { response } = await startPausedSweep({}, closingServer);
    await resumeUntilSettled(closingServer.close());
    assert.equal((await response).status, 200);
  });
});
