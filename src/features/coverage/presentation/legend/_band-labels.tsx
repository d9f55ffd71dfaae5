import { CLOSING_MARGIN_DB } from '@ridgelink/protocol';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { t } from '@/core/i18n/translate';
import { typography } from '@/core/theme/tokens';

import { type HeatScale, listBandEdges } from '../../domain/heat-scale';
import { listEdgeLabels } from './_legend-texts';

interface BandLabelsProps {
  readonly type: 'margin' | 'absolute';
  readonly scale: HeatScale;
}

/**
 * Labels the outer band edges and every second one, always with the edge at which a link closes. Inner
 * labels are centred on their edge; the outer two stay inside the ramp.
 */
export function BandLabels({ type, scale }: BandLabelsProps) {
  const { bandCount } = scale;
  const closingBand =
    type === 'margin' ? listBandEdges(scale).indexOf(CLOSING_MARGIN_DB) : -1;

  const lastBand = bandCount - 1;
  const isLabelled = (band: number) =>
    band === 0 ||
    band === lastBand ||
    (band < lastBand - 1 && band % 2 === Math.max(0, closingBand) % 2);

  function getLabelStyle(band: number) {
    if (band === 0) return styles.firstLabel;
    if (band === lastBand) return styles.lastLabel;
    return {
      left: `${((band - 1.5) / bandCount) * 100}%`,
      width: `${300 / bandCount}%`,
      textAlign: 'center',
    } as const;
  }

  return (
    <View style={styles.labels}>
      {listEdgeLabels(type, scale).map(
        (level, band) =>
          isLabelled(band) && (
            <AppText
              key={level}
              variant="tab"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={[styles.label, getLabelStyle(band)]}
            >
              {/* Beside the first label, the word has no room. */}
              {band === closingBand && band > 1
                ? t('legendClosesEdge', { level })
                : level}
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
