import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parseGeoKeys, resolveProjection } from '../../src/terrain/formats/crs';

describe("a geographic CRS on Web Mercator's sphere", () => {
  it('is taken as longitude and latitude', () => {
    // The keys that GDAL writes for EPSG:4055.
    const crs = parseGeoKeys({
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4055,
      GeogCitationGeoKey: 'Popular Visualisation CRS',
    });
    assert.equal(resolveProjection(crs, [5.5, 44.5]), undefined);
  });
});
