import * as fc from 'fast-check';

import { buildChartGeometry } from '@/features/link/domain/chart-geometry';
import {
  analyzePath,
  getPathPoint,
} from '@/features/link/domain/path-analysis';

import { computeBulgeM, createProfile } from '../../support/link-fixtures';

const SEED = { seed: 450 };
const FRAME = { left: 50, top: 30, width: 300, height: 200 };
const DISTANCE_M = 100_000;
/** (50 km)² / (2 · 4/3 · 6,371 km) */
const MID_PATH_BULGE_M = 147.15;
const SEA_PROFILE = createProfile({
  elevationsM: Array(101).fill(0),
  distanceM: DISTANCE_M,
  txHeightM: 200,
  rxHeightM: 200,
});

function drawProfile(profile) {
  const analysis = analyzePath(profile, 299.792458);
  const geometry = buildChartGeometry(analysis, FRAME);
  const metersPerPoint =
    (geometry.maxAltitudeM - geometry.minAltitudeM) / FRAME.height;
  return {
    analysis,
    geometry,
    /** The altitude of each vertex of SVG path data, to within 0.05 points. */
    readAltitudesM: (pathData) =>
      [...pathData.matchAll(/[ML]\S+ ([-\d.]+)/g)].map(
        ([, y]) => geometry.maxAltitudeM - (y - FRAME.top) * metersPerPoint
      ),
  };
}

describe('curvature', () => {
  it('lifts a level sea by the bulge', () => {
    const { geometry, readAltitudesM } = drawProfile(SEA_PROFILE);

    expect(readAltitudesM(geometry.terrainLine)[50]).toBeCloseTo(
      MID_PATH_BULGE_M,
      0
    );
  });

  it('is not applied again to terrain that the server has curved', () => {
    const { geometry, readAltitudesM } = drawProfile(
      SEA_PROFILE.map(({ dM }) => ({
        dM,
        terrainM: computeBulgeM(dM, DISTANCE_M),
        losM: 200,
      }))
    );

    expect(readAltitudesM(geometry.terrainLine)[50]).toBeCloseTo(
      MID_PATH_BULGE_M,
      0
    );
  });

  it('leaves the ray straight', () => {
    const { geometry } = drawProfile(SEA_PROFILE);

    expect(geometry.getRayY(DISTANCE_M / 2)).toBeCloseTo(geometry.getY(200), 9);
  });

  it('puts the cursor on the lifted terrain', () => {
    const { geometry, analysis } = drawProfile(SEA_PROFILE);

    expect(geometry.getTerrainY(getPathPoint(analysis, 50))).toBeCloseTo(
      geometry.getY(MID_PATH_BULGE_M),
      1
    );
  });
});

describe('the Fresnel zone', () => {
  const MID_PATH_RADIUS_M = Math.sqrt(DISTANCE_M / 4);

  it('spans one radius on each side of the ray', () => {
    const { geometry, readAltitudesM } = drawProfile(SEA_PROFILE);
    const altitudesM = readAltitudesM(geometry.fresnelArea);

    expect(Math.max(...altitudesM)).toBeCloseTo(200 + MID_PATH_RADIUS_M, 0);
    expect(Math.min(...altitudesM)).toBeCloseTo(200 - MID_PATH_RADIUS_M, 0);
  });

  it('has its limit line 0.6 radii under the ray', () => {
    const { geometry, readAltitudesM } = drawProfile(SEA_PROFILE);

    expect(Math.min(...readAltitudesM(geometry.fresnelLimitLine))).toBeCloseTo(
      200 - 0.6 * MID_PATH_RADIUS_M,
      0
    );
  });
});

describe('decimation', () => {
  function drawPeak(peakIndex) {
    const elevationsM = Array.from({ length: 4001 }, (_, index) =>
      index === peakIndex ? 500 : 0
    );
    const { geometry, readAltitudesM } = drawProfile(
      createProfile({ elevationsM })
    );
    return readAltitudesM(geometry.terrainLine);
  }

  it('draws at most one vertex for each point of width, besides the ends', () => {
    expect(drawPeak(1).length).toBeLessThanOrEqual(FRAME.width + 2);
  });

  it('keeps a one-sample peak at any index', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 4000 }), (peakIndex) => {
        expect(Math.max(...drawPeak(peakIndex))).toBeGreaterThan(499);
      }),
      { ...SEED, examples: [[0], [1], [3999], [4000]] }
    );
  });
});
