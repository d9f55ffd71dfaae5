import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import type { MapContent } from '@/core/services/map-content';
import type { MapMarker } from '@/core/services/map-view';
import { shadows } from '@/core/theme/palettes';
import { networkLines, siteSearch, strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { buildLinkLine } from '@/features/link/domain/link-line';

import {
  type Candidate,
  classifyHop,
  type SearchResult,
} from '../../domain/search-result';
import { RankBadge } from '../rank-badge';
import { useSiteSearch } from '../site-search-store';

/** A numbered marker on each candidate, and the hops of the selected one: solid where they close, else dashed. */
export function useCandidateContent(
  result: SearchResult | null,
  opacity: number
): MapContent {
  const palette = usePalette();
  const selectedIndex = useSiteSearch((state) => state.selectedIndex);
  const selected = result?.candidates[selectedIndex];
  const shapes = useMemo(() => createHopShapes(selected), [selected]);
  const line = { type: 'line', opacity, width: networkLines.width } as const;

  const markers = (result?.candidates ?? []).map(
    ({ position }, index): MapMarker => ({
      // A new ID mounts the selected marker last, which draws it on top.
      id: `candidate-${index === selectedIndex ? 'selected-' : ''}${index + 1}`,
      position,
      element: (
        <CandidateMarker
          index={index}
          isSelected={index === selectedIndex}
          opacity={opacity}
        />
      ),
    })
  );
  const selectedMarkers = markers.splice(selectedIndex, 1);

  return {
    sources: [
      { id: 'search-hops', shape: shapes.all },
      { id: 'search-hops-weak', shape: shapes.weak },
      { id: 'search-hops-closes', shape: shapes.closes },
    ],
    layers: [
      {
        ...line,
        id: 'search-hops-casing',
        sourceId: 'search-hops',
        color: palette.card,
        width: networkLines.casingWidth,
      },
      {
        ...line,
        id: 'search-hops-weak',
        sourceId: 'search-hops-weak',
        color: [
          'match',
          ['get', 'verdict'],
          'marginal',
          palette.marginal,
          palette.fails,
        ],
        dashPattern: networkLines.dashPattern,
      },
      {
        ...line,
        id: 'search-hops-closes',
        sourceId: 'search-hops-closes',
        color: palette.closes,
      },
    ],
    markers: [...markers.reverse(), ...selectedMarkers],
  };
}

function createHopShapes(candidate: Candidate | undefined) {
  const features =
    candidate?.hops.map((hop) => ({
      type: 'Feature' as const,
      properties: { verdict: classifyHop(hop) },
      geometry: buildLinkLine(candidate.position, hop.place.position),
    })) ?? [];
  const collectFeatures = (...verdicts: string[]): FeatureCollection => ({
    type: 'FeatureCollection',
    features: features.filter(({ properties }) =>
      verdicts.includes(properties.verdict)
    ),
  });
  return {
    all: collectFeatures('closes', 'marginal', 'fails'),
    closes: collectFeatures('closes'),
    weak: collectFeatures('marginal', 'fails'),
  };
}

interface CandidateMarkerProps {
  readonly index: number;
  readonly isSelected: boolean;
  readonly opacity: number;
}

function CandidateMarker({ index, isSelected, opacity }: CandidateMarkerProps) {
  const palette = usePalette();
  const selectCandidate = useSiteSearch((state) => state.selectCandidate);
  const rank = index + 1;
  return (
    <Touchable
      aria-label={t('findCandidatePin', { rank })}
      onPress={() => selectCandidate(index)}
    >
      <RankBadge
        rank={rank}
        size={isSelected ? siteSearch.selectedPinSize : siteSearch.pinSize}
        fill={isSelected ? 'pin' : 'pinBorder'}
        onFill={isSelected ? 'pinBorder' : 'pin'}
        style={{
          opacity,
          borderWidth: isSelected ? strokes.thick : strokes.regular,
          borderColor: isSelected ? palette.pinBorder : palette.pin,
          boxShadow: shadows.pin,
        }}
      />
    </Touchable>
  );
}
