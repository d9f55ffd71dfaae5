import { ConfigError, readConfig } from './config';
import { startServer } from './start-server';

/** Equal to the app's timeout for a sweep, after which no response is read. */
const DRAIN_TIMEOUT_MS = 60_000;

try {
  const server = await startServer(readConfig(process.env));
  // `on`, not `once`: npm forwards a signal that its process group has already received.
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), DRAIN_TIMEOUT_MS).unref();
      void server.close();
    });
  }
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}
