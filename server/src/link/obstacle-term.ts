import {
  computeWavelengthM,
  type CoverageRequest,
  type CrossingFinder,
  findObstacleHeightM,
  LOSS_NAMES,
  type ObstacleCrossing,
} from '@ridgelink/protocol';

import { formatHeight } from '../format-quantity';
import {
  computeObstacleLossDb,
  type ObstaclePoint,
} from '../propagation/physics/obstacle-diffraction';
import type { PreparedProfile } from '../propagation/profile/prepared-profile';
import { RevisionTracker } from '../propagation/profile/revision-tracker';
import type { LinkPath, LossTerm } from './loss-term';

/**
 * The loss of the obstacles that a path crosses, each at its exact position, so that the sample spacing does not
 * matter. A path that crosses none gets no row. Undefined if the request has no obstacles.
 */
export function createObstacleTerm(
  { transmitter, obstacles }: CoverageRequest,
  findCrossings: CrossingFinder
): LossTerm | undefined {
  if (!obstacles?.length) return undefined;
  const wavelengthM = computeWavelengthM(transmitter.freqMHz);

  const txObstacleM = findObstacleHeightM(findCrossings(0, 0), 0);
  const txWarning =
    txObstacleM > 0
      ? describeAntennaInObstacle('transmitter', txObstacleM)
      : '';
  const revisionTracker = new RevisionTracker();
  let points: readonly ObstaclePoint[] = [];

  return (path, recorder) => {
    const { profile, bearingDeg } = path;
    if (revisionTracker.detectChange(profile)) {
      points = listObstaclePoints(
        profile,
        findCrossings(bearingDeg, getLengthM(profile))
      );
    }
    if (points.length === 0 || points[0]!.distanceM > path.distanceM) return;
    recorder.addLoss(
      LOSS_NAMES.obstacles,
      computeObstacleLossDb(path, points, wavelengthM)
    );
    if (path.txHeightM < txObstacleM) recorder.addWarning(txWarning);
  };
}

/** For a single link. In a sweep, every obstacle would cause this warning. */
export function listRxObstacleWarnings(
  path: LinkPath,
  findCrossings: CrossingFinder
): string[] {
  const { bearingDeg, distanceM } = path;
  const crossings = findCrossings(bearingDeg, distanceM);
  const obstacleM = findObstacleHeightM(crossings, distanceM);
  return path.rxHeightM < obstacleM
    ? [describeAntennaInObstacle('receiver', obstacleM)]
    : [];
}

function describeAntennaInObstacle(
  antenna: 'transmitter' | 'receiver',
  obstacleM: number
): string {
  return `The ${antenna} is inside an obstacle, below its top of ${formatHeight(obstacleM)} above ground. Raise it or move it.`;
}

/** The edges of each crossing and the samples between them, in ascending distance. */
function listObstaclePoints(
  profile: PreparedProfile,
  crossings: readonly ObstacleCrossing[]
): ObstaclePoint[] {
  const { spacingM } = profile;
  const heightMByDistanceM = new Map<number, number>();
  for (const crossing of crossings) {
    const startM = Math.max(crossing.startM, 0);
    const endM = Math.min(crossing.endM, getLengthM(profile));
    const distancesM = [startM, endM];
    for (
      let index = Math.ceil(startM / spacingM);
      index * spacingM < endM;
      index++
    ) {
      distancesM.push(index * spacingM);
    }
    for (const distanceM of distancesM) {
      heightMByDistanceM.set(
        distanceM,
        Math.max(crossing.heightM, heightMByDistanceM.get(distanceM) ?? 0)
      );
    }
  }
  return Array.from(heightMByDistanceM, ([distanceM, heightM]) => ({
    distanceM,
    groundM: interpolateGroundM(profile, distanceM),
    heightM,
  })).sort((first, second) => first.distanceM - second.distanceM);
}

function getLengthM({ distancesM, elevationsM }: PreparedProfile): number {
  return distancesM[elevationsM.length - 1]!;
}

function interpolateGroundM(
  { elevationsM, spacingM }: PreparedProfile,
  distanceM: number
): number {
  const position = distanceM / spacingM;
  const index = Math.min(Math.floor(position), elevationsM.length - 2);
  return (
    elevationsM[index]! +
    (elevationsM[index + 1]! - elevationsM[index]!) * (position - index)
  );
}
