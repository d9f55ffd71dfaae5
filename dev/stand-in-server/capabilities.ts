import type { Capability } from '@ridgelink/protocol';

import type { StandInBehaviour } from './behaviour';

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
}: StandInBehaviour): Capability[] {
  return capabilities.filter((name) => !omittedCapabilities.includes(name));
}

/** Without a capability, the stand-in ignores its fields, as a server that predates it does. */
export function hasCapability(
  behaviour: StandInBehaviour,
  capability: Capability
): boolean {
  return listCapabilities(behaviour).includes(capability);
}
