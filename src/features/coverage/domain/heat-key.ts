import type { AppSettings } from '@/features/app-settings/domain/app-settings';

import type { MarginRaster, Sweep } from './combine-sweeps';
import { type CoverageAreas, MAX_OVERLAP_COUNT } from './coverage-areas';
import type { CoverageView } from './coverage-view';
import {
  classifyLevels,
  createHeatScale,
  type HeatScale,
  MARGIN_SCALE,
  STRETCHED_MARGIN_SCALE,
  VERDICT_SCALE,
} from './heat-scale';
import type { LabelRaster } from './label-raster';

/** What the bands of the heat map mean. */
export type HeatKey =
  | {
      readonly type: 'margin' | 'absolute' | 'verdict';
      readonly scale: HeatScale;
    }
  /** The band is the colour index of the strongest sweep. */
  | { readonly type: 'strongest'; readonly colorIndices: readonly number[] }
  /** The band is the number of sweeps, less one. */
  | { readonly type: 'overlap' };

interface HeatKeyInputs extends Pick<AppSettings, 'heatMode' | 'heatPalette'> {
  readonly view: CoverageView;
  readonly sweeps: readonly Sweep[];
  readonly areas: CoverageAreas;
  /** One for each sweep. */
  readonly colorIndices: readonly number[];
}

export function createHeatKey({
  view,
  heatMode,
  heatPalette,
  sweeps,
  areas,
  colorIndices,
}: HeatKeyInputs): HeatKey {
  if (view === 'strongest') return { type: view, colorIndices };
  if (view === 'overlap') return { type: view };
  if (heatMode === 'absolute') {
    const sensitivityDbm = Math.min(
      0,
      ...sweeps.map((sweep) => sweep.sensitivityDbm)
    );
    return { type: heatMode, scale: createHeatScale(heatMode, sensitivityDbm) };
  }
  if (heatPalette === 'verdict')
    return { type: heatPalette, scale: VERDICT_SCALE };
  const isMostlyStrong = areas.strongM2 > areas.coveredM2 / 2;
  return {
    type: heatMode,
    scale: isMostlyStrong ? STRETCHED_MARGIN_SCALE : MARGIN_SCALE,
  };
}

/** `raster` is a combination of `sweeps`. */
export function classifyRaster(
  raster: MarginRaster,
  sweeps: readonly Sweep[],
  key: HeatKey
): LabelRaster {
  return { ...raster, labels: computeLabels(raster, sweeps, key) };
}

function computeLabels(
  raster: MarginRaster,
  sweeps: readonly Sweep[],
  key: HeatKey
): Uint8Array {
  const { marginDb, sweepIndices, sweepCounts } = raster;
  switch (key.type) {
    case 'margin':
    case 'verdict':
      return classifyLevels(marginDb, key.scale);
    case 'absolute':
      return classifyLevels(computePowersDbm(raster, sweeps), key.scale);
    case 'strongest':
      return sweepCounts.map((count, index) =>
        count ? key.colorIndices[sweepIndices[index]!]! + 1 : 0
      );
    case 'overlap':
      return sweepCounts.map((count) =>
        count < MAX_OVERLAP_COUNT ? count : MAX_OVERLAP_COUNT
      );
  }
}

/** The power that the sweep with the best margin delivers. */
function computePowersDbm(
  { marginDb, sweepIndices }: MarginRaster,
  sweeps: readonly Sweep[]
): Float64Array {
  const sensitivitiesDbm = sweeps.map((sweep) => sweep.sensitivityDbm);
  const powersDbm = marginDb.slice();
  for (let index = 0, count = powersDbm.length; index < count; index++)
    powersDbm[index]! += sensitivitiesDbm[sweepIndices[index]!]!;
  return powersDbm;
}
