import {
  type GeoPoint,
  METERS_PER_FOOT,
  OBSTACLE_LIMITS,
} from '@ridgelink/protocol';

import {
  declareChoice,
  declareNumber,
  type ValuesOf,
} from './parameter-declaration';

/** Every request carries all of a project's obstacles. */
export const MAX_PROJECT_OBSTACLE_COUNT = 100;

const { radiusM, heightM } = OBSTACLE_LIMITS;

export const OBSTACLE_PARAMETERS = {
  kind: declareChoice(['building', 'trees'], 'trees'),
  heightM: declareNumber('height', heightM, 50 * METERS_PER_FOOT),
  /** The diameter of the circular footprint. */
  widthM: declareNumber(
    'width',
    { min: 2 * radiusM.min, max: 2 * radiusM.max },
    100 * METERS_PER_FOOT
  ),
};

export type ObstacleShape = ValuesOf<typeof OBSTACLE_PARAMETERS>;

/** A building or a stand of trees. */
export interface ProjectObstacle extends ObstacleShape {
  readonly id: string;
  readonly position: GeoPoint;
}
