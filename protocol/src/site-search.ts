import * as z from 'zod';

import { createRangeSchema, LIMITS } from './limits';
import { createLimitedArraySchema, receiverSiteSchema } from './links';
import { rasterSchema } from './raster';
import { coverageRequestSchema } from './requests';
import { coverageResponseSchema } from './responses';

export const MAX_SITE_SEARCH_TARGET_COUNT = 50;

/** `talk-out` runs from the candidate to a target, and `talk-back` from the target to the candidate. */
export const LINK_DIRECTIONS = ['talk-out', 'talk-back'] as const;
export type LinkDirection = (typeof LINK_DIRECTIONS)[number];

const targetSchema = receiverSiteSchema.extend({
  /** Targets that share a group count as one, by their best member. */
  group: z.union([z.string(), z.number()]).nullish(),
  /** If present, the target's margin is that of its weaker direction. */
  talkBack: z
    .object({
      /** The target's power. `cableLossDb` is not subtracted from it. */
      powerDbm: createRangeSchema(LIMITS.powerDbm),
      /** The sensitivity of the radio to place. */
      sensitivityDbm: createRangeSchema(LIMITS.sensitivityDbm),
    })
    .nullish(),
});

/** `transmitter` is the radio and mast to place, and its `lat`, `lon` and `rangeM` are the disc to search. */
export const siteSearchRequestSchema = coverageRequestSchema.extend({
  targets: createLimitedArraySchema(targetSchema, MAX_SITE_SEARCH_TARGET_COUNT),
  /** Without targets: the radius around a candidate in which its area is counted. Defaults to `rangeM`. */
  coverageRangeM: createRangeSchema(LIMITS.rangeM).nullish(),
});

const marginsSchema = z.array(z.number().nullable());

const candidateSchema = z.object({
  lat: createRangeSchema(LIMITS.lat),
  lon: createRangeSchema(LIMITS.lon),
  groundElevationM: z.number(),
  /** The worst among the targets reached. If none is reached, the best of all. Null without targets. */
  marginDb: z.number().nullable(),
  /** The talk-out margin of each target. Null where `/link` has no result. */
  marginsDb: marginsSchema,
  /** The talk-back margin of each target. Null for one without `talkBack`. */
  talkBackMarginsDb: marginsSchema.nullish(),
  /** The target and the direction that set `marginDb`. */
  limit: z
    .object({ targetIndex: z.int().min(0), direction: z.enum(LINK_DIRECTIONS) })
    .nullish(),
  /** The targets that are not reached, and of whose group no other member is. */
  unreachedTargetIndices: z.array(z.int().min(0)).nullish(),
  /** Only without targets. */
  coveredAreaM2: z.number().nullish(),
});

export const siteSearchResponseSchema = z.object({
  /** Best first. */
  candidates: z.array(candidateSchema),
  /**
   * `rxDbm − receiver.sensitivityDbm` is the worst margin over all targets from a radio in that cell.
   * Without targets, it is the first candidate's coverage.
   */
  raster: rasterSchema,
  /** The area of `raster` whose margin is at least 0. */
  outline: coverageResponseSchema.shape.outline.nullish(),
  warnings: coverageResponseSchema.shape.warnings,
});

export type SiteSearchTarget = z.infer<typeof targetSchema>;
export type SiteSearchRequest = z.infer<typeof siteSearchRequestSchema>;
export type SiteCandidate = z.infer<typeof candidateSchema>;
export type SiteSearchResponse = z.infer<typeof siteSearchResponseSchema>;
