import { clampToRange } from '@ridgelink/protocol';

import type { FieldCoefficients } from '../src/propagation/field/coefficients';
import {
  computeAllowanceDb,
  computeMarginProbability,
} from '../src/propagation/field/scatter';
import {
  computeSurroundingsLossDb,
  type PathSurroundings,
} from '../src/propagation/field/surroundings';
import { computeMean, computeRms, fitCoefficients, MIXED_ENDS } from './fit';
import type { Measurement } from './measurements';

const OPEN_ENDS: PathSurroundings = { tx: 'open', rx: 'open' };
const CLOSING_MARGINS_DB = { min: 10, max: 15 };
const PROBABILITY_BIN_COUNT = 5;

/** Each measurement is tried as a link at each of these predicted margins: −30 to 30 dB. */
const TRIAL_MARGINS_DB = Array.from({ length: 61 }, (_, index) => index - 30);

/** A measurement with the coefficients that were fitted without its data set. */
export interface HeldOutMeasurement extends Measurement {
  readonly coefficients: FieldCoefficients;
}

export function leaveEachDataSetOut(
  measurements: readonly Measurement[]
): HeldOutMeasurement[] {
  const dataSets = new Set(measurements.map(({ dataSet }) => dataSet));
  return [...dataSets].flatMap((heldOutSet) => {
    const coefficients = fitCoefficients(
      measurements.filter(({ dataSet }) => dataSet !== heldOutSet)
    );
    return measurements
      .filter(({ dataSet }) => dataSet === heldOutSet)
      .map((measurement) => ({ ...measurement, coefficients }));
  });
}

/** An error is predicted minus measured loss, so a negative mean is optimistic. */
export function summarizeErrors(
  measurements: readonly HeldOutMeasurement[],
  surroundings: PathSurroundings
) {
  const getErrorDb = (measurement: HeldOutMeasurement) =>
    computeErrorDb(measurement, surroundings);
  const { min, max } = CLOSING_MARGINS_DB;
  return {
    meanErrorDb: computeMean(measurements, getErrorDb),
    rmsErrorDb: computeRms(measurements, getErrorDb),
    /** Of links whose predicted margins are spread evenly over 10 to 15 dB. */
    failureShare: computeMean(
      measurements,
      (item) =>
        (clampToRange(-getErrorDb(item), CLOSING_MARGINS_DB) - min) /
        (max - min)
    ),
  };
}

/** The figures of the error table in docs/models.md. */
export function validateModel(measurements: readonly HeldOutMeasurement[]) {
  const computeSitingRmsDb = (
    siting: Measurement['siting'],
    surroundings: PathSurroundings
  ) =>
    summarizeErrors(
      measurements.filter((measurement) => measurement.siting === siting),
      surroundings
    ).rmsErrorDb;

  return {
    published: summarizeErrors(measurements, OPEN_ENDS),
    mixed: {
      ...summarizeErrors(measurements, MIXED_ENDS),
      shareWithin90: computeShareWithinAllowance(measurements, 90),
      shareWithin99: computeShareWithinAllowance(measurements, 99),
      maxProbabilityGap: computeMaxProbabilityGap(measurements),
    },
    /** By the receiver's surroundings, with a Mixed transmitter. */
    openSiteRmsDb: {
      open: computeSitingRmsDb('open', { tx: 'mixed', rx: 'open' }),
      mixed: computeSitingRmsDb('open', MIXED_ENDS),
    },
    concealedSiteRmsDb: {
      dense: computeSitingRmsDb('concealed', { tx: 'mixed', rx: 'dense' }),
      mixed: computeSitingRmsDb('concealed', MIXED_ENDS),
    },
  };
}

function computeErrorDb(
  measurement: HeldOutMeasurement,
  surroundings: PathSurroundings
): number {
  const { coefficients, excessDb } = measurement;
  return (
    computeSurroundingsLossDb(measurement, surroundings, coefficients) -
    excessDb
  );
}

function computeShareWithinAllowance(
  measurements: readonly HeldOutMeasurement[],
  reliabilityPercent: number
): number {
  return computeMean(measurements, (measurement) => {
    const { scatterDb } = measurement.coefficients;
    const allowanceDb = computeAllowanceDb(reliabilityPercent, scatterDb);
    return Number(computeErrorDb(measurement, MIXED_ENDS) + allowanceDb >= 0);
  });
}

/** The largest difference, over equal bins of the predicted probability, from the share of links that work. */
function computeMaxProbabilityGap(
  measurements: readonly HeldOutMeasurement[]
): number {
  const trials = measurements.flatMap((measurement) => {
    const { weight, coefficients } = measurement;
    const errorDb = computeErrorDb(measurement, MIXED_ENDS);
    return TRIAL_MARGINS_DB.map((marginDb) => ({
      weight,
      probability: computeMarginProbability(marginDb, coefficients.scatterDb),
      isSuccess: marginDb + errorDb >= 0,
    }));
  });
  const gaps = Array.from({ length: PROBABILITY_BIN_COUNT }, (_, binIndex) =>
    computeMean(
      trials.filter(
        ({ probability }) =>
          Math.floor(probability * PROBABILITY_BIN_COUNT) === binIndex
      ),
      ({ probability, isSuccess }) => probability - Number(isSuccess)
    )
  );
  return Math.max(...gaps.map(Math.abs));
}
