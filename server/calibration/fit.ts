import type { FieldCoefficients } from '../src/propagation/field/coefficients';
import {
  computeSurroundingsLossDb,
  type PathSurroundings,
} from '../src/propagation/field/surroundings';
import type { Measurement } from './measurements';

export const MIXED_ENDS: PathSurroundings = { tx: 'mixed', rx: 'mixed' };

const NO_CORRECTION: FieldCoefficients = {
  mixedDbPerDecade: 0,
  denseDb: 0,
  scatterDb: 0,
};

/** Weighted least squares: Mixed on every path, then Dense on what Mixed leaves at concealed receivers. */
export function fitCoefficients(
  measurements: readonly Measurement[]
): FieldCoefficients {
  const mixedDbPerDecade = fitSlope(
    measurements,
    (measurement) =>
      computeSurroundingsLossDb(measurement, MIXED_ENDS, {
        ...NO_CORRECTION,
        mixedDbPerDecade: 1,
      }),
    ({ excessDb }) => excessDb
  );
  const mixedFit = { ...NO_CORRECTION, mixedDbPerDecade };
  const computeResidualDb = (measurement: Measurement) =>
    measurement.excessDb -
    computeSurroundingsLossDb(measurement, MIXED_ENDS, mixedFit);

  const denseDb = fitSlope(
    measurements.filter(({ siting }) => siting === 'concealed'),
    (measurement) =>
      computeSurroundingsLossDb(
        measurement,
        { tx: 'mixed', rx: 'dense' },
        { ...NO_CORRECTION, denseDb: 1 }
      ),
    computeResidualDb
  );
  return {
    mixedDbPerDecade,
    denseDb,
    scatterDb: computeRms(measurements, computeResidualDb),
  };
}

interface Weighted {
  readonly weight: number;
}

export function computeMean<Item extends Weighted>(
  items: readonly Item[],
  getValue: (item: Item) => number
): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const item of items) {
    weightedSum += item.weight * getValue(item);
    totalWeight += item.weight;
  }
  return weightedSum / totalWeight;
}

export function computeRms<Item extends Weighted>(
  items: readonly Item[],
  getValue: (item: Item) => number
): number {
  return Math.sqrt(computeMean(items, (item) => getValue(item) ** 2));
}

/** The slope of the best line through the origin. */
function fitSlope(
  measurements: readonly Measurement[],
  getX: (measurement: Measurement) => number,
  getY: (measurement: Measurement) => number
): number {
  return (
    computeMean(measurements, (item) => getX(item) * getY(item)) /
    computeMean(measurements, (item) => getX(item) ** 2)
  );
}
