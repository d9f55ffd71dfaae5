import type { GeoPoint } from '@ridgelink/protocol';

import type { LayerPlan } from '../catalog/tile-plan';
import { findNearestCell, type TerrainLayer, VOID_SAMPLE } from './layer';

/** A layer while its tile is being decoded, when its samples may still change. */
export interface FileLayer {
  readonly plan: LayerPlan;
  readonly layer: TerrainLayer;
  readonly samples: Int16Array;
  /** Replaces `layer.hasVoids`, which describes the samples as they were read. */
  hasVoids: boolean;
}

/** The elevation of the cell nearest to `point`, or NaN. */
export function getNearestElevationM(
  { layer, samples }: FileLayer,
  point: GeoPoint
): number {
  const index = findNearestCell(layer, point);
  const sample = index === undefined ? VOID_SAMPLE : samples[index]!;
  return sample === VOID_SAMPLE ? NaN : layer.offsetM + layer.scaleM * sample;
}
