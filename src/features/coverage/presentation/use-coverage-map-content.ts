import { createFeatureCollection } from '@/core/helpers/geojson';
import type { MapContent } from '@/core/services/map-content';
import { darkPalette, defaultMapColors } from '@/core/theme/palettes';
import { mapOverlays } from '@/core/theme/tokens';
import { useSettings } from '@/features/app-settings/presentation/settings-store';

import { useCoverageScene } from './coverage-scene';
import { useCoverageShapes } from './use-coverage-shapes';
import { createBandColor, useBandStyle } from './use-heat-colors';
import { useIsMapDark } from './use-is-map-dark';

const NO_SHAPE = createFeatureCollection(null);

/** The heat map, outlines and range ring. Colours and opacity are layer properties, so they never rebuild a shape. */
export function useCoverageMapContent(): MapContent {
  const shapes = useCoverageShapes();
  const bands = useBandStyle();
  const outlineColor = useSettings((state) => state.settings.outlineColor);
  const opacity =
    useCoverageScene().staleCount > 0 ? mapOverlays.staleOpacity : 1;

  // The default blue is too dark for a thin line on a dark map. A colour that the user chose is kept.
  const lineColor =
    useIsMapDark() && outlineColor === defaultMapColors.outlineColor
      ? darkPalette.accent
      : outlineColor;
  // Under the heat map, the outline's fill would shift every band away from its colour in the legend.
  const hasHeatMap = bands.opacity > 0 && shapes.heat.features.length > 0;

  return {
    sources: [
      { id: 'area', shape: hasHeatMap ? NO_SHAPE : shapes.area },
      { id: 'missing-terrain', shape: shapes.missingTerrain },
      { id: 'heat', shape: shapes.heat },
      { id: 'outline', shape: shapes.outline },
      { id: 'site-outlines', shape: shapes.siteOutlines },
      { id: 'ring', shape: shapes.ring },
    ],
    layers: [
      {
        id: 'outline-fill',
        sourceId: 'area',
        type: 'fill',
        color: outlineColor,
        opacity: mapOverlays.outlineFillOpacity * opacity,
      },
      {
        id: 'missing-terrain-hatch',
        sourceId: 'missing-terrain',
        type: 'hatch',
        opacity: mapOverlays.hatchOpacity * opacity,
      },
      {
        id: 'heat-fill',
        sourceId: 'heat',
        type: 'fill',
        color: createBandColor(bands.colors),
        opacity: bands.opacity,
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
        id: 'site-outline-line',
        sourceId: 'site-outlines',
        type: 'line',
        color: ['get', 'color'],
        opacity: ['get', 'opacity'],
        width: mapOverlays.siteOutlineWidth,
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
