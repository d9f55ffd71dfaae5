// What field measurements add to a published model: surroundings, reliability and the chance of success.

import {
  computeMarginDb,
  type CoverageRequest,
  isInRange,
  LOSS_NAMES,
  type NumberRange,
  roundToDecimals,
  selectSupportedOptions,
} from '@ridgelink/protocol';

import {
  CALIBRATED_MODELS,
  getFieldCoefficients,
} from '../propagation/field/coefficients';
import {
  computeAllowanceDb,
  computeMarginProbability,
} from '../propagation/field/scatter';
import {
  computeSurroundingsLossDb,
  type PathSurroundings,
} from '../propagation/field/surroundings';
import type { LinkBudget } from './link-budget';
import { getLossDb } from './loss-rows';
import type { LossTerm } from './loss-term';

export const MEASURED_BAND_MHZ: NumberRange = { min: 30, max: 6000 };
const MEASURED_DISTANCES_M: NumberRange = { min: 1000, max: 125_000 };

const UNMEASURED_ALLOWANCE_WARNING =
  'The reliability allowance was measured for Longley-Rice, and for P.1812 without clutter, at 30–6,000 MHz. Here it is rough.';

/** Undefined if both ends are open, or if the model counts the ground cover itself. */
export function createSurroundingsTerm(
  request: CoverageRequest
): LossTerm | undefined {
  const surroundings: PathSurroundings = {
    tx: request.transmitter.surroundings ?? 'open',
    rx: request.receiver.surroundings ?? 'open',
  };
  const isOpen = surroundings.tx === 'open' && surroundings.rx === 'open';
  if (isOpen || hasOwnGroundCover(request)) return undefined;

  const coefficients = getFieldCoefficients(request.model.model);
  return (path, recorder) =>
    recorder.addLoss(
      LOSS_NAMES.surroundings,
      computeSurroundingsLossDb(path, surroundings, coefficients)
    );
}

/** Undefined at 50 %, which is the prediction itself. */
export function createReliabilityTerm(
  request: CoverageRequest
): LossTerm | undefined {
  const reliabilityPercent = request.reliabilityPercent ?? 50;
  if (reliabilityPercent === 50) return undefined;

  const { scatterDb } = getFieldCoefficients(request.model.model);
  const allowanceDb = computeAllowanceDb(reliabilityPercent, scatterDb);
  const isMeasured = isCalibrated(request);
  return (_path, recorder) => {
    recorder.addLoss(LOSS_NAMES.reliability, allowanceDb);
    if (!isMeasured) recorder.addWarning(UNMEASURED_ALLOWANCE_WARNING);
  };
}

/**
 * The chance that the real signal reaches the sensitivity. Undefined if the request states no
 * surroundings, or if the measurements do not cover its model, band or `distanceM`.
 */
export function computeSuccessProbability(
  request: CoverageRequest,
  budget: LinkBudget,
  distanceM: number
): number | undefined {
  const { transmitter, receiver, model } = request;
  const isSupported =
    Boolean(transmitter.surroundings ?? receiver.surroundings) &&
    isCalibrated(request) &&
    isInRange(distanceM, MEASURED_DISTANCES_M);
  if (!isSupported) return undefined;

  const medianMarginDb = computeMarginDb(
    budget.rxDbm + getLossDb(budget, LOSS_NAMES.reliability),
    receiver.sensitivityDbm
  );
  const { scatterDb } = getFieldCoefficients(model.model);
  return roundToDecimals(
    computeMarginProbability(medianMarginDb, scatterDb),
    4
  );
}

function isCalibrated(request: CoverageRequest): boolean {
  return (
    CALIBRATED_MODELS.some((model) => model === request.model.model) &&
    !hasOwnGroundCover(request) &&
    isInRange(request.transmitter.freqMHz, MEASURED_BAND_MHZ)
  );
}

/** Hata's area type and P.1812's clutter stand for the same trees and buildings as the surroundings. */
function hasOwnGroundCover({ model }: CoverageRequest): boolean {
  const { areaType, clutter = 'none' } = selectSupportedOptions(model);
  return areaType !== undefined || clutter !== 'none';
}
