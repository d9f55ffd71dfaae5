import { err, ok, type Result } from 'neverthrow';
import * as z from 'zod';

import { parseJson } from '@/core/helpers/parse-json';
import type { TimeSlicer } from '@/core/helpers/time-slicer';
import type { Message } from '@/core/i18n/translate';

import { findInconsistency } from '../domain/find-inconsistency';
import type { ProjectFile } from '../domain/project-file';
import { projectFileSchema } from './project-file-schema';

const FORMAT_NAME = 'ridgelink-project';
/** Any change to the fields, even an added one, takes a new version and a migration. */
const CURRENT_VERSION = 1;
const FORMAT_PATTERN = new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`);
const MAX_PATH_LENGTH = 80;

type Path = readonly PropertyKey[];

const envelopeSchema = z.looseObject({
  format: z.literal(FORMAT_NAME),
  version: z.int().min(1),
});

/** The sweeps hold up to two million cells, so each is serialised by itself. */
export async function serializeProjectFile(
  { results, ...fields }: ProjectFile,
  slicer: TimeSlicer
): Promise<string> {
  const envelope = { format: FORMAT_NAME, version: CURRENT_VERSION, ...fields };
  if (!results) return JSON.stringify({ ...envelope, results });
  const sweeps = await slicer.map(results.sweeps, (sweep) =>
    JSON.stringify(sweep)
  );
  const unclosedEnvelope = JSON.stringify(envelope).slice(0, -1);
  return `${unclosedEnvelope},"results":{"sweeps":[${sweeps.join()}],"links":${JSON.stringify(results.links)}}}`;
}

/** Also true of a project file that is cut short. */
export function isProjectFileText(text: string): boolean {
  return FORMAT_PATTERN.test(text);
}

export function parseProjectFile(text: string): Result<ProjectFile, Message> {
  // `trim` also removes a byte-order mark.
  const json = parseJson(text.trim());
  if (json === undefined) return err({ key: 'projectFileNotJson' });

  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success)
    return err(describeInvalidValue(envelope.error.issues[0]!.path));
  const { format, version, ...fields } = envelope.data;
  if (version > CURRENT_VERSION) return err({ key: 'projectFileNewer' });

  const parsed = projectFileSchema.safeParse(fields);
  if (!parsed.success)
    return err(describeInvalidValue(parsed.error.issues[0]!.path));
  const lostPath = findLostValue(fields, parsed.data);
  if (lostPath) return err(describeInvalidValue(lostPath));

  const inconsistency = findInconsistency(parsed.data);
  return inconsistency ? err(inconsistency) : ok(parsed.data);
}

function describeInvalidValue(path: Path): Message {
  return {
    key: 'projectFileInvalid',
    values: { path: z.core.toDotPath(path).slice(0, MAX_PATH_LENGTH) },
  };
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** The path of the first value that parsing dropped or changed: an unknown field, or a dangling ID. */
function findLostValue(source: unknown, parsed: unknown): Path | null {
  if (source === parsed) return null;
  if (!isObject(source) || !isObject(parsed)) return [];
  for (const key of Object.keys(source)) {
    const path = findLostValue(source[key], parsed[key]);
    if (path) return [Array.isArray(source) ? Number(key) : key, ...path];
  }
  return null;
}
