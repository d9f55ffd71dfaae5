import { useMemo } from 'react';

import { createFeatureCollection } from '@/core/helpers/geojson';
import { buildCircle } from '@/core/map/circle';
import type { MapContent } from '@/core/services/map-content';
import { mapOverlays } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import {
  createBandColor,
  useHeatColors,
} from '@/features/coverage/presentation/use-heat-colors';
import {
  type Panel,
  useVisiblePanel,
} from '@/features/panels/presentation/panel-store';

import { useHighPointArea } from '../high-point/use-high-point-pin';
import { useSearchPlan, useSearchResult } from '../use-search-plan';
import { useCandidateContent } from './use-candidate-content';
import { useHopContent } from './use-hop-content';
import { usePlaceContent } from './use-place-content';

const NO_SHAPE = createFeatureCollection(null);

const SEARCH_PANEL_TYPES: readonly (Panel['type'] | undefined)[] = [
  'siteSearch',
  'siteSearchOptions',
  'siteSearchPlaces',
];

interface SiteSearchMapContent {
  /** They lie under the lines of other features. */
  readonly underlays: readonly MapContent[];
  readonly overlays: readonly MapContent[];
  /** Hides another feature's content while a search is shown, which it would clutter. */
  readonly hideDuringSearch: (content: MapContent) => MapContent;
}

/** While a search is shown, its shading replaces `coverage`, which has the same colours. */
export function useSiteSearchMapContent(
  coverage: MapContent
): SiteSearchMapContent {
  const palette = usePalette();
  const heatColors = useHeatColors();
  const heatOpacity = useSettings((state) => state.settings.heatOpacity);
  const isShown = SEARCH_PANEL_TYPES.includes(useVisiblePanel()?.type);
  const searchPlan = useSearchPlan();
  const { result: lastResult, isStale } = useSearchResult(searchPlan);
  const result = isShown ? lastResult : null;
  const highPointArea = useHighPointArea();
  const area = isShown ? searchPlan.area : highPointArea;
  const ring = useMemo(
    () =>
      area
        ? createFeatureCollection(buildCircle(area.center, area.radiusM))
        : NO_SHAPE,
    [area]
  );

  const ground: MapContent = {
    sources: [
      { id: 'search-ground', shape: result?.shapes ?? NO_SHAPE },
      { id: 'search-area', shape: ring },
    ],
    layers: [
      {
        type: 'fill',
        id: 'search-ground',
        sourceId: 'search-ground',
        color: createBandColor(heatColors),
        opacity: heatOpacity * (isStale ? mapOverlays.staleOpacity : 1),
      },
      {
        type: 'line',
        id: 'search-area',
        sourceId: 'search-area',
        color: palette.accent,
        opacity: 1,
        width: mapOverlays.ringWidth,
        dashPattern: mapOverlays.ringDashPattern,
      },
    ],
    markers: [],
  };

  const hideDuringSearch = (content: MapContent) =>
    isShown ? hideContent(content) : content;

  return {
    hideDuringSearch,
    underlays: [hideDuringSearch(coverage), ground],
    overlays: [
      useHopContent(result, isStale),
      usePlaceContent(isShown ? searchPlan.places : null),
      useCandidateContent(result, isStale),
    ],
  };
}

/** The layers stay mounted, which keeps their order. */
function hideContent({ sources, layers }: MapContent): MapContent {
  return {
    sources,
    layers: layers.map((layer) => ({
      ...layer,
      opacity: 0,
      isTappable: false,
    })),
    markers: [],
  };
}
