import {
  computeWavelengthM,
  EFFECTIVE_EARTH_RADIUS_M,
} from '@ridgelink/protocol';

import type {
  PathLossFunction,
  PropagationModel,
  RadioParameters,
} from './model';
import {
  createDeygoutLoss,
  createSingleEdgeLoss,
  type EdgeLossFunction,
} from './physics/deygout';
import { recordFreeSpaceLoss } from './physics/free-space';
import { createGasLoss } from './physics/gas';
import { GROUND_CONSTANTS } from './physics/ground';
import { computeReflectionLossDb } from './physics/ground-reflection';
import { GRAZING_LOSS_DB } from './physics/knife-edge';
import { raiseAntennas } from './physics/path-geometry';
import {
  buildSmoothPath,
  computeDiffractionSurface,
  computeRmsRoughnessM,
  fitSmoothSurface,
} from './physics/smooth-surface';
import {
  computeImpedanceMagnitude,
  computeSphericalEarthLossDb,
  SPHERICAL_EARTH_HEIGHTS_M,
} from './physics/spherical-earth';
import { createBandCheck, createHeightCheck } from './validity';

/** The gain of a perfect reflection, rounded up. */
const MAX_REFLECTION_GAIN_DB = 6.03;

/** The spherical-earth loss from which it is the whole floor. */
const FULL_FLOOR_DB = 2;

export const createBasicModel: PropagationModel = (parameters) =>
  createKnifeEdgeModel('basic', createSingleEdgeLoss, parameters);

export const createDeygoutModel: PropagationModel = (parameters) =>
  createKnifeEdgeModel('deygout', createDeygoutLoss, parameters);

function createKnifeEdgeModel(
  model: 'basic' | 'deygout',
  createEdgeLoss: (wavelengthM: number) => EdgeLossFunction,
  parameters: RadioParameters
): PathLossFunction {
  const recordLosses = createKnifeEdgeLosses(createEdgeLoss, parameters);
  const checkBand = createBandCheck(model, parameters.freqMHz);
  const checkHeights = createHeightCheck(model, SPHERICAL_EARTH_HEIGHTS_M);
  return (path, recorder) => {
    recordLosses(path, recorder);
    checkBand(recorder);
    checkHeights(path, recorder);
  };
}

/** Free space, knife edges, two-ray reflection and gas. Basic and Deygout differ only in the edges that they count. */
export function createKnifeEdgeLosses(
  createEdgeLoss: (wavelengthM: number) => EdgeLossFunction,
  { freqMHz, polarization, groundType }: RadioParameters
): PathLossFunction {
  const wave = { freqMHz, polarization, ground: GROUND_CONSTANTS[groundType] };
  const computeEdgeLossDb = createEdgeLoss(computeWavelengthM(freqMHz));
  const groundShares = [
    { impedanceMagnitude: computeImpedanceMagnitude(wave), fraction: 1 },
  ];
  const recordGasLoss = createGasLoss(freqMHz);

  return (path, recorder) => {
    const raised = raiseAntennas(path, SPHERICAL_EARTH_HEIGHTS_M.min);
    const fitted = fitSmoothSurface(raised);
    const smooth = buildSmoothPath(
      raised,
      computeDiffractionSurface(raised, fitted),
      EFFECTIVE_EARTH_RADIUS_M
    );
    const edgeDb = computeEdgeLossDb(raised);
    const sphericalDb = computeSphericalEarthLossDb(
      smooth,
      freqMHz,
      groundShares
    );

    // The reflected ray fades out as an edge rises to the direct ray.
    const reflectionWeight = 1 - edgeDb / GRAZING_LOSS_DB;
    const reflectionDb =
      reflectionWeight > 0
        ? reflectionWeight *
          computeReflectionLossDb(
            smooth,
            wave,
            computeRmsRoughnessM(raised, fitted)
          )
        : 0;

    // Knife edges under-predict over rounded ground, so the spherical-earth loss is a floor. It
    // already contains the reflection, so it bounds the sum and is not added to it.
    const excessDb = Math.max(
      edgeDb + reflectionDb,
      computeFloorDb(sphericalDb)
    );
    const diffractionDb = Math.max(edgeDb, sphericalDb);
    recordFreeSpaceLoss(path, freqMHz, recorder);
    recorder.addLoss('Diffraction', diffractionDb);
    recorder.addLoss('Ground reflection', excessDb - diffractionDb);
    recordGasLoss(path, recorder);
  };
}

/** Where the spherical-earth loss vanishes, the floor sinks without a step to admit any gain by reflection. */
function computeFloorDb(sphericalDb: number): number {
  return (
    sphericalDb -
    MAX_REFLECTION_GAIN_DB * Math.max(1 - sphericalDb / FULL_FLOOR_DB, 0)
  );
}
