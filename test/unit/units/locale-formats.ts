import { createNumberFormat } from '@/core/units/number-format';

export const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE', 'pt-BR'];

/** The format of a device that is set to `locale`. */
export function createLocaleFormat(locale) {
  const parts = new Intl.NumberFormat(locale).formatToParts(1_000_000.5);
  const findPart = (type) => parts.find((part) => part.type === type).value;
  return createNumberFormat(findPart('decimal'), findPart('group'));
}
