import { computeWavelengthM, type LossRow } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { computeSlantRangeM } from './path-geometry';

/** `20·log10(4π·r/λ)` (ITU-R P.525). The far-field formula turns into a gain near the antenna, so `r` is at least λ. */
export function computeFreeSpaceLossDb(
  rangeM: number,
  freqMHz: number
): number {
  const wavelengthCount = Math.max(rangeM / computeWavelengthM(freqMHz), 1);
  return 20 * Math.log10(4 * Math.PI * wavelengthCount);
}

/** The first row of every model. */
export function computeFreeSpaceRow(path: RadioPath, freqMHz: number): LossRow {
  return {
    name: 'Free-space loss',
    db: computeFreeSpaceLossDb(computeSlantRangeM(path), freqMHz),
  };
}
