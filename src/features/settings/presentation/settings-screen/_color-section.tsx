import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { defaultMapColors } from '@/core/theme/palettes';
import { spacing } from '@/core/theme/tokens';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { HeatRamp } from '@/features/coverage/presentation/heat-ramp';
import { useHeatColors } from '@/features/coverage/presentation/use-heat-colors';

import { ColorEditor } from './_color-editor';
import { Swatch } from './_swatch';

const COLOR_NAMES = ['outlineColor', 'heatLowColor', 'heatHighColor'] as const;

export function ColorSection() {
  const settings = useSettings((state) => state.settings);
  const updateSettings = useSettings((state) => state.updateSettings);
  const heatColors = useHeatColors();
  const [editedName, setEditedName] = useState<string | null>(null);
  const isCustomized = COLOR_NAMES.some(
    (name) => settings[name] !== defaultMapColors[name]
  );

  return (
    <Section title={t('mapColors')}>
      {COLOR_NAMES.map((name) => (
        <View key={name}>
          <Row
            label={t(`color.${name}`)}
            isExpanded={name === editedName}
            onPress={() => setEditedName(name === editedName ? null : name)}
          >
            <Swatch color={settings[name]} isSelected={name === editedName} />
          </Row>
          {name === editedName && (
            <ColorEditor
              color={settings[name]}
              onChange={(color) => updateSettings({ [name]: color })}
            />
          )}
        </View>
      ))}
      <View style={styles.ramp}>
        <HeatRamp colors={heatColors} />
      </View>
      {isCustomized && (
        <Row
          label={t('resetColors')}
          labelColor="accent"
          onPress={() => updateSettings(defaultMapColors)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ ramp: { padding: spacing.lg } });
