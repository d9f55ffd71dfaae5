import { errorResponseSchema, MAX_GRID_CELL_COUNT } from '@ridgelink/protocol';
import { err, ok, type Result } from 'neverthrow';
import type { ZodType } from 'zod';

import { type Failure, UNREACHABLE_FAILURE } from '../errors/failure';
import { parseJson } from '../helpers/parse-json';
import { formatNumber } from '../units/format-number';

interface JsonRequest<Body> {
  readonly url: string;
  /** Sent with POST. Without it the method is GET. */
  readonly body?: object;
  readonly responseSchema: ZodType<Body>;
  /** Covers the headers and the body. */
  readonly timeoutMs: number;
  readonly signal: AbortSignal;
}

const TOO_MANY_REQUESTS_STATUS = 429;
/** The arrays of a response that hold one item for each cell. */
const CELL_FIELDS = ['gridCells', 'raster.rxDbm'];

/** Sends one request and validates its response. It never rejects. */
export async function requestJson<Body>(
  fetchResource: typeof fetch,
  { url, body, responseSchema, timeoutMs, signal }: JsonRequest<Body>
): Promise<Result<Body, Failure>> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);

  const response = await readResponse(fetchResource, url, {
    signal: controller.signal,
    ...(body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }),
  }).catch(() => null);

  clearTimeout(timer);
  signal.removeEventListener('abort', abortRequest);

  // expo/fetch rejects an abort with a plain Error, so the signals give the cause.
  if (signal.aborted) {
    return err({ code: 'cancelled', message: { key: 'failureCancelled' } });
  }
  if (controller.signal.aborted) {
    const values = { seconds: timeoutMs / 1000 };
    return err({ code: 'timeout', message: { key: 'failureTimeout', values } });
  }
  if (!response) return err(UNREACHABLE_FAILURE);

  const json = parseJson(response.text);
  if (response.status >= 400)
    return err(createStatusFailure(response.status, json));
  return validateBody(json, responseSchema);
}

/** Rejects when no response arrives. An interrupted body is read as empty, since the server did respond. */
async function readResponse(
  fetchResource: typeof fetch,
  url: string,
  init: RequestInit
) {
  const response = await fetchResource(url, init);
  return {
    status: response.status,
    text: await response.text().catch(() => ''),
  };
}

function createStatusFailure(status: number, json: unknown): Failure {
  if (status >= 500)
    return { code: 'serverError', message: { key: 'failureServerError' } };
  const message = errorResponseSchema.safeParse(json).data?.message.trim();
  return {
    code: status === TOO_MANY_REQUESTS_STATUS ? 'busy' : 'rejected',
    message: message
      ? { key: 'failureServerMessage', values: { message } }
      : { key: 'failureRejected', values: { status } },
  };
}

function validateBody<Body>(
  json: unknown,
  schema: ZodType<Body>
): Result<Body, Failure> {
  if (json === undefined) {
    return err({ code: 'invalidResponse', message: { key: 'failureNotJson' } });
  }
  const parsed = schema.safeParse(json);
  if (parsed.success) return ok(parsed.data);

  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.') ?? '';
  if (issue?.code === 'too_big' && CELL_FIELDS.includes(field)) {
    const values = { limit: formatNumber(MAX_GRID_CELL_COUNT, 0) };
    return err({
      code: 'invalidResponse',
      message: { key: 'failureTooManyCells', values },
    });
  }
  return err({
    code: 'invalidResponse',
    message: field
      ? { key: 'failureInvalidField', values: { field } }
      : { key: 'failureNotJson' },
  });
}
