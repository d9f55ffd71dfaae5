import {
  computeDistanceM,
  createTalkOutLink,
  listTargetGroups,
  reverseLink,
  type SiteSearchRequest,
  type SiteSearchTarget,
} from '@ridgelink/protocol';

import type { SweepArea } from '../coverage/grid';
import {
  assertRadioComputable,
  isBelowAllGround,
  runSweep,
} from '../coverage/sweep';
import { MAX_LINK_DISTANCE_M } from '../link/path-budget';
import {
  describeMissingTerrainInSweep,
  describeUnusableTarget,
  SEARCH_BELOW_GROUND,
  type UnusableTargetCause,
} from '../messages';
import type { TerrainSnapshot } from '../terrain/cache/layer';
import type { TileId } from '../terrain/tile';
import { UncomputableError } from '../uncomputable-error';
import type { SearchJob } from './search-context';

export interface MarginEstimate {
  /** For each group with a usable target, its margin from a radio in each cell. Minus infinity for no link. */
  readonly marginsDbByGroup: readonly Float32Array[];
  readonly warnings: readonly string[];
}

export function isTargetTooFar(
  target: SiteSearchTarget,
  { center, rangeM }: SweepArea
): boolean {
  return computeDistanceM(center, target) - rangeM > MAX_LINK_DISTANCE_M;
}

/**
 * Path loss is reciprocal, so one sweep from each target gives its margin from every cell of `area`.
 *
 * @throws {UncomputableError} No target can be reached from anywhere.
 */
export async function estimateMargins(
  request: SiteSearchRequest,
  area: SweepArea,
  snapshot: TerrainSnapshot,
  job: SearchJob
): Promise<MarginEstimate> {
  const cellCount = area.grid.rowCount * area.grid.columnCount;
  const marginsDbByGroup: Float32Array[] = [];
  const missingTileIds: TileId[] = [];
  const warnings: string[] = [];

  for (const targetIndices of listTargetGroups(request.targets)) {
    let marginsDb: Float32Array | undefined;
    for (const targetIndex of targetIndices) {
      const target = request.targets[targetIndex]!;
      const result = await sweepFromTarget(
        request,
        target,
        area,
        snapshot,
        job
      );
      if ('cause' in result) {
        warnings.push(describeUnusableTarget(targetIndex, result.cause));
        continue;
      }
      const { sweep, thresholdDbm } = result;
      if (isBelowAllGround(sweep))
        throw new UncomputableError(SEARCH_BELOW_GROUND);
      missingTileIds.push(...sweep.missingTileIds);
      marginsDb ??= new Float32Array(cellCount).fill(-Infinity);
      for (let index = 0; index < cellCount; index++) {
        const marginDb = sweep.rxDbmByCell[index]! - thresholdDbm;
        if (marginDb > marginsDb[index]!) marginsDb[index] = marginDb;
      }
    }
    if (marginsDb) marginsDbByGroup.push(marginsDb);
  }

  if (marginsDbByGroup.length === 0) throw new UncomputableError(warnings[0]!);
  if (missingTileIds.length > 0)
    warnings.push(describeMissingTerrainInSweep(missingTileIds));
  return { marginsDbByGroup, warnings };
}

/** Sweeps with the power of the radio to place. The margin of the weaker direction is `rxDbm − thresholdDbm`. */
async function sweepFromTarget(
  request: SiteSearchRequest,
  target: SiteSearchTarget,
  area: SweepArea,
  snapshot: TerrainSnapshot,
  job: SearchJob
) {
  if (isTargetTooFar(target, area)) return createFailure('too-far');
  const link = createTalkOutLink(request, area.center, target);
  const { powerDbm } = link.transmitter;
  const { sensitivityDbm } = link.receiver;
  const { talkBack } = target;
  if (talkBack) assertRadioComputable(reverseLink(link, talkBack));
  const thresholdDbm = Math.max(
    sensitivityDbm,
    talkBack
      ? talkBack.sensitivityDbm + powerDbm - talkBack.powerDbm
      : -Infinity
  );
  try {
    const reversed = reverseLink(link, { powerDbm, sensitivityDbm });
    return {
      sweep: await runSweep(reversed, area, snapshot, job),
      thresholdDbm,
    };
  } catch (error) {
    const cause = error instanceof UncomputableError && error.failureCause;
    if (cause === 'missing-terrain' || cause === 'below-ground')
      return createFailure(cause);
    throw error;
  }
}

function createFailure(cause: UnusableTargetCause) {
  return { cause };
}
