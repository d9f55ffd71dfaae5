import { translateMessage } from '@/core/i18n/translate';
import { readContent } from '@/features/import/data/read-content';

export const SEED = { seed: 16 };

export const MESTAS = {
  name: 'Mestas',
  position: {
    lat: expect.closeTo(37.5842, 4),
    lon: expect.closeTo(-105.2217, 4),
  },
};

/** Reads text or bytes, with each skipped item as the user reads it. Throws on a refusal. */
export async function readResult(content, answers) {
  const result = await readContent(content, answers);
  if (result.isErr()) throw new Error(translateMessage(result.error));
  return {
    ...result.value.result,
    skipped: result.value.result.skipped.map(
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
