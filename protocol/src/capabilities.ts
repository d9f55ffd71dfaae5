/** The optional features that a server may list in its `/version` response. */
export const CAPABILITIES = [
  'surroundings',
  'reliability',
  'raster',
  'links',
  'site-search',
  'antenna',
  'obstacles',
  'availability',
] as const;

export type Capability = (typeof CAPABILITIES)[number];
