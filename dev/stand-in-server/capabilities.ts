import type { Capability } from '@ridgelink/protocol';

import type { StandInBehavior } from './behavior';

/** The capabilities that the stand-in has canned responses for. */
const IMPLEMENTED_CAPABILITIES: readonly Capability[] = [
  'surroundings',
  'reliability',
  'antenna',
  'obstacles',
  'availability',
  'raster',
  'links',
  'site-search',
];

export function listCapabilities({
  capabilities = IMPLEMENTED_CAPABILITIES,
  omittedCapabilities = [],
}: StandInBehavior): Capability[] {
  return capabilities.filter((name) => !omittedCapabilities.includes(name));
}

/** Without a capability, the stand-in ignores its fields, as a server that predates it does. */
export function hasCapability(
  behavior: StandInBehavior,
  capability: Capability
): boolean {
  return listCapabilities(behavior).includes(capability);
}
