import {
  type CoverageRequest,
  type CoverageResponse,
  coverageResponseSchema,
  type HighPointRequest,
  type HighPointResponse,
  highPointResponseSchema,
  type LinkRequest,
  type LinkResponse,
  linkResponseSchema,
  type LinksRequest,
  type LinksResponse,
  linksResponseSchema,
  type RasterResponse,
  rasterResponseSchema,
  type SiteSearchRequest,
  type SiteSearchResponse,
  siteSearchResponseSchema,
  type SweepRequest,
  type VersionResponse,
  versionResponseSchema,
} from '@ridgelink/protocol';
import type { Result } from 'neverthrow';

import type { Failure } from '@/core/errors/failure';
import { requestJson } from '@/core/http/request-json';

const VERSION_TIMEOUT_MS = 10_000;
const LINK_TIMEOUT_MS = 20_000;
const COVERAGE_TIMEOUT_MS = 60_000;
/** A search takes about one sweep for each of up to 50 targets. */
const SITE_SEARCH_TIMEOUT_MS = 180_000;

type ResponseResult<Body> = Promise<Result<Body, Failure>>;

/** `serverUrl` has no trailing slash. */
export interface PropagationClient {
  readonly getVersion: (
    serverUrl: string,
    signal: AbortSignal
  ) => ResponseResult<VersionResponse>;
  readonly postLink: (
    serverUrl: string,
    body: LinkRequest,
    signal: AbortSignal
  ) => ResponseResult<LinkResponse>;
  /** Needs the `links` capability. */
  readonly postLinks: (
    serverUrl: string,
    body: LinksRequest,
    signal: AbortSignal
  ) => ResponseResult<LinksResponse>;
  readonly postCoverage: (
    serverUrl: string,
    body: CoverageRequest,
    signal: AbortSignal
  ) => ResponseResult<CoverageResponse>;
  /** Needs the `raster` capability. */
  readonly postRaster: (
    serverUrl: string,
    body: Omit<SweepRequest, 'format'>,
    signal: AbortSignal
  ) => ResponseResult<RasterResponse>;
  /** Needs the `site-search` capability. */
  readonly postSiteSearch: (
    serverUrl: string,
    body: SiteSearchRequest,
    signal: AbortSignal
  ) => ResponseResult<SiteSearchResponse>;
  /** Needs the `site-search` capability. */
  readonly postHighPoint: (
    serverUrl: string,
    body: HighPointRequest,
    signal: AbortSignal
  ) => ResponseResult<HighPointResponse>;
}

export function createPropagationClient(
  fetchResource: typeof fetch
): PropagationClient {
  return {
    getVersion: (serverUrl, signal) =>
      requestJson(fetchResource, {
        url: `${serverUrl}/version`,
        responseSchema: versionResponseSchema,
        timeoutMs: VERSION_TIMEOUT_MS,
        signal,
      }),
    postLink: (serverUrl, body, signal) =>
      requestJson(fetchResource, {
        url: `${serverUrl}/link`,
        body,
        responseSchema: linkResponseSchema,
        timeoutMs: LINK_TIMEOUT_MS,
        signal,
      }),
    postLinks: (serverUrl, body, signal) =>
      requestJson(fetchResource, {
        url: `${serverUrl}/links`,
        body,
        responseSchema: linksResponseSchema,
        timeoutMs: COVERAGE_TIMEOUT_MS,
        signal,
      }),
    postRaster: (serverUrl, body, signal) =>
      requestJson(fetchResource, {
        url: `${serverUrl}/coverage`,
        body: { ...body, format: 'raster' },
        responseSchema: rasterResponseSchema,
        timeoutMs: COVERAGE_TIMEOUT_MS,
        signal,
      }),
    postSiteSearch: (serverUrl, body, signal) =>
      requestJson(fetchResource, {
        url: `${serverUrl}/site-search`,
        body,
        responseSchema: siteSearchResponseSchema,
        timeoutMs: SITE_SEARCH_TIMEOUT_MS,
        signal,
      }),
    postHighPoint: (serverUrl, body, signal) =>
      requestJson(fetchResource, {
        url: `${serverUrl}/high-point`,
        body,
        responseSchema: highPointResponseSchema,
        timeoutMs: COVERAGE_TIMEOUT_MS,
        signal,
      }),
    postCoverage: (serverUrl, body, signal) =>
      requestJson(fetchResource, {
        url: `${serverUrl}/coverage`,
        body,
        responseSchema: coverageResponseSchema,
        timeoutMs: COVERAGE_TIMEOUT_MS,
        signal,
      }),
  };
}
