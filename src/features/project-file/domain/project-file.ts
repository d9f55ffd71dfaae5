import type { Project, Workspace } from '@/features/project/domain/project';

import type { SavedResults } from './saved-results';

/** The content of a project file: one project, or a backup of all. It holds no settings. */
export interface ProjectFile extends Workspace {
  /** An ISO 8601 time. */
  readonly savedAt: string;
  /** Those of the open project. */
  readonly results: SavedResults | null;
}

export function createSingleProjectFile(
  project: Project,
  results: SavedResults | null,
  savedAt: string
): ProjectFile {
  return {
    savedAt,
    projects: [project],
    openProjectId: project.id,
    radios: [],
    results,
  };
}

export function createBackupFile(
  { projects, openProjectId, radios }: Workspace,
  savedAt: string
): ProjectFile {
  return { savedAt, projects, openProjectId, radios, results: null };
}
