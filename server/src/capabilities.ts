import type { Capability } from '@ridgelink/protocol';

/** What `GET /version` lists. */
export const SERVER_CAPABILITIES: readonly Capability[] = [
  'surroundings',
  'reliability',
  'raster',
  'links',
  'site-search',
  'antenna',
  'obstacles',
  'availability',
];
