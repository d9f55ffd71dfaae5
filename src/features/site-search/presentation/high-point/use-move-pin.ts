import type { GeoPoint } from '@ridgelink/protocol';

import type { Message } from '@/core/i18n/translate';
import { createUndoToast } from '@/core/toasts/toast';
import { showToast } from '@/core/toasts/toast-host';
import { useCoverageApi } from '@/features/coverage/presentation/coverage-store';
import { useLinkApi } from '@/features/link/presentation/link-store';
import { moveSiteUphill } from '@/features/project/domain/site-actions';
import { useProject } from '@/features/project/presentation/project-store';

import type { HighPointPin } from './use-high-point-pin';

/** Returns the action that moves a site or the receiver to ground `gainM` higher, and shows `message` with Undo. */
export function useMovePin() {
  const editProject = useProject((state) => state.editProject);
  const coverage = useCoverageApi();
  const link = useLinkApi();

  /** Unlike `placeReceiver`, it keeps the direction shown. */
  function moveReceiver(position: GeoPoint) {
    const state = link.getState();
    if (state.selection?.type !== 'tap') return;
    state.restoreLink({
      ...state,
      selection: { ...state.selection, position },
    });
  }

  return (
    pin: HighPointPin,
    position: GeoPoint,
    gainM: number,
    message: Message
  ) => {
    if (pin.siteId !== null) {
      const onUndo = coverage.getState().removeStaleResult(pin.siteId);
      return editProject(moveSiteUphill(pin.siteId, position, gainM), {
        message,
        onUndo,
      });
    }
    moveReceiver(position);
    showToast(createUndoToast(message, () => moveReceiver(pin.position)));
  };
}
