import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ButtonGroup } from '@/core/components/button-group';
import { InlineMessage } from '@/core/components/inline-message';
import { t, translateMessage } from '@/core/i18n/translate';
import { createUndoToast } from '@/core/toasts/toast';
import { showToast, withdrawToast } from '@/core/toasts/toast-host';
import { formatDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { createNumberedName } from '@/features/project/domain/names';
import {
  computeRouteLengthM,
  countFreeRouteSlots,
  createRoute,
  listRouteNames,
  ROUTE_LIMIT_MESSAGE,
} from '@/features/project/domain/route';
import { addRoutes } from '@/features/project/domain/route-actions';
import { useProject } from '@/features/project/presentation/project-store';

import { useRoutes } from './route-store';

const DISCARD_TOAST_CAUSE = 'routeDiscarded';

/** In a full project, the limit takes its place. */
export function DrawRouteButton() {
  const isFull = useProject(({ project }) => countFreeRouteSlots(project) <= 0);
  const openPanel = usePanels((state) => state.openPanel);
  const setDraftPoints = useRoutes((state) => state.setDraftPoints);

  function startDrawing() {
    withdrawToast(DISCARD_TOAST_CAUSE);
    setDraftPoints([]);
    openPanel({ type: 'drawRoute' });
  }

  return isFull ? (
    <InlineMessage
      tone="warning"
      text={translateMessage(ROUTE_LIMIT_MESSAGE)}
    />
  ) : (
    <Button
      appearance="filled"
      icon="add"
      label={t('drawRoute')}
      onPress={startDrawing}
    />
  );
}

/** While it is open, each tap on the map extends the route. */
export function DrawRouteSheet({ onClose }: { readonly onClose: () => void }) {
  const system = useLengthSystem();
  const { project, editProject } = useProject((state) => state);
  const openPanel = usePanels((state) => state.openPanel);
  const { draftPoints, setDraftPoints } = useRoutes((state) => state);
  const hasLine = draftPoints.length > 1;

  function saveRoute() {
    const name = createNumberedName(
      t('routeNamePrefix'),
      listRouteNames(project)
    );
    const route = createRoute(name, [draftPoints]);
    editProject(addRoutes([route]));
    onClose();
    openPanel({ type: 'route', routeId: route.id });
  }

  function discardRoute() {
    onClose();
    if (!hasLine) return;
    showToast(
      createUndoToast(
        { key: 'routeDiscarded' },
        () => openPanel({ type: 'drawRoute' }),
        DISCARD_TOAST_CAUSE
      )
    );
  }

  return (
    <FittedPanelSheet
      title={t('drawRouteTitle')}
      subtitle={t('drawRouteText')}
      onClose={discardRoute}
    >
      <AppText variant="detail" aria-live="polite">
        {hasLine
          ? t('drawRouteProgress', {
              count: draftPoints.length,
              length: formatDistance(
                computeRouteLengthM([draftPoints]),
                system
              ),
            })
          : t(draftPoints.length === 0 ? 'drawRouteFirst' : 'drawRouteNext')}
      </AppText>
      <ButtonGroup>
        <Button
          appearance="neutral"
          icon="undo"
          label={t('drawRouteUndo')}
          isDisabled={draftPoints.length === 0}
          onPress={() => setDraftPoints(draftPoints.slice(0, -1))}
        />
        <Button
          appearance="filled"
          label={t('drawRouteDone')}
          isDisabled={!hasLine}
          onPress={saveRoute}
        />
      </ButtonGroup>
    </FittedPanelSheet>
  );
}
