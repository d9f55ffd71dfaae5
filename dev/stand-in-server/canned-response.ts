import {
  coverageRequestSchema,
  highPointRequestSchema,
  linkRequestSchema,
  linksRequestSchema,
  siteSearchRequestSchema,
  sweepRequestSchema,
} from '@ridgelink/protocol';
import * as z from 'zod';

import type { StandInBehaviour } from './behaviour';
import { createCannedCoverage } from './canned-coverage';
import { createCannedLinks, createCannedResult } from './canned-links';
import {
  createCannedHighPoint,
  createCannedSiteSearch,
} from './canned-site-search';
import { hasCapability, listCapabilities } from './capabilities';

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

  function createValidatedResponse<Request>(
    schema: z.ZodType<Request>,
    createBody: (request: Request, behaviour: StandInBehaviour) => object
  ): CannedResponse {
    const { data, error } = schema.safeParse(requestBody);
    if (error)
      return { status: 400, body: { message: z.prettifyError(error) } };
    const body = createBody(data, behaviour);
    return { status: 'cause' in body ? 422 : 200, body };
  }

  const notFound = { status: 404, body: { message: `Unknown route ${route}` } };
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
      return createValidatedResponse(linkRequestSchema, createCannedResult);
    case 'POST /coverage':
      return createValidatedResponse(
        hasCapability(behaviour, 'raster')
          ? sweepRequestSchema
          : coverageRequestSchema,
        createCannedCoverage
      );
    case 'POST /links':
      return hasCapability(behaviour, 'links')
        ? createValidatedResponse(linksRequestSchema, createCannedLinks)
        : notFound;
    case 'POST /site-search':
      return hasCapability(behaviour, 'site-search')
        ? createValidatedResponse(
            siteSearchRequestSchema,
            createCannedSiteSearch
          )
        : notFound;
    case 'POST /high-point':
      return hasCapability(behaviour, 'site-search')
        ? createValidatedResponse(highPointRequestSchema, createCannedHighPoint)
        : notFound;
    default:
      return notFound;
  }
}
