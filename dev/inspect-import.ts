/** Prints what the app's reader makes of a file: `npm run --silent inspect-import -- FILE`. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { translateMessage } from '@/core/i18n/translate';
import { readContent } from '@/features/import/data/read-content';
import {
  type ImportResult,
  QUESTION_OPTIONS,
} from '@/features/import/domain/import-result';
import { skipUnusableRoutes } from '@/features/import/domain/plan-import';
import { countPoints } from '@/features/import/domain/simplify-route';
import { getSiteLabel } from '@/features/project/presentation/site-texts';
import type { ProjectFile } from '@/features/project-file/domain/project-file';

const QUESTIONS = Object.entries(QUESTION_OPTIONS);
const USAGE = `Usage: inspect-import FILE ${QUESTIONS.map(([id, options]) => `[--${id} ${options.join('|')}]`).join(' ')}`;

const answersSchema = z.object(
  Object.fromEntries(
    QUESTIONS.map(([id, options]) => [id, z.enum(options).optional()])
  )
);

function summarizeResult({ sites, routes, skipped, questions }: ImportResult) {
  return {
    sites: sites.map(({ name, position, height }) => ({
      name,
      ...position,
      heightM: height?.heightM,
      heightReference: height?.reference === 'AMSL' ? 'AMSL' : undefined,
    })),
    routes: routes.map(({ name, segments }) => ({
      name,
      pointCount: countPoints(segments),
    })),
    skipped: skipped.map(
      ({ label, cause }) =>
        `${translateMessage(label)}: ${translateMessage(cause)}`
    ),
    questions: questions.map(({ id, detail, answer }) => ({
      id,
      detail: translateMessage(detail),
      options: QUESTION_OPTIONS[id],
      answer,
    })),
  };
}

/** The sites and routes of all of its projects. */
function convertProjectFile({ projects }: ProjectFile): ImportResult {
  return {
    sites: projects
      .flatMap(({ sites }) => sites)
      .map((site) => ({
        name: getSiteLabel(site),
        position: site.position,
        height: {
          heightM: site.station.heightM,
          reference: site.station.heightRef,
        },
      })),
    routes: projects.flatMap(({ routes }) => routes),
    skipped: [],
    questions: [],
  };
}

async function inspectImport(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      QUESTIONS.map(([id]) => [id, { type: 'string' }] as const)
    ),
  });
  const answers = answersSchema.safeParse(values);
  if (positionals.length !== 1 || !answers.success) throw new Error(USAGE);

  // npm runs a script in the repository root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]!);
  const content = await readContent(await readFile(filePath), answers.data);
  if (content.isErr()) throw new Error(translateMessage(content.error));
  const result =
    content.value.type === 'items'
      ? skipUnusableRoutes(content.value.result, 'imperial')
      : convertProjectFile(content.value.file);
  return JSON.stringify(summarizeResult(result), null, 2);
}

inspectImport().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
