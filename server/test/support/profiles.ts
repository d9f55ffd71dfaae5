import assert from 'node:assert/strict';

import { encodeGeoTiff } from '../../fixtures/geotiff';
import { encodeHgt } from '../../fixtures/hgt';
import { formatTileName } from '../../src/terrain/tile';

export const VOID = -32768;
export const WEST_POINT = { lat: 37.5, lon: -105.9 };
export const EAST_POINT = { lat: 37.5, lon: -105.1 };
export const PLATEAU_TILE = encodeHgt('N37W106', () => 2000);

/** A 1 arc-second crop around 37.5, −105.5, unless overridden. */
export function encodeCrop(getValue, overrides = {}) {
  return encodeGeoTiff({
    columnCount: 101,
    rowCount: 101,
    originX: -105.5 - 50 / 3600,
    originY: 37.5 + 50 / 3600,
    cellWidth: 1 / 3600,
    cellHeight: 1 / 3600,
    rasterType: 'point',
    getValue,
    ...overrides,
  });
}

export function assertLevel(profile, elevationM) {
  assert.deepEqual(new Set(profile.elevationsM), new Set([elevationM]));
}

export function assertMissing(profile, tileNames) {
  assert.equal(profile.kind, 'missing-terrain');
  assert.deepEqual(
    [...new Set(profile.tileIds)].map(formatTileName),
    tileNames
  );
}
