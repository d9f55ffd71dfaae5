import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { t } from '@/core/i18n/translate';
import { typography } from '@/core/theme/tokens';
import { formatNumber } from '@/core/units/format-number';

import type { BandLevels } from '../heat-scale-texts';

/** Labels every second band edge. Inner labels are centred on their edge; the outer two stay inside the ramp. */
export function BandLabels({ levels, unit }: BandLevels) {
  const lastBand = levels.length - 1;

  function getLabelStyle(band: number) {
    if (band === 0) return styles.firstLabel;
    if (band === lastBand) return styles.lastLabel;
    return {
      left: `${((band - 1) / levels.length) * 100}%`,
      width: `${200 / levels.length}%`,
      textAlign: 'center',
    } as const;
  }

  return (
    <View style={styles.labels}>
      {levels.map(
        (level, band) =>
          band % 2 === 0 && (
            <AppText
              key={level}
              variant="tab"
              color="textSecondary"
              maxFontSizeMultiplier={1}
              style={[styles.label, getLabelStyle(band)]}
            >
              {band === lastBand
                ? t('legendTopBand', { level: formatNumber(level, 0), unit })
                : formatNumber(level, 0)}
            </AppText>
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { height: typography.tab.lineHeight },
  label: { position: 'absolute' },
  firstLabel: { left: 0 },
  lastLabel: { right: 0 },
});
