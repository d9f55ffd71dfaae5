// Compares the values of a file with what is known about the ground at its position.

import {
  computeDestination,
  computeDistanceM,
  METERS_PER_FOOT,
} from '@ridgelink/protocol';

import type { Bounds } from '../bounds';
import { computeMean, computeShare } from '../statistics';
import { createRegionalRangeFinder } from '../world/regional-range';
import { getReliefRangeM, isElevationPlausible } from '../world/relief';
import { listTowns, matchesTown, type Town } from '../world/towns';
import { type FileLayer, getNearestElevationM } from './file-layer';
import { hasElevationAt, type Probe, risesAndFalls } from './probes';

/** No town in GeoNames lies below this share of its region's lowest ground, less the margin. */
const IMPOSSIBLE_FLOOR_RATIO = 0.1;
const MIN_SHARE_BELOW_FLOOR = 0.1;

/** 99.9 % of the towns lie between these multiples of their region's lowest and highest ground, with the margins. */
const FLOOR_RATIO = 0.5;
const FLOOR_MARGIN_M = 15;
const CEILING_RATIO = 1.3;
const CEILING_MARGIN_M = 100;
const MIN_SHARE_OUTSIDE_RANGE = 0.95;

/** 99 % of the towns lie above this share of the relief's nearest cell, less `FLOOR_MARGIN_M`. */
const NEAREST_CELL_RATIO = 0.1;

/** A file up to this size may hold nothing but a summit, a mesa or a canyon floor, which the relief averages out. */
const MAX_LANDFORM_WIDTH_M = 4000;
const MAX_LANDFORM_HEIGHT_M = 2000;

/** A town's position is rounded by about this much, and a surface model may have a roof or a tree there. */
const TOWN_RADIUS_M = 50;
const TOWN_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

export interface GroundFit {
  /** No ground is as low as the values. */
  readonly isImpossible: boolean;
  /** The values differ from the known ground, which alone may be the reference's error. */
  readonly isUnlikely: boolean;
  /** The values are too high as metres, and fit as feet. */
  readonly isInFeet: boolean;
}

export function measureGroundFit(
  file: FileLayer,
  probes: readonly Probe[]
): GroundFit {
  const { bounds } = file.layer;
  const getRangeM = createRegionalRangeFinder(bounds);
  const computeShareBelow = (floorRatio: number) =>
    computeShare(
      probes,
      ({ point, elevationM }) =>
        Math.max(elevationM, 0) <
        getRangeM(point).min * floorRatio - FLOOR_MARGIN_M
    );
  const isImpossible =
    computeShareBelow(IMPOSSIBLE_FLOOR_RATIO) >= MIN_SHARE_BELOW_FLOOR;

  const computeReliefShare = (unitM: number) =>
    computeShare(probes, ({ point, elevationM }) =>
      isElevationPlausible(point, elevationM * unitM)
    );

  // A town's elevation is that of one point, where the relief is an average.
  const towns = listTowns(bounds).filter((town) => hasElevationAt(file, town));
  if (towns.length > 0 && risesAndFalls(probes)) {
    const matchesTowns = (unitM: number) =>
      computeShare(towns, (town) =>
        readValuesAtTown(file, town).some((value) =>
          matchesTown(town, value * unitM)
        )
      ) >= 0.5;
    const isUnlikely = !matchesTowns(1);
    return {
      isImpossible,
      isUnlikely,
      // One wrong town must not condemn a whole tile.
      isInFeet:
        isUnlikely &&
        matchesTowns(METERS_PER_FOOT) &&
        (towns.length > 1 ||
          computeReliefShare(METERS_PER_FOOT) >= computeReliefShare(1)),
    };
  }

  const landformShare = Math.min(
    MAX_LANDFORM_WIDTH_M / measureDiagonalM(bounds),
    1
  );
  const marginM = CEILING_MARGIN_M + landformShare * MAX_LANDFORM_HEIGHT_M;
  const isTooHigh =
    computeShare(
      probes,
      ({ point, elevationM }) =>
        elevationM > getRangeM(point).max * CEILING_RATIO + marginM
    ) >= MIN_SHARE_OUTSIDE_RANGE;
  const isTooLow =
    landformShare < 1 &&
    (computeShareBelow(FLOOR_RATIO) >= MIN_SHARE_OUTSIDE_RANGE ||
      isFarBelowNearestCells(probes));
  return {
    isImpossible,
    isUnlikely: isTooHigh || isTooLow,
    isInFeet: isTooHigh && computeReliefShare(METERS_PER_FOOT) > 0.5,
  };
}

/** NaN for a void. */
function readValuesAtTown(file: FileLayer, town: Town): number[] {
  const ring = TOWN_BEARINGS_DEG.map((bearingDeg) =>
    computeDestination(town, bearingDeg, TOWN_RADIUS_M)
  );
  return [town, ...ring].map((point) => getNearestElevationM(file, point));
}

/** Decides near a coast, where the region's lowest ground is at 0 m. */
function isFarBelowNearestCells(probes: readonly Probe[]): boolean {
  const meanM = computeMean(
    probes.map(({ elevationM }) => Math.max(elevationM, 0))
  );
  const reliefM = computeMean(
    probes.map(({ point }) => getReliefRangeM(point, 0).min)
  );
  return meanM < reliefM * NEAREST_CELL_RATIO - FLOOR_MARGIN_M;
}

function measureDiagonalM({ south, north, west, east }: Bounds): number {
  return computeDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
}
