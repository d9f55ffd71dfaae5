import {
  LIMITS,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
} from '@ridgelink/protocol';

import { formatDistance, formatHeight, formatNumber } from './format-quantity';
import { describeTerrainGap } from './terrain/messages';
import type { TerrainGap } from './terrain/sampling/terrain-gap';
import { formatTileName, type TileId } from './terrain/tile';

// The text of 422 responses and of warnings, which the app shows to its user.

const MAX_LISTED_TILE_COUNT = 64;

export function describeAntennaBelowGround(
  antenna: 'transmitter' | 'receiver',
  groundElevationM: number
): string {
  return `The ${antenna} is below the ground, which is ${formatHeight(groundElevationM)} above sea level there. Raise it, or enter its height above ground.`;
}

export function describeLinkTooShort(minDistanceM: number): string {
  return `The receiver is less than ${formatHeight(minDistanceM)} from the transmitter. Move it farther away.`;
}

export function describeLinkTooLong(
  distanceM: number,
  maxDistanceM: number
): string {
  return `This link is ${formatDistance(distanceM)} long, and the limit is ${formatDistance(maxDistanceM)}. Move the receiver closer.`;
}

export function describePowerTooLow(minPowerDbm: number): string {
  return `The transmit power is too low to compute. Use at least ${formatNumber(minPowerDbm)} dBm.`;
}

export function describeMissingTerrainOnPath(
  tileIds: readonly TileId[],
  gap?: TerrainGap
): string {
  return `Move the transmitter or receiver, or use a server that covers this path. ${describeMissingTiles(tileIds, gap)}`;
}

export function describeMissingTerrainAtTransmitter(
  tileIds: readonly TileId[],
  gap?: TerrainGap
): string {
  return `Move the transmitter, or use a server that covers it. ${describeMissingTiles(tileIds, gap)}`;
}

export function describeMissingTerrainInSweep(
  tileIds: readonly TileId[],
  gap?: TerrainGap
): string {
  return `Part of this area has no terrain data and is left out. ${describeMissingTiles(tileIds, gap)}`;
}

export function describeReceiverBelowAllGround(
  lowestElevationM: number
): string {
  return `The receiver is below the ground everywhere in this area, whose lowest ground is ${formatHeight(lowestElevationM)} above sea level. Raise it, or enter its height above ground.`;
}

export function describeMissingTerrainInSearch(
  tileIds: readonly TileId[]
): string {
  return `Search somewhere else, or use a server that covers this area. ${describeMissingTiles(tileIds)}`;
}

export type UnusableTargetCause =
  'missing-terrain' | 'below-ground' | 'too-far';

const UNUSABLE_TARGET_TEXTS: Record<UnusableTargetCause, string> = {
  'missing-terrain': 'this server has no terrain data there',
  'below-ground': 'its antenna is below the ground',
  'too-far': 'it is too far from the search area',
};

export function describeUnusableTarget(
  targetIndex: number,
  cause: UnusableTargetCause
): string {
  return `Place ${targetIndex + 1} cannot be reached, because ${UNUSABLE_TARGET_TEXTS[cause]}.`;
}

export const SEARCH_BELOW_GROUND =
  'The transmitter is below the ground in this area. Raise it, or enter its height above ground.';

export const TOO_MUCH_TERRAIN_IN_SEARCH =
  'This search covers more terrain than this server has memory for. Search a smaller area, nearer to the places to reach.';

export function describePoleInRange(poleDistanceM: number): string {
  return `Coverage cannot be computed across a pole. ${formatRangeAdvice(poleDistanceM)}`;
}

export function describeTooMuchTerrainInRange(availableRangeM: number): string {
  return `This range covers more terrain than this server has memory for. ${formatRangeAdvice(availableRangeM)}`;
}

export const TOO_MUCH_TERRAIN_ON_PATH =
  'This link crosses more terrain than this server has memory for. Move the receiver closer.';

/** Comes last in a message, because the list can be long and the app may truncate it. */
function describeMissingTiles(
  tileIds: readonly TileId[],
  gap?: TerrainGap
): string {
  const absentIds = tileIds.filter((id) => id !== gap?.tileId);
  const sentences = gap ? [describeTerrainGap(gap)] : [];
  if (absentIds.length > 0)
    sentences.push(
      `This server lacks terrain in ${formatTileList(absentIds)}.`
    );
  return sentences.join(' ');
}

function formatTileList(tileIds: readonly TileId[]): string {
  const names = [...new Set(tileIds)].map(formatTileName);
  const list = names.slice(0, MAX_LISTED_TILE_COUNT).join(', ');
  const unlistedCount = names.length - MAX_LISTED_TILE_COUNT;
  if (unlistedCount > 0) return `tiles ${list} and ${unlistedCount} more`;
  return `${names.length === 1 ? 'tile' : 'tiles'} ${list}`;
}

/** Rounds each unit down separately, so that either figure works when typed in. */
function formatRangeAdvice(availableRangeM: number): string {
  const miles = Math.floor((availableRangeM / METERS_PER_MILE) * 10) / 10;
  const kilometres =
    Math.floor((availableRangeM / METERS_PER_KILOMETER) * 10) / 10;
  return kilometres * METERS_PER_KILOMETER < LIMITS.rangeM.min
    ? 'Move the transmitter: no range works from here.'
    : `Reduce the range to ${miles} mi (${kilometres} km) or less, or move the transmitter.`;
}
