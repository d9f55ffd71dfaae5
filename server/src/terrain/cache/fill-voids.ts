import { VOID_SAMPLE } from './layer';

/** The widest void that is interpolated. A wider one could hide a whole ridge. */
const MAX_VOID_WIDTH_M = 2000;

export interface GridLayout {
  readonly columnCount: number;
  readonly cellWidthM: number;
  readonly cellHeightM: number;
}

/** A run of void cells along a row or column, between two valid cells. */
interface VoidRun {
  /** The index of the valid cell before the run. */
  readonly startIndex: number;
  readonly indexStep: number;
  readonly voidCount: number;
  readonly widthM: number;
}

/** Interpolates each void cell linearly along its row or column, whichever crosses the void sooner. */
export function fillSmallVoids(samples: Int16Array, layout: GridLayout): void {
  fillRuns(samples, findSmallVoidRuns(samples, layout));
  // Where two narrow voids cross, or one meets the layer's edge, the first pass leaves a small remainder.
  fillRuns(samples, findSmallVoidRuns(samples, layout));
}

function fillRuns(samples: Int16Array, runs: VoidRun[]): void {
  // Narrower runs are written later, so they prevail.
  runs.sort((a, b) => b.widthM - a.widthM);
  for (const { startIndex, indexStep, voidCount } of runs) {
    const start = samples[startIndex]!;
    const end = samples[startIndex + (voidCount + 1) * indexStep]!;
    for (let step = 1; step <= voidCount; step++) {
      samples[startIndex + step * indexStep] = Math.round(
        start + ((end - start) * step) / (voidCount + 1)
      );
    }
  }
}

function findSmallVoidRuns(
  samples: Int16Array,
  { columnCount, cellWidthM, cellHeightM }: GridLayout
): VoidRun[] {
  const runs: VoidRun[] = [];
  function addRunIfSmall(
    endIndex: number,
    indexStep: number,
    voidCount: number,
    cellSizeM: number
  ) {
    const widthM = voidCount * cellSizeM;
    if (widthM > MAX_VOID_WIDTH_M) return;
    const startIndex = endIndex - (voidCount + 1) * indexStep;
    runs.push({ startIndex, indexStep, voidCount, widthM });
  }

  const voidCountsAbove = new Int32Array(columnCount);
  for (let row = 0, index = 0; index < samples.length; row++) {
    let voidCountLeft = 0;
    for (let column = 0; column < columnCount; column++, index++) {
      const voidCountAbove = voidCountsAbove[column]!;
      if (samples[index] === VOID_SAMPLE) {
        voidCountLeft++;
        voidCountsAbove[column] = voidCountAbove + 1;
        continue;
      }
      // A run that reaches the layer's edge has no valid cell before it.
      if (voidCountLeft > 0 && voidCountLeft < column) {
        addRunIfSmall(index, 1, voidCountLeft, cellWidthM);
      }
      if (voidCountAbove > 0 && voidCountAbove < row) {
        addRunIfSmall(index, columnCount, voidCountAbove, cellHeightM);
      }
      voidCountLeft = 0;
      voidCountsAbove[column] = 0;
    }
  }
  return runs;
}
