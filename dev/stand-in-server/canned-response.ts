import { coverageRequestSchema, linkRequestSchema } from '@ridgelink/protocol';
import * as z from 'zod';

import type { StandInBehaviour } from './behaviour';
import { createCannedCoverage } from './canned-coverage';
import { createCannedLink } from './canned-link';
import { listCapabilities } from './capabilities';

export const STAND_IN_VERSION = '1.0.0-stand-in';

interface CannedResponse {
  readonly status: number;
  readonly body: object;
}

/** `route` is a method and a path, such as `POST /link`. */
export function createCannedResponse(
  route: string,
  requestBody: unknown,
  behaviour: StandInBehaviour
): CannedResponse {
  if (behaviour.error) {
    const { status, message } = behaviour.error;
    return { status, body: { message } };
  }
  switch (route) {
    case 'GET /version':
      return {
        status: 200,
        body: {
          version: STAND_IN_VERSION,
          capabilities: listCapabilities(behaviour),
        },
      };
    case 'POST /link':
      return createValidatedResponse(
        linkRequestSchema,
        requestBody,
        (request) => createCannedLink(request, behaviour)
      );
    case 'POST /coverage':
      return createValidatedResponse(
        coverageRequestSchema,
        requestBody,
        (request) => createCannedCoverage(request, behaviour)
      );
    default:
      return { status: 404, body: { message: `Unknown route ${route}` } };
  }
}

function createValidatedResponse<Request>(
  schema: z.ZodType<Request>,
  requestBody: unknown,
  createBody: (request: Request) => object
): CannedResponse {
  const parsed = schema.safeParse(requestBody);
  return parsed.success
    ? { status: 200, body: createBody(parsed.data) }
    : { status: 400, body: { message: z.prettifyError(parsed.error) } };
}
