// Each search that uses the hull, the block bounds or bisection, against a scan of every sample.

import { describe, it } from 'node:test';

import {
  computeEarthBulgeM,
  computeFresnelRadiusM,
  computeWavelengthM,
  EFFECTIVE_EARTH_RADIUS_M,
} from '@ridgelink/protocol';

import {
  computeFlatMainEdgeNu,
  createFlatGroundRay,
} from '../../src/propagation/physics/flat-ground';
import {
  computeKnifeEdgeLossDb,
  findMainEdge,
} from '../../src/propagation/physics/knife-edge';
import { measureObstruction } from '../../src/propagation/physics/obstruction';
import { SideEdgeFinder } from '../../src/propagation/physics/side-edge-finder';
import { computeSeparation } from '../../src/propagation/physics/valley-separation';
import { assertForAllPaths } from './arbitraries';
import { assertClose } from './assertions';
import { buildSampledPath } from './paths';

const WAVELENGTH_M = computeWavelengthM(450);

/** The samples strictly between two points, each given as `[index, altitudeM]`. */
function listEdges(
  { distancesM, elevationsM },
  [startIndex, startAltitudeM],
  [endIndex, endAltitudeM]
) {
  return Array.from({ length: endIndex - startIndex - 1 }, (_, offset) => {
    const index = startIndex + 1 + offset;
    const fromStartM = distancesM[index] - distancesM[startIndex];
    const fromEndM = distancesM[endIndex] - distancesM[index];
    const rayM =
      (startAltitudeM * fromEndM + endAltitudeM * fromStartM) /
      (fromStartM + fromEndM);
    const heightM =
      elevationsM[index] + computeEarthBulgeM(fromStartM, fromEndM) - rayM;
    const nu =
      (Math.SQRT2 * heightM) /
      computeFresnelRadiusM(WAVELENGTH_M, fromStartM, fromEndM);
    return {
      index,
      nu,
      startSlope: heightM / fromStartM,
      endSlope: heightM / fromEndM,
    };
  });
}

function listPathEdges({ profile, rxIndex, txAltitudeM, rxAltitudeM }) {
  return listEdges(profile, [0, txAltitudeM], [rxIndex, rxAltitudeM]);
}

function assertMaximum(actual, values) {
  const expected = Math.max(...values);
  assertClose(actual, expected, 1e-6 * Math.max(Math.abs(expected), 1));
}

describe('a scan of every sample agrees with', () => {
  it('the horizons on the hull', () => {
    assertForAllPaths('deygout', (path) => {
      const { txSlope, rxSlope } = measureObstruction(
        path,
        EFFECTIVE_EARTH_RADIUS_M
      );
      const edges = listPathEdges(path);

      assertMaximum(txSlope, [0, ...edges.map(({ startSlope }) => startSlope)]);
      assertMaximum(rxSlope, [0, ...edges.map(({ endSlope }) => endSlope)]);
    });
  });

  it('the main edge', () => {
    assertForAllPaths('deygout', (path) => {
      assertMaximum(
        findMainEdge(path, EFFECTIVE_EARTH_RADIUS_M, WAVELENGTH_M).nu,
        listPathEdges(path).map(({ nu }) => nu)
      );
    });
  });

  it('the main edge of flat ground', () => {
    assertForAllPaths('deygout', (path) => {
      const { profile, txHeightM, rxHeightM } = path;
      const flatPath = buildSampledPath({
        elevationsM: profile.elevationsM.map(() => 0),
        spacingM: profile.spacingM,
        txHeightM,
        rxHeightM,
      });
      const ray = createFlatGroundRay(
        path,
        txHeightM,
        rxHeightM,
        EFFECTIVE_EARTH_RADIUS_M
      );
      assertMaximum(
        computeFlatMainEdgeNu(ray, WAVELENGTH_M),
        listPathEdges(flatPath).map(({ nu }) => nu)
      );
    });
  });

  for (const antenna of ['tx', 'rx']) {
    it(`the side edge toward ${antenna}`, () => {
      const finder = new SideEdgeFinder(antenna, WAVELENGTH_M);
      assertForAllPaths('deygout', (path) => {
        const { profile } = path;
        const mainIndex = findMainEdge(
          path,
          EFFECTIVE_EARTH_RADIUS_M,
          WAVELENGTH_M
        ).index;
        const top = [mainIndex, profile.elevationsM[mainIndex]];
        const edges =
          antenna === 'tx'
            ? listEdges(profile, [0, path.txAltitudeM], top)
            : listEdges(profile, top, [path.rxIndex, path.rxAltitudeM]);
        const lossesDb = edges.map(
          ({ index, nu }) =>
            computeSeparation(profile, mainIndex, index, WAVELENGTH_M) *
            computeKnifeEdgeLossDb(nu)
        );
        assertMaximum(finder.findLossDb(path, mainIndex), [0, ...lossesDb]);
      });
    });
  }
});
