import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { QueueFullError } from '../concurrency/request-limiter';
import { formatNumber } from '../format-quantity';
import { TerrainUnavailableError } from '../terrain/terrain-unavailable-error';
import { UncomputableError } from '../uncomputable-error';
import { InvalidRequestError } from './parse-request';

const RETRY_AFTER_SECONDS = 5;

/** The conventional log status of a request whose client has disconnected. */
const CLIENT_CLOSED_REQUEST = 499;

/** Answers `{ message }`. Only unexpected errors are logged: the other messages describe the user's site. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): FastifyReply {
  function sendMessage(status: number, message: string) {
    return reply.status(status).send({ message });
  }

  if (error instanceof InvalidRequestError)
    return sendMessage(400, error.message);
  if (error instanceof UncomputableError)
    return sendMessage(422, error.message);
  if (error instanceof QueueFullError) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
    return sendMessage(429, 'The server is busy. Try again in a few seconds.');
  }
  if (error instanceof TerrainUnavailableError) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
    return sendMessage(503, error.message);
  }
  if (error.name === 'AbortError') {
    return sendMessage(CLIENT_CLOSED_REQUEST, 'The request was cancelled.');
  }
  if (error.statusCode === 413) {
    return sendMessage(
      413,
      `The request body must be at most ${formatNumber(request.routeOptions.bodyLimit / 1024)} kB.`
    );
  }
  if (error.code === 'FST_ERR_BAD_URL') {
    return sendMessage(400, 'The URL is not valid. Check the server address.');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return sendMessage(
      400,
      'The request body must be valid JSON, sent as application/json.'
    );
  }
  request.log.error({ err: error }, 'Request failed');
  return sendMessage(500, 'The server failed to compute this request.');
}
