import { MODEL_BANDS_MHZ } from '@ridgelink/protocol';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { InlineMessage } from '@/core/components/inline-message';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { formatNumber } from '@/core/units/format-number';

import { isInModelBand, suggestModel } from '../../domain/model-band';
import type { SectionProps } from './_use-form-values';

/** Shown at both the frequency and the model, since either can cause it and they are not visible together. */
export function BandWarning(form: SectionProps) {
  const { model, freqMHz } = form.values.propagation;
  if (isInModelBand(model, freqMHz)) return null;

  const { min, max } = MODEL_BANDS_MHZ[model];
  const suggestedModel = suggestModel(freqMHz);
  return (
    <View style={styles.warning}>
      <InlineMessage
        tone="warning"
        text={t('warningFrequencyBand', {
          model: t(`model.${model}`),
          min: formatNumber(min, 0),
          max: formatNumber(max, 0),
        })}
      />
      {suggestedModel && (
        <Button
          label={t('useModel', { model: t(`model.${suggestedModel}`) })}
          onPress={() => form.updatePropagation({ model: suggestedModel })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
