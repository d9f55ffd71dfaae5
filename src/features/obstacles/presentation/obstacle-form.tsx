import type { GeoPoint } from '@ridgelink/protocol';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/core/components/button';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import {
  bindFields,
  getChoiceProps,
} from '@/features/parameters/presentation/form/bind-fields';
import { FormSheet } from '@/features/parameters/presentation/form/form-sheet';
import { NumberRow } from '@/features/parameters/presentation/form/number-row';
import {
  OBSTACLE_PARAMETERS,
  type ObstacleShape,
  type ProjectObstacle,
} from '@/features/project/domain/obstacle';
import { saveObstacle } from '@/features/project/domain/obstacle-actions';
import { createDefaultValues } from '@/features/project/domain/parameter-declaration';
import { createId } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

import { useDeleteObstacle } from './use-obstacle-commands';

/** The header, three rows, the note and Delete, at the default text size. */
const FORM_HEIGHT = 340;

/** An existing obstacle, or the position of a new one. */
export type ObstacleSubject =
  { readonly obstacleId: string } | { readonly position: GeoPoint };

interface ObstacleFormProps {
  readonly subject: ObstacleSubject;
  readonly onClose: () => void;
}

/** A new obstacle starts with the shape of the last one, since neighbouring trees are alike. */
function findInitialObstacle(
  obstacles: readonly ProjectObstacle[],
  subject: ObstacleSubject
) {
  if ('obstacleId' in subject)
    return obstacles.find(({ id }) => id === subject.obstacleId);
  const shape = obstacles.at(-1) ?? createDefaultValues(OBSTACLE_PARAMETERS);
  return { ...shape, id: createId(), position: subject.position };
}

export function ObstacleForm({ subject, onClose }: ObstacleFormProps) {
  const { project, editProject } = useProject((state) => state);
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const deleteObstacle = useDeleteObstacle();
  const [initialObstacle] = useState(() =>
    findInitialObstacle(project.obstacles, subject)
  );
  const [changes, setChanges] = useState<Partial<ObstacleShape>>({});
  if (!initialObstacle) return null;

  const isNew = 'position' in subject;
  const obstacle = { ...initialObstacle, ...changes };
  const bind = bindFields(
    t('obstacle'),
    OBSTACLE_PARAMETERS,
    obstacle,
    (newChanges) => setChanges((current) => ({ ...current, ...newChanges }))
  );

  return (
    <FormSheet
      title={t(isNew ? 'addObstacle' : 'obstacle')}
      testID="obstacle-form"
      height={FORM_HEIGHT * fontScale + insets.bottom}
      isChanged={JSON.stringify(obstacle) !== JSON.stringify(initialObstacle)}
      onApply={() =>
        editProject(
          saveObstacle(obstacle),
          isNew ? { message: { key: 'obstacleAdded' } } : undefined
        )
      }
      onClose={onClose}
    >
      <Section footer={t('obstacleNote')}>
        <Row label={t('field.kind')}>
          <SegmentedControl
            {...getChoiceProps(bind('kind'))}
            getOptionLabel={(kind) => t(`obstacleKind.${kind}`)}
          />
        </Row>
        <NumberRow {...bind('heightM')} />
        <NumberRow {...bind('widthM')} />
      </Section>
      {!isNew && (
        <Button
          appearance="destructive"
          icon="delete"
          label={t('delete')}
          onPress={() => {
            deleteObstacle(obstacle.id);
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
