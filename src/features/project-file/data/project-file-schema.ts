import { coverageResponseSchema, rasterSchema } from '@ridgelink/protocol';
import * as z from 'zod';

import type { Recovery } from '@/features/project/data/parameter-schema';
import {
  createProjectSchema,
  createRadiosSchema,
} from '@/features/project/data/project-schema';

import type { ProjectFile } from '../domain/project-file';

const rejectInvalidValue: Recovery = (schema) => schema;

const timeSchema = z.iso.datetime();
const siteIndexSchema = z.int().min(0);
const textsSchema = z.array(z.string());

const resultsSchema = z.object({
  sweeps: z.array(
    z.object({
      siteIndex: siteIndexSchema,
      savedAt: timeSchema,
      capabilities: textsSchema,
      rangeRingM: coverageResponseSchema.shape.rangeRingM,
      warnings: textsSchema,
      missingTerrain: coverageResponseSchema.shape.outline.nullable(),
      raster: rasterSchema,
    })
  ),
  links: z
    .object({
      savedAt: timeSchema,
      capabilities: textsSchema,
      budgets: z.array(
        z.object({
          transmitterIndex: siteIndexSchema,
          receiverIndex: siteIndexSchema,
          marginDb: z.number().nullable(),
          messages: textsSchema,
        })
      ),
    })
    .nullable(),
});

/** The fields of the current version, after `format` and `version`. Unlike storage, it repairs nothing. */
export const projectFileSchema: z.ZodType<ProjectFile> = z.object({
  savedAt: timeSchema,
  projects: z.array(createProjectSchema(rejectInvalidValue)).min(1),
  openProjectId: z.string(),
  radios: createRadiosSchema(rejectInvalidValue),
  results: resultsSchema.nullable(),
});
