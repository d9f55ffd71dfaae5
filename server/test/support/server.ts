import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

import { SAMPLE_TERRAIN_DIRECTORY } from '../../fixtures/requests';
import { readConfig } from '../../src/config';
import { startServer } from '../../src/start-server';

/** Posts `body`, as JSON unless it is already text. */
export async function postJson(url, body, options = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    ...options,
  });
  return {
    status: response.status,
    headers: response.headers,
    body: await response.json(),
  };
}

/** Starts a server in this process, on an ephemeral loopback port. */
export async function startTestServer(
  variables = {},
  workerEntryUrl = undefined
) {
  const logLines = [];
  const server = await startServer(
    readConfig({
      PORT: '0',
      TERRAIN_DIRECTORY: SAMPLE_TERRAIN_DIRECTORY,
      WORKER_COUNT: '1',
      COVERAGE_GRID_SIZE: '16',
      ...variables,
    }),
    { logStream: { write: (line) => logLines.push(line) }, workerEntryUrl }
  );
  return {
    ...server,
    logLines,
    postLink: (body, options) => postJson(`${server.url}/link`, body, options),
    postCoverage: (body, options) =>
      postJson(`${server.url}/coverage`, body, options),
  };
}

export function assertError({ status, body }, expectedStatus, messagePattern) {
  assert.equal(status, expectedStatus, body.message);
  assert.match(body.message, messagePattern);
}

export async function waitUntil(isDone, timeoutMs = 30_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isDone())) {
    assert.ok(
      Date.now() < deadlineMs,
      `condition not met within ${timeoutMs} ms`
    );
    await setTimeout(5);
  }
}
