import { useMemo } from 'react';

import { Touchable } from '@/core/components/touchable';
import { collectFeatures, createFeature } from '@/core/helpers/geojson';
import { t } from '@/core/i18n/translate';
import type { MapContent } from '@/core/services/map-content';
import type { MapMarker } from '@/core/services/map-view';
import { shadows } from '@/core/theme/palettes';
import { mapPins, siteSearch, strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';

import type { Candidate, SearchResult } from '../../domain/search-result';
import { RankBadge } from '../rank-badge';
import { useSiteSearch } from '../site-search-store';

/** A tap's `featureId` is the candidate's index. */
export const CANDIDATE_LAYER_ID = 'search-candidates';

const MARKER_COLORS = {
  selected: { fill: 'pin', onFill: 'pinBorder', border: 'pinBorder' },
  unselected: { fill: 'pinBorder', onFill: 'pin', border: 'pin' },
  stale: { fill: 'card', onFill: 'textSecondary', border: 'handle' },
} as const;

/**
 * A numbered marker on each candidate. An invisible layer under them takes the taps within a touch
 * target of one and picks the nearest, since enlarged markers would cover their neighbours.
 */
export function useCandidateContent(
  result: SearchResult | null,
  isStale: boolean
): MapContent {
  const selectedIndex = useSiteSearch((state) => state.selectedIndex);
  const candidates = result?.candidates;
  const shape = useMemo(() => createPointShape(candidates ?? []), [candidates]);

  const markers = (candidates ?? []).map(({ position }, index): MapMarker => ({
    // A new ID mounts the selected marker last, which draws it on top.
    id: `candidate-${index === selectedIndex ? 'selected-' : ''}${index + 1}`,
    position,
    element: (
      <CandidateMarker
        index={index}
        isSelected={index === selectedIndex}
        isStale={isStale}
      />
    ),
  }));
  const selectedMarkers = markers.splice(selectedIndex, 1);

  return {
    sources: [{ id: CANDIDATE_LAYER_ID, shape }],
    layers: [
      // As an icon layer, it also keeps the names of places from under the markers.
      {
        type: 'icon',
        id: CANDIDATE_LAYER_ID,
        sourceId: CANDIDATE_LAYER_ID,
        icon: 'tower',
        scale: siteSearch.pinSize / 2 / mapPins.glyphRadius,
        opacity: 0,
        canOverlap: true,
        isTappable: true,
      },
    ],
    markers: [...markers.reverse(), ...selectedMarkers],
  };
}

function createPointShape(candidates: readonly Candidate[]) {
  return collectFeatures(
    candidates.map(({ position: { lat, lon } }, index) =>
      createFeature(
        { type: 'Point', coordinates: [lon, lat] },
        { id: String(index) }
      )
    )
  );
}

interface CandidateMarkerProps {
  readonly index: number;
  readonly isSelected: boolean;
  readonly isStale: boolean;
}

function CandidateMarker({ index, isSelected, isStale }: CandidateMarkerProps) {
  const palette = usePalette();
  const revealCandidate = useSiteSearch((state) => state.revealCandidate);
  const rank = index + 1;
  const state = isSelected ? 'selected' : 'unselected';
  const { fill, onFill, border } = MARKER_COLORS[isStale ? 'stale' : state];

  return (
    <Touchable
      aria-label={t('findCandidatePin', { rank })}
      onPress={() => revealCandidate(index)}
    >
      <RankBadge
        rank={rank}
        size={isSelected ? siteSearch.selectedPinSize : siteSearch.pinSize}
        fill={fill}
        onFill={onFill}
        style={{
          borderWidth: isSelected ? strokes.thick : strokes.regular,
          borderColor: palette[border],
          boxShadow: shadows.pin,
        }}
      />
    </Touchable>
  );
}
