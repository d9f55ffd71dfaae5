import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { mapColorSwatches } from '@/core/theme/palettes';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import { Swatch } from './_swatch';

const OPAQUE_HEX_LENGTH = '#RRGGBB'.length;

interface ColorEditorProps {
  readonly color: string;
  readonly onChange: (color: string) => void;
}

export function ColorEditor({ color, onChange }: ColorEditorProps) {
  return (
    <View style={styles.editor}>
      <View role="radiogroup" style={styles.swatches}>
        {mapColorSwatches.map(({ name, color: swatchColor }) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={swatchColor === color}
            aria-label={t(`swatch.${name}`)}
            onPress={() => onChange(swatchColor)}
            style={styles.target}
          >
            <Swatch color={swatchColor} isSelected={swatchColor === color} />
          </Touchable>
        ))}
      </View>
      <ColorPicker
        value={color}
        thumbSize={sizes.swatch}
        sliderThickness={sizes.swatch}
        boundedThumb
        onCompleteJS={({ hex }) =>
          onChange(hex.slice(0, OPAQUE_HEX_LENGTH).toUpperCase())
        }
        style={styles.picker}
      >
        <Panel1 accessibilityLabel={t('colorShade')} style={styles.panel} />
        <HueSlider accessibilityLabel={t('colorHue')} style={styles.slider} />
      </ColorPicker>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm, paddingBottom: spacing.lg },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  picker: { gap: spacing.md, paddingHorizontal: spacing.lg },
  panel: { height: sizes.colorPanelHeight, borderRadius: radii.field },
  slider: { borderRadius: radii.full },
});
