import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';
import { usePanels } from '@/features/panels/presentation/panel-store';

import { useStartAddingObstacle } from './use-obstacle-commands';

interface PlaceObstacleSheetProps {
  readonly isNew: boolean;
  readonly onClose: () => void;
}

/** While it is open, a tap on the map places an obstacle. */
export function PlaceObstacleSheet({
  isNew,
  onClose,
}: PlaceObstacleSheetProps) {
  return (
    <FittedPanelSheet
      title={t(isNew ? 'addObstacle' : 'moveObstacleTitle')}
      subtitle={t(isNew ? 'addObstacleText' : 'moveObstacleText')}
      onClose={onClose}
    >
      <Button appearance="neutral" label={t('cancel')} onPress={onClose} />
    </FittedPanelSheet>
  );
}

export function AddObstacleButton() {
  const { openPanel, closeAllPanels } = usePanels((state) => state);
  const startAdding = useStartAddingObstacle();

  function openPlacement() {
    // The project sheet would move the camera away from the new obstacle on its return.
    closeAllPanels();
    openPanel({ type: 'placeObstacle' });
  }

  return (
    <Button
      appearance="neutral"
      icon="obstacle"
      label={t('addObstacle')}
      onPress={() => startAdding(openPlacement)}
    />
  );
}
