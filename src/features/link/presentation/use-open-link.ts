import { useMemo } from 'react';

import { useConnection } from '@/features/connection/presentation/connection-store';
import { useProject } from '@/features/project/presentation/project-store';

import { isSameInput } from '../domain/link-result';
import {
  createLinkInput,
  type ResolvedLink,
  resolveLink,
} from '../domain/link-selection';
import { useLink } from './link-store';

/** The open link's ends with their current values, or null. */
export function useOpenLink(): ResolvedLink | null {
  const project = useProject((state) => state.project);
  const selection = useLink((state) => state.selection);
  return useMemo(() => resolveLink(project, selection), [project, selection]);
}

export function useIsLinkStale(): boolean {
  const project = useProject((state) => state.project);
  const server = useConnection((state) => state.server);
  const result = useLink((state) => state.result);
  const link = useOpenLink();
  return (
    result !== null &&
    !isSameInput(result, createLinkInput(project, link, server))
  );
}
