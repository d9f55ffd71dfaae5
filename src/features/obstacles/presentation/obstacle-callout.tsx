import { useEffect, useEffectEvent } from 'react';

import { ActionTile, ActionTileRow } from '@/core/components/action-tile';
import { t } from '@/core/i18n/translate';
import { formatHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { useProject } from '@/features/project/presentation/project-store';

import { useDeleteObstacle } from './use-obstacle-commands';

interface ObstacleCalloutProps {
  readonly obstacleId: string;
  readonly onClose: () => void;
}

/** The sheet of one obstacle. It closes when that obstacle is deleted. */
export function ObstacleCallout({ obstacleId, onClose }: ObstacleCalloutProps) {
  const system = useLengthSystem();
  const { openPanel, showSubject } = usePanels((state) => state);
  const deleteObstacle = useDeleteObstacle();
  const obstacle = useProject(({ project }) =>
    project.obstacles.find(({ id }) => id === obstacleId)
  );

  const followObstacle = useEffectEvent(() =>
    obstacle
      ? showSubject({ type: 'point', position: obstacle.position })
      : onClose()
  );
  useEffect(() => followObstacle(), [obstacle?.id]);
  if (!obstacle) return null;

  return (
    <FittedPanelSheet
      title={t(`obstacleKind.${obstacle.kind}`)}
      subtitle={t('obstacleSize', {
        height: formatHeight(obstacle.heightM, system),
        width: formatHeight(obstacle.widthM, system),
      })}
      onClose={onClose}
    >
      <ActionTileRow>
        <ActionTile
          icon="sliders"
          label={t('editObstacle')}
          onPress={() =>
            openPanel({ type: 'obstacleForm', subject: { obstacleId } })
          }
        />
        <ActionTile
          icon="crosshair"
          label={t('moveObstacle')}
          onPress={() => openPanel({ type: 'placeObstacle', obstacleId })}
        />
        <ActionTile
          isDestructive
          icon="delete"
          label={t('delete')}
          onPress={() => deleteObstacle(obstacleId)}
        />
      </ActionTileRow>
    </FittedPanelSheet>
  );
}
