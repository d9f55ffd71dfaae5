import type { GeoPoint, Verdict } from '@ridgelink/protocol';
import { useMemo } from 'react';

import { collectFeatures, createFeature } from '@/core/helpers/geojson';
import type { MapContent } from '@/core/services/map-content';
import { mapOverlays, networkLines } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { buildLinkLine } from '@/features/link/domain/link-line';

export interface LinkLine {
  /** The `featureId` of a tap on the line. */
  readonly id: string;
  readonly start: GeoPoint;
  readonly end: GeoPoint;
  readonly verdict: Verdict;
  readonly isStale: boolean;
}

/**
 * Draws `lines` in their verdicts' colours: solid where the link closes, else dashed. A tap's
 * `layerId` is `<id>-casing`. Memoise `lines`: each new array is serialised again.
 */
export function useLinkLines(
  id: string,
  lines: readonly LinkLine[],
  { isTappable = true } = {}
): MapContent {
  const palette = usePalette();
  const shapes = useMemo(
    () => ({
      all: createLineShape(lines),
      weak: createLineShape(lines.filter((line) => line.verdict !== 'closes')),
      closes: createLineShape(
        lines.filter((line) => line.verdict === 'closes')
      ),
    }),
    [lines]
  );
  const layer = { type: 'line', opacity: ['get', 'opacity'] } as const;
  const weakId = `${id}-weak`;
  const closesId = `${id}-closes`;

  return {
    sources: [
      { id, shape: shapes.all },
      { id: weakId, shape: shapes.weak },
      { id: closesId, shape: shapes.closes },
    ],
    layers: [
      {
        ...layer,
        id: `${id}-casing`,
        sourceId: id,
        color: palette.card,
        width: networkLines.casingWidth,
        isTappable,
      },
      {
        ...layer,
        id: weakId,
        sourceId: weakId,
        color: [
          'match',
          ['get', 'verdict'],
          'marginal',
          palette.marginal,
          palette.fails,
        ],
        width: networkLines.width,
        dashPattern: networkLines.dashPattern,
      },
      {
        ...layer,
        id: closesId,
        sourceId: closesId,
        color: palette.closes,
        width: networkLines.width,
      },
    ],
    markers: [],
  };
}

function createLineShape(lines: readonly LinkLine[]) {
  return collectFeatures(
    lines.map(({ id, start, end, verdict, isStale }) =>
      createFeature(buildLinkLine(start, end), {
        id,
        verdict,
        opacity: isStale ? mapOverlays.staleOpacity : 1,
      })
    )
  );
}
