import {
  computeMarginDb,
  getClutterHeightM,
  type LinkRequest,
  LOSS_NAMES,
  type LossRow,
  type ProfileSample,
  type Surroundings,
} from '@ridgelink/protocol';

import type { StandInBehavior } from './behavior';
import { hasCapability } from './capabilities';

const SURROUNDINGS_LOSS_DB: Record<Surroundings, number> = {
  open: 0,
  mixed: 6,
  dense: 9,
};
const CLUTTER_DB_PER_METER = 1;
const OBSTACLE_LOSS_DB = 12;
const PATTERN_LOSS_DB = 3;
const ALLOWANCE_DB_PER_PERCENT = 0.4;
const LOGISTIC_SCALE_DB = 7;

/** The rows that the request's optional fields ask for. They are part of the canned `rxDbm`, and do not change it. */
export function createExtensionRows(
  request: LinkRequest,
  behavior: StandInBehavior
): LossRow[] {
  const { transmitter, receiver, reliabilityPercent } = request;
  const rows: LossRow[] = [
    {
      name: LOSS_NAMES.clutter,
      db: getClutterHeightM(request.model) * CLUTTER_DB_PER_METER,
    },
  ];
  if (hasCapability(behavior, 'surroundings')) {
    rows.push({
      name: LOSS_NAMES.surroundings,
      db:
        SURROUNDINGS_LOSS_DB[transmitter.surroundings ?? 'open'] +
        SURROUNDINGS_LOSS_DB[receiver.surroundings ?? 'open'],
    });
  }
  if (hasCapability(behavior, 'antenna')) {
    const antennas = [transmitter.antenna, receiver.antenna].filter(Boolean);
    rows.push({
      name: LOSS_NAMES.antennaPattern,
      db: antennas.length * PATTERN_LOSS_DB,
    });
  }
  if (hasCapability(behavior, 'reliability')) {
    rows.push({
      name: LOSS_NAMES.reliability,
      db: ((reliabilityPercent ?? 50) - 50) * ALLOWANCE_DB_PER_PERCENT,
    });
  }
  return rows.filter(({ db }) => db > 0);
}

export function isBlockedByObstacle({
  terrainM,
  obstacleM,
  losM,
}: ProfileSample): boolean {
  return Boolean(obstacleM) && terrainM + (obstacleM ?? 0) > losM;
}

/** One row if `profile` holds an obstacle. Like the other rows, it does not change the canned `rxDbm`. */
export function createObstacleRows(
  profile: readonly ProfileSample[]
): LossRow[] {
  if (!profile.some(({ obstacleM }) => obstacleM)) return [];
  const db = profile.some(isBlockedByObstacle) ? OBSTACLE_LOSS_DB : 0;
  return [{ name: LOSS_NAMES.obstacles, db }];
}

/** Rises with the margin, unless `behavior.successProbability` fixes it. */
export function createSuccessProbability(
  { transmitter, receiver }: LinkRequest,
  rxDbm: number,
  behavior: StandInBehavior
): number | null | undefined {
  const isRequested = Boolean(
    transmitter.surroundings ?? receiver.surroundings
  );
  if (!isRequested || !hasCapability(behavior, 'surroundings')) {
    return undefined;
  }
  if (behavior.successProbability !== undefined) {
    return behavior.successProbability;
  }
  const marginDb = computeMarginDb(rxDbm, receiver.sensitivityDbm);
  return 1 / (1 + Math.exp(-marginDb / LOGISTIC_SCALE_DB));
}
