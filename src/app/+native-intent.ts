import { isFileUrl } from '@/core/services/user-files';

/** A file that another app opens is imported, so the router must not look for a route at its address. */
export function redirectSystemPath({
  path,
  initial,
}: {
  readonly path: string;
  readonly initial: boolean;
}): string | null {
  if (!isFileUrl(path)) return path;
  return initial ? '/' : null;
}
