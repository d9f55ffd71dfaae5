// The limits of each model, and the text that tells the app's user about them.

import {
  isInRange,
  MODEL_BANDS_MHZ,
  type ModelId,
  type NumberRange,
} from '@ridgelink/protocol';

import { formatDistance, formatHeight, formatNumber } from '../format-quantity';
import { UncomputableError } from '../uncomputable-error';
import type { LossRecorder, RadioPath } from './model';

const MODEL_NAMES: Record<ModelId, string> = {
  basic: 'Basic',
  deygout: 'Deygout',
  itm: 'Longley-Rice',
  p1812: 'P.1812',
  hata: 'Hata',
  cost231: 'COST-231',
  p530: 'P.530',
};

/** A model that is absent has no minimum. */
const MIN_DISTANCES_M: Partial<Record<ModelId, number>> = {
  itm: 1000,
  p1812: 250,
  hata: 1000,
  cost231: 1000,
};

export function getModelName(model: ModelId): string {
  return MODEL_NAMES[model];
}

function describeBand(model: ModelId): string {
  const { min, max } = MODEL_BANDS_MHZ[model];
  return `${MODEL_NAMES[model]} covers ${formatNumber(min)}–${formatNumber(max)} MHz.`;
}

/** @throws {UncomputableError} `freqMHz` is outside the band of `model`. */
export function assertInBand(model: ModelId, freqMHz: number): void {
  if (isInRange(freqMHz, MODEL_BANDS_MHZ[model])) return;
  throw new UncomputableError(
    `${describeBand(model)} Change the frequency or pick another model.`
  );
}

/** For the models that extrapolate outside their band. */
export function createBandCheck(
  model: ModelId,
  freqMHz: number
): (recorder: LossRecorder) => void {
  const isInBand = isInRange(freqMHz, MODEL_BANDS_MHZ[model]);
  const warning = `${describeBand(model)} At this frequency the result is rough.`;
  return (recorder) => {
    if (!isInBand) recorder.addWarning(warning);
  };
}

/** For a single link. The models do not call it, because every sweep contains short paths. */
export function listShortPathWarnings(
  model: ModelId,
  distanceM: number
): string[] {
  const minDistanceM = MIN_DISTANCES_M[model] ?? 0;
  if (distanceM >= minDistanceM) return [];
  return [
    `${MODEL_NAMES[model]} covers paths of ${formatDistance(minDistanceM)} or more. Closer in, the result is rough.`,
  ];
}

/** For the models that raise an antenna below `heightsM.min` and keep the true height of one above `heightsM.max`. */
export function createHeightCheck(
  model: ModelId,
  heightsM: NumberRange
): (path: RadioPath, recorder: LossRecorder) => void {
  const name = MODEL_NAMES[model];
  const lowWarning = `An antenna was raised to ${formatHeight(heightsM.min)} above ground, the lowest that ${name} covers.`;
  const highWarning = `${name} covers antennas up to ${formatHeight(heightsM.max)} above ground. Higher up, the result is rough.`;
  return ({ txHeightM, rxHeightM }, recorder) => {
    if (Math.min(txHeightM, rxHeightM) < heightsM.min) {
      recorder.addWarning(lowWarning);
    }
    if (Math.max(txHeightM, rxHeightM) > heightsM.max) {
      recorder.addWarning(highWarning);
    }
  };
}
