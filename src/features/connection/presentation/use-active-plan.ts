import { useMemo } from 'react';

import { createActivePlan, type Plan } from '@/features/project/domain/plan';
import { useProject } from '@/features/project/presentation/project-store';

import { useConnection } from './connection-store';

/** From the transmitter to the mobile station. Null without a transmitter or a server. */
export function useActivePlan(): Plan | null {
  const project = useProject((state) => state.project);
  const server = useConnection((state) => state.server);
  return useMemo(() => createActivePlan(project, server), [project, server]);
}
