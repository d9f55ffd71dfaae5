import type { GeoPoint } from '@ridgelink/protocol';

import { useCoverageScene } from '@/features/coverage/presentation/coverage-scene';

import { type CellReading, readCells } from '../domain/read-cells';

/** Returns the function that reads the heat map as it is drawn. */
export function useReadCells(): (position: GeoPoint) => CellReading[] {
  const { sweeps, detailState } = useCoverageScene();
  return (position) => readCells(sweeps, detailState.gridsByResult, position);
}
