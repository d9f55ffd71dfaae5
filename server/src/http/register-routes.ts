import compress from '@fastify/compress';
import cors from '@fastify/cors';
import {
  highPointRequestSchema,
  linkRequestSchema,
  linksRequestSchema,
  siteSearchRequestSchema,
  sweepRequestSchema,
  type VersionResponse,
} from '@ridgelink/protocol';
import type {
  FastifyInstance,
  FastifyReply,
  RouteShorthandOptions,
} from 'fastify';
import type { ZodType } from 'zod';

import packageJson from '../../package.json' with { type: 'json' };
import { SERVER_CAPABILITIES } from '../capabilities';
import { RequestLimiter } from '../concurrency/request-limiter';
import { computeCoverage } from '../coverage/compute-coverage';
import { computeLink } from '../link/compute-link';
import { computeLinks } from '../pairs/compute-links';
import { computeHighPoint } from '../site-search/compute-high-point';
import { computeSiteSearch } from '../site-search/compute-site-search';
import type { TerrainStore } from '../terrain/terrain-store';
import type { WorkerJob, WorkerPool } from '../workers/worker-pool';
import { parseRequest } from './parse-request';

export interface RouteDependencies {
  readonly terrain: TerrainStore;
  readonly workers: WorkerPool;
  readonly defaultGridSize: number;
  readonly maxPendingSweepCount: number;
}

interface JobContext {
  readonly terrain: TerrainStore;
  readonly job: WorkerJob;
  readonly defaultGridSize: number;
}

/** Holds an antenna table for each end of 200 sites. */
const LARGE_BODY = { bodyLimit: 4 * 1024 * 1024 };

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
  const jobLimiter = new RequestLimiter(maxPendingSweepCount);

  /** Adds a route that runs on the workers, and whose `compute` returns serialized JSON. */
  function addJobRoute<Request>(
    url: string,
    options: RouteShorthandOptions,
    schema: ZodType<Request>,
    compute: (request: Request, context: JobContext) => Promise<string | Buffer>
  ): void {
    app.post(url, options, async ({ body }, reply) => {
      const request = parseRequest(schema, body);
      const job = workers.createJob(createDisconnectSignal(reply));
      const json = await jobLimiter.runTask(() =>
        compute(request, { terrain, job, defaultGridSize })
      );
      return reply.type('application/json; charset=utf-8').send(json);
    });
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

  addJobRoute('/coverage', {}, sweepRequestSchema, computeCoverage);
  addJobRoute('/links', LARGE_BODY, linksRequestSchema, computeLinks);
  addJobRoute(
    '/site-search',
    LARGE_BODY,
    siteSearchRequestSchema,
    computeSiteSearch
  );
  addJobRoute('/high-point', {}, highPointRequestSchema, computeHighPoint);
}

function createDisconnectSignal({ raw: response }: FastifyReply): AbortSignal {
  if (response.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableFinished) controller.abort();
  });
  return controller.signal;
}
