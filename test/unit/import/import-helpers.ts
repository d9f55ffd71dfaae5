import { translateMessage } from '@/core/i18n/translate';
import {
  readImportFile,
  readImportText,
} from '@/features/import/domain/read-import';

export const SEED = { seed: 16 };

export const MESTAS = {
  name: 'Mestas',
  position: {
    lat: expect.closeTo(37.5842, 4),
    lon: expect.closeTo(-105.2217, 4),
  },
};

function readContent(content, answers) {
  return typeof content === 'string'
    ? readImportText(content, answers)
    : readImportFile(content, answers);
}

/** Reads text or bytes, with each skipped item as the user reads it. Throws on a refusal. */
export async function readResult(content, answers) {
  const result = await readContent(content, answers);
  if (result.isErr()) throw new Error(translateMessage(result.error));
  return {
    ...result.value,
    skipped: result.value.skipped.map(
      ({ label, cause }) =>
        `${translateMessage(label)}: ${translateMessage(cause)}`
    ),
  };
}

export async function readRefusal(content) {
  return translateMessage((await readContent(content))._unsafeUnwrapErr());
}

export function createHeight(heightM, reference = 'AGL') {
  return { heightM: expect.closeTo(heightM, 6), reference };
}
