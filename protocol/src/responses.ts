import type { MultiPolygon, Polygon } from 'geojson';
import * as z from 'zod';

import { availabilitySchema, fadeMarginSchema } from './availability';
import { MAX_GRID_CELL_COUNT } from './limits';

export const PATH_CLASSES = ['los', 'horizon', 'terrain'] as const;
export type PathClass = (typeof PATH_CLASSES)[number];

export interface LossRow {
  readonly name: string;
  /** A negative value is a gain. */
  readonly db: number;
}

export interface ProfileSample {
  readonly dM: number;
  readonly terrainM: number;
  readonly losM: number;
  readonly fresnelM?: number | null;
  /** The height above `terrainM` of the ground cover that the model assumes. */
  readonly clutterM?: number | null;
  /** The height above `terrainM` of the request's tallest obstacle at this sample. */
  readonly obstacleM?: number | null;
}

export interface GridCell {
  readonly lat: number;
  readonly lon: number;
  readonly rxDbm: number;
}

// The large arrays are checked in place by plain loops. A zod schema for each
// element would copy it, and costs ten times as much on an interpreter.

/** Checks types only: a client draws no cell outside the range ring, whatever its coordinates. */
function isGridCellArray(value: unknown): value is GridCell[] {
  if (!Array.isArray(value)) return false;
  const cellCount = value.length;
  for (let index = 0; index < cellCount; index++) {
    const cell = value[index];
    const isValid =
      typeof cell?.lat === 'number' &&
      typeof cell.lon === 'number' &&
      typeof cell.rxDbm === 'number';
    if (!isValid) return false;
  }
  return true;
}

/** At least two samples, whose `dM` starts at or above 0 and increases overall without decreasing. */
function isProfile(value: unknown): value is ProfileSample[] {
  if (!Array.isArray(value) || value.length < 2) return false;
  let previousDistanceM = 0;
  for (const sample of value) {
    const isValid =
      Number.isFinite(sample?.dM) &&
      sample.dM >= previousDistanceM &&
      Number.isFinite(sample.terrainM) &&
      Number.isFinite(sample.losM) &&
      Number.isFinite(sample.fresnelM ?? 0) &&
      Number.isFinite(sample.clutterM ?? 0) &&
      Number.isFinite(sample.obstacleM ?? 0);
    if (!isValid) return false;
    previousDistanceM = sample.dM;
  }
  return previousDistanceM > value[0].dM;
}

function isRingArray(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every(
      (ring) =>
        Array.isArray(ring) &&
        ring.every(
          (position) =>
            Number.isFinite(position?.[0]) && Number.isFinite(position[1])
        )
    )
  );
}

const outlineSchema: z.ZodType<Polygon | MultiPolygon> = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('Polygon'),
      coordinates: z.custom<Polygon['coordinates']>(isRingArray),
    }),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.custom<MultiPolygon['coordinates']>(
        (value) => Array.isArray(value) && value.every(isRingArray)
      ),
    }),
  ]
);

const warningsSchema = z.array(z.string()).nullish();

export const versionResponseSchema = z.object({
  version: z.string(),
  /** Strings, because a newer server may list names that this version does not know. */
  capabilities: z.array(z.string()).nullish(),
});

export const errorResponseSchema = z.object({ message: z.string().min(1) });

/** The fields of a `/link` response that a client cannot derive from its request. */
export const linkResponseSchema = z.object({
  rxDbm: z.number(),
  losses: z.array(z.object({ name: z.string(), db: z.number() })),
  pathClass: z.enum(PATH_CLASSES),
  profile: z.custom<ProfileSample[]>(isProfile),
  /** The chance that the real signal reaches the sensitivity. Absent where no measurements support a figure. */
  successProbability: z.number().min(0).max(1).nullish(),
  availability: availabilitySchema.nullish(),
  /** A sentence for the user, in place of `availability` outside the method's range. */
  availabilityCause: z.string().nullish(),
  fadeMargin: fadeMarginSchema.nullish(),
  warnings: warningsSchema,
});

/** An oversized `gridCells` array fails with the issue code `too_big`. */
export const coverageResponseSchema = z.object({
  id: z.string(),
  rangeRingM: z.number().positive(),
  gridCells: z
    .custom<GridCell[]>(isGridCellArray)
    .check(z.maxLength(MAX_GRID_CELL_COUNT)),
  cellSizeDeg: z
    .object({ lat: z.number().positive(), lon: z.number().positive() })
    .nullish(),
  outline: outlineSchema,
  /** The area in range that has no value because its paths cross missing terrain. */
  missingTerrain: outlineSchema.nullish(),
  warnings: warningsSchema,
});

export type VersionResponse = z.infer<typeof versionResponseSchema>;
export type LinkResponse = z.infer<typeof linkResponseSchema>;
export type CoverageResponse = z.infer<typeof coverageResponseSchema>;
