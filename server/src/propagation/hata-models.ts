import {
  type AreaType,
  computeWavelengthM,
  EFFECTIVE_EARTH_RADIUS_M,
  isInRange,
  METERS_PER_KILOMETER,
  type NumberRange,
} from '@ridgelink/protocol';

import { formatDistance, formatHeight } from '../format-quantity';
import type { PathLossFunction, PropagationModel } from './model';
import { createDeygoutLoss, type EdgeLossFunction } from './physics/deygout';
import {
  computeFlatMainEdgeNu,
  createFlatGroundRay,
} from './physics/flat-ground';
import { recordFreeSpaceLoss } from './physics/free-space';
import { computeKnifeEdgeLossDb } from './physics/knife-edge';
import { createBandCheck, getModelName } from './validity';

const BASE_HEIGHTS_M = { min: 30, max: 200 };
const MOBILE_HEIGHTS_M = { min: 1, max: 10 };
const MAX_DISTANCE_M = 20_000;

/** Keeps the logarithm of a base station on the ground finite. */
const MIN_BASE_HEIGHT_M = 0.01;

/** Hata (1980), with the small and medium city form for urban areas. */
export const createHataModel: PropagationModel = ({ freqMHz, areaType }) => {
  const openDb = computeOpenAreaCorrectionDb(freqMHz);
  const correctionsDb: Record<AreaType, number> = {
    urban: 0,
    suburban: -2 * Math.log10(freqMHz / 28) ** 2 - 5.4,
    rural: openDb + 5,
    open: openDb,
  };
  const interceptDb = 69.55 + 26.16 * Math.log10(freqMHz);
  return createHataFormModel(
    'hata',
    freqMHz,
    interceptDb + correctionsDb[areaType]
  );
};

/** The COST 231 extension of Hata. It defines no rural or open area, so those take Hata's corrections. */
export const createCost231Model: PropagationModel = ({ freqMHz, areaType }) => {
  const openDb = computeOpenAreaCorrectionDb(freqMHz);
  const correctionsDb: Record<AreaType, number> = {
    urban: 3,
    suburban: 0,
    rural: openDb + 5,
    open: openDb,
  };
  const interceptDb = 46.3 + 33.9 * Math.log10(freqMHz);
  return createHataFormModel(
    'cost231',
    freqMHz,
    interceptDb + correctionsDb[areaType]
  );
};

function computeOpenAreaCorrectionDb(freqMHz: number): number {
  const logFrequency = Math.log10(freqMHz);
  return -4.78 * logFrequency ** 2 + 18.33 * logFrequency - 40.94;
}

/** `interceptDb` holds the terms that depend only on frequency and area type. The higher antenna is the base station. */
function createHataFormModel(
  model: 'hata' | 'cost231',
  freqMHz: number,
  interceptDb: number
): PathLossFunction {
  const name = getModelName(model);
  const computeTerrainLossDb = createTerrainLoss(computeWavelengthM(freqMHz));
  const logFrequency = Math.log10(freqMHz);
  const checkBand = createBandCheck(model, freqMHz);
  const baseWarning = describeHeightLimit(name, 'higher', BASE_HEIGHTS_M);
  const mobileWarning = describeHeightLimit(name, 'lower', MOBILE_HEIGHTS_M);
  const distanceWarning = `${name} covers paths up to ${formatDistance(MAX_DISTANCE_M)}. Farther out, the result is rough.`;

  return (path, recorder) => {
    const { distanceM } = path;
    const baseHeightM = Math.max(path.txHeightM, path.rxHeightM);
    const mobileHeightM = Math.min(path.txHeightM, path.rxHeightM);
    const medianDb =
      interceptDb +
      computeBaseTermsDb(distanceM, baseHeightM) -
      computeMobileGainDb(logFrequency, mobileHeightM);
    const freeSpaceDb = recordFreeSpaceLoss(path, freqMHz, recorder);
    recorder.addLoss(
      'Excess over free space',
      Math.max(medianDb - freeSpaceDb, 0)
    );
    recorder.addLoss('Terrain diffraction', computeTerrainLossDb(path));

    checkBand(recorder);
    if (!isInRange(baseHeightM, BASE_HEIGHTS_M))
      recorder.addWarning(baseWarning);
    if (!isInRange(mobileHeightM, MOBILE_HEIGHTS_M))
      recorder.addWarning(mobileWarning);
    if (distanceM > MAX_DISTANCE_M) recorder.addWarning(distanceWarning);
  };
}

/**
 * The terms in distance and base station height, which both models share. Below Hata's lowest base
 * station, the loss grows by b(Hb) of the extended Hata model in Report ITU-R SM.2028.
 */
function computeBaseTermsDb(distanceM: number, baseHeightM: number): number {
  const hataHeightM = Math.max(baseHeightM, BASE_HEIGHTS_M.min);
  const logHeight = Math.log10(hataHeightM);
  const dbPerDecade = 44.9 - 6.55 * logHeight;
  const lowBaseDb =
    20 * Math.log10(hataHeightM / Math.max(baseHeightM, MIN_BASE_HEIGHT_M));
  return (
    dbPerDecade * Math.log10(distanceM / METERS_PER_KILOMETER) -
    13.82 * logHeight +
    lowBaseDb
  );
}

/** a(Hm). Above Hata's highest mobile, the gain grows as in Report ITU-R SM.2028. */
function computeMobileGainDb(
  logFrequency: number,
  mobileHeightM: number
): number {
  const hataHeightM = Math.min(mobileHeightM, MOBILE_HEIGHTS_M.max);
  const highMobileDb =
    20 * Math.log10(Math.max(mobileHeightM / MOBILE_HEIGHTS_M.max, 1));
  return (
    (1.1 * logFrequency - 0.7) * hataHeightM -
    (1.56 * logFrequency - 0.8) +
    highMobileDb
  );
}

/** The formulas already contain the loss of flat ground, which has one edge, so only the Deygout loss beyond that is added. */
function createTerrainLoss(wavelengthM: number): EdgeLossFunction {
  const computeDeygoutLossDb = createDeygoutLoss(wavelengthM);
  return (path) => {
    const terrainDb = computeDeygoutLossDb(path);
    if (terrainDb === 0) return 0;
    const flatRay = createFlatGroundRay(
      path,
      path.txHeightM,
      path.rxHeightM,
      EFFECTIVE_EARTH_RADIUS_M
    );
    const flatDb = computeKnifeEdgeLossDb(
      computeFlatMainEdgeNu(flatRay, wavelengthM)
    );
    return Math.max(terrainDb - flatDb, 0);
  };
}

function describeHeightLimit(
  name: string,
  antenna: 'higher' | 'lower',
  { min, max }: NumberRange
): string {
  return `${name} needs the ${antenna} antenna ${formatHeight(min)} to ${formatHeight(max)} above ground. At this height the result is rough.`;
}
