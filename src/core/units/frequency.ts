import { formatTrimmed } from './format-number';
import type { Quantity } from './quantity';

export const MHZ_PER_GHZ = 1000;

export function describeFrequency(freqMHz: number): Quantity {
  return freqMHz >= MHZ_PER_GHZ
    ? { figure: formatTrimmed(freqMHz / MHZ_PER_GHZ, 7), unit: 'GHz' }
    : { figure: formatTrimmed(freqMHz, 5), unit: 'MHz' };
}
