import { parseArgs } from 'node:util';

import { CAPABILITIES, PATH_CLASSES } from '@ridgelink/protocol';
import * as z from 'zod';

import type { StandInOptions } from './stand-in-server';

export const USAGE = `Usage: npm run stand-in -- [flags]

  --host <address>       default 127.0.0.1
  --port <number>        default 8788
  --rx-dbm=<number>      received power; a negative value needs the "="
  --path-class <class>   ${PATH_CLASSES.join(', ')}
  --warning <text>       repeatable
  --omit-fresnel         leave fresnelM out of the profile
  --capability <name>    list only these; repeatable; one of
                         ${CAPABILITIES.join(', ')}
  --omit <name>          leave a capability out; repeatable
  --no-capabilities      list none
  --missing-terrain      leave the east of a sweep without terrain
  --delay-ms <number>    wait before each response
  --status <400..599>    answer with this error status
  --message <text>       the error's message
  --raw-body <text>      replace every response body`;

const flagsSchema = z.object({
  host: z.string().optional(),
  port: z.coerce.number().int().min(0).max(65_535).default(8788),
  'rx-dbm': z.coerce.number().optional(),
  'path-class': z.enum(PATH_CLASSES).optional(),
  warning: z.array(z.string()).optional(),
  'omit-fresnel': z.boolean().optional(),
  capability: z.array(z.enum(CAPABILITIES)).optional(),
  omit: z.array(z.enum(CAPABILITIES)).optional(),
  'no-capabilities': z.boolean().optional(),
  'missing-terrain': z.boolean().optional(),
  'delay-ms': z.coerce.number().min(0).optional(),
  status: z.coerce.number().int().min(400).max(599).optional(),
  message: z.string().default('The stand-in server refused this request.'),
  'raw-body': z.string().optional(),
});

/** Throws an error that names the flag when one is unknown or invalid. */
export function parseCommandLine(args: string[]): StandInOptions {
  const { values } = parseArgs({
    args,
    options: {
      host: { type: 'string' },
      port: { type: 'string' },
      'rx-dbm': { type: 'string' },
      'path-class': { type: 'string' },
      warning: { type: 'string', multiple: true },
      'omit-fresnel': { type: 'boolean' },
      capability: { type: 'string', multiple: true },
      omit: { type: 'string', multiple: true },
      'no-capabilities': { type: 'boolean' },
      'missing-terrain': { type: 'boolean' },
      'delay-ms': { type: 'string' },
      status: { type: 'string' },
      message: { type: 'string' },
      'raw-body': { type: 'string' },
    },
  });
  const parsed = flagsSchema.safeParse(values);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));

  const { host, port, status, message, ...flags } = parsed.data;
  return {
    host,
    port,
    behavior: {
      rxDbm: flags['rx-dbm'],
      pathClass: flags['path-class'],
      warnings: flags.warning,
      omitFresnel: flags['omit-fresnel'],
      capabilities: flags['no-capabilities'] ? [] : flags.capability,
      omittedCapabilities: flags.omit,
      hasMissingTerrain: flags['missing-terrain'],
      delayMs: flags['delay-ms'],
      error: status === undefined ? undefined : { status, message },
      rawBody: flags['raw-body'],
    },
  };
}
