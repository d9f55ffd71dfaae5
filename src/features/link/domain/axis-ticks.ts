import { floorToRoundStep } from '@/core/units/round-step';

/** The largest ratio between neighbouring round steps (2 to 5). */
const MAX_STEP_RATIO = 2.5;

/** At most `maxIntervalCount + 1` round values within `min..max`. */
export function listAxisTicks(
  min: number,
  max: number,
  maxIntervalCount: number
): number[] {
  const minStep = (max - min) / maxIntervalCount;
  const nearStep = floorToRoundStep(minStep * 2);
  const step =
    nearStep >= minStep ? nearStep : floorToRoundStep(minStep * MAX_STEP_RATIO);
  const firstMultiple = Math.ceil(min / step);
  return Array.from(
    { length: Math.floor(max / step) - firstMultiple + 1 },
    (_, index) => (firstMultiple + index) * step
  );
}
