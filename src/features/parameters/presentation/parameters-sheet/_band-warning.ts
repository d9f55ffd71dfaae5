import { MODEL_BANDS_MHZ } from '@ridgelink/protocol';

import { t } from '@/core/i18n/translate';
import { formatNumber } from '@/core/units/format-number';

import { type Draft, isFrequencyOutsideBand } from '../../domain/draft';

/** Shown at both the frequency and the model, since either can cause it and they are not visible together. */
export function describeBandWarning(draft: Draft): string | undefined {
  if (!isFrequencyOutsideBand(draft)) return undefined;
  const { model } = draft.choices;
  const { min, max } = MODEL_BANDS_MHZ[model];
  return t('warningFrequencyBand', {
    model: t(`model.${model}`),
    min: formatNumber(min, 0),
    max: formatNumber(max, 0),
  });
}
