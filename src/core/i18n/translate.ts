import { formatTrimmed } from '../units/format-number';
import { en } from './en';

export type TextKey = keyof typeof en;

/** User-facing text that has not been looked up yet, so that it can cross layers. */
export interface Message {
  readonly key: TextKey;
  readonly values?: Readonly<Record<string, string | number>>;
}

/** Looks up `key` and replaces each `{name}` with `values[name]`. A number in braces, such as `{5.8}`, takes the locale's format. */
export function t(key: TextKey, values: Message['values'] = {}): string {
  return en[key].replace(/\{([\w.]+)\}/g, (_, name: string) =>
    /^\d/.test(name) ? formatTrimmed(Number(name), 6) : String(values[name])
  );
}

export function translateMessage(message: Message): string {
  return t(message.key, message.values);
}
