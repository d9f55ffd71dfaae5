import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { computeWavelengthM } from '@ridgelink/protocol';

import { assertAtLeast, assertAtMost, assertClose } from './assertions';
import { buildPath, computeLoss, createRidges } from './paths';

/** Horizontal polarization over sea water reflects almost perfectly. */
const MIRROR = { polarization: 'H', groundType: 'sea-water' };

/** For antennas at 30 m and 10 m, the reflected ray is one wavelength longer at this distance. */
const NULL_DISTANCE_M = (2 * 30 * 10) / computeWavelengthM(450);

function computeReflectionDb(pathOptions, parameters = MIRROR) {
  return computeLoss('basic', buildPath(pathOptions), parameters).rowsDb[
    'Ground reflection'
  ];
}

function measureLargestStepDb(totalsDb) {
  return Math.max(
    ...totalsDb.slice(1).map((db, index) => Math.abs(db - totalsDb[index]))
  );
}

describe('ground reflection', () => {
  it('is a gain of 6 dB where the rays are in phase', () => {
    assertClose(
      computeReflectionDb({ distanceM: 2 * NULL_DISTANCE_M }),
      -6,
      0.1
    );
  });

  it('is capped at 10 dB in a null', () => {
    assertClose(computeReflectionDb({ distanceM: NULL_DISTANCE_M }), 10, 1e-9);
  });

  it('follows the plane-earth law beyond the last lobe', () => {
    const distanceM = 2000;
    const path = buildPath({ distanceM, txHeightM: 10, rxHeightM: 2 });
    const planeEarthDb = 20 * Math.log10(distanceM ** 2 / (10 * 2));
    assertClose(computeLoss('basic', path, MIRROR).totalDb, planeEarthDb, 1.5);
  });

  it('vanishes over rough ground', () => {
    const reflectionDb = computeReflectionDb({
      distanceM: NULL_DISTANCE_M,
      txHeightM: 100,
      rxHeightM: 100,
      getElevationM: (distanceM) => 10 * Math.sin(distanceM / 30),
    });
    assertClose(reflectionDb, 0, 0.01);
  });

  it('vanishes on an obstructed path', () => {
    const reflectionDb = computeReflectionDb({
      distanceM: NULL_DISTANCE_M,
      getElevationM: createRidges({ atM: 450, heightM: 25, halfWidthM: 50 }),
    });
    assert.equal(reflectionDb, 0);
  });

  it('fades without a step as a ridge rises through the ray', () => {
    const totalsDb = Array.from({ length: 300 }, (_, index) => {
      const path = buildPath({
        distanceM: 1800,
        getElevationM: createRidges({
          atM: 900,
          heightM: index / 10,
          halfWidthM: 90,
        }),
      });
      return computeLoss('basic', path, MIRROR).totalDb;
    });
    assertAtMost(measureLargestStepDb(totalsDb), 0.5);
  });

  it('turns into a gain without a step as a mast rises above the sea', () => {
    const totalsDb = Array.from({ length: 400 }, (_, index) => {
      const path = buildPath({
        distanceM: 300,
        txHeightM: 20 + index / 10,
        rxHeightM: 1,
      });
      return computeLoss('basic', path, {
        freqMHz: 150,
        groundType: 'sea-water',
      }).totalDb;
    });
    assertAtMost(measureLargestStepDb(totalsDb), 0.5);
  });

  it('is weaker for vertical polarization near the Brewster angle', () => {
    // tan ψ = 1/√15 over average ground.
    const brewster = { distanceM: 40 * Math.sqrt(15) };
    assertClose(computeReflectionDb(brewster, { polarization: 'V' }), 0, 0.1);
    assertAtLeast(
      Math.abs(computeReflectionDb(brewster, { polarization: 'H' })),
      1
    );
  });
});
