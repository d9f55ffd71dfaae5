import { type ClutterType, METRES_PER_KILOMETRE } from '@ridgelink/protocol';

import type { PropagationModel, RadioPath } from '../model';
import { computeFreeSpaceRow } from '../physics/free-space';
import { raiseAntennas } from '../physics/path-geometry';
import { buildSampledPath, createScratchBuffer } from '../physics/sampled-path';
import { assertInBand, createHeightCheck } from '../validity';
import { type P1812Path, ZONE } from './p1812-path';
import { createP1812Predictor } from './prediction';

const HEIGHTS_M = { min: 1, max: 3000 };

const CLUTTER_HEIGHTS_M: Record<ClutterType, number> = {
  none: 0,
  suburban: 10,
  urban: 15,
  forest: 15,
  'dense-urban': 20,
};

const getClutterBuffer = createScratchBuffer();
const getZoneBuffer = createScratchBuffer();

export const createP1812Model: PropagationModel = (parameters) => {
  const { freqMHz, polarization, clutter } = parameters;
  assertInBand('p1812', freqMHz);
  const listHeightWarnings = createHeightCheck('p1812', HEIGHTS_M);
  const predictLoss = createP1812Predictor({
    freqMHz,
    polarization,
    timePercent: 50,
    locationPercent: 50,
    locationSigmaDb: 0,
    deltaNPerKm: 45,
    seaLevelRefractivityN: 325,
  });

  return (path) => {
    const raisedPath = raiseAntennas(path, HEIGHTS_M.min);
    const { basicLossDb, excessDiffractionDb } = predictLoss(
      buildP1812Path(raisedPath, CLUTTER_HEIGHTS_M[clutter])
    );
    const freeSpace = computeFreeSpaceRow(path, freqMHz);
    return {
      losses: [
        freeSpace,
        { name: 'Diffraction and clutter', db: excessDiffractionDb },
        {
          name: 'Other mechanisms',
          db: basicLossDb - freeSpace.db - excessDiffractionDb,
        },
      ],
      warnings: listHeightWarnings(path),
    };
  };
};

/** Elevation data marks the sea as exactly 0 m. Every other sample is inland and carries clutter. */
function buildP1812Path(path: RadioPath, clutterHeightM: number): P1812Path {
  const terrain = buildSampledPath(path);
  const { distancesM, elevationsM } = terrain;
  const clutteredElevationsM = getClutterBuffer(elevationsM.length);
  const zones = getZoneBuffer(elevationsM.length);
  const { sea, inland } = ZONE;
  let firstSeaM = Infinity;
  let lastSeaM = -Infinity;
  for (let index = 0; index < elevationsM.length; index++) {
    const elevationM = elevationsM[index]!;
    if (elevationM === 0) {
      zones[index] = sea;
      clutteredElevationsM[index] = 0;
      lastSeaM = distancesM[index]!;
      firstSeaM = Math.min(firstSeaM, lastSeaM);
    } else {
      zones[index] = inland;
      clutteredElevationsM[index] = elevationM + clutterHeightM;
    }
  }
  return {
    terrain,
    clutteredElevationsM,
    zones,
    centreLatDeg: path.centreLatDeg,
    txCoastDistanceKm: firstSeaM / METRES_PER_KILOMETRE,
    rxCoastDistanceKm:
      (path.profile.distanceM - lastSeaM) / METRES_PER_KILOMETRE,
  };
}
