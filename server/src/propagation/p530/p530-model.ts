import {
  computeWavelengthM,
  EFFECTIVE_EARTH_RADIUS_M,
  LOSS_NAMES,
  METERS_PER_KILOMETER,
} from '@ridgelink/protocol';

import { formatDistance } from '../../format-quantity';
import type { PropagationModel, RadioParameters, RadioPath } from '../model';
import { recordFreeSpaceLoss } from '../physics/free-space';
import { createGasLoss } from '../physics/gas';
import { GROUND_CONSTANTS } from '../physics/ground';
import { findMainEdge } from '../physics/knife-edge';
import { computeSlantRangeM, raiseAntennas } from '../physics/path-geometry';
import {
  buildSmoothPath,
  computeDiffractionSurface,
  fitSmoothSurface,
} from '../physics/smooth-surface';
import {
  computeImpedanceMagnitude,
  computeSphericalEarthLossDb,
  SPHERICAL_EARTH_HEIGHTS_M,
} from '../physics/spherical-earth';
import { createBandCheck, createHeightCheck } from '../validity';
import { computeAverageTerrainLossDb } from './diffraction';
import { computeRainLossDb } from './rain';
import { createRainCoefficients } from './rain-coefficients';

/** P.838 starts here. Rain loss is negligible below it. */
const MIN_RAIN_FREQ_MHZ = 1000;
const MAX_RAIN_DISTANCE_M = 60_000;

const OBSTRUCTION_WARNING =
  'P.530 is for line-of-sight links. Where the path is blocked, Longley-Rice or Deygout is a better guide.';
const RAIN_DISTANCE_WARNING = `P.530 covers rain on paths up to ${formatDistance(MAX_RAIN_DISTANCE_M)}. Farther out, the rain loss is rough.`;

export const createP530Model: PropagationModel = (parameters) => {
  const { freqMHz, polarization } = parameters;
  const wavelengthM = computeWavelengthM(freqMHz);
  const wave = { freqMHz, polarization, ground: GROUND_CONSTANTS.average };
  const groundShares = [
    { impedanceMagnitude: computeImpedanceMagnitude(wave), fraction: 1 },
  ];
  const recordGasLoss = createGasLoss(freqMHz);
  const computePathRainDb = createRainLoss(parameters);
  const checkBand = createBandCheck('p530', freqMHz);
  const checkHeights = createHeightCheck('p530', SPHERICAL_EARTH_HEIGHTS_M);

  return (path, recorder) => {
    const raised = raiseAntennas(path, SPHERICAL_EARTH_HEIGHTS_M.min);
    const smooth = buildSmoothPath(
      raised,
      computeDiffractionSurface(raised, fitSmoothSurface(raised)),
      EFFECTIVE_EARTH_RADIUS_M
    );
    const { nu } = findMainEdge(raised, EFFECTIVE_EARTH_RADIUS_M, wavelengthM);
    const diffractionDb = Math.max(
      computeAverageTerrainLossDb(nu),
      computeSphericalEarthLossDb(smooth, freqMHz, groundShares)
    );
    const rainDb = computePathRainDb(path);

    recordFreeSpaceLoss(path, freqMHz, recorder);
    recorder.addLoss('Diffraction', diffractionDb);
    recordGasLoss(path, recorder);
    recorder.addLoss(LOSS_NAMES.rain, rainDb);

    checkBand(recorder);
    checkHeights(path, recorder);
    if (nu > 0) recorder.addWarning(OBSTRUCTION_WARNING);
    if (rainDb > 0 && path.distanceM > MAX_RAIN_DISTANCE_M) {
      recorder.addWarning(RAIN_DISTANCE_WARNING);
    }
  };
};

function createRainLoss({
  freqMHz,
  polarization,
  rainRateMmH,
}: RadioParameters): (path: RadioPath) => number {
  if (rainRateMmH === 0 || freqMHz < MIN_RAIN_FREQ_MHZ) return () => 0;
  const freqGHz = freqMHz / 1000;
  const computeCoefficients = createRainCoefficients(
    freqGHz,
    polarization === 'V' ? 90 : 0
  );
  return (path) => {
    const slantRangeM = computeSlantRangeM(path);
    const elevationRad = Math.acos(path.distanceM / slantRangeM);
    return computeRainLossDb(
      { freqGHz, rainRateMmH, distanceKm: slantRangeM / METERS_PER_KILOMETER },
      computeCoefficients(elevationRad)
    );
  };
}
