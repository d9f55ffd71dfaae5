import { linkResponseSchema, versionResponseSchema } from '@ridgelink/protocol';
import { waitFor } from '@testing-library/react-native';

import { requestJson } from '@/core/http/request-json';

import { startStandInServer } from '../../../dev/stand-in-server/stand-in-server';

const HOUR_MS = 3_600_000;

let server;

beforeEach(async () => {
  server = await startStandInServer();
});

afterEach(() => server.close());

function requestVersion(changes, fetchResource = globalThis.nodeFetch) {
  return requestJson(fetchResource, {
    url: `${server.url}/version`,
    responseSchema: versionResponseSchema,
    timeoutMs: HOUR_MS,
    signal: new AbortController().signal,
    ...changes,
  });
}

function waitUntil(condition) {
  return waitFor(() => expect(condition()).toBe(true), { timeout: 30_000 });
}

describe('requestJson', () => {
  it('ignores unknown fields', async () => {
    server.setBehavior({ rawBody: '{"version":"2","build":7}' });

    expect((await requestVersion()).value).toEqual({ version: '2' });
  });

  it('names an oversized value that is not a list of cells', async () => {
    server.setBehavior({ rawBody: '{"successProbability":1.2}' });
    const responseSchema = linkResponseSchema.pick({
      successProbability: true,
    });

    expect((await requestVersion({ responseSchema })).error.message).toEqual({
      key: 'failureInvalidField',
      values: { field: 'successProbability' },
    });
  });

  it.each(['', ' ', '\n\t'])(
    'reports the status of a refusal with the message %p',
    async (message) => {
      const fetchRefusal = async () => ({
        status: 422,
        text: async () => JSON.stringify({ message }),
      });

      expect((await requestVersion({}, fetchRefusal)).error.message).toEqual({
        key: 'failureRejected',
        values: { status: 422 },
      });
    }
  );

  it('closes the connection when its signal aborts', async () => {
    server.setBehavior({ delayMs: HOUR_MS });
    const controller = new AbortController();
    const result = requestVersion({ signal: controller.signal });
    await waitUntil(() => server.requests.length === 1);

    controller.abort();

    expect((await result).error.code).toBe('cancelled');
    await waitUntil(() => server.requests[0].isAborted);
  });

  it('reports a timeout when no response arrives', async () => {
    server.setBehavior({ delayMs: HOUR_MS });

    expect((await requestVersion({ timeoutMs: 10 })).error.code).toBe(
      'timeout'
    );
  });

  it('reports a timeout when the body stalls after the headers', async () => {
    const fetchStalledBody = async (_, { signal }) => ({
      status: 200,
      text: () =>
        new Promise((_, reject) => signal.addEventListener('abort', reject)),
    });

    const result = await requestVersion({ timeoutMs: 10 }, fetchStalledBody);

    expect(result.error.code).toBe('timeout');
  });

  it('reports a dropped connection as unreachable', async () => {
    server.setBehavior({ delayMs: HOUR_MS });
    const result = requestVersion();
    await waitUntil(() => server.requests.length === 1);

    await server.close();

    expect((await result).error.code).toBe('unreachable');
  });

  it('reports an interrupted body as an invalid response', async () => {
    const fetchInterruptedBody = async () => ({
      status: 200,
      text: () => Promise.reject(new Error('Connection reset')),
    });

    const result = await requestVersion({}, fetchInterruptedBody);

    expect(result.error.code).toBe('invalidResponse');
  });
});
