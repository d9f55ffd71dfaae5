import { useMemo } from 'react';

import { useConnection } from '@/features/connection/presentation/connection-store';
import { useProject } from '@/features/project/presentation/project-store';

import { isSameInput, type LinkResult } from '../domain/link-result';
import {
  createLinkInput,
  type ResolvedLink,
  resolveLink,
  reverseLink,
} from '../domain/link-selection';
import { useLink } from './link-store';

/** The open link's ends with their current values, or null. */
export function useOpenLink(): ResolvedLink | null {
  const project = useProject((state) => state.project);
  const selection = useLink((state) => state.selection);
  return useMemo(() => resolveLink(project, selection), [project, selection]);
}

function useIsCurrent(
  result: LinkResult | null,
  link: ResolvedLink | null
): boolean {
  const project = useProject((state) => state.project);
  const server = useConnection((state) => state.server);
  return (
    result !== null &&
    isSameInput(result, createLinkInput(project, link, server))
  );
}

export function useIsLinkStale(): boolean {
  const result = useLink((state) => state.result);
  const isCurrent = useIsCurrent(result, useOpenLink());
  return result !== null && !isCurrent;
}

/** The budget of the opposite direction, if there is a current one. */
export function useTalkBackResult(): LinkResult | null {
  const result = useLink((state) => state.talkBack.result);
  const link = useOpenLink();
  return useIsCurrent(result, link && reverseLink(link)) ? result : null;
}
