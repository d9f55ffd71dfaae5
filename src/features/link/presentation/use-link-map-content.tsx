import { useMemo } from 'react';
import { View } from 'react-native';

import { MapDot } from '@/core/components/map-dot';
import { MapPin } from '@/core/components/map-pin';
import { createFeatureCollection } from '@/core/helpers/geojson';
import { t } from '@/core/i18n/translate';
import type { MapContent } from '@/core/services/map-content';
import type { MapMarker } from '@/core/services/map-view';
import { mapOverlays } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';

import { buildLinkLine } from '../domain/link-line';
import { type LinkResult, locateOnPath } from '../domain/link-result';
import {
  FirstObstructionMarker,
  WorstObstructionMarker,
} from './components/obstruction-markers';
import { useLink } from './link-store';
import { useIsLinkStale, useOpenLink } from './use-open-link';
import { VERDICT_STYLES } from './verdict-style';

const PENDING_STYLE = { fill: 'textSecondary', onFill: 'card' } as const;

/** The link line, the receiver pin and the dots on the path. They are grey until a result matches the pins. */
export function useLinkMapContent(): MapContent {
  const palette = usePalette();
  const link = useOpenLink();
  const transmitterPosition = link?.transmitter.position;
  const receiverPosition = link?.receiver.position;
  const mobileEnd = [link?.transmitter, link?.receiver].find(
    (end) => end?.isMobile
  );
  const cursorDistanceM = useLink((state) => state.cursorDistanceM);
  const result = useLink((state) => state.result);
  const currentResult = useIsLinkStale() ? null : result;
  const { fill, onFill } = currentResult
    ? VERDICT_STYLES[currentResult.verdict]
    : PENDING_STYLE;

  const line = useMemo(
    () =>
      createFeatureCollection(
        transmitterPosition &&
          receiverPosition &&
          buildLinkLine(transmitterPosition, receiverPosition)
      ),
    [transmitterPosition, receiverPosition]
  );

  const markers = currentResult
    ? listPathMarkers(currentResult, cursorDistanceM)
    : [];
  if (mobileEnd) {
    markers.push({
      id: 'receiver',
      position: mobileEnd.position,
      element: (
        <View accessible aria-label={t('receiverPin')}>
          <MapPin icon="antenna" size="small" fill={fill} onFill={onFill} />
        </View>
      ),
    });
  }

  return {
    sources: [{ id: 'link', shape: line }],
    layers: [
      {
        id: 'link-casing',
        sourceId: 'link',
        type: 'line',
        color: palette.card,
        opacity: 1,
        width: mapOverlays.linkCasingWidth,
      },
      {
        id: 'link-line',
        sourceId: 'link',
        type: 'line',
        color: palette[fill],
        opacity: 1,
        width: mapOverlays.linkWidth,
      },
    ],
    markers,
  };
}

function listPathMarkers(
  result: LinkResult,
  cursorDistanceM: number | null
): MapMarker[] {
  const { firstObstruction, worstObstruction } = result.analysis;
  const isFirstTheWorst =
    firstObstruction?.distanceM === worstObstruction?.distanceM;
  const markers = [
    {
      id: 'first-obstruction',
      distanceM: isFirstTheWorst ? null : firstObstruction?.distanceM,
      element: <FirstObstructionMarker />,
    },
    {
      id: 'worst-obstruction',
      distanceM: worstObstruction?.distanceM,
      element: (
        <WorstObstructionMarker isObstacle={!!worstObstruction?.obstacleM} />
      ),
    },
    {
      id: 'cursor',
      distanceM: cursorDistanceM,
      element: <MapDot color="cursorPin" label={t('cursorPin')} />,
    },
  ];
  return markers.flatMap(({ id, distanceM, element }) =>
    typeof distanceM === 'number'
      ? { id, element, position: locateOnPath(result, distanceM) }
      : []
  );
}
