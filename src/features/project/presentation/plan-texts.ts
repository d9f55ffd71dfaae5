import { t } from '@/core/i18n/translate';
import { floorToTenth, formatSigned } from '@/core/units/format-number';

import type { Plan } from '../domain/plan';
import { listMissingCapabilities } from '../domain/plan-request';

/** What the plan's server left out of a result, followed by the server's own warnings. */
export function listResultWarnings(result: {
  readonly plan: Plan;
  readonly warnings: readonly string[];
}): string[] {
  return [
    ...listMissingCapabilities(result.plan).map((capability) =>
      t(`missingCapability.${capability}`)
    ),
    ...result.warnings,
  ];
}

/** Rounded down, as the link sheet rounds it. */
export function formatMargin(marginDb: number): string {
  return t('marginFigure', { margin: formatSigned(floorToTenth(marginDb), 1) });
}
