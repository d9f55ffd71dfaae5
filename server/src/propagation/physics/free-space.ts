import { computeWavelengthM } from '@ridgelink/protocol';

import type { LossRecorder, RadioPath } from '../model';
import { computeSlantRangeM } from './path-geometry';

/** `20·log10(4π·r/λ)` (ITU-R P.525). The far-field formula turns into a gain near the antenna, so `r` is at least λ. */
export function computeFreeSpaceLossDb(
  rangeM: number,
  freqMHz: number
): number {
  const wavelengthCount = Math.max(rangeM / computeWavelengthM(freqMHz), 1);
  return 20 * Math.log10(4 * Math.PI * wavelengthCount);
}

/** Records the first row of every model, and returns its loss. */
export function recordFreeSpaceLoss(
  path: RadioPath,
  freqMHz: number,
  recorder: LossRecorder
): number {
  const lossDb = computeFreeSpaceLossDb(computeSlantRangeM(path), freqMHz);
  recorder.addLoss('Free-space loss', lossDb);
  return lossDb;
}
