import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { handleError } from './handle-error';

export interface LogStream {
  write(line: string): void;
}

/** Holds two antenna tables and the most obstacles that a request may have. */
const BODY_LIMIT_BYTES = 128 * 1024;

/** The time that a client has to send its whole request. */
const REQUEST_TIMEOUT_MS = 30_000;

/** A Fastify instance with logging, limits and error responses, and no routes yet. */
export function createApp(
  logLevel: string,
  logStream: LogStream | undefined
): FastifyInstance {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: { level: logLevel, stream: logStream },
    // Fastify's own lines hold the client's address and the URL, whose query might hold coordinates.
    logController: new LogController({ disableRequestLogging: true }),
    return503OnClosing: false,
    frameworkErrors: handleError,
  });

  app.addHook('onResponse', async (request, reply) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  });

  // Fastify accepts text/plain as a string, which would be reported as an invalid JSON value.
  app.removeContentTypeParser('text/plain');
  closeConnectionsWhenDrained(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_, reply) =>
    reply.status(404).send({
      message: 'The server has no such route. Check the server address.',
    })
  );
  return app;
}

/** Node waits at shutdown for connections that were busy, and for those that never sent a request. */
function closeConnectionsWhenDrained(app: FastifyInstance): void {
  let pendingResponseCount = 0;
  let isClosing = false;
  function closeIfDrained() {
    if (isClosing && pendingResponseCount === 0)
      app.server.closeAllConnections();
  }

  app.server.on('request', (_, response) => {
    pendingResponseCount++;
    response.once('close', () => {
      pendingResponseCount--;
      closeIfDrained();
    });
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    closeIfDrained();
  });
}
