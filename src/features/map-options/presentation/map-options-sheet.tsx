import Slider from '@react-native-community/slider';
import { roundToDecimals } from '@ridgelink/protocol';
import { StyleSheet, Switch } from 'react-native';

import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { sizes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import {
  type AppSettings,
  BASE_MAPS,
  HEAT_PALETTES,
  MAP_MODES,
} from '@/features/app-settings/domain/app-settings';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';

const OPACITY_STEP = 0.05;

/** How the map and the heat map look. Every change shows at once. */
export function MapOptionsSheet({ onClose }: { readonly onClose: () => void }) {
  const palette = usePalette();
  const settings = useSettings((state) => state.settings);
  const updateSettings = useSettings((state) => state.updateSettings);

  // Verdicts are margins, so their colours show only in margin mode.
  const selectPalette = (heatPalette: AppSettings['heatPalette']) =>
    updateSettings({
      heatPalette,
      ...(heatPalette === 'verdict' && { heatMode: 'margin' }),
    });

  return (
    <FittedPanelSheet title={t('mapSheetTitle')} onClose={onClose}>
      <Section>
        <Row label={t('mapSheetView')}>
          <SegmentedControl
            label={t('mapSheetView')}
            options={MAP_MODES}
            value={settings.mapMode}
            getOptionLabel={(option) => t(`mapMode.${option}`)}
            onChange={(mapMode) => updateSettings({ mapMode })}
          />
        </Row>
        <Row label={t('mapSheetBaseMap')}>
          <SegmentedControl
            label={t('mapSheetBaseMap')}
            options={BASE_MAPS}
            value={settings.baseMap}
            getOptionLabel={(option) => t(`baseMap.${option}`)}
            onChange={(baseMap) => updateSettings({ baseMap })}
          />
        </Row>
        <Row label={t('mapSheetTerrain')}>
          <Switch
            aria-label={t('mapSheetTerrain')}
            value={settings.isTilted}
            trackColor={{ false: palette.handle, true: palette.accent }}
            thumbColor={palette.pinBorder}
            onValueChange={(isTilted) => updateSettings({ isTilted })}
          />
        </Row>
      </Section>
      <Section>
        <Row label={t('mapSheetPalette')}>
          <SegmentedControl
            label={t('mapSheetPalette')}
            options={HEAT_PALETTES}
            value={
              settings.heatMode === 'margin' ? settings.heatPalette : 'custom'
            }
            getOptionLabel={(option) => t(`heatPalette.${option}`)}
            onChange={selectPalette}
          />
        </Row>
        <Row label={t('mapSheetOpacity')}>
          <Slider
            tapToSeek
            accessibilityLabel={t('mapSheetOpacity')}
            step={OPACITY_STEP}
            value={settings.heatOpacity}
            minimumTrackTintColor={palette.accent}
            maximumTrackTintColor={palette.handle}
            thumbTintColor={palette.accent}
            // The native slider reports single-precision values.
            onValueChange={(value) =>
              updateSettings({ heatOpacity: roundToDecimals(value, 2) })
            }
            style={styles.slider}
          />
        </Row>
      </Section>
    </FittedPanelSheet>
  );
}

const styles = StyleSheet.create({
  slider: { width: sizes.sliderWidth, height: sizes.touchTarget },
});
