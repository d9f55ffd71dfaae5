import type { RadioPath } from '../model';
import { computeBullingtonNu, findMainEdge } from '../physics/knife-edge';
import { measureObstruction, type Obstruction } from '../physics/obstruction';

interface Horizons {
  readonly obstruction: Obstruction;
  readonly txIndex: number;
  readonly rxIndex: number;
  /** ν of the Bullington edge of an obstructed path, and of the main edge of a clear one (equations 13 to 19). */
  readonly edgeNu: number;
}

/** On a clear path both horizon angles follow the direct ray, and both distances end at the main edge. */
export function findHorizons(
  path: RadioPath,
  earthRadiusM: number,
  wavelengthM: number
): Horizons {
  const obstruction = measureObstruction(path, earthRadiusM);
  if (obstruction.maxHeightM === 0) {
    const { index, nu } = findMainEdge(path, earthRadiusM, wavelengthM);
    return { obstruction, txIndex: index, rxIndex: index, edgeNu: nu };
  }
  const { txSlope, rxSlope } = obstruction;
  return {
    obstruction,
    txIndex: obstruction.txHorizonIndex,
    rxIndex: obstruction.rxHorizonIndex,
    edgeNu: computeBullingtonNu(txSlope, rxSlope, path.distanceM, wavelengthM),
  };
}
