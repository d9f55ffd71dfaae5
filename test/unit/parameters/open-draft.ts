import { DEFAULT_SETTINGS } from '@/features/app-settings/domain/app-settings';
import { createDraft } from '@/features/parameters/domain/draft';
import {
  findActiveSite,
  getActiveSetup,
} from '@/features/project/domain/project';
import { getSiteParameters } from '@/features/project/domain/project-actions';

import { createTestProject } from '../../support/project-fixtures';

export function openDraft({
  system = 'imperial',
  separator = '.',
  ...changes
} = {}) {
  const project = createTestProject(changes);
  return createDraft(
    {
      transmitterPosition: findActiveSite(project)?.position ?? null,
      parameters: getSiteParameters(project, getActiveSetup(project)),
    },
    { ...DEFAULT_SETTINGS, lengthSystem: system },
    separator
  );
}
