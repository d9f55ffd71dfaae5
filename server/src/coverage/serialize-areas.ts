import { computeMarginDb } from '@ridgelink/protocol';

import type { ComputedArea, SweepArea } from './grid';
import type { JsonBytes } from './join-json';
import { traceOutline } from './outline';

export interface OutlineTask extends ComputedArea {
  readonly sensitivityDbm: number;
}

export interface MissingTerrainTask {
  readonly area: SweepArea;
  readonly missingCellIndices: readonly number[];
}

/** The JSON of `outline`: the area where `rxDbm ≥ sensitivityDbm`. */
export function serializeOutline({
  area,
  rxDbmByCell,
  sensitivityDbm,
}: OutlineTask): JsonBytes {
  return Buffer.from(
    JSON.stringify(
      traceOutline(area, (cellIndex) =>
        computeMarginDb(rxDbmByCell[cellIndex]!, sensitivityDbm)
      )
    )
  );
}

/** The JSON of `missingTerrain`. */
export function serializeMissingTerrain({
  area,
  missingCellIndices,
}: MissingTerrainTask): JsonBytes {
  const isMissing = new Uint8Array(area.grid.rowCount * area.grid.columnCount);
  for (const cellIndex of missingCellIndices) isMissing[cellIndex] = 1;
  return Buffer.from(
    JSON.stringify(
      traceOutline(area, (cellIndex) => (isMissing[cellIndex] ? Infinity : NaN))
    )
  );
}
