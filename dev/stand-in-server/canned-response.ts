import {
  coverageRequestSchema,
  highPointRequestSchema,
  linkRequestSchema,
  linksRequestSchema,
  siteSearchRequestSchema,
  sweepRequestSchema,
} from '@ridgelink/protocol';
import * as z from 'zod';

import type { StandInBehavior } from './behavior';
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
  behavior: StandInBehavior
): CannedResponse {
  if (behavior.error) {
    const { status, message } = behavior.error;
    return { status, body: { message } };
  }

  function createValidatedResponse<Request>(
    schema: z.ZodType<Request>,
    createBody: (request: Request, behavior: StandInBehavior) => object
  ): CannedResponse {
    const { data, error } = schema.safeParse(requestBody);
    if (error)
      return { status: 400, body: { message: z.prettifyError(error) } };
    const body = createBody(data, behavior);
    return { status: 'cause' in body ? 422 : 200, body };
  }

  const notFound = { status: 404, body: { message: `Unknown route ${route}` } };
  switch (route) {
    case 'GET /version':
      return {
        status: 200,
        body: {
          version: STAND_IN_VERSION,
          capabilities: listCapabilities(behavior),
        },
      };
    case 'POST /link':
      return createValidatedResponse(linkRequestSchema, createCannedResult);
    case 'POST /coverage':
      return createValidatedResponse(
        hasCapability(behavior, 'raster')
          ? sweepRequestSchema
          : coverageRequestSchema,
        createCannedCoverage
      );
    case 'POST /links':
      return hasCapability(behavior, 'links')
        ? createValidatedResponse(linksRequestSchema, createCannedLinks)
        : notFound;
    case 'POST /site-search':
      return hasCapability(behavior, 'site-search')
        ? createValidatedResponse(
            siteSearchRequestSchema,
            createCannedSiteSearch
          )
        : notFound;
    case 'POST /high-point':
      return hasCapability(behavior, 'site-search')
        ? createValidatedResponse(highPointRequestSchema, createCannedHighPoint)
        : notFound;
    default:
      return notFound;
  }
}
