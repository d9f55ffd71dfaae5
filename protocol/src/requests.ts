import * as z from 'zod';

import { antennaSchema } from './antenna';
import { climateSchema } from './availability';
import { createRangeSchema, LIMITS } from './limits';
import {
  AREA_TYPES,
  CLUTTER_TYPES,
  GROUND_TYPES,
  MODEL_IDS,
  POLARIZATIONS,
} from './models';
import { MAX_OBSTACLE_COUNT, OBSTACLE_LIMITS } from './obstacles';
import { SURROUNDINGS } from './surroundings';

export const HEIGHT_REFERENCES = ['AGL', 'AMSL'] as const;
export type HeightReference = (typeof HEIGHT_REFERENCES)[number];

export const obstacleSchema = z.object({
  lat: createRangeSchema(LIMITS.lat),
  lon: createRangeSchema(LIMITS.lon),
  radiusM: createRangeSchema(OBSTACLE_LIMITS.radiusM),
  heightM: createRangeSchema(OBSTACLE_LIMITS.heightM),
});

export const coverageRequestSchema = z.object({
  transmitter: z.object({
    lat: createRangeSchema(LIMITS.lat),
    lon: createRangeSchema(LIMITS.lon),
    heightM: createRangeSchema(LIMITS.heightM),
    heightRef: z.enum(HEIGHT_REFERENCES),
    freqMHz: createRangeSchema(LIMITS.freqMHz),
    powerDbm: createRangeSchema(LIMITS.powerDbm),
    txGainDbi: createRangeSchema(LIMITS.gainDbi),
    rangeM: createRangeSchema(LIMITS.rangeM),
    antenna: antennaSchema.nullish(),
    surroundings: z.enum(SURROUNDINGS).nullish(),
  }),
  receiver: z.object({
    altitudeM: createRangeSchema(LIMITS.heightM),
    altitudeRef: z.enum(HEIGHT_REFERENCES),
    rxGainDbi: createRangeSchema(LIMITS.gainDbi),
    sensitivityDbm: createRangeSchema(LIMITS.sensitivityDbm),
    antenna: antennaSchema.nullish(),
    surroundings: z.enum(SURROUNDINGS).nullish(),
  }),
  model: z.object({
    model: z.enum(MODEL_IDS),
    polarization: z.enum(POLARIZATIONS).nullish(),
    groundType: z.enum(GROUND_TYPES).nullish(),
    clutter: z.enum(CLUTTER_TYPES).nullish(),
    areaType: z.enum(AREA_TYPES).nullish(),
    rainRateMmH: createRangeSchema(LIMITS.rainRateMmH).nullish(),
    /** Asks a `p530` link for its availability. */
    climate: climateSchema.nullish(),
  }),
  reliabilityPercent: createRangeSchema(LIMITS.reliabilityPercent).nullish(),
  obstacles: z.array(obstacleSchema).max(MAX_OBSTACLE_COUNT).nullish(),
});

export const linkRequestSchema = coverageRequestSchema.extend({
  rxLat: createRangeSchema(LIMITS.lat),
  rxLon: createRangeSchema(LIMITS.lon),
});

export type CoverageRequest = z.infer<typeof coverageRequestSchema>;
export type LinkRequest = z.infer<typeof linkRequestSchema>;
