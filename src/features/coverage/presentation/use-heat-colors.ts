import { useMemo } from 'react';

import type { MapColor } from '@/core/services/map-view';
import { siteColors } from '@/core/theme/palettes';
import { mapOverlays } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { useSettings } from '@/features/app-settings/presentation/settings-store';

import { createHeatColors } from '../domain/heat-colors';
import { useCoverageScene } from './coverage-scene';

/** The ramp between the user's two colours. */
export function useHeatColors(): readonly string[] {
  const lowColor = useSettings((state) => state.settings.heatLowColor);
  const highColor = useSettings((state) => state.settings.heatHighColor);
  return useMemo(
    () => createHeatColors(lowColor, highColor),
    [lowColor, highColor]
  );
}

/** Picks one of `colors` by a feature's `band`. */
export function createBandColor(colors: readonly string[]): MapColor {
  const pairs = colors.flatMap((color, band) => [band, color]);
  return ['match', ['get', 'band'], ...pairs, colors[0]!];
}

/** How the map draws each band of the scene. The legend draws it the same way. */
export interface BandStyle {
  readonly colors: readonly string[];
  readonly opacity: number;
}

export function useBandStyle(): BandStyle {
  const { heatKey, staleCount } = useCoverageScene();
  const heatOpacity = useSettings((state) => state.settings.heatOpacity);
  const palette = usePalette();
  const ramp = useHeatColors();
  const colorsByKeyType = {
    margin: ramp,
    absolute: ramp,
    verdict: [palette.marginal, palette.closes],
    strongest: siteColors,
    overlap: [ramp[0]!, ramp[(ramp.length - 1) / 2]!, ramp.at(-1)!],
  };
  return {
    colors: colorsByKeyType[heatKey.type],
    opacity: heatOpacity * (staleCount > 0 ? mapOverlays.staleOpacity : 1),
  };
}
