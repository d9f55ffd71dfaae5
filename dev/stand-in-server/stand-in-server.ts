import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import type { StandInBehavior } from './behavior';
import { createCannedResponse } from './canned-response';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Content-Type',
};

type StandInPath =
  | '/version'
  | '/link'
  | '/coverage'
  | '/links'
  | '/site-search'
  | '/high-point';

interface RecordedRequest {
  readonly method: string;
  readonly path: string;
  /** The parsed JSON, or undefined when the body is empty or malformed. */
  readonly body: unknown;
  /** Becomes true when the client disconnects before the response is sent. */
  isAborted: boolean;
}

export interface StandInOptions {
  /** Defaults to loopback. */
  readonly host?: string;
  /** Defaults to an ephemeral port. */
  readonly port?: number;
  readonly behavior?: StandInBehavior;
}

interface StandInServer {
  readonly url: string;
  /** Every request but CORS preflights, in order of arrival. */
  readonly requests: readonly RecordedRequest[];
  /**
   * Replaces the behaviour of `path`, or of every route when `path` is omitted.
   * A request keeps the behaviour that was set when it arrived.
   */
  readonly setBehavior: (behavior: StandInBehavior, path?: StandInPath) => void;
  /** Drops open connections. Calling it again does nothing. */
  readonly close: () => Promise<void>;
}

/** Starts a server that implements the propagation protocol with canned responses. */
export async function startStandInServer({
  host = '127.0.0.1',
  port = 0,
  behavior: initialBehavior = {},
}: StandInOptions = {}): Promise<StandInServer> {
  const requests: RecordedRequest[] = [];
  const behaviorByPath = new Map<string, StandInBehavior>();
  let defaultBehavior = initialBehavior;

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse
  ): Promise<void> {
    const { method = '', url: path = '' } = request;
    if (method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const behavior = behaviorByPath.get(path) ?? defaultBehavior;
    const body = await json(request).catch(() => undefined);
    const record: RecordedRequest = { method, path, body, isAborted: false };
    requests.push(record);
    response.on('close', () => {
      record.isAborted = !response.writableEnded;
    });

    // `ref: false` lets the process exit while a delayed response is pending.
    await sleep(behavior.delayMs ?? 0, undefined, { ref: false });
    const canned = createCannedResponse(`${method} ${path}`, body, behavior);
    response
      .writeHead(canned.status, {
        ...CORS_HEADERS,
        'Content-Type': 'application/json',
      })
      .end(behavior.rawBody ?? JSON.stringify(canned.body));
  }

  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    requests,
    setBehavior(behavior, path) {
      if (path) {
        behaviorByPath.set(path, behavior);
      } else {
        behaviorByPath.clear();
        defaultBehavior = behavior;
      }
    },
    async close() {
      if (!server.listening) return;
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
