import { useEffect, useEffectEvent } from 'react';

import { usePanels } from '@/features/panels/presentation/panel-store';

import type { SearchPlan } from '../../domain/search-plan';
import type { SearchResult } from '../../domain/search-result';

/** Frames the places and the candidates when the sheet opens and when a result arrives, but never after a tap. */
export function useSearchFraming(
  { places }: SearchPlan,
  result: SearchResult | null
) {
  const sheetHeight = usePanels((state) => state.sheetHeight);
  const showSubject = usePanels((state) => state.showSubject);

  const framePositions = useEffectEvent(() => {
    const positions = [...places, ...(result?.candidates ?? [])].map(
      ({ position }) => position
    );
    const [position] = positions;
    if (!position || sheetHeight === null) return;
    showSubject(
      positions.length === 1
        ? { type: 'point', position }
        : { type: 'pins', positions }
    );
  });
  useEffect(() => framePositions(), [result?.responseCandidates, sheetHeight]);
}
