import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { computeDestination } from '@ridgelink/protocol';

import {
  createCoverageRequest,
  DEMONSTRATION_SITE,
  SAMPLE_TERRAIN_DIRECTORY,
} from '../../fixtures/requests';
import { LinkBudgetCalculator } from '../../src/link/link-budget';
import { scanDirectory } from '../../src/terrain/catalog/scan-directory';
import { createTerrainReader } from '../support/terrain';

const RANGE_M = 45_000;
const BEARINGS_DEG = [10, 70, 130, 190, 250, 310];

describe("ITM's terrain irregularity, shared along a radial", async () => {
  const terrain = createTerrainReader(
    (await scanDirectory(SAMPLE_TERRAIN_DIRECTORY)).sources
  );
  const radials = [];
  for (const bearingDeg of BEARINGS_DEG) {
    const end = computeDestination(DEMONSTRATION_SITE, bearingDeg, RANGE_M);
    const { elevationsM } = await terrain.sampleProfile(
      DEMONSTRATION_SITE,
      end
    );
    radials.push({
      bearingDeg,
      spacingM: RANGE_M / (elevationsM.length - 1),
      elevationsM,
    });
  }

  function computeLevels(statisticsToleranceM, firstIndex) {
    const calculator = new LinkBudgetCalculator(createCoverageRequest());
    return radials.flatMap((radial) => {
      calculator.loadRadial({ ...radial, statisticsToleranceM });
      return [...radial.elevationsM.keys()]
        .slice(firstIndex)
        .map((index) => calculator.computeRxDbm(index));
    });
  }

  it('moves 9 levels in 10 by less than 0.5 dB, however large the tolerance', () => {
    const exactDbm = computeLevels(0, 16);
    const closeDbm = computeLevels(Infinity, 16).filter(
      (rxDbm, index) => Math.abs(rxDbm - exactDbm[index]) < 0.5
    );
    assert.ok(closeDbm.length > 0.9 * exactDbm.length);
  });

  it('is never carried over to the next radial', () => {
    assert.deepEqual(computeLevels(Infinity, -1), computeLevels(0, -1));
  });
});
