import { CLUTTER_HEIGHTS_M } from '@ridgelink/protocol';

import type { PropagationModel } from '../model';
import { recordFreeSpaceLoss } from '../physics/free-space';
import { raiseAntennas } from '../physics/path-geometry';
import { assertInBand, createHeightCheck } from '../validity';
import { LandCover } from './land-cover';
import { createP1812Predictor } from './prediction';

const HEIGHTS_M = { min: 1, max: 3000 };

export const createP1812Model: PropagationModel = (parameters) => {
  const { freqMHz, polarization, clutter } = parameters;
  assertInBand('p1812', freqMHz);
  const landCover = new LandCover(CLUTTER_HEIGHTS_M[clutter]);
  const checkHeights = createHeightCheck('p1812', HEIGHTS_M);
  const predictLoss = createP1812Predictor({
    freqMHz,
    polarization,
    timePercent: 50,
    locationPercent: 50,
    locationSigmaDb: 0,
    deltaNPerKm: 45,
    seaLevelRefractivityN: 325,
  });

  return (path, recorder) => {
    const { basicLossDb, excessDiffractionDb } = predictLoss(
      landCover.buildPath(raiseAntennas(path, HEIGHTS_M.min))
    );
    const freeSpaceDb = recordFreeSpaceLoss(path, freqMHz, recorder);
    // Includes the clutter, which only a link separates: that takes a second prediction.
    recorder.addLoss('Diffraction', excessDiffractionDb);
    recorder.addLoss(
      'Other mechanisms',
      basicLossDb - freeSpaceDb - excessDiffractionDb
    );
    checkHeights(path, recorder);
  };
};
