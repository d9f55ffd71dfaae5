import * as z from 'zod';

import { createRangeSchema, LIMITS } from './limits';

/** In order of rising multipath fading. */
export const CLIMATES = [
  'mountain',
  'temperate',
  'warm-coast',
  'humid-coast',
  'desert-coast',
] as const;
export type Climate = (typeof CLIMATES)[number];

/** The two climate inputs of ITU-R P.530-19, section 2.3.1. */
const climateFiguresSchema = z.object({
  /** K, in percent. */
  geoclimaticFactor: createRangeSchema(LIMITS.geoclimaticFactor),
  /** dN75, in N-units. */
  refractivityIncreaseN: createRangeSchema(LIMITS.refractivityIncreaseN),
});
export type ClimateFigures = z.infer<typeof climateFiguresSchema>;

export const climateSchema = z.union([z.enum(CLIMATES), climateFiguresSchema]);

/** Round figures that are typical of each kind of place. A real site can differ in K by a factor of 3. */
export const CLIMATE_FIGURES: Record<Climate, ClimateFigures> = {
  mountain: { geoclimaticFactor: 4e-6, refractivityIncreaseN: 15 },
  temperate: { geoclimaticFactor: 1.5e-5, refractivityIncreaseN: 10 },
  'warm-coast': { geoclimaticFactor: 2e-5, refractivityIncreaseN: 25 },
  'humid-coast': { geoclimaticFactor: 7e-5, refractivityIncreaseN: 35 },
  'desert-coast': { geoclimaticFactor: 3e-4, refractivityIncreaseN: 50 },
};

export const RAIN_REGIONS = [
  'dry',
  'temperate',
  'subtropical',
  'tropical',
  'equatorial',
] as const;
export type RainRegion = (typeof RAIN_REGIONS)[number];

/** Values for `rainRateMmH`: rain zones E, K, M, N and P of ITU-R P.837-1. */
export const RAIN_RATES_MM_H: Record<RainRegion, number> = {
  dry: 22,
  temperate: 42,
  subtropical: 63,
  tropical: 95,
  equatorial: 145,
};

/** The availabilities that a `/link` response gives the required margin for. */
export const AVAILABILITY_TARGETS_PERCENT = [99.9, 99.99, 99.999] as const;

/** P.530's rain method ends here. A higher `percent` is extrapolated, so a client shows "over 99.999 %". */
export const MAX_AVAILABILITY_PERCENT = 99.999;

export const SECONDS_PER_YEAR = 365.25 * 24 * 60 * 60;

/** For an average year. */
export const availabilitySchema = z.object({
  percent: z.number().min(0).max(100),
  multipathOutageS: z.number().min(0),
  rainOutageS: z.number().min(0),
});
export type Availability = z.infer<typeof availabilitySchema>;

/** Margins in clear weather: before the Rain row and the reliability allowance. */
export const fadeMarginSchema = z.object({
  availableDb: z.number(),
  required: z.array(z.object({ percent: z.number(), marginDb: z.number() })),
});
export type FadeMargin = z.infer<typeof fadeMarginSchema>;
