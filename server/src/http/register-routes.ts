import compress from '@fastify/compress';
import cors from '@fastify/cors';
import {
  linkRequestSchema,
  sweepRequestSchema,
  type VersionResponse,
} from '@ridgelink/protocol';
import type { FastifyInstance, FastifyReply } from 'fastify';

import packageJson from '../../package.json' with { type: 'json' };
import { SERVER_CAPABILITIES } from '../capabilities';
import { RequestLimiter } from '../concurrency/request-limiter';
import { computeCoverage } from '../coverage/compute-coverage';
import { computeLink } from '../link/compute-link';
import type { TerrainStore } from '../terrain/terrain-store';
import type { WorkerPool } from '../workers/worker-pool';
import { parseRequest } from './parse-request';

export interface RouteDependencies {
  readonly terrain: TerrainStore;
  readonly workers: WorkerPool;
  readonly defaultGridSize: number;
  readonly maxPendingSweepCount: number;
}

/** Links are pending only while they wait for terrain. */
const MAX_PENDING_LINK_COUNT = 256;

/** Higher levels take longer than they save on a mobile connection. */
const GZIP_LEVEL = 2;

export async function registerRoutes(
  app: FastifyInstance,
  { terrain, workers, defaultGridSize, maxPendingSweepCount }: RouteDependencies
): Promise<void> {
  // Any origin may call: the server has no credentials, cookies or private data.
  await app.register(cors, { exposedHeaders: ['retry-after'], maxAge: 7200 });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: GZIP_LEVEL, chunkSize: 256 * 1024 },
    globalDecompression: false,
  });

  const linkLimiter = new RequestLimiter(MAX_PENDING_LINK_COUNT);
  const sweepLimiter = new RequestLimiter(maxPendingSweepCount);

  function createContext(reply: FastifyReply) {
    const job = workers.createJob(createDisconnectSignal(reply));
    return { terrain, job, defaultGridSize };
  }

  app.get('/version', (): VersionResponse => ({
    version: packageJson.version,
    capabilities: [...SERVER_CAPABILITIES],
  }));

  app.post('/link', async ({ body }, reply) => {
    const request = parseRequest(linkRequestSchema, body);
    return linkLimiter.runTask(() =>
      computeLink(request, terrain, createDisconnectSignal(reply))
    );
  });

  app.post('/coverage', async ({ body }, reply) => {
    const request = parseRequest(sweepRequestSchema, body);
    const json = await sweepLimiter.runTask(() =>
      computeCoverage(request, createContext(reply))
    );
    return reply.type('application/json').send(json);
  });
}

function createDisconnectSignal({ raw: response }: FastifyReply): AbortSignal {
  if (response.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableFinished) controller.abort();
  });
  return controller.signal;
}
