import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { StaleTag } from '@/core/components/stale-tag';
import {
  compactFontScale,
  radii,
  sizes,
  spacing,
  strokes,
} from '@/core/theme/tokens';
import { formatAreaParts } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import type { Site } from '@/features/project/domain/project';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { useCoverageScene } from '../coverage-scene';
import { HeatRamp } from '../heat-ramp';
import { useBandStyle } from '../use-heat-colors';
import { useSiteCoverage } from '../use-site-coverage';
import { useKeyEntries } from './_use-key-entries';

/** The heat map's categories. The row scrolls, so that no name is cut short. */
export function CategoryList() {
  const system = useLengthSystem();
  const entries = useKeyEntries();
  const { opacity } = useBandStyle();
  if (entries.length === 0) return null;
  const areaTexts = formatAreaParts(
    entries.map(({ areaM2 }) => areaM2),
    system
  );
  return (
    <FlatList
      horizontal
      data={entries}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <KeyItem name={item.name} caption={areaTexts[index]!}>
          <HeatRamp
            colors={[item.color]}
            opacity={opacity}
            style={styles.swatch}
          />
        </KeyItem>
      )}
    />
  );
}

/** The sites that are shown as outlines. */
export function OutlineList() {
  const { outlinedSites } = useCoverageScene();
  if (outlinedSites.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={outlinedSites}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <OutlineItem site={item} />}
    />
  );
}

function OutlineItem({ site }: { readonly site: Site }) {
  const { status, caption, outlineColor } = useSiteCoverage(site);
  return (
    <View style={styles.row}>
      <KeyItem name={getSiteLabel(site)} caption={caption}>
        <View
          style={[
            styles.swatch,
            styles.ring,
            { borderColor: outlineColor ?? undefined },
          ]}
        />
      </KeyItem>
      {status === 'stale' && <StaleTag />}
    </View>
  );
}

interface KeyItemProps {
  readonly name: string;
  readonly caption: string | null;
  /** The swatch. */
  readonly children: ReactNode;
}

function KeyItem({ name, caption, children }: KeyItemProps) {
  return (
    <View accessible testID="legend-entry">
      <View style={styles.row}>
        {children}
        <AppText
          maxFontSizeMultiplier={compactFontScale}
          variant="captionStrong"
        >
          {name}
        </AppText>
      </View>
      <AppText
        maxFontSizeMultiplier={compactFontScale}
        variant="caption"
        color="textSecondary"
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: sizes.ramp, height: sizes.ramp },
  ring: { borderWidth: strokes.thick, borderRadius: radii.full },
  caption: { marginLeft: sizes.ramp + spacing.xs },
});
