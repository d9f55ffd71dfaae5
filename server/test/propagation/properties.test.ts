import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MODEL_IDS } from '@ridgelink/protocol';

import { createRadioPath } from '../../src/propagation/physics/path-geometry';
import { PreparedProfile } from '../../src/propagation/profile/prepared-profile';
import { assertForAllPaths } from './arbitraries';
import { assertAtLeast, assertClose } from './assertions';
import {
  buildPath,
  buildSampledPath,
  collectLoss,
  computeLoss,
  createModel,
  reversePath,
} from './paths';

for (const model of MODEL_IDS) {
  describe(`${model} over the whole input range`, () => {
    it('gives finite rows', () => {
      assertForAllPaths(model, (path, parameters) => {
        for (const { name, db } of computeLoss(model, path, parameters)
          .losses) {
          assert.ok(Number.isFinite(db), `${name} is ${db}`);
        }
      });
    });

    it('gains at most the 6 dB of a perfect reflection over free space', () => {
      assertForAllPaths(model, (path, parameters) => {
        assertAtLeast(computeLoss(model, path, parameters).excessDb, -6.03);
      });
    });

    it('leaves the profile unchanged', () => {
      assertForAllPaths(model, (path, parameters) => {
        const expectedM = path.profile.elevationsM.slice();
        computeLoss(model, path, parameters);
        assert.deepEqual(path.profile.elevationsM, expectedM);
      });
    });

    it('gives the same loss after another profile has used its buffers', () => {
      const other = buildPath({
        distanceM: 50_000,
        getElevationM: (distanceM) => 500 * Math.sin(distanceM / 700),
      });
      assertForAllPaths(model, (path, parameters) => {
        const { rxIndex, txHeightM, rxHeightM, centerLatDeg } = path;
        const recordLoss = createModel(model, parameters);
        const profile = new PreparedProfile();
        profile.load(other.profile.elevationsM, other.profile.spacingM);
        collectLoss(
          recordLoss,
          createRadioPath(profile, other.rxIndex, 30, 2, 0)
        );

        profile.load(path.profile.elevationsM, path.profile.spacingM);
        assertClose(
          collectLoss(
            recordLoss,
            createRadioPath(
              profile,
              rxIndex,
              txHeightM,
              rxHeightM,
              centerLatDeg
            )
          ).totalDb,
          computeLoss(model, path, parameters).totalDb,
          1e-6
        );
      });
    });

    it('gives a prefix of a profile the loss of that prefix alone, in any order', () => {
      assertForAllPaths(
        model,
        (path, parameters) => {
          const { profile, txHeightM, rxHeightM, centerLatDeg } = path;
          const recordLoss = createModel(model, parameters);
          for (const fraction of [0, 0.3, 0.35, 0.9, 0.6, 1]) {
            const rxIndex = Math.max(Math.round(fraction * path.rxIndex), 2);
            const prefix = createRadioPath(
              profile,
              rxIndex,
              txHeightM,
              rxHeightM,
              centerLatDeg
            );
            const alone = buildSampledPath({
              ...path,
              elevationsM: profile.elevationsM.slice(0, rxIndex + 1),
              spacingM: profile.spacingM,
            });
            assertClose(
              collectLoss(recordLoss, prefix).totalDb,
              computeLoss(model, alone, parameters).totalDb,
              1e-6
            );
          }
        },
        150
      );
    });
  });
}

// ITM is left out: it truncates the ranges of its terrain statistics from the transmitter's end.
describe('with the ends swapped', () => {
  for (const model of MODEL_IDS.filter((id) => id !== 'itm')) {
    it(`${model} gives the same loss within 0.01 dB`, () => {
      assertForAllPaths(model, (path, parameters) => {
        assertClose(
          computeLoss(model, reversePath(path), parameters).totalDb,
          computeLoss(model, path, parameters).totalDb,
          0.01
        );
      });
    });
  }
});
