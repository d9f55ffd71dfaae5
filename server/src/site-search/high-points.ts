import {
  computeDiscBounds,
  computeDistanceM,
  type GeoPoint,
  METERS_PER_DEGREE,
} from '@ridgelink/protocol';

import type { Disc } from '../coverage/grid';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import { TerrainSampler } from '../terrain/sampling/terrain-sampler';
import {
  ARC_SECOND_DEG,
  createLattice,
  createPosition,
  forEachNode,
  getTerrainStepDeg,
} from './lattice';

/** A scan for a high point has at least this many rows, so that it resolves fine files and the disc's rim. */
const MIN_HIGH_POINT_ROW_COUNT = 600;

/** A second scan around the best node has steps this many times smaller. */
const RESCAN_SUBDIVISION = 32;

/** Differences below this are interpolation error. */
const ELEVATION_TOLERANCE_M = 0.001;

const BLOCKS_PER_SIDE = 22;
const MAX_SUMMIT_ROW_COUNT = 1600;

export interface DiscTask {
  readonly disc: Disc;
  readonly snapshot: TerrainSnapshot;
}

interface GroundPoint extends GeoPoint {
  readonly elevationM: number;
}

/** The highest point of `disc`, and of equally high ones the nearest to its centre, which must have terrain. */
export function findHighPoint({ disc, snapshot }: DiscTask): GeoPoint {
  const terrain = new TerrainSampler(snapshot);
  const { center } = disc;
  const rowCount = computeDiameterDeg(disc) / ARC_SECOND_DEG;
  const stepDeg =
    ARC_SECOND_DEG / Math.ceil(MIN_HIGH_POINT_ROW_COUNT / rowCount);
  const start = {
    ...center,
    elevationM: terrain.samplePoint(center).elevationM,
  };

  const node = findHighestNode(terrain, disc, disc, stepDeg, start);
  if (node === start) return center;
  const { lat, lon } = rescanAround(
    terrain,
    disc,
    node,
    stepDeg,
    stepDeg / RESCAN_SUBDIVISION
  );
  return createPosition(lat, lon);
}

/** The highest terrain sample in each block of a coarse grid over `disc`. A block without terrain has none. */
export function listBlockSummits({ disc, snapshot }: DiscTask): GeoPoint[] {
  const terrain = new TerrainSampler(snapshot);
  const terrainStepDeg = getTerrainStepDeg(snapshot);
  const stride = Math.ceil(
    computeDiameterDeg(disc) / terrainStepDeg / MAX_SUMMIT_ROW_COUNT
  );
  const stepDeg = stride * terrainStepDeg;
  const { south, north, west, east } = computeDiscBounds(
    disc.center,
    disc.rangeM
  );
  const rowsPerDegree = BLOCKS_PER_SIDE / (north - south);
  const columnsPerDegree = BLOCKS_PER_SIDE / (east - west);

  const summitByBlock = new Map<number, GroundPoint>();
  forEachNode(
    terrain,
    disc,
    createLattice(disc, stepDeg),
    (lat, lon, elevationM) => {
      const blockIndex =
        Math.floor((lat - south) * rowsPerDegree) * BLOCKS_PER_SIDE +
        Math.floor((lon - west) * columnsPerDegree);
      if (
        elevationM > (summitByBlock.get(blockIndex)?.elevationM ?? -Infinity)
      ) {
        summitByBlock.set(blockIndex, { lat, lon, elevationM });
      }
    }
  );
  return [...summitByBlock.values()]
    .map((node) =>
      stride > 1
        ? rescanAround(terrain, disc, node, stepDeg, terrainStepDeg)
        : node
    )
    .map(({ lat, lon }) => createPosition(lat, lon));
}

function computeDiameterDeg({ rangeM }: Disc): number {
  return (2 * rangeM) / METERS_PER_DEGREE;
}

/** Looks between `node` and its neighbours, which are `nodeStepDeg` away. */
function rescanAround(
  terrain: TerrainSampler,
  disc: Disc,
  node: GroundPoint,
  nodeStepDeg: number,
  rescanStepDeg: number
): GroundPoint {
  const vicinity = {
    center: node,
    rangeM: 1.5 * nodeStepDeg * METERS_PER_DEGREE,
  };
  return findHighestNode(terrain, vicinity, disc, rescanStepDeg, node);
}

/** The best of `start` and the nodes that are in both discs. Ties go to the one nearest the centre of `limit`. */
function findHighestNode(
  terrain: TerrainSampler,
  scanned: Disc,
  limit: Disc,
  stepDeg: number,
  start: GroundPoint
): GroundPoint {
  let best = start;
  let bestDistanceM = computeDistanceM(limit.center, start);
  forEachNode(
    terrain,
    scanned,
    createLattice(scanned, stepDeg),
    (lat, lon, elevationM) => {
      const gainM = elevationM - best.elevationM;
      if (gainM < -ELEVATION_TOLERANCE_M) return;
      const distanceM = computeDistanceM(limit.center, { lat, lon });
      if (distanceM > limit.rangeM) return;
      if (gainM > ELEVATION_TOLERANCE_M || distanceM < bestDistanceM) {
        // A tie keeps the greater elevation, so that a run of ties cannot lead downhill.
        best = { lat, lon, elevationM: Math.max(elevationM, best.elevationM) };
        bestDistanceM = distanceM;
      }
    }
  );
  return best;
}
