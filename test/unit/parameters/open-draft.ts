import { createDraft } from '@/features/parameters/domain/draft';

import { createPreferences } from '../../support/preferences-fixtures';

export function openDraft({
  system = 'imperial',
  separator = '.',
  ...changes
} = {}) {
  return createDraft(createPreferences(changes), system, separator);
}
