import { err, ok, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/translate';

const MAX_NAME_LENGTH = 60;

export function isSameName(name: string, otherName: string): boolean {
  return name.toLowerCase() === otherName.toLowerCase();
}

function isNameTaken(name: string, takenNames: readonly string[]): boolean {
  return takenNames.some((takenName) => isSameName(takenName, name));
}

/** Collapses white space, and rejects an empty name, an oversized one, or one of `takenNames` in any letter case. */
export function validateSiteName(
  text: string,
  takenNames: readonly string[]
): Result<string, Message> {
  const name = text.replace(/\s+/g, ' ').trim();
  if (!name) return err({ key: 'siteNameEmpty' });
  if (name.length > MAX_NAME_LENGTH)
    return err({ key: 'siteNameTooLong', values: { limit: MAX_NAME_LENGTH } });
  if (isNameTaken(name, takenNames)) return err({ key: 'siteNameTaken' });
  return ok(name);
}

/** `name`, numbered if it is one of `takenNames` in any letter case. */
export function createUniqueName(
  name: string,
  takenNames: readonly string[]
): string {
  let uniqueName = name;
  for (let suffix = 2; isNameTaken(uniqueName, takenNames); suffix++)
    uniqueName = `${name} ${suffix}`;
  return uniqueName;
}
