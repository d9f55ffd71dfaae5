import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { describe, it } from 'node:test';

import { runMixedLoad } from '../../fixtures/mixed-load';
import {
  createCoverageRequest,
  SAMPLE_TERRAIN_DIRECTORY,
} from '../../fixtures/requests';
import { spawnServer } from '../../fixtures/server-process';
import { postJson } from '../support/server';

const VARIABLES = {
  TERRAIN_DIRECTORY: SAMPLE_TERRAIN_DIRECTORY,
  WORKER_COUNT: '1',
  COVERAGE_GRID_SIZE: '24',
};

describe('the server process', { timeout: 120_000 }, () => {
  it('exits with the name of an invalid variable', async () => {
    await assert.rejects(
      spawnServer({ ...VARIABLES, WORKER_COUNT: 'many' }),
      /exit code 1: WORKER_COUNT must be/
    );
  });

  it('answers a pending sweep after SIGTERM, and exits with 0', async () => {
    const server = await spawnServer(VARIABLES);
    const request = createHttpRequest(`${server.url}/coverage`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(request, 'continue');
    const exitCode = server.stop();
    request.end(JSON.stringify(createCoverageRequest()));
    const [response] = await once(request, 'response');
    await response.toArray();
    assert.deepEqual([response.statusCode, await exitCode], [200, 0]);
  });

  it('serves 50 concurrent clients without a 5xx', async (context) => {
    const server = await spawnServer(VARIABLES);
    context.after(server.stop);
    const countByOutcome = await runMixedLoad(server.url, 50, 6);
    const {
      429: _refusedCount,
      aborted: _abortedCount,
      ...otherCounts
    } = countByOutcome;
    assert.deepEqual(Object.keys(otherCounts), ['200', '400', '413', '422']);
    assert.equal(
      (await postJson(`${server.url}/coverage`, createCoverageRequest()))
        .status,
      200
    );
  });
});
