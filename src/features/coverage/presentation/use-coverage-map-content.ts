import { useMemo } from 'react';

import { createFeatureCollection } from '@/core/helpers/geojson';
import type { MapContent } from '@/core/services/map-content';
import type { MapColor } from '@/core/services/map-view';
import { defaultMapColors } from '@/core/theme/palettes';
import { mapOverlays } from '@/core/theme/tokens';
import { useColorSchemeName, usePalette } from '@/core/theme/use-theme';
import { useSettings } from '@/features/app-settings/presentation/settings-store';

import { createHeatScale } from '../domain/heat-scale';
import { buildHeatShapes } from '../domain/heat-shapes';
import { buildRangeRing } from '../domain/range-ring';
import { useActiveCoverage, useIsCoverageStale } from './coverage-store';
import { useHeatColors } from './use-heat-colors';

/** The heat map, outline and range ring. Colours and opacity are layer properties, so they never rebuild a shape. */
export function useCoverageMapContent(): MapContent {
  const palette = usePalette();
  const colorScheme = useColorSchemeName();
  const result = useActiveCoverage();
  const heatMode = useSettings((state) => state.settings.heatMode);
  const outlineColor = useSettings((state) => state.settings.outlineColor);
  const heatColors = useHeatColors();
  const opacity = useIsCoverageStale() ? mapOverlays.staleOpacity : 1;

  const heat = useMemo(
    () =>
      result
        ? buildHeatShapes(
            result.grid,
            createHeatScale(heatMode, result.plan.receiver.sensitivityDbm)
          )
        : createFeatureCollection(null),
    [result, heatMode]
  );
  const outline = useMemo(
    () => createFeatureCollection(result?.outline),
    [result]
  );
  const ring = useMemo(
    () =>
      createFeatureCollection(
        result &&
          buildRangeRing(result.plan.transmitterPosition, result.rangeRingM)
      ),
    [result]
  );

  const heatColor: MapColor = [
    'match',
    ['get', 'band'],
    ...heatColors.flatMap((color, band) => [band, color]),
    outlineColor,
  ];
  // The default blue is too dark for a thin line on the dark map. A colour that the user chose is kept.
  const lineColor =
    colorScheme === 'dark' && outlineColor === defaultMapColors.outlineColor
      ? palette.accent
      : outlineColor;

  return {
    sources: [
      { id: 'outline', shape: outline },
      { id: 'heat', shape: heat },
      { id: 'ring', shape: ring },
    ],
    layers: [
      {
        id: 'outline-fill',
        sourceId: 'outline',
        type: 'fill',
        color: outlineColor,
        opacity: mapOverlays.outlineFillOpacity * opacity,
      },
      {
        id: 'heat-fill',
        sourceId: 'heat',
        type: 'fill',
        color: heatColor,
        opacity: mapOverlays.heatOpacity * opacity,
      },
      {
        id: 'outline-line',
        sourceId: 'outline',
        type: 'line',
        color: lineColor,
        opacity: mapOverlays.outlineOpacity * opacity,
        width: mapOverlays.outlineWidth,
      },
      {
        id: 'ring-line',
        sourceId: 'ring',
        type: 'line',
        color: lineColor,
        opacity,
        width: mapOverlays.ringWidth,
        dashPattern: mapOverlays.ringDashPattern,
      },
    ],
    markers: [],
  };
}
