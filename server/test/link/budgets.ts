import { createCoverageRequest } from '../../fixtures/requests';
import { LinkBudgetCalculator } from '../../src/link/link-budget';

const INTERVAL_COUNT = 100;

/** The demonstration request with `overrides`, over a radial that is a plain at 500 m by default. */
export function computeTestBudget({
  distanceM = 10_000,
  bearingDeg = 90,
  getElevationM = (_fraction) => 500,
  ...overrides
} = {}) {
  const request = { ...overrides, ...createCoverageRequest(overrides) };
  const calculator = new LinkBudgetCalculator(request);
  calculator.loadRadial({
    bearingDeg,
    spacingM: distanceM / INTERVAL_COUNT,
    elevationsM: Float64Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) =>
      getElevationM(index / INTERVAL_COUNT)
    ),
  });
  return calculator.computeBudget();
}

/** Undefined if the budget or response has no such row. */
export function findRowDb({ losses }, rowName) {
  return losses.find(({ name }) => name === rowName)?.db;
}
