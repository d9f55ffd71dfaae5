import { formatAntennaHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import {
  setMobile,
  setSiteStation,
} from '@/features/project/domain/project-actions';
import { useProject } from '@/features/project/presentation/project-store';

import type { LinkEnd } from '../domain/path-analysis';
import { getEndLabel } from './link-texts';
import { useOpenLink } from './use-open-link';

export const HEIGHT_CHANGED_KEY = 'antennaHeightChanged';

/** Returns the action that changes the height at one end of the open link, in its own reference, with Undo. */
export function useSetAntennaHeight(): (end: LinkEnd, heightM: number) => void {
  const editProject = useProject((state) => state.editProject);
  const system = useLengthSystem();
  const link = useOpenLink();

  return (end, heightM) => {
    if (!link) return;
    const { site, isMobile, station } = link[end];
    const newStation = { ...station, heightM };
    const setStation = isMobile ? setMobile : setSiteStation;
    editProject(setStation(site.id, newStation), {
      message: {
        key: HEIGHT_CHANGED_KEY,
        values: {
          end: getEndLabel(link[end]),
          height: formatAntennaHeight(newStation, system),
        },
      },
    });
  };
}
