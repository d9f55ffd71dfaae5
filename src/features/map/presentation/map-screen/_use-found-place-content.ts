import { useMemo, useState } from 'react';

import { type PinDefinition, usePinContent } from '@/core/map/use-pin-content';
import type { MapContent } from '@/core/services/map-content';
import { usePalette } from '@/core/theme/use-theme';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { useProject } from '@/features/project/presentation/project-store';

/** A flag on the search result that the camera last moved to, until the project is next edited. */
export function useFoundPlaceContent(): MapContent {
  const color = usePalette().cursorPin;
  const subject = usePanels((state) => state.cameraSubject);
  const project = useProject((state) => state.project);
  const [search, setSearch] = useState({ subject, project });
  if (search.subject !== subject) setSearch({ subject, project });
  const isCurrent = search.project === project;

  const pins = useMemo((): PinDefinition[] => {
    if (!isCurrent || subject?.type !== 'place' || !subject.name) return [];
    const { position, name } = subject;
    return [{ id: name, position, name, color, icon: 'flag' }];
  }, [isCurrent, subject, color]);
  return usePinContent('found-place', pins, { isTappable: false });
}
