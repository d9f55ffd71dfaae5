import {
  computeWavelengthM,
  EFFECTIVE_EARTH_RADIUS_M,
  METRES_PER_KILOMETRE,
} from '@ridgelink/protocol';

import { formatDistance } from '../../format-quantity';
import type { PropagationModel, RadioParameters, RadioPath } from '../model';
import { computeFreeSpaceRow } from '../physics/free-space';
import { createGasRow } from '../physics/gas';
import { GROUND_CONSTANTS } from '../physics/ground';
import { findMainEdge } from '../physics/knife-edge';
import { computeSlantRangeM, raiseAntennas } from '../physics/path-geometry';
import { buildSampledPath } from '../physics/sampled-path';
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
import { createHeightCheck, listBandWarnings } from '../validity';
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
  const grounds = [
    { impedanceMagnitude: computeImpedanceMagnitude(wave), fraction: 1 },
  ];
  const computeGasRow = createGasRow(freqMHz);
  const computePathRainDb = createRainLoss(parameters);
  const bandWarnings = listBandWarnings('p530', freqMHz);
  const listHeightWarnings = createHeightCheck(
    'p530',
    SPHERICAL_EARTH_HEIGHTS_M
  );

  return (path) => {
    const sampled = buildSampledPath(
      raiseAntennas(path, SPHERICAL_EARTH_HEIGHTS_M.min)
    );
    const smooth = buildSmoothPath(
      sampled,
      computeDiffractionSurface(sampled, fitSmoothSurface(sampled)),
      EFFECTIVE_EARTH_RADIUS_M
    );
    const { nu } = findMainEdge(sampled, EFFECTIVE_EARTH_RADIUS_M, wavelengthM);
    const diffractionDb = Math.max(
      computeAverageTerrainLossDb(nu),
      computeSphericalEarthLossDb(smooth, freqMHz, grounds)
    );
    const rainDb = computePathRainDb(path);

    const warnings = [...bandWarnings, ...listHeightWarnings(path)];
    if (nu > 0) warnings.push(OBSTRUCTION_WARNING);
    if (rainDb > 0 && path.profile.distanceM > MAX_RAIN_DISTANCE_M) {
      warnings.push(RAIN_DISTANCE_WARNING);
    }
    return {
      losses: [
        computeFreeSpaceRow(path, freqMHz),
        { name: 'Diffraction', db: diffractionDb },
        computeGasRow(path),
        { name: 'Rain', db: rainDb },
      ],
      warnings,
    };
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
    const elevationRad = Math.acos(path.profile.distanceM / slantRangeM);
    return computeRainLossDb(
      { freqGHz, rainRateMmH, distanceKm: slantRangeM / METRES_PER_KILOMETRE },
      computeCoefficients(elevationRad)
    );
  };
}
