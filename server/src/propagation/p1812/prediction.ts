import { computeWavelengthM, EARTH_RADIUS_M } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { computeFreeSpaceLossDb } from '../physics/free-space';
import { GROUND_CONSTANTS } from '../physics/ground';
import { computeNormalDeviate } from '../physics/normal-deviate';
import { computeSlantRangeM, replaceProfile } from '../physics/path-geometry';
import { computeImpedanceMagnitude } from '../physics/spherical-earth';
import {
  combineMechanismsDb,
  interpolateLinearly,
  type MechanismLosses,
} from './combination';
import {
  computeDeltaBullingtonDb,
  type DiffractionPath,
} from './delta-bullington';
import { computeDuctingLossDb } from './ducting';
import type { P1812Path, P1812Settings } from './p1812-path';
import { analyzeProfile, type ProfileAnalysis } from './profile-analysis';
import { analyzeRadioClimate, type RadioClimate } from './radio-climate';

/** Equation 8 rounds the free-space loss at 1 km and 1 GHz to 92.4 dB. */
const FREE_SPACE_ROUNDING_DB = 92.4 - computeFreeSpaceLossDb(1000, 1000);

/** The effective earth radius exceeded for β0 % of the time (equation 7b). */
const BETA0_EARTH_RADIUS_M = 3 * EARTH_RADIUS_M;

/** The land of section 4.3.3. */
const LAND = { relativePermittivity: 22, conductivitySPerM: 0.003 };

interface P1812Prediction {
  /** Lb (equation 69). */
  readonly basicLossDb: number;
  /** Ldp, the diffraction loss relative to free space (equation 41). */
  readonly excessDiffractionDb: number;
  readonly mechanisms: MechanismLosses;
  readonly profile: ProfileAnalysis;
  readonly climate: RadioClimate;
}

/** Recommendation ITU-R P.1812-8, for outdoor reception. */
export function createP1812Predictor(
  settings: P1812Settings
): (path: P1812Path) => P1812Prediction {
  const { freqMHz, timePercent } = settings;
  const wavelengthM = computeWavelengthM(freqMHz);
  // Equations 6 and 7a.
  const earthRadiusM = (EARTH_RADIUS_M * 157) / (157 - settings.deltaNPerKm);
  const buildDiffractionPath = createDiffractionPathBuilder(settings);
  const troposcatterBaseDb = computeTroposcatterBaseDb(settings);
  const locationDb =
    -computeNormalDeviate(settings.locationPercent) * settings.locationSigmaDb;

  return (path) => {
    const profile = analyzeProfile(path.terrain, earthRadiusM, wavelengthM);
    const climate = analyzeRadioClimate(path);
    const { beta0Percent, seaFraction, isRxAtSea } = climate;
    const beta0Weight = computeBeta0Weight(timePercent, beta0Percent);

    const diffractionPath = buildDiffractionPath(path, profile, seaFraction);
    const isBare = path.clutteredProfile === path.terrain.profile;
    const medianDb = computeDeltaBullingtonDb(
      diffractionPath,
      earthRadiusM,
      isBare ? profile.edgeNu : undefined
    );
    const excessDiffractionDb =
      timePercent === 50
        ? medianDb
        : interpolateLinearly(
            medianDb,
            computeDeltaBullingtonDb(diffractionPath, BETA0_EARTH_RADIUS_M),
            beta0Weight
          );

    const freeSpaceDb = computeFreeSpaceDb(path.terrain, freqMHz);
    const lineOfSightDb = freeSpaceDb + computeFocusingDb(profile, timePercent);
    const enhancedLineOfSightDb =
      freeSpaceDb +
      computeFocusingDb(profile, Math.min(timePercent, beta0Percent)) +
      (1 - seaFraction) * excessDiffractionDb;
    const mechanisms = {
      lineOfSightDb,
      minLineOfSightDb: interpolateLinearly(
        freeSpaceDb + medianDb,
        enhancedLineOfSightDb,
        beta0Weight
      ),
      diffractionDb: lineOfSightDb + excessDiffractionDb,
      ductingDb: computeDuctingLossDb(settings, path, profile, climate),
      troposcatterDb:
        troposcatterBaseDb +
        20 * Math.log10(profile.distanceKm) +
        0.573 * profile.angularDistanceMrad,
    };

    const basicLossDb = Math.max(
      lineOfSightDb,
      combineMechanismsDb(mechanisms, profile) + (isRxAtSea ? 0 : locationDb)
    );
    return { basicLossDb, excessDiffractionDb, mechanisms, profile, climate };
  };
}

function createDiffractionPathBuilder({
  freqMHz,
  polarization,
}: P1812Settings) {
  const landImpedance = computeImpedanceMagnitude({
    freqMHz,
    polarization,
    ground: LAND,
  });
  const seaImpedance = computeImpedanceMagnitude({
    freqMHz,
    polarization,
    ground: GROUND_CONSTANTS['sea-water'],
  });
  return (
    { terrain, clutteredProfile }: P1812Path,
    profile: ProfileAnalysis,
    seaFraction: number
  ): DiffractionPath => ({
    cluttered: replaceProfile(terrain, clutteredProfile),
    surface: profile.diffractionSurface,
    groundShares: [
      { impedanceMagnitude: landImpedance, fraction: 1 - seaFraction },
      { impedanceMagnitude: seaImpedance, fraction: seaFraction },
    ],
    freqMHz,
  });
}

/** Lbfs (equation 8). */
function computeFreeSpaceDb(path: RadioPath, freqMHz: number): number {
  return (
    computeFreeSpaceLossDb(computeSlantRangeM(path), freqMHz) +
    FREE_SPACE_ROUNDING_DB
  );
}

/** The correction for multipath and focusing (equation 9). */
function computeFocusingDb(
  { tx, rx }: ProfileAnalysis,
  timePercent: number
): number {
  const horizonSumKm = tx.horizonDistanceKm + rx.horizonDistanceKm;
  return (
    2.6 * (1 - Math.exp(-0.1 * horizonSumKm)) * Math.log10(timePercent / 50)
  );
}

/** Fi (equation 40): 0 at the median, and 1 at or below β0 % of the time. */
function computeBeta0Weight(timePercent: number, beta0Percent: number): number {
  if (timePercent === 50) return 0;
  return timePercent > beta0Percent
    ? computeNormalDeviate(timePercent) / computeNormalDeviate(beta0Percent)
    : 1;
}

/** The terms of equations 44 and 45 that do not depend on the path. */
function computeTroposcatterBaseDb({
  freqMHz,
  seaLevelRefractivityN,
  timePercent,
}: P1812Settings): number {
  const freqGHz = freqMHz / 1000;
  return (
    190.1 +
    25 * Math.log10(freqGHz) -
    2.5 * Math.log10(freqGHz / 2) ** 2 -
    0.15 * seaLevelRefractivityN -
    10.125 * Math.log10(50 / timePercent) ** 0.7
  );
}
