import { err, fromThrowable, type Result } from 'neverthrow';
import * as z from 'zod';

import { parseJson } from '../helpers/parse-json';
import type { Message } from '../i18n/translate';
import type { KeyValueStorage } from '../services/app-services';

/** Versions 1 and 2 kept everything under this key. It is read, and never written. */
const VERSION_2_KEY = 'preferences';

export type StoredFields = Readonly<Record<string, unknown>>;

export interface DocumentFormat<Value> {
  readonly key: string;
  /** `migrations[i]` converts version `i + 1` to the next, so the current version is `length + 1`. */
  readonly migrations: readonly ((fields: StoredFields) => StoredFields)[];
  /** Parses the current version. */
  readonly schema: z.ZodType<Value>;
  readonly createDefault: () => Value;
}

export type StorageProblem = 'damaged' | 'newer';

export interface StoredDocument<Value> {
  readonly initialValue: Value;
  /** Why `initialValue` is not what was last saved. */
  readonly problem: StorageProblem | null;
  readonly saveValue: (value: Value) => Result<void, Message>;
}

const envelopeSchema = z.looseObject({ version: z.int().min(1) });

function getCurrentVersion<Value>(format: DocumentFormat<Value>): number {
  return format.migrations.length + 1;
}

function decodeDocument<Value>(
  format: DocumentFormat<Value>,
  text: string
): Result<Value, StorageProblem> {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return err('damaged');
  const { version, ...fields } = envelope.data;
  if (version > getCurrentVersion(format)) return err('newer');

  const migrateAndParse = () =>
    format.schema.parse(
      format.migrations
        .slice(version - 1)
        .reduce<StoredFields>((current, migrate) => migrate(current), fields)
    );
  return fromThrowable(migrateAndParse, (): StorageProblem => 'damaged')();
}

/**
 * Reads and migrates a document without writing anything, so an interrupted launch changes nothing.
 * A stored text that cannot be read is never overwritten: after a damaged one the document moves to
 * the next numbered key, and a newer one makes every save fail.
 */
export function openDocument<Value extends object>(
  storage: KeyValueStorage,
  format: DocumentFormat<Value>
): StoredDocument<Value> {
  const createWriter = (key: string) =>
    fromThrowable(
      (value: Value) =>
        storage.setString(
          key,
          JSON.stringify({ version: getCurrentVersion(format), ...value })
        ),
      (): Message => ({ key: 'saveFailed' })
    );

  for (let keyNumber = 1; ; keyNumber++) {
    const key = keyNumber === 1 ? format.key : `${format.key}-${keyNumber}`;
    const text = storage.getString(key);
    if (text === undefined) {
      const formerText = storage.getString(VERSION_2_KEY);
      const former =
        formerText === undefined ? null : decodeDocument(format, formerText);
      return {
        initialValue: former?.isOk() ? former.value : format.createDefault(),
        problem: keyNumber > 1 || former?.isErr() ? 'damaged' : null,
        saveValue: createWriter(key),
      };
    }

    const decoded = decodeDocument(format, text);
    if (decoded.isOk())
      return {
        initialValue: decoded.value,
        problem: null,
        saveValue: createWriter(key),
      };
    if (decoded.error === 'newer')
      return {
        initialValue: format.createDefault(),
        problem: 'newer',
        saveValue: () => err({ key: 'saveBlockedByNewerData' }),
      };
  }
}
