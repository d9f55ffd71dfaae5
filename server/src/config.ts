import { existsSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';

import { MAX_GRID_CELL_COUNT } from '@ridgelink/protocol';
import * as z from 'zod';

import { expandUrlTemplate } from './terrain/catalog/url-template';
import { findRasterExtension, RASTER_EXTENSIONS } from './terrain/formats';

export interface ServerConfig {
  readonly host: string;
  readonly port: number;
  readonly terrainDirectory: string;
  readonly terrainCacheBytes: number;
  readonly terrainUrlTemplate: string | undefined;
  readonly downloadTimeoutMs: number;
  readonly workerCount: number;
  readonly gridSize: number;
  readonly maxPendingSweepCount: number;
  readonly logLevel: string;
}

/** `message` names the environment variable. */
export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** Near a pole the range circle fills almost all of the square grid. */
const MAX_GRID_SIZE = Math.floor(Math.sqrt(MAX_GRID_CELL_COUNT));

/** Each worker costs about 100 MB, and a default sweep has too few tasks to use more. */
const MAX_DEFAULT_WORKER_COUNT = 8;

const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;

function createIntegerSchema(min: number, max: number, defaultValue: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      { error }
    )
    .default(defaultValue);
}

function isValidUrlTemplate(template: string): boolean {
  const url = URL.parse(expandUrlTemplate(template, 0));
  return (
    url !== null &&
    ['http:', 'https:'].includes(url.protocol) &&
    url.username === '' &&
    findRasterExtension(url.pathname) !== undefined &&
    !/[{}]/.test(expandUrlTemplate(template, 0)) &&
    (template.includes('{tile}') ||
      (template.includes('{lat}') && template.includes('{lon}')))
  );
}

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535, 8787),
  TERRAIN_DIRECTORY: z.string({
    error: 'must name a directory of elevation files, such as dev/terrain',
  }),
  TERRAIN_CACHE_MB: createIntegerSchema(4, 65_536, 2048),
  TERRAIN_URL_TEMPLATE: z
    .string()
    .refine(isValidUrlTemplate, {
      error: `must be an http(s) URL without a user name, with {tile} or both {lat} and {lon}, whose path ends in ${RASTER_EXTENSIONS.join(', ')}`,
    })
    .optional(),
  TERRAIN_DOWNLOAD_TIMEOUT_MS: createIntegerSchema(1, 3_600_000, 60_000),
  WORKER_COUNT: createIntegerSchema(
    1,
    256,
    Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)
  ),
  COVERAGE_GRID_SIZE: createIntegerSchema(8, MAX_GRID_SIZE, 256),
  MAX_PENDING_SWEEPS: createIntegerSchema(1, 1000, 16),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, { error: `must be one of ${LOG_LEVELS.join(', ')}` })
    .default('info'),
});

/** An empty variable counts as unset. @throws {ConfigError} */
export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(variables)
  );
  if (error) {
    throw new ConfigError(
      error.issues
        .map((issue) => `${issue.path.join('.')} ${issue.message}`)
        .join('\n')
    );
  }

  // `npm run server` changes to the repository's root, and keeps the caller's directory in INIT_CWD.
  const terrainDirectory = resolve(
    environment.INIT_CWD ?? '',
    data.TERRAIN_DIRECTORY
  );
  if (
    !existsSync(terrainDirectory) ||
    !statSync(terrainDirectory).isDirectory()
  ) {
    throw new ConfigError(
      `TERRAIN_DIRECTORY ${terrainDirectory} is not a directory`
    );
  }

  return {
    host: data.HOST,
    port: data.PORT,
    terrainDirectory,
    terrainCacheBytes: data.TERRAIN_CACHE_MB * 1024 * 1024,
    terrainUrlTemplate: data.TERRAIN_URL_TEMPLATE,
    downloadTimeoutMs: data.TERRAIN_DOWNLOAD_TIMEOUT_MS,
    workerCount: data.WORKER_COUNT,
    gridSize: data.COVERAGE_GRID_SIZE,
    maxPendingSweepCount: data.MAX_PENDING_SWEEPS,
    logLevel: data.LOG_LEVEL,
  };
}

/** @throws {ConfigError} */
export function allocateCacheBuffer({
  terrainCacheBytes,
}: ServerConfig): SharedArrayBuffer {
  try {
    return new SharedArrayBuffer(terrainCacheBytes);
  } catch {
    throw new ConfigError(
      `TERRAIN_CACHE_MB is too large: cannot reserve ${terrainCacheBytes} bytes`
    );
  }
}
