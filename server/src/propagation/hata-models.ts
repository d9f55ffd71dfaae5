import {
  type AreaType,
  clampToRange,
  computeWavelengthM,
  isInRange,
  METRES_PER_KILOMETRE,
  type NumberRange,
} from '@ridgelink/protocol';

import { formatDistance, formatHeight } from '../format-quantity';
import type { PathLossFunction, PropagationModel, RadioPath } from './model';
import { computeDeygoutLossDb } from './physics/deygout';
import { computeFreeSpaceRow } from './physics/free-space';
import { buildSampledPath, flattenPath } from './physics/sampled-path';
import { getModelName, listBandWarnings } from './validity';

const BASE_HEIGHTS_M = { min: 30, max: 200 };
const MOBILE_HEIGHTS_M = { min: 1, max: 10 };
const MAX_DISTANCE_M = 20_000;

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
  const wavelengthM = computeWavelengthM(freqMHz);
  const bandWarnings = listBandWarnings(model, freqMHz);
  const baseWarning = describeHeightLimit(name, 'higher', BASE_HEIGHTS_M);
  const mobileWarning = describeHeightLimit(name, 'lower', MOBILE_HEIGHTS_M);
  const distanceWarning = `${name} covers paths up to ${formatDistance(MAX_DISTANCE_M)}. Farther out, the result is rough.`;

  return (path) => {
    const { distanceM } = path.profile;
    const baseHeightM = Math.max(path.txHeightM, path.rxHeightM);
    const mobileHeightM = Math.min(path.txHeightM, path.rxHeightM);
    const medianDb =
      interceptDb +
      computeGeometryTermsDb(
        freqMHz,
        distanceM,
        clampToRange(baseHeightM, BASE_HEIGHTS_M),
        clampToRange(mobileHeightM, MOBILE_HEIGHTS_M)
      );
    const freeSpace = computeFreeSpaceRow(path, freqMHz);

    const warnings = [...bandWarnings];
    if (!isInRange(baseHeightM, BASE_HEIGHTS_M)) warnings.push(baseWarning);
    if (!isInRange(mobileHeightM, MOBILE_HEIGHTS_M)) {
      warnings.push(mobileWarning);
    }
    if (distanceM > MAX_DISTANCE_M) warnings.push(distanceWarning);
    return {
      losses: [
        freeSpace,
        {
          name: 'Excess over free space',
          db: Math.max(medianDb - freeSpace.db, 0),
        },
        {
          name: 'Terrain diffraction',
          db: computeTerrainLossDb(path, wavelengthM),
        },
      ],
      warnings,
    };
  };
}

/** The height and distance terms, which both models share. */
function computeGeometryTermsDb(
  freqMHz: number,
  distanceM: number,
  baseHeightM: number,
  mobileHeightM: number
): number {
  const logFrequency = Math.log10(freqMHz);
  const logBaseHeight = Math.log10(baseHeightM);
  const mobileGainDb =
    (1.1 * logFrequency - 0.7) * mobileHeightM - (1.56 * logFrequency - 0.8);
  const dbPerDecade = 44.9 - 6.55 * logBaseHeight;
  return (
    dbPerDecade * Math.log10(distanceM / METRES_PER_KILOMETRE) -
    13.82 * logBaseHeight -
    mobileGainDb
  );
}

/** The formulas already contain the loss of flat ground, so only the Deygout loss beyond that is added. */
function computeTerrainLossDb(path: RadioPath, wavelengthM: number): number {
  const terrain = buildSampledPath(path);
  const flat = flattenPath(terrain, path.txHeightM, path.rxHeightM);
  return Math.max(
    computeDeygoutLossDb(terrain, wavelengthM) -
      computeDeygoutLossDb(flat, wavelengthM),
    0
  );
}

function describeHeightLimit(
  name: string,
  antenna: 'higher' | 'lower',
  { min, max }: NumberRange
): string {
  return `${name} needs the ${antenna} antenna ${formatHeight(min)} to ${formatHeight(max)} above ground. The nearest height was used.`;
}
