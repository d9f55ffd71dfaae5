import { computeWorstMonthPercent, convertToAnnualPercent } from './multipath';
import { computeRainPercent, type RainFading } from './rain-distribution';

export interface PathFading {
  /** P.530's multipath occurrence factor. */
  readonly occurrencePercent: number;
  readonly rain: RainFading;
}

/** Shares of an average year. They add, because multipath needs the calm air that rain ends. */
export interface Outage {
  readonly multipathPercent: number;
  readonly rainPercent: number;
}

/** More than the heaviest rain takes from the longest path at the highest frequency. */
const MAX_MARGIN_DB = 10_000;
const MARGIN_TOLERANCE_DB = 0.001;

/** `marginDb` is positive. */
export function computeOutage(fading: PathFading, marginDb: number): Outage {
  return {
    multipathPercent: convertToAnnualPercent(
      computeWorstMonthPercent(fading.occurrencePercent, marginDb)
    ),
    rainPercent: computeRainPercent(fading.rain, marginDb),
  };
}

/** The smallest margin that gives `availabilityPercent`, by bisection. */
export function findRequiredMarginDb(
  fading: PathFading,
  availabilityPercent: number
): number {
  let lowDb = 0;
  let highDb = MAX_MARGIN_DB;
  while (highDb - lowDb > MARGIN_TOLERANCE_DB) {
    const middleDb = (lowDb + highDb) / 2;
    const { multipathPercent, rainPercent } = computeOutage(fading, middleDb);
    if (multipathPercent + rainPercent > 100 - availabilityPercent) {
      lowDb = middleDb;
    } else {
      highDb = middleDb;
    }
  }
  return highDb;
}
