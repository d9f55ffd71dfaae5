import { ConfigError, readConfig } from './config';
import { startServer } from './start-server';

/** The app gives up on a sweep after 60 s, so nobody is waiting beyond this. */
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
