import * as z from 'zod';

import { createRangeSchema, LIMITS } from './limits';

export const HIGH_POINT_RADIUS_RANGE_M = { min: 1, max: 20_000 } as const;

const positionSchema = z.object({
  lat: createRangeSchema(LIMITS.lat),
  lon: createRangeSchema(LIMITS.lon),
});

export const highPointRequestSchema = positionSchema.extend({
  radiusM: createRangeSchema(HIGH_POINT_RADIUS_RANGE_M),
});

export const highPointResponseSchema = positionSchema.extend({
  groundElevationM: z.number(),
  /** The ground at the request's own position, from which a client derives the height gained. */
  startElevationM: z.number().nullish(),
});

export type HighPointRequest = z.infer<typeof highPointRequestSchema>;
export type HighPointResponse = z.infer<typeof highPointResponseSchema>;
