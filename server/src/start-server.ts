import { allocateCacheBuffer, ConfigError, type ServerConfig } from './config';
import { createApp, type LogStream } from './http/create-app';
import { registerRoutes } from './http/register-routes';
import { openTerrainStore } from './terrain/open-terrain-store';
import { WORKER_ENTRY_URL, WorkerPool } from './workers/worker-pool';

export interface ServerOptions {
  /** Defaults to standard output. */
  readonly logStream?: LogStream;
  readonly workerEntryUrl?: URL;
}

export interface RunningServer {
  readonly url: string;
  /** Stops accepting connections, and resolves when the pending requests are answered. */
  close(): Promise<void>;
}

/** Builds the server's dependency graph and listens. */
export async function startServer(
  config: ServerConfig,
  { logStream, workerEntryUrl = WORKER_ENTRY_URL }: ServerOptions = {}
): Promise<RunningServer> {
  const cacheBuffer = allocateCacheBuffer(config);
  const app = createApp(config.logLevel, logStream);
  const workers = new WorkerPool({
    workerCount: config.workerCount,
    entryUrl: workerEntryUrl,
    onError: (error) => app.log.error({ err: error }, 'Worker crashed'),
  });
  app.addHook('onClose', () => workers.close());

  const [terrain] = await Promise.all([
    openTerrainStore({
      ...config,
      cacheBuffer,
      decodeTile: (task) => workers.runTask('decodeTile', task),
      concurrentDecodeCount: workers.workerCount,
      logger: app.log,
    }),
    workers.waitUntilReady(),
  ]);
  app.addHook('onClose', async () => terrain.close());
  await registerRoutes(app, {
    terrain,
    workers,
    defaultGridSize: config.gridSize,
    maxPendingSweepCount: config.maxPendingSweepCount,
  });
  await app.ready();

  const { host, port } = config;
  try {
    const url = await app.listen({ host, port });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw new ConfigError(
      `Cannot listen on HOST ${host}, PORT ${port}: ${error}`
    );
  }
}
