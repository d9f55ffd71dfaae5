import { err, ok, type Result } from 'neverthrow';

import type { Message, TextKey } from '@/core/i18n/translate';

const MAX_NAME_LENGTH = 60;

export function isSameName(name: string, otherName: string): boolean {
  return name.toLowerCase() === otherName.toLowerCase();
}

function isNameTaken(name: string, takenNames: readonly string[]): boolean {
  return takenNames.some((takenName) => isSameName(takenName, name));
}

/** Collapses white space, and rejects an empty name, an oversized one, or one of `takenNames` in any letter case. */
export function validateName(
  text: string,
  takenNames: readonly string[],
  takenKey: TextKey
): Result<string, Message> {
  const name = text.replace(/\s+/g, ' ').trim();
  if (!name) return err({ key: 'siteNameEmpty' });
  if (name.length > MAX_NAME_LENGTH)
    return err({ key: 'siteNameTooLong', values: { limit: MAX_NAME_LENGTH } });
  if (isNameTaken(name, takenNames)) return err({ key: takenKey });
  return ok(name);
}

export function validateSiteName(
  text: string,
  takenNames: readonly string[]
): Result<string, Message> {
  return validateName(text, takenNames, 'siteNameTaken');
}

/** `name` within the length limit, numbered if it is one of `takenNames` in any letter case. */
export function createUniqueName(
  name: string,
  takenNames: readonly string[]
): string {
  const appendSuffix = (suffix: string) =>
    name.slice(0, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
  let uniqueName = appendSuffix('');
  for (let number = 2; isNameTaken(uniqueName, takenNames); number++)
    uniqueName = appendSuffix(` ${number}`);
  return uniqueName;
}

/** `prefix` and the first free number above the count of `takenNames`: "Site 4" after three sites. */
export function createNumberedName(
  prefix: string,
  takenNames: readonly string[]
): string {
  let number = takenNames.length + 1;
  while (isNameTaken(`${prefix} ${number}`, takenNames)) number++;
  return `${prefix} ${number}`;
}

function countCommonPrefix(name: string, otherName: string): number {
  let length = 0;
  while (length < name.length && name[length] === otherName[length]) length++;
  return length;
}

function truncateEnd(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  const head = characters.slice(0, maxLength - 1).join('');
  return `${head.trimEnd()}…`;
}

/** Whether `tail`, which may be truncated, could be the end of `name`. */
function hasTail(name: string, tail: string): boolean {
  return tail.endsWith('…')
    ? name.includes(tail.slice(0, -1))
    : name.endsWith(tail);
}

/**
 * `name` in at most `maxLength` characters, keeping the part that tells it from the most similar of
 * `allNames`. It stays whole when that short form would also fit another of them.
 */
export function shortenName(
  name: string,
  allNames: readonly string[],
  maxLength: number
): string {
  if (name.length <= maxLength) return name;
  const otherNames = allNames.filter((otherName) => otherName !== name);
  const differenceIndex = Math.max(
    0,
    ...otherNames.map((otherName) => countCommonPrefix(name, otherName))
  );
  if (differenceIndex < maxLength - 1) return truncateEnd(name, maxLength);

  const head = truncateEnd(name, Math.floor(maxLength / 2));
  const tailLength = maxLength - head.length;
  const wordIndex = name.lastIndexOf(' ', differenceIndex - 1) + 1;
  const tailIndex = Math.max(wordIndex, differenceIndex - tailLength + 2);
  const tail = truncateEnd(name.slice(tailIndex), tailLength);
  const isAmbiguous = otherNames.some(
    (otherName) =>
      otherName.startsWith(head.slice(0, -1)) &&
      hasTail(otherName, name[tailIndex - 1] + tail)
  );
  return isAmbiguous ? name : head + tail;
}
