import { InlineMessage } from '@/core/components/inline-message';
import { t } from '@/core/i18n/translate';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';

import type { LinkResult } from '../../domain/link-result';

interface LinkWarningsProps {
  readonly result: LinkResult;
  readonly startIndex?: number;
  /** Excluded. */
  readonly endIndex?: number;
}

/** Several warnings are numbered, so that a part of the list shows that there are more. */
export function LinkWarnings({
  result,
  startIndex,
  endIndex,
}: LinkWarningsProps) {
  const warnings = listResultWarnings(result);
  const count = warnings.length;
  return warnings
    .map((warning, index) =>
      count > 1
        ? t('numberedWarning', { number: index + 1, count, warning })
        : warning
    )
    .slice(startIndex, endIndex)
    .map((text) => <InlineMessage key={text} tone="warning" text={text} />);
}
