import * as z from 'zod';

import type { DocumentFormat } from '@/core/storage/stored-document';

import { createWorkspace, type Workspace } from '../domain/project';
import { migrateVersion1, migrateVersion2 } from './migrations';
import { recoverWithFallback } from './parameter-schema';
import { createProjectSchema, createRadiosSchema } from './project-schema';

export const WORKSPACE_FORMAT: DocumentFormat<Workspace> = {
  key: 'projects',
  migrations: [migrateVersion1, migrateVersion2],
  schema: z.object({
    projects: z.array(createProjectSchema(recoverWithFallback)).min(1),
    // An unknown ID opens the first project.
    openProjectId: z.string().catch(''),
    radios: createRadiosSchema(recoverWithFallback),
  }),
  createDefault: createWorkspace,
};
