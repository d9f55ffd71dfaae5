import { METERS_PER_FOOT, METERS_PER_MILE } from '@ridgelink/protocol';

import type { LengthSystem } from '@/core/units/length';

/** Round distances, shortest first. Both systems have equally many. */
type RadiusOptions = Record<LengthSystem, readonly number[]>;

export const AREA_RADII_M: RadiusOptions = {
  imperial: [1, 3, 10, 25, 50].map((miles) => miles * METERS_PER_MILE),
  metric: [2000, 5000, 15_000, 40_000, 80_000],
};

export const HIGH_POINT_RADII_M: RadiusOptions = {
  imperial: [
    300 * METERS_PER_FOOT,
    1000 * METERS_PER_FOOT,
    METERS_PER_MILE,
    3 * METERS_PER_MILE,
  ],
  metric: [100, 300, 1000, 5000],
};
